import { memo, useDeferredValue } from 'react';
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

/** The first screenful answers the tap that opens the deed, and these follow in an interruptible render. */
function DeferredSections({ isEditing }) {
  const isReady = useDeferredValue(true, false);

  if (!isReady) return null;
  return (
    <>
      <LandSection isEditing={isEditing} />
      <MoneySection isEditing={isEditing} />
      <ClauseSection />
      <DetailSections isEditing={isEditing} />
      <TermSection />
      <ClosingSection />
    </>
  );
}

export const DeedSections = memo(function DeedSections({ isEditing }) {
  return (
    <>
      <DeedHeaderCard />
      <SummaryCard />
      <WarningList />
      <PartySection isEditing={isEditing} />
      <DeferredSections isEditing={isEditing} />
    </>
  );
});
