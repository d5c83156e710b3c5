import { isReadClearly } from '../createField.js';
import { hasTag } from '../tokens/token.js';

const FUTURE_VERB = /(?:ব|বে|বেন|বেক)$/; // the key of করিবেন
const NEGATED_VERB = /(?:নি|না)$/; // the key of পাইনি
const MAX_NEGATION_LENGTH = 3;

/** A negation further from the predicate may belong to another clause. */
const MAX_NEGATION_DISTANCE = 5;

/** After "না" or "নাই", these show that it is a supposition and not a statement: না দিলে, পাই নাই বলিয়া. */
const SUPPOSITION = /(?:লে|লেও|বলিযা|মর্মে)$/; // the key of দিলে

/**
 * Returns how the first verb from words[startIndex] on states its clause: 'done', 'future' or 'negated'. Returns null
 * when that cannot be told, because a missed না would turn the meaning around.
 */
export function readMood(words, startIndex) {
  const verbIndex = words.findIndex((word, index) => index >= startIndex && hasTag(word, 'verb', 'negation'));
  if (verbIndex === -1) return null;

  const verb = words[verbIndex];
  const next = words[verbIndex + 1];
  if (hasTag(verb, 'negation') && SUPPOSITION.test(next?.key ?? '')) return null;
  if (hasTag(verb, 'negation') || NEGATED_VERB.test(verb.key) || hasTag(next, 'negation')) {
    return verbIndex - startIndex <= MAX_NEGATION_DISTANCE ? 'negated' : null;
  }
  if (hasTag(next, 'word') && next.key.length <= MAX_NEGATION_LENGTH && !isReadClearly([next])) return null;
  return FUTURE_VERB.test(verb.key) ? 'future' : 'done';
}
