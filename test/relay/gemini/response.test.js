import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createErrorResponse, createTextResponse, createTranscriptResponse } from '../support/fakeGemini.js';
import {
  disconnectRequest,
  encodeSamplePhoto,
  formatOutcome,
  openRequest,
  postSamplePhoto,
} from '../support/relayRequests.js';
import { createSampleTranscript } from '../support/sampleTranscript.js';
import { startGeminiRelay } from '../support/startGeminiRelay.js';
import { waitUntil } from '../support/waitUntil.js';

const TRANSCRIPT_JSON = JSON.stringify(createSampleTranscript());
const BLOCKED_PROMPT_RESPONSE = { statusCode: 200, body: { promptFeedback: { blockReason: 'PROHIBITED_CONTENT' } } };

const FAILURE_CASES = [
  ['a blocked prompt', BLOCKED_PROMPT_RESPONSE, '422 provider_refused'],
  ['a stop for safety', createTextResponse('', 'SAFETY'), '422 provider_refused'],
  ['a stop for personal data', createTextResponse(TRANSCRIPT_JSON, 'SPII'), '422 provider_refused'],
  ['blank pages', createTranscriptResponse({ documentKind: 'unreadable' }), '422 unreadable_document'],
  [
    'truncated output, even if it parses',
    createTextResponse(TRANSCRIPT_JSON, 'MAX_TOKENS'),
    '502 invalid_reader_output',
  ],
  ['malformed JSON', createTextResponse(TRANSCRIPT_JSON.slice(0, -1)), '502 invalid_reader_output'],
  ['JSON of another shape', createTextResponse('{"documentKind":"deed"}'), '502 invalid_reader_output'],
  ['no candidates', { statusCode: 200, body: {} }, '502 invalid_reader_output'],
  ['status 403', createErrorResponse(403), '502 provider_error'],
  ['status 429', createErrorResponse(429), '503 relay_busy'],
  ['status 500', createErrorResponse(500), '502 provider_error'],
  ['status 503', createErrorResponse(503), '503 relay_busy'],
];

const createPendingPromise = () => new Promise(() => {});

test("summarises the model's transcript", async (t) => {
  const { relay } = await startGeminiRelay(t);

  const { body } = await postSamplePhoto(relay);

  assert.deepEqual([body.deedCategory, body.considerationTaka, body.lands[0].amountDecimal], ['sale', 600_000, 6]);
});

for (const [description, geminiResponse, expectedOutcome] of FAILURE_CASES) {
  test(`responds with ${expectedOutcome} for ${description}, without a retry`, async (t) => {
    const { relay, gemini } = await startGeminiRelay(t, { getResponse: () => geminiResponse });

    assert.equal(formatOutcome(await postSamplePhoto(relay)), expectedOutcome);
    assert.equal(gemini.requests.length, 1);
  });
}

test("sends Retry-After when Gemini's quota is spent", async (t) => {
  const { relay } = await startGeminiRelay(t, { getResponse: () => createErrorResponse(429) });

  assert.equal((await postSamplePhoto(relay)).headers['retry-after'], '60');
});

test('responds with 502 provider_error when Gemini drops the connection', async (t) => {
  const { relay, gemini } = await startGeminiRelay(t, { getResponse: createPendingPromise });
  const responsePromise = postSamplePhoto(relay);
  await waitUntil(() => gemini.requests.length === 1);

  gemini.stop();

  assert.equal(formatOutcome(await responsePromise), '502 provider_error');
});

test('ends the call and responds with 504 when Gemini misses the deadline', async (t) => {
  const environment = { READER_TIMEOUT_MS: '500' };
  const { relay, gemini } = await startGeminiRelay(t, { getResponse: createPendingPromise, environment });

  assert.equal(formatOutcome(await postSamplePhoto(relay)), '504 reader_timeout');
  await assert.doesNotReject(waitUntil(() => gemini.requests.every((request) => request.isDisconnected())));
});

test('ends the call when the client disconnects', async (t) => {
  const { relay, gemini } = await startGeminiRelay(t, { getResponse: createPendingPromise });
  const { headers, body } = await encodeSamplePhoto();
  const request = openRequest(relay, headers).end(body);
  await waitUntil(() => gemini.requests.length === 1);

  await disconnectRequest(request);

  await assert.doesNotReject(waitUntil(gemini.requests[0].isDisconnected));
});
