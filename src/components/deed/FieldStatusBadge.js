import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge.js';

/** Marks a value that is uncertain or that the user has confirmed. Any other value has no badge. */
export function FieldStatusBadge({ field }) {
  const { t } = useTranslation();
  if (field.isUncertain) return <Badge tone="warning" label={t('deedValues.uncertain')} />;
  return field.status === 'user_confirmed' && <Badge tone="neutral" label={t('deedValues.confirmed')} />;
}
