import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import fc from 'fast-check';
import {
  encodeSamplePhoto,
  encodeUpload,
  formatOutcome,
  postBody,
  postSamplePhoto,
  removeContentLength,
} from '../support/relayRequests.js';
import { createJpeg, createPdf } from '../support/sampleFiles.js';
import { startRelay } from '../support/startRelay.js';
import { ACCEPTED_CASES, REFUSED_CASES_BY_OUTCOME } from '../support/uploadCases.js';

const jpegBytes = await createJpeg();
const pdfBytes = await createPdf({ pageCount: 3 });
const sampleRequest = await encodeSamplePhoto();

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
      test(`refuses ${description} with ${expectedOutcome}, and serves the next request`, async () => {
        assert.equal(formatOutcome(await postBody(relay, await createRequest())), expectedOutcome);
        assert.equal(formatOutcome(await postSamplePhoto(relay)), '200');
      });
    }
  }

  test('refuses a multipart body that is truncated anywhere before its closing boundary', async () => {
    const byteCountArbitrary = fc.integer({ min: 0, max: sampleRequest.body.lastIndexOf('\r\n--') });
    const property = fc.asyncProperty(byteCountArbitrary, async (byteCount) => {
      const request = removeContentLength({ ...sampleRequest, body: sampleRequest.body.subarray(0, byteCount) });
      assert.equal(formatOutcome(await postBody(relay, request)), '400 invalid_request');
    });

    await fc.assert(property, { seed: 16, numRuns: 100 });
  });

  for (const [sourceType, fileBytes] of Object.entries({ photos: jpegBytes, pdf: pdfBytes })) {
    test(`refuses a file of sourceType ${sourceType} that is truncated anywhere after its signature`, async () => {
      const property = fc.asyncProperty(fc.integer({ min: 5, max: fileBytes.length - 3 }), async (byteCount) => {
        const request = await encodeUpload({ sourceType, files: [fileBytes.subarray(0, byteCount)] });
        assert.equal(formatOutcome(await postBody(relay, request)), '422 file_corrupt');
      });

      await fc.assert(property, { seed: 16, numRuns: 50 });
    });
  }
});
