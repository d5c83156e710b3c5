import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { ConversionTables } from '../../components/calculator/ConversionTables.js';
import { PlotCard } from '../../components/calculator/PlotCard.js';
import { PlotWorking } from '../../components/calculator/PlotWorking.js';
import { ReportNotes } from '../../components/calculator/ReportNotes.js';
import { ReportTable } from '../../components/calculator/ReportTable.js';
import { ShareCard } from '../../components/calculator/ShareCard.js';
import { ResultCard } from '../../components/ResultCard.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { useSettings } from '../../hooks/useSettings.js';
import { createCalculationReport } from '../../i18n/calculations/createCalculationReport.js';

function SavedConversion({ record, report }) {
  const [amountRow] = report.inputRows;
  return (
    <>
      <ResultCard accessible>
        <AppText variant="caption" color="onResultCardSecondary">
          {amountRow.label}
        </AppText>
        <AppText variant="headline" color="onResultCard">
          {amountRow.value}
        </AppText>
      </ResultCard>
      <ReportNotes report={report} />
      <ConversionTables fromUnit={record.inputs.unit} calculation={record} />
    </>
  );
}

/** A record's results and inputs, by its own unit standards. */
export function SavedResult({ record }) {
  const { t } = useTranslation();
  const { decimals } = useSettings();

  const { kind, inputs, outputs } = record;
  const report = createCalculationReport(record, decimals);

  if (kind === 'convert') return <SavedConversion record={record} report={report} />;
  return (
    <>
      {kind === 'area' ? (
        <PlotCard inputs={inputs} report={report} />
      ) : (
        <ShareCard mode={inputs.mode} shareFraction={outputs.shareFraction} report={report} />
      )}
      <ReportNotes report={report} />
      <ReportTable rows={report.extraRows} />
      <SectionHeader title={t('savedCalculation.inputs')} />
      <ReportTable rows={report.inputRows} />
      {kind === 'area' && <PlotWorking calculation={record} />}
    </>
  );
}
