import { BYTES_PER_MEGABYTE, MAX_PDF_BYTES, MAX_PDF_PAGE_COUNT } from '../models/uploadLimits.js';
import { ImportError } from './ImportError.js';

/** A PDF enters a draft in two steps, because only a mounted PdfView can count its pages in between. */
export function createPdfImporter({ adapters, draftStorage }) {
  const { documentPicker, fileStore, createId } = adapters;

  /** Resolves with the URI of a temporary copy, or with null when the user cancels. */
  async function pickPdf() {
    const pdf = await documentPicker.pickPdf().catch((cause) => {
      throw new ImportError('picker_failed', 'the document picker failed', { cause });
    });
    if (!pdf) return null;
    if (pdf.byteCount <= MAX_PDF_BYTES) return pdf.uri;

    fileStore.deleteTemporaryFile(pdf.uri);
    throw new ImportError('pdf_too_large', `byteCount ${pdf.byteCount} exceeds MAX_PDF_BYTES ${MAX_PDF_BYTES}`, {
      details: { maxMegabytes: MAX_PDF_BYTES / BYTES_PER_MEGABYTE },
    });
  }

  async function importPdf(analysisId, { uri, pageCount }) {
    if (pageCount < 1) throw new ImportError('file_corrupt', `pageCount ${pageCount} is below 1`);
    if (pageCount > MAX_PDF_PAGE_COUNT) {
      throw new ImportError('pdf_too_long', `pageCount ${pageCount} exceeds MAX_PDF_PAGE_COUNT ${MAX_PDF_PAGE_COUNT}`, {
        details: { pageCount, maxPageCount: MAX_PDF_PAGE_COUNT },
      });
    }
    const filePath = `${createId()}.pdf`;
    const draft = await draftStorage.copyFile(analysisId, filePath, uri);
    if (draft) draftStorage.setFiles(draft, { filePaths: [filePath], sourceType: 'pdf', pageCount });
  }

  return { pickPdf, importPdf };
}
