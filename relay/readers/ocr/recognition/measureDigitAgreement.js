import { max, min, rollup } from 'd3-array';
import { TWO_DIGITS } from './digitPatterns.js';
import { replaceLatinHomoglyphs } from './replaceLatinHomoglyphs.js';

/** A weaker hypothesis is noise, not a second interpretation of a digit's shape. */
const MIN_CONFLICT_CONFIDENCE = 50;

const NON_DIGIT = /\P{Nd}/gu; // the point of ১২.৫

const extractDigits = (text) => replaceLatinHomoglyphs(text.replace(NON_DIGIT, ''));
const getMaxConfidence = (hypotheses) => max(hypotheses, (hypothesis) => hypothesis.confidence);

/**
 * Returns `{ hasConflict, minModelConfidence }` over the hypotheses for a number whose selected text is text. Returns
 * undefined where text has fewer than two digits.
 */
export function measureDigitAgreement(text, hypotheses) {
  if (!TWO_DIGITS.test(text)) return undefined;
  const isConflicting = (hypothesis) =>
    hypothesis.confidence >= MIN_CONFLICT_CONFIDENCE && extractDigits(hypothesis.text) !== extractDigits(text);
  const confidenceByModel = rollup(hypotheses, getMaxConfidence, (hypothesis) => hypothesis.modelName);
  return { hasConflict: hypotheses.some(isConflicting), minModelConfidence: min(confidenceByModel.values()) };
}
