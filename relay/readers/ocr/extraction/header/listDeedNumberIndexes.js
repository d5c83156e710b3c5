import { BREAK, hasTag, includesTag, isContinuation, isNominative } from '../tokens/token.js';
import { findRunEnd, findRunStart, listTagIndexes, skipTags } from '../tokens/tokenRanges.js';

/** As many as in "নং এক খানা রেজিস্ট্রিকৃত সাফ" before কবলা. */
const MAX_QUALIFIER_TOKEN_COUNT = 5;

/** দলিল নং ২৭৭১, দলিল ২৭৭১, দলিল নং ও সন: ২৭৭১, or নং ২৭৭১ দলিল. The ২০২৩ of "দলিল নং ..../২০২৩" is only the year. */
function hasLabelBefore(tokens, index) {
  const isInLabel = (token) => hasTag(token, 'colon', 'dot', 'numberSign', 'count', 'conjunction', 'dateWord');
  const nounIndex = findRunStart(tokens, index, isInLabel) - 1;
  const noun = tokens[nounIndex];
  const sign = tokens[nounIndex + 1];
  const label = tokens.slice(nounIndex + 1, index);
  const isYear = includesTag(label, 'dateWord') && !includesTag(label, 'conjunction');
  if (isYear || tokens[index].breakBefore === BREAK.paragraph) return false;
  if (!hasTag(sign, 'numberSign', 'count')) {
    return hasTag(noun, 'deed') && isNominative(noun) && isEndOfValue(tokens[index + 1]);
  }
  return hasTag(noun, 'word')
    ? hasTag(noun, 'deed', 'deedType', 'registry') && !hasTag(tokens[nounIndex - 1], 'personalDetail')
    : hasTag(tokens[index + 1], 'deed') && isEndOfValue(tokens[index + 2]);
}

function isEndOfValue(token) {
  return !isContinuation(token) || hasTag(token, 'comma', 'fullStop');
}

/** ৬১০৫ নং সাফ কবলা দলিলে */
function hasLabelAfter(tokens, index) {
  if (!hasTag(tokens[index + 1], 'numberSign')) return false;
  const isQualifier = (token, otherIndex) =>
    hasTag(token, 'titleWord', 'registry', 'numberWord', 'counter', 'past', 'colon') &&
    otherIndex - index <= MAX_QUALIFIER_TOKEN_COUNT;
  const nounIndex = findRunEnd(tokens, index + 2, isQualifier);
  return hasTag(tokens[nounIndex], 'deed', 'deedType') && !hasTag(tokens[nounIndex + 1], 'donor', 'recipient');
}

/** The first number of "৩৫০২ নং ও ১৬/০১/১৯৭৮ তারিখের ৬১৯ নং কবলা" shares the label of the second. */
function hasSharedLabel(tokens, index) {
  if (!hasTag(tokens[index + 1], 'numberSign') || !hasTag(tokens[index + 2], 'conjunction')) return false;
  const nextSignIndex = skipTags(tokens, index + 3, 'past', 'date', 'dateWord', 'dateLabel', 'number');
  const isDated = hasTag(tokens[index - 1], 'dateLabel', 'dateWord');
  return isDated && hasLabelAfter(tokens, nextSignIndex - 1);
}

/** Returns the index of each number that is labelled as a deed's, whether this deed's or an earlier one's. */
export function listDeedNumberIndexes(tokens) {
  return listTagIndexes(tokens, 'number').filter(
    (index) => hasLabelBefore(tokens, index) || hasLabelAfter(tokens, index) || hasSharedLabel(tokens, index),
  );
}
