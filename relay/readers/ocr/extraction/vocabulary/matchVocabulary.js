import { distance } from 'fastest-levenshtein';
import { createMatchKey } from '../../../../../src/models/deed/parsing/foldSpelling.js';
import { LABEL_SPELLINGS } from './labelSpellings.js';
import { CASE_ENDINGS, NOMINATIVE_ENDINGS, WORD_SPELLINGS } from './wordSpellings.js';

/** Shorter words have real neighbours at one edit: the label সাকিন and the name সাকিব. */
const MIN_LENGTH_FOR_ONE_EDIT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 11;
const MIN_LENGTH_BEFORE_COLON = 4;

const NUKTA = /\u09bc/g; // the dot of য়
const DOUBLED_CONSONANT_AFTER_REPH = /র্(.)্\1/g; // the র্ব্ব of পূর্ব্বে

/** Returns the form in which words are compared. It ignores old doubled consonants and the nukta, which OCR drops. */
export function createWordKey(text) {
  return createMatchKey(text).replace(NUKTA, '').replace(DOUBLED_CONSONANT_AFTER_REPH, 'র্$1');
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
const LABEL_KEYS = [...indexTagsByKey(LABEL_SPELLINGS).keys()];
const KEY_PREFIXES = new Set([...TAGS_BY_KEY.keys()].flatMap((key) => [...key].map((_, end) => key.slice(0, end))));
const ENDINGS = NOMINATIVE_ENDINGS.flatMap((nominativeEnding) =>
  CASE_ENDINGS.map((caseEnding) => ({ key: createWordKey(nominativeEnding + caseEnding), caseEnding })),
).sort((left, right) => left.key.length - right.key.length);

/** A stem of one or two letters is too short to carry an ending: মে + র is not the month. */
function listStems(key) {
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
  return match ? { ...match, tags: TAGS_BY_KEY.get(match.stem) } : null;
}

function isMisreadingOf(stem, labelKey, minLength) {
  if (labelKey.length < minLength) return false;
  const maxEditCount = labelKey.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return Math.abs(stem.length - labelKey.length) <= maxEditCount && distance(stem, labelKey) <= maxEditCount;
}

/** As findExactMatch, for a label with a misread letter. A colon after the word is evidence that it is a label. */
export function findTolerantMatch(key, isBeforeColon) {
  const minLength = isBeforeColon ? MIN_LENGTH_BEFORE_COLON : MIN_LENGTH_FOR_ONE_EDIT;
  if (key.length < minLength - 1) return null;
  const matches = listStems(key).flatMap(({ stem, caseEnding }) =>
    LABEL_KEYS.filter((labelKey) => isMisreadingOf(stem, labelKey, minLength)).map((labelKey) => ({
      editCount: distance(stem, labelKey),
      match: { stem: labelKey, caseEnding, tags: TAGS_BY_KEY.get(labelKey) },
    })),
  );
  return matches.sort((left, right) => left.editCount - right.editCount)[0]?.match ?? null;
}
