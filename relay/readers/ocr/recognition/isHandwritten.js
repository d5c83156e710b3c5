import { getHeight } from '../imaging/box.js';
import { LETTER_HEIGHT } from '../imaging/rectifyPage.js';

const DIGIT = /\p{Nd}/u; // ৭ or 7
const MIN_COLORED_PRINT_CONFIDENCE = 90;
const MAX_PRINTED_DIGIT_HEIGHT = 1.4 * LETTER_HEIGHT;
const MAX_BASELINE_OFFSET_IN_LETTERS = 0.3;

/** A model can misread a handwritten digit confidently, so a number's colour, size and baseline decide. */
export function isHandwritten({ text, confidence, glyphs }, letterHeight) {
  const letters = glyphs.filter((glyph) => getHeight(glyph) >= letterHeight / 2);
  const isColored = letters.some((glyph) => glyph.isColored);
  if (!DIGIT.test(text)) return isColored && confidence < MIN_COLORED_PRINT_CONFIDENCE;

  const isOversized = letters.every((glyph) => getHeight(glyph) > MAX_PRINTED_DIGIT_HEIGHT);
  const isOffBaseline = letters.every(
    (glyph) => Math.abs(glyph.bottom - 2 * letterHeight) > MAX_BASELINE_OFFSET_IN_LETTERS * letterHeight,
  );
  return isColored || isOversized || isOffBaseline;
}
