import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '../../../components/ErrorText.js';
import { ListRow } from '../../../components/ListRow.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { useServices } from '../../../hooks/useServices.js';
import { ROUTES } from '../../../routes/routeNames.js';
import { StorageError } from '../../../services/StorageError.js';

/**
 * Starts a new analysis from this one's photos. Pages cannot be added to a PDF, so for a PDF, or with shouldSendPdf,
 * the new analysis starts empty. onLeave runs before its screen opens.
 */
export function AddPagesRow({ shouldSendPdf = false, onLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draftEditor } = useServices();
  const { analysis } = useDeed();
  const [isCopying, setIsCopying] = useState(false);
  const [errorCode, setErrorCode] = useState(null);

  const isPdf = shouldSendPdf || analysis.sourceType === 'pdf';

  async function openNewDraft() {
    setIsCopying(true);
    try {
      const analysisId = isPdf ? undefined : await draftEditor.copyToNewDraft(analysis.id);
      onLeave();
      navigation.navigate(ROUTES.source, { analysisId });
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      setErrorCode(error.errorCode);
      setIsCopying(false);
    }
  }

  return (
    <>
      <ListRow
        icon="file-plus-outline"
        label={isPdf ? t('resultMenu.sendPdf') : t('resultMenu.addPages')}
        description={isCopying ? t('resultMenu.copyingPages') : t('resultMenu.addPagesDescription')}
        disabled={isCopying}
        onPress={openNewDraft}
      />
      {errorCode && <ErrorText message={t(`storageErrors.${errorCode}`)} />}
    </>
  );
}
