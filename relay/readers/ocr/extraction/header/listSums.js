import { parseAmount } from '../selectAmount.js';
import { hasTag, includesTag, isContinuation } from '../tokens/token.js';
import {
  findRunEnd,
  findRunStart,
  listFollowing,
  listNeighbors,
  listPreceding,
  listTagIndexes,
} from '../tokens/tokenRanges.js';
import { listPriorCitations } from './extractPriorDeeds.js';

const PURPOSE_TAGS = ['otherMoney', 'advance', 'valuation', 'loan', 'price'];
const PRECEDING_TOKEN_COUNT = 10;
const FOLLOWING_TOKEN_COUNT = 4;
const CLAUSE_TOKEN_COUNT = 24;
const QUALIFIER_TOKEN_COUNT = 3;

const PAST_PERFECT = /(?:যা|ে)ছিল/; // the key of করিয়াছিলাম
const SOLD_FOR = /টাকায$/; // the key of ৫০০ টাকায়

/** The label nearest to the sum decides, together with its qualifiers: অবশিষ্ট মূল্য is a balance, not the price. */
function findPurposeBefore(tokens, index) {
  const preceding = listPreceding(tokens, index, PRECEDING_TOKEN_COUNT);
  const label = preceding.slice(findRunStart(preceding, preceding.length, (token) => !hasTag(token, 'money')));
  const labelIndex = label.findLastIndex((token) => hasTag(token, ...PURPOSE_TAGS));
  if (labelIndex === -1) return undefined;

  // "মূল্যের মধ্যে" and "মূল্য বাবদ পূর্বে" introduce a part of the price.
  const isPart = hasTag(label[labelIndex + 1], 'connector') || includesTag(label.slice(labelIndex), 'earlier');
  if (isPart && hasTag(label[labelIndex], 'price')) {
    return findPurposeAfter(tokens, index) === 'advance' ? 'advance' : 'otherMoney';
  }

  const isQualifier = (token, otherIndex) =>
    hasTag(token, 'word') &&
    !hasTag(token, 'total', 'land') &&
    labelIndex - otherIndex < QUALIFIER_TOKEN_COUNT &&
    isContinuation(label[otherIndex + 1]);
  const phrase = label.slice(findRunStart(label, Math.max(0, labelIndex), isQualifier), labelIndex + 1);
  return PURPOSE_TAGS.find((tag) => includesTag(phrase, tag));
}

function findPurposeAfter(tokens, index) {
  const following = listFollowing(tokens, index, FOLLOWING_TOKEN_COUNT);
  const isInPhrase = (token) =>
    isContinuation(token) && hasTag(token, 'word') && !hasTag(token, 'connector', 'conjunction');
  const phrase = following.slice(0, findRunEnd(following, 0, isInPhrase));
  const label = phrase.find((token) => hasTag(token, ...PURPOSE_TAGS));
  const isSoldFor = SOLD_FOR.test(tokens[index].key) || hasTag(phrase[0], 'exchangedFor');
  return PURPOSE_TAGS.find((tag) => hasTag(label, tag)) ?? (isSoldFor ? 'price' : undefined);
}

/** Returns the tokens around tokens[index] in its sentence, between one verb and the next. */
function listClauseTokens(tokens, index) {
  const [preceding, following] = [listPreceding, listFollowing].map((listSide) =>
    listSide(tokens, index, CLAUSE_TOKEN_COUNT),
  );
  const isInClause = (token) => !hasTag(token, 'verb');
  return [
    ...preceding.slice(findRunStart(preceding, preceding.length, isInClause)),
    ...following.slice(0, findRunEnd(following, 0, isInClause)),
  ];
}

function findPurpose(tokens, index) {
  // A sum with no words around it may be the face value of the stamp paper.
  if (!includesTag(listNeighbors(tokens, index, FOLLOWING_TOKEN_COUNT), 'word')) return 'bare';
  return findPurposeBefore(tokens, index) ?? findPurposeAfter(tokens, index) ?? null;
}

/** Under a heading about the price, the largest sum is the price and the others are the parts that it was paid in. */
function selectLargestAsPrice(sums) {
  const payments = sums.filter(({ purpose }) => purpose === 'price' || purpose === null || purpose === 'bare');
  const largest = findLargestSum(payments);
  if (payments.length > 1 && largest.purpose === null) return sums;
  return sums.map((sum) =>
    payments.includes(sum) ? { ...sum, purpose: sum === largest ? 'price' : null, isLabelled: true } : sum,
  );
}

export function findLargestSum(sums) {
  return sums.toSorted((left, right) => parseAmount(right.token).value - parseAmount(left.token).value)[0];
}

/** Returns each sum of money that is not part of an earlier deed's story, with what it is for. */
export function listSums(deed) {
  const citedNumbers = new Set(listPriorCitations(deed).map((citation) => citation.number));
  const isAboutEarlierDeed = (token) => citedNumbers.has(token) || PAST_PERFECT.test(token.key);
  return deed.sections.flatMap(({ kind, heading, tokens }) => {
    const sums = listTagIndexes(tokens, 'money')
      .filter((index) => !listClauseTokens(tokens, index).some(isAboutEarlierDeed))
      .map((index) => ({
        token: tokens[index],
        purpose: findPurpose(tokens, index),
        isLabelled: deed.frontMatter.includes(tokens[index]),
      }));
    const isAboutPrice = kind === 'payment' && PURPOSE_TAGS.find((tag) => includesTag(heading, tag)) === 'price';
    return isAboutPrice ? selectLargestAsPrice(sums) : sums;
  });
}
