import { normalizeText } from '../../textNormalization.js';

const NUMBER_LABEL = /নং|নম্বর|\([^\d)]*\)/g; // নং, or a repetition in words such as (দুইশত বাষট্টি)
const EDGE_PUNCTUATION = /^[\s:ঃ.,।-]+|[\s:ঃ.,।-]+$/g; // the ":- " of ":- 262"
const SPACED_SLASH = / ?\/ ?/g; // the " / " of 70 / 1
const LEADING_ZEROS = /^0+(?=\d)/; // the 0 of 0262
const IDENTIFIER = /^[1-9]\d{0,7}(?:[/-](?:\d{1,8}|[ক-হ]))*$/; // 262, 70/1, 2348/07 or 115/ক

/** Returns a deed, dag, khatian or J.L. number in Latin digits, without its label and leading zeros. */
export function normalizeIdentifier(text) {
  return normalizeText(text)
    .replace(NUMBER_LABEL, '')
    .replace(EDGE_PUNCTUATION, '')
    .replace(SPACED_SLASH, '/')
    .replace(LEADING_ZEROS, '');
}

/** As normalizeIdentifier, but returns null unless the text is exactly one well-formed number. */
export function parseIdentifier(text) {
  const identifier = normalizeIdentifier(text);
  return IDENTIFIER.test(identifier) ? identifier : null;
}
