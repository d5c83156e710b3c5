import { useTranslation } from 'react-i18next';
import { getGlossaryEntry } from '../../models/glossary/glossary.js';
import { AppText } from '../AppText.js';
import { Badge } from '../Badge.js';
import { BottomSheet } from '../BottomSheet.js';
import { Footnote } from '../Footnote.js';

/** Explains one term of the glossary. */
export function TermSheet({ term, onClose }) {
  const { t } = useTranslation();
  const { meaningBn, topic, variants } = getGlossaryEntry(term);

  return (
    <BottomSheet title={term} badge={<Badge label={t(`glossary.topics.${topic}`)} />} onClose={onClose}>
      <AppText variant="paragraph">{meaningBn}</AppText>
      {variants.length > 0 && (
        <AppText color="secondaryText">{t('glossary.variants', { variants: variants.join(', ') })}</AppText>
      )}
      <Footnote text={t('glossary.disclaimer')} />
    </BottomSheet>
  );
}
