import assert from 'node:assert/strict';
import { test } from 'node:test';
import { correctEncoding } from '../../../relay/readers/ocr/recognition/correctEncoding.js';

test('does not take the equals sign after a sum for a digit', () => {
  assert.equal(correctEncoding('৮,৫০,০০০/5'), '৮,৫০,০০০/-');
});

test('keeps the part of a dag number after its slash', () => {
  assert.equal(correctEncoding('৭৮২/১'), '৭৮২/১');
});

test('spells the vowel of অ্যাটর্নি as Unicode does', () => {
  assert.equal(correctEncoding('আ্যাটর্নি'), 'অ্যাটর্নি');
});
