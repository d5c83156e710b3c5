import { skipOptionalTag, skipQuantity } from './skipQuantity.js';
import {
  findByTag,
  hasTag,
  includesTag,
  isContinuation,
  isNominative,
  isUnreadWord,
  listWordsAsUncertain,
  mergeTokens,
  replaceGroups,
} from './token.js';
import { findIndexBefore, skipTags } from './tokenRanges.js';

/** As many as in "। জমির পরিমাণ (" before কথায়. */
const MAX_TOKEN_COUNT_BEFORE_WORDS = 4;

const ROUND_GROUPED_NUMBER = /^\d{1,2}(?:,\d\d)*,\d00(?:\.00)?$/; // 12,50,000

function getAmountKind(tokens) {
  if (includesTag(tokens, 'moneyUnit', 'moneySign')) return 'money';
  const unit = findByTag(tokens, 'unit');
  if (unit) return hasTag(unit, 'shareUnit') ? 'shareAmount' : 'area';
  return ROUND_GROUPED_NUMBER.test(tokens[0]?.key) ? 'money' : null;
}

/** Returns where the amount may go on: after "। কথায়:", after বা, or at once, as in ১ একর ২০ শতক. */
function findNextQuantity(tokens, index) {
  const labelIndex = skipTags(tokens, index, 'sign', 'price', 'quantity', 'land');
  if (hasTag(tokens[labelIndex], 'inWords') && labelIndex - index <= MAX_TOKEN_COUNT_BEFORE_WORDS) {
    return skipTags(tokens, labelIndex + 1, 'sign', 'sumPrefix');
  }
  if (tokens[index]?.text === '=') return index + 1;
  return isContinuation(tokens[index]) ? skipOptionalTag(tokens, index, 'restatement') : tokens.length;
}

/** In "দাগ নং ৪৫ দশ শতক", the words do not repeat the number. */
function isIdentifier(tokens, index) {
  const label = tokens[index - 1];
  const isLabelled = hasTag(label, 'numberSign', 'dag', 'khatian') && isNominative(label);
  return isLabelled && hasTag(tokens[index], 'number') && !hasTag(tokens[index + 1], 'unit');
}

/** "মং ৮৫০০০", or "পণমূল্য: টাকা ৮৫০০০". */
function hasMoneyPrefix(tokens, index) {
  const labelIndex = findIndexBefore(tokens, index, 'colon', 'dot', 'moneyUnit');
  return (
    hasTag(tokens[index], 'number') &&
    (hasTag(tokens[labelIndex], 'sumPrefix') || (labelIndex < index - 1 && hasTag(tokens[labelIndex], 'price')))
  );
}

/** Returns the end of an amount of the given kind whose latest quantity ends at endIndex. */
function extendAmount(tokens, endIndex, kind) {
  const nextStart = findNextQuantity(tokens, endIndex);
  const next = tokens.slice(nextStart, skipQuantity(tokens, nextStart));
  // The গন্ডা of ৫ আনা ৬ গন্ডা is part of a share, although it is also a unit of area.
  const isSameKind = getAmountKind(next) === kind || (kind === 'shareAmount' && getAmountKind(next) === 'area');
  // ৪০ শতক ৮ শতক is two amounts. In one table cell they stay together, so that the parser reports the ambiguity.
  const isSecondAmount = hasTag(next[0], 'number') && !next[0].tableRow && next.at(-1).key === tokens[endIndex - 1].key;
  return isSameKind && !isSecondAmount ? extendAmount(tokens, nextStart + next.length, kind) : endIndex;
}

/** The digit of "৮ ৫৪,০০,০০০" is either a misread ৳ or the sum's first digit. */
function isDigitBeforeSum(tokens, index) {
  const token = tokens[index];
  const next = tokens[index + 1];
  return (
    hasTag(token, 'number') && token.key.length === 1 && isContinuation(next) && ROUND_GROUPED_NUMBER.test(next.key)
  );
}

/** Returns, as uncertain, the recognized words before an amount that may be its misread beginning, such as সাড়ে. */
function listUncertainPrefixWords(tokens, startIndex) {
  const previous = tokens[startIndex - 1];
  const isMisreadWord = hasTag(tokens[startIndex], 'numberWord') && isUnreadWord(previous);
  if (!isMisreadWord && !isDigitBeforeSum(tokens, startIndex - 1)) return [];
  return listWordsAsUncertain(previous);
}

function readAmount(tokens, startIndex) {
  const quantityEnd = skipQuantity(tokens, startIndex);
  if (quantityEnd === startIndex) return null;
  if (isIdentifier(tokens, startIndex) || isDigitBeforeSum(tokens, startIndex)) return null;
  const prefixKind = hasMoneyPrefix(tokens, startIndex) ? 'money' : null;
  const kind = getAmountKind(tokens.slice(startIndex, quantityEnd)) ?? prefixKind;
  if (kind === null) return null;

  const endIndex = extendAmount(tokens, quantityEnd, kind);
  const parts = tokens.slice(startIndex, endIndex).map((token) => ({ ...token, text: token.amountText ?? token.text }));
  const amount = mergeTokens(parts, [kind]);
  return { token: { ...amount, words: [...listUncertainPrefixWords(tokens, startIndex), ...amount.words] }, endIndex };
}

/** Merges each amount, with its digits, words and units, into one token tagged 'area', 'money' or 'shareAmount'. */
export function groupAmounts(tokens) {
  return replaceGroups(tokens, readAmount);
}
