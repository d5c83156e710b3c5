import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unifyDigitScript } from '../../../relay/readers/ocr/recognition/unifyDigitScript.js';

function unifyLastWord(texts) {
  const [words] = unifyDigitScript([texts.map((text) => ({ text, isUncertain: false }))]);
  return words.at(-1);
}

test('converts 80 among Bangla numbers to an uncertain ৪০', () => {
  assert.deepEqual(unifyLastWord(['১২৫', '৩৬', '80']), { text: '৪০', isUncertain: true });
});

test('keeps 80 among Latin numbers', () => {
  assert.deepEqual(unifyLastWord(['125', '36', '80']), { text: '80', isUncertain: false });
});

test('marks ৪০ among Latin numbers uncertain', () => {
  assert.deepEqual(unifyLastWord(['125', '36', '৪০']), { text: '৪০', isUncertain: true });
});

test('keeps a number with an unambiguous Latin digit among Bangla numbers', () => {
  assert.deepEqual(unifyLastWord(['১২৫', '৩৬', '1980']), { text: '1980', isUncertain: false });
});
