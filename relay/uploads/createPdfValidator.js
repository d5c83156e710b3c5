import { Piscina } from 'piscina';
import { AnalysisError } from '../../src/models/errorCodes.js';
import { MAX_PDF_BYTES, MAX_PDF_PAGE_COUNT } from '../../src/models/uploadLimits.js';
import { runWithTimeout } from '../runWithTimeout.js';

/** PDF viewers accept a header anywhere in the first kilobyte. */
const HEADER_SEARCH_BYTE_COUNT = 1024;

const PAGE_COUNT_TIMEOUT_MS = 10_000;
const WORKER_IDLE_TIMEOUT_MS = 60_000;

function validatePdfBytes(pdfBytes) {
  if (pdfBytes.length > MAX_PDF_BYTES) {
    throw new AnalysisError('upload_too_large', `byteCount ${pdfBytes.length} exceeds MAX_PDF_BYTES ${MAX_PDF_BYTES}`);
  }
  if (!pdfBytes.subarray(0, HEADER_SEARCH_BYTE_COUNT).includes('%PDF-')) {
    throw new AnalysisError('unsupported_file_type', 'the file is not a PDF');
  }
  // PDFium can repair a truncated file, and what remains of it would pass for a shorter deed.
  if (pdfBytes.lastIndexOf('%%EOF') <= pdfBytes.lastIndexOf('endobj')) {
    throw new AnalysisError('file_corrupt', 'the PDF is truncated: no %%EOF follows its last object');
  }
}

function createWorkerPool() {
  return new Piscina({
    filename: new URL('./pdfPageCountWorker.js', import.meta.url).href,
    name: 'countPdfPages',
    // With a minimum of 0, Piscina would not replace a terminated worker for the tasks already queued.
    minThreads: 1,
    maxThreads: 2,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });
}

/**
 * Opens PDFs in worker threads, which an abort terminates, so that no PDF can block the event loop.
 * The workers start with the first PDF.
 */
export function createPdfValidator() {
  let pool;

  /** Returns the page count of a PDF that a reader may take. */
  async function validatePdf(pdfBytes, { signal }) {
    validatePdfBytes(pdfBytes);
    pool ??= createWorkerPool();
    const { pageCount, refusal } = await runWithTimeout((taskSignal) => pool.run(pdfBytes, { signal: taskSignal }), {
      operationName: 'opening the PDF',
      signal,
      timeoutMs: PAGE_COUNT_TIMEOUT_MS,
    });
    if (refusal) throw new AnalysisError(refusal.errorCode, refusal.message);
    if (pageCount === 0) throw new AnalysisError('file_corrupt', 'the PDF has no pages');
    if (pageCount > MAX_PDF_PAGE_COUNT) {
      throw new AnalysisError(
        'too_many_pages',
        `pageCount ${pageCount} exceeds MAX_PDF_PAGE_COUNT ${MAX_PDF_PAGE_COUNT}`,
      );
    }
    return pageCount;
  }

  return { validatePdf, close: async () => pool?.destroy() };
}
