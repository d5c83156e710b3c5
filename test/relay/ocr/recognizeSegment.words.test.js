import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recognizeText, recognizeWithFakeEngines } from './recognizeWithFakeEngines.js';
import { createDigits, createGlyph, createWordGlyph } from './syntheticGlyphs.js';

const ONE_WORD = [createWordGlyph(0, 60)];

/** Returns a sign that touches the headline from above. */
const createUpperSign = (left) => createGlyph(left, 8, { top: 12, height: 8 });

test('accepts a confident word from the first pass', async () => {
  assert.equal(await recognizeText(ONE_WORD, { fast: ['দলিল@95'], best: ['দালল@96'] }), 'দলিল');
});

test('replaces a low-confidence word that the verification passes outvote', async () => {
  assert.equal(await recognizeText(ONE_WORD, { fast: ['দালল@50', 'দলিল@85'], best: ['দলিল@90'] }), 'দলিল');
});

test('prefers a word of the lexicon to a more confident non-word', async () => {
  assert.equal(await recognizeText(ONE_WORD, { fast: ['ফর্দে@65'], best: ['ফদে@90'] }), 'ফর্দে');
});

test('flags a name whose chandrabindu every model omitted', async () => {
  const glyphs = [createWordGlyph(0, 50), createGlyph(10, 4, { top: 10, height: 4 })];

  assert.equal(await recognizeText(glyphs, { fast: ['চান@95'], best: ['চান@95'] }), 'চান?');
});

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

test('flags a word with more signs above its headline than its text has', async () => {
  const glyphs = [...ONE_WORD, createUpperSign(5), createUpperSign(40)];

  assert.equal(await recognizeText(glyphs, { fast: ['মিজা@96'], best: ['মিজা@96'] }), 'মিজা?');
});

test('prefers the hypothesis that has every sign above the headline', async () => {
  const glyphs = [...ONE_WORD, createUpperSign(5), createUpperSign(40)];

  assert.equal(await recognizeText(glyphs, { fast: ['মিজা@96'], best: ['মির্জা@94'] }), 'মির্জা');
});

test('rejects a danda that is connected to its word', async () => {
  assert.equal(await recognizeText(ONE_WORD, { fast: ['মাওন।@96'], best: ['মাওনা@94'] }), 'মাওনা');
});

test('accepts a danda that is separate from its word', async () => {
  assert.equal(await recognizeText([...ONE_WORD, createGlyph(63, 3)], { fast: ['রহিম।@96'] }), 'রহিম।');
});

for (const text of ['জববার', 'খা,', 'তরগাও']) {
  test(`flags ${text}, which both models output for another name`, async () => {
    assert.equal(await recognizeText(ONE_WORD, { fast: [`${text}@96`], best: [`${text}@96`] }), `${text}?`);
  });
}
