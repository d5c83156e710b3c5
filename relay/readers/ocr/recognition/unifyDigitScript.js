const LATIN_NUMBER = /^\P{L}*\d\P{L}*$/u; // 12.50,
const BANGLA_DIGIT = /[০-৯]/; // ৭
export const DISTINCT_LATIN_DIGIT = /[1-7]/; // 5, which resembles no Bangla digit
const BANGLA_LOOKALIKE_NUMBER = /^\P{Nd}*([০৪৭]\P{Nd}*)+$/u; // ৪০,
const LOOKALIKE_DIGIT = /[089]/g; // 8, which resembles ৪

const BANGLA_DIGIT_BY_LOOKALIKE = { 0: '০', 8: '৪', 9: '৭' };

function respellLatinLookalike(word) {
  if (!LATIN_NUMBER.test(word.text) || DISTINCT_LATIN_DIGIT.test(word.text)) return word;
  return {
    ...word,
    text: word.text.replace(LOOKALIKE_DIGIT, (digit) => BANGLA_DIGIT_BY_LOOKALIKE[digit]),
    isUncertain: true,
  };
}

function doubtBanglaLookalike(word) {
  return BANGLA_LOOKALIKE_NUMBER.test(word.text) ? { ...word, isUncertain: true } : word;
}

/**
 * ৪০ and 80 look the same, so only the page's other numbers can tell them apart. A number that consists of such
 * lookalikes, and was read in the page's rarer script, becomes uncertain.
 */
export function unifyDigitScript(wordsByStrip) {
  const countWords = (pattern) => wordsByStrip.flat().filter((word) => pattern.test(word.text)).length;
  const latinCount = countWords(DISTINCT_LATIN_DIGIT);
  const banglaCount = countWords(BANGLA_DIGIT);
  if (banglaCount >= 2 * latinCount) return wordsByStrip.map((words) => words.map(respellLatinLookalike));
  return latinCount > banglaCount ? wordsByStrip.map((words) => words.map(doubtBanglaLookalike)) : wordsByStrip;
}
