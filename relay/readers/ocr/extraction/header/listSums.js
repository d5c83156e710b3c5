import { greatest } from 'd3-array';
import { parseAmount } from '../parseAmount.js';
import { isPastPerfect } from '../tokens/isPastPerfect.js';
import { findByTag, hasTag, includesTag } from '../tokens/token.js';
import { listFollowing, listPreceding, listTagIndexes, sliceRun, sliceRunBefore } from '../tokens/tokenRanges.js';
import { listWordKeys } from '../vocabulary/matchVocabulary.js';
import { listPriorCitations } from './extractPriorDeeds.js';
import { findPurposeTag, findSumPurpose } from './sumPurpose.js';

/** The description of an earlier seller may stand between a cited deed and its price. */
const CLAUSE_TOKEN_COUNT = 24;

/** As many as in "এবং অদ্য ব্যাংক চেকে" and the sum after it. */
const JOINED_SUM_TOKEN_COUNT = 5;

/** As many as in "সর্বমোট বিক্রয় মূল্য: মং". */
const LABEL_TOKEN_COUNT = 5;

/** A deed narrates earlier purchases with these forms, and its own with করিলাম or করিলেন. */
const NARRATIVE_VERB_KEYS = listWordKeys('করেন, করি');

/** Returns the tokens around tokens[index] in its sentence, between one verb and the next. */
function listClauseTokens(tokens, index) {
  const preceding = listPreceding(tokens, index, CLAUSE_TOKEN_COUNT);
  const following = listFollowing(tokens, index, CLAUSE_TOKEN_COUNT);
  const isInClause = (token) => !hasTag(token, 'verb');
  return [...sliceRunBefore(preceding, preceding.length, isInClause), ...sliceRun(following, 0, isInClause)];
}

/** "৫,০০০/- টাকা মূল্যে খরিদ করেন" or "… বিক্রয় করেন" */
function isPriceOfEarlierPurchase(tokens, index) {
  const following = listFollowing(tokens, index, CLAUSE_TOKEN_COUNT);
  const verbIndex = following.findIndex((token) => hasTag(token, 'verb'));
  const isOwnSale = includesTag(listClauseTokens(tokens, index), 'today', 'thisDeed', 'recipient');
  const isEarlierSale = hasTag(following[verbIndex - 1], 'deedType') && !isOwnSale;
  return (
    (isEarlierSale || hasTag(following[verbIndex - 1], 'past')) &&
    NARRATIVE_VERB_KEYS.includes(following[verbIndex].key)
  );
}

/** In "মূল্য বাবদ নগদ ১,০০০/- টাকা এবং চেকে ৩,০০০/- টাকা", the label covers both sums, so it is neither one's purpose. */
function hasSharedLabel(tokens, index, separatorTags) {
  const following = listFollowing(tokens, index, JOINED_SUM_TOKEN_COUNT);
  const next = findByTag(following, 'money', 'verb');
  if (!hasTag(following[0], ...separatorTags) || !hasTag(next, 'money')) return false;
  return findSumPurpose(tokens, tokens.indexOf(next)) === null;
}

function listLabelTokens(tokens, index) {
  const preceding = listPreceding(tokens, index, LABEL_TOKEN_COUNT);
  return sliceRunBefore(preceding, preceding.length, (token) => !hasTag(token, 'money'));
}

/** True for "স্থাপনার মূল্য", and false for "জমি ও স্থাপনার মূল্য". */
function isBuildingLabel(label) {
  return includesTag(label, 'building') && !includesTag(label, 'land');
}

function findOwnPurpose(tokens, index) {
  const purpose = findSumPurpose(tokens, index);
  // After a price, a comma more often introduces the parts that it was paid in.
  const separatorTags = purpose === 'advance' ? ['conjunction', 'comma'] : ['conjunction'];
  return ['price', 'advance'].includes(purpose) && hasSharedLabel(tokens, index, separatorTags) ? null : purpose;
}

/** Under a heading about the price, the largest sum is the price and the others are the parts that it was paid in. */
function selectLargestAsPrice(sums) {
  const payments = sums.filter(({ purpose }) => purpose === 'price' || purpose === null || purpose === 'isolated');
  const largest = findLargestSum(payments);
  if (payments.length > 1 && largest.purpose === null) return sums;
  return sums.map((sum) =>
    payments.includes(sum) ? { ...sum, purpose: sum === largest ? 'price' : null, isLabelled: true } : sum,
  );
}

export function findLargestSum(sums) {
  return greatest(sums, ({ token }) => parseAmount(token).value ?? 0);
}

/** Returns each sum of money that does not belong to an earlier deed, with its purpose. */
export function listSums(deed) {
  const citedNumbers = new Set(listPriorCitations(deed).map((citation) => citation.number));
  const isAboutEarlierDeed = (token) => citedNumbers.has(token) || isPastPerfect(token);
  return deed.sections.flatMap(({ kind, heading, tokens }) => {
    const sums = listTagIndexes(tokens, 'money')
      .filter((index) => !listClauseTokens(tokens, index).some(isAboutEarlierDeed))
      .filter((index) => !isPriceOfEarlierPurchase(tokens, index))
      .map((index) => ({
        token: tokens[index],
        purpose: findOwnPurpose(tokens, index),
        isTotal: includesTag(listLabelTokens(tokens, index), 'total'),
        isPartPossible: kind === 'schedule' || includesTag(listLabelTokens(tokens, index), 'share'),
        isPaidToday: includesTag(listLabelTokens(tokens, index), 'today'),
        isBuildingPrice: isBuildingLabel(listLabelTokens(tokens, index)),
        isLabelled: deed.frontMatter.includes(tokens[index]),
      }));
    const isAboutPrice = kind === 'payment' && findPurposeTag(heading) === 'price';
    return isAboutPrice ? selectLargestAsPrice(sums) : sums;
  });
}
