import { normalizeText } from '../../textNormalization.js';

const FOLDED_LETTERS = { 'ী': 'ি', 'ূ': 'ু', ঈ: 'ই', ঊ: 'উ', ণ: 'ন', শ: 'স', ষ: 'স', ৎ: 'ত', 'ঁ': '' };

const FOLDABLE_LETTER = new RegExp(Object.keys(FOLDED_LETTERS).join('|'), 'g'); // the ণ of গণ্ডা
const WORD = /[\u0981\u0982\u0985-\u09e3a-z0-9]+/g; // মো and করিম in মোঃ করিম; the visarga counts as punctuation

/** As normalizeText, and merges the letters that sound alike and that writers interchange: গণ্ডা equals গন্ডা. */
export function foldSpelling(text) {
  return normalizeText(text).replace(FOLDABLE_LETTER, (letter) => FOLDED_LETTERS[letter]);
}

export function listFoldedWords(text) {
  return foldSpelling(text).match(WORD) ?? [];
}

/** As foldSpelling, without spaces and punctuation: আর. এস. equals আরএস. */
export function createMatchKey(text) {
  return listFoldedWords(text).join('');
}
