import { BREAK, hasTag, includesTag, isContinuation } from '../tokens/token.js';
import { findRunEnd, findRunStart, listFollowing, listPreceding, sliceRunBefore } from '../tokens/tokenRanges.js';
import { SURVEY_TAGS } from '../vocabulary/tagGroups.js';
import { isAreaIncomplete, isFollowedByShare, isSetApart } from './isAreaIncomplete.js';

/** Holds a column's label from two header rows, with its unit. */
const LABEL_TOKEN_COUNT = 14;

/** As many as in "নাল জমি অত্র সাফ কবলা মূলে বিক্রীত". */
const FOLLOWING_TOKEN_COUNT = 7;

/** As many as in "চালা শ্রেণির জমি, ইহার" before কাতে. */
const MAX_CONNECTOR_DISTANCE = 5;

/** An area with such a word is what the donor owns, which may be less than the dag: দাতার প্রাপ্ত ২০ শতক. */
const HOLDING_TAGS = ['holding', 'donor', 'received', 'ownership', 'past'];

const SQUARE_UNIT = /বর্গ|স্কযার/; // the key of ১২০০ বর্গফুট

/** Returns the words that describe an area before it, back to the previous value or the start of its cell. */
function listLabelTokens(tokens, index) {
  const preceding = [...listPreceding(tokens, index, LABEL_TOKEN_COUNT), tokens[index]];
  const isInLabel = (token, otherIndex) =>
    !hasTag(token, 'area', 'money') && (!token.tableRow || preceding[otherIndex + 1].breakBefore < BREAK.column);
  return preceding.slice(findRunStart(preceding, preceding.length - 1, isInLabel), -1);
}

/** Returns the words that describe an area after it, unless they lead up to another area. */
function listPredicateTokens(tokens, index) {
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
    otherIndex - index <= MAX_CONNECTOR_DISTANCE &&
    !hasTag(token, 'connector', 'area', 'direction', 'number', 'today', 'verb', 'toward') &&
    token.tableRow === tokens[index].tableRow;
  return hasTag(tokens[findRunEnd(tokens, index + 1, isBetween)], 'connector');
}

export function isFloorArea(tokens, index) {
  const context = [
    ...listPreceding(tokens, index, LABEL_TOKEN_COUNT),
    ...listFollowing(tokens, index, FOLLOWING_TOKEN_COUNT),
  ];
  return SQUARE_UNIT.test(tokens[index].key) && includesTag(context, 'building');
}

/** "দাগে মোট জমি", a column headed মোট, or "ষোল আনায়:". "দুই দাগে মোট" is a sum of transfers. */
function isWholePlotLabel(label, ownLabel, isInTable) {
  const isPlotLabel = includesTag(ownLabel, 'dag', 'khatian') && includesTag(ownLabel, 'total', 'quantity', 'colon');
  if (isPlotLabel && !includesTag(label, 'numberWord', 'counter')) return true;
  if (isInTable && ownLabel.some((token) => hasTag(token, 'total') && !hasTag(token, 'totalRow'))) return true;
  return includesTag(ownLabel, 'wholePlot') && includesTag(ownLabel, 'colon', 'quantity');
}

/** True for the second area of "৮.২৫ শতক, যাহা স্থানীয় মাপে ৫ কাঠা". */
function isRestatement(label, tokenBeforeLabel) {
  const isEquivalence = includesTag(label, 'restatement', 'localMeasure') && !includesTag(label, 'number', 'connector');
  return isEquivalence && hasTag(tokenBeforeLabel, 'area');
}

/** True for the second area of "৫ শতক এবং … ৫ শতক", and for "২ নং দাতার ৫ শতক". Neither repeats an equal area. */
function isPortionLabel(label) {
  const hasNumberedDonor = label.some(
    (token, index) => hasTag(token, 'donor') && hasTag(label[index - 1], 'numberSign'),
  );
  return hasNumberedDonor || (hasTag(label[0], 'conjunction') && !includesTag(label, ...SURVEY_TAGS));
}

/** Returns the Fact for the area at tokens[index]. hasPart means that a part of it follows: the X of "X এর মধ্যে Y". */
export function describeArea(tokens, index) {
  const label = listLabelTokens(tokens, index);
  const ownLabel = sliceRunBefore(label, label.length, (token) => !hasTag(token, 'number', 'connector', 'comma'));
  const description = [...ownLabel, ...listPredicateTokens(tokens, index)];
  const hasPart = isFollowedByConnector(tokens, index);
  const isTransferred = !hasPart && includesTag(description, 'transferred', 'deedType', 'thisDeed');
  const isReceived = !hasPart && includesTag(description, 'received');
  const hasWholeLabel = isWholePlotLabel(label, ownLabel, tokens[index].tableRow !== undefined);
  return {
    kind: 'area',
    token: tokens[index],
    hasPart,
    isTransferred,
    isReceived,
    isWhole: hasPart || (hasWholeLabel && !isTransferred && !isReceived),
    // In "বিক্রীত জমি: X এর মধ্যে Y" the label is that of Y.
    hasTransferLabel: includesTag(ownLabel, 'transferred') && !hasTag(tokens[index + 1], 'connector'),
    isIncomplete: isAreaIncomplete(tokens, index, label),
    isSetApart: !isTransferred && isSetApart(tokens, index, ownLabel),
    hasShareAfter: isFollowedByShare(tokens, index),
    isAfterConnector: includesTag(label, 'connector'),
    isPortion: isPortionLabel(label),
    hasSquareUnit: SQUARE_UNIT.test(tokens[index].key),
    isHolding: includesTag(ownLabel, ...HOLDING_TAGS),
    isTotal: includesTag(label, 'total'),
    isTotalRow: includesTag(label, 'totalRow'),
    isRemainder: includesTag(ownLabel, 'remainder'),
    isRestatement: isRestatement(label, tokens[index - label.length - 1]),
  };
}
