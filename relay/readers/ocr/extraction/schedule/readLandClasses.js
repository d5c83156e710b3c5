import { createField, isReadClearly } from '../createField.js';
import { hasTag, isNominative, isUnknownWord } from '../tokens/token.js';
import { listTagIndexes, skipTags, sliceValue } from '../tokens/tokenRanges.js';

/** As many as in "ভিটা ও লিচু বাগান". */
const MAX_CLASS_TOKEN_COUNT = 4;

/** শ্রেণী: ভিটা ও চাতাল */
function readLabelledClass(tokens, labelIndex) {
  const startIndex = skipTags(tokens, labelIndex + 1, 'colon');
  const isClassWord = (token) => isUnknownWord(token) || hasTag(token, 'landClass');
  const isInClass = (token, index) =>
    index - startIndex < MAX_CLASS_TOKEN_COUNT &&
    (isClassWord(token) || (hasTag(token, 'conjunction') && isClassWord(tokens[index + 1])));
  return isNominative(tokens[labelIndex]) ? sliceValue(tokens, startIndex, isInClass) : [];
}

/** "নাল ৫৮ শতক", "নাল জমি" or "নাল শ্রেণির" */
function isUnlabelledClass(tokens, index) {
  return hasTag(tokens[index + 1], 'area', 'land', 'classLabel') || hasTag(tokens[index - 1], 'area', 'dag');
}

/** বাড়ী ও বাগান */
function readUnlabelledClass(tokens, startIndex) {
  const isInClass = (token, index) =>
    hasTag(token, 'landClass') || (hasTag(token, 'conjunction') && hasTag(tokens[index + 1], 'landClass'));
  return sliceValue(tokens, startIndex, isInClass);
}

/** A word that the vocabulary lacks may be misread: বাস্ত for বাস্তু. */
function createClassField(words) {
  return createField(words, isReadClearly(words) && !words.some(isUnknownWord));
}

/** Finds each class of land, as { kind, token, field }. */
export function readLandClasses(tokens) {
  const labelledClasses = listTagIndexes(tokens, 'classLabel').map((index) => readLabelledClass(tokens, index));
  const labelledTokens = new Set(labelledClasses.flat());
  const unlabelledClasses = listTagIndexes(tokens, 'landClass')
    .filter((index) => !labelledTokens.has(tokens[index]) && isUnlabelledClass(tokens, index))
    .map((index) => readUnlabelledClass(tokens, index));
  return [...labelledClasses, ...unlabelledClasses]
    .filter((words) => words.length > 0)
    .map((words) => ({ kind: 'landClass', token: words[0], field: createClassField(words) }));
}
