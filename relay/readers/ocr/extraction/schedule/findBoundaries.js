import { BREAK, hasTag, includesTag } from '../tokens/token.js';
import { findRunEnd, isSentenceStart, listFollowing, splitBefore } from '../tokens/tokenRanges.js';

const MAX_SIDE_TOKEN_COUNT = 22;
const MIN_SIDE_COUNT = 3;

/** "উত্তরে", "উত্তর:" and "উঃ" name a side. The উত্তর of a place's name does not. */
function isSideLabel(tokens, index) {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (hasTag(token, 'directionAbbreviation')) return hasTag(next, 'colon', 'dot');
  return hasTag(token, 'direction') && (token.caseEnding === 'ে' || hasTag(next, 'colon', 'conjunction', 'side'));
}

/** পূর্বে and পূঃ share their first two letters, and পশ্চিমে and পঃ only the first. */
function getSide({ key }) {
  return key.startsWith('পু') ? 'পু' : key[0];
}

/** "পূর্ব পাশে ৮ শতক বিক্রীত।" says where in the dag the land lies, and does not join the boundaries that follow. */
function isNewSet(tokens, labelIndex, set) {
  const previousSide = tokens.slice(set.at(-1), labelIndex);
  const isPosition =
    set.length === 1 && includesTag(previousSide, 'area') && includesTag(previousSide, 'fullStop', 'transferred');
  const isRepeatedSide = set.some((index) => getSide(tokens[index]) === getSide(tokens[labelIndex]));
  return isPosition || isRepeatedSide || previousSide.length > MAX_SIDE_TOKEN_COUNT;
}

function isBoundarySentence(tokens, labelIndex) {
  return isSentenceStart(tokens, labelIndex) && !includesTag(listFollowing(tokens, labelIndex), 'area');
}

/**
 * Returns the tokens of each set of boundaries, from its first side to the end of its last. They name neighbours and
 * their dags, so the schedule is read without them.
 */
export function findBoundaries(tokens) {
  const labelIndexes = [...tokens.keys()].filter((index) => isSideLabel(tokens, index));
  const sets = splitBefore(labelIndexes, (labelIndex, _, set) => isNewSet(tokens, labelIndex, set));
  return sets
    .filter((set) => set.length >= MIN_SIDE_COUNT || isBoundarySentence(tokens, set[0]))
    .map((set, setIndex, completeSets) => {
      const maxEnd = Math.min(set.at(-1) + MAX_SIDE_TOKEN_COUNT, completeSets[setIndex + 1]?.[0] ?? Infinity);
      const isInLastSide = (token, index) =>
        index < maxEnd && !isSentenceStart(tokens, index) && !(token.tableRow && token.breakBefore === BREAK.column);
      return tokens.slice(set[0], findRunEnd(tokens, set.at(-1) + 1, isInLastSide));
    });
}
