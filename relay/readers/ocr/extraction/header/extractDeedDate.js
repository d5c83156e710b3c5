import { createField, createUncertainField, isReadClearly } from '../createField.js';
import { BANGLA_YEAR } from '../tokens/groupDates.js';
import { hasTag } from '../tokens/token.js';
import { listTagIndexes, splitSentences, trimSigns } from '../tokens/tokenRanges.js';
import { classifyDateLabel, isCalledToday, isDateOfOtherEvent, isInExecutionSentence } from './dateContext.js';
import { listPriorCitations } from './extractPriorDeeds.js';

/** As many as in a Bangla date followed by "বাংলা, মোতাবেক ইংরেজি সন:" and the Gregorian one. */
const MAX_DATE_PAIR_TOKEN_COUNT = 9;

const GREGORIAN_ENDING = /[./-]\d*(?:19|20)\d\d$/; // the end of 6/121/1981, a misread date
const DAY_MONTH_YEAR = /^0?(\d+)[./-]0?(\d+)[./-]\d*(\d\d)$/; // 09/02/2013, capturing 9, 2 and 13
const FULL_YEAR = /\d{4}/; // 2019

/**
 * Returns the dates of earlier deeds: those beside a cited number, and the first under the heading of a cited power.
 */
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

/** Only dates in digits are compared, because one day can be written in words in many ways. */
function isDifferentDay(left, right) {
  const days = [left, right].map(({ key }) => DAY_MONTH_YEAR.exec(key)?.slice(1).join('/'));
  return !days.includes(undefined) && days[0] !== days[1];
}

/**
 * statedIndexes are the dates with the strongest evidence, among those present, of being the deed's own.
 * inferredIndex is the likeliest date without such evidence.
 */
function findCandidates(deed) {
  const { tokens, frontMatter } = deed;
  const citedDates = listCitedDates(deed);
  const uncitedIndexes = listTagIndexes(tokens, 'date').filter((index) => !citedDates.has(tokens[index]));
  const indexes = uncitedIndexes.filter((index) => !isDateOfOtherEvent(tokens, index));

  const hasExecutionLabel = (index) => classifyDateLabel(deed, index) === 'execution';
  const hasPlainLabel = (index) => classifyDateLabel(deed, index) === 'unspecified';
  const isInFrontMatter = (index) => frontMatter.includes(tokens[index]);
  const indexesByEvidence = [
    uncitedIndexes.filter(hasExecutionLabel),
    indexes.filter((index) => isCalledToday(tokens, index)),
    indexes.filter((index) => isInExecutionSentence(tokens, index)),
    indexes.filter((index) => isInFrontMatter(index) && hasPlainLabel(index)),
  ];
  // A date with a misread separator is tagged as a number.
  const misreadIndex = listTagIndexes(tokens, 'number').find(hasExecutionLabel);
  return {
    statedIndexes: indexesByEvidence.find((list) => list.length > 0) ?? [],
    inferredIndex: misreadIndex ?? indexes.find((index) => isInFrontMatter(index) || hasPlainLabel(index)),
  };
}

/** Returns the date of execution: never a birth, an earlier deed, a deadline, the stamp's sale or a copy's issue. */
export function extractDeedDate(deed) {
  const { tokens } = deed;
  const { statedIndexes, inferredIndex } = findCandidates(deed);
  if (statedIndexes.length === 0) {
    return inferredIndex === undefined ? null : createUncertainField([findGregorianDate(tokens, inferredIndex)]);
  }

  const [date, ...otherDates] = statedIndexes.map((index) => findGregorianDate(tokens, index));
  const isContradicted = otherDates.some((other) => isReadClearly([other]) && isDifferentDay(date, other));
  const hasClearReading = tokens.some((token) => token.key === date.key && isReadClearly([token]));
  const isInFuture = Number(FULL_YEAR.exec(date.key)?.[0]) > new Date().getFullYear();
  return createField([date], !isContradicted && !isInFuture && hasClearReading);
}
