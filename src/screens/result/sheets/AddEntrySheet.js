import { useTranslation } from 'react-i18next';
import { FieldFormSheet } from '../../../components/deed/FieldFormSheet.js';
import { useSheetStack } from '../../../components/SheetStackProvider.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { addParty, addSurveyNumber } from '../../../models/deed/corrections/entryCorrections.js';
import { describeField } from '../../../models/deed/describeField.js';
import { getFieldName } from '../../../models/deed/fieldPaths.js';

const PARTY_LIST_PATHS = ['donors', 'recipients'];

/** Adds a party, dag or khatian. listPath is like 'donors' or 'lands.0.dags'. */
export function AddEntrySheet({ listPath, initialDraft, onClose }) {
  const { t } = useTranslation();
  const { analysis, saveTranscript } = useDeed();
  const { replaceSheet } = useSheetStack();

  const isParty = PARTY_LIST_PATHS.includes(listPath);

  function saveEntry({ text, surveyLabel }) {
    const { transcript } = analysis.result;
    saveTranscript(
      isParty ? addParty(transcript, listPath, text) : addSurveyNumber(transcript, listPath, surveyLabel, text),
    );
  }

  return (
    <FieldFormSheet
      title={t(`resultEditing.add.${getFieldName(listPath)}`)}
      field={describeField(null, isParty ? 'name' : 'number', analysis.unitStandards)}
      surveyLabel={isParty ? null : ''}
      initialDraft={initialDraft}
      onSave={saveEntry}
      onSuspend={(draft) => replaceSheet(AddEntrySheet, { listPath, initialDraft: draft })}
      onClose={onClose}
    />
  );
}
