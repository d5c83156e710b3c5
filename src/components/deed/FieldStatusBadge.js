import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge.js';

export function hasStatusBadge({ isUncertain, status }) {
  return isUncertain || status === 'user_confirmed';
}

/** Marks a value that is uncertain or that the user has confirmed. Any other value has no badge. */
export function FieldStatusBadge({ field }) {
  const { t } = useTranslation();
  if (!hasStatusBadge(field)) return null;
  if (field.isUncertain) return <Badge tone="warning" label={t('deedValues.uncertain')} />;
  return <Badge tone="neutral" label={t('deedValues.confirmed')} />;
}
