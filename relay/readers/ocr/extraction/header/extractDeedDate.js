import { createField, isReadClearly } from '../createField.js';
import { hasTag } from '../tokens/token.js';
import { listTagIndexes, splitSentences, trimSigns } from '../tokens/tokenRanges.js';
import { classifyDateLabel, isCalledToday, isDateOfOtherEvent, isInExecutionSentence } from './dateContext.js';
import { listPriorCitations } from './extractPriorDeeds.js';

/** As many as in a Bangla date followed by "বাংলা, মোতাবেক ইংরেজি সন:" and the Gregorian one. */
const MAX_DATE_PAIR_TOKEN_COUNT = 9;

const GREGORIAN_ENDING = /[./-]\d*(?:19|20)\d\d$/; // the end of 6/121/1981, a misread date
const FULL_YEAR = /\d{4}/; // 2019
const BANGLA_YEAR = /(?:^|\D)1[2-4]\d\d(?:\D|$)/; // the 1385 of 17মাঘ1385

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
  return tokens.slice(index, index + MAX_DATE_PAIR_TOKEN_COUNT).find(isGregorian) ?? tokens[index];
}

/** Returns the date of execution: never a birth, an earlier deed, a deadline, the stamp's sale or a copy's issue. */
export function extractDeedDate(deed) {
  const { tokens, frontMatter } = deed;
  const citedDates = listCitedDates(deed);
  const uncitedIndexes = listTagIndexes(tokens, 'date').filter((index) => !citedDates.has(tokens[index]));
  const indexes = uncitedIndexes.filter((index) => !isDateOfOtherEvent(tokens, index));

  const hasExecutionLabel = (index) => classifyDateLabel(tokens, index) === 'execution';
  const isInFrontMatter = (index) => frontMatter.includes(tokens[index]);
  const statedIndex =
    uncitedIndexes.find(hasExecutionLabel) ??
    indexes.find((index) => isCalledToday(tokens, index)) ??
    indexes.find((index) => isInExecutionSentence(tokens, index)) ??
    indexes.find((index) => isInFrontMatter(index) && classifyDateLabel(tokens, index) === 'unspecified');
  const likelyIndex =
    statedIndex ??
    listTagIndexes(tokens, 'number').find(hasExecutionLabel) ??
    indexes.find((index) => isInFrontMatter(index) || classifyDateLabel(tokens, index) === 'unspecified');
  if (likelyIndex === undefined) return null;

  const date = findGregorianDate(tokens, likelyIndex);
  const isRepeated = indexes.some((index) => tokens[index] !== date && tokens[index].key === date.key);
  const isInFuture = Number(FULL_YEAR.exec(date.key)?.[0]) > new Date().getFullYear();
  return createField([date], statedIndex !== undefined && !isInFuture && (isReadClearly([date]) || isRepeated));
}
