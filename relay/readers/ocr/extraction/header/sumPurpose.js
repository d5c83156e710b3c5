import { BREAK, findByTag, hasTag, includesTag, isContinuation } from '../tokens/token.js';
import {
  findRunStart,
  listFollowing,
  listNeighbors,
  listPreceding,
  sliceRun,
  sliceRunBefore,
} from '../tokens/tokenRanges.js';

/** In order of precedence. */
const PURPOSE_TAGS = ['otherMoney', 'advance', 'valuation', 'loan', 'price'];

/** A label usually precedes its sum, and may be far from it. One that follows is adjacent: ৫০০ টাকা বায়না বাবদ. */
const PRECEDING_TOKEN_COUNT = 10;
const FOLLOWING_TOKEN_COUNT = 4;

/** As many as in সরকারি বাজার মূল্য. */
const MAX_LABEL_TOKEN_COUNT = 3;

const SOLD_FOR = /টাকায$/; // the key of ৫০০ টাকায়

export function findPurposeTag(tokens) {
  return PURPOSE_TAGS.find((tag) => includesTag(tokens, tag));
}

/** True for "প্রতি শতক জমির মূল্য", and false where মোট follows: "প্রতি শতক হিসাবে মোট মূল্য". */
function isRateLabel(label) {
  const phrase = sliceRunBefore(
    label,
    label.length,
    (token) => !hasTag(token, 'total') && token.breakBefore !== BREAK.column,
  );
  return includesTag(phrase, 'each') && includesTag(phrase, 'areaUnit');
}

/** True for "৮০,০০০/- টাকা প্রতি শতক দরে", and false where another sum follows as the rate. */
function isFollowedByRateLabel(tokens, index) {
  const following = listFollowing(tokens, index, FOLLOWING_TOKEN_COUNT);
  return hasTag(following[0], 'each') && hasTag(following[1], 'areaUnit') && !includesTag(following, 'money');
}

/** The label nearest to the sum decides, together with its qualifiers: অবশিষ্ট মূল্য is a balance, not the price. */
function findPurposeBefore(tokens, index) {
  const preceding = listPreceding(tokens, index, PRECEDING_TOKEN_COUNT);
  const label = sliceRunBefore(preceding, preceding.length, (token) => !hasTag(token, 'money'));
  const labelIndex = label.findLastIndex((token) => hasTag(token, ...PURPOSE_TAGS));
  if (labelIndex === -1) return undefined;
  // "বায়নার টাকা হইতে" introduces a deduction from the advance.
  const isDeduction =
    hasTag(label[labelIndex], 'advance') && hasTag(label.at(-2), 'moneyUnit') && hasTag(label.at(-1), 'connector');
  if (isDeduction || isRateLabel(label)) return 'otherMoney';

  // "মূল্যের মধ্যে" and "মূল্য বাবদ পূর্বে" introduce a part of the price.
  const isPart = hasTag(label[labelIndex + 1], 'connector') || includesTag(label.slice(labelIndex), 'earlier');
  if (isPart && hasTag(label[labelIndex], 'price')) {
    return findPurposeAfter(tokens, index) === 'advance' ? 'advance' : 'otherMoney';
  }

  const isQualifier = (token, otherIndex) =>
    hasTag(token, 'word') &&
    !hasTag(token, 'total', 'land') &&
    labelIndex - otherIndex < MAX_LABEL_TOKEN_COUNT &&
    isContinuation(label[otherIndex + 1]);
  const phrase = label.slice(findRunStart(label, labelIndex, isQualifier), labelIndex + 1);
  return findPurposeTag(phrase);
}

function findPurposeAfter(tokens, index) {
  const following = listFollowing(tokens, index, FOLLOWING_TOKEN_COUNT);
  const isInPhrase = (token) =>
    isContinuation(token) && hasTag(token, 'word') && !hasTag(token, 'connector', 'conjunction');
  const phrase = sliceRun(following, 0, isInPhrase);
  const label = findByTag(phrase, ...PURPOSE_TAGS);
  const isSoldFor = SOLD_FOR.test(tokens[index].key) || hasTag(phrase[0], 'exchangedFor');
  return PURPOSE_TAGS.find((tag) => hasTag(label, tag)) ?? (isSoldFor ? 'price' : undefined);
}

/** Returns one of PURPOSE_TAGS for the sum at tokens[index], 'isolated', or null when its words give no purpose. */
export function findSumPurpose(tokens, index) {
  // A sum with no words around it may be the face value of the stamp paper.
  if (!includesTag(listNeighbors(tokens, index, FOLLOWING_TOKEN_COUNT), 'word')) return 'isolated';
  if (isFollowedByRateLabel(tokens, index)) return 'otherMoney';
  return findPurposeBefore(tokens, index) ?? findPurposeAfter(tokens, index) ?? null;
}
