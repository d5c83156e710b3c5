import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet.js';
import { ConfirmDeleteSheet } from '../../../components/ConfirmDeleteSheet.js';
import { ListRow } from '../../../components/ListRow.js';
import { useSheetStack } from '../../../components/SheetStackProvider.js';
import { useSnackbar } from '../../../components/SnackbarProvider.js';
import { TextPromptSheet } from '../../../components/TextPromptSheet.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { useServices } from '../../../hooks/useServices.js';
import { hasCorrections } from '../../../models/deed/corrections/originalReading.js';
import { AddPagesRow } from './AddPagesRow.js';

/** The automatic title is only a placeholder: saved as the user's own, it would stop following corrections. */
function RenameSheet({ onClose }) {
  const { t } = useTranslation();
  const { historyRepository } = useServices();
  const { analysis, title } = useDeed();

  return (
    <TextPromptSheet
      title={t('resultMenu.rename')}
      label={t('resultMenu.renameLabel')}
      placeholder={title}
      initialText={analysis.title}
      onSave={(text) => historyRepository.updateAnalysis(analysis.id, { title: text })}
      onClose={onClose}
    />
  );
}

function RestoreAllSheet({ onClose }) {
  const { t } = useTranslation();
  const { analysis, saveTranscript } = useDeed();
  const showSnackbar = useSnackbar();

  function restoreTranscript() {
    saveTranscript(analysis.originalTranscript);
    showSnackbar(t('fieldSheet.restored'));
  }

  return (
    <ConfirmDeleteSheet
      title={t('resultMenu.restoreAllTitle')}
      message={t('resultMenu.restoreAllMessage')}
      onConfirm={restoreTranscript}
      onClose={onClose}
    />
  );
}

function DeleteSheet({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { historyRepository } = useServices();
  const { analysis, title } = useDeed();
  const showSnackbar = useSnackbar();

  function deleteAnalysis() {
    historyRepository.deleteRecord(analysis.id);
    navigation.goBack();
    showSnackbar(t('common.deleted'));
  }

  return (
    <ConfirmDeleteSheet
      title={t('history.deleteTitle')}
      message={t('history.deleteAnalysisMessage', { title })}
      onConfirm={deleteAnalysis}
      onClose={onClose}
    />
  );
}

/** onStartEditing is undefined for a document that is not a deed. */
export function MenuSheet({ onStartEditing, onClose }) {
  const { t } = useTranslation();
  const { analysis } = useDeed();
  const { replaceSheet } = useSheetStack();

  function startEditing() {
    onClose();
    onStartEditing();
  }

  return (
    <BottomSheet title={t('resultMenu.open')} onClose={onClose}>
      <View>
        <ListRow icon="pencil-outline" label={t('resultMenu.rename')} onPress={() => replaceSheet(RenameSheet)} />
        {onStartEditing && (
          <ListRow
            icon="playlist-edit"
            label={t('resultEditing.start')}
            description={t('resultEditing.startDescription')}
            onPress={startEditing}
          />
        )}
        <AddPagesRow onLeave={onClose} />
        {hasCorrections(analysis.result.transcript, analysis.originalTranscript) && (
          <ListRow icon="restore" label={t('resultMenu.restoreAll')} onPress={() => replaceSheet(RestoreAllSheet)} />
        )}
        <ListRow
          isDestructive
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={() => replaceSheet(DeleteSheet)}
        />
      </View>
    </BottomSheet>
  );
}
