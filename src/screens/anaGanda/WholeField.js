import { useTranslation } from 'react-i18next';
import { NumberFieldRow } from '../../components/calculator/NumberFieldRow.js';

export function WholeField({ form, errors, onChange }) {
  const { t } = useTranslation();
  const isOptional = form.mode === 'reverse' && form.notation !== 'area';
  const label = isOptional ? t('shares.optionalWhole') : t('shares.fields.wholeDecimal');
  const fields = [{ name: 'wholeDecimal', label, suffix: t('areaUnits.decimal') }];
  return <NumberFieldRow fields={fields} texts={form} errors={errors} onChange={onChange} />;
}
