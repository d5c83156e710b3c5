import { useTranslation } from 'react-i18next';
import { CalculatorLayout } from '../../components/calculator/CalculatorLayout.js';
import { ChoiceField } from '../../components/calculator/ChoiceField.js';
import { PlotCard } from '../../components/calculator/PlotCard.js';
import { PlotWorking } from '../../components/calculator/PlotWorking.js';
import { ReportNotes } from '../../components/calculator/ReportNotes.js';
import { ReportTable } from '../../components/calculator/ReportTable.js';
import { DeferredContent } from '../../components/DeferredContent.js';
import { ErrorText } from '../../components/ErrorText.js';
import { useCalculator } from '../../hooks/useCalculator.js';
import { useRecord } from '../../hooks/useRecord.js';
import { formatInputError } from '../../i18n/calculations/formatInputError.js';
import { i18n } from '../../i18n/i18n.js';
import { hasErrors } from '../../models/numberInput.js';
import { createPlotForm, evaluatePlotForm } from '../../models/plot/plotForm.js';
import { LENGTH_UNITS, PLOT_SHAPES } from '../../models/plot/plotSides.js';
import { DiagonalHint } from './DiagonalHint.js';
import { SideFields } from './SideFields.js';

const getShapeLabel = (shape) => i18n.t(`plot.shapes.${shape}`);
const getLengthUnitLabel = (lengthUnit) => i18n.t(`plot.lengthUnits.${lengthUnit}`);

export function LandCalculatorScreen({ route }) {
  const { t } = useTranslation();
  const sourceRecord = useRecord(route.params?.recordId);
  const { form, inputs, errors, calculation, report, setField } = useCalculator(
    () => createPlotForm(sourceRecord?.inputs),
    evaluatePlotForm,
  );

  return (
    <CalculatorLayout kind="area" calculation={calculation} report={report} sourceRecord={sourceRecord}>
      <PlotCard inputs={inputs} report={report} isInvalid={hasErrors(errors)} />
      <ChoiceField
        name="shape"
        label={t('plot.shape')}
        values={PLOT_SHAPES}
        getOptionLabel={getShapeLabel}
        value={form.shape}
        onChange={setField}
      />
      <ChoiceField
        name="lengthUnit"
        label={t('plot.lengthUnit')}
        values={LENGTH_UNITS}
        getOptionLabel={getLengthUnitLabel}
        value={form.lengthUnit}
        onChange={setField}
      />
      <SideFields form={form} errors={errors} onChange={setField} />
      {errors.boundaries && <ErrorText message={formatInputError(errors.boundaries)} />}
      {form.shape === 'quadrilateral' && <DiagonalHint diagonalStart={form.diagonalStart} onChange={setField} />}
      {report && (
        <>
          <ReportNotes report={report} />
          <DeferredContent>
            <ReportTable rows={report.extraRows} />
            <PlotWorking calculation={calculation} />
          </DeferredContent>
        </>
      )}
    </CalculatorLayout>
  );
}
