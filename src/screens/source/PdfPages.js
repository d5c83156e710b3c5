import { useTranslation } from 'react-i18next';
import { BusyLabel } from '../../components/BusyLabel.js';
import { Footnote } from '../../components/Footnote.js';
import { Notice } from '../../components/Notice.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { formatMegabytes } from '../../i18n/formatMegabytes.js';
import { PdfPreview } from './PdfPreview.js';
import { Toolbar, ToolbarButton } from './Toolbar.js';

/** A picked PDF while its pages are counted. */
export function PendingPdf(pdfViewProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('source.pdfTitle')}>
        <BusyLabel text={t('source.checkingPdf')} />
      </SectionHeader>
      <PdfPreview {...pdfViewProps} />
    </>
  );
}

export function PdfPages({ file, pageCount, isBusy, onView, onRemove }) {
  const { t } = useTranslation();
  const details = !file.isMissing && t('source.pdfDetails', { pageCount, megabytes: formatMegabytes(file.byteCount) });

  return (
    <>
      <SectionHeader title={t('source.pdfTitle')} hint={details} />
      {file.isMissing ? <Notice tone="error" message={t('source.missingPdf')} /> : <PdfPreview uri={file.uri} />}
      <Toolbar>
        <ToolbarButton icon="magnify-plus-outline" label={t('source.view')} isDisabled={isBusy} onPress={onView} />
        <ToolbarButton icon="trash-can-outline" label={t('source.remove')} isDisabled={isBusy} onPress={onRemove} />
      </Toolbar>
      <Footnote text={t('source.pdfNote')} />
    </>
  );
}
