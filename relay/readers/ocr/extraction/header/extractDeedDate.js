import { createField, isReadClearly } from '../createField.js';
import { hasTag, includesTag, isContinuation } from '../tokens/token.js';
import {
  findIndexBefore,
  listFollowing,
  listNeighbors,
  listPreceding,
  listTagIndexes,
  splitSentences,
  trimSigns,
} from '../tokens/tokenRanges.js';
import { listPriorCitations } from './extractPriorDeeds.js';

const QUALIFIER_TOKEN_COUNT = 4;
const CALENDAR_TOKEN_COUNT = 9;
const SENTENCE_TOKEN_COUNT = 16;

const GREGORIAN_ENDING = /[./-]\d*(?:19|20)\d\d$/; // the end of 6/121/1981, a misread date
const FULL_YEAR = /\d{4}/; // 2019
const BANGLA_YEAR = /(?:^|\D)1[2-4]\d\d(?:\D|$)/; // the 1385 of 17মাঘ1385

/** Returns what the label before tokens[index] dates: 'execution', 'unspecified' or 'other'. Null means no label. */
function classifyLabel(tokens, index) {
  const labelIndex = findIndexBefore(tokens, index, 'sign', 'dateWord', 'conjunction');
  const label = tokens[labelIndex];
  if (hasTag(label, 'execution') && hasTag(tokens[labelIndex + 1], 'colon')) return 'execution';
  if (!hasTag(label, 'dateLabel') || label.caseEnding !== '') return null;

  const qualifiers = isContinuation(label) ? listPreceding(tokens, labelIndex, QUALIFIER_TOKEN_COUNT - 1) : [];
  if (includesTag(qualifiers, 'otherMoney', 'copy')) return 'other';
  if (includesTag(qualifiers, 'execution') || hasTag(qualifiers.at(-1), 'deed', 'deedType')) return 'execution';
  return hasTag(qualifiers.at(-1), 'registry') || qualifiers.at(-1)?.key.endsWith('ের') ? 'other' : 'unspecified';
}

/** এই দলিল ... তারিখে সম্পাদিত হইল */
function isInExecutionSentence(tokens, index) {
  const following = listFollowing(tokens, index, SENTENCE_TOKEN_COUNT);
  const isSigning = (token, position) =>
    hasTag(token, 'execution', 'signature') && includesTag(following.slice(position, position + 3), 'verb');
  return (
    following.some(isSigning) &&
    includesTag(listNeighbors(tokens, index, SENTENCE_TOKEN_COUNT), 'thisDeed', 'firstPerson')
  );
}

function isDateOfOtherEvent(tokens, index) {
  return (
    includesTag(
      listPreceding(tokens, index, QUALIFIER_TOKEN_COUNT),
      'personalDetail',
      'past',
      'future',
      'otherMoney',
    ) ||
    includesTag(listPreceding(tokens, index, CALENDAR_TOKEN_COUNT), 'copy', 'stampVendor') ||
    includesTag(listFollowing(tokens, index, CALENDAR_TOKEN_COUNT), 'presentation') ||
    includesTag(listFollowing(tokens, index, 2), 'future')
  );
}

/** Returns the dates of earlier deeds: those beside a cited number, and the first under the heading of a cited power. */
function listCitedDates(deed) {
  const powerTokens = deed.sections
    .filter(({ kind }) => kind === 'citedDeed')
    .flatMap(({ body }) => splitSentences(trimSigns(body))[0] ?? []);
  return new Set([...listPriorCitations(deed).map((citation) => citation.date), ...powerTokens]);
}

/** Where the deed gives one day in both calendars, returns the Gregorian date. */
function findGregorianDate(tokens, index) {
  const isGregorian = (token) =>
    (hasTag(token, 'date') || GREGORIAN_ENDING.test(token.key)) && !BANGLA_YEAR.test(token.key);
  if (!BANGLA_YEAR.test(tokens[index].key)) return tokens[index];
  return tokens.slice(index, index + CALENDAR_TOKEN_COUNT).find(isGregorian) ?? tokens[index];
}

/** Returns the date of execution: never a birth, an earlier deed, a deadline, the stamp's sale or a copy's issue. */
export function extractDeedDate(deed) {
  const { tokens, frontMatter } = deed;
  const citedDates = listCitedDates(deed);
  const uncitedIndexes = listTagIndexes(tokens, 'date').filter((index) => !citedDates.has(tokens[index]));
  const indexes = uncitedIndexes.filter((index) => !isDateOfOtherEvent(tokens, index));

  const hasExecutionLabel = (index) => classifyLabel(tokens, index) === 'execution';
  const isInFrontMatter = (index) => frontMatter.includes(tokens[index]);
  const statedIndex =
    uncitedIndexes.find(hasExecutionLabel) ??
    indexes.find((index) => includesTag(listPreceding(tokens, index, QUALIFIER_TOKEN_COUNT + 2), 'today')) ??
    indexes.find((index) => isInExecutionSentence(tokens, index)) ??
    indexes.find((index) => isInFrontMatter(index) && classifyLabel(tokens, index) === 'unspecified');
  const likelyIndex =
    statedIndex ??
    listTagIndexes(tokens, 'number').find(hasExecutionLabel) ??
    indexes.find((index) => isInFrontMatter(index) || classifyLabel(tokens, index) === 'unspecified');
  if (likelyIndex === undefined) return null;

  const date = findGregorianDate(tokens, likelyIndex);
  const isRepeated = indexes.some((index) => tokens[index] !== date && tokens[index].key === date.key);
  const isInFuture = Number(FULL_YEAR.exec(date.key)?.[0]) > new Date().getFullYear();
  return createField([date], statedIndex !== undefined && !isInFuture && (isReadClearly([date]) || isRepeated));
}
