import { useTranslation } from 'react-i18next';
import { Footnote } from '../../../components/Footnote.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { getCertainCategory, hasConsideration } from '../../../models/deed/categoryRules.js';
import { isPresent } from '../../../models/deed/describeField.js';
import { FieldListCard } from '../fields/FieldListCard.js';

export function MoneySection({ isEditing }) {
  const { t } = useTranslation();
  const { deed } = useDeed();

  const { consideration, advancePayment } = deed;
  const fields = isEditing || isPresent(advancePayment) ? [consideration, advancePayment] : [consideration];

  return (
    <>
      <SectionHeader title={t('result.money')} />
      <FieldListCard fields={fields} />
      {!hasConsideration(getCertainCategory(deed)) && <Footnote text={t('result.noPrice')} />}
    </>
  );
}
