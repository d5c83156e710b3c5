import { getBoxArea, getLongSide, getShortSide } from '../imaging/box.js';

const MIN_DOT_SIZE_IN_LETTERS = 0.12;
const MAX_DOT_SIZE_IN_LETTERS = 0.35;
const MAX_DOT_ASPECT_RATIO = 1.5;
const MIN_DOT_FILL_RATIO = 0.65;

/** Tells whether glyph is small, round and solid, as a point is and a comma or a broken stroke is not. */
export function isDot(glyph, letterHeight) {
  const size = getLongSide(glyph);
  return (
    size >= MIN_DOT_SIZE_IN_LETTERS * letterHeight &&
    size <= MAX_DOT_SIZE_IN_LETTERS * letterHeight &&
    size <= MAX_DOT_ASPECT_RATIO * getShortSide(glyph) &&
    glyph.area >= MIN_DOT_FILL_RATIO * getBoxArea(glyph)
  );
}
