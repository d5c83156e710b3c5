import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import fc from 'fast-check';
import { encodeUpload, removeContentLength, SAMPLE_PHOTO_REQUEST } from '../support/encodeUpload.js';
import { formatOutcome, postBody, postSamplePhoto } from '../support/relayRequests.js';
import { startRelay } from '../support/startRelay.js';
import { ACCEPTED_CASES, JPEG_BYTES, PDF_BYTES, REFUSED_CASES_BY_OUTCOME } from '../support/uploadCases.js';

describe('upload validation', () => {
  let relay;
  before(async () => {
    relay = await startRelay();
  });
  after(() => relay.stop());

  for (const [description, createRequest] of ACCEPTED_CASES) {
    test(`accepts ${description}`, async () => {
      assert.equal(formatOutcome(await postBody(relay, await createRequest())), '200');
    });
  }

  for (const [expectedOutcome, cases] of Object.entries(REFUSED_CASES_BY_OUTCOME)) {
    for (const [description, createRequest] of cases) {
      describe(`given ${description}`, () => {
        let response;
        before(async () => {
          response = await postBody(relay, await createRequest());
        });

        test(`responds with ${expectedOutcome}`, () => {
          assert.equal(formatOutcome(response), expectedOutcome);
        });

        test('serves the next request', async () => {
          assert.equal(formatOutcome(await postSamplePhoto(relay)), '200');
        });
      });
    }
  }

  test('refuses a multipart body that is truncated anywhere before its closing boundary', async () => {
    const byteCountArbitrary = fc.integer({ min: 0, max: SAMPLE_PHOTO_REQUEST.body.lastIndexOf('\r\n--') });
    const property = fc.asyncProperty(byteCountArbitrary, async (byteCount) => {
      const request = removeContentLength({
        ...SAMPLE_PHOTO_REQUEST,
        body: SAMPLE_PHOTO_REQUEST.body.subarray(0, byteCount),
      });
      assert.equal(formatOutcome(await postBody(relay, request)), '400 invalid_request');
    });

    await fc.assert(property, { seed: 16, numRuns: 100 });
  });

  for (const [sourceType, fileBytes] of Object.entries({ photos: JPEG_BYTES, pdf: PDF_BYTES })) {
    test(`refuses a file of sourceType ${sourceType} that is truncated anywhere after its signature`, async () => {
      const property = fc.asyncProperty(fc.integer({ min: 5, max: fileBytes.length - 3 }), async (byteCount) => {
        const request = encodeUpload({ sourceType, files: [fileBytes.subarray(0, byteCount)] });
        assert.equal(formatOutcome(await postBody(relay, request)), '422 file_corrupt');
      });

      await fc.assert(property, { seed: 16, numRuns: 50 });
    });
  }
});
