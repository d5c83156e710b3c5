import { createEmptyTranscript } from '../../../src/models/deed/transcriptSchema.js';
import { createPageRecognizer } from './createPageRecognizer.js';
import { extractTranscript } from './extraction/extractTranscript.js';

/** Creates the reader of printed deeds. It resolves when all workerCount workers are ready. */
export async function createOcrReader({ workerCount }) {
  const pageRecognizer = await createPageRecognizer({ workerCount });

  async function readDeed(upload, { signal } = {}) {
    const pages = await pageRecognizer.recognizePages(upload, { signal });
    if (!pages.some((page) => page.isLegible)) return createEmptyTranscript('unreadable', upload.pageCount);
    return extractTranscript(pages);
  }

  return {
    info: { reader: 'ocr', supportsHandwriting: false, provider: null },
    readDeed,
    close: pageRecognizer.close,
  };
}
