import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { useStorageWrite } from '../../hooks/useStorageWrite.js';
import { formatWrittenText } from '../../i18n/formatDeedValue.js';
import { validateFieldText } from '../../models/deed/corrections/validateFieldText.js';
import { hasText } from '../../models/deed/describeField.js';
import { BottomSheet } from '../BottomSheet.js';
import { Button } from '../Button.js';
import { ButtonRow } from '../ButtonRow.js';
import { ErrorText } from '../ErrorText.js';
import { Notice } from '../Notice.js';
import { useSnackbar } from '../SnackbarProvider.js';
import { FieldInput } from './FieldInput.js';
import { FieldSource } from './FieldSource.js';
import { FieldStatusBadge } from './FieldStatusBadge.js';

/**
 * Shows a described field's source above an input for it, and closes after onSave({ text, surveyLabel }). The sheet
 * unmounts while the viewer is open, so onSuspend(draft) must hand the draft back as initialDraft.
 */
export function FieldFormSheet({ title, field, surveyLabel, initialDraft, onSave, onSuspend, onClose, children }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { attemptWrite, writeErrorMessage } = useStorageWrite();
  const isKeyboardVisible = useIsKeyboardVisible();
  const inputContainerRef = useRef(null);
  const writtenText = formatWrittenText(field);
  const [draft, setDraft] = useState(initialDraft ?? { text: writtenText, surveyLabel });
  const [errorCode, setErrorCode] = useState(null);
  const [isAskingToSave, setIsAskingToSave] = useState(false);
  useAnnouncement(isAskingToSave && t('fieldSheet.unsavedQuestion'));

  const isChanged = draft.text.trim() !== writtenText || draft.surveyLabel !== surveyLabel;
  const saveLabel = hasText(field) && !isChanged ? t('fieldSheet.confirm') : t('common.confirmSave');
  // The sheet opens at its top, so that the doubt is read before the value is confirmed.
  const anchorRef = isKeyboardVisible || errorCode ? inputContainerRef : null;

  function changeDraft(nextDraft) {
    setDraft(nextDraft);
    setErrorCode(null);
    setIsAskingToSave(false);
  }

  function saveDraft() {
    const nextErrorCode = validateFieldText(field.fieldPath, draft.text);
    setErrorCode(nextErrorCode);
    setIsAskingToSave(false);
    if (nextErrorCode || !attemptWrite(() => onSave(draft))) return;
    onClose();
    showSnackbar(t('fieldSheet.saved'));
  }

  function requestClose() {
    if (isChanged && !isAskingToSave) setIsAskingToSave(true);
    else onClose();
  }

  const footer = (
    <>
      {writeErrorMessage && <ErrorText message={writeErrorMessage} />}
      {isAskingToSave && <Notice icon="help-circle-outline" title={t('fieldSheet.unsavedQuestion')} />}
      <ButtonRow>
        {isAskingToSave && <Button variant="outlined" label={t('fieldSheet.discard')} onPress={onClose} />}
        <Button icon="check" label={saveLabel} onPress={saveDraft} />
      </ButtonRow>
    </>
  );

  return (
    <BottomSheet
      title={title}
      badge={<FieldStatusBadge field={field} />}
      footer={footer}
      anchorRef={anchorRef}
      onClose={requestClose}
    >
      {field.doubtCode && <Notice message={t(`fieldSheet.doubts.${field.doubtCode}`)} />}
      <FieldSource field={field} onLeave={() => onSuspend(draft)} />
      <FieldInput
        containerRef={inputContainerRef}
        label={hasText(field) ? t('fieldSheet.correctLabel') : t('fieldSheet.fillLabel')}
        fieldPath={field.fieldPath}
        draft={draft}
        initialSurveyLabel={surveyLabel}
        errorMessage={errorCode && t(`fieldSheet.errors.${errorCode}`)}
        onChange={changeDraft}
      />
      {!isChanged && children}
    </BottomSheet>
  );
}
