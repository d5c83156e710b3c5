import { useDeed } from '../../../hooks/useDeed.js';
import { formatFullFieldLabel } from '../../../i18n/formatFieldLabel.js';
import { ExpandableCard } from './ExpandableCard.js';
import { FieldRow } from './FieldRow.js';

/** Lists described fields from any part of the deed. */
export function FieldListCard({ fields, initialCount = fields.length }) {
  const { deed } = useDeed();
  return (
    <ExpandableCard initialCount={initialCount}>
      {fields.map((field) => (
        <FieldRow key={field.fieldPath} field={field} label={formatFullFieldLabel(deed, field.fieldPath)} />
      ))}
    </ExpandableCard>
  );
}
