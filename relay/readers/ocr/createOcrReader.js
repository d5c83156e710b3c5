import { createEmptyTranscript } from '../../../src/models/deed/transcriptSchema.js';
import { AnalysisError } from '../../../src/models/errorCodes.js';
import { createPageRecognizer } from './createPageRecognizer.js';
import { extractTranscript } from './extraction/extractTranscript.js';

const MAX_READ_COUNT_PER_WORKER = 2;

/** At about three seconds a page, a longer queue could miss the relay's deadline. */
const MAX_PENDING_PAGE_COUNT_PER_WORKER = 20;
const BUSY_RETRY_AFTER_SECONDS = 30;

/** Creates the reader of printed deeds. It resolves when all workerCount workers are ready. */
export async function createOcrReader({ workerCount }) {
  const pageRecognizer = await createPageRecognizer({ workerCount });
  const maxPendingPageCount = MAX_PENDING_PAGE_COUNT_PER_WORKER * workerCount;
  let pendingPageCount = 0;

  async function readDeed(upload, { signal } = {}) {
    const { pageCount } = upload;
    if (pendingPageCount > 0 && pendingPageCount + pageCount > maxPendingPageCount) {
      const message = `pendingPageCount ${pendingPageCount} plus pageCount ${pageCount} exceeds ${maxPendingPageCount}`;
      throw new AnalysisError('relay_busy', message, { retryAfterSeconds: BUSY_RETRY_AFTER_SECONDS });
    }

    pendingPageCount += pageCount;
    try {
      const pages = await pageRecognizer.recognizePages(upload, { signal });
      return pages.some((page) => page.isLegible)
        ? extractTranscript(pages)
        : createEmptyTranscript('unreadable', pageCount);
    } finally {
      pendingPageCount -= pageCount;
    }
  }

  return {
    info: { reader: 'ocr', supportsHandwriting: false, provider: null },
    maxConcurrentReadCount: MAX_READ_COUNT_PER_WORKER * workerCount,
    readDeed,
    close: pageRecognizer.close,
  };
}
