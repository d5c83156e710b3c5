import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/SnackbarProvider.js';
import { useServices } from '../../hooks/useServices.js';

/**
 * Returns saveSettings(changes), which confirms the write or throws a StorageError. It writes an unchanged value too,
 * because the defaults that stand in for unreadable settings are not stored.
 */
export function useSaveSettings() {
  const { t } = useTranslation();
  const { settingsRepository } = useServices();
  const showSnackbar = useSnackbar();

  return function saveSettings(changes) {
    settingsRepository.updateSettings(changes);
    showSnackbar(t('settings.saved'));
  };
}
