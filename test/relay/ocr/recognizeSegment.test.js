import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recognizeWithFakeEngines } from './recognizeWithFakeEngines.js';
import { createDigits, createGlyph, createPoint, createWordGlyph } from './syntheticGlyphs.js';

const ONE_WORD = [createWordGlyph(0, 60)];

async function recognizeText(glyphs, outputsByModel) {
  return (await recognizeWithFakeEngines(glyphs, outputsByModel)).text;
}

test('accepts a confident word from the first pass', async () => {
  assert.equal(await recognizeText(ONE_WORD, { fast: ['দলিল@95'], best: ['দালল@96'] }), 'দলিল');
});

test('replaces a low-confidence word that the verification passes outvote', async () => {
  assert.equal(await recognizeText(ONE_WORD, { fast: ['দালল@50', 'দলিল@85'], best: ['দলিল@90'] }), 'দলিল');
});

test('accepts a number on which both models agree', async () => {
  assert.equal(await recognizeText(createDigits(0, 3), { fast: ['৪১৯@92'], best: ['৪১৯@92'] }), '৪১৯');
});

test('flags a number on which two confident models disagree', async () => {
  assert.equal(await recognizeText(createDigits(0, 3), { fast: ['২৯২@96'], best: ['৭৯২@93'] }), '২৯২?');
});

test('prefers the one hypothesis that has the decimal point of the glyphs', async () => {
  const glyphs = [createPoint(0), ...createDigits(6, 4)];

  assert.equal(await recognizeText(glyphs, { fast: ['০৫২৫@95'], best: ['.০৫২৫@70'] }), '.০৫২৫?');
});

test('flags a number whose decimal point every model omitted', async () => {
  const glyphs = [...createDigits(0, 2), createPoint(32), ...createDigits(38, 1)];

  assert.equal(await recognizeText(glyphs, { fast: ['১২৮@96'], best: ['১২৮@96'] }), '১২৮?');
});

test('flags a number whose slash every model recognised as a digit', async () => {
  const glyphs = [...createDigits(0, 2), createGlyph(32, 10, { top: 16, height: 30 }), ...createDigits(44, 1)];

  assert.equal(await recognizeText(glyphs, { fast: ['৭০১২@96'], best: ['৭০১২@96'] }), '৭০১২?');
});

test('flags a number with fewer digits than glyphs', async () => {
  assert.equal(await recognizeText(createDigits(0, 4), { fast: ['৯১৬@96'], best: ['৯১৬@96'] }), '৯১৬?');
});

test('flags a ৬ that is as narrow as ১', async () => {
  assert.equal(
    await recognizeText([...createDigits(0, 2), createGlyph(32, 12)], { fast: ['৭৩৬@96'], best: ['৭৩৬@96'] }),
    '৭৩৬?',
  );
});

test('rejects a hypothesis that mixes Latin and Bangla digits', async () => {
  assert.equal(await recognizeText(createDigits(0, 4), { fast: ['8৭৩৬@96'], best: ['৪৭৩৬@95'] }), '৪৭৩৬');
});

test('detaches a danda that a model recognised as a last digit', async () => {
  const glyphs = [...createDigits(0, 3), createGlyph(50, 3)];

  assert.equal(await recognizeText(glyphs, { fast: ['2411@96', '241@95'], english: ['241@95'] }), '241।');
});

test('detaches a colon that a model recognised as a first digit', async () => {
  const glyphs = [createGlyph(0, 4, { top: 25, height: 4 }), createPoint(0), ...createDigits(8, 2)];

  assert.equal(await recognizeText(glyphs, { fast: ['১৫৭@90', '৫৭@95'], best: ['৫৭@95'] }), ':৫৭');
});

test('joins a number that was split where its glyphs have no space', async () => {
  assert.equal(await recognizeText(createDigits(0, 4), { fast: ['৩৪ ১২@90'], best: ['৩৪১২@95'] }), '৩৪১২');
});

test('flags a number with a gap beside ১ that may be a space', async () => {
  const glyphs = [...createDigits(0, 3), createGlyph(55, 11)];

  assert.equal(await recognizeText(glyphs, { fast: ['১৯৭ ১@95'], best: ['১৯৭১@95'] }), '১৯৭১?');
});

test('prefers a word of the lexicon to a more confident non-word', async () => {
  assert.equal(await recognizeText(ONE_WORD, { fast: ['ফর্দে@65'], best: ['ফদে@90'] }), 'ফর্দে');
});

test('flags a number whose glyphs include a space', async () => {
  const glyphs = [...createDigits(0, 2), ...createDigits(45, 2)];

  assert.equal(await recognizeText(glyphs, { fast: ['২৮৩৫@96'], best: ['২৮ ৩৫@96'] }), '২৮৩৫?');
});

test('flags a name whose chandrabindu every model omitted', async () => {
  const glyphs = [createWordGlyph(0, 50), createGlyph(10, 4, { top: 10, height: 4 })];

  assert.equal(await recognizeText(glyphs, { fast: ['চান@95'], best: ['চান@95'] }), 'চান?');
});

for (const [description, overrides] of [
  ['in colour', { isColored: true }],
  ['larger than print', { top: 8, height: 32 }],
  ['above the baseline', { top: 12 }],
  ['under a seal', { isOccluded: true }],
]) {
  test(`flags a number ${description}, however confident the models are`, async () => {
    assert.equal(await recognizeText(createDigits(0, 3, overrides), { fast: ['৩৮৫@96'], best: ['৩৮৫@96'] }), '৩৮৫?');
  });
}

test('reads an English endorsement with the English model', async () => {
  const glyphs = [...createDigits(0, 5), ...createDigits(90, 4)];
  const outputsByModel = { fast: ['৪০118 1142@50', '1142@93'], english: ['Being 1142@95', '1142@95'] };

  assert.equal(await recognizeText(glyphs, outputsByModel), 'Being 1142');
});

test('divides the glyphs between words at their spaces, not at a narrower gap inside a word', async () => {
  const glyphs = [createWordGlyph(0, 40), createWordGlyph(43, 50), createWordGlyph(103, 45)];

  const { words } = await recognizeWithFakeEngines(glyphs, { fast: ['খতিয়ান দাগ@95'] });

  assert.deepEqual(
    words.map((word) => word.pageBox.right),
    [93, 148],
  );
});

test('accepts a long word of the lexicon at low confidence', async () => {
  assert.equal(await recognizeText(ONE_WORD, { fast: ['সম্পত্তির@40'] }), 'সম্পত্তির');
});

test('flags a serial number', async () => {
  assert.equal(await recognizeText(createDigits(0, 7), { fast: ['৫৮৩০৪১৭@96'], best: ['৫৮৩০৪১৭@96'] }), '৫৮৩০৪১৭?');
});

for (const [description, text, expectedPassCount] of [
  ['a long word of the lexicon', 'সম্পত্তির', 1],
  ['a serial number', '৫৮৩০৪১৭', 1],
  ['a name', 'তৌহিদুল', 2],
  ['a short word of the lexicon', 'একর', 2],
  ['a sum without commas', '১২৮০০০০', 4],
]) {
  test(`has a passCount of ${expectedPassCount} for ${description} at low confidence`, async () => {
    const { passCount } = await recognizeWithFakeEngines(ONE_WORD, { fast: [`${text}@40`], best: [`${text}@96`] });

    assert.equal(passCount, expectedPassCount);
  });
}
