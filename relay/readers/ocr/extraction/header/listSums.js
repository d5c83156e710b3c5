import { greatest } from 'd3-array';
import { parseAmount } from '../parseAmount.js';
import { hasTag } from '../tokens/token.js';
import { listFollowing, listPreceding, listTagIndexes, sliceRun, sliceRunBefore } from '../tokens/tokenRanges.js';
import { listPriorCitations } from './extractPriorDeeds.js';
import { findPurposeTag, findSumPurpose } from './sumPurpose.js';

/** The description of an earlier seller may stand between a cited deed and its price. */
const CLAUSE_TOKEN_COUNT = 24;

const PAST_PERFECT = /(?:যা|ে)ছিল/; // the key of করিয়াছিলাম

/** Returns the tokens around tokens[index] in its sentence, between one verb and the next. */
function listClauseTokens(tokens, index) {
  const preceding = listPreceding(tokens, index, CLAUSE_TOKEN_COUNT);
  const following = listFollowing(tokens, index, CLAUSE_TOKEN_COUNT);
  const isInClause = (token) => !hasTag(token, 'verb');
  return [...sliceRunBefore(preceding, preceding.length, isInClause), ...sliceRun(following, 0, isInClause)];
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
  const isAboutEarlierDeed = (token) => citedNumbers.has(token) || PAST_PERFECT.test(token.key);
  return deed.sections.flatMap(({ kind, heading, tokens }) => {
    const sums = listTagIndexes(tokens, 'money')
      .filter((index) => !listClauseTokens(tokens, index).some(isAboutEarlierDeed))
      .map((index) => ({
        token: tokens[index],
        purpose: findSumPurpose(tokens, index),
        isLabelled: deed.frontMatter.includes(tokens[index]),
      }));
    const isAboutPrice = kind === 'payment' && findPurposeTag(heading) === 'price';
    return isAboutPrice ? selectLargestAsPrice(sums) : sums;
  });
}
