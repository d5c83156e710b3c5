import { useTranslation } from 'react-i18next';
import { ConfirmDeleteSheet } from '../../components/ConfirmDeleteSheet.js';
import { useSnackbar } from '../../components/SnackbarProvider.js';
import { useServices } from '../../hooks/useServices.js';
import { useSettings } from '../../hooks/useSettings.js';
import { describeEntry } from '../../i18n/describeEntry.js';

export function DeleteEntrySheet({ entry, onClose }) {
  const { t } = useTranslation();
  const { historyRepository } = useServices();
  const { decimals } = useSettings();
  const showSnackbar = useSnackbar();

  const { title } = describeEntry(entry, decimals);
  const message =
    entry.kind === 'analysis' ? t('history.deleteAnalysisMessage', { title }) : t('history.deleteMessage', { title });

  function deleteEntry() {
    historyRepository.deleteRecord(entry.id);
    showSnackbar(t('common.deleted'));
  }

  return (
    <ConfirmDeleteSheet title={t('history.deleteTitle')} message={message} onConfirm={deleteEntry} onClose={onClose} />
  );
}
