import { useTranslation } from 'react-i18next';
import { useDeed } from '../../hooks/useDeed.js';
import { CustomStandardSheet } from '../CustomStandardSheet.js';
import { useSnackbar } from '../SnackbarProvider.js';

/** Applies another size of katha or kani to this deed alone. */
export function DeedStandardSheet({ standardName, onClose }) {
  const { t } = useTranslation();
  const { analysis, saveUnitStandards } = useDeed();
  const showSnackbar = useSnackbar();

  function applyStandard(value) {
    saveUnitStandards({ [standardName]: value });
    showSnackbar(t('lands.standardApplied'));
  }

  return (
    <CustomStandardSheet
      standardName={standardName}
      initialValue={analysis.unitStandards[standardName]}
      note={t('lands.standardNote')}
      onSave={applyStandard}
      onClose={onClose}
    />
  );
}
