import { createField } from '../createField.js';
import { isPersonalData } from '../tokens/isPersonalData.js';
import { hasTag, includesTag } from '../tokens/token.js';
import { skipTags, splitSentences } from '../tokens/tokenRanges.js';
import { createWordKey } from '../vocabulary/matchVocabulary.js';
import { CLAUSE_RULES } from './clauseRules.js';
import { readMood } from './readMood.js';

const MAX_SENTENCE_WORD_COUNT = 90;
const DEFAULT_MAX_DISTANCE = 16;

function parsePhrases(commaSeparatedPhrases = '') {
  return commaSeparatedPhrases
    .split(',')
    .filter(Boolean)
    .map((phrase) =>
      phrase
        .trim()
        .split(' ')
        .map((word) => ({ key: createWordKey(word), isStem: word.endsWith('*') })),
    );
}

const RULES = CLAUSE_RULES.map((rule) => ({
  maxDistance: DEFAULT_MAX_DISTANCE,
  ...rule,
  subjects: rule.subjects.map((phrases) => parsePhrases(phrases)),
  predicate: parsePhrases(rule.predicate),
  excluded: parsePhrases(rule.excluded),
}));

function listPhraseIndexes(keys, phrases) {
  const isPhraseAt = (phrase, index) =>
    phrase.every(({ key, isStem }, offset) =>
      isStem ? keys[index + offset]?.startsWith(key) : keys[index + offset] === key,
    );
  return [...keys.keys()].filter((index) => phrases.some((phrase) => isPhraseAt(phrase, index)));
}

function findMeaning(rule, words, keys) {
  const predicateIndexes = listPhraseIndexes(keys, rule.predicate);
  if (predicateIndexes.length === 0 || listPhraseIndexes(keys, rule.excluded).length > 0) return undefined;

  const subjectIndexLists = rule.subjects.map((phrases) => listPhraseIndexes(keys, phrases));
  const governedIndexes = predicateIndexes.filter((index) =>
    subjectIndexLists.every((indexes) => indexes.some((other) => other < index && index - other <= rule.maxDistance)),
  );
  return governedIndexes.map((index) => rule[readMood(words, index)]).find(Boolean);
}

/** Quotes the first sentence that states each common clause, with its meaning in everyday Bangla. */
export function extractClauses({ sections }) {
  const statedMeanings = new Set();
  const sentences = sections
    .flatMap((section) => splitSentences(section.body))
    .filter((sentence) => includesTag(sentence, 'verb', 'negation') && !sentence.some(isPersonalData));

  return sentences.flatMap((sentence) => {
    const words = sentence.filter((token) => !hasTag(token, 'sign', 'itemNumber'));
    if (words.length > MAX_SENTENCE_WORD_COUNT) return [];
    const keys = words.map((word) => (hasTag(word, 'money') ? 'টাকা' : word.key));
    const meanings = [...new Set(RULES.map((rule) => findMeaning(rule, words, keys)))].filter(
      (meaning) => meaning !== undefined && !statedMeanings.has(meaning),
    );
    if (meanings.length === 0) return [];

    meanings.forEach((meaning) => statedMeanings.add(meaning));
    const quote = sentence.slice(skipTags(sentence, 0, 'sign', 'itemNumber'));
    return {
      quote: createField(quote),
      meaningBn: meanings.join(' '),
    };
  });
}
