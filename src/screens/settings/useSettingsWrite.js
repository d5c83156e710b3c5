import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/SnackbarProvider.js';
import { useServices } from '../../hooks/useServices.js';
import { useStorageWrite } from '../../hooks/useStorageWrite.js';

/**
 * saveSettings(changes) returns whether it succeeded. It writes an unchanged value too, because the defaults that stand
 * in for unreadable settings are not stored.
 */
export function useSettingsWrite() {
  const { t } = useTranslation();
  const { settingsRepository } = useServices();
  const { attemptWrite, writeErrorMessage } = useStorageWrite();
  const showSnackbar = useSnackbar();

  function saveSettings(changes) {
    const isSaved = attemptWrite(() => settingsRepository.updateSettings(changes));
    if (isSaved) showSnackbar(t('settings.saved'));
    return isSaved;
  }

  return { saveSettings, writeErrorMessage };
}
