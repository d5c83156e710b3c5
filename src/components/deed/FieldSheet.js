import { useTranslation } from 'react-i18next';
import { useDeed } from '../../hooks/useDeed.js';
import { useSettings } from '../../hooks/useSettings.js';
import { formatMarkedFieldValue } from '../../i18n/formatDeedValue.js';
import { formatFullFieldLabel } from '../../i18n/formatFieldLabel.js';
import { removeField } from '../../models/deed/corrections/entryCorrections.js';
import { correctField, getSurveyLabel, setSurveyLabel } from '../../models/deed/corrections/fieldCorrections.js';
import { canRestoreField } from '../../models/deed/corrections/originalReading.js';
import { isPresent } from '../../models/deed/describeField.js';
import { getAtPath } from '../../models/deed/fieldPaths.js';
import { Button } from '../Button.js';
import { useSheetStack } from '../SheetStackProvider.js';
import { FieldFormSheet } from './FieldFormSheet.js';
import { OriginalReading } from './OriginalReading.js';
import { RemovalSheet } from './RemovalSheet.js';

/** Shows where a value was read, and lets the user confirm, correct, fill in, restore or remove it. */
export function FieldSheet({ fieldPath, initialDraft, onClose }) {
  const { t } = useTranslation();
  const { analysis, deed, saveTranscript } = useDeed();
  const { decimals } = useSettings();
  const { replaceSheet } = useSheetStack();

  const { transcript } = analysis.result;
  const field = getAtPath(deed, fieldPath);
  const title = formatFullFieldLabel(deed, fieldPath);

  function saveCorrection({ text, surveyLabel }) {
    const corrected = correctField(transcript, fieldPath, text);
    saveTranscript(surveyLabel === null ? corrected : setSurveyLabel(corrected, fieldPath, surveyLabel));
  }

  function requestRemoval() {
    const description = `${title}: ${formatMarkedFieldValue(field, decimals)}`;
    replaceSheet(RemovalSheet, { description, nextTranscript: removeField(transcript, fieldPath) });
  }

  return (
    <FieldFormSheet
      title={title}
      field={field}
      surveyLabel={getSurveyLabel(transcript, fieldPath)}
      initialDraft={initialDraft}
      onSave={saveCorrection}
      onSuspend={(draft) => replaceSheet(FieldSheet, { fieldPath, initialDraft: draft })}
      onClose={onClose}
    >
      {canRestoreField(transcript, analysis.originalTranscript, fieldPath) && (
        <OriginalReading fieldPath={fieldPath} onRestore={onClose} />
      )}
      {isPresent(field) && <Button variant="destructiveText" label={t('fieldSheet.remove')} onPress={requestRemoval} />}
    </FieldFormSheet>
  );
}
