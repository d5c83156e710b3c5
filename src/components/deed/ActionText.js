import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText.js';

/** The next step that a warning asks for, after the word করণীয়. color is the name of a colour token. */
export function ActionText({ text, color = 'warning' }) {
  const { t } = useTranslation();
  return (
    <AppText>
      <AppText variant="bodyStrong" color={color}>
        {t('findingSheet.action')}
      </AppText>
      {` ${text}`}
    </AppText>
  );
}
