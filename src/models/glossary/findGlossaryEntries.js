import { createLazyGetter } from '../deed/createLazyGetter.js';
import { foldSpelling, listFoldedWords } from '../deed/parsing/foldSpelling.js';
import { getEntryBySpellingKey } from './glossary.js';

const COMMON_ENDINGS = ['কে', 'টি', 'টির', 'গণ', 'গণের', 'গণকে', 'দ্বয়', 'দ্বয়ের', 'দের', 'সমূহ', 'ভুক্ত', 'সহ', 'সূত্রে'];
const ENDINGS_AFTER_CONSONANT = ['ে', 'ের', 'েরা', ...COMMON_ENDINGS];
const ENDINGS_AFTER_VOWEL = ['র', 'য়', 'তে', 'রা', ...COMMON_ENDINGS];

/** Everyday words that look like an inflected term: পনের is not পণের, and মায়ের is not from মায়. */
const FALSE_INFLECTIONS = ['পনের', 'মায়ে', 'মায়ের', 'মায়েরা'];

const FINAL_VOWEL = /[\u0985-\u0994\u09be-\u09cc]$/; // the া of মৌজা

const getEndingSets = createLazyGetter(() => ({
  afterConsonant: new Set(ENDINGS_AFTER_CONSONANT.map(foldSpelling)),
  afterVowel: new Set(ENDINGS_AFTER_VOWEL.map(foldSpelling)),
}));

/** Every beginning of every spelling, so that the scan leaves an ordinary word after a letter or two. */
const getKeyPrefixes = createLazyGetter(() => {
  const prefixes = new Set();
  for (const key of getEntryBySpellingKey().keys()) {
    for (let length = 1; length <= key.length; length += 1) prefixes.add(key.slice(0, length));
  }
  return prefixes;
});

function isInflection(stem, ending) {
  const { afterConsonant, afterVowel } = getEndingSets();
  return ending === '' || (FINAL_VOWEL.test(stem) ? afterVowel : afterConsonant).has(ending);
}

/** Returns the longest term that starts at words[startIndex] and ends with a word, or with that word's stem. */
function findLongestMatch(words, startIndex) {
  const [entryByKey, keyPrefixes] = [getEntryBySpellingKey(), getKeyPrefixes()];
  let match = null;
  let key = '';
  for (let wordIndex = startIndex; wordIndex < words.length; wordIndex += 1) {
    const word = words[wordIndex];
    for (let letterIndex = 0; letterIndex < word.length; letterIndex += 1) {
      key += word[letterIndex];
      if (!keyPrefixes.has(key)) return match;
      const entry = entryByKey.get(key);
      if (entry && isInflection(key, word.slice(letterIndex + 1))) match = { entry, endIndex: wordIndex + 1 };
    }
  }
  return match;
}

/**
 * Returns the glossary entries that occur in text as whole words, inflected or not, each once and in order.
 * Set shouldIncludeHomonyms only for text that can hold no everyday word or name, such as an area or a land class.
 */
export function findGlossaryEntries(text, { shouldIncludeHomonyms = false } = {}) {
  const words = listFoldedWords(text);
  const entries = new Set();
  let index = 0;
  while (index < words.length) {
    const match = FALSE_INFLECTIONS.includes(words[index]) ? null : findLongestMatch(words, index);
    if (match && (shouldIncludeHomonyms || !match.entry.isHomonym)) entries.add(match.entry);
    index = match?.endIndex ?? index + 1;
  }
  return [...entries];
}
