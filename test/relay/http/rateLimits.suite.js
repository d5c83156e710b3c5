import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { SAMPLE_PHOTO_REQUEST } from '../support/encodeUpload.js';
import { createFakeReader } from '../support/fakeReaders.js';
import { installFakeClock } from '../support/installFakeClock.js';
import { formatOutcome, postHeaders, postSamplePhoto, postUpload } from '../support/relayRequests.js';
import { startTestRelay } from '../support/startRelay.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const PAID_READER_INFO = { reader: 'fake', supportsHandwriting: true, provider: { name: 'Fake', retentionDays: 0 } };

function createProxyHeaders(clientAddress) {
  return { 'x-forwarded-proto': 'https', 'x-forwarded-for': clientAddress };
}

/** Starts a relay behind a trusted proxy, with a fake `clock`. */
async function startLimitedRelay(testContext, environment, readerOverrides) {
  const clock = installFakeClock(testContext);
  const relay = await startTestRelay(testContext, {
    reader: createFakeReader(readerOverrides),
    environment: { TRUSTED_PROXIES: '127.0.0.1', ...environment },
  });
  return { ...relay, clock };
}

describe('the limit per address', () => {
  test('refuses an address over RATE_LIMIT_MAX with 429 and Retry-After', async (testContext) => {
    const relay = await startLimitedRelay(testContext, { RATE_LIMIT_MAX: '1' });
    await postSamplePhoto(relay);

    const response = await postSamplePhoto(relay);

    assert.deepEqual([formatOutcome(response), response.headers['retry-after']], ['429 rate_limited', '600']);
  });

  test('counts each client behind a trusted proxy separately', async (testContext) => {
    const relay = await startLimitedRelay(testContext, { RATE_LIMIT_MAX: '1' });
    await postSamplePhoto(relay, createProxyHeaders('203.0.113.1'));

    assert.equal(formatOutcome(await postSamplePhoto(relay, createProxyHeaders('203.0.113.2'))), '200');
  });

  test('ignores an address that the client prepends to X-Forwarded-For', async (testContext) => {
    const relay = await startLimitedRelay(testContext, { RATE_LIMIT_MAX: '1' });
    await postSamplePhoto(relay, createProxyHeaders('203.0.113.1'));

    const response = await postSamplePhoto(relay, createProxyHeaders('198.51.100.9, 203.0.113.1'));

    assert.equal(formatOutcome(response), '429 rate_limited');
  });

  for (const path of ['/info', '/health']) {
    test(`does not limit GET ${path}`, async (testContext) => {
      const { app } = await startLimitedRelay(testContext, { RATE_LIMIT_MAX: '1' });
      await app.inject(path);

      assert.equal((await app.inject(path)).statusCode, 200);
    });
  }
});

describe('the daily limit on model calls', () => {
  test('refuses every address with 429 and Retry-After before its body', async (testContext) => {
    const relay = await startLimitedRelay(testContext, { DAILY_MODEL_CALL_LIMIT: '1' }, { info: PAID_READER_INFO });
    await postSamplePhoto(relay, createProxyHeaders('203.0.113.1'));

    const response = await postHeaders(relay, {
      ...SAMPLE_PHOTO_REQUEST.headers,
      ...createProxyHeaders('203.0.113.2'),
    });

    assert.deepEqual([formatOutcome(response), response.headers['retry-after']], ['429 rate_limited', '86400']);
  });

  test('keeps concurrent requests within the daily limit', async (testContext) => {
    const readerOverrides = { info: PAID_READER_INFO, maxConcurrentReadCount: 5 };
    const relay = await startLimitedRelay(testContext, { DAILY_MODEL_CALL_LIMIT: '2' }, readerOverrides);

    await Promise.all(Array.from({ length: 5 }, () => postSamplePhoto(relay)));

    assert.equal(relay.reader.calls.length, 2);
  });

  test('allows model calls again after 24 hours', async (testContext) => {
    const relay = await startLimitedRelay(testContext, { DAILY_MODEL_CALL_LIMIT: '1' }, { info: PAID_READER_INFO });
    await postSamplePhoto(relay);

    relay.clock.tick(DAY_MS);

    assert.equal(formatOutcome(await postSamplePhoto(relay)), '200');
  });

  test('does not count an invalid upload as a model call', async (testContext) => {
    const relay = await startLimitedRelay(testContext, { DAILY_MODEL_CALL_LIMIT: '1' }, { info: PAID_READER_INFO });
    await postUpload(relay, { sourceType: 'photos', files: [Buffer.from('not a photo')] });

    assert.equal(formatOutcome(await postSamplePhoto(relay)), '200');
  });

  test('applies no daily limit to a reader with no provider', async (testContext) => {
    const relay = await startLimitedRelay(testContext, { DAILY_MODEL_CALL_LIMIT: '1' });
    await postSamplePhoto(relay);

    assert.equal(formatOutcome(await postSamplePhoto(relay)), '200');
  });
});
