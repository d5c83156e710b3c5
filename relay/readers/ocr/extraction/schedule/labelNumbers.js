import { isReadClearly, markUncertain } from '../createField.js';
import { BREAK, hasTag, includesTag, isContinuation, isUnknownWord } from '../tokens/token.js';
import { findRunStart, splitBefore } from '../tokens/tokenRanges.js';
import { SURVEY_TAGS } from '../vocabulary/tagGroups.js';
import { createNumberFields } from './createNumberFields.js';
import { listNounSurveys, listSurveys } from './listNounSurveys.js';

const MAX_LABEL_TOKEN_COUNT = 5;
const MAX_INITIAL_LENGTH = 2;

/** বি.এস নামজারি খতিয়ান is a mutation khatian, which is numbered apart from the survey's own. */
function formatSurveyLabel(surveys) {
  const mutations = surveys.filter((token) => hasTag(token, 'mutation'));
  const separator = surveys.every((token) => hasTag(token, 'survey')) ? ' ও ' : ' ';
  return (mutations.length > 0 ? mutations : surveys).map((token) => token.text).join(separator);
}

/** Splits a list into items of one number. A survey begins an item, except in "১৫৪ (এস.এ)" and "১৫৪ নং এস.এ দাগ". */
function splitItems(list, isBeforeNoun) {
  function isItemStart(token, index) {
    if (!hasTag(token, ...SURVEY_TAGS)) return hasTag(token, 'number');
    if (hasTag(list[index - 1], 'openBracket')) return includesTag(list.slice(index + 1, index + 3), 'number');
    return !isBeforeNoun || includesTag(list.slice(index), 'number');
  }
  const items = splitBefore(list, (token, index, item) => includesTag(item, 'number') && isItemStart(token, index));
  return items.filter((item) => includesTag(item, 'number'));
}

/** A doubtful word where the survey's name would stand may be that name misread, or may cut it off. */
function isSurveyInDoubt(tokens, index) {
  const isInLabel = (token, tokenIndex) =>
    isContinuation(tokens[tokenIndex + 1]) && !hasTag(token, 'number', 'comma', 'khatian', 'dag');
  const label = tokens.slice(findRunStart(tokens, index, isInLabel), index).slice(-MAX_LABEL_TOKEN_COUNT);
  const isDoubtful = (word) => word.key.length <= MAX_INITIAL_LENGTH || !isReadClearly([word]);
  return includesTag(label, ...SURVEY_TAGS) || label.filter(isUnknownWord).some(isDoubtful);
}

/** A number that nothing joins to the one before it may be an area that has lost its unit, or another column's. */
function isDetached(tokens, index) {
  const isNextLineOfCell = tokens[index].tableRow && tokens[index].breakBefore === BREAK.wrap;
  return hasTag(tokens[index - 1], 'number') && !isNextLineOfCell;
}

/** Gives each number in tokens[startIndex, endIndex) its survey: its own, or else the latest one before it. */
export function labelNumbers(tokens, { nounIndex, startIndex, endIndex }) {
  const isBeforeNoun = nounIndex === endIndex;
  const list = tokens.slice(startIndex, endIndex);
  const items = splitItems(list, isBeforeNoun);
  const label = [...tokens.slice(Math.max(0, startIndex - MAX_LABEL_TOKEN_COUNT), startIndex), ...(items[0] ?? [])];
  const hasSlashedLabel = includesTag(label, 'slash');

  let surveys = isBeforeNoun ? [] : listNounSurveys(tokens, nounIndex);
  const numbers = items.flatMap((item) => {
    if (includesTag(item, ...SURVEY_TAGS)) surveys = listSurveys(item);
    const numberToken = item.find((token) => hasTag(token, 'number'));
    const tokenIndex = tokens.indexOf(numberToken, startIndex);
    const isPaired = hasSlashedLabel && items.length === 1 && surveys.length > 1;
    return createNumberFields(tokens, tokenIndex, isPaired).map((field) => ({ tokenIndex, field, surveys }));
  });

  // "এস.এ/আর.এস: ১৫৪/৩২৭" and "এস.এ ও আর.এস যথাক্রমে ১৫৪ ও ৩২৭" give each survey one number.
  const hasOneLabel = numbers.every((number) => number.surveys === surveys);
  const isInOrder =
    (hasSlashedLabel || includesTag(list, 'respectively')) && hasOneLabel && numbers.length === surveys.length;
  const isLabelInDoubt =
    hasTag(tokens[nounIndex], 'khatian') && isSurveyInDoubt(tokens, Math.min(startIndex, nounIndex));
  return numbers.map((number, index) => {
    const isInDoubt = (number.surveys.length === 0 && isLabelInDoubt) || isDetached(tokens, number.tokenIndex);
    return {
      token: tokens[number.tokenIndex],
      surveyLabel: formatSurveyLabel(isInOrder ? [surveys[index]] : number.surveys),
      field: isInDoubt ? markUncertain(number.field) : number.field,
    };
  });
}
