import { distance } from 'fastest-levenshtein';
import { CARDINAL_SPELLINGS, NUMBER_SCALES } from '../../../../../src/models/deed/parsing/numberWords.js';
import { UNIT_SPELLINGS } from '../../../../../src/models/deed/parsing/writtenUnits.js';
import { createWordKey, isNameKey } from './matchVocabulary.js';

/** A shorter spelling is one edit from many ordinary words. */
const MIN_SPELLING_LENGTH = 5;
const MAX_EDIT_COUNT = 1;

/** Each entry lists the spellings of one number or unit. */
const AMOUNT_WORDS = [
  ...CARDINAL_SPELLINGS,
  ...NUMBER_SCALES.map((scale) => scale.spellings),
  ...Object.values(UNIT_SPELLINGS),
].map((spellings) => spellings.map((text) => ({ text, key: createWordKey(text) })));

/** Returns the spelling of the only number word or unit that key may misread, or null. */
export function findMisreadAmountWord(key) {
  if (key.length < MIN_SPELLING_LENGTH - MAX_EDIT_COUNT || isNameKey(key)) return null;
  const isNearKey = (spelling) => distance(key, spelling.key) <= MAX_EDIT_COUNT;
  const matches = AMOUNT_WORDS.map((spellings) => spellings.find(isNearKey)).filter(Boolean);
  return matches.length === 1 && matches[0].key.length >= MIN_SPELLING_LENGTH ? matches[0].text : null;
}
