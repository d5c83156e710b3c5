import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { CalculationFooter } from '../../components/calculator/CalculationFooter.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Footnote } from '../../components/Footnote.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useRecord } from '../../hooks/useRecord.js';
import { formatStandardsNote } from '../../i18n/calculations/formatStandards.js';
import { formatDate } from '../../i18n/formatDate.js';
import { ROUTES } from '../../routes/routeNames.js';
import { SavedResult } from './SavedResult.js';

const CALCULATOR_ROUTE_BY_KIND = { area: ROUTES.landCalculator, convert: ROUTES.converter, anaGanda: ROUTES.anaGanda };

export function SavedCalculationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const record = useRecord(route.params.recordId);

  // Settings can delete the history while this screen is still in the stack.
  if (!record) {
    return (
      <Screen
        header={<ScreenHeader title={t('history.title')} />}
        footer={<Button label={t('savedCalculation.goHome')} onPress={() => navigation.popToTop()} />}
      >
        <EmptyState
          icon="file-remove-outline"
          title={t('savedCalculation.missingTitle')}
          message={t('savedCalculation.missingMessage')}
        />
      </Screen>
    );
  }

  function openCalculator() {
    navigation.navigate(CALCULATOR_ROUTE_BY_KIND[record.kind], { recordId: record.id });
  }

  const footer = (
    <CalculationFooter calculation={record}>
      <Button label={t('savedCalculation.edit')} onPress={openCalculator} />
    </CalculationFooter>
  );

  return (
    <Screen header={<ScreenHeader title={record.label || t(`calculator.titles.${record.kind}`)} />} footer={footer}>
      <SavedResult record={record} />
      <Footnote icon="ruler" text={formatStandardsNote(record)} />
      <Footnote icon="calendar-outline" text={t('savedCalculation.savedOn', { date: formatDate(record.createdAt) })} />
    </Screen>
  );
}
