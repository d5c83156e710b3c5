import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { BYTES_PER_MEGABYTE } from '../../../src/models/uploadLimits.js';
import { encodeUpload, removeContentLength, SAMPLE_PHOTO_REQUEST } from '../support/encodeUpload.js';
import { createBlockedReader } from '../support/fakeReaders.js';
import { installFakeClock } from '../support/installFakeClock.js';
import { formatOutcome, postBody, postSamplePhoto, postUpload } from '../support/relayRequests.js';
import { createJpeg, createNonTerminatingPdf, createPdf, padFile } from '../support/sampleFiles.js';
import { startTestRelay } from '../support/startRelay.js';
import { startUpload } from '../support/startUpload.js';
import { waitUntil } from '../support/waitUntil.js';

const THREE_MEGABYTE_REQUEST = encodeUpload({
  sourceType: 'photos',
  files: [padFile(await createJpeg(), 3 * BYTES_PER_MEGABYTE)],
});

const SEND_INTERVAL_SECONDS = 20;

async function sendAtRate(upload, { clock, bytesPerSecond, durationSeconds }) {
  for (let elapsedSeconds = 0; elapsedSeconds < durationSeconds; elapsedSeconds += SEND_INTERVAL_SECONDS) {
    clock.tick(SEND_INTERVAL_SECONDS * 1000);
    await upload.sendBytes(Math.ceil(bytesPerSecond * SEND_INTERVAL_SECONDS));
  }
}

describe('the stall timeout', () => {
  const STEADY_UPLOAD_CASES = [
    ['a small photo', SAMPLE_PHOTO_REQUEST, 160],
    ['3 MB', THREE_MEGABYTE_REQUEST, 160],
    ['3 MB', THREE_MEGABYTE_REQUEST, 880],
  ];

  for (const [description, request, durationSeconds] of STEADY_UPLOAD_CASES) {
    test(`accepts ${description} sent steadily over ${durationSeconds} s`, async (testContext) => {
      const clock = installFakeClock(testContext);
      const upload = await startUpload(await startTestRelay(testContext), request);

      await sendAtRate(upload, { clock, bytesPerSecond: request.body.length / durationSeconds, durationSeconds });

      assert.equal(await upload.outcomePromise, '200');
    });
  }

  const IDLE_CASES = [
    [49_999, '200'],
    [50_000, '400 invalid_request'],
  ];

  for (const [idleMs, expectedOutcome] of IDLE_CASES) {
    test(`responds with ${expectedOutcome} to an upload that sends nothing for ${idleMs} ms`, async (testContext) => {
      const clock = installFakeClock(testContext);
      const upload = await startUpload(await startTestRelay(testContext));
      await upload.sendBytes(400);

      clock.tick(idleMs);
      await upload.sendRemainingBytes();

      assert.equal(await upload.outcomePromise, expectedOutcome);
    });
  }

  // After 2000000 bytes, each 50 s must add 20000.
  const THROUGHPUT_CASES = [
    [550, '200'],
    [250, '400 invalid_request'],
    [1, '400 invalid_request'],
  ];

  for (const [bytesPerSecond, expectedOutcome] of THROUGHPUT_CASES) {
    test(`responds with ${expectedOutcome} to 2 MB followed by 120 s at ${bytesPerSecond} B/s`, async (testContext) => {
      const clock = installFakeClock(testContext);
      const upload = await startUpload(await startTestRelay(testContext), THREE_MEGABYTE_REQUEST);
      await upload.sendBytes(2_000_000);

      await sendAtRate(upload, { clock, bytesPerSecond, durationSeconds: 120 });
      await upload.sendRemainingBytes();

      assert.equal(await upload.outcomePromise, expectedOutcome);
    });
  }

  test('releases the bytes of a stalled upload', async (testContext) => {
    const clock = installFakeClock(testContext);
    const relay = await startTestRelay(testContext, { environment: { UPLOAD_BUDGET_MEGABYTES: '21' } });
    const upload = await startUpload(relay, THREE_MEGABYTE_REQUEST);
    await upload.sendBytes(2 * BYTES_PER_MEGABYTE);

    clock.tick(50_000);

    // Admission counts a chunked body as 20 MB.
    assert.equal(formatOutcome(await postBody(relay, removeContentLength(SAMPLE_PHOTO_REQUEST))), '200');
  });
});

describe('the reader timeout', () => {
  async function startBlockedRead(testContext) {
    const clock = installFakeClock(testContext);
    const relay = await startTestRelay(testContext, { reader: createBlockedReader() });
    const upload = await startUpload(relay);
    await upload.sendRemainingBytes();
    await relay.reader.waitForCall();
    return { clock, relay, upload, readerSignal: relay.reader.calls[0].signal };
  }

  test('responds with 504 after 85 s', async (testContext) => {
    const { clock, upload } = await startBlockedRead(testContext);

    clock.tick(85_000);

    assert.equal(await upload.outcomePromise, '504 reader_timeout');
  });

  test('aborts the reader after 85 s', async (testContext) => {
    const { clock, readerSignal } = await startBlockedRead(testContext);

    clock.tick(85_000);

    assert.equal(readerSignal.aborted, true);
  });

  test('does not abort the reader before 85 s', async (testContext) => {
    const { clock, readerSignal } = await startBlockedRead(testContext);

    clock.tick(84_999);

    assert.equal(readerSignal.aborted, false);
  });

  test('releases the slot of a reader that ignores its signal', async (testContext) => {
    const { clock, relay } = await startBlockedRead(testContext);

    clock.tick(85_000);

    assert.equal(formatOutcome(await postSamplePhoto(relay)), '200');
  });

  test('responds with 504 after 10 s to a PDF that never finishes opening', async (testContext) => {
    const relay = await startTestRelay(testContext);
    // The first PDF starts the worker, so that the timeout interrupts PDFium and not the worker's startup.
    await postUpload(relay, { sourceType: 'pdf', files: [await createPdf()] });
    const clock = installFakeClock(testContext);
    const responsePromise = postUpload(relay, { sourceType: 'pdf', files: [createNonTerminatingPdf()] });
    // One timer is the reader's and the other is the PDF validator's.
    await waitUntil(() => clock.countTimers() >= 2);

    clock.tick(10_000);

    assert.equal(formatOutcome(await responsePromise), '504 reader_timeout');
  });
});
