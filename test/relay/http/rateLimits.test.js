import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeReader } from '../support/fakeReaders.js';
import {
  encodeSamplePhoto,
  formatOutcome,
  openRequest,
  postSamplePhoto,
  postUpload,
  readResponse,
} from '../support/relayRequests.js';
import { startTestRelay } from '../support/startRelay.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const PAID_READER_INFO = { reader: 'fake', supportsHandwriting: true, provider: { name: 'Fake', retentionDays: 0 } };

function createProxyHeaders(clientAddress) {
  return { 'x-forwarded-proto': 'https', 'x-forwarded-for': clientAddress };
}

/** Starts a relay behind a trusted proxy, with `Date.now` fixed at 0. */
function startLimitedRelay(testContext, environment, readerOverrides) {
  testContext.mock.method(Date, 'now', () => 0);
  return startTestRelay(testContext, {
    reader: createFakeReader(readerOverrides),
    environment: { TRUSTED_PROXIES: '127.0.0.1', ...environment },
  });
}

test('refuses an address over RATE_LIMIT_MAX with 429 and Retry-After', async (t) => {
  const relay = await startLimitedRelay(t, { RATE_LIMIT_MAX: '1' });
  await postSamplePhoto(relay);

  const response = await postSamplePhoto(relay);

  assert.equal(formatOutcome(response), '429 rate_limited');
  assert.equal(response.headers['retry-after'], '600');
});

test('counts each client behind a trusted proxy separately', async (t) => {
  const relay = await startLimitedRelay(t, { RATE_LIMIT_MAX: '1' });
  await postSamplePhoto(relay, createProxyHeaders('203.0.113.1'));

  assert.equal(formatOutcome(await postSamplePhoto(relay, createProxyHeaders('203.0.113.2'))), '200');
});

test('ignores an address that the client prepends to X-Forwarded-For', async (t) => {
  const relay = await startLimitedRelay(t, { RATE_LIMIT_MAX: '1' });
  await postSamplePhoto(relay, createProxyHeaders('203.0.113.1'));

  const response = await postSamplePhoto(relay, createProxyHeaders('198.51.100.9, 203.0.113.1'));

  assert.equal(formatOutcome(response), '429 rate_limited');
});

for (const path of ['/info', '/health']) {
  test(`does not limit GET ${path}`, async (t) => {
    const { app } = await startLimitedRelay(t, { RATE_LIMIT_MAX: '1' });
    await app.inject(path);

    assert.equal((await app.inject(path)).statusCode, 200);
  });
}

test('refuses every address before its body is sent once the daily model calls are spent', async (t) => {
  const relay = await startLimitedRelay(t, { DAILY_MODEL_CALL_LIMIT: '1' }, { info: PAID_READER_INFO });
  await postSamplePhoto(relay, createProxyHeaders('203.0.113.1'));

  const { headers } = await encodeSamplePhoto();
  const response = await readResponse(openRequest(relay, { ...headers, ...createProxyHeaders('203.0.113.2') }));

  assert.equal(formatOutcome(response), '429 rate_limited');
  assert.equal(response.headers['retry-after'], '86400');
});

test('keeps concurrent requests within the daily limit', async (t) => {
  const readerOverrides = { info: PAID_READER_INFO, maxConcurrentReadCount: 5 };
  const relay = await startLimitedRelay(t, { DAILY_MODEL_CALL_LIMIT: '2' }, readerOverrides);

  await Promise.all(Array.from({ length: 5 }, () => postSamplePhoto(relay)));

  assert.equal(relay.reader.calls.length, 2);
});

test('allows model calls again after 24 hours', async (t) => {
  const relay = await startLimitedRelay(t, { DAILY_MODEL_CALL_LIMIT: '1' }, { info: PAID_READER_INFO });
  await postSamplePhoto(relay);

  Date.now.mock.mockImplementation(() => DAY_MS);

  assert.equal(formatOutcome(await postSamplePhoto(relay)), '200');
});

test('does not count an invalid upload as a model call', async (t) => {
  const relay = await startLimitedRelay(t, { DAILY_MODEL_CALL_LIMIT: '1' }, { info: PAID_READER_INFO });
  await postUpload(relay, { sourceType: 'photos', files: [Buffer.from('not a photo')] });

  assert.equal(formatOutcome(await postSamplePhoto(relay)), '200');
});

test('applies no daily limit to a reader with no provider', async (t) => {
  const relay = await startLimitedRelay(t, { DAILY_MODEL_CALL_LIMIT: '1' });
  await postSamplePhoto(relay);

  assert.equal(formatOutcome(await postSamplePhoto(relay)), '200');
});
