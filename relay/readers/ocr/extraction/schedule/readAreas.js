import { parseAmount } from '../selectAmount.js';
import { BREAK, hasTag, includesTag, isContinuation } from '../tokens/token.js';
import {
  findRunEnd,
  findRunStart,
  listFollowing,
  listPreceding,
  listTagIndexes,
  splitBefore,
} from '../tokens/tokenRanges.js';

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

/** True for X in "X এর মধ্যে Y" and in "X। তন্মধ্যে Y". */
function isFollowedByConnector(tokens, index) {
  const isBetween = (token, otherIndex) =>
    otherIndex - index <= 5 &&
    !hasTag(token, 'connector', 'area', 'direction', 'number', 'today', 'verb', 'toward') &&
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

function describeArea(tokens, index) {
  const label = listLabel(tokens, index);
  const ownLabel = label.slice(label.findLastIndex((token) => hasTag(token, 'number', 'connector', 'comma')) + 1);
  const description = [...ownLabel, ...listPredicate(tokens, index)];
  const hasPart = isFollowedByConnector(tokens, index);
  const isTransferred = !hasPart && includesTag(description, 'transferred', 'deedType', 'thisDeed');
  const isReceived = !hasPart && includesTag(description, 'received');
  const isPlotLabel = includesTag(ownLabel, 'dag', 'khatian') && includesTag(ownLabel, 'total', 'quantity', 'colon');
  const isTotalColumn =
    tokens[index].tableRow !== undefined &&
    ownLabel.some((token) => hasTag(token, 'total') && !hasTag(token, 'totalRow'));
  const hasWholeLabel =
    (isPlotLabel && !includesTag(label, 'numberWord', 'counter')) ||
    isTotalColumn ||
    (includesTag(ownLabel, 'wholePlot') && includesTag(ownLabel, 'colon', 'quantity'));
  return {
    kind: 'area',
    token: tokens[index],
    hasPart,
    isTransferred,
    isReceived,
    isWhole: hasPart || (hasWholeLabel && !isTransferred && !isReceived),
    isTotal: includesTag(label, 'total'),
    isTotalRow: includesTag(label, 'totalRow'),
    isRemainder: includesTag(ownLabel, 'remainder'),
    isRestatement:
      includesTag(label, 'restatement', 'localMeasure') &&
      !includesTag(label, 'number', 'connector') &&
      hasTag(tokens[index - label.length - 1], 'area'),
  };
}

/** Of "৮.২৫ শতক, যাহা স্থানীয় মাপে ৫ কাঠা", keeps the statement in a unit of fixed size. */
function mergeRestatements(statements) {
  const { token } = statements.find((statement) => !parseAmount(statement.token).isRegional) ?? statements[0];
  const { hasPart } = statements.at(-1);
  const isTransferred = !hasPart && statements.some((statement) => statement.isTransferred);
  return {
    ...statements[0],
    token,
    hasPart,
    isTransferred,
    isWhole: hasPart || (statements[0].isWhole && !isTransferred),
  };
}

/**
 * Finds each area of land, with what the words around it say: that it is transferred, that it is a whole of which a
 * part follows, or that it is a total. A flat's floor area is not land.
 */
export function readAreas(tokens) {
  const areas = listTagIndexes(tokens, 'area')
    .filter((index) => !isFloorArea(tokens, index))
    .map((index) => describeArea(tokens, index));
  return splitBefore(areas, (area) => !area.isRestatement).map(mergeRestatements);
}
