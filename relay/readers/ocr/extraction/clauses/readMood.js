import { isReadClearly } from '../createField.js';
import { hasTag } from '../tokens/token.js';
import { findRunEnd, sliceRunBefore } from '../tokens/tokenRanges.js';
import { listWordKeys } from '../vocabulary/matchVocabulary.js';

/** The length of নাই. An uncertain word this short, after a verb, may be a misread negation. */
const MAX_NEGATION_LENGTH = 3;

/** A negation further from the predicate may belong to another clause. */
const MAX_NEGATION_DISTANCE = 5;

/** As many as in the "করা হইলে" of "না করা হইলে". */
const SUBORDINATE_VERB_WORD_COUNT = 2;

const CONDITION_KEYS = listWordKeys('যদি, যতদিন, যতক্ষণ');
const OBLIGATION_KEYS = listWordKeys('বাধ্য, অঙ্গীকার, প্রতিশ্রুতি, ওয়াদা, সম্মত, রাজি, স্বীকৃত, চুক্তি, চুক্তিবদ্ধ, কথা');
const WITHOUT_KEYS = listWordKeys('ছাড়া, ছাড়াই, ব্যতীত, ব্যতিরেকে');

/** "ক্ষমতা রহিল না" is past in form, and forbids something from now on. */
const CONTINUING_VERB_KEYS = listWordKeys('রহিল, রইল, থাকিল');

// Each pattern matches a word's key.
const FUTURE_VERB = /(?:ব|বে|বেন|বেক)(?:না)?$/; // করিবেন
const NEGATED_VERB = /(?:নি|না)$/; // পাইনি
const SUBORDINATING_WORD = /(?:লে|লেও|বলিযা|মর্মে|পর্যন্ত)$/; // দিলে
const CONDITIONAL_PARTICIPLE = /(?:[িই]|^পে|^হ|^কর)লে$/; // পাইলে
const CAUSAL_PARTICIPLE = /(?:ওযায|^করায|^বিধায)$/; // দেওয়ায়
const INFINITIVE = /(?:িতে|^করতে|বার|ওযার|^করার|ানের)$/; // দিতে, দিবার, প্রদানের

/** নয় is also nine: ৯ (নয়) ফুট, নয় মাসের মধ্যে. */
function isNegation(words, index) {
  const isInCount = hasTag(words[index - 1], 'number') || hasTag(words[index + 1], 'dateWord', 'unit');
  return hasTag(words[index], 'negation') && !(hasTag(words[index], 'numberWord') && isInCount);
}

/** True for the predicate of "টাকা না পাইয়া" and of "যদি টাকা বুঝিয়া পাই". */
function isPredicateUnasserted(words, predicateIndex) {
  const clause = sliceRunBefore(words, predicateIndex, (word) => !hasTag(word, 'verb'));
  return isNegation(words, predicateIndex - 1) || clause.some((word) => CONDITION_KEYS.includes(word.key));
}

function readNegativeMood(verb) {
  return FUTURE_VERB.test(verb.key) || CONTINUING_VERB_KEYS.includes(verb.key) ? 'forbidden' : 'denied';
}

/** True for "দিতে বাধ্য রহিলাম" and "দেওয়া বাকি আছে", whose verbs are not future in form. */
function isPromise(phrase) {
  const obligationIndex = phrase.findLastIndex((word) => OBLIGATION_KEYS.includes(word.key));
  const hasInfinitive =
    obligationIndex > 0 && phrase.slice(0, obligationIndex).some((word) => INFINITIVE.test(word.key));
  return hasInfinitive || hasTag(phrase.at(-1), 'remainder');
}

/** দলিলে and তফসিলে have the same ending. */
function isConditionalParticiple(word) {
  return CONDITIONAL_PARTICIPLE.test(word.key) && !hasTag(word, 'deed', 'schedule');
}

/** phrase holds the words from the predicate up to verb. */
function readAffirmativeMood(phrase, verb) {
  if (FUTURE_VERB.test(verb.key) || isPromise(phrase)) {
    // In "দখল বুঝাইয়া দেওয়ায় আপনি ভোগ করিবেন", only the consequence is in the future.
    return phrase.some((word) => CAUSAL_PARTICIPLE.test(word.key)) ? null : 'future';
  }
  return phrase.some(isConditionalParticiple) ? null : 'done';
}

/**
 * Returns how the first verb from words[predicateIndex] on states its clause. Returns null when the clause is only
 * supposed or its mood is ambiguous, because a wrong mood reverses the meaning.
 * @returns {'done' | 'future' | 'denied' | 'forbidden' | null}
 */
export function readMood(words, predicateIndex) {
  const isBeforeVerb = (word, index) => !hasTag(word, 'verb') && !isNegation(words, index);
  const verbIndex = findRunEnd(words, predicateIndex, isBeforeVerb);
  if (verbIndex === words.length || isPredicateUnasserted(words, predicateIndex)) return null;
  const phrase = words.slice(predicateIndex, verbIndex);
  if (phrase.some((word) => WITHOUT_KEYS.includes(word.key))) return null;

  const negationIndex = [verbIndex, verbIndex + 1].find((index) => isNegation(words, index));
  if (negationIndex === undefined && !NEGATED_VERB.test(words[verbIndex].key)) {
    const next = words[verbIndex + 1];
    const isNegationPossible = hasTag(next, 'word') && next.key.length <= MAX_NEGATION_LENGTH && !isReadClearly([next]);
    return isNegationPossible ? null : readAffirmativeMood(phrase, words[verbIndex]);
  }

  if (phrase.length > MAX_NEGATION_DISTANCE) return null;
  if (negationIndex !== verbIndex) return readNegativeMood(words[verbIndex]);
  // The negation follows a verb that the vocabulary lacks, or precedes a participle: দেই নাই, না করিয়া, না দিলে.
  const following = words.slice(verbIndex + 1, verbIndex + 1 + SUBORDINATE_VERB_WORD_COUNT);
  return following.some((word) => SUBORDINATING_WORD.test(word.key)) ? null : readNegativeMood(words[verbIndex - 1]);
}
