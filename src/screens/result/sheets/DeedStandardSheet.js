import { useTranslation } from 'react-i18next';
import { CustomStandardSheet } from '../../../components/CustomStandardSheet.js';
import { useSnackbar } from '../../../components/SnackbarProvider.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { useSettings } from '../../../hooks/useSettings.js';

/** Applies another size of katha or kani to this deed alone. It starts from the size in Settings. */
export function DeedStandardSheet({ standardName, onClose }) {
  const { t } = useTranslation();
  const { saveUnitStandards } = useDeed();
  const settings = useSettings();
  const showSnackbar = useSnackbar();

  function applyStandard(value) {
    saveUnitStandards({ [standardName]: value });
    showSnackbar(t('lands.standardApplied'));
  }

  return (
    <CustomStandardSheet
      standardName={standardName}
      initialValue={settings[standardName]}
      note={t('lands.standardNote')}
      onSave={applyStandard}
      onClose={onClose}
    />
  );
}
