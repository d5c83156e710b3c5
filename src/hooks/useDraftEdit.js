import { useRef, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ImportError } from '../services/ImportError.js';
import { StorageError } from '../services/StorageError.js';
import { useAnnouncement } from './useAnnouncement.js';

/**
 * runEdit(editDraft) runs an asynchronous call of the draft editor, and ignores a second tap while it lasts.
 * runSyncEdit runs a synchronous one. After an error, failure holds the { title, message } that the caller must show.
 */
export function useDraftEdit() {
  const { t } = useTranslation();
  const { showBoundary } = useErrorBoundary();
  // Two taps can arrive before the next render, so state alone would not stop the second.
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState(null);
  useAnnouncement(failure?.title);

  function reportError(error) {
    const { errorCode, details } = error;
    if (error instanceof ImportError) {
      setFailure({
        title: t(`importErrors.${errorCode}.title`, details),
        message: t(`importErrors.${errorCode}.message`, details),
      });
    } else if (error instanceof StorageError) {
      setFailure({ title: t('importErrors.storageTitle'), message: t(`storageErrors.${errorCode}`) });
    } else {
      showBoundary(error);
    }
  }

  async function runEdit(editDraft) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    setFailure(null);
    try {
      await editDraft();
    } catch (error) {
      reportError(error);
    }
    isRunningRef.current = false;
    setIsBusy(false);
  }

  function runSyncEdit(editDraft) {
    setFailure(null);
    try {
      editDraft();
    } catch (error) {
      reportError(error);
    }
  }

  return { runEdit, runSyncEdit, isBusy, failure, clearFailure: () => setFailure(null) };
}
