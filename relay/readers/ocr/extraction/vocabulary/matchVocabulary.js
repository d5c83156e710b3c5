import { createMatchKey } from '../../../../../src/models/deed/parsing/foldSpelling.js';
import { LABEL_SPELLINGS } from './labelSpellings.js';
import { NAME_WORDS } from './nameWords.js';
import { CASE_ENDINGS, NOMINATIVE_ENDINGS, UNINFLECTED_TAGS, WORD_SPELLINGS } from './wordSpellings.js';

/** Signs that OCR confuses or drops. */
const FOLDED_SIGNS = { ঋ: 'খ', 'ৌ': 'ো', 'ৃ': 'ু', '়': '' };

const FOLDABLE_SIGN = new RegExp(Object.keys(FOLDED_SIGNS).join('|'), 'g'); // the ৌ of মৌজা
const DOUBLED_CONSONANT_AFTER_REPH = /র্(.)্\1/g; // the র্ব্ব of পূর্ব্বে

/** Returns the form in which words are compared. It also ignores the doubled consonants of old spelling. */
export function createWordKey(text) {
  return createMatchKey(text)
    .replace(FOLDABLE_SIGN, (sign) => FOLDED_SIGNS[sign])
    .replace(DOUBLED_CONSONANT_AFTER_REPH, 'র্$1');
}

export function listWordKeys(commaSeparatedSpellings) {
  return commaSeparatedSpellings.split(',').map(createWordKey).filter(Boolean);
}

function indexTagsByKey(spellingsByTag) {
  const tagsByKey = new Map();
  for (const [tag, spellings] of Object.entries(spellingsByTag)) {
    for (const key of listWordKeys(spellings)) tagsByKey.set(key, [...(tagsByKey.get(key) ?? []), tag]);
  }
  return tagsByKey;
}

const TAGS_BY_KEY = indexTagsByKey({ ...LABEL_SPELLINGS, ...WORD_SPELLINGS });
const NAME_KEYS = new Set(NAME_WORDS.map(createWordKey));
const KEY_PREFIXES = new Set([...TAGS_BY_KEY.keys()].flatMap((key) => [...key].map((_, end) => key.slice(0, end))));
const ENDINGS = NOMINATIVE_ENDINGS.flatMap((nominativeEnding) =>
  CASE_ENDINGS.map((caseEnding) => ({ key: createWordKey(nominativeEnding + caseEnding), caseEnding })),
).sort((left, right) => left.key.length - right.key.length);

/** A stem of one or two letters is too short to carry an ending: মে + র is not the month. */
export function listStems(key) {
  return ENDINGS.filter((ending) => key.endsWith(ending.key))
    .map((ending) => ({ stem: key.slice(0, key.length - ending.key.length), caseEnding: ending.caseEnding }))
    .filter(({ stem }) => stem === key || stem.length > 2);
}

/** True when a longer entry of the vocabulary begins with key. */
export function isVocabularyPrefix(key) {
  return KEY_PREFIXES.has(key);
}

/** @returns {{ tags: string[], stem: string, caseEnding: string } | null} */
export function findExactMatch(key) {
  const match = listStems(key).find(({ stem }) => TAGS_BY_KEY.has(stem));
  if (!match) return null;
  const tags = TAGS_BY_KEY.get(match.stem);
  const isFalseInflection = match.stem !== key && tags.some((tag) => UNINFLECTED_TAGS.includes(tag));
  return isFalseInflection ? null : { ...match, tags };
}

export function isNameKey(key) {
  return NAME_KEYS.has(key);
}
