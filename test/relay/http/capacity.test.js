import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { createBlockedReader, createFakeReader } from '../support/fakeReaders.js';
import {
  disconnectRequest,
  encodeSamplePhoto,
  encodeUpload,
  formatOutcome,
  openRequest,
  postSamplePhoto,
  postUpload,
  readResponse,
  removeContentLength,
} from '../support/relayRequests.js';
import { createNonTerminatingPdf } from '../support/sampleFiles.js';
import { startTestRelay } from '../support/startRelay.js';
import { waitUntil } from '../support/waitUntil.js';

const MEGABYTE = 1024 * 1024;

const { headers, body } = await encodeSamplePhoto();
const oversizedRequest = removeContentLength(
  await encodeUpload({ sourceType: 'pdf', files: [Buffer.alloc(21 * MEGABYTE)] }),
);
const TWENTY_MEGABYTE_HEADERS = { ...headers, 'content-length': 20 * MEGABYTE };

/** Resolves when the relay has received the first part of a request that is never completed. */
async function startPartialUpload(relay, requestHeaders = headers) {
  const request = openRequest(relay, requestHeaders);
  request.write(body.subarray(0, 400));
  await once(relay.app.server, 'request');
  return request;
}

function measureLiveBufferMegabytes() {
  setFlagsFromString('--expose-gc');
  // The second collection waits for the first to finish freeing its buffers.
  runInNewContext('gc(); gc();');
  return process.memoryUsage().arrayBuffers / MEGABYTE;
}

test('refuses a request with 503 and Retry-After before its body is sent when every slot is in use', async (t) => {
  const relay = await startTestRelay(t);
  const admittedRequest = await startPartialUpload(relay);

  const response = await readResponse(openRequest(relay, headers));

  assert.equal(formatOutcome(response), '503 relay_busy');
  assert.equal(response.headers['retry-after'], '15');
  await disconnectRequest(admittedRequest);
});

test('refuses only the requests that exceed the remaining upload budget', async (t) => {
  const reader = createFakeReader({ maxConcurrentReadCount: 10 });
  const relay = await startTestRelay(t, { reader, environment: { UPLOAD_BUDGET_MEGABYTES: '30' } });
  const admittedRequest = await startPartialUpload(relay, TWENTY_MEGABYTE_HEADERS);

  assert.equal(formatOutcome(await readResponse(openRequest(relay, TWENTY_MEGABYTE_HEADERS))), '503 relay_busy');
  assert.equal(formatOutcome(await postSamplePhoto(relay)), '200');
  await disconnectRequest(admittedRequest);
});

test('frees the memory of a refused upload whose connection stays open', async (t) => {
  const request = openRequest(await startTestRelay(t), oversizedRequest.headers);
  const initialMegabytes = measureLiveBufferMegabytes();

  request.write(oversizedRequest.body);
  assert.equal(formatOutcome(await readResponse(request)), '413 upload_too_large');

  assert.ok(measureLiveBufferMegabytes() - initialMegabytes < 5);
  request.destroy();
});

test('frees the slot of a stalled upload', async (t) => {
  const relay = await startTestRelay(t, { environment: { UPLOAD_STALL_TIMEOUT_MS: '500' } });

  const response = await readResponse(await startPartialUpload(relay));

  assert.equal(formatOutcome(response), '400 invalid_request');
  assert.equal(formatOutcome(await postSamplePhoto(relay)), '200');
});

test('accepts a steady upload that lasts longer than both timeouts', async (t) => {
  const environment = { UPLOAD_STALL_TIMEOUT_MS: '1000', READER_TIMEOUT_MS: '1000' };
  const request = openRequest(await startTestRelay(t, { environment }), headers);
  const responsePromise = readResponse(request);

  const slowByteCount = 24;
  for (let byteIndex = 0; byteIndex < slowByteCount; byteIndex += 1) {
    request.write(body.subarray(byteIndex, byteIndex + 1));
    await setTimeout(50);
  }
  request.end(body.subarray(slowByteCount));

  assert.equal(formatOutcome(await responsePromise), '200');
});

test('frees the slot of a client that disconnects during its upload', async (t) => {
  const relay = await startTestRelay(t);
  const [[serverSocket], request] = await Promise.all([
    once(relay.app.server, 'connection'),
    startPartialUpload(relay),
  ]);

  await disconnectRequest(request);
  await waitUntil(() => serverSocket.closed);

  assert.equal(formatOutcome(await postSamplePhoto(relay)), '200');
});

test('aborts the reader and frees the slot when the client disconnects', async (t) => {
  const reader = createBlockedReader();
  const relay = await startTestRelay(t, { reader });
  const request = openRequest(relay, headers).end(body);
  await waitUntil(() => reader.calls.length === 1);

  await Promise.all([once(reader.calls[0].signal, 'abort'), disconnectRequest(request)]);

  const responsePromise = postSamplePhoto(relay);
  await waitUntil(() => reader.calls.length === 2);
  reader.unblock();
  assert.equal(formatOutcome(await responsePromise), '200');
});

test('does not abort the reader of a request that completes', async (t) => {
  const relay = await startTestRelay(t);

  await postSamplePhoto(relay);

  assert.equal(relay.reader.calls[0].signal.aborted, false);
});

test('aborts a reader that misses the deadline, and frees its slot although it never settles', async (t) => {
  const reader = createBlockedReader();
  const relay = await startTestRelay(t, { reader, environment: { READER_TIMEOUT_MS: '500' } });

  assert.equal(formatOutcome(await postSamplePhoto(relay)), '504 reader_timeout');
  assert.equal(reader.calls[0].signal.aborted, true);
  assert.equal(formatOutcome(await postSamplePhoto(relay)), '504 reader_timeout');
});

test('frees the slot of a PDF that never finishes opening', async (t) => {
  const relay = await startTestRelay(t, { environment: { READER_TIMEOUT_MS: '1000' } });

  const response = await postUpload(relay, { sourceType: 'pdf', files: [createNonTerminatingPdf()] });

  assert.equal(formatOutcome(response), '504 reader_timeout');
  assert.equal(formatOutcome(await postSamplePhoto(relay)), '200');
});
