import { BREAK, hasTag, includesTag, isContinuation } from './token.js';

/** Bounds every search for a sentence's ends, so that text without punctuation still takes linear time. */
const MAX_SENTENCE_TOKEN_COUNT = 60;

/** Returns the index of the first token from startIndex on for which isIncluded(token, index) is false. */
export function findRunEnd(tokens, startIndex, isIncluded) {
  let index = startIndex;
  while (index < tokens.length && isIncluded(tokens[index], index)) index += 1;
  return index;
}

/** Returns the start of the run of tokens that ends before endIndex and for which isIncluded(token, index) is true. */
export function findRunStart(tokens, endIndex, isIncluded) {
  let index = endIndex;
  while (index > 0 && isIncluded(tokens[index - 1], index - 1)) index -= 1;
  return index;
}

/** Returns the run that begins at startIndex. */
export function sliceRun(tokens, startIndex, isIncluded) {
  const endIndex = findRunEnd(tokens, startIndex, isIncluded);
  return tokens.slice(startIndex, endIndex);
}

/** Returns the run that ends before endIndex. */
export function sliceRunBefore(tokens, endIndex, isIncluded) {
  const startIndex = findRunStart(tokens, endIndex, isIncluded);
  return tokens.slice(startIndex, endIndex);
}

/** Returns at most maxCount tokens before endIndex. Unlike listPreceding, it ignores where sentences begin. */
export function sliceBefore(tokens, endIndex, maxCount) {
  const startIndex = Math.max(0, endIndex - maxCount);
  return tokens.slice(startIndex, endIndex);
}

/** As sliceRun, for the value of a label: it also ends with its cell or paragraph. */
export function sliceValue(tokens, startIndex, isIncluded) {
  const isInValue = (token, index) => (index === startIndex || isContinuation(token)) && isIncluded(token, index);
  return sliceRun(tokens, startIndex, isInValue);
}

export function skipTags(tokens, startIndex, ...tags) {
  return findRunEnd(tokens, startIndex, (token) => hasTag(token, ...tags));
}

/** Returns the index after a bracket that opens at startIndex and closes within maxCount tokens, or else startIndex. */
export function skipBracket(tokens, startIndex, maxCount) {
  if (!hasTag(tokens[startIndex], 'openBracket')) return startIndex;
  const closingOffset = tokens
    .slice(startIndex, startIndex + maxCount)
    .findIndex((token) => hasTag(token, 'closeBracket'));
  return closingOffset === -1 ? startIndex : startIndex + closingOffset + 1;
}

/** Returns the index of the nearest token before index that has none of tags, or -1. */
export function findIndexBefore(tokens, index, ...tags) {
  return findRunStart(tokens, index, (token) => hasTag(token, ...tags)) - 1;
}

export function listTagIndexes(tokens, ...tags) {
  const indexes = [];
  tokens.forEach((token, index) => {
    if (hasTag(token, ...tags)) indexes.push(index);
  });
  return indexes;
}

/** Splits items before each one for which isStart(item, index, currentGroup) is true. */
export function splitBefore(items, isStart) {
  const groups = [];
  items.forEach((item, index) => {
    if (index === 0 || isStart(item, index, groups.at(-1))) groups.push([]);
    groups.at(-1).push(item);
  });
  return groups;
}

export function trimSigns(tokens) {
  const isSign = (token) => hasTag(token, 'sign');
  return tokens.slice(findRunEnd(tokens, 0, isSign), findRunStart(tokens, tokens.length, isSign));
}

export function isSentenceStart(tokens, index) {
  const token = tokens[index];
  return token.breakBefore === BREAK.paragraph || hasTag(token, 'itemNumber') || hasTag(tokens[index - 1], 'fullStop');
}

export function splitSentences(tokens) {
  return splitBefore(tokens, (_, index) => isSentenceStart(tokens, index));
}

/** Returns the lines and columns outside tables that could be titles: they are not part of a wrapped paragraph. */
export function listStandaloneLines(tokens) {
  const lines = splitBefore(tokens, (token) => token.breakBefore !== BREAK.none);
  const isRunOn = (index) => lines[index + 1]?.[0].breakBefore === BREAK.wrap;
  const isEndOfProse = (line) => line[0].breakBefore === BREAK.wrap && includesTag(line, 'fullStop');
  return lines.filter((line, index) => !line[0].tableRow && !isRunOn(index) && !isEndOfProse(line));
}

/** Returns at most maxCount tokens that precede tokens[index] in its sentence. */
export function listPreceding(tokens, index, maxCount = MAX_SENTENCE_TOKEN_COUNT) {
  const isIncluded = (_, otherIndex) => index - otherIndex <= maxCount && !isSentenceStart(tokens, otherIndex + 1);
  return sliceRunBefore(tokens, index, isIncluded);
}

/** Returns at most maxCount tokens that follow tokens[index] in its sentence. */
export function listFollowing(tokens, index, maxCount = MAX_SENTENCE_TOKEN_COUNT) {
  const isIncluded = (_, otherIndex) => otherIndex - index <= maxCount && !isSentenceStart(tokens, otherIndex);
  return sliceRun(tokens, index + 1, isIncluded);
}

export function listNeighbors(tokens, index, maxCount) {
  return [...listPreceding(tokens, index, maxCount), ...listFollowing(tokens, index, maxCount)];
}
