import { normalizeText } from '../../../../../src/models/textNormalization.js';
import { createWordKey, findExactMatch, isNameKey } from '../vocabulary/matchVocabulary.js';
import { JOINED_WORD_ENDINGS } from '../vocabulary/wordSpellings.js';
import { BREAK } from './token.js';

const SURVEY_INITIALS = ['এ', 'এস'];
const SIGNS_BY_TAG = {
  colon: [':', 'ঃ', '-', '–', '—', '='],
  comma: [',', ';'],
  fullStop: ['।', '৷', '|', '॥'],
  dot: ['.'],
  slash: ['/'],
  openBracket: ['(', '[', '{'],
  closeBracket: [')', ']', '}'],
  percent: ['%'],
};

const NUMBER = /(?:(?<![\p{L}\p{M}.])\.)?\p{Nd}+(?:[.,/-]\p{Nd}+)*(?:\/[ক-ঘ](?![\p{L}\p{M}]))?|[½¼¾]/u; // .০৫২৫, ৭০/১, ১১৫/ক
const LETTERS = /(?:(?!ঃ)[\p{L}\p{M}]|\u200c|\u200d)+/u; // নাম in নামঃ
const MONEY_SIGN = /\/[-=–—]|৳/u; // the /- of ৫০০/-
const LEXEME = new RegExp(`(${NUMBER.source})|(${LETTERS.source})|(${MONEY_SIGN.source})|\\S`, 'gu'); // each part of নং-১২
const MIXED_SCRIPTS = /[০-৯][0-9a-z]|[0-9a-z][০-৯]/i; // 8১৯
const WORD_BEFORE_DANDA = /([\p{L}\p{M}]+)[।৷|!]/u; // ঠিকান।
const LOCATED_PLACE = /^(.{4,})(স্থিত)$/; // বকুলতলাস্থিত
const JOINED_WORD = new RegExp(`^(.+?)((?:${JOINED_WORD_ENDINGS.join('|')}).*)$`); // দাগ and নং in দাগনং

function isVocabularyWord(text) {
  return findExactMatch(createWordKey(text)) !== null;
}

function splitJoinedWord(text) {
  if (LOCATED_PLACE.test(text) && !isVocabularyWord(text)) return LOCATED_PLACE.exec(text).slice(1);
  const parts = JOINED_WORD.exec(text)?.slice(1);
  const isKnown = (part) => SURVEY_INITIALS.includes(part) || isVocabularyWord(part);
  return parts?.every(isKnown) && !isKnown(text) ? parts : [text];
}

/** In some fonts OCR reads a final া as a danda. The vocabulary shows where: ঠিকান। is ঠিকানা. */
function restoreFinalVowel({ text, isUncertain }) {
  const isKnown = (word) => isVocabularyWord(word) || (isUncertain && isNameKey(createWordKey(word)));
  return text.replace(WORD_BEFORE_DANDA, (match, word) => (!isKnown(word) && isKnown(`${word}া`) ? `${word}া` : match));
}

function readLexemes([text, number, letters, moneySign]) {
  if (number) return [{ text, key: normalizeText(text), tags: ['number'] }];
  if (letters) return splitJoinedWord(text).map((part) => ({ text: part, key: createWordKey(part), tags: ['word'] }));
  if (moneySign) return [{ text, key: '', tags: ['moneySign'] }];
  const signTag = Object.keys(SIGNS_BY_TAG).find((tag) => SIGNS_BY_TAG[tag].includes(text));
  return signTag ? [{ text, key: '', tags: ['sign', signTag] }] : [];
}

/**
 * Splits a recognized word into numbers, runs of letters and signs: নং-১২৩, gives four tokens. Quotes and specks give
 * none.
 */
export function tokenizeWord(recognizedWord, breakBefore) {
  const word = MIXED_SCRIPTS.test(recognizedWord.text) ? { ...recognizedWord, isUncertain: true } : recognizedWord;
  return [...restoreFinalVowel(word).matchAll(LEXEME)].flatMap(readLexemes).map(({ text, key, tags }, index) => ({
    text,
    key,
    tags,
    caseEnding: '',
    words: [word],
    hasSpaceBefore: index === 0,
    breakBefore: index === 0 ? breakBefore : BREAK.none,
  }));
}
