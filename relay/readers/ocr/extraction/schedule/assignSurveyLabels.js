import { isReadClearly, markUncertain } from '../createField.js';
import { BREAK, filterByTag, findByTag, hasTag, includesTag, isContinuation, isUnknownWord } from '../tokens/token.js';
import { sliceBefore, sliceRunBefore, splitBefore } from '../tokens/tokenRanges.js';
import { MAX_INITIAL_LENGTH } from '../vocabulary/nameWords.js';
import { SURVEY_TAGS } from '../vocabulary/tagGroups.js';
import { createNumberFields } from './createNumberFields.js';
import { listNounSurveys, listSurveys } from './listNounSurveys.js';

/** Holds a survey's initials and dots when OCR has not read them as one phrase. */
const MAX_LABEL_TOKEN_COUNT = 5;

/** Storeys, rooms and trees are counted in no more digits. */
const MAX_COUNT_LENGTH = 2;

const RANGE_OR_SLASHED_LIST = /-|\/.+\//; // 956-958 or 956/957/958

/** বি.এস নামজারি খতিয়ান is a mutation khatian, which is numbered apart from the survey's own. */
function formatSurveyLabel(surveys) {
  const mutations = filterByTag(surveys, 'mutation');
  const separator = surveys.every((token) => hasTag(token, 'survey')) ? ' ও ' : ' ';
  return (mutations.length > 0 ? mutations : surveys).map((token) => token.text).join(separator);
}

/** A number begins an item. So does a survey, except in "১৫৪ (এস.এ)" and "১৫৪ নং এস.এ দাগ". */
function isItemStart(list, index, isBeforeNoun) {
  if (!hasTag(list[index], ...SURVEY_TAGS)) return hasTag(list[index], 'number');
  if (hasTag(list[index - 1], 'openBracket')) return includesTag([list[index + 1], list[index + 2]], 'number');
  return !isBeforeNoun || includesTag(list.slice(index), 'number');
}

/** True for "৪৪ সি.এস, ৩২৭ আর.এস". */
function hasSurveysAfterNumbers(list) {
  const parts = list.filter((token) => hasTag(token, 'number', 'survey', 'comma', 'conjunction'));
  const [first, survey, separator, second] = parts;
  const isSeparated = hasTag(separator, 'comma', 'conjunction');
  return hasTag(first, 'number') && hasTag(survey, 'survey') && isSeparated && hasTag(second, 'number');
}

/** Splits a list into items of one number. */
function splitItems(list, isBeforeNoun) {
  const isNumberFirst = hasSurveysAfterNumbers(list);
  const isStart = (token, index) => (isNumberFirst ? hasTag(token, 'number') : isItemStart(list, index, isBeforeNoun));
  const items = splitBefore(list, (token, index, item) => includesTag(item, 'number') && isStart(token, index));
  return items.filter((item) => includesTag(item, 'number'));
}

/** An uncertain word where the survey's name would stand may be that name misread, or may separate it from its noun. */
function isSurveyUncertain(tokens, index) {
  const isInLabel = (token, tokenIndex) =>
    isContinuation(tokens[tokenIndex + 1]) && !hasTag(token, 'number', 'comma', 'khatian', 'dag');
  const label = sliceRunBefore(tokens, index, isInLabel).slice(-MAX_LABEL_TOKEN_COUNT);
  const isPossibleSurvey = (word) => word.key.length <= MAX_INITIAL_LENGTH || !isReadClearly([word]);
  return includesTag(label, ...SURVEY_TAGS) || label.filter(isUnknownWord).some(isPossibleSurvey);
}

/** A number that nothing joins to the one before it may be an area that has lost its unit, or another column's. */
function isDetached(tokens, index) {
  const isNextLineOfCell = tokens[index].tableRow && tokens[index].breakBefore === BREAK.wrap;
  return hasTag(tokens[index - 1], 'number') && !isNextLineOfCell;
}

/** True for the ৩ of "দাগ ৯৫৬, ৩ তলা দালান". */
function isPossibleCount(tokens, index) {
  const next = tokens[index + 1];
  const isBeforeWord = isUnknownWord(next) && isContinuation(next);
  return hasTag(tokens[index - 1], 'comma') && tokens[index].key.length <= MAX_COUNT_LENGTH && isBeforeWord;
}

/** "৯৫৬-৯৫৮", "৯৫৬/৯৫৭/৯৫৮" and "৯৫৬ / ১২৩৪" may each be one dag or several. */
function isDagCountUnknown(tokens, index) {
  const isSlashedTo = (offset) =>
    hasTag(tokens[index + offset], 'slash') && hasTag(tokens[index + 2 * offset], 'number');
  return RANGE_OR_SLASHED_LIST.test(tokens[index].key) || isSlashedTo(1) || isSlashedTo(-1);
}

/** Gives each number in tokens[startIndex, endIndex) its survey: its own, or else the latest one before it. */
export function assignSurveyLabels(tokens, { nounIndex, startIndex, endIndex }) {
  const isBeforeNoun = nounIndex === endIndex;
  const list = tokens.slice(startIndex, endIndex);
  const items = splitItems(list, isBeforeNoun);
  const label = [...sliceBefore(tokens, startIndex, MAX_LABEL_TOKEN_COUNT), ...(items[0] ?? [])];
  const hasSlashedLabel = includesTag(label, 'slash');

  let surveys = isBeforeNoun ? [] : listNounSurveys(tokens, nounIndex);
  const numbers = [];
  for (const item of items) {
    if (includesTag(item, ...SURVEY_TAGS)) surveys = listSurveys(item);
    const numberToken = findByTag(item, 'number');
    const tokenIndex = tokens.indexOf(numberToken, startIndex);
    const isPaired = hasSlashedLabel && items.length === 1 && surveys.length > 1;
    for (const field of createNumberFields(tokens, tokenIndex, isPaired)) numbers.push({ tokenIndex, field, surveys });
  }

  // "এস.এ/আর.এস: ১৫৪/৩২৭" and "এস.এ ও আর.এস যথাক্রমে ১৫৪ ও ৩২৭" give each survey one number.
  const hasOneLabel = numbers.every((number) => number.surveys === surveys);
  const isInOrder =
    (hasSlashedLabel || includesTag(list, 'respectively')) && hasOneLabel && numbers.length === surveys.length;
  const isLabelUncertain =
    hasTag(tokens[nounIndex], 'khatian') && isSurveyUncertain(tokens, Math.min(startIndex, nounIndex));
  return numbers.map((number, index) => {
    const isCountUnknown =
      hasTag(tokens[nounIndex], 'dag') && !isInOrder && isDagCountUnknown(tokens, number.tokenIndex);
    const isUncertain =
      isCountUnknown ||
      (number.surveys.length === 0 && isLabelUncertain) ||
      isDetached(tokens, number.tokenIndex) ||
      isPossibleCount(tokens, number.tokenIndex);
    return {
      token: tokens[number.tokenIndex],
      surveyLabel: formatSurveyLabel(isInOrder ? [surveys[index]] : number.surveys),
      field: isUncertain ? markUncertain(number.field) : number.field,
    };
  });
}
