import { BREAK, hasTag, includesTag, isContinuation, isUnknownWord } from '../tokens/token.js';
import { findRunEnd, skipTags } from '../tokens/tokenRanges.js';
import { SURVEY_TAGS } from '../vocabulary/tagGroups.js';
import { labelNumbers } from './labelNumbers.js';

const NOUN_TAGS = ['dag', 'khatian', 'jlNo', 'mouza', 'otherNumbered', 'deed', 'register'];
const LIST_TAGS = [
  ...SURVEY_TAGS,
  'surveyWord',
  'number',
  'numberSign',
  'numberWord',
  'conjunction',
  'restatement',
  'respectively',
  'sign',
  'classLabel',
];
const MAX_PLOT_COUNT = 12;

/** A list is the numbers, survey labels and signs between two other words: "সি. এস. ৪৮নং এস. এ. ৭৬নং". */
function findListEnd(tokens, startIndex) {
  return findRunEnd(tokens, startIndex, (token, index) => {
    if (index > startIndex && token.tableRow && !isContinuation(token)) return false;
    const isMisreadWord =
      isUnknownWord(token) &&
      (hasTag(tokens[index - 1], 'numberWord', 'openBracket') ||
        hasTag(tokens[index + 1], 'numberWord', 'closeBracket'));
    return (hasTag(token, ...LIST_TAGS) && !hasTag(token, 'fullStop')) || isMisreadWord;
  });
}

/** True for the noun of "১২৪৯ দাগে" or "৪৮ নং খতিয়ান", and false where the noun has a list of its own after it. */
function isLabelAfterList(tokens, nounIndex, list, hasLabelBefore) {
  const noun = tokens[nounIndex];
  const ending = [...list.slice(list.findLastIndex((token) => hasTag(token, 'number')) + 1), noun];
  if (!hasTag(noun, 'word') || !ending.every(isContinuation) || includesTag(ending, 'comma')) return false;
  if (includesTag(ending, 'numberSign', 'counter')) return true;
  if (!hasTag(noun, ...NOUN_TAGS) || hasTag(tokens[nounIndex + 1], 'numberSign', 'colon')) return false;
  if (hasTag(tokens[nounIndex + 1], 'comma', 'fullStop')) return true;
  if (!hasLabelBefore && includesTag(list.slice(0, -ending.length), ...SURVEY_TAGS)) return true;
  return (
    noun.caseEnding !== '' ||
    !hasTag(tokens[skipTags(tokens, nounIndex + 1, ...SURVEY_TAGS, 'sign')], 'number') ||
    includesTag(ending, 'numberWord')
  );
}

/** Returns where a list between two labels passes from the first to the second: জে.এল নং ৪৫, এস.এ ১২ নং খতিয়ানে. */
function findSplitIndex(list, leadingNoun) {
  const numberIndexes = [...list.keys()].filter((index) => hasTag(list[index], 'number'));
  const hasSurveyFirst = includesTag(list.slice(0, numberIndexes[0]), ...SURVEY_TAGS);
  if (!hasTag(leadingNoun, 'dag', 'khatian', 'jlNo'))
    return hasSurveyFirst || hasTag(leadingNoun, 'mouza') ? 0 : numberIndexes[0] + 1;
  if (numberIndexes.length === 1 || (hasTag(leadingNoun, 'jlNo') && !hasSurveyFirst)) return numberIndexes[0] + 1;
  const isBoundary = (token, index) =>
    index > numberIndexes[0] &&
    index <= numberIndexes.at(-1) &&
    (token.text === ';' || token.breakBefore === BREAK.paragraph || hasTag(token, 'relativeSurvey'));
  const boundaryIndex = list.findIndex(isBoundary);
  return boundaryIndex === -1 ? numberIndexes.at(-2) + 1 : boundaryIndex;
}

/** "মোট ২ দাগে" and "২ (দুই) দাগে মোট" count plots. */
function isPlotCount(list, before, after) {
  const isSmallNumber = list.every((token) => !hasTag(token, 'number') || Number(token.key) <= MAX_PLOT_COUNT);
  const hasCountContext = includesTag([before, after].filter(Boolean), 'total') || includesTag(list, 'numberWord');
  return isSmallNumber && hasCountContext && !includesTag(list, 'numberSign', ...SURVEY_TAGS);
}

function getKind(noun, isLabelAfter) {
  if (hasTag(noun, 'mouza')) return isLabelAfter ? 'jlNo' : undefined;
  return ['dag', 'khatian', 'jlNo'].find((tag) => hasTag(noun, tag));
}

/**
 * Finds the dag, khatian and J.L. numbers. A label may precede or follow its list of numbers, and only the label tells
 * a mouza's number from a khatian's.
 * @returns {{ kind: 'dag' | 'khatian' | 'jlNo', token: object, surveyLabel: string, field: object }[]}
 */
export function readSurveyNumbers(tokens) {
  const facts = [];
  function addFacts(nounIndex, startIndex, endIndex) {
    const kind = getKind(tokens[nounIndex], nounIndex >= endIndex);
    if (kind)
      facts.push(...labelNumbers(tokens, { nounIndex, startIndex, endIndex }).map((fact) => ({ kind, ...fact })));
  }

  let usedNounIndex = -1;
  let endIndex = 0;
  for (let startIndex = 0; startIndex < tokens.length; startIndex = Math.max(endIndex, startIndex + 1)) {
    endIndex = findListEnd(tokens, startIndex);
    const list = tokens.slice(startIndex, endIndex);
    if (!includesTag(list, 'number')) continue;

    const before = tokens[startIndex - 1];
    const isNominative = before?.caseEnding === '' || hasTag(list[0], 'numberSign');
    const hasLabelBefore = hasTag(before, ...NOUN_TAGS) && isNominative && startIndex - 1 !== usedNounIndex;
    const hasLabelAfter = isLabelAfterList(tokens, endIndex, list, hasLabelBefore);
    let splitIndex = hasLabelBefore ? endIndex : startIndex;
    if (hasLabelBefore && hasLabelAfter) splitIndex = startIndex + findSplitIndex(list, before);

    if (hasLabelBefore) addFacts(startIndex - 1, startIndex, splitIndex);
    const remainder = tokens.slice(splitIndex, endIndex);
    if (hasLabelAfter && includesTag(remainder, 'number') && !isPlotCount(remainder, before, tokens[endIndex + 1])) {
      addFacts(endIndex, splitIndex, endIndex);
      usedNounIndex = endIndex;
    }
  }
  return facts;
}
