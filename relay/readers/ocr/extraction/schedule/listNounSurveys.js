import { filterByTag, hasTag, includesTag, isContinuation } from '../tokens/token.js';
import { findRunEnd, findRunStart, listPreceding } from '../tokens/tokenRanges.js';
import { SURVEY_TAGS } from '../vocabulary/tagGroups.js';

const LABEL_TAGS = [
  ...SURVEY_TAGS,
  'surveyWord',
  'conjunction',
  'dot',
  'slash',
  'colon',
  'openBracket',
  'closeBracket',
];

export function listSurveys(tokens) {
  return filterByTag(tokens, ...SURVEY_TAGS);
}

/** "সি.এস ও এস.এ দাগ". In "১৫৪ (এস.এ) দাগ" the survey is the earlier number's. */
function listAdjacentSurveys(tokens, nounIndex) {
  const isInLabel = (token, index) => hasTag(token, ...LABEL_TAGS) && isContinuation(tokens[index + 1]);
  const startIndex = findRunStart(tokens, nounIndex, isInLabel);
  const isEarlierBracket = hasTag(tokens[startIndex], 'openBracket') && hasTag(tokens[startIndex - 1], 'number');
  return isEarlierBracket ? [] : listSurveys(tokens.slice(startIndex, nounIndex));
}

/** A survey holds for a whole sentence that opens with "আর.এস জরিপে", or a whole table row that has it in a cell. */
function listSentenceSurveys(tokens, nounIndex) {
  const sentence = [...listPreceding(tokens, nounIndex), tokens[nounIndex]];
  const firstNounIndex = findRunEnd(sentence, 0, (token) => !hasTag(token, 'khatian', 'dag'));
  const opening = sentence.slice(0, firstNounIndex).filter((token) => hasTag(token, 'word'));
  const isOwnCell = tokens[nounIndex].tableRow && !isContinuation(sentence[firstNounIndex]);
  const hasSurvey = includesTag(opening, 'surveyWord') || (isOwnCell && hasTag(opening.at(-1), ...SURVEY_TAGS));
  return hasSurvey ? listSurveys(opening).slice(-1) : [];
}

/** Returns the survey tokens that qualify the dag or khatian at nounIndex. */
export function listNounSurveys(tokens, nounIndex) {
  const adjacentSurveys = listAdjacentSurveys(tokens, nounIndex);
  return adjacentSurveys.length > 0 ? adjacentSurveys : listSentenceSurveys(tokens, nounIndex);
}
