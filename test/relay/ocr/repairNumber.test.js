import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fillBox } from '../../../relay/readers/ocr/imaging/plane.js';
import { repairNumber } from '../../../relay/readers/ocr/recognition/repairNumber.js';
import { createDigits, createGlyph, createPoint, drawSegmentImage } from './syntheticGlyphs.js';
import { createBox } from './syntheticPages.js';

const LEFT_NOTCH = createBox(0, 27, 5, 4);
const RIGHT_NOTCH = createBox(10, 27, 5, 4);
const UPPER_RIGHT_CORNER = createBox(3, 20, 12, 9);

const repairText = (text, glyphs) => repairNumber(text, glyphs, drawSegmentImage(glyphs));

/** Repairs a number of two solid digits, with blankBoxes erased from the first. */
function repairNotchedDigit(text, blankBoxes) {
  const glyphs = createDigits(0, 2);
  const segmentImage = drawSegmentImage(glyphs);
  for (const box of blankBoxes) fillBox(segmentImage.plane, box, 0);
  return repairNumber(text, glyphs, segmentImage);
}

test('restores a point that kerning has moved under the edge of a digit', () => {
  assert.equal(repairText('৮২৫', [createGlyph(0, 22), createPoint(20), ...createDigits(25, 2)]), '৮.২৫');
});

test('restores a point that blur has joined to a digit', () => {
  const glyphs = [createGlyph(0, 21), createGlyph(23, 15)];
  const segmentImage = drawSegmentImage([createGlyph(0, 15), createPoint(17), createGlyph(23, 15)]);
  fillBox(segmentImage.plane, createBox(15, 37, 2, 2), 90);

  assert.equal(repairNumber('৭৫', glyphs, segmentImage), '৭.৫');
});

test('does not read a dot inside a digit as a point', () => {
  assert.equal(repairText('৯৭', [createGlyph(0, 18), createPoint(10), createGlyph(20, 15)]), '৯৭');
});

test('does not read a comma as a point', () => {
  const comma = createGlyph(16, 4, { top: 37, height: 9 });

  assert.equal(repairText('৫১২', [createGlyph(0, 15), comma, ...createDigits(22, 2)]), '৫১২');
});

test('does not restore a point that may be a thousands separator', () => {
  assert.equal(repairText('৪২০০', [createGlyph(0, 15), createPoint(16), ...createDigits(22, 3)]), '৪২০০');
});

test('does not restore a point in a number with fewer digits than glyphs', () => {
  assert.equal(repairText('৯৭', [createGlyph(0, 15), createPoint(16), ...createDigits(22, 2)]), '৯৭');
});

for (const text of ['০৭', '৪৭', '৮৭']) {
  test(`reads ${text} as ৫৭ when its first glyph has a notch on the right only`, () => {
    assert.equal(repairNotchedDigit(text, [RIGHT_NOTCH]), '৫৭');
  });
}

for (const [description, text, blankBoxes] of [
  ['a ০ with no notch', '০৭', []],
  ['a ৪ with a notch on each side', '৪৭', [LEFT_NOTCH, RIGHT_NOTCH]],
  ['a ৮ with only a stem above its arm', '৮৭', [UPPER_RIGHT_CORNER]],
  ['a notched ৬, which the models do not output for ৫', '৬৭', [RIGHT_NOTCH]],
  ['a notched digit of a Latin number', '07', [RIGHT_NOTCH]],
]) {
  test(`keeps ${description}`, () => {
    assert.equal(repairNotchedDigit(text, blankBoxes), text);
  });
}
