import { BREAK, hasTag, includesTag, isNominative } from '../tokens/token.js';
import { findRunEnd, isSentenceStart, listFollowing, sliceBefore, splitBefore } from '../tokens/tokenRanges.js';

/** Ends a side that has no closing punctuation. */
const MAX_SIDE_TOKEN_COUNT = 22;

/** As many as in "চৌহদ্দি:". */
const BOUNDARY_LABEL_TOKEN_COUNT = 2;

const SIDE_COUNT = 4;

/** OCR may lose one label. */
const MIN_SIDE_COUNT = SIDE_COUNT - 1;

/** After the word চৌহদ্দি, a side needs no ending or colon: "উত্তর ৯৫৫ দাগ, দক্ষিণ রাস্তা". */
function isListedSide(tokens, index) {
  const isItemStart = isSentenceStart(tokens, index) || hasTag(tokens[index - 1], 'comma');
  const preceding = sliceBefore(tokens, index, isItemStart ? MAX_SIDE_TOKEN_COUNT : BOUNDARY_LABEL_TOKEN_COUNT);
  return includesTag(preceding, 'boundary');
}

/** "উত্তরে", "উত্তর:" and "উঃ" name a side. The উত্তর of a place's name does not. */
function isSideLabel(tokens, index) {
  const token = tokens[index];
  const next = tokens[index + 1];
  if (hasTag(token, 'directionAbbreviation')) return hasTag(next, 'colon', 'dot');
  if (!hasTag(token, 'direction')) return false;
  return token.caseEnding === 'ে' || hasTag(next, 'colon', 'conjunction', 'side') || isListedSide(tokens, index);
}

/** পূর্বে and পূঃ share their first two letters, and পশ্চিমে and পঃ only the first. */
function getDirectionKey({ key }) {
  return key.startsWith('পু') ? 'পু' : key[0];
}

/** "পূর্ব পাশে ৮ শতক বিক্রীত।" says where in the dag the land lies, and does not join the boundaries that follow. */
function isNewSet(tokens, labelIndex, set) {
  const previousSide = tokens.slice(set.at(-1), labelIndex);
  const isPosition =
    set.length === 1 && includesTag(previousSide, 'area') && includesTag(previousSide, 'fullStop', 'transferred');
  const isRepeatedSide = set.some((index) => getDirectionKey(tokens[index]) === getDirectionKey(tokens[labelIndex]));
  return isPosition || isRepeatedSide || previousSide.length > MAX_SIDE_TOKEN_COUNT;
}

/** True for a sentence that begins with a side, and for "১২ শতক, যাহার উত্তরে ১১৯ দাগ", unless an area follows. */
function isBoundaryClause(tokens, labelIndex) {
  const isRelativeClause =
    hasTag(tokens[labelIndex - 1], 'functionWord') && hasTag(tokens[labelIndex - 2], 'comma', 'area');
  const isClauseStart = isSentenceStart(tokens, labelIndex) || (isRelativeClause && !isNominative(tokens[labelIndex]));
  return isClauseStart && !includesTag(listFollowing(tokens, labelIndex), 'area');
}

function findSideEnd(tokens, labelIndex, nextSetIndex = tokens.length) {
  const maxEndIndex = Math.min(labelIndex + MAX_SIDE_TOKEN_COUNT, nextSetIndex);
  return findRunEnd(tokens, labelIndex + 1, (token, index) => {
    const isNextCell = token.tableRow && token.breakBefore === BREAK.column;
    return index < maxEndIndex && !isSentenceStart(tokens, index) && !isNextCell;
  });
}

/**
 * Returns the tokens of each set of boundaries, from its first side to the end of its last. They name neighbours and
 * their dags, so the schedule is read without them.
 */
export function findBoundaries(tokens) {
  const labelIndexes = [...tokens.keys()].filter((index) => isSideLabel(tokens, index));
  const candidateSets = splitBefore(labelIndexes, (labelIndex, _, set) => isNewSet(tokens, labelIndex, set));
  const sets = candidateSets.filter((set) => set.length >= MIN_SIDE_COUNT || isBoundaryClause(tokens, set[0]));
  return sets.map((set, setIndex) => tokens.slice(set[0], findSideEnd(tokens, set.at(-1), sets[setIndex + 1]?.[0])));
}

export function hasEverySide(boundaryTokens) {
  return boundaryTokens.filter((_, index) => isSideLabel(boundaryTokens, index)).length === SIDE_COUNT;
}
