import { distance } from 'fastest-levenshtein';
import { createLazyGetter } from '../deed/createLazyGetter.js';
import { foldSpelling, listFoldedWords } from '../deed/parsing/foldSpelling.js';

const MAX_SIMILAR_DISTANCE_RATIO = 0.25;

// Honorifics are dropped from the start of a name. Abbreviations are listed without their visarga or dot.
const MUHAMMAD_SPELLINGS = ['মোহাম্মদ', 'মোহাম্মাদ', 'মুহাম্মদ', 'মুহাম্মাদ', 'মহম্মদ', 'মুহম্মদ'];
const MALE_HONORIFICS = [...MUHAMMAD_SPELLINGS, 'মো', 'মোং', 'মু', 'মুহা', 'মোহা', 'মোহাং', 'শ্রীমান', 'md', 'mr'];
const FEMALE_HONORIFICS = [
  ...['মোছা', 'মোসা', 'মোছাম্মৎ', 'মোসাম্মৎ', 'মোছাম্মাৎ', 'মোসাম্মাৎ', 'মুসাম্মৎ', 'মোসাম্মদ'],
  ...['জনাবা', 'শ্রীমতি', 'মিসেস', 'মিস', 'mst', 'mrs'],
];
const OTHER_HONORIFICS = [
  ...['জনাব', 'শ্রী', 'শ্রীযুক্ত', 'আলহাজ্ব', 'আলহাজ্জ', 'আলহাজ', 'হাজী', 'মাওলানা', 'মৌলভী'],
  ...['ডা', 'ড', 'ডাক্তার', 'ডক্টর', 'অধ্যাপক', 'প্রকৌশলী', 'ইঞ্জিনিয়ার', 'অ্যাডভোকেট', 'এডভোকেট', 'dr'],
];
const NAME_SUFFIXES = ['সাহেব', 'সাহেবা', 'মহাশয়', 'গং', 'গয়রহ'];
const MOUZA_LABELS = ['মৌজা', 'মৌজার', 'মৌজে'];

/** Parts of a name that differ between one person's documents: আঃ for আব্দুস, or বেগম after খাতুন. */
const VARIABLE_NAME_PARTS = [
  ...['আ', 'আব্দুল', 'আবদুল', 'আব্দুর', 'আবদুর', 'আব্দুস', 'আবদুস', 'আব্দুছ'],
  ...['বেগম', 'খাতুন', 'খানম', 'বিবি', 'বেওয়া', 'আক্তার', 'মিয়া', 'মিঞা'],
];

const LATIN_LETTER = /[a-z]/; // the r of rokeya
const PARTY_LABEL = /[^\s(]+\s+পক্ষ(?![\u0985-\u09e3])/; // ২য় পক্ষ

const getWordSets = createLazyGetter(() => ({
  prefixes: new Set([...MALE_HONORIFICS, ...FEMALE_HONORIFICS, ...OTHER_HONORIFICS].map(foldSpelling)),
  malePrefixes: new Set(MALE_HONORIFICS.map(foldSpelling)),
  femalePrefixes: new Set(FEMALE_HONORIFICS.map(foldSpelling)),
  suffixes: new Set(NAME_SUFFIXES.map(foldSpelling)),
  variableParts: new Set(VARIABLE_NAME_PARTS.map(foldSpelling)),
}));

/** In মোহাম্মদ আলী, the first word is the given name. */
function startsWithHonorific(words) {
  const isGivenName = words.length === 2 && MUHAMMAD_SPELLINGS.includes(words[0]);
  return words.length > 1 && getWordSets().prefixes.has(words[0]) && !isGivenName;
}

function parsePersonName(name) {
  const { malePrefixes, femalePrefixes, suffixes } = getWordSets();
  const words = listFoldedWords(name.replace(PARTY_LABEL, ''));
  const honorifics = [];
  while (words.length > 1 && suffixes.has(words.at(-1))) words.pop();
  while (startsWithHonorific(words)) honorifics.push(words.shift());
  const isFemale = honorifics.some((word) => femalePrefixes.has(word));
  return { words, isFemale, isMale: !isFemale && honorifics.some((word) => malePrefixes.has(word)) };
}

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
  return words.filter((word) => !getWordSets().variableParts.has(word));
}

function compareWords(leftWords, rightWords) {
  const [leftKey, rightKey] = [leftWords.join(''), rightWords.join('')];
  if (leftKey === '' || rightKey === '') return 'different';
  if (leftKey === rightKey) return 'same';
  if (LATIN_LETTER.test(leftKey) !== LATIN_LETTER.test(rightKey)) return 'different_script';

  const isCoreSimilar = isSimilar(removeVariableParts(leftWords), removeVariableParts(rightWords));
  return isCoreSimilar || isSimilar(leftWords, rightWords) ? 'similar_name' : 'different';
}

/**
 * Compares two people's names, ignoring honorifics, spacing, encodings and the letters that foldSpelling merges.
 * @returns {'same' | 'similar_name' | 'different_script' | 'different'}
 */
export function comparePersonNames(left, right) {
  const [leftName, rightName] = [left, right].map(parsePersonName);
  const comparison = compareWords(leftName.words, rightName.words);
  const isManAndWoman = (leftName.isMale && rightName.isFemale) || (leftName.isFemale && rightName.isMale);
  return comparison === 'same' && isManAndWoman ? 'similar_name' : comparison;
}

/** As comparePersonNames, but a mouza has no honorific: শ্রী পুর is not পুর. */
export function compareMouzaNames(left, right) {
  const listMouzaWords = (name) => listFoldedWords(name).filter((word) => !MOUZA_LABELS.includes(word));
  return compareWords(listMouzaWords(left), listMouzaWords(right));
}
