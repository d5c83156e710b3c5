import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verifyWord } from '../../../relay/readers/ocr/recognition/verifyWord.js';

const STRIP = { letterHeight: 20 };
const WORD_GLYPH = { left: 0, top: 20, right: 80, bottom: 40, area: 600, hasHeadline: true };

/** Verifies a weak first reading with engines that repeat it, and counts their readings. */
async function verifyText(text) {
  let furtherReadingCount = 0;
  async function readWords() {
    furtherReadingCount += 1;
    return [{ text, confidence: 96 }];
  }
  const word = { text, confidence: 40, modelName: 'fastBangla', glyphs: [WORD_GLYPH] };
  const { isUncertain } = await verifyWord(word, STRIP, { bestBangla: { readWords }, fastBangla: { readWords } });
  return { isUncertain, isReadAgain: furtherReadingCount > 0 };
}

test('a long frequent word is clear after one reading', async () => {
  assert.deepEqual(await verifyText('সম্পত্তির'), { isUncertain: false, isReadAgain: false });
});

test('a serial number is read once and left uncertain', async () => {
  assert.deepEqual(await verifyText('৫৮৩০৪১৭'), { isUncertain: true, isReadAgain: false });
});

for (const [description, text] of [
  ['a name', 'তৌহিদুল'],
  ['a short frequent word', 'একর'],
  ['a sum without commas', '১২৮০০০০'],
]) {
  test(`${description} is read again`, async () => {
    assert.equal((await verifyText(text)).isReadAgain, true);
  });
}
