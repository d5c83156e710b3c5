import { readQuantities } from './readQuantities.js';
import { tokenizeAmount } from './tokenizeAmount.js';

const COUNTED_NOUN = /(টি|খানা)?\s*(ফর্দ|পাতা|পৃষ্ঠা).*/; // " ফর্দে লিখিত" in পাঁচ ফর্দে লিখিত

/** Parses a number of sheets, such as ৫ (পাঁচ) ফর্দে. Returns null unless the text gives exactly one whole number. */
export function parseSheetCount(text) {
  const values = readQuantities(tokenizeAmount(text.replace(COUNTED_NOUN, ''))).map((quantity) => quantity.value);
  const distinctValues = [...new Set(values.filter((value) => value !== null))];
  return distinctValues.length === 1 && Number.isInteger(distinctValues[0]) ? distinctValues[0] : null;
}
