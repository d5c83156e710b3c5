import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';
import { useSnackbar } from '../SnackbarProvider.js';
import { TextPromptSheet } from '../TextPromptSheet.js';

/** Asks for an optional label, stores the calculation as a new record, and calls onSaved(recordId). */
export function SaveCalculationSheet({ calculation, initialLabel, onSaved, onClose }) {
  const { t } = useTranslation();
  const { adapters, historyRepository } = useServices();
  const showSnackbar = useSnackbar();

  function saveCalculation(label) {
    const id = adapters.createId();
    historyRepository.saveRecord({ id, label, createdAt: new Date().toISOString(), ...calculation });
    showSnackbar(t('calculator.savedMessage'));
    onSaved(id);
  }

  return (
    <TextPromptSheet
      title={t('calculator.saveTitle')}
      label={t('calculator.label')}
      placeholder={t('calculator.labelPlaceholder')}
      initialText={initialLabel}
      onSave={saveCalculation}
      onClose={onClose}
    />
  );
}
