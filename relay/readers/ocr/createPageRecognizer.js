import { Piscina } from 'piscina';
import { range } from 'd3-array';
import { AnalysisError } from '../../../src/models/errorCodes.js';
import { assemblePage } from './assemblePage.js';

const STRIPS_PER_TASK = 6;

export async function createPageRecognizer({ workerCount }) {
  const pool = new Piscina({
    filename: new URL('./recognitionWorker.js', import.meta.url).href,
    name: 'preparePage',
    minThreads: workerCount,
    maxThreads: workerCount,
  });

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

  function recognizePages({ sourceType, files, pageCount }, { signal } = {}) {
    return Promise.all(
      range(pageCount).map((pageIndex) =>
        recognizePage({ sourceType, file: files[sourceType === 'pdf' ? 0 : pageIndex], pageIndex }, signal),
      ),
    );
  }

  return { recognizePages, close: () => pool.destroy() };
}
