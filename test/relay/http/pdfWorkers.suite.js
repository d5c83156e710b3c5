import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import { createPdfValidator } from '../../../relay/uploads/createPdfValidator.js';
import { createNonTerminatingPdf, createPdf } from '../support/sampleFiles.js';

const PDF_BYTES = await createPdf({ pageCount: 2 });
const { signal } = new AbortController();

/** Resolves when the validator's first worker has loaded PDFium. */
async function startValidator(testContext) {
  const workerPromise = once(process, 'worker');
  const logger = { error: testContext.mock.fn() };
  const { validatePdf, close } = createPdfValidator({ logger });
  testContext.after(close);
  await validatePdf(PDF_BYTES, { signal });
  const [worker] = await workerPromise;
  return { validatePdf, worker, logger };
}

describe('the PDF worker pool', () => {
  test('opens a queued PDF once the PDFs that occupy every worker are aborted', async (testContext) => {
    const { validatePdf } = await startValidator(testContext);
    const controller = new AbortController();
    const occupyWorker = () => validatePdf(createNonTerminatingPdf(), { signal: controller.signal });
    const resultsPromise = Promise.allSettled([occupyWorker(), occupyWorker(), validatePdf(PDF_BYTES, { signal })]);

    controller.abort();

    assert.deepEqual(
      (await resultsPromise).map((result) => result.status),
      ['rejected', 'rejected', 'fulfilled'],
    );
  });

  test('opens the next PDF after a worker crashes', async (testContext) => {
    const { validatePdf, worker } = await startValidator(testContext);
    const validationPromise = validatePdf(createNonTerminatingPdf(), { signal });

    worker.terminate();
    await assert.rejects(validationPromise, { message: 'worker exited with code: 1' });

    assert.equal(await validatePdf(PDF_BYTES, { signal }), 2);
  });

  test('logs the error of an idle worker instead of throwing it', async (testContext) => {
    const { worker, logger } = await startValidator(testContext);
    const error = new Error('out of memory');

    worker.emit('error', error);

    assert.deepEqual(logger.error.mock.calls[0].arguments, [{ err: error }, 'PDF worker failed']);
  });
});
