import { BREAK, hasTag, includesTag, isContinuation } from '../tokens/token.js';
import { findRunEnd, findRunStart, listFollowing, listPreceding, listTagIndexes } from '../tokens/tokenRanges.js';

const LABEL_TOKEN_COUNT = 14;
const FOLLOWING_TOKEN_COUNT = 7;

const SQUARE_UNIT = /বর্গ|স্কযার/; // the key of ১২০০ বর্গফুট

/** Returns the words that describe an area before it, back to the previous value or the start of its cell. */
function listLabel(tokens, index) {
  const preceding = [...listPreceding(tokens, index, LABEL_TOKEN_COUNT), tokens[index]];
  const isInLabel = (token, otherIndex) =>
    !hasTag(token, 'area', 'money') && (!token.tableRow || preceding[otherIndex + 1].breakBefore < BREAK.column);
  return preceding.slice(findRunStart(preceding, preceding.length - 1, isInLabel), -1);
}

/** Returns the words that describe an area after it, unless they lead up to another area. */
function listPredicate(tokens, index) {
  const following = listFollowing(tokens, index, FOLLOWING_TOKEN_COUNT);
  const endIndex = findRunEnd(
    following,
    0,
    (token) => hasTag(token, 'word') && isContinuation(token) && !hasTag(token, 'connector'),
  );
  return hasTag(following[endIndex], 'area', 'colon', 'connector') ? [] : following.slice(0, endIndex);
}

function hasTransferWord(tokens) {
  return includesTag(tokens, 'transferred', 'received', 'deedType', 'thisDeed');
}

/** True for X in "X এর মধ্যে Y" and in "X। তন্মধ্যে Y". */
function isFollowedByConnector(tokens, index) {
  const isBetween = (token, otherIndex) =>
    otherIndex - index <= 5 &&
    !hasTag(token, 'connector', 'area', 'direction', 'number') &&
    token.tableRow === tokens[index].tableRow;
  return hasTag(tokens[findRunEnd(tokens, index + 1, isBetween)], 'connector');
}

function isFloorArea(tokens, index) {
  const context = [
    ...listPreceding(tokens, index, LABEL_TOKEN_COUNT),
    ...listFollowing(tokens, index, FOLLOWING_TOKEN_COUNT),
  ];
  return SQUARE_UNIT.test(tokens[index].key) && includesTag(context, 'building');
}

/**
 * Finds each area of land, with what the words around it say: that it is transferred, that it is a whole of which a
 * part follows, or that it is a total. A flat's floor area is not land.
 */
export function readAreas(tokens) {
  return listTagIndexes(tokens, 'area')
    .filter((index) => !isFloorArea(tokens, index))
    .map((index) => {
      const label = listLabel(tokens, index);
      const ownLabel = label.slice(label.findLastIndex((token) => hasTag(token, 'number', 'connector', 'comma')) + 1);
      const hasPart = isFollowedByConnector(tokens, index);
      const isTransferred = !hasPart && (hasTransferWord(ownLabel) || hasTransferWord(listPredicate(tokens, index)));
      const isPlotLabel =
        includesTag(ownLabel, 'dag', 'khatian') && includesTag(ownLabel, 'total', 'quantity', 'colon');
      const isCounted = includesTag(label, 'numberWord', 'counter');
      return {
        kind: 'area',
        token: tokens[index],
        hasPart,
        isTransferred,
        isWhole: hasPart || (!isTransferred && !isCounted && (isPlotLabel || includesTag(ownLabel, 'wholePlot'))),
        isTotal: includesTag(label, 'total'),
        isTotalRow: includesTag(label, 'totalRow'),
        isRemainder: includesTag(ownLabel, 'remainder'),
      };
    });
}
