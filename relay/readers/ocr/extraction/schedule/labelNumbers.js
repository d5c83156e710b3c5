import { isReadClearly, markUncertain } from '../createField.js';
import { hasTag, includesTag, isContinuation, isUnknownWord } from '../tokens/token.js';
import { findRunStart, listPreceding, splitBefore } from '../tokens/tokenRanges.js';
import { SURVEY_TAGS } from '../vocabulary/tagGroups.js';
import { createNumberFields } from './createNumberFields.js';

const MAX_LABEL_TOKEN_COUNT = 5;

function listSurveys(tokens) {
  return tokens.filter((token) => hasTag(token, ...SURVEY_TAGS));
}

/** বি.এস নামজারি খতিয়ান is a mutation khatian, which is numbered apart from the survey's own. */
function formatSurveyLabel(surveys) {
  const mutations = surveys.filter((token) => hasTag(token, 'mutation'));
  const separator = surveys.every((token) => hasTag(token, 'survey')) ? ' ও ' : ' ';
  return (mutations.length > 0 ? mutations : surveys).map((token) => token.text).join(separator);
}

/** Returns the surveys before a noun (আর.এস খতিয়ান), or else the one in the জরিপ column of its table row. */
function listNounSurveys(tokens, nounIndex) {
  const isInLabel = (token, index) =>
    hasTag(
      token,
      ...SURVEY_TAGS,
      'surveyWord',
      'conjunction',
      'dot',
      'slash',
      'colon',
      'openBracket',
      'closeBracket',
    ) && isContinuation(tokens[index + 1]);
  const startIndex = findRunStart(tokens, nounIndex, isInLabel);
  const isPreviousBracket = hasTag(tokens[startIndex], 'openBracket') && hasTag(tokens[startIndex - 1], 'number');
  const surveys = isPreviousBracket ? [] : listSurveys(tokens.slice(startIndex, nounIndex));
  if (surveys.length > 0) return surveys;

  const line = listPreceding(tokens, nounIndex);
  const firstValueIndex = line.findIndex((token) => hasTag(token, 'khatian', 'dag'));
  const lineLabel = firstValueIndex === -1 ? line : line.slice(0, firstValueIndex);
  const isOwnCell =
    tokens[nounIndex].tableRow &&
    hasTag(
      lineLabel.findLast((token) => hasTag(token, 'word')),
      ...SURVEY_TAGS,
    ) &&
    !isContinuation(line[firstValueIndex] ?? tokens[nounIndex]);
  return isOwnCell || includesTag(lineLabel, 'surveyWord') ? listSurveys(lineLabel).slice(-1) : [];
}

/** Splits a list into items of one number. A survey in brackets, or after নং at the list's end, follows its number. */
function splitItems(list, hasLabelAfter) {
  const lastNumberIndex = list.findLastIndex((token) => hasTag(token, 'number'));
  return splitBefore(list, (token, index, item) => {
    const isTrailingSurvey = hasTag(list[index - 1], 'openBracket') || (hasLabelAfter && index > lastNumberIndex);
    const hasOwnNumber =
      hasTag(list[index - 1], 'openBracket') && includesTag(list.slice(index + 1, index + 3), 'number');
    return (
      includesTag(item, 'number') &&
      (hasTag(token, 'number') || (hasTag(token, ...SURVEY_TAGS) && (!isTrailingSurvey || hasOwnNumber)))
    );
  }).filter((item) => includesTag(item, 'number'));
}

/** A word that OCR doubts, where the survey's name would stand, may be that name misread or may hide it. */
function isSurveyInDoubt(tokens, index) {
  const isInLabel = (token, tokenIndex) =>
    index - tokenIndex <= MAX_LABEL_TOKEN_COUNT &&
    isContinuation(tokens[tokenIndex + 1]) &&
    !hasTag(token, 'number', 'comma', 'khatian', 'dag');
  const label = tokens.slice(findRunStart(tokens, index, isInLabel), index);
  return label.some(
    (token) =>
      hasTag(token, ...SURVEY_TAGS) || (isUnknownWord(token) && (token.key.length <= 2 || !isReadClearly([token]))),
  );
}

/** Gives each number in tokens[startIndex, endIndex) the survey that it belongs to. */
export function labelNumbers(tokens, { nounIndex, startIndex, endIndex }) {
  const hasLabelAfter = nounIndex >= endIndex;
  const list = tokens.slice(startIndex, endIndex);
  const items = splitItems(list, hasLabelAfter);
  const nounSurveys = hasLabelAfter ? [] : listNounSurveys(tokens, nounIndex);
  const hasSlashedLabel = includesTag(
    [...tokens.slice(Math.max(0, startIndex - MAX_LABEL_TOKEN_COUNT), startIndex), ...(items[0] ?? [])],
    'slash',
  );

  let surveys = nounSurveys;
  const numbers = items.flatMap((item) => {
    if (listSurveys(item).length > 0) surveys = listSurveys(item);
    const token = item.find((itemToken) => hasTag(itemToken, 'number'));
    const isPaired = items.length === 1 && surveys.length > 1 && hasSlashedLabel;
    return createNumberFields(tokens, tokens.indexOf(token, startIndex), isPaired).map((field) => ({
      token,
      field,
      surveys,
    }));
  });

  const isRespective =
    (hasSlashedLabel || includesTag(list, 'respectively')) &&
    numbers.every((number) => number.surveys === surveys) &&
    numbers.length === surveys.length;
  const isLabelInDoubt =
    hasTag(tokens[nounIndex], 'khatian') && isSurveyInDoubt(tokens, hasLabelAfter ? startIndex : nounIndex);
  return numbers.map(({ token, field, surveys: numberSurveys }, index) => ({
    token,
    surveyLabel: formatSurveyLabel(isRespective ? [surveys[index]] : numberSurveys),
    field: numberSurveys.length === 0 && isLabelInDoubt ? markUncertain(field) : field,
  }));
}
