import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useSettings } from '../../hooks/useSettings.js';
import { formatStandardsNote } from '../../i18n/calculations/formatStandards.js';
import { getUnitStandards } from '../../models/settings.js';
import { ROUTES } from '../../routes/routeNames.js';
import { Button } from '../Button.js';
import { Screen } from '../Screen.js';
import { ActionNote } from './ActionNote.js';
import { CalculationFooter } from './CalculationFooter.js';
import { CalculatorHeader } from './CalculatorHeader.js';
import { LeaveGuard } from './LeaveGuard.js';
import { SaveCalculationSheet } from './SaveCalculationSheet.js';
import { StableHeightView } from './StableHeightView.js';
import { StandardsChangeNotice } from './StandardsChangeNotice.js';

// Past this offset the header starts to cover the result card's caption, which may say that the result is an estimate.
const PIN_SCROLL_OFFSET = 20;

/**
 * What the three calculators share: the result kept in view, saving, sharing, and the standards in use. calculation and
 * report are null while the form is incomplete or invalid. sourceRecord is the record being recalculated, if any.
 */
export function CalculatorLayout({ kind, calculation, report, sourceRecord, shouldConfirmLeave = false, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitStandards = getUnitStandards(useSettings());
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isScrolled, setIsScrolled] = useState(false);
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);
  const [lastSave, setLastSave] = useState(null);
  const savedRecord = useRecord(lastSave?.recordId);
  useAnnouncement(report?.headline);

  const calculationJson = JSON.stringify(calculation);
  const isSaved = savedRecord !== null && calculationJson === lastSave.calculationJson;
  const pinnedResult = isScrolled || isKeyboardVisible ? report?.headline : null;

  const footer = (
    <CalculationFooter calculation={calculation}>
      <Button
        label={isSaved ? t('calculator.saved') : t('calculator.save')}
        icon={isSaved ? 'check' : undefined}
        isDisabled={!calculation || isSaved}
        onPress={() => setIsSaveSheetOpen(true)}
      />
    </CalculationFooter>
  );

  return (
    <>
      <Screen
        header={<CalculatorHeader title={t(`calculator.titles.${kind}`)} pinnedResult={pinnedResult} />}
        footer={footer}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > PIN_SCROLL_OFFSET)}
      >
        <StableHeightView shouldKeepHeight={!report}>
          {sourceRecord && <StandardsChangeNotice kind={kind} sourceStandards={sourceRecord.unitStandards} />}
          {children}
          <ActionNote
            text={formatStandardsNote({ kind, unitStandards })}
            actionLabel={t('calculator.changeStandards')}
            onPress={() => navigation.navigate(ROUTES.settings)}
          />
        </StableHeightView>
      </Screen>
      {isSaveSheetOpen && (
        <SaveCalculationSheet
          calculation={calculation}
          initialLabel={sourceRecord?.label}
          onSaved={(recordId) => setLastSave({ recordId, calculationJson })}
          onClose={() => setIsSaveSheetOpen(false)}
        />
      )}
      <LeaveGuard isEnabled={shouldConfirmLeave && !isSaved} />
    </>
  );
}
