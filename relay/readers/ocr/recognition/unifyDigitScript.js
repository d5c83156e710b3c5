const LATIN_NUMBER = /^\P{L}*\d\P{L}*$/u; // 12.50,
const BANGLA_DIGIT = /[০-৯]/; // ৭
export const DISTINCT_LATIN_DIGIT = /[1-7]/; // 5, which resembles no Bangla digit
const LOOKALIKE_DIGIT = /[089]/g; // 8, which resembles ৪

const BANGLA_DIGIT_BY_LOOKALIKE = { 0: '০', 8: '৪', 9: '৭' };

/**
 * ৪০ and 80 look the same, so only the page can tell them apart. Where a page's numbers are mostly Bangla, a number
 * read as Latin lookalikes alone is respelled in Bangla and marked uncertain.
 */
export function unifyDigitScript(wordsByStrip) {
  const countWords = (pattern) => wordsByStrip.flat().filter((word) => pattern.test(word.text)).length;
  if (countWords(DISTINCT_LATIN_DIGIT) > countWords(BANGLA_DIGIT) / 2) return wordsByStrip;

  function respellWord(word) {
    if (!LATIN_NUMBER.test(word.text) || DISTINCT_LATIN_DIGIT.test(word.text)) return word;
    return {
      ...word,
      text: word.text.replace(LOOKALIKE_DIGIT, (digit) => BANGLA_DIGIT_BY_LOOKALIKE[digit]),
      isUncertain: true,
    };
  }
  return wordsByStrip.map((words) => words.map(respellWord));
}
