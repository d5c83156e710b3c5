import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recognizeText } from './recognizeWithFakeEngines.js';
import { createDigits, createGlyph, createPoint } from './syntheticGlyphs.js';

const createEqualsSign = (left) => [25, 32].map((top) => createGlyph(left, 14, { top, height: 3 }));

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

test('restores and flags a decimal point that every model omitted', async () => {
  const glyphs = [...createDigits(0, 2), createPoint(32), ...createDigits(38, 1)];

  assert.equal(await recognizeText(glyphs, { fast: ['১২৮@96'], best: ['১২৮@96'] }), '১২.৮?');
});

test('accepts a kerned decimal point on which both models agree after a first pass without it', async () => {
  const glyphs = [createGlyph(0, 22), createPoint(20), ...createDigits(25, 2)];

  assert.equal(await recognizeText(glyphs, { fast: ['৮২৫@96', '৮.২৫@85'], best: ['৮.২৫@85'] }), '৮.২৫');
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

test('flags a number whose glyphs include a space', async () => {
  const glyphs = [...createDigits(0, 2), ...createDigits(45, 2)];

  assert.equal(await recognizeText(glyphs, { fast: ['২৮৩৫@96'], best: ['২৮ ৩৫@96'] }), '২৮৩৫?');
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

test('flags a serial number', async () => {
  assert.equal(await recognizeText(createDigits(0, 7), { fast: ['৫৮৩০৪১৭@96'], best: ['৫৮৩০৪১৭@96'] }), '৫৮৩০৪১৭?');
});

test('flags a Bangla number with a gap of half a letter', async () => {
  const glyphs = [...createDigits(0, 4), ...createDigits(73, 1)];

  assert.equal(await recognizeText(glyphs, { fast: ['৭৪৩১৪@96'], best: ['৭৪৩১৪@96'] }), '৭৪৩১৪?');
});

test('accepts a Latin number with a gap of half a letter', async () => {
  const glyphs = [...createDigits(0, 1), ...createDigits(25, 2)];

  assert.equal(await recognizeText(glyphs, { fast: ['114@96'], english: ['114@96'] }), '114');
});

for (const text of ['৪.২০০', '৬০.০০০', '৮.৫৭৫/-', '২.৩৫,০০০']) {
  test(`flags ${text}, whose point may be a comma`, async () => {
    assert.equal(await recognizeText(createDigits(0, 3), { fast: [`${text}@96`], best: [`${text}@96`] }), `${text}?`);
  });
}

for (const text of ['৮.২৫০', '০.৫০০', '১.২০০০', '৫০,০০০.০০']) {
  test(`accepts the decimal point of ${text}`, async () => {
    assert.equal(await recognizeText(createDigits(0, 3), { fast: [`${text}@96`], best: [`${text}@96`] }), text);
  });
}

test('detects an equals sign by its shape, and recognises the text on each side separately', async () => {
  const glyphs = [createGlyph(0, 40), ...createEqualsSign(48), ...createDigits(70, 2)];

  assert.equal(await recognizeText(glyphs, { fast: ['দাগ@96', '৮৪@96'], best: ['৮৪@96'] }), 'দাগ = ৮৪');
});

test('keeps the equals sign that ends a sum in its word', async () => {
  const glyphs = [...createDigits(0, 4), ...createEqualsSign(65)];

  assert.equal(await recognizeText(glyphs, { fast: ['৫০০/-@96'], best: ['৫০০/-@96'] }), '৫০০/-');
});
