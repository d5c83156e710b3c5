import { least, min, sort } from 'd3-array';
import { distance } from 'fastest-levenshtein';
import { hasTag } from '../tokens/token.js';
import { listTagIndexes } from '../tokens/tokenRanges.js';
import { listStems } from '../vocabulary/matchVocabulary.js';

/** Allows one misread letter in a name of two words. */
const MAX_EDIT_RATIO = 0.15;

/**
 * Returns where tokens repeat a name most closely, allowing for misread letters, a case ending and no honorific.
 * @returns {{ startIndex: number, endIndex: number, editCount: number } | null}
 */
export function findNameMention(tokens, name) {
  const nameWords = name.filter((token) => hasTag(token, 'word') && !hasTag(token, 'honorific'));
  const nameKey = nameWords.map((token) => token.key).join('');
  const wordIndexes = listTagIndexes(tokens, 'word');
  const candidates = wordIndexes.map((startIndex, offset) => {
    const indexes = wordIndexes.slice(offset, offset + nameWords.length);
    const stems = listStems(indexes.map((index) => tokens[index].key).join(''));
    return { startIndex, endIndex: indexes.at(-1) + 1, editCount: min(stems, ({ stem }) => distance(nameKey, stem)) };
  });
  const closest = least(candidates, (candidate) => candidate.editCount);
  return closest && closest.editCount < nameKey.length * MAX_EDIT_RATIO ? closest : null;
}

/**
 * Returns the mention of each person whom tokens name, in reading order, with that person as its property `person`.
 * Siblings' names may differ by one letter, so words that match several names belong to the closest.
 */
export function listPersonMentions(tokens, persons) {
  const mentions = [];
  for (const person of persons) {
    const mention = findNameMention(tokens, person.name);
    if (mention) mentions.push({ ...mention, person });
  }
  const isClosest = ({ startIndex, editCount }) =>
    mentions.every((other) => other.startIndex !== startIndex || other.editCount >= editCount);
  return sort(mentions.filter(isClosest), (mention) => mention.startIndex);
}
