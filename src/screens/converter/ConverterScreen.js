import { useTranslation } from 'react-i18next';
import { CalculatorLayout } from '../../components/calculator/CalculatorLayout.js';
import { ChoiceField } from '../../components/calculator/ChoiceField.js';
import { ConversionTables } from '../../components/calculator/ConversionTables.js';
import { NumberField } from '../../components/calculator/NumberField.js';
import { ReportNotes } from '../../components/calculator/ReportNotes.js';
import { StandardsChangeNotice } from '../../components/calculator/StandardsChangeNotice.js';
import { useCalculator } from '../../hooks/useCalculator.js';
import { useRecord } from '../../hooks/useRecord.js';
import { getAreaUnitLabel } from '../../i18n/calculations/createConversionReport.js';
import { formatInputError } from '../../i18n/calculations/formatInputError.js';
import { AREA_UNITS } from '../../models/areaUnits.js';
import { createDeedConversionInputs } from '../../models/calculations/conversion.js';
import { createConversionForm, evaluateConversionForm } from '../../models/calculations/conversionForm.js';

export function ConverterScreen({ route }) {
  const { t } = useTranslation();
  const sourceRecord = useRecord(route.params?.recordId);
  const sourceAnalysis = useRecord(route.params?.analysisId);
  const initialInputs = route.params?.amountDecimal ? createDeedConversionInputs(route.params) : sourceRecord?.inputs;
  const { form, errors, calculation, report, setField } = useCalculator(
    () => createConversionForm(initialInputs),
    evaluateConversionForm,
  );

  return (
    <CalculatorLayout kind="convert" calculation={calculation} report={report} sourceRecord={sourceRecord}>
      {sourceAnalysis && <StandardsChangeNotice kind="convert" sourceStandards={sourceAnalysis.unitStandards} />}
      <NumberField
        isLast
        name="amount"
        label={t('converter.amount')}
        placeholder={t('converter.placeholder')}
        suffix={t(`areaUnits.${form.unit}`)}
        value={form.amount}
        errorMessage={formatInputError(errors.amount)}
        onChange={setField}
      />
      <ChoiceField
        name="unit"
        label={t('converter.unit')}
        values={AREA_UNITS}
        getOptionLabel={getAreaUnitLabel}
        value={form.unit}
        onChange={setField}
      />
      {report && <ReportNotes report={report} />}
      <ConversionTables fromUnit={form.unit} calculation={calculation} />
    </CalculatorLayout>
  );
}
