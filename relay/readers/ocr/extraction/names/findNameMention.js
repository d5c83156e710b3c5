import { distance } from 'fastest-levenshtein';
import { hasTag } from '../tokens/token.js';
import { listTagIndexes } from '../tokens/tokenRanges.js';
import { listStems } from '../vocabulary/matchVocabulary.js';

const MAX_EDIT_RATIO = 0.15;

/** Returns where tokens repeat a name most closely, allowing for misread letters, a case ending and no honorific. */
export function findNameMention(tokens, name) {
  const nameKeys = name
    .filter((token) => hasTag(token, 'word') && !hasTag(token, 'honorific'))
    .map((token) => token.key);
  const nameKey = nameKeys.join('');
  const wordIndexes = listTagIndexes(tokens, 'word');
  const mentions = wordIndexes.map((startIndex, position) => {
    const indexes = wordIndexes.slice(position, position + nameKeys.length);
    const stems = listStems(indexes.map((index) => tokens[index].key).join(''));
    const editCount = Math.min(...stems.map(({ stem }) => distance(nameKey, stem)));
    return { startIndex, endIndex: indexes.at(-1) + 1, editCount };
  });
  const closeMentions = mentions.filter(({ editCount }) => editCount < nameKey.length * MAX_EDIT_RATIO);
  return closeMentions.sort((left, right) => left.editCount - right.editCount)[0] ?? null;
}
