import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unifyDigitScript } from '../../../relay/readers/ocr/recognition/unifyDigitScript.js';

function unifyLastWord(texts) {
  return unifyDigitScript([texts.map((text) => ({ text, isUncertain: false }))])[0].at(-1);
}

test('respells and doubts 80 among Bangla numbers', () => {
  assert.deepEqual(unifyLastWord(['১২৫', '৩৬', '80']), { text: '৪০', isUncertain: true });
});

test('keeps 80 among Latin numbers', () => {
  assert.deepEqual(unifyLastWord(['125', '36', '80']), { text: '80', isUncertain: false });
});

test('doubts ৪০ among Latin numbers', () => {
  assert.deepEqual(unifyLastWord(['125', '36', '৪০']), { text: '৪০', isUncertain: true });
});

test('keeps a number with a distinctly Latin digit among Bangla numbers', () => {
  assert.deepEqual(unifyLastWord(['১২৫', '৩৬', '1980']), { text: '1980', isUncertain: false });
});
