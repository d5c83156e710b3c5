import assert from 'node:assert/strict';
import { test } from 'node:test';
import { correctEncoding } from '../../../relay/readers/ocr/recognition/correctEncoding.js';

test('replaces the digit that a model outputs for the equals sign after a sum', () => {
  assert.equal(correctEncoding('৮,৫০,০০০/5'), '৮,৫০,০০০/-');
});

test('keeps the part of a dag number after its slash', () => {
  assert.equal(correctEncoding('৭৮২/১'), '৭৮২/১');
});

test('encodes the vowel of অ্যাটর্নি as Unicode specifies', () => {
  assert.equal(correctEncoding('আ্যাটর্নি'), 'অ্যাটর্নি');
});

for (const [modelOutput, expected] of [
  ['(খণদাতা)', '(ঋণদাতা)'],
  ['নৎ-৬৩', 'নং-৬৩'],
  ['বাস্ত,', 'বাস্তু,'],
]) {
  test(`corrects the non-word ${modelOutput} to ${expected}`, () => {
    assert.equal(correctEncoding(modelOutput), expected);
  });
}

for (const word of ['খণ্ড', 'তাৎক্ষণিক', 'মৎস্য', 'বাস্তব']) {
  test(`keeps the word ${word}`, () => {
    assert.equal(correctEncoding(word), word);
  });
}
