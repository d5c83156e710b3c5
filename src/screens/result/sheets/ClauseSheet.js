import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet.js';
import { FieldSource } from '../../../components/deed/FieldSource.js';
import { ClauseText } from '../fields/ClauseText.js';

/** A clause cannot be corrected, because its meaning would not follow the new words. */
export function ClauseSheet({ clause, onClose }) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('fieldLabels.clauses.quote')} onClose={onClose}>
      <FieldSource field={clause.quote} />
      <ClauseText clause={clause} />
    </BottomSheet>
  );
}
