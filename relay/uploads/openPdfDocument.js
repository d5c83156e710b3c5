import { PDFiumLibrary } from '@hyzyla/pdfium';
import { AnalysisError } from '../../src/models/errorCodes.js';

/** The library reports PDFium's error code only as a message. */
const ENCRYPTION_ERROR_MESSAGES = ['Password required or incorrect password', 'Unsupported security scheme'];

const library = await PDFiumLibrary.init();

/**
 * Opens a PDF, also one that has only an owner password. The caller calls `destroy()` on the result.
 * PDFium is synchronous and can fail to terminate on a malformed PDF, so only worker threads import this module.
 */
export async function openPdfDocument(pdfBytes) {
  try {
    return await library.loadDocument(pdfBytes);
  } catch (error) {
    const errorCode = ENCRYPTION_ERROR_MESSAGES.includes(error.message) ? 'pdf_encrypted' : 'file_corrupt';
    throw new AnalysisError(errorCode, `PDFium could not open the PDF: ${error.message}`, { cause: error });
  }
}
