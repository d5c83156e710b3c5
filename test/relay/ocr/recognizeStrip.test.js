import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recognizeStrip } from '../../../relay/readers/ocr/recognition/recognizeStrip.js';
import { createDigits, createGlyph, createPoint } from './syntheticPages.js';

const createWordGlyph = (left, width) => createGlyph(left, width, { hasHeadline: true });

/** Returns an engine that gives each of readings in turn, written as "text@confidence", and then repeats the last. */
function createScriptedEngine(readings = ['@0']) {
  const remainingReadings = [...readings];
  async function readWords() {
    const [line, confidence] = (remainingReadings.shift() ?? readings.at(-1)).split('@');
    return line.split(' ').map((text) => ({ text, confidence: Number(confidence) }));
  }
  return { readWords };
}

function recognizeWords(glyphs, { fast, best, english }) {
  const strip = { glyphs, letterHeight: 20, plane: { width: glyphs.at(-1).right } };
  return recognizeStrip(strip, {
    fastBangla: createScriptedEngine(fast),
    bestBangla: createScriptedEngine(best),
    english: createScriptedEngine(english),
  });
}

/** Returns the strip's text, with a question mark after each uncertain word. */
async function recognizeText(glyphs, readingsByModel) {
  const words = await recognizeWords(glyphs, readingsByModel);
  return words.map((word) => word.text + (word.isUncertain ? '?' : '')).join(' ');
}

test('accepts a confident word from one reading', async () => {
  assert.equal(await recognizeText([createWordGlyph(0, 60)], { fast: ['দলিল@95'], best: ['দালল@96'] }), 'দলিল');
});

test('replaces a doubtful word that the other readings outvote', async () => {
  assert.equal(
    await recognizeText([createWordGlyph(0, 60)], { fast: ['দালল@50', 'দলিল@85'], best: ['দলিল@90'] }),
    'দলিল',
  );
});

test('accepts a number on which both models agree', async () => {
  assert.equal(await recognizeText(createDigits(0, 3), { fast: ['৪১৯@92'], best: ['৪১৯@92'] }), '৪১৯');
});

test('doubts a number on which two confident models disagree', async () => {
  assert.equal(await recognizeText(createDigits(0, 3), { fast: ['২৯২@96'], best: ['৭৯২@93'] }), '২৯২?');
});

test('prefers the one reading that has the decimal point seen in the ink', async () => {
  const glyphs = [createPoint(0), ...createDigits(6, 4)];

  assert.equal(await recognizeText(glyphs, { fast: ['০৫২৫@95'], best: ['.০৫২৫@70'] }), '.০৫২৫?');
});

test('doubts a number whose decimal point every model lost', async () => {
  const glyphs = [...createDigits(0, 2), createPoint(32), ...createDigits(38, 1)];

  assert.equal(await recognizeText(glyphs, { fast: ['১২৮@96'], best: ['১২৮@96'] }), '১২৮?');
});

test('doubts a number whose slash every model read as a digit', async () => {
  const glyphs = [...createDigits(0, 2), createGlyph(32, 10, { top: 16, height: 30 }), ...createDigits(44, 1)];

  assert.equal(await recognizeText(glyphs, { fast: ['৭০১২@96'], best: ['৭০১২@96'] }), '৭০১২?');
});

test('doubts a number with fewer digits than its ink', async () => {
  assert.equal(await recognizeText(createDigits(0, 4), { fast: ['৯১৬@96'], best: ['৯১৬@96'] }), '৯১৬?');
});

test('doubts a ৬ that is as narrow as ১', async () => {
  assert.equal(
    await recognizeText([...createDigits(0, 2), createGlyph(32, 12)], { fast: ['৭৩৬@96'], best: ['৭৩৬@96'] }),
    '৭৩৬?',
  );
});

test('rejects a reading that mixes Latin and Bangla digits', async () => {
  assert.equal(await recognizeText(createDigits(0, 4), { fast: ['8৭৩৬@96'], best: ['৪৭৩৬@95'] }), '৪৭৩৬');
});

test('does not take a danda after a number for the digit 1', async () => {
  const glyphs = [...createDigits(0, 3), createGlyph(50, 3)];

  assert.equal(await recognizeText(glyphs, { fast: ['2411@96', '241@95'], english: ['241@95'] }), '241।');
});

test('does not take a colon before a number for a digit', async () => {
  const glyphs = [createGlyph(0, 4, { top: 25, height: 4 }), createPoint(0), ...createDigits(8, 2)];

  assert.equal(await recognizeText(glyphs, { fast: ['১৫৭@90', '৫৭@95'], best: ['৫৭@95'] }), ':৫৭');
});

test('joins a number that was split where its ink has no space', async () => {
  assert.equal(await recognizeText(createDigits(0, 4), { fast: ['৩৪ ১২@90'], best: ['৩৪১২@95'] }), '৩৪১২');
});

test('doubts a number with a gap beside ১ that may be a space', async () => {
  const glyphs = [...createDigits(0, 3), createGlyph(55, 11)];

  assert.equal(await recognizeText(glyphs, { fast: ['১৯৭ ১@95'], best: ['১৯৭১@95'] }), '১৯৭১?');
});

test('prefers a frequent word of deeds to a more confident non-word', async () => {
  assert.equal(await recognizeText([createWordGlyph(0, 60)], { fast: ['ফর্দে@65'], best: ['ফদে@90'] }), 'ফর্দে');
});

test('doubts a number whose ink has a space in it', async () => {
  const glyphs = [...createDigits(0, 2), ...createDigits(45, 2)];

  assert.equal(await recognizeText(glyphs, { fast: ['২৮৩৫@96'], best: ['২৮ ৩৫@96'] }), '২৮৩৫?');
});

test('doubts a name whose chandrabindu every model lost', async () => {
  const glyphs = [createWordGlyph(0, 50), createGlyph(10, 4, { top: 10, height: 4 })];

  assert.equal(await recognizeText(glyphs, { fast: ['চান@95'], best: ['চান@95'] }), 'চান?');
});

for (const [description, overrides] of [
  ['in coloured ink', { isColored: true }],
  ['larger than print', { top: 8, height: 32 }],
  ['above the baseline', { top: 12 }],
  ['under a seal', { isObstructed: true }],
]) {
  test(`doubts a number ${description}, however confident the models are`, async () => {
    assert.equal(await recognizeText(createDigits(0, 3, overrides), { fast: ['৩৮৫@96'], best: ['৩৮৫@96'] }), '৩৮৫?');
  });
}

test('reads an English endorsement with the English model', async () => {
  const glyphs = [...createDigits(0, 5), ...createDigits(90, 4)];
  const readings = { fast: ['৪০118 1142@50', '1142@93'], english: ['Being 1142@95', '1142@95'] };

  assert.equal(await recognizeText(glyphs, readings), 'Being 1142');
});

test('divides the ink between words at its spaces, not at a narrower gap inside a word', async () => {
  const glyphs = [createWordGlyph(0, 40), createWordGlyph(43, 50), createWordGlyph(103, 45)];

  const words = await recognizeWords(glyphs, { fast: ['খতিয়ান দাগ@95'] });

  assert.deepEqual(
    words.map((word) => word.pageBox.right),
    [93, 148],
  );
});
