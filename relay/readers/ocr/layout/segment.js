import { sort, sum } from 'd3-array';
import { getBoundingBox, getHeight, getHorizontalGap } from '../imaging/box.js';
import { LETTER_HEIGHT_PIXELS } from '../imaging/letterHeight.js';

/**
 * A Segment is a part of a text line with no wide gap. Its box bounds its `letters`, which are Glyphs from left to
 * right. Its `marks` are the smaller Glyphs: dots, dashes and detached vowel signs.
 * @typedef {import('../imaging/box.js').Box & { letters: object[], marks: object[] }} Segment
 */

/** A line on curled paper bends, so its vertical position is measured over only this many letters. */
export const LOCAL_LETTER_COUNT = 4;

/** A smaller glyph is a mark. */
const MIN_LETTER_HEIGHT_PIXELS = 0.5 * LETTER_HEIGHT_PIXELS;
const MIN_LETTER_AREA_PIXELS = 25;

export const isLetter = (glyph) => getHeight(glyph) >= MIN_LETTER_HEIGHT_PIXELS && glyph.area >= MIN_LETTER_AREA_PIXELS;

export function createSegment(letters) {
  return { ...getBoundingBox(letters), letters: sort(letters, (letter) => letter.left), marks: [] };
}

export function calculateCentroidY(glyphs) {
  return sum(glyphs, (glyph) => glyph.centroidY * glyph.area) / sum(glyphs, (glyph) => glyph.area);
}

/** Returns the centroid of the segment's letters that are nearest to box. */
export function calculateLocalCentroidY(segment, box) {
  const lettersByDistance = sort(segment.letters, (letter) => getHorizontalGap(letter, box));
  return calculateCentroidY(lettersByDistance.slice(0, LOCAL_LETTER_COUNT));
}

export function measureVerticalOffset(first, second) {
  return Math.abs(calculateLocalCentroidY(first, second) - calculateLocalCentroidY(second, first));
}
