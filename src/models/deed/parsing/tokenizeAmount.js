import { findVocabularyToken } from './amountVocabulary.js';
import { distributeScales } from './distributeScales.js';
import { foldSpelling } from './foldSpelling.js';

export const NUMBER_WORD_TYPES = ['cardinal', 'modifier', 'scale', 'point'];

const JOINABLE_TYPES = [...NUMBER_WORD_TYPES, 'unit'];
const MAX_JOINED_WORD_LENGTH = 48;
const TEXT_BY_NUMBER_SIGN = { '½': ' 1/2', '¼': ' 1/4', '¾': ' 3/4', '⅓': ' 1/3', '⅔': ' 2/3', '⁄': '/', '·': '.' };

const NUMBER_SIGN = /[½¼¾⅓⅔⁄·]/g; // the ½ of 4½, or the raised point of ·33
const TWO_WORD_UNIT_START = /(বর্গ|স্কয়ার|সাহি|সাই)[ -]/g; // "বর্গ " in বর্গ ফুট
const SPLIT_APPROXIMATION = /কম[ /-](?=বেস)/g; // the কম- of কম-বেশি
const WORDED_POINT = / ?দসমিক ?(?=\d)/g; // " দশমিক " in 6 দশমিক 5
const MIXED_FRACTION_SEPARATOR = /(?<=\d)(?:-| পুর্ন )(?=\d+\/\d)/g; // the hyphen of 4-1/2, or the পূর্ণ of 4 পূর্ণ 1/2
const ZERO_PAISA = /(?<=\d)[/=।]00(?![\d,])/g; // the /00 of 5,000/00

const FRACTION = /(?:\d+ )?\d+ ?\/ ?\d+/; // 04 1/2
// A numeral takes in any sign between its digits, so that 6।50 and 5-6 are malformed and are not read as 50 and 6.
const NUMERAL = /\.?\d+(?:[.,।'’•∙:ঃ–-]\d+|, \d{2,3}(?![\d.]))*/; // 12,50,000 or .0525
const WORD = /[\u0981\u0982\u0985-\u09e3]+|[a-z]+/; // শতাংশ
const SIGN = /[()[\]{}%?*_+×…²³\u2150-\u215e\u09f4-\u09f9]/; // a bracket, a mark for unread text, ⅛, or the ana sign ৶
const TYPED_ANA_SIGN = /(?<=\d ?)(?:[।|]{2}|॥)|(?<=\d)।(?=.)/; // the ।। of 6।। শতক, but not the full stop of "500।"
const DOUBTFUL_POINT = /(?<=^|[ (])(?:\.(?= \d)|[,।'‘’•∙](?=\d))/; // the point of ". 5", or the comma of ",5"
const LEXEME = new RegExp(
  [FRACTION, NUMERAL, WORD, SIGN, TYPED_ANA_SIGN, DOUBTFUL_POINT].map((pattern) => pattern.source).join('|'),
  'g',
);
const DIGIT = /\d/; // 7

/** Returns folded text in which each notation of a number or a unit has one form. */
function normalizeNotation(text) {
  return foldSpelling(text.replace(NUMBER_SIGN, (sign) => TEXT_BY_NUMBER_SIGN[sign]))
    .replace(TWO_WORD_UNIT_START, '$1')
    .replace(SPLIT_APPROXIMATION, 'কম')
    .replace(WORDED_POINT, '.')
    .replace(MIXED_FRACTION_SEPARATOR, ' ')
    .replace(ZERO_PAISA, '');
}

/** Splits দুইশতবাষট্টি into its words. Returns null unless the vocabulary covers every letter. */
function splitJoinedWord(word) {
  const wholeToken = findVocabularyToken(word);
  if (wholeToken) return [{ ...wholeToken, text: word }];
  if (word.length > MAX_JOINED_WORD_LENGTH) return null;

  for (let length = word.length - 1; length > 0; length -= 1) {
    const text = word.slice(0, length);
    const token = findVocabularyToken(text);
    const remainingTokens = token && JOINABLE_TYPES.includes(token.type) && splitJoinedWord(word.slice(length));
    if (remainingTokens) return [{ ...token, text }, ...remainingTokens];
  }
  return null;
}

/**
 * Splits the text of an amount into tokens. A token's text is folded, with Latin digits. Its type is 'digits',
 * 'unknown', or a type of amountVocabulary.js. Punctuation that carries no meaning, such as /-, gives no token.
 * @returns {{ type: string, text: string, value?: number, unit?: string }[]}
 */
export function tokenizeAmount(text) {
  const lexemes = normalizeNotation(text).match(LEXEME) ?? [];
  const tokens = lexemes.flatMap((lexeme) => {
    if (DIGIT.test(lexeme)) return { type: 'digits', text: lexeme };
    return splitJoinedWord(lexeme) ?? { type: 'unknown', text: lexeme };
  });
  return distributeScales(tokens);
}
