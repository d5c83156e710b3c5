import { setMaxListeners } from 'node:events';
import { range } from 'd3-array';
import { Piscina } from 'piscina';
import { AnalysisError } from '../../../src/models/errorCodes.js';
import { assemblePage } from './assemblePage.js';

/** Small tasks balance the load across the workers, also on a deed of one page. */
const SEGMENTS_PER_TASK = 3;

const RECOGNITION_WORKER_URL = new URL('./recognitionWorker.js', import.meta.url);

function listPageSources({ sourceType, files, pageCount }) {
  return range(pageCount).map((pageIndex) => ({
    sourceType,
    file: sourceType === 'pdf' ? files[0] : files[pageIndex],
    pageIndex,
  }));
}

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

  async function recognizeSegments(segmentImages, signal) {
    const tasks = range(0, segmentImages.length, SEGMENTS_PER_TASK).map((startIndex) => {
      const batch = segmentImages.slice(startIndex, startIndex + SEGMENTS_PER_TASK);
      return pool.run(batch, { name: 'recognizeSegments', signal });
    });
    return (await Promise.all(tasks)).flat();
  }

  async function recognizePage(pageSource, signal) {
    const { layout, failure } = await pool.run(pageSource, { name: 'preparePage', signal });
    if (failure) throw new AnalysisError(failure.errorCode, failure.message);
    return assemblePage(pageSource.pageIndex + 1, layout, await recognizeSegments(layout.segmentImages, signal));
  }

  /** An abort, or the failure of one page, terminates the workers that still run a task of this upload. */
  async function recognizePages(upload, { signal } = {}) {
    const controller = new AbortController();
    const taskSignal = signal ? AbortSignal.any([signal, controller.signal]) : controller.signal;
    // Every queued task adds a listener.
    setMaxListeners(Infinity, taskSignal);
    try {
      return await Promise.all(listPageSources(upload).map((pageSource) => recognizePage(pageSource, taskSignal)));
    } finally {
      controller.abort();
    }
  }

  // A worker accepts its first task only after it has loaded its models.
  await Promise.all(range(workerCount).map(() => pool.run([], { name: 'recognizeSegments' })));
  return { recognizePages, close: () => pool.destroy() };
}
