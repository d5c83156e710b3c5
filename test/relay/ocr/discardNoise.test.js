import assert from 'node:assert/strict';
import { test } from 'node:test';
import { discardNoise } from '../../../relay/readers/ocr/recognition/discardNoise.js';
import { createBox } from './syntheticPages.js';

const BODY_WORDS = [{ text: 'তফসিল', isUncertain: false, pageBox: createBox(200, 200, 600, 600) }];

function isKept(text, left) {
  return discardNoise([BODY_WORDS, [{ text, isUncertain: true, pageBox: createBox(left, 300, 20, 20) }]])[1].length > 0;
}

test('discards a doubtful letter outside the text', () => {
  assert.equal(isKept('ঢ', 900), false);
});

test('discards a lone stroke inside the text', () => {
  assert.equal(isKept('।', 400), false);
});

test('keeps a doubtful digit inside the text', () => {
  assert.equal(isKept('১', 400), true);
});

test('keeps a doubtful number outside the text', () => {
  assert.equal(isKept('৩৮৬২', 900), true);
});
