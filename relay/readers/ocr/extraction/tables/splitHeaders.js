import { filterByTag, hasTag, isNominative } from '../tokens/token.js';
import { splitBefore } from '../tokens/tokenRanges.js';

export const HEADER_NOUN_TAGS = [
  ...['register', 'jlNo', 'khatian', 'dag', 'numberSign'],
  ...['mouza', 'classLabel', 'nameLabel', 'land', 'quantity'],
];

/** A header ends in a nominative noun, unless a word such as নং follows it: "দাগ নং" and "দাগে মোট জমি" are two. */
export function splitHeaders(tokens) {
  const words = filterByTag(tokens, 'word');
  return splitBefore(words, (token, index) => {
    const isAfterNoun = hasTag(words[index - 1], ...HEADER_NOUN_TAGS) && isNominative(words[index - 1]);
    return isAfterNoun && !hasTag(token, 'numberSign');
  });
}
