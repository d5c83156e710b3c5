import { distance } from 'fastest-levenshtein';
import { createLazyGetter } from '../deed/createLazyGetter.js';
import { createMatchKey, listFoldedWords } from '../deed/parsing/foldSpelling.js';
import { findGlossaryEntries } from './findGlossaryEntries.js';
import { listGlossaryEntries, listSpellingKeys } from './glossary.js';

const LETTERS_PER_ALLOWED_TYPO = 3;

function joinWords(text) {
  return ` ${listFoldedWords(text).join(' ')}`;
}

const getSearchRecords = createLazyGetter(() =>
  listGlossaryEntries().map((entry) => ({
    entry,
    keys: listSpellingKeys(entry),
    meaningWords: joinWords(entry.meaningBn),
  })),
);

function isMisspelling(queryKey, key) {
  const maxDistance = Math.round(queryKey.length / LETTERS_PER_ALLOWED_TYPO);
  return Math.abs(queryKey.length - key.length) <= maxDistance && distance(queryKey, key) <= maxDistance;
}

function listEntriesByKey(isMatchingKey) {
  return getSearchRecords()
    .filter(({ keys }) => keys.some(isMatchingKey))
    .map(({ entry }) => entry);
}

function listEntriesByMeaning(query) {
  const queryWords = joinWords(query);
  return getSearchRecords()
    .filter(({ meaningWords }) => meaningWords.includes(queryWords))
    .map(({ entry }) => entry);
}

/**
 * Returns the entries for query, best first: the terms that it spells or contains, terms that start with it, terms
 * that contain it, and meanings that mention it; or else near spellings. An empty query gives every entry.
 */
export function searchGlossary(query) {
  const queryKey = createMatchKey(query);
  if (queryKey === '') return listGlossaryEntries();

  const matches = new Set([
    ...findGlossaryEntries(query, { shouldIncludeHomonyms: true }),
    ...listEntriesByKey((key) => key.startsWith(queryKey)),
    ...listEntriesByKey((key) => key.includes(queryKey)),
    ...listEntriesByMeaning(query),
  ]);
  return matches.size > 0 ? [...matches] : listEntriesByKey((key) => isMisspelling(queryKey, key));
}
