import { useDeed } from '../../../hooks/useDeed.js';
import { formatFieldLabel } from '../../../i18n/formatFieldLabel.js';
import { FieldButton } from './FieldButton.js';
import { FieldValue } from './FieldValue.js';
import { LabeledRow } from './LabeledRow.js';

/** A row of a list card that shows a described field and opens its sheet. */
export function FieldRow({ field, label, isStacked, variant }) {
  const { deed } = useDeed();
  return (
    <FieldButton field={field}>
      <LabeledRow label={label ?? formatFieldLabel(deed, field.fieldPath)} isStacked={isStacked}>
        <FieldValue field={field} variant={variant} />
      </LabeledRow>
    </FieldButton>
  );
}
