import { convertToLatinDigits } from './numerals.js';

const LEGACY_KHANDA_TA = /\u09a4\u09cd\u200d/g; // ত + hasanta + ZWJ, the old encoding of ৎ
const ZERO_WIDTH_JOINERS = /\u200c|\u200d/g; // the ZWNJ in ওয়াক্‌ফ
const WHITESPACE_RUN = /\s+/g; // two spaces, or a line break

/** Returns the form of text used for search and matching. Displayed text is never normalized. */
export function normalizeText(text) {
  const canonicalText = text.replace(LEGACY_KHANDA_TA, 'ৎ').replace(ZERO_WIDTH_JOINERS, '').normalize('NFC');
  return convertToLatinDigits(canonicalText).toLowerCase().replace(WHITESPACE_RUN, ' ').trim();
}
