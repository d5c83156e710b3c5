import { AnalysisError } from '../../src/models/errorCodes.js';
import { openPdfDocument } from './openPdfDocument.js';

/** Returns a refusal instead of throwing it, because an error loses its class and code between threads. */
export async function countPdfPages(pdfBytes) {
  try {
    const pdfDocument = await openPdfDocument(pdfBytes);
    const pageCount = pdfDocument.getPageCount();
    pdfDocument.destroy();
    return { pageCount };
  } catch (error) {
    if (!(error instanceof AnalysisError)) throw error;
    return { refusal: { errorCode: error.errorCode, message: error.message } };
  }
}
