import assert from 'node:assert/strict';
import { test } from 'node:test';
import { discardNoise } from '../../../relay/readers/ocr/recognition/discardNoise.js';
import { createBox } from './syntheticPages.js';

const BODY_WORDS = [{ text: 'তফসিল', isUncertain: false, pageBox: createBox(200, 200, 600, 600) }];
const INSIDE_X = 400;
const OUTSIDE_X = 900;

function isKept(text, left) {
  const word = { text, isUncertain: true, pageBox: createBox(left, 300, 20, 20) };
  const [, keptWords] = discardNoise([BODY_WORDS, [word]]);
  return keptWords.includes(word);
}

test('discards an uncertain letter outside the text', () => {
  assert.equal(isKept('ঢ', OUTSIDE_X), false);
});

test('discards an isolated stroke inside the text', () => {
  assert.equal(isKept('।', INSIDE_X), false);
});

test('keeps an uncertain digit inside the text', () => {
  assert.equal(isKept('১', INSIDE_X), true);
});

test('keeps an uncertain number outside the text', () => {
  assert.equal(isKept('৩৮৬২', OUTSIDE_X), true);
});
