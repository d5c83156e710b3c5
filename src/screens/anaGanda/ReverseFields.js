import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/calculator/ChoiceField.js';
import { NumberFieldRow } from '../../components/calculator/NumberFieldRow.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { i18n } from '../../i18n/i18n.js';
import { REVERSE_NOTATIONS } from '../../models/shares/shareForm.js';

const getNotationLabel = (notation) => i18n.t(`shares.notations.${notation}`);

/** A share given as an area, a fraction or a newer khatian's decimal. */
export function ReverseFields({ form, errors, onChange }) {
  const { t } = useTranslation();

  const fieldsByNotation = {
    area: [{ name: 'partDecimal', suffix: t('areaUnits.decimal'), isLast: true }],
    fraction: [
      { name: 'numerator', isInteger: true },
      { name: 'denominator', isInteger: true, isLast: true },
    ],
    proportion: [{ name: 'proportion', isLast: true }],
  };
  const fields = fieldsByNotation[form.notation].map((field) => ({
    ...field,
    label: t(`shares.fields.${field.name}`),
  }));

  return (
    <>
      <SectionHeader title={t('shares.notation')} />
      <ChoiceField
        name="notation"
        label={t('shares.notation')}
        values={REVERSE_NOTATIONS}
        getOptionLabel={getNotationLabel}
        value={form.notation}
        onChange={onChange}
      />
      <NumberFieldRow fields={fields} texts={form} errors={errors} onChange={onChange} />
    </>
  );
}
