import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/SnackbarProvider.js';
import { useServices } from './useServices.js';

/** Returns copyText(text) and shareText(text), which report their outcome in the snackbar. */
export function useTextExport() {
  const { t } = useTranslation();
  const { adapters } = useServices();
  const showSnackbar = useSnackbar();

  async function copyText(text) {
    try {
      await adapters.clipboard.copyText(text);
      showSnackbar(t('common.copied'));
    } catch {
      showSnackbar(t('common.copyFailed'));
    }
  }

  async function shareText(text) {
    try {
      await adapters.shareSheet.shareText(text);
    } catch {
      showSnackbar(t('common.shareFailed'));
    }
  }

  return { copyText, shareText };
}
