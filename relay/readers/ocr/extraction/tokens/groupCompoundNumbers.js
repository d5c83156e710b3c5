import { createWordKey, listWordKeys } from '../vocabulary/matchVocabulary.js';
import { hasTag, isContinuation, isNominative, mergeTokens, replaceGroups } from './token.js';

const SUBDIVISION_KEY = createWordKey('বাটা');
const SUFFIX_LETTERS = [...'কখগঘ'];
const RANGE_KEYS = listWordKeys('হইতে, হতে, থেকে');

/** Numbers further apart are not the ends of a range: "খতিয়ান ৩২৭ হইতে ৯৫৬ দাগে". */
const MAX_RANGE_LENGTH = 50;

function isRange(first, word, last) {
  const rangeLength = Number(last.key) - Number(first.key);
  return RANGE_KEYS.includes(word.key) && rangeLength > 0 && rangeLength <= MAX_RANGE_LENGTH;
}

/** True for "৯৫৬ (ক) দাগে" and "৯৫৬ (ক),", where (ক) begins no item of a list. */
function isBracketedSuffix(token, next) {
  const isEndOfNumber = hasTag(next, 'comma', 'numberSign') || (hasTag(next, 'dag', 'khatian') && !isNominative(next));
  return hasTag(token, 'itemNumber') && SUFFIX_LETTERS.includes(token.key) && isEndOfNumber;
}

function listCompoundParts([first, second, third]) {
  if (!hasTag(first, 'number') || ![second, third].every(isContinuation)) return [];
  if (isBracketedSuffix(second, third)) return [first, second];
  const hasSuffix = second.text === '-' && SUFFIX_LETTERS.includes(third.key);
  const isPair = hasTag(third, 'number') && (second.key === SUBDIVISION_KEY || isRange(first, second, third));
  return hasSuffix || isPair ? [first, second, third] : [];
}

function readCompoundNumber(tokens, startIndex) {
  const parts = listCompoundParts(tokens.slice(startIndex, startIndex + 3));
  if (parts.length === 0) return null;
  return { token: mergeTokens(parts, ['number', 'compoundNumber']), endIndex: startIndex + parts.length };
}

/** Merges "৯৫৬ বাটা ২", "৯৫৬-ক" and "৯৫৬ হইতে ৯৫৯" into one token each, so that no part is reported alone. */
export function groupCompoundNumbers(tokens) {
  return replaceGroups(tokens, readCompoundNumber);
}
