import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.js';
import { BottomSheet } from '../../../components/BottomSheet.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { listFieldsToReview } from '../../../models/deed/listFieldsToReview.js';
import { FieldListCard } from '../fields/FieldListCard.js';
import { ResolvedSheet } from './ResolvedSheet.js';

/** Lists the uncertain values. Each leaves the list when the user confirms or corrects it. */
export function ReviewSheet({ onClose }) {
  const { t } = useTranslation();
  const fields = listFieldsToReview(useDeed().deed);

  if (fields.length === 0) return <ResolvedSheet title={t('review.finished')} onClose={onClose} />;
  return (
    <BottomSheet title={t('review.title')} onClose={onClose}>
      <AppText color="secondaryText">{t('review.hint')}</AppText>
      <FieldListCard fields={fields} />
    </BottomSheet>
  );
}
