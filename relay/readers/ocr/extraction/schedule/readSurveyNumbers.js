import { markUncertain } from '../createField.js';
import { hasTag, includesTag, isContinuation, isNominative, isUnknownWord } from '../tokens/token.js';
import {
  findIndexBefore,
  findRunEnd,
  listFollowing,
  listPreceding,
  listTagIndexes,
  skipTags,
} from '../tokens/tokenRanges.js';
import { listWordKeys } from '../vocabulary/matchVocabulary.js';
import { SURVEY_TAGS } from '../vocabulary/tagGroups.js';
import { assignSurveyLabels } from './assignSurveyLabels.js';
import { splitNumberList } from './splitNumberList.js';

const FACT_KINDS = ['dag', 'khatian', 'jlNo'];
const NOUN_TAGS = [...FACT_KINDS, 'mouza', 'otherNumbered', 'deed', 'register'];
const LIST_TAGS = [
  ...[...SURVEY_TAGS, 'surveyWord', 'number', 'numberSign', 'numberWord', 'classLabel'],
  ...['conjunction', 'restatement', 'respectively', 'sign'],
];

/** A larger number before দাগে is a dag's own number. */
const MAX_PLOT_COUNT = 12;

/** As many as in "ভুলক্রমে দাগ". */
const LABEL_TOKEN_COUNT = 2;

const LENGTH_UNIT_KEYS = listWordKeys('ফুট, ফিট, হাত, গজ, মিটার, লিংক');

function isMisreadNumberWord(tokens, index) {
  if (!isUnknownWord(tokens[index])) return false;
  return (
    hasTag(tokens[index - 1], 'numberWord', 'openBracket') || hasTag(tokens[index + 1], 'numberWord', 'closeBracket')
  );
}

/** True for the word between two numbers of "৯৫৬ নাল, ৯৫৮ ভিটি" or "৯৫৬ (অংশ) ও ৯৫৮". */
function isRemarkInList(tokens, index) {
  if (!hasTag(tokens[index], 'landClass', 'share', 'wholePlot', 'partial')) return false;
  const separatorIndex = skipTags(tokens, index + 1, 'closeBracket');
  return (
    hasTag(tokens[findIndexBefore(tokens, index, 'openBracket')], 'number') &&
    hasTag(tokens[separatorIndex], 'comma', 'conjunction') &&
    hasTag(tokens[separatorIndex + 1], 'number')
  );
}

/** A list is the numbers, surveys and signs between two other words, in one cell: "সি. এস. ৪৮নং এস. এ. ৭৬নং". */
function findListEnd(tokens, startIndex) {
  return findRunEnd(tokens, startIndex, (token, index) => {
    const isNextCell = index > startIndex && token.tableRow && !isContinuation(token);
    const isLength = LENGTH_UNIT_KEYS.includes(tokens[index + 1]?.key);
    if (isNextCell || isLength || hasTag(token, 'fullStop')) return false;
    return hasTag(token, ...LIST_TAGS) || isMisreadNumberWord(tokens, index) || isRemarkInList(tokens, index);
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

/** "মোট ২ দাগে", "মোট দাগ ২", "১ টি খতিয়ানে ২ দাগে" and "২ (দুই) দাগে মোট" count plots. */
function isPlotCount(list, neighbors) {
  const isSmallNumber = list.every((token) => !hasTag(token, 'number') || Number(token.key) <= MAX_PLOT_COUNT);
  const hasCountContext = includesTag(neighbors, 'total', 'counter') || includesTag(list, 'numberWord');
  return isSmallNumber && hasCountContext && !includesTag(list, 'numberSign', ...SURVEY_TAGS);
}

/** Gives the list in tokens[startIndex, endIndex) to the noun before it, the noun after it, or a part to each. */
function attachList(tokens, startIndex, endIndex, previousNounIndex) {
  const list = tokens.slice(startIndex, endIndex);
  const before = tokens[startIndex - 1];
  const isUnassignedNoun = hasTag(before, ...NOUN_TAGS) && startIndex - 1 !== previousNounIndex;
  const isCountedNoun =
    hasTag(before, 'dag') && hasTag(tokens[startIndex - 2], 'total') && isPlotCount(list, [tokens[startIndex - 2]]);
  const hasNounBefore = isUnassignedNoun && !isCountedNoun && (isNominative(before) || hasTag(list[0], 'numberSign'));
  const leadingPart = { nounIndex: startIndex - 1, startIndex, endIndex };
  if (!isNounOfPrecedingList(tokens, endIndex, list, hasNounBefore)) return hasNounBefore ? [leadingPart] : [];

  const split = hasNounBefore ? splitNumberList(list, before) : { splitOffset: 0 };
  const splitIndex = startIndex + split.splitOffset;
  const isSameNoun = FACT_KINDS.some((kind) => hasTag(before, kind) && hasTag(tokens[endIndex], kind));
  const ambiguousNumbers = isSameNoun ? [] : split.ambiguousNumbers;
  const parts = hasNounBefore ? [{ ...leadingPart, endIndex: splitIndex, ambiguousNumbers }] : [];
  const remainder = tokens.slice(splitIndex, endIndex);
  const neighbors = [hasTag(before, 'khatian') ? tokens[startIndex - 2] : before, tokens[endIndex + 1]];
  if (!includesTag(remainder, 'number') || isPlotCount(remainder, neighbors)) return parts;
  return [...parts, { nounIndex: endIndex, startIndex: splitIndex, endIndex, ambiguousNumbers }];
}

/** "৯৫৫ দাগের সংলগ্ন", or "১০ শতক, যাহা ৯৫৫ দাগের উত্তরে". "৯৫৬ দাগের উত্তরে ১০ শতক" lies in that dag. */
function isNeighboringPlot(tokens, nounIndex) {
  const next = tokens[nounIndex + 1];
  if (hasTag(next, 'adjacent')) return true;
  const isLandmark = hasTag(next, 'direction', 'side') && !isNominative(tokens[nounIndex]);
  if (!isLandmark || includesTag(listFollowing(tokens, nounIndex), 'area')) return false;
  return includesTag(tokens.slice(0, nounIndex), 'dag');
}

/** The number of "১০৯ নং মৌজা" is the mouza's J.L. number. */
function getFactKind(tokens, { nounIndex, endIndex }) {
  if (isNeighboringPlot(tokens, nounIndex)) return undefined;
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
    if (!kind) return [];
    const isCalledWrong = includesTag(listPreceding(tokens, list.startIndex, LABEL_TOKEN_COUNT), 'erroneous');
    return assignSurveyLabels(tokens, list).map((fact) => ({
      ...fact,
      kind,
      field: isCalledWrong || list.ambiguousNumbers?.includes(fact.token) ? markUncertain(fact.field) : fact.field,
    }));
  });
}
