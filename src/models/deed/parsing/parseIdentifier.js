import { normalizeText } from '../../textNormalization.js';
import { isNumberToken, readQuantities } from './readQuantities.js';
import { tokenizeAmount } from './tokenizeAmount.js';

const BRACKETED_LETTER = / ?\(([ক-হ])\)/g; // the (ক) of 115 (ক), which is 115/ক
const NUMBER_LABEL = /নং|নম্বর|\([^\d)]*\)/g; // নং, or a repetition in words such as (দুইশত বাষট্টি)
const BRACKETED_TEXT = /\((?!(?:[ক-হ]|অংশ|আংশিক)\))[^)]*\)/g; // (বাতিল), but neither (ক) nor (অংশ)
const INCOMPLETE_MARK = /\?|\.\.|…|অস্পষ্ট|বাটা/; // the ... of 26..., or the বাটা of a plot split from the number
const EDGE_PUNCTUATION = /^[\s:ঃ.,।-]+|[\s:ঃ.,।-]+$/g; // the ":- " of ":- 262"
const SPACED_SLASH = / ?\/ ?/g; // the " / " of 70 / 1
const LEADING_ZEROS = /^0+(?=\d)/; // the 0 of 0262
const IDENTIFIER = /^[1-9]\d{0,7}(?:[/-](?:\d{1,8}|[ক-হ]))*$/; // 262, 70/1, 2348/07 or 115/ক

/** Returns a deed, dag, khatian or J.L. number in Latin digits, without its label and leading zeros. */
export function normalizeIdentifier(text) {
  return normalizeText(text)
    .replace(BRACKETED_LETTER, '/$1')
    .replace(NUMBER_LABEL, ' ')
    .replace(EDGE_PUNCTUATION, '')
    .replace(SPACED_SLASH, '/')
    .replace(LEADING_ZEROS, '');
}

/** True for ২৬২ (দুইশত তেষট্টি). */
function isContradictedByWords(identifier, text) {
  const words = readQuantities(tokenizeAmount(text)).filter(({ notation }) => notation === 'words');
  return words.length === 1 && words[0].value !== null && words[0].value !== Number.parseInt(identifier, 10);
}

/** A bracket that does not repeat the number may change it: ২৬২ (বাতিল), ২৬২ (সি.এস), or 262 (A). */
function hasBracketedRemark(text) {
  const bracketedTexts = text.match(BRACKETED_TEXT) ?? [];
  return bracketedTexts.some((bracketedText) => !tokenizeAmount(bracketedText).some(isNumberToken));
}

/** As normalizeIdentifier, but returns null unless the text is exactly one well-formed number. */
export function parseIdentifier(text) {
  const identifier = normalizeIdentifier(text);
  if (!IDENTIFIER.test(identifier) || INCOMPLETE_MARK.test(text) || hasBracketedRemark(text)) return null;
  return isContradictedByWords(identifier, text) ? null : identifier;
}
