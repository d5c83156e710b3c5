import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Notice } from '../../../components/Notice.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { useTextExport } from '../../../hooks/useTextExport.js';
import { formatSummaryText } from '../../../i18n/formatSummaryText.js';

export function ClosingSection() {
  const { t } = useTranslation();
  const { analysis, deed, title } = useDeed();
  const { shareText } = useTextExport();

  const shareSummary = () => shareText(formatSummaryText({ analysis, deed, title }));

  return (
    <>
      <Notice tone="neutral" message={t('result.disclaimer')} />
      <Button variant="outlined" icon="share-variant-outline" label={t('result.shareSummary')} onPress={shareSummary} />
    </>
  );
}
