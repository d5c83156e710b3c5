import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet.js';
import { Button } from '../../../components/Button.js';
import { Notice } from '../../../components/Notice.js';

/** Replaces a warning's sheet when the user's corrections have removed the warning. */
export function ResolvedSheet({ title, onClose }) {
  const { t } = useTranslation();
  const footer = <Button label={t('result.returnToSummary')} onPress={onClose} />;
  return (
    <BottomSheet title={title} footer={footer} onClose={onClose}>
      <Notice tone="primary" icon="check" message={t('result.summaryUpdated')} />
    </BottomSheet>
  );
}
