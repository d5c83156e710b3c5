import { normalizeText } from '../../../../../src/models/textNormalization.js';
import { BREAK, hasTag, includesTag, isContinuation, mergeTokens, replaceGroups } from './token.js';
import { findRunEnd } from './tokenRanges.js';

const FILLER_TAGS = ['dateWord', 'dateLabel', 'comma', 'colon', 'slash', 'dot', 'numberWord'];

export const NUMERIC_DATE = /^\d{1,2}([./-])\d{1,2}\1(?:\d{2}|\d{4})$/; // 09/02/2013
const WORDED_DATE = /^(?:\d{1,2} month \d{4}|\d{4} \d{1,2} month|\d{4} month \d{1,2})$/; // 17 month 1385
export const BANGLA_YEAR = /(?:^|\D)1[2-4]\d\d(?:\D|$)/; // the 1385 of 17মাঘ1385
const COUNTED_DATE = /^\d{1,2}দিবস\d{1,2}মাস\d{4}$/; // the key of ৭ দিবস ৬ মাস ২০০৮

function isInSameLineOrCell(token) {
  return isContinuation(token) || (token.breakBefore === BREAK.column && !token.tableRow);
}

function findNextPart(tokens, index) {
  return findRunEnd(tokens, index + 1, (token) => hasTag(token, ...FILLER_TAGS));
}

function readDate(tokens, startIndex) {
  const token = tokens[startIndex];
  if (!hasTag(token, 'number')) return null;
  if (NUMERIC_DATE.test(token.key)) return { token: { ...token, tags: ['date'] }, endIndex: startIndex + 1 };

  const middleIndex = findNextPart(tokens, startIndex);
  const lastIndex = findNextPart(tokens, middleIndex);
  if (lastIndex >= tokens.length || !tokens.slice(startIndex + 1, lastIndex + 1).every(isInSameLineOrCell)) return null;

  // In "দলিল নং ১৯৮৪ তারিখ: ১৫ মার্চ", the first number is not the year.
  if (includesTag(tokens.slice(startIndex, middleIndex), 'dateLabel') && !hasTag(tokens[startIndex + 1], 'dateWord')) {
    return null;
  }

  const parts = [token, tokens[middleIndex], tokens[lastIndex]];
  const pattern = parts.map((part) => (hasTag(part, 'month') ? 'month' : part.key)).join(' ');
  const date = mergeTokens(tokens.slice(startIndex, lastIndex + 1), ['date']);
  const isSpacedDate = NUMERIC_DATE.test(normalizeText(date.text).replaceAll(' ', ''));
  // With its day lost, a year must not join the day and month of the other calendar.
  const isOneCalendar = includesTag(parts, 'banglaMonth') === BANGLA_YEAR.test(pattern);
  const isDate = isSpacedDate || (WORDED_DATE.test(pattern) && isOneCalendar) || COUNTED_DATE.test(date.key);
  return isDate ? { token: date, endIndex: lastIndex + 1 } : null;
}

/** Merges each date of either calendar into one token with the tag 'date'. */
export function groupDates(tokens) {
  return replaceGroups(tokens, readDate);
}
