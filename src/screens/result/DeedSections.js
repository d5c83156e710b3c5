import { memo } from 'react';
import { DeferredContent } from '../../components/DeferredContent.js';
import { ClauseSection } from './sections/ClauseSection.js';
import { ClosingSection } from './sections/ClosingSection.js';
import { DeedHeaderCard } from './sections/DeedHeaderCard.js';
import { DetailSections } from './sections/DetailSections.js';
import { LandSection } from './sections/LandSection.js';
import { MoneySection } from './sections/MoneySection.js';
import { PartySection } from './sections/PartySection.js';
import { SummaryCard } from './sections/SummaryCard.js';
import { TermSection } from './sections/TermSection.js';
import { WarningList } from './sections/WarningList.js';

export const DeedSections = memo(function DeedSections({ isEditing }) {
  return (
    <>
      <DeedHeaderCard />
      <SummaryCard />
      <WarningList />
      <PartySection isEditing={isEditing} />
      <DeferredContent>
        <LandSection isEditing={isEditing} />
        <MoneySection isEditing={isEditing} />
        <ClauseSection />
        <DetailSections isEditing={isEditing} />
        <TermSection />
        <ClosingSection />
      </DeferredContent>
    </>
  );
});
