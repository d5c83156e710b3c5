import { setMaxListeners } from 'node:events';
import { range } from 'd3-array';
import { Piscina } from 'piscina';
import { AnalysisError } from '../../../src/models/errorCodes.js';
import { assemblePage } from './assemblePage.js';

/** Small tasks keep every worker busy to the end, also on a deed of one page. */
const STRIPS_PER_TASK = 3;

const RECOGNITION_WORKER_URL = new URL('./recognitionWorker.js', import.meta.url);

/** Starts a pool that turns uploads into RecognizedPages. It resolves when all workerCount workers are ready. */
export async function createPageRecognizer({ workerCount, workerUrl = RECOGNITION_WORKER_URL }) {
  const pool = new Piscina({
    filename: workerUrl.href,
    name: 'preparePage',
    minThreads: workerCount,
    maxThreads: workerCount,
    stricterFIFO: true,
  });
  // Piscina replaces a worker that crashes while idle, and emits an event that would otherwise end the process.
  pool.on('error', () => {});

  async function recognizePage(pageSource, signal) {
    const { layout, failure } = await pool.run(pageSource, { name: 'preparePage', signal });
    if (failure) throw new AnalysisError(failure.errorCode, failure.message);

    const batches = await Promise.all(
      range(0, layout.strips.length, STRIPS_PER_TASK).map((startIndex) =>
        pool.run(layout.strips.slice(startIndex, startIndex + STRIPS_PER_TASK), { name: 'recognizeStrips', signal }),
      ),
    );
    return assemblePage(pageSource.pageIndex + 1, layout, batches.flat());
  }

  /** An abort, or the failure of one page, ends the workers that are still busy with this upload. */
  async function recognizePages({ sourceType, files, pageCount }, { signal } = {}) {
    signal?.throwIfAborted();
    const controller = new AbortController();
    const abortTasks = () => controller.abort();
    setMaxListeners(Infinity, controller.signal);
    signal?.addEventListener('abort', abortTasks);
    try {
      const pageSources = range(pageCount).map((pageIndex) => ({
        sourceType,
        file: files[sourceType === 'pdf' ? 0 : pageIndex],
        pageIndex,
      }));
      return await Promise.all(pageSources.map((pageSource) => recognizePage(pageSource, controller.signal)));
    } finally {
      signal?.removeEventListener('abort', abortTasks);
      abortTasks();
    }
  }

  await Promise.all(range(workerCount).map(() => pool.run([], { name: 'recognizeStrips' })));
  return { recognizePages, close: () => pool.destroy() };
}
