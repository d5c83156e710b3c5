import { isReadClearly } from '../createField.js';
import { hasTag, isUnknownWord } from '../tokens/token.js';

const FUTURE_VERB = /(?:ব|বে|বেন|বেক)$/; // the key of করিবেন
const NEGATED_VERB = /(?:নি|না)$/; // the key of পাইনি
const MAX_NEGATION_LENGTH = 3;

/** After "না" or "নাই", these show that it is a supposition and not a statement: না দিলে, পাই নাই বলিয়া. */
const SUPPOSITION = /(?:লে|লেও|বলিযা|মর্মে)$/; // the key of দিলে

/**
 * Returns how the first verb from words[startIndex] on states its clause: 'done', 'future' or 'negated'. Returns null
 * when that cannot be told, because a missed না would turn the meaning around.
 */
export function readMood(words, startIndex) {
  const verbIndex = words.findIndex((word, index) => index >= startIndex && hasTag(word, 'verb', 'negation'));
  if (verbIndex === -1) return null;

  const [verb, next] = [words[verbIndex], words[verbIndex + 1]];
  if (hasTag(verb, 'negation') || NEGATED_VERB.test(verb.key))
    return SUPPOSITION.test(next?.key ?? '') ? null : 'negated';
  if (hasTag(next, 'negation')) return 'negated';
  if (isUnknownWord(next) && next.key.length <= MAX_NEGATION_LENGTH && !isReadClearly([next])) return null;
  return FUTURE_VERB.test(verb.key) ? 'future' : 'done';
}
