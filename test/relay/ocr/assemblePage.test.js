import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { range } from 'd3-array';
import { assemblePage } from '../../../relay/readers/ocr/assemblePage.js';
import { createBox } from './syntheticPages.js';

const IDENTITY_HOMOGRAPHY = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];
const TEXT_BOX = createBox(250, 250, 250, 250);
const SMALL_BOX_INSIDE_TEXT = createBox(400, 300, 30, 20);
const SMALL_BOX_OUTSIDE_TEXT = createBox(900, 300, 30, 20);

const createWord = (text, overrides) => ({ text, confidence: 95, isUncertain: false, pageBox: TEXT_BOX, ...overrides });
const createUncertainWord = (text, pageBox) => createWord(text, { confidence: 10, isUncertain: true, pageBox });

const BODY_WORDS = [createWord('জমির'), createWord('তফসিল'), createWord('বিবরণ')];

/** Assembles a page of 1000 x 1000 pixels with one line for each segment. */
function assembleSegments(wordsBySegment) {
  const blocks = wordsBySegment.map((_, segmentIndex) => ({ kind: 'line', segmentIndexes: [segmentIndex] }));
  const sourceMapping = { homography: IDENTITY_HOMOGRAPHY, sourceWidth: 1000, sourceHeight: 1000 };
  return assemblePage(1, { blocks, marginLines: [], sourceMapping }, wordsBySegment);
}

function assembleLastWord(words) {
  const { text, isUncertain } = assembleSegments([words]).blocks[0].words.at(-1);
  return { text, isUncertain };
}

test('gives a word only the properties of a RecognizedPage', () => {
  const page = assembleSegments([[createWord('৪১৯', { digitAgreement: { hasConflict: false } })]]);

  assert.deepEqual(page.blocks[0].words, [
    { text: '৪১৯', confidence: 95, isUncertain: false, boundingBox: { x: 0.25, y: 0.25, width: 0.25, height: 0.25 } },
  ]);
});

describe('noise', () => {
  const isKept = (text, pageBox) =>
    assembleSegments([BODY_WORDS, [createUncertainWord(text, pageBox)]]).blocks.length === 2;

  test('discards an uncertain letter outside the text', () => {
    assert.equal(isKept('ঢ', SMALL_BOX_OUTSIDE_TEXT), false);
  });

  test('discards an isolated stroke inside the text', () => {
    assert.equal(isKept('।', SMALL_BOX_INSIDE_TEXT), false);
  });

  test('keeps an uncertain digit inside the text', () => {
    assert.equal(isKept('১', SMALL_BOX_INSIDE_TEXT), true);
  });

  test('keeps an uncertain number outside the text', () => {
    assert.equal(isKept('৩৮৬২', SMALL_BOX_OUTSIDE_TEXT), true);
  });
});

describe('legibility', () => {
  test('ignores many short segments of noise', () => {
    const noiseSegments = range(50).map(() => [createUncertainWord('ঢ', SMALL_BOX_OUTSIDE_TEXT)]);

    assert.equal(assembleSegments([BODY_WORDS, ...noiseSegments]).isLegible, true);
  });

  test('is lost where long segments of low confidence outweigh the certain words', () => {
    const handwrittenLine = [createUncertainWord('ঢ', createBox(100, 700, 800, 20))];

    assert.equal(assembleSegments([BODY_WORDS, handwrittenLine]).isLegible, false);
  });
});

describe('digit script', () => {
  const assembleLastText = (texts) => assembleLastWord(texts.map((text) => createWord(text)));

  test('converts 80 among Bangla numbers to an uncertain ৪০', () => {
    assert.deepEqual(assembleLastText(['১২৫', '৩৬', '80']), { text: '৪০', isUncertain: true });
  });

  test('keeps 80 among Latin numbers', () => {
    assert.deepEqual(assembleLastText(['125', '36', '80']), { text: '80', isUncertain: false });
  });

  test('flags ৪০ among Latin numbers', () => {
    assert.deepEqual(assembleLastText(['125', '36', '৪০']), { text: '৪০', isUncertain: true });
  });

  test('keeps a number with an unambiguous Latin digit among Bangla numbers', () => {
    assert.deepEqual(assembleLastText(['১২৫', '৩৬', '1980']), { text: '1980', isUncertain: false });
  });
});

describe('conflicts between the models', () => {
  const strongNumber = createWord('২৬১৭', { digitAgreement: { hasConflict: false, minModelConfidence: 90 } });
  const weakNumber = createWord('০০৮৩', { digitAgreement: { hasConflict: false, minModelConfidence: 72 } });
  const conflictingNumber = createWord('১১০৮', { digitAgreement: { hasConflict: true, minModelConfidence: 95 } });

  test('flag a weak number where they are frequent', () => {
    assert.equal(assembleLastWord([conflictingNumber, weakNumber]).isUncertain, true);
  });

  test('flag a number that won its own conflict where they are frequent', () => {
    assert.equal(assembleLastWord([strongNumber, conflictingNumber]).isUncertain, true);
  });

  test('do not flag a strong number', () => {
    assert.equal(assembleLastWord([conflictingNumber, strongNumber]).isUncertain, false);
  });

  test('do not flag a weak number where they are rare', () => {
    const strongNumbers = Array(8).fill(strongNumber);

    assert.equal(assembleLastWord([conflictingNumber, ...strongNumbers, weakNumber]).isUncertain, false);
  });
});
