import { useTranslation } from 'react-i18next';
import { useDeed } from '../../hooks/useDeed.js';
import { ConfirmDeleteSheet } from '../ConfirmDeleteSheet.js';
import { useSnackbar } from '../SnackbarProvider.js';

/** Asks before storing nextTranscript, which lacks the value or entry that description names. */
export function RemovalSheet({ description, nextTranscript, onClose }) {
  const { t } = useTranslation();
  const { saveTranscript } = useDeed();
  const showSnackbar = useSnackbar();

  function saveRemoval() {
    saveTranscript(nextTranscript);
    showSnackbar(t('common.deleted'));
  }

  return (
    <ConfirmDeleteSheet
      title={t('fieldSheet.removeTitle')}
      message={t('fieldSheet.removeMessage', { description })}
      onConfirm={saveRemoval}
      onClose={onClose}
    />
  );
}
