import { distance } from 'fastest-levenshtein';
import { foldSpelling, listFoldedWords } from '../deed/parsing/foldSpelling.js';
import { parsePersonName } from './parsePersonName.js';

const MAX_SIMILAR_DISTANCE_RATIO = 0.25;

const MOUZA_LABELS = ['মৌজা', 'মৌজার', 'মৌজে'];

/** Parts of a name that differ between one person's documents: আঃ for আব্দুস, or বেগম after খাতুন. */
const VARIABLE_NAME_PARTS = [
  ...['আ', 'আব্দুল', 'আবদুল', 'আব্দুর', 'আবদুর', 'আব্দুস', 'আবদুস', 'আব্দুছ'],
  ...['বেগম', 'খাতুন', 'খানম', 'বিবি', 'বেওয়া', 'আক্তার', 'মিয়া', 'মিঞা'],
].map(foldSpelling);

/** So many names end in one of these that the word before it identifies the person: মোঃ আলী is not হাজী আলী. */
const COMMON_SECOND_NAMES = ['আলী', 'হোসেন', 'উল্লাহ', 'ইসলাম', 'রহমান', 'মিয়া', 'খান', 'শেখ', 'বেগম', 'খাতুন'].map(
  foldSpelling,
);

const OPPOSITE_TRAITS = { male: 'female', female: 'male', muslim: 'hindu', hindu: 'muslim' };

const LATIN_LETTER = /[a-z]/; // the r of rokeya
const UNREAD_MARK = /\?|\.\.|…/; // the ... of করিম ...

function isSimilarSpelling(left, right) {
  const maxDistance = Math.max(1, Math.max(left.length, right.length) * MAX_SIMILAR_DISTANCE_RATIO);
  return distance(left, right) <= maxDistance;
}

function isSimilar(leftWords, rightWords) {
  if (leftWords.length === 0 || rightWords.length === 0) return false;
  const [shorterWords, longerWords] = [leftWords, rightWords].sort((left, right) => left.length - right.length);
  const isPartOfLonger = shorterWords.every((word) => longerWords.some((other) => isSimilarSpelling(word, other)));
  return isPartOfLonger || isSimilarSpelling(leftWords.join(''), rightWords.join(''));
}

function removeVariableParts(words) {
  return words.filter((word) => !VARIABLE_NAME_PARTS.includes(word));
}

function compareWords(leftWords, rightWords) {
  const [leftKey, rightKey] = [leftWords.join(''), rightWords.join('')];
  if (leftKey === '' || rightKey === '') return 'different';
  if (leftKey === rightKey) return 'same';
  if (LATIN_LETTER.test(leftKey) !== LATIN_LETTER.test(rightKey)) return 'different_script';

  const isCoreSimilar = isSimilar(removeVariableParts(leftWords), removeVariableParts(rightWords));
  return isCoreSimilar || isSimilar(leftWords, rightWords) ? 'similar_name' : 'different';
}

function hasDistinguishingHonorific(leftName, rightName) {
  const isContradicted = (trait) =>
    !rightName.traits.includes(trait) && rightName.traits.includes(OPPOSITE_TRAITS[trait]);
  if (leftName.traits.some(isContradicted)) return true;
  const isSecondNameOnly = COMMON_SECOND_NAMES.includes(leftName.words.join(''));
  return isSecondNameOnly && leftName.honorifics.at(-1) !== rightName.honorifics.at(-1);
}

/**
 * Compares two people's names, ignoring honorifics, spacing, encodings and the letters that foldSpelling merges.
 * @returns {'same' | 'similar_name' | 'different_script' | 'different'}
 */
export function comparePersonNames(left, right) {
  const [leftName, rightName] = [left, right].map(parsePersonName);
  const comparison = compareWords(leftName.words, rightName.words);
  if (comparison !== 'same') return comparison;
  const isPartlyRead = [left, right].some((name) => UNREAD_MARK.test(name));
  return isPartlyRead || hasDistinguishingHonorific(leftName, rightName) ? 'similar_name' : 'same';
}

/** As comparePersonNames, but a mouza has no honorific: শ্রী পুর is not পুর. */
export function compareMouzaNames(left, right) {
  const listMouzaWords = (name) => listFoldedWords(name).filter((word) => !MOUZA_LABELS.includes(word));
  return compareWords(listMouzaWords(left), listMouzaWords(right));
}
