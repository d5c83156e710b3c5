import { convertToLatinDigits } from './numerals.js';

/** Sequences from old keyboards and Bijoy converters that look like one character, and that NFC leaves apart. */
const CHARACTER_BY_LEGACY_SEQUENCE = { '\u09a4\u09cd\u200d': 'ৎ', '\u0985\u09be': 'আ', '\u09be\u09c7': 'ো' };

const LEGACY_SEQUENCE = new RegExp(Object.keys(CHARACTER_BY_LEGACY_SEQUENCE).join('|'), 'g'); // অ + া
const INVISIBLE_CHARACTER = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g; // a ZWNJ, or a pasted direction mark
const WHITESPACE_RUN = /\s+/g; // two spaces, or a line break

/** Returns the form of text used for search and matching. Displayed text is never normalized. */
export function normalizeText(text) {
  const canonicalText = text
    .replace(LEGACY_SEQUENCE, (sequence) => CHARACTER_BY_LEGACY_SEQUENCE[sequence])
    .replace(INVISIBLE_CHARACTER, '')
    .normalize('NFC');
  return convertToLatinDigits(canonicalText).toLowerCase().replace(WHITESPACE_RUN, ' ').trim();
}
