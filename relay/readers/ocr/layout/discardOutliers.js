import { expandBox, getHorizontalGap, isCenterInside, uniteBoxes } from '../imaging/box.js';
import { LETTER_HEIGHT } from '../imaging/rectifyPage.js';

const MAX_DISTANCE_FROM_TEXT = 5 * LETTER_HEIGHT;
const MAX_NEIGHBOR_GAP = 3 * LETTER_HEIGHT;
const MAX_NEIGHBOR_OFFSET = 0.5 * LETTER_HEIGHT;
const MIN_NEIGHBOR_COUNT = 3;

function isNeighbor(glyph, other) {
  return (
    other !== glyph &&
    Math.abs(other.centerY - glyph.centerY) <= MAX_NEIGHBOR_OFFSET &&
    getHorizontalGap(glyph, other) <= MAX_NEIGHBOR_GAP
  );
}

/** Where the sheet could not be cropped, the pattern of a cloth leaves isolated shapes all around the text. */
export function discardOutliers(glyphs) {
  const words = glyphs.filter((glyph) => glyph.headlineY !== null && !glyph.isColored);
  const textBox = expandBox(uniteBoxes(words.length > 0 ? words : glyphs), MAX_DISTANCE_FROM_TEXT);
  return glyphs.filter(
    (glyph) =>
      glyph.headlineY !== null ||
      isCenterInside(glyph, textBox) ||
      glyphs.filter((other) => isNeighbor(glyph, other)).length >= MIN_NEIGHBOR_COUNT,
  );
}
