import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { CalculatorLayout } from '../../components/calculator/CalculatorLayout.js';
import { ChoiceField } from '../../components/calculator/ChoiceField.js';
import { ReportNotes } from '../../components/calculator/ReportNotes.js';
import { ReportTable } from '../../components/calculator/ReportTable.js';
import { ShareCard } from '../../components/calculator/ShareCard.js';
import { useCalculator } from '../../hooks/useCalculator.js';
import { useRecord } from '../../hooks/useRecord.js';
import { i18n } from '../../i18n/i18n.js';
import { hasErrors } from '../../models/numberInput.js';
import { hasOwnerText } from '../../models/shares/ownerForms.js';
import { SHARE_MODES } from '../../models/shares/shareCalculation.js';
import { createShareForm, evaluateShareForm, hasShareTextErrors } from '../../models/shares/shareForm.js';
import { OwnerList } from './OwnerList.js';
import { ReverseFields } from './ReverseFields.js';
import { ShareFields } from './ShareFields.js';
import { WholeField } from './WholeField.js';

const getModeLabel = (mode) => i18n.t(`shares.modes.${mode}`);

export function AnaGandaScreen({ route }) {
  const { t } = useTranslation();
  const sourceRecord = useRecord(route.params?.recordId);
  const { form, initialForm, values, errors, calculation, report, setField, updateField } = useCalculator(
    () => createShareForm(sourceRecord?.inputs, sourceRecord?.owners),
    evaluateShareForm,
  );

  const hasEditedOwners = form.ownerForms !== initialForm.ownerForms && form.ownerForms.some(hasOwnerText);

  const updateShareTexts = useCallback((updateTexts) => updateField('shareTexts', updateTexts), [updateField]);
  const updateOwnerForms = useCallback((updateForms) => updateField('ownerForms', updateForms), [updateField]);

  return (
    <CalculatorLayout
      kind="anaGanda"
      calculation={calculation}
      report={report}
      sourceRecord={sourceRecord}
      shouldConfirmLeave={hasEditedOwners}
    >
      <ShareCard
        mode={form.mode}
        shareFraction={calculation?.outputs.shareFraction}
        report={report}
        isInvalid={hasErrors(errors) || hasShareTextErrors(form)}
      />
      <ChoiceField
        name="mode"
        label={t('shares.mode')}
        values={SHARE_MODES}
        getOptionLabel={getModeLabel}
        value={form.mode}
        onChange={setField}
      />
      <WholeField form={form} errors={errors} onChange={setField} />
      {form.mode === 'single' && (
        <ShareFields shouldShowSigns shareTexts={form.shareTexts} onUpdate={updateShareTexts} />
      )}
      {form.mode === 'owners' && (
        <OwnerList ownerForms={form.ownerForms} wholeDecimal={values.wholeDecimal} onUpdate={updateOwnerForms} />
      )}
      {form.mode === 'reverse' && <ReverseFields form={form} errors={errors} onChange={setField} />}
      {report && <ReportNotes report={report} />}
      {report && form.mode === 'reverse' && <ReportTable rows={report.extraRows} />}
    </CalculatorLayout>
  );
}
