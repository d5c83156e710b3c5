import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStorageWrite } from '../hooks/useStorageWrite.js';
import { BottomSheet } from './BottomSheet.js';
import { Button } from './Button.js';
import { TextField } from './TextField.js';

/** Asks for one line of text, and closes after onSave(text). A StorageError is shown, and the text is kept. */
export function TextPromptSheet({ title, label, placeholder, initialText = '', onSave, onClose }) {
  const { t } = useTranslation();
  const { attemptWrite, writeErrorMessage } = useStorageWrite();
  const [text, setText] = useState(initialText);
  const fieldRef = useRef(null);
  // A double tap can arrive before the sheet unmounts.
  const isSavedRef = useRef(false);

  function saveText() {
    if (isSavedRef.current) return;
    isSavedRef.current = attemptWrite(() => onSave(text.trim()));
    if (isSavedRef.current) onClose();
  }

  const footer = <Button label={t('common.confirmSave')} onPress={saveText} />;

  return (
    <BottomSheet title={title} footer={footer} anchorRef={fieldRef} onClose={onClose}>
      <TextField
        autoFocus
        containerRef={fieldRef}
        label={label}
        placeholder={placeholder}
        enterKeyHint="done"
        value={text}
        errorMessage={writeErrorMessage}
        onChangeText={setText}
        onSubmitEditing={saveText}
      />
    </BottomSheet>
  );
}
