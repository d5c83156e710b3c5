import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { BYTES_PER_MEGABYTE } from '../../../src/models/uploadLimits.js';
import { encodeUpload, removeContentLength, SAMPLE_PHOTO_REQUEST } from '../support/encodeUpload.js';
import { createBlockedReader } from '../support/fakeReaders.js';
import { formatOutcome, postBody, postHeaders, postSamplePhoto } from '../support/relayRequests.js';
import { createJpeg, padFile } from '../support/sampleFiles.js';
import { startTestRelay } from '../support/startRelay.js';
import { startUpload } from '../support/startUpload.js';

const TWO_MEGABYTE_REQUEST = encodeUpload({
  sourceType: 'photos',
  files: [padFile(await createJpeg(), 2 * BYTES_PER_MEGABYTE)],
});

describe('reader slots', () => {
  async function occupySlot(relay) {
    const upload = await startUpload(relay);
    await upload.sendRemainingBytes();
    await relay.reader.waitForCall();
    return upload;
  }

  test('refuses a request with 503 and Retry-After before its body when every slot is in use', async (testContext) => {
    const relay = await startTestRelay(testContext, { reader: createBlockedReader() });
    await occupySlot(relay);

    const response = await postHeaders(relay, SAMPLE_PHOTO_REQUEST.headers);

    assert.deepEqual([formatOutcome(response), response.headers['retry-after']], ['503 relay_busy', '15']);
  });

  test('reserves no slot for an upload in progress', async (testContext) => {
    const relay = await startTestRelay(testContext);
    const slowUpload = await startUpload(relay);
    await slowUpload.sendBytes(400);

    assert.equal(formatOutcome(await postSamplePhoto(relay)), '200');
  });

  test('refuses an upload that ends when every slot is in use', async (testContext) => {
    const relay = await startTestRelay(testContext, { reader: createBlockedReader() });
    const slowUpload = await startUpload(relay);
    await occupySlot(relay);

    await slowUpload.sendRemainingBytes();

    assert.equal(await slowUpload.outcomePromise, '503 relay_busy');
  });

  test('releases the slot of a client that disconnects', async (testContext) => {
    const relay = await startTestRelay(testContext, { reader: createBlockedReader() });
    const upload = await occupySlot(relay);

    await upload.closeConnection();

    assert.equal(formatOutcome(await postSamplePhoto(relay)), '200');
  });

  test('aborts the reader when the client disconnects', async (testContext) => {
    const relay = await startTestRelay(testContext, { reader: createBlockedReader() });
    const upload = await occupySlot(relay);

    await upload.closeConnection();

    assert.equal(relay.reader.calls[0].signal.aborted, true);
  });

  test('does not abort the reader of a request that completes', async (testContext) => {
    const relay = await startTestRelay(testContext);

    await postSamplePhoto(relay);

    assert.equal(relay.reader.calls[0].signal.aborted, false);
  });
});

describe('the upload budget', () => {
  const environment = { UPLOAD_BUDGET_MEGABYTES: '21' };

  /** Admission counts a chunked body as 20 MB, so this request is refused while more than 1 MB is reserved. */
  const CHUNKED_REQUEST = removeContentLength(SAMPLE_PHOTO_REQUEST);

  /** Returns a request whose body ends inside its file. */
  function createUnterminatedRequest(bodyMegabytes) {
    const body = padFile(SAMPLE_PHOTO_REQUEST.body.subarray(0, 400), bodyMegabytes * BYTES_PER_MEGABYTE);
    return { headers: { ...SAMPLE_PHOTO_REQUEST.headers, 'content-length': body.length }, body };
  }

  async function reserveTwoMegabytes(relay) {
    const upload = await startUpload(relay, TWO_MEGABYTE_REQUEST);
    await upload.sendBytes(2 * BYTES_PER_MEGABYTE);
    return upload;
  }

  function measureLiveBufferMegabytes() {
    setFlagsFromString('--expose-gc');
    // The second collection waits for the first to finish freeing its buffers.
    runInNewContext('gc(); gc();');
    return process.memoryUsage().arrayBuffers / BYTES_PER_MEGABYTE;
  }

  test('reserves only the received bytes of an upload that declares 20 MB', async (testContext) => {
    const relay = await startTestRelay(testContext, { environment });
    const slowUpload = await startUpload(relay, createUnterminatedRequest(20));
    await slowUpload.sendBytes(400);

    assert.equal(formatOutcome(await postBody(relay, CHUNKED_REQUEST)), '200');
  });

  test('refuses a Content-Length over the remaining budget before the body', async (testContext) => {
    const relay = await startTestRelay(testContext, { environment });
    await reserveTwoMegabytes(relay);

    assert.equal(formatOutcome(await postHeaders(relay, createUnterminatedRequest(20).headers)), '503 relay_busy');
  });

  test('admits a Content-Length within the remaining budget', async (testContext) => {
    const relay = await startTestRelay(testContext, { environment });
    await reserveTwoMegabytes(relay);

    assert.equal(formatOutcome(await postSamplePhoto(relay)), '200');
  });

  test('refuses a chunked body when less than 20 MB remains', async (testContext) => {
    const relay = await startTestRelay(testContext, { environment });
    await reserveTwoMegabytes(relay);

    assert.equal(formatOutcome(await postBody(relay, CHUNKED_REQUEST)), '503 relay_busy');
  });

  test('refuses an admitted upload as soon as its bytes exceed the remaining budget', async (testContext) => {
    const relay = await startTestRelay(testContext, { environment });
    const upload = await startUpload(relay, createUnterminatedRequest(20));
    await reserveTwoMegabytes(relay);

    await upload.sendBytes(19 * BYTES_PER_MEGABYTE + 1);

    assert.equal(await upload.outcomePromise, '503 relay_busy');
  });

  test('keeps the bytes of a document reserved while it is read', async (testContext) => {
    const reader = createBlockedReader({ maxConcurrentReadCount: 2 });
    const relay = await startTestRelay(testContext, { reader, environment });
    const upload = await reserveTwoMegabytes(relay);

    await upload.sendRemainingBytes();
    await reader.waitForCall();

    assert.equal(formatOutcome(await postBody(relay, CHUNKED_REQUEST)), '503 relay_busy');
  });

  test('releases the bytes of a completed request', async (testContext) => {
    const relay = await startTestRelay(testContext, { environment });

    await postBody(relay, TWO_MEGABYTE_REQUEST);

    assert.equal(formatOutcome(await postBody(relay, CHUNKED_REQUEST)), '200');
  });

  test('releases the bytes of a client that disconnects during its upload', async (testContext) => {
    const relay = await startTestRelay(testContext, { environment });
    const upload = await reserveTwoMegabytes(relay);

    await upload.closeConnection();

    assert.equal(formatOutcome(await postBody(relay, CHUNKED_REQUEST)), '200');
  });

  test('frees the memory of a refused upload whose connection stays open', async (testContext) => {
    const upload = await startUpload(
      await startTestRelay(testContext),
      removeContentLength(createUnterminatedRequest(21)),
    );
    const initialMegabytes = measureLiveBufferMegabytes();

    await upload.sendRemainingBytes();
    await upload.outcomePromise;

    const retainedMegabytes = measureLiveBufferMegabytes() - initialMegabytes;
    // Closing afterward keeps the client's copy of the body reachable during both measurements.
    await upload.closeConnection();
    assert.ok(retainedMegabytes < 5, `retainedMegabytes is ${retainedMegabytes}`);
  });
});
