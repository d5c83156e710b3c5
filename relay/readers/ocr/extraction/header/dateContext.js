import { getDeedCategory } from '../../../../../src/models/deed/parsing/deedCategories.js';
import { isPastPerfect } from '../tokens/isPastPerfect.js';
import { filterByTag, findLastByTag, hasTag, includesTag, isContinuation, isNominative } from '../tokens/token.js';
import {
  findIndexBefore,
  listFollowing,
  listNeighbors,
  listPreceding,
  listTagIndexes,
  skipTags,
  sliceBefore,
  sliceRunBefore,
} from '../tokens/tokenRanges.js';

// Each count is how far from a date, in tokens, a word still describes it. Nearer words are stronger evidence.
const LABEL_TOKEN_COUNT = 3;
const QUALIFIER_TOKEN_COUNT = 4;
const INTRODUCTION_TOKEN_COUNT = 6;
const CLAUSE_TOKEN_COUNT = 9;
const SENTENCE_TOKEN_COUNT = 16;

/** As many as in সম্পাদন করিয়া দিলাম. */
const VERB_PHRASE_TOKEN_COUNT = 3;

const OTHER_PAPER_TAGS = ['paymentInstrument', 'mutation', 'otherPaper'];

/** True for বায়া দলিলের, and for বায়নাপত্রের in a deed of another category. */
function hasOtherDeedName(qualifiers, category) {
  const typeWords = filterByTag(qualifiers, 'deedType');
  const isOtherType = typeWords.length > 0 && typeWords.every((word) => getDeedCategory(word.text) !== category);
  return isOtherType || includesTag(qualifiers, 'history');
}

/** True for the তারিখ of "পে-অর্ডার নং ৪৪৫, সোনালী ব্যাংক, তারিখ" and of "নামজারি কেস নং ১৪৫৬, তারিখ". */
function isLabelOfOtherPaper(tokens, labelIndex) {
  const preceding = listPreceding(tokens, labelIndex, CLAUSE_TOKEN_COUNT);
  const paper = findLastByTag(preceding, 'deed', ...OTHER_PAPER_TAGS);
  return isContinuation(tokens[labelIndex]) && hasTag(paper, ...OTHER_PAPER_TAGS);
}

/** Returns what the label before tokens[index] dates: 'execution', 'unspecified' or 'other'. Null means no label. */
export function classifyDateLabel({ tokens, category }, index) {
  const labelIndex = findIndexBefore(tokens, index, 'sign', 'dateWord', 'conjunction');
  const label = tokens[labelIndex];
  if (hasTag(label, 'execution') && hasTag(tokens[labelIndex + 1], 'colon')) return 'execution';
  if (!hasTag(label, 'dateLabel') || !isNominative(label)) return null;

  const qualifiers = isContinuation(label) ? listPreceding(tokens, labelIndex, LABEL_TOKEN_COUNT) : [];
  const lastQualifier = qualifiers.at(-1);
  if (includesTag(qualifiers, 'otherMoney', 'copy')) return 'other';
  if (includesTag(qualifiers, 'execution') || hasTag(lastQualifier, 'deed', 'deedType')) {
    const phrase = sliceRunBefore(qualifiers, qualifiers.length, (token) => hasTag(token, 'word'));
    return hasOtherDeedName(phrase, category) ? 'other' : 'execution';
  }
  if (isLabelOfOtherPaper(tokens, labelIndex)) return 'other';
  return hasTag(lastQualifier, 'registry', 'death') || lastQualifier?.key.endsWith('ের') ? 'other' : 'unspecified';
}

/** অদ্য ১২ ফেব্রুয়ারি ২০২৫, or ইতি, তাং- ০৫.১১.২০২৪ */
export function isCalledToday(tokens, index) {
  // A month shows a Bangla date that is misread or has its year in words, so that its words are separate tokens.
  const isAfterBanglaDate = includesTag(listPreceding(tokens, index, CLAUSE_TOKEN_COUNT), 'month');
  const tokenCount = isAfterBanglaDate ? SENTENCE_TOKEN_COUNT : INTRODUCTION_TOKEN_COUNT;
  return includesTag(listPreceding(tokens, index, tokenCount), 'today');
}

/** এই দলিল ... তারিখে সম্পাদিত হইল */
export function isInExecutionSentence(tokens, index) {
  const following = listFollowing(tokens, index, SENTENCE_TOKEN_COUNT);
  const hasSigningVerb = listTagIndexes(following, 'execution', 'signature').some((startIndex) =>
    includesTag(following.slice(startIndex, startIndex + VERB_PHRASE_TOKEN_COUNT), 'verb'),
  );
  if (!hasSigningVerb || following.some(isPastPerfect)) return false;
  return includesTag(listNeighbors(tokens, index, SENTENCE_TOKEN_COUNT), 'thisDeed', 'firstPerson');
}

/** "৩১/১২/২০২৪ পর্যন্ত", or "৩১/১২/২০২৪ ইং তারিখের মধ্যে". */
function isDeadline(tokens, index) {
  const postposition = tokens[skipTags(tokens, index + 1, 'dateWord', 'dateLabel')];
  return isContinuation(postposition) && (hasTag(postposition, 'future') || postposition.key === 'মধ্যে');
}

/** True for the date of a birth, a purchase, a deadline, a fee, a copy, the stamp's sale or the deed's presentation. */
export function isDateOfOtherEvent(tokens, index) {
  const qualifiers = listPreceding(tokens, index, QUALIFIER_TOKEN_COUNT);
  return (
    includesTag(qualifiers, 'personalDetail', 'past', 'future', 'otherMoney') ||
    includesTag(listPreceding(tokens, index, CLAUSE_TOKEN_COUNT), 'copy', 'stampVendor') ||
    // A margin note that OCR has joined to the body has a paragraph break after each of its short lines.
    includesTag(sliceBefore(tokens, index, INTRODUCTION_TOKEN_COUNT), 'application') ||
    includesTag(listFollowing(tokens, index, CLAUSE_TOKEN_COUNT), 'presentation') ||
    isDeadline(tokens, index)
  );
}
