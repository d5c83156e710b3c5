import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StorageError } from '../services/StorageError.js';

/**
 * attemptWrite(writeData) runs a synchronous write and returns whether it succeeded. After a StorageError,
 * writeErrorMessage holds the text that the caller must show.
 */
export function useStorageWrite() {
  const { t } = useTranslation();
  const [errorCode, setErrorCode] = useState(null);

  function attemptWrite(writeData) {
    try {
      writeData();
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      setErrorCode(error.errorCode);
      return false;
    }
    setErrorCode(null);
    return true;
  }

  return { attemptWrite, writeErrorMessage: errorCode && t(`storageErrors.${errorCode}`) };
}
