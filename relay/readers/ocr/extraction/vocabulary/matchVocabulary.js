import { range } from 'd3-array';
import { createMatchKey } from '../../../../../src/models/deed/parsing/foldSpelling.js';
import { LABEL_SPELLINGS } from './labelSpellings.js';
import { NAME_WORDS } from './nameWords.js';
import { CASE_ENDINGS, NOMINATIVE_ENDINGS, UNINFLECTED_TAGS, WORD_SPELLINGS } from './wordSpellings.js';

/** A shorter stem takes no ending: মের is not the month মে. */
const MIN_INFLECTED_STEM_LENGTH = 3;

export const REPH = 'র্';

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

function listProperPrefixes(key) {
  return range(key.length).map((length) => key.slice(0, length));
}

/** Maps the key of each nominative ending joined to each case ending to that case ending. */
function indexCaseEndings() {
  const caseEndingByKey = new Map();
  for (const nominativeEnding of NOMINATIVE_ENDINGS) {
    for (const caseEnding of CASE_ENDINGS) {
      caseEndingByKey.set(createWordKey(nominativeEnding + caseEnding), caseEnding);
    }
  }
  return caseEndingByKey;
}

const TAGS_BY_KEY = indexTagsByKey({ ...LABEL_SPELLINGS, ...WORD_SPELLINGS });
const NAME_KEYS = new Set(NAME_WORDS.map(createWordKey));
const KEY_PREFIXES = new Set([...TAGS_BY_KEY.keys()].flatMap(listProperPrefixes));
const CASE_ENDING_BY_SUFFIX = indexCaseEndings();

/** Returns each way to split key into a stem and an ending, longest stem first. */
export function listStems(key) {
  const stems = [{ stem: key, caseEnding: '' }];
  for (let length = key.length - 1; length >= MIN_INFLECTED_STEM_LENGTH; length -= 1) {
    const caseEnding = CASE_ENDING_BY_SUFFIX.get(key.slice(length));
    if (caseEnding !== undefined) stems.push({ stem: key.slice(0, length), caseEnding });
  }
  return stems;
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
