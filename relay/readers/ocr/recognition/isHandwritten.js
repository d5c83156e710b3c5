import { getHeight } from '../imaging/box.js';
import { LETTER_HEIGHT_PIXELS } from '../imaging/letterHeight.js';
import { DIGIT } from './digitPatterns.js';

const MIN_COLORED_PRINT_CONFIDENCE = 90;
const MAX_PRINTED_DIGIT_HEIGHT_PIXELS = 1.4 * LETTER_HEIGHT_PIXELS;
const MAX_BASELINE_OFFSET_IN_LETTERS = 0.3;

/** A lower glyph is punctuation. */
const MIN_GLYPH_HEIGHT_IN_LETTERS = 0.5;

/** A model can misread a handwritten digit with high confidence, so a number is judged by colour, size and baseline. */
export function isHandwritten({ text, confidence, glyphs }, letterHeight) {
  const letters = glyphs.filter((glyph) => getHeight(glyph) >= MIN_GLYPH_HEIGHT_IN_LETTERS * letterHeight);
  const isColored = letters.some((glyph) => glyph.isColored);
  if (!DIGIT.test(text)) return isColored && confidence < MIN_COLORED_PRINT_CONFIDENCE;

  const baselineY = 2 * letterHeight;
  const isOversized = letters.every((glyph) => getHeight(glyph) > MAX_PRINTED_DIGIT_HEIGHT_PIXELS);
  const isOffBaseline = letters.every(
    (glyph) => Math.abs(glyph.bottom - baselineY) > MAX_BASELINE_OFFSET_IN_LETTERS * letterHeight,
  );
  return isColored || isOversized || isOffBaseline;
}
