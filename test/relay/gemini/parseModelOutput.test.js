import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseModelOutput } from '../../../relay/readers/gemini/parseModelOutput.js';
import { fieldSchema } from '../../../src/models/deed/transcriptSchema.js';
import { createField, createTranscript } from '../../support/transcriptBuilders.js';

const BOUNDING_BOX = { x: 0.25, y: 0.5, width: 0.5, height: 0.125 };

/** Returns a field parsed from a three-page transcript. */
function parseField(overrides) {
  const modelOutput = { lands: [{ dags: [{ number: { ...createField('২৬২'), ...overrides } }] }] };
  return parseModelOutput(JSON.stringify(modelOutput), 3).lands[0].dags[0].number;
}

test('leaves a valid transcript as it is', () => {
  const transcript = createTranscript();

  assert.deepEqual(parseModelOutput(JSON.stringify(transcript), 3), transcript);
});

test("takes pageCount from the upload, not from the model's output", () => {
  assert.equal(parseModelOutput('{"pageCount":9}', 3).pageCount, 3);
});

test('fits a box that slightly exceeds the page bounds', () => {
  const { boundingBox } = parseField({ boundingBox: { x: 0.75, y: -0.01, width: 0.27, height: 0.25 } });

  assert.deepEqual(boundingBox, { x: 0.75, y: 0, width: 0.25, height: 0.25 });
});

const UNUSABLE_BOX_CASES = [
  ['on a scale of 1000', { x: 250, y: 500, width: 500, height: 125 }],
  ['with no area', { ...BOUNDING_BOX, width: 0 }],
  ['with a null origin', { ...BOUNDING_BOX, x: null, y: null }],
  ['with a missing side', { x: 0.25, y: 0.5, width: 0.5 }],
];

for (const [description, boundingBox] of UNUSABLE_BOX_CASES) {
  test(`keeps the value and drops a box ${description}`, () => {
    assert.deepEqual(parseField({ boundingBox }), {
      text: '২৬২',
      pageNumber: 1,
      extractionStatus: 'clear',
      boundingBox: null,
    });
  });
}

test('marks a value on a page that was not sent as uncertain, with no box', () => {
  assert.deepEqual(parseField({ pageNumber: 4, boundingBox: BOUNDING_BOX }), {
    text: '২৬২',
    pageNumber: 3,
    extractionStatus: 'uncertain',
    boundingBox: null,
  });
});

test('replaces user_confirmed with uncertain', () => {
  assert.equal(parseField({ extractionStatus: 'user_confirmed' }).extractionStatus, 'uncertain');
});

for (const extractionStatus of ['uncertain', 'illegible']) {
  test(`keeps the status ${extractionStatus}`, () => {
    assert.equal(parseField({ extractionStatus }).extractionStatus, extractionStatus);
  });
}

test('returns a valid field on an uploaded page for any page number and box', () => {
  const numberArbitrary = fc.oneof(fc.double({ min: -0.1, max: 1.1 }), fc.integer({ min: -2, max: 5 }), fc.double());
  const locationArbitrary = fc.record({
    pageNumber: numberArbitrary,
    boundingBox: fc.record({ x: numberArbitrary, y: numberArbitrary, width: numberArbitrary, height: numberArbitrary }),
  });
  const property = fc.property(locationArbitrary, (location) => {
    const field = fieldSchema.parse(parseField(location));
    assert.ok([1, 2, 3].includes(field.pageNumber));
  });

  fc.assert(property, { seed: 16, numRuns: 500 });
});
