import { BREAK, hasTag, includesTag } from '../tokens/token.js';
import { findIndexBefore, listTagIndexes } from '../tokens/tokenRanges.js';
import { SURVEY_TAGS } from '../vocabulary/tagGroups.js';

/** One noun's list names a survey once, so a survey that recurs belongs to the next noun. */
function findRepeatedSurveyIndex(list) {
  return listTagIndexes(list, 'survey').find((index) =>
    list.slice(0, index).some((token) => token.key === list[index].key),
  );
}

/** Splits a list of two or more numbers that has no separator. ও precedes the last number of a noun. */
function inferSplit(list, numberIndexes) {
  const isAfterConjunction = (index) => hasTag(list[index - 1], 'conjunction');
  const innerIndexes = numberIndexes.slice(1, -1);
  const closingIndex = innerIndexes.find(isAfterConjunction);
  if (closingIndex !== undefined) return { splitOffset: closingIndex + 1 };

  const surveyIndex = findRepeatedSurveyIndex(list);
  if (surveyIndex !== undefined) return { splitOffset: surveyIndex };

  // "এস.এ ৪৪, আর.এস ৩২৭, ৯৫৬": the surveys end where the second noun's numbers begin.
  const hasSurvey = (index) => hasTag(list[findIndexBefore(list, index, 'dot', 'colon')], ...SURVEY_TAGS);
  const isCertain = innerIndexes.every(hasSurvey) && !hasSurvey(numberIndexes.at(-1));
  if (isCertain) return { splitOffset: numberIndexes.at(-2) + 1 };
  const lastOwnIndex = isAfterConjunction(numberIndexes.at(-1)) ? numberIndexes[0] : numberIndexes.at(-2);
  return { splitOffset: lastOwnIndex + 1, ambiguousNumbers: innerIndexes.map((index) => list[index]) };
}

/**
 * Finds where a list between two nouns passes from the first to the second: জে.এল নং ৪৫, এস.এ ১২ নং খতিয়ানে.
 * @returns {{ splitOffset: number, ambiguousNumbers?: object[] }} ambiguousNumbers may belong to either noun.
 */
export function splitNumberList(list, firstNoun) {
  const numberIndexes = listTagIndexes(list, 'number');
  const afterFirstNumber = numberIndexes[0] + 1;
  const hasSurveyFirst = includesTag(list.slice(0, afterFirstNumber), ...SURVEY_TAGS);
  if (!hasTag(firstNoun, 'dag', 'khatian', 'jlNo')) {
    return { splitOffset: hasSurveyFirst || hasTag(firstNoun, 'mouza') ? 0 : afterFirstNumber };
  }
  if (numberIndexes.length === 1 || (hasTag(firstNoun, 'jlNo') && !hasSurveyFirst)) {
    return { splitOffset: afterFirstNumber };
  }

  const isSeparator = (token) =>
    token.text === ';' || token.breakBefore === BREAK.paragraph || hasTag(token, 'relativeSurvey');
  const offset = list.slice(afterFirstNumber, numberIndexes.at(-1) + 1).findIndex(isSeparator);
  return offset === -1 ? inferSplit(list, numberIndexes) : { splitOffset: afterFirstNumber + offset };
}
