import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deedSummarySchema } from '../../../src/models/deed/summarySchema.js';
import { createEmptyTranscript } from '../../../src/models/deed/transcriptSchema.js';
import { createFakeReader } from '../support/fakeReaders.js';
import { formatOutcome, postSamplePhoto, postUpload } from '../support/relayRequests.js';
import { createJpeg, createPdf } from '../support/sampleFiles.js';
import { createField, createTranscript } from '../../support/transcriptBuilders.js';
import { startTestRelay } from '../support/startRelay.js';

async function postToReader(testContext, getTranscript) {
  return postSamplePhoto(await startTestRelay(testContext, { reader: createFakeReader({ getTranscript }) }));
}

test('GET /health responds with 200', async (t) => {
  const { app } = await startTestRelay(t);

  assert.equal((await app.inject('/health')).statusCode, 200);
});

test('GET /info describes the reader', async (t) => {
  const { app } = await startTestRelay(t);

  assert.deepEqual((await app.inject('/info')).json(), { reader: 'fake', supportsHandwriting: false, provider: null });
});

test('POST /analyze responds with a valid summary of the transcript', async (t) => {
  const { body } = await postSamplePhoto(await startTestRelay(t));

  const [land] = deedSummarySchema.parse(body).lands;
  assert.deepEqual([land.dagNumbers, land.amountDecimal], [['128', '262'], 6.5]);
});

test('passes photos to the reader in page order', async (t) => {
  const relay = await startTestRelay(t);
  const files = await Promise.all([300, 100, 200].map((width) => createJpeg({ width })));

  await postUpload(relay, { sourceType: 'photos', files });

  assert.deepEqual(relay.reader.calls[0].deedDocument, { sourceType: 'photos', files, pageCount: 3 });
});

test('passes a PDF to the reader with its page count', async (t) => {
  const relay = await startTestRelay(t);
  const files = [await createPdf({ pageCount: 3 })];

  await postUpload(relay, { sourceType: 'pdf', files });

  assert.deepEqual(relay.reader.calls[0].deedDocument, { sourceType: 'pdf', files, pageCount: 3 });
});

for (const documentKind of ['khatian', 'other']) {
  test(`responds with not_a_deed for documentKind ${documentKind}`, async (t) => {
    const { statusCode, body } = await postToReader(t, () => createEmptyTranscript(documentKind, 1));

    assert.deepEqual([statusCode, body.deedType], [200, 'not_a_deed']);
  });
}

const REFUSED_TRANSCRIPT_CASES = [
  ['an unreadable document', createEmptyTranscript('unreadable', 1), '422 unreadable_document'],
  ['several deeds', createEmptyTranscript('multiple_deeds', 1), '422 multiple_deeds'],
  ['a transcript that fails its schema', createTranscript({ donors: null }), '502 invalid_reader_output'],
  [
    'a value that the reader marks as confirmed by the user',
    createTranscript({ deedNumber: createField('১২', 'user_confirmed') }),
    '502 invalid_reader_output',
  ],
];

for (const [description, transcript, expectedOutcome] of REFUSED_TRANSCRIPT_CASES) {
  test(`responds with ${expectedOutcome} for ${description}`, async (t) => {
    assert.equal(formatOutcome(await postToReader(t, () => transcript)), expectedOutcome);
  });
}

test('responds to an unexpected error without its message', async (t) => {
  const { statusCode, body } = await postToReader(t, () => Promise.reject(new TypeError('text from a deed')));

  assert.equal(statusCode, 500);
  assert.deepEqual(body, { errorCode: 'internal_error', message: 'the relay failed unexpectedly' });
});

test('responds to an unknown path with 404 and an error code', async (t) => {
  const response = await (await startTestRelay(t)).app.inject('/unknown');

  assert.deepEqual([response.statusCode, response.json().errorCode], [404, 'invalid_request']);
});

test('responds to a malformed path with 400 and an error code', async (t) => {
  const response = await (await startTestRelay(t)).app.inject('/%zz');

  assert.deepEqual([response.statusCode, response.json().errorCode], [400, 'invalid_request']);
});

test('forbids caching a summary', async (t) => {
  const { headers } = await postSamplePhoto(await startTestRelay(t));

  assert.equal(headers['cache-control'], 'no-store');
});

test('grants no browser origin access', async (t) => {
  const { headers } = await postSamplePhoto(await startTestRelay(t), { origin: 'http://localhost:8081' });

  assert.equal(headers['access-control-allow-origin'], undefined);
});
