import {
  hasTag,
  includesTag,
  isContinuation,
  isNominative,
  isUnknownWord,
  mergeTokens,
  replaceGroups,
} from './token.js';
import { findIndexBefore, findRunEnd, skipTags } from './tokenRanges.js';

const MAX_BRACKET_TOKEN_COUNT = 18;
const MAX_TOKEN_COUNT_BEFORE_WORDS = 4;

const FRACTION = /^(?:\d\/\d{1,2}|[½¼¾])$/; // 1/2
const ROUND_GROUPED_NUMBER = /^\d{1,2}(?:,\d\d)*,\d00(?:\.00)?$/; // 12,50,000

function getAmountKind(tokens) {
  if (includesTag(tokens, 'moneyUnit', 'moneySign')) return 'money';
  const unit = tokens.find((token) => hasTag(token, 'unit'));
  if (unit) return hasTag(unit, 'shareUnit') ? 'shareAmount' : 'area';
  return ROUND_GROUPED_NUMBER.test(tokens[0]?.key) ? 'money' : null;
}

function skipOne(tokens, index, tag) {
  return hasTag(tokens[index], tag) && isContinuation(tokens[index]) ? index + 1 : index;
}

/** One unknown word between a number and its other words or unit is a misread number word. */
function skipNumberWords(tokens, startIndex) {
  return findRunEnd(tokens, startIndex, (token, index) => {
    if (!isContinuation(token)) return false;
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const isBetweenParts = hasTag(previous, 'numberWord', 'moneySign')
      ? hasTag(next, 'numberWord', 'unit')
      : hasTag(previous, 'number') && hasTag(next, 'scale', 'unit', 'closeBracket');
    return hasTag(token, 'numberWord') || (isUnknownWord(token) && isBetweenParts && isContinuation(next));
  });
}

/** Skips a bracket that repeats the amount: (আট), (সোয়া পাঁচ শতক). */
function skipRepetition(tokens, index) {
  // OCR may have lost the opening bracket.
  if (hasTag(tokens[index], 'closeBracket') && hasTag(tokens[index + 1], 'unit')) return index + 1;
  if (!hasTag(tokens[index], 'openBracket') || tokens[index].tableRow !== tokens[index - 1].tableRow) return index;
  const candidates = tokens.slice(index, index + MAX_BRACKET_TOKEN_COUNT);
  const content = candidates.slice(
    1,
    Math.max(
      1,
      candidates.findIndex((token) => hasTag(token, 'closeBracket')),
    ),
  );
  const endIndex = index + content.length + 2;
  if (content.length === 0 || (content.length > 1 && includesTag(content, 'dag', 'connector', 'otherMoney'))) {
    return index;
  }
  const isAmount = hasTag(content[0], 'number')
    ? includesTag(content, 'unit')
    : includesTag(content, 'numberWord', 'unit');
  return isAmount || hasTag(tokens[endIndex], 'unit') ? endIndex : index;
}

/** Skips ১২, ০৪ ১/২, সাড়ে ৩, or ১২ লক্ষ ৫০ হাজার. */
function skipNumeral(tokens, startIndex) {
  return findRunEnd(tokens, startIndex + 1, (token, index) => {
    const previous = tokens[index - 1];
    if (!isContinuation(token)) return false;
    if (hasTag(previous, 'number')) return hasTag(token, 'scale') || FRACTION.test(token.key);
    return hasTag(token, 'number') && hasTag(previous, 'modifier', 'scale', 'moneySign');
  });
}

/** Skips one number with its repetition in words and its unit: ০৮ (আট) শতাংশ, or ৫০০/- পাঁচশত টাকা. */
function skipQuantity(tokens, startIndex) {
  if (!hasTag(tokens[startIndex], 'number', 'numberWord') && tokens[startIndex]?.text !== '৳') return startIndex;
  const numeralEnd = skipOne(tokens, skipNumeral(tokens, startIndex), 'moneySign');
  const wordsEnd = skipRepetition(tokens, skipNumberWords(tokens, numeralEnd));
  const unitEnd = skipOne(tokens, wordsEnd, 'unit');
  return unitEnd === wordsEnd ? wordsEnd : skipOne(tokens, skipRepetition(tokens, unitEnd), 'only');
}

/** Returns where the amount may go on: after "। কথায়:", after বা, or at once, as in ১ একর ২০ শতক. */
function findNextQuantity(tokens, index) {
  const labelIndex = skipTags(tokens, index, 'sign', 'price', 'quantity', 'land');
  if (hasTag(tokens[labelIndex], 'inWords') && labelIndex - index <= MAX_TOKEN_COUNT_BEFORE_WORDS) {
    return skipTags(tokens, labelIndex + 1, 'sign', 'sumPrefix');
  }
  if (tokens[index]?.text === '=') return index + 1;
  return isContinuation(tokens[index]) ? skipOne(tokens, index, 'restatement') : tokens.length;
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
  // ৪০ শতক ৮ শতক is two amounts. In one table cell they stay together, so that the parser reports the doubt.
  const isSecondAmount = hasTag(next[0], 'number') && !next[0].tableRow && next.at(-1).key === tokens[endIndex - 1].key;
  return isSameKind && !isSecondAmount ? extendAmount(tokens, nextStart + next.length, kind) : endIndex;
}

/** The digit of "৮ ৫৪,০০,০০০" is either a misread ৳ or the sum's first digit. */
function isDigitBeforeSum(tokens, index) {
  const [token, next] = [tokens[index], tokens[index + 1]];
  return (
    hasTag(token, 'number') && token.key.length === 1 && isContinuation(next) && ROUND_GROUPED_NUMBER.test(next.key)
  );
}

/** Returns, as uncertain, the recognized words before an amount that may be its misread beginning, such as সাড়ে. */
function listDoubtfulPrefixWords(tokens, startIndex) {
  const previous = tokens[startIndex - 1];
  const isMisreadWord =
    hasTag(tokens[startIndex], 'numberWord') && isUnknownWord(previous) && previous.words[0].isUncertain;
  if (!isMisreadWord && !isDigitBeforeSum(tokens, startIndex - 1)) return [];
  return previous.words.map((word) => ({ ...word, isUncertain: true }));
}

function readAmount(tokens, startIndex) {
  const quantityEnd = skipQuantity(tokens, startIndex);
  if (quantityEnd === startIndex || isIdentifier(tokens, startIndex) || isDigitBeforeSum(tokens, startIndex))
    return null;
  const kind =
    getAmountKind(tokens.slice(startIndex, quantityEnd)) ?? (hasMoneyPrefix(tokens, startIndex) ? 'money' : null);
  if (kind === null) return null;

  const endIndex = extendAmount(tokens, quantityEnd, kind);
  const parts = tokens.slice(startIndex, endIndex).map((token) => ({ ...token, text: token.amountText ?? token.text }));
  const amount = mergeTokens(parts, [kind]);
  return { token: { ...amount, words: [...listDoubtfulPrefixWords(tokens, startIndex), ...amount.words] }, endIndex };
}

/** Merges each amount, with its digits, words and units, into one token tagged 'area', 'money' or 'shareAmount'. */
export function groupAmounts(tokens) {
  return replaceGroups(tokens, readAmount);
}
