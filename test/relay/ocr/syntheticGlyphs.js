import { range } from 'd3-array';
import { getBoundingBox } from '../../../relay/readers/ocr/imaging/box.js';
import { createPlane, fillBox } from '../../../relay/readers/ocr/imaging/plane.js';
import { createBox } from './syntheticPages.js';

/** A narrower glyph is one solid stroke. A wider one fills a third of its box. */
const MAX_STROKE_WIDTH_PIXELS = 5;

/** Returns a glyph on a SegmentImage whose letters are 20 pixels high, with the baseline at y = 40. */
export function createGlyph(left, width, { top = 20, height = 20, ...overrides } = {}) {
  const box = createBox(left, top, width, height);
  const area = width <= MAX_STROKE_WIDTH_PIXELS ? width * height : (width * height) / 3;
  return { ...box, pageBox: box, area, hasHeadline: false, isColored: false, isOccluded: false, ...overrides };
}

export const createWordGlyph = (left, width) => createGlyph(left, width, { hasHeadline: true });

export const createPoint = (left) => createGlyph(left, 4, { top: 36, height: 4 });

export function createDigits(left, digitCount, overrides) {
  return range(digitCount).map((index) => createGlyph(left + 16 * index, 15, overrides));
}

/** Returns a SegmentImage on which each of glyphs is a solid box. */
export function drawSegmentImage(glyphs) {
  const plane = createPlane(getBoundingBox(glyphs).right, 60);
  for (const glyph of glyphs) fillBox(plane, glyph, 255);
  return { plane, letterHeight: 20, glyphs };
}
