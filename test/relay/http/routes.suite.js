import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { deedSummarySchema } from '../../../src/models/deed/summarySchema.js';
import { createEmptyTranscript } from '../../../src/models/deed/transcriptSchema.js';
import { createField, createTranscript } from '../../support/transcriptBuilders.js';
import { createFakeReader } from '../support/fakeReaders.js';
import { formatOutcome, postSamplePhoto, postUpload } from '../support/relayRequests.js';
import { createJpeg, createPdf } from '../support/sampleFiles.js';
import { startTestRelay } from '../support/startRelay.js';

async function postToReader(testContext, getTranscript) {
  return postSamplePhoto(await startTestRelay(testContext, { reader: createFakeReader({ getTranscript }) }));
}

describe('the status routes', () => {
  test('GET /health responds with 200', async (testContext) => {
    const { app } = await startTestRelay(testContext);

    assert.equal((await app.inject('/health')).statusCode, 200);
  });

  test('GET /info describes the reader', async (testContext) => {
    const { app } = await startTestRelay(testContext);

    assert.deepEqual((await app.inject('/info')).json(), {
      reader: 'fake',
      supportsHandwriting: false,
      provider: null,
    });
  });
});

describe('POST /analyze', () => {
  test('responds with a valid summary of the transcript', async (testContext) => {
    const { body } = await postSamplePhoto(await startTestRelay(testContext));

    const [land] = deedSummarySchema.parse(body).lands;
    assert.deepEqual([land.dagNumbers, land.amountDecimal], [['128', '262'], 6.5]);
  });

  test('passes photos to the reader in page order', async (testContext) => {
    const relay = await startTestRelay(testContext);
    const files = await Promise.all([300, 100, 200].map((width) => createJpeg({ width })));

    await postUpload(relay, { sourceType: 'photos', files });

    assert.deepEqual(relay.reader.calls[0].deedDocument, { sourceType: 'photos', files, pageCount: 3 });
  });

  test('passes a PDF to the reader with its page count', async (testContext) => {
    const relay = await startTestRelay(testContext);
    const files = [await createPdf({ pageCount: 3 })];

    await postUpload(relay, { sourceType: 'pdf', files });

    assert.deepEqual(relay.reader.calls[0].deedDocument, { sourceType: 'pdf', files, pageCount: 3 });
  });

  for (const documentKind of ['khatian', 'other']) {
    test(`responds with not_a_deed for documentKind ${documentKind}`, async (testContext) => {
      const { statusCode, body } = await postToReader(testContext, () => createEmptyTranscript(documentKind, 1));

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
    test(`responds with ${expectedOutcome} for ${description}`, async (testContext) => {
      assert.equal(formatOutcome(await postToReader(testContext, () => transcript)), expectedOutcome);
    });
  }
});

describe('error responses', () => {
  test('responds to an unexpected error without its message', async (testContext) => {
    const { statusCode, body } = await postToReader(testContext, () =>
      Promise.reject(new TypeError('text from a deed')),
    );

    assert.equal(statusCode, 500);
    assert.deepEqual(body, { errorCode: 'internal_error', message: 'the relay failed unexpectedly' });
  });

  test('responds to an unknown path with 404 and an error code', async (testContext) => {
    const { app } = await startTestRelay(testContext);

    const response = await app.inject('/unknown');

    assert.deepEqual([response.statusCode, response.json().errorCode], [404, 'invalid_request']);
  });

  test('responds to a malformed path with 400 and an error code', async (testContext) => {
    const { app } = await startTestRelay(testContext);

    const response = await app.inject('/%zz');

    assert.deepEqual([response.statusCode, response.json().errorCode], [400, 'invalid_request']);
  });
});

describe('response headers', () => {
  test('forbids caching a summary', async (testContext) => {
    const { headers } = await postSamplePhoto(await startTestRelay(testContext));

    assert.equal(headers['cache-control'], 'no-store');
  });

  test('grants no browser origin access', async (testContext) => {
    const { headers } = await postSamplePhoto(await startTestRelay(testContext), { origin: 'http://localhost:8081' });

    assert.equal(headers['access-control-allow-origin'], undefined);
  });
});
