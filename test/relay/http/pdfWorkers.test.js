import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { createPdfValidator } from '../../../relay/uploads/createPdfValidator.js';
import { createNonTerminatingPdf, createPdf } from '../support/sampleFiles.js';

const pdfBytes = await createPdf({ pageCount: 2 });
const { signal } = new AbortController();

/** Resolves when the validator's first worker has loaded PDFium. */
async function startValidator(testContext) {
  const workerPromise = once(process, 'worker');
  const { validatePdf, close } = createPdfValidator();
  testContext.after(close);
  await validatePdf(pdfBytes, { signal });
  const [worker] = await workerPromise;
  return { validatePdf, worker };
}

test('opens a queued PDF once the PDFs that occupy every worker are aborted', async (t) => {
  const { validatePdf } = await startValidator(t);
  const controller = new AbortController();
  const occupyWorker = () => validatePdf(createNonTerminatingPdf(), { signal: controller.signal });
  const resultsPromise = Promise.allSettled([occupyWorker(), occupyWorker(), validatePdf(pdfBytes, { signal })]);

  controller.abort();

  assert.deepEqual(
    (await resultsPromise).map((result) => result.status),
    ['rejected', 'rejected', 'fulfilled'],
  );
});

test('opens the next PDF after a worker crashes', async (t) => {
  const { validatePdf, worker } = await startValidator(t);
  const validationPromise = validatePdf(createNonTerminatingPdf(), { signal });

  worker.terminate();

  await assert.rejects(validationPromise, { message: 'worker exited with code: 1' });
  assert.equal(await validatePdf(pdfBytes, { signal }), 2);
});
