import { BREAK, hasTag, includesTag, isContinuation, isNominative, isUnknownWord } from '../tokens/token.js';
import { findRunEnd, listTagIndexes, skipTags } from '../tokens/tokenRanges.js';
import { SURVEY_TAGS } from '../vocabulary/tagGroups.js';
import { assignSurveyLabels } from './assignSurveyLabels.js';

const FACT_KINDS = ['dag', 'khatian', 'jlNo'];
const NOUN_TAGS = [...FACT_KINDS, 'mouza', 'otherNumbered', 'deed', 'register'];
const LIST_TAGS = [
  ...[...SURVEY_TAGS, 'surveyWord', 'number', 'numberSign', 'numberWord', 'classLabel'],
  ...['conjunction', 'restatement', 'respectively', 'sign'],
];

/** A larger number before দাগে is a dag's own number. */
const MAX_PLOT_COUNT = 12;

function isMisreadNumberWord(tokens, index) {
  if (!isUnknownWord(tokens[index])) return false;
  return (
    hasTag(tokens[index - 1], 'numberWord', 'openBracket') || hasTag(tokens[index + 1], 'numberWord', 'closeBracket')
  );
}

/** A list is the numbers, surveys and signs between two other words, in one cell: "সি. এস. ৪৮নং এস. এ. ৭৬নং". */
function findListEnd(tokens, startIndex) {
  return findRunEnd(tokens, startIndex, (token, index) => {
    const isNextCell = index > startIndex && token.tableRow && !isContinuation(token);
    if (isNextCell || hasTag(token, 'fullStop')) return false;
    return hasTag(token, ...LIST_TAGS) || isMisreadNumberWord(tokens, index);
  });
}

/** True for the noun of "১২৪৯ দাগে" or "৪৮ নং খতিয়ান", and false where the noun has a list of its own after it. */
function isNounOfPrecedingList(tokens, nounIndex, list, hasNounBefore) {
  const noun = tokens[nounIndex];
  const next = tokens[nounIndex + 1];
  const lastNumberIndex = listTagIndexes(list, 'number').at(-1);
  const ending = [...list.slice(lastNumberIndex + 1), noun];
  if (!hasTag(noun, 'word') || !ending.every(isContinuation) || includesTag(ending, 'comma')) return false;
  if (includesTag(ending, 'numberSign', 'counter')) return true;
  if (!hasTag(noun, ...NOUN_TAGS) || hasTag(next, 'numberSign', 'colon')) return false;
  if (!isNominative(noun) || hasTag(next, 'comma', 'fullStop') || includesTag(ending, 'numberWord')) return true;

  const hasUnassignedSurvey = !hasNounBefore && includesTag(list.slice(0, lastNumberIndex), ...SURVEY_TAGS);
  const hasOwnNumber = hasTag(tokens[skipTags(tokens, nounIndex + 1, ...SURVEY_TAGS, 'sign')], 'number');
  return hasUnassignedSurvey || !hasOwnNumber;
}

/** Returns where a list between two nouns passes from the first to the second: জে.এল নং ৪৫, এস.এ ১২ নং খতিয়ানে. */
function findSplitIndex(list, firstNoun) {
  const numberIndexes = listTagIndexes(list, 'number');
  const afterFirstNumber = numberIndexes[0] + 1;
  const hasSurveyFirst = includesTag(list.slice(0, afterFirstNumber), ...SURVEY_TAGS);
  if (!hasTag(firstNoun, ...FACT_KINDS)) return hasSurveyFirst || hasTag(firstNoun, 'mouza') ? 0 : afterFirstNumber;
  if (numberIndexes.length === 1 || (hasTag(firstNoun, 'jlNo') && !hasSurveyFirst)) return afterFirstNumber;

  const isSeparator = (token) =>
    token.text === ';' || token.breakBefore === BREAK.paragraph || hasTag(token, 'relativeSurvey');
  const offset = list.slice(afterFirstNumber, numberIndexes.at(-1) + 1).findIndex(isSeparator);
  return offset === -1 ? numberIndexes.at(-2) + 1 : afterFirstNumber + offset;
}

/** "মোট ২ দাগে" and "২ (দুই) দাগে মোট" count plots. */
function isPlotCount(list, neighbors) {
  const isSmallNumber = list.every((token) => !hasTag(token, 'number') || Number(token.key) <= MAX_PLOT_COUNT);
  const hasCountContext = includesTag(neighbors, 'total') || includesTag(list, 'numberWord');
  return isSmallNumber && hasCountContext && !includesTag(list, 'numberSign', ...SURVEY_TAGS);
}

/** Gives the list in tokens[startIndex, endIndex) to the noun before it, the noun after it, or a part to each. */
function attachList(tokens, startIndex, endIndex, previousNounIndex) {
  const list = tokens.slice(startIndex, endIndex);
  const before = tokens[startIndex - 1];
  const isUnassignedNoun = hasTag(before, ...NOUN_TAGS) && startIndex - 1 !== previousNounIndex;
  const hasNounBefore = isUnassignedNoun && (isNominative(before) || hasTag(list[0], 'numberSign'));
  const leadingPart = { nounIndex: startIndex - 1, startIndex, endIndex };
  if (!isNounOfPrecedingList(tokens, endIndex, list, hasNounBefore)) return hasNounBefore ? [leadingPart] : [];

  const splitIndex = startIndex + (hasNounBefore ? findSplitIndex(list, before) : 0);
  const parts = hasNounBefore ? [{ ...leadingPart, endIndex: splitIndex }] : [];
  const remainder = tokens.slice(splitIndex, endIndex);
  if (!includesTag(remainder, 'number') || isPlotCount(remainder, [before, tokens[endIndex + 1]])) return parts;
  return [...parts, { nounIndex: endIndex, startIndex: splitIndex, endIndex }];
}

/** The number of "১০৯ নং মৌজা" is the mouza's J.L. number. */
function getFactKind(tokens, { nounIndex, endIndex }) {
  // "৯৫৫ দাগের সংলগ্ন" names a neighbouring plot.
  if (hasTag(tokens[nounIndex + 1], 'adjacent')) return undefined;
  if (hasTag(tokens[nounIndex], 'mouza')) return nounIndex === endIndex ? 'jlNo' : undefined;
  return FACT_KINDS.find((kind) => hasTag(tokens[nounIndex], kind));
}

/**
 * Finds the dag, khatian and J.L. numbers. A noun may precede or follow its list of numbers, and only the noun tells
 * a mouza's number from a khatian's.
 * @returns {{ kind: 'dag' | 'khatian' | 'jlNo', token: object, surveyLabel: string, field: object }[]}
 */
export function readSurveyNumbers(tokens) {
  const lists = [];
  let startIndex = 0;
  while (startIndex < tokens.length) {
    const endIndex = findListEnd(tokens, startIndex);
    if (includesTag(tokens.slice(startIndex, endIndex), 'number')) {
      lists.push(...attachList(tokens, startIndex, endIndex, lists.at(-1)?.nounIndex));
    }
    startIndex = Math.max(endIndex, startIndex + 1);
  }
  return lists.flatMap((list) => {
    const kind = getFactKind(tokens, list);
    return kind ? assignSurveyLabels(tokens, list).map((fact) => ({ kind, ...fact })) : [];
  });
}
