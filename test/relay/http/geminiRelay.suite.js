import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { loadConfig } from '../../../relay/config.js';
import { createReader } from '../../../relay/readers/createReader.js';
import {
  createErrorResponse,
  createPendingResponse,
  createTextResponse,
  createTranscriptResponse,
  startFakeGemini,
} from '../support/fakeGemini.js';
import { installFakeClock } from '../support/installFakeClock.js';
import { formatOutcome, postSamplePhoto } from '../support/relayRequests.js';
import { startTestRelay } from '../support/startRelay.js';
import { startUpload } from '../support/startUpload.js';
import { waitUntil } from '../support/waitUntil.js';

/** Starts a relay whose real Gemini reader and SDK call the loopback fake. Both stop when the test ends. */
async function startGeminiRelay(testContext, { getResponse, environment } = {}) {
  const gemini = await startFakeGemini(getResponse);
  testContext.after(gemini.stop);
  const reader = await createReader(loadConfig({ ...gemini.environment, ...environment }));
  return { gemini, relay: await startTestRelay(testContext, { reader }) };
}

/** Resolves when Gemini has received a request to which it never responds. */
async function startPendingCall(testContext) {
  const { relay, gemini } = await startGeminiRelay(testContext, { getResponse: createPendingResponse });
  const upload = await startUpload(relay);
  await upload.sendRemainingBytes();
  await gemini.waitForRequest();
  return { upload, geminiRequest: gemini.requests[0] };
}

describe('the relay with the Gemini reader', () => {
  test('names Google and its retention in GET /info', async (testContext) => {
    const { relay } = await startGeminiRelay(testContext);

    assert.deepEqual((await relay.app.inject('/info')).json(), {
      reader: 'gemini',
      supportsHandwriting: true,
      provider: { name: 'Google', retentionDays: 55 },
    });
  });

  const MODEL_CASES = [
    ['the default model', {}, '/v1beta/models/gemini-4-hydrogen:generateContent'],
    ['the model in GEMINI_MODEL', { GEMINI_MODEL: 'gemini-other' }, '/v1beta/models/gemini-other:generateContent'],
  ];

  for (const [description, environment, expectedPath] of MODEL_CASES) {
    test(`calls ${description}`, async (testContext) => {
      const { relay, gemini } = await startGeminiRelay(testContext, { environment });

      await postSamplePhoto(relay);

      assert.equal(gemini.requests[0].path, expectedPath);
    });
  }

  test("summarises the model's transcript", async (testContext) => {
    const { relay } = await startGeminiRelay(testContext);

    const { deedCategory, considerationTaka, lands } = (await postSamplePhoto(relay)).body;

    assert.deepEqual([deedCategory, considerationTaka, lands[0].amountDecimal], ['sale', 1_250_000, 6.5]);
  });

  const FAILURE_CASES = [
    ['a stop for safety', createTextResponse('', 'SAFETY'), '422 provider_refused'],
    ['blank pages', createTranscriptResponse({ documentKind: 'unreadable' }), '422 unreadable_document'],
    ['JSON of another shape', createTextResponse('{"documentKind":"deed"}'), '502 invalid_reader_output'],
    ['status 500', createErrorResponse(500), '502 provider_error'],
    ['status 503', createErrorResponse(503), '503 relay_busy'],
  ];

  for (const [description, geminiResponse, expectedOutcome] of FAILURE_CASES) {
    test(`responds with ${expectedOutcome} for ${description}`, async (testContext) => {
      const { relay } = await startGeminiRelay(testContext, { getResponse: () => geminiResponse });

      assert.equal(formatOutcome(await postSamplePhoto(relay)), expectedOutcome);
    });
  }

  test('does not retry after an invalid transcript', async (testContext) => {
    const { relay, gemini } = await startGeminiRelay(testContext, { getResponse: () => createTextResponse('{}') });

    await postSamplePhoto(relay);

    assert.equal(gemini.requests.length, 1);
  });

  test("sends Retry-After when Gemini's quota is exhausted", async (testContext) => {
    const { relay } = await startGeminiRelay(testContext, { getResponse: () => createErrorResponse(429) });

    assert.equal((await postSamplePhoto(relay)).headers['retry-after'], '60');
  });

  test('aborts the call after 85 s', async (testContext) => {
    const clock = installFakeClock(testContext);
    const { geminiRequest } = await startPendingCall(testContext);

    clock.tick(85_000);

    await assert.doesNotReject(waitUntil(geminiRequest.isDisconnected));
  });

  test('aborts the call when the client disconnects', async (testContext) => {
    const { upload, geminiRequest } = await startPendingCall(testContext);

    await upload.closeConnection();

    await assert.doesNotReject(waitUntil(geminiRequest.isDisconnected));
  });
});
