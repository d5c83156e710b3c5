import { range } from 'd3-array';
import { hasTag } from '../tokens/token.js';
import { createWordKey } from '../vocabulary/matchVocabulary.js';
import { CLAUSE_RULES } from './clauseRules.js';
import { readMood } from './readMood.js';

/** Allows for the adverbs and amounts between a subject and its predicate. */
const DEFAULT_MAX_DISTANCE = 16;

function parsePhrase(phrase) {
  const words = phrase.trim().split(' ');
  return words.map((word) => ({ key: createWordKey(word), isStem: word.endsWith('*') }));
}

function parsePhrases(commaSeparatedPhrases) {
  return commaSeparatedPhrases.split(',').map(parsePhrase);
}

const RULES = CLAUSE_RULES.map((rule) => ({
  maxDistance: DEFAULT_MAX_DISTANCE,
  ...rule,
  subjects: rule.subjects.map(parsePhrases),
  predicate: parsePhrases(rule.predicate),
  excluded: rule.excluded ? parsePhrases(rule.excluded) : [],
}));

function isPhraseAt(keys, startIndex, phrase) {
  return phrase.every(({ key, isStem }, offset) => {
    const actualKey = keys[startIndex + offset];
    return isStem ? actualKey?.startsWith(key) : actualKey === key;
  });
}

function listPhraseIndexes(keys, phrases) {
  return range(keys.length).filter((index) => phrases.some((phrase) => isPhraseAt(keys, index, phrase)));
}

function findMeaning(rule, words, keys) {
  const predicateIndexes = listPhraseIndexes(keys, rule.predicate);
  if (predicateIndexes.length === 0 || listPhraseIndexes(keys, rule.excluded).length > 0) return null;

  const subjectIndexLists = rule.subjects.map((phrases) => listPhraseIndexes(keys, phrases));
  for (const predicateIndex of predicateIndexes) {
    const isInRange = (index) => index < predicateIndex && predicateIndex - index <= rule.maxDistance;
    if (!subjectIndexLists.every((indexes) => indexes.some(isInRange))) continue;
    const mood = readMood(words, predicateIndex);
    const meaning = rule.meanings.find(({ moods }) => moods.includes(mood));
    if (meaning) return meaning.text;
  }
  return null;
}

/** Any sum matches the rules' word for money, except অর্ধেক টাকা, which is a part of the price. */
function getRuleKey(word) {
  return hasTag(word, 'money') && !word.key.startsWith('অর্ধ') ? 'টাকা' : word.key;
}

/** Returns the meaning, in everyday Bangla, of each common clause that a sentence's words state. */
export function listMeanings(words, category) {
  const keys = words.map(getRuleKey);
  const rules = RULES.filter((rule) => !rule.excludedCategories?.includes(category));
  const meanings = rules.map((rule) => findMeaning(rule, words, keys)).filter(Boolean);
  return [...new Set(meanings)];
}
