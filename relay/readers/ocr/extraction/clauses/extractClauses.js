import { createField, isReadClearly } from '../createField.js';
import { isPersonalData } from '../tokens/isPersonalData.js';
import { hasTag, includesTag } from '../tokens/token.js';
import { skipTags, splitBefore, splitSentences } from '../tokens/tokenRanges.js';
import { listMeanings } from './listMeanings.js';

/** Longer text is several sentences that have lost their punctuation. */
const MAX_SENTENCE_WORD_COUNT = 90;

/** A page break can separate a negation from its verb, so no sentence begins with one. */
function listSentences({ body }) {
  const fragmentLists = splitBefore(splitSentences(body), (fragment) => !hasTag(fragment[0], 'negation'));
  return fragmentLists.map((fragments) => fragments.flat());
}

/** A sentence that ends in a verb with no full stop may have lost its negation. */
function createQuoteField(sentence) {
  const quote = sentence.slice(skipTags(sentence, 0, 'sign', 'itemNumber'));
  return createField(quote, isReadClearly(quote) && !hasTag(quote.at(-1), 'verb'));
}

/** Quotes the first sentence that states each common clause, with its meaning in everyday Bangla. */
export function extractClauses({ sections, category }) {
  const clauses = [];
  const statedMeanings = [];
  for (const sentence of sections.flatMap(listSentences)) {
    const words = sentence.filter((token) => !hasTag(token, 'sign', 'itemNumber'));
    const isStatement = includesTag(words, 'verb', 'negation') && words.length <= MAX_SENTENCE_WORD_COUNT;
    if (!isStatement || words.some(isPersonalData)) continue;

    const meanings = listMeanings(words, category).filter((meaning) => !statedMeanings.includes(meaning));
    if (meanings.length === 0) continue;
    statedMeanings.push(...meanings);
    clauses.push({ quote: createQuoteField(sentence), meaningBn: meanings.join(' ') });
  }
  return clauses;
}
