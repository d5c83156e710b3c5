import { useTranslation } from 'react-i18next';
import { useStorageWrite } from '../hooks/useStorageWrite.js';
import { AppText } from './AppText.js';
import { BottomSheet } from './BottomSheet.js';
import { Button } from './Button.js';
import { ButtonRow } from './ButtonRow.js';
import { ErrorText } from './ErrorText.js';

/** Closes after onConfirm. If onConfirm throws a StorageError, the sheet stays open and shows it. */
export function ConfirmDeleteSheet({ title, message, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { attemptWrite, writeErrorMessage } = useStorageWrite();

  function confirmDeletion() {
    if (attemptWrite(onConfirm)) onClose();
  }

  const footer = (
    <ButtonRow>
      <Button variant="outlined" label={t('common.keep')} onPress={onClose} />
      <Button variant="destructive" label={t('common.confirmDelete')} onPress={confirmDeletion} />
    </ButtonRow>
  );

  return (
    <BottomSheet title={title} footer={footer} onClose={onClose}>
      <AppText>{message}</AppText>
      {writeErrorMessage && <ErrorText message={writeErrorMessage} />}
    </BottomSheet>
  );
}
