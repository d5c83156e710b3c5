import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPageRecognizer } from '../../../relay/readers/ocr/createPageRecognizer.js';
import { waitUntil } from '../support/waitUntil.js';

/** The faulty worker increments this shared counter in an infinite loop. */
const createNonTerminatingPage = () => new Int32Array(new SharedArrayBuffer(4));

/** The pool has one worker, so an upload finishes only if the one before it has released that worker. */
async function startRecognizer(context) {
  const recognizer = await createPageRecognizer({
    workerCount: 1,
    workerUrl: new URL('./faultyWorker.js', import.meta.url),
  });
  context.after(recognizer.close);
  return async function countPages(files, signal) {
    const pages = await recognizer.recognizePages({ sourceType: 'photos', files, pageCount: files.length }, { signal });
    return pages.length;
  };
}

test('an abort releases the worker of a non-terminating page', async (context) => {
  const countPages = await startRecognizer(context);
  const controller = new AbortController();
  const nonTerminatingPage = createNonTerminatingPage();
  const pendingCount = countPages([nonTerminatingPage], controller.signal);
  await waitUntil(() => Atomics.load(nonTerminatingPage, 0) !== 0);

  controller.abort();

  await assert.rejects(pendingCount, { name: 'AbortError' });
  assert.equal(await countPages(['blank']), 1);
});

test('an upload that is already aborted is not started', async (context) => {
  const countPages = await startRecognizer(context);

  await assert.rejects(countPages([createNonTerminatingPage()], AbortSignal.abort()), { name: 'AbortError' });
});

test('a crashed worker is replaced', async (context) => {
  const countPages = await startRecognizer(context);

  await assert.rejects(countPages(['exit']), /worker exited/);

  assert.equal(await countPages(['blank']), 1);
});

test('a corrupt page aborts the other pages of its upload', async (context) => {
  const countPages = await startRecognizer(context);

  await assert.rejects(countPages(['corrupt', createNonTerminatingPage()]), { errorCode: 'file_corrupt' });

  assert.equal(await countPages(['blank']), 1);
});
