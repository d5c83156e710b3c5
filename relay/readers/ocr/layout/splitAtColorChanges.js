import { least } from 'd3-array';
import { getBoundingBox, getHorizontalGap } from '../imaging/box.js';
import { LETTER_HEIGHT_PIXELS } from '../imaging/letterHeight.js';
import { createSegment } from './segment.js';

const MIN_SPACE_WIDTH_PIXELS = 0.3 * LETTER_HEIGHT_PIXELS;

function isColorBoundary(previousLetters, letter) {
  return (
    previousLetters.at(-1).isColored !== letter.isColored &&
    letter.left - getBoundingBox(previousLetters).right >= MIN_SPACE_WIDTH_PIXELS
  );
}

/** Splits a segment at each space where its colour changes, so that a value filled in by pen gets its own scale. */
export function splitAtColorChanges(segment) {
  const letterGroups = [];
  for (const letter of segment.letters) {
    if (letterGroups.length === 0 || isColorBoundary(letterGroups.at(-1), letter)) letterGroups.push([]);
    letterGroups.at(-1).push(letter);
  }
  const parts = letterGroups.map(createSegment);
  for (const mark of segment.marks) least(parts, (part) => getHorizontalGap(part, mark)).marks.push(mark);
  return parts;
}
