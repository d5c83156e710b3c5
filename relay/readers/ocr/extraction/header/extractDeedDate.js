import { createField, isReadClearly } from '../createField.js';
import { hasTag, includesTag } from '../tokens/token.js';
import { findRunStart, listFollowing, listNeighbors, listPreceding, listTagIndexes } from '../tokens/tokenRanges.js';
import { listPriorCitations } from './extractPriorDeeds.js';

const LABEL_TOKEN_COUNT = 7;
const SENTENCE_TOKEN_COUNT = 16;
const OTHER_DATE_TAGS = ['personalDetail', 'past', 'future', 'certifiedCopy', 'otherMoney'];

const BANGLA_YEAR = /(?:^|\D)1[2-4]\d\d(?:\D|$)/; // the 1385 of 17মাঘ1385

function hasDateLabel(tokens, index) {
  const labelIndex = findRunStart(tokens, index, (token) => hasTag(token, 'sign', 'dateWord')) - 1;
  return hasTag(tokens[labelIndex], 'dateLabel') && tokens[labelIndex].caseEnding === '';
}

function hasExecutionLabel(tokens, index) {
  const label = tokens.slice(Math.max(0, index - LABEL_TOKEN_COUNT - 3), index);
  const labelIndex = label.findLastIndex((token) => hasTag(token, 'dateLabel'));
  const qualifiers = label.slice(Math.max(0, labelIndex - 3), Math.max(0, labelIndex));
  const isQualified = includesTag(qualifiers, 'execution') || hasTag(qualifiers.at(-1), 'deed', 'deedType');
  return (
    isQualified ||
    (hasTag(label.at(-1), 'colon') &&
      hasTag(
        label.findLast((token) => !hasTag(token, 'sign')),
        'execution',
      ))
  );
}

function isInExecutionSentence(tokens, index) {
  const sentence = listNeighbors(tokens, index, SENTENCE_TOKEN_COUNT);
  const isToday = includesTag(listPreceding(tokens, index, LABEL_TOKEN_COUNT), 'today');
  return isToday || (includesTag(sentence, 'execution', 'signature') && includesTag(sentence, 'thisDeed'));
}

/** Where the deed gives one day in both calendars, returns the index of the Gregorian date. */
function findGregorianIndex(tokens, index) {
  if (!BANGLA_YEAR.test(tokens[index].key)) return index;
  const offset = tokens.slice(index + 1, index + LABEL_TOKEN_COUNT + 2).findIndex((token) => hasTag(token, 'date'));
  return offset === -1 ? index : index + 1 + offset;
}

/** Returns the date of execution: never a birth, an earlier deed, a deadline, the stamp's sale or a copy's issue. */
export function extractDeedDate(deed) {
  const { tokens, frontMatter } = deed;
  const citedDates = new Set(listPriorCitations(deed).map((citation) => citation.date));
  const indexes = listTagIndexes(tokens, 'date').filter(
    (index) =>
      !citedDates.has(tokens[index]) &&
      !includesTag(listPreceding(tokens, index, 4), ...OTHER_DATE_TAGS) &&
      !includesTag(listFollowing(tokens, index, 2), 'future'),
  );

  const frontMatterTokens = new Set(frontMatter);
  const statedIndex =
    indexes.find((index) => hasExecutionLabel(tokens, index)) ??
    indexes.find((index) => isInExecutionSentence(tokens, index)) ??
    indexes.find((index) => frontMatterTokens.has(tokens[index]) && hasDateLabel(tokens, index));
  const likelyIndex =
    statedIndex ??
    listTagIndexes(tokens, 'number').find((index) => hasDateLabel(tokens, index) && hasExecutionLabel(tokens, index)) ??
    indexes.find((index) => frontMatterTokens.has(tokens[index]) || hasDateLabel(tokens, index));
  if (likelyIndex === undefined) return null;

  const date = tokens[findGregorianIndex(tokens, likelyIndex)];
  const isRepeated = indexes.some((index) => tokens[index] !== date && tokens[index].key === date.key);
  return createField([date], statedIndex !== undefined && (isReadClearly([date]) || isRepeated));
}
