import { Piscina } from 'piscina';
import { AnalysisError } from '../../src/models/errorCodes.js';
import { MAX_PDF_BYTES, MAX_PDF_PAGE_COUNT } from '../../src/models/uploadLimits.js';
import { runWithTimeout } from '../runWithTimeout.js';

/** PDF viewers accept a header anywhere in the first kilobyte. */
const HEADER_SEARCH_BYTE_COUNT = 1024;

/** The start and the end of an object, as in "4 0 obj ... endobj". */
const OBJECT_DELIMITERS = [' 0 obj', 'endobj'];

/** A valid PDF opens in milliseconds. The rest allows for starting a worker under load. */
const PAGE_COUNT_TIMEOUT_MS = 10_000;
const WORKER_IDLE_TIMEOUT_MS = 60_000;

/** An edited PDF has one %%EOF for each revision, so the marker must also follow the last object. */
function isTruncated(pdfBytes) {
  const endMarkerIndex = pdfBytes.lastIndexOf('%%EOF');
  return endMarkerIndex === -1 || OBJECT_DELIMITERS.some((delimiter) => pdfBytes.includes(delimiter, endMarkerIndex));
}

function validatePdfBytes(pdfBytes) {
  if (pdfBytes.length > MAX_PDF_BYTES) {
    throw new AnalysisError('upload_too_large', `byteCount ${pdfBytes.length} exceeds MAX_PDF_BYTES ${MAX_PDF_BYTES}`);
  }
  if (!pdfBytes.subarray(0, HEADER_SEARCH_BYTE_COUNT).includes('%PDF-')) {
    throw new AnalysisError('unsupported_file_type', 'the file is not a PDF');
  }
  // PDFium opens a truncated file without an error, as fewer pages or as an earlier revision.
  if (isTruncated(pdfBytes)) {
    throw new AnalysisError('file_corrupt', 'the PDF is truncated: no %%EOF follows its last object');
  }
}

function createWorkerPool(logger) {
  const pool = new Piscina({
    filename: new URL('./pdfPageCountWorker.js', import.meta.url).href,
    name: 'countPdfPages',
    // With a minimum of 0, Piscina would not replace a terminated worker for the tasks already queued.
    minThreads: 1,
    maxThreads: 2,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });
  // Without a listener, the error of a worker that has no task would end the process.
  pool.on('error', (error) => logger.error({ err: error }, 'PDF worker failed'));
  return pool;
}

/**
 * Opens PDFs in worker threads, which an abort terminates, so that no PDF can block the event loop.
 * The workers start with the first PDF.
 */
export function createPdfValidator({ logger }) {
  let pool;

  /** Returns the page count of a PDF that a reader may take. */
  async function validatePdf(pdfBytes, { signal }) {
    validatePdfBytes(pdfBytes);
    pool ??= createWorkerPool(logger);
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
