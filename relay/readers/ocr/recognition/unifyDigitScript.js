import { UNAMBIGUOUS_LATIN_DIGIT } from './digitPatterns.js';
import { replaceLatinHomoglyphs } from './replaceLatinHomoglyphs.js';

/** With this many Bangla numbers for each Latin one, a page's digits are taken to be Bangla. */
const MIN_BANGLA_TO_LATIN_RATIO = 2;

const LATIN_NUMBER = /^\P{L}*\d\P{L}*$/u; // 12.50,
const BANGLA_DIGIT = /[০-৯]/; // ৭
const BANGLA_HOMOGLYPH_NUMBER = /^\P{Nd}*([০৪৭]\P{Nd}*)+$/u; // ৪০,

function convertToBanglaDigits(word) {
  if (!LATIN_NUMBER.test(word.text) || UNAMBIGUOUS_LATIN_DIGIT.test(word.text)) return word;
  return { ...word, text: replaceLatinHomoglyphs(word.text), isUncertain: true };
}

function flagBanglaHomoglyphs(word) {
  return BANGLA_HOMOGLYPH_NUMBER.test(word.text) ? { ...word, isUncertain: true } : word;
}

/**
 * ৪০ and 80 are homoglyphs, so only the page's other numbers distinguish them. A number that consists of homoglyphs,
 * and was recognised in the page's minority script, becomes uncertain.
 */
export function unifyDigitScript(wordsBySegment) {
  const pageWords = wordsBySegment.flat();
  const latinCount = pageWords.filter((word) => UNAMBIGUOUS_LATIN_DIGIT.test(word.text)).length;
  const banglaCount = pageWords.filter((word) => BANGLA_DIGIT.test(word.text)).length;
  if (banglaCount >= MIN_BANGLA_TO_LATIN_RATIO * latinCount) {
    return wordsBySegment.map((words) => words.map(convertToBanglaDigits));
  }
  if (latinCount > banglaCount) return wordsBySegment.map((words) => words.map(flagBanglaHomoglyphs));
  return wordsBySegment;
}
