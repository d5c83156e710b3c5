import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.js';

/** pageNumber is null for a value that is absent, or that the user filled in. */
export function PageNumber({ pageNumber, color = 'secondaryText' }) {
  const { t } = useTranslation();
  if (!pageNumber) return null;
  return (
    <AppText variant="small" color={color}>
      {t('common.pageNumber', { pageNumber })}
    </AppText>
  );
}
