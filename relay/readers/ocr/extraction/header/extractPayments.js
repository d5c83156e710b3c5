import { hasAllottees, hasConsideration } from '../../../../../src/models/deed/categoryRules.js';
import { createField } from '../createField.js';
import { parseAmount, selectAmount } from '../selectAmount.js';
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

const PURPOSE_TAGS = ['otherMoney', 'advance', 'valuation', 'price'];
const PRICED_CATEGORIES = ['sale', 'sale_agreement', 'mortgage'];
const PRECEDING_TOKEN_COUNT = 10;
const FOLLOWING_TOKEN_COUNT = 4;
const CLAUSE_TOKEN_COUNT = 24;
const QUALIFIER_TOKEN_COUNT = 3;

const PAST_PERFECT = 'ছিল';
const SOLD_FOR = /টাকায$/; // the key of ৫০০ টাকায়

/** The label nearest to the sum decides, together with its qualifiers: অবশিষ্ট মূল্য is a balance, not the price. */
function findPurposeBefore(tokens, index) {
  const preceding = listPreceding(tokens, index, PRECEDING_TOKEN_COUNT);
  const label = preceding.slice(findRunStart(preceding, preceding.length, (token) => !hasTag(token, 'money')));
  const labelIndex = label.findLastIndex((token) => hasTag(token, ...PURPOSE_TAGS));
  if (
    labelIndex !== -1 &&
    includesTag(label.slice(labelIndex), 'partPayment', 'connector') &&
    hasTag(label[labelIndex], 'price')
  )
    return findPurposeAfter(tokens, index) === 'advance' ? 'advance' : 'otherMoney';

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

/** Returns each sum of money that is not part of an earlier deed's story, with what it is for. */
function listSums(deed) {
  const citedNumbers = new Set(listPriorCitations(deed).map((citation) => citation.number));
  const frontMatterTokens = new Set(deed.frontMatter);
  return deed.sections.flatMap(({ kind, heading, tokens }) =>
    listTagIndexes(tokens, 'money')
      .filter(
        (index) =>
          !listClauseTokens(tokens, index).some((token) => citedNumbers.has(token) || token.key.includes(PAST_PERFECT)),
      )
      .map((index, sumIndex) => {
        const isUnderPriceHeading = kind === 'payment' && sumIndex === 0 && includesTag(heading, 'price');
        // A sum with no words around it is the face value of the stamp paper.
        const isBare =
          !isUnderPriceHeading && !includesTag(listNeighbors(tokens, index, FOLLOWING_TOKEN_COUNT), 'word');
        const purpose = isBare ? 'otherMoney' : (findPurposeBefore(tokens, index) ?? findPurposeAfter(tokens, index));
        return {
          token: tokens[index],
          purpose: purpose ?? (isUnderPriceHeading ? 'price' : null),
          isLabelled: isUnderPriceHeading || frontMatterTokens.has(tokens[index]),
        };
      }),
  );
}

function selectSum(sums, purpose) {
  const matches = sums.filter((sum) => sum.purpose === purpose);
  const orderedSums = [...matches.filter((sum) => sum.isLabelled), ...matches.filter((sum) => !sum.isLabelled)];
  return selectAmount(orderedSums.map((sum) => sum.token));
}

/** Where no sum is labelled as the price, the largest unlabelled one is the likeliest. */
function guessPrice(sums) {
  const amounts = sums.filter((sum) => sum.purpose === null).map((sum) => parseAmount(sum.token));
  const [largest] = amounts.sort((left, right) => right.value - left.value);
  return largest ? createField([largest.token], false) : null;
}

/** Returns the price and the advance: never the stamp's value, a fee, a rent, a rate, a balance or a valuation. */
export function extractPayments(deed, deedCategory) {
  if (!hasConsideration(deedCategory) || hasAllottees(deedCategory))
    return { consideration: null, advancePayment: null };

  const sums = listSums(deed);
  const guessedPrice = PRICED_CATEGORIES.includes(deedCategory) ? guessPrice(sums) : null;
  // The prose of a correction or a release recalls the price of an earlier deed.
  const isPriceExpected = !['correction', 'release'].includes(deedCategory);
  return {
    consideration: isPriceExpected
      ? (selectSum(sums, 'price') ?? guessedPrice)
      : selectSum(
          sums.filter((sum) => sum.isLabelled),
          'price',
        ),
    advancePayment: deedCategory === 'sale_agreement' ? selectSum(sums, 'advance') : null,
  };
}
