import { distance } from 'fastest-levenshtein';
import { createLazyGetter } from '../deed/createLazyGetter.js';
import { foldSpelling, listFoldedWords } from '../deed/parsing/foldSpelling.js';

const MAX_SIMILAR_DISTANCE_RATIO = 0.25;

/** Dropped from the start of a name. Abbreviations are listed without their visarga or dot. */
const HONORIFIC_PREFIXES = [
  ...['জনাব', 'জনাবা', 'শ্রী', 'শ্রীমতি', 'শ্রীযুক্ত', 'শ্রীমান', 'মিসেস', 'মিস', 'আলহাজ্ব', 'আলহাজ্জ', 'আলহাজ', 'হাজী'],
  ...['মো', 'মোং', 'মু', 'মুহা', 'মোহা', 'মোহাং', 'মোহাম্মদ', 'মোহাম্মাদ', 'মুহাম্মদ', 'মুহাম্মাদ', 'মহম্মদ', 'মুহম্মদ'],
  ...['মোছা', 'মোসা', 'মোছাম্মৎ', 'মোসাম্মৎ', 'মোছাম্মাৎ', 'মোসাম্মাৎ', 'মুসাম্মৎ', 'মোসাম্মদ'],
  ...['ডা', 'ড', 'ডাক্তার', 'ডক্টর', 'অধ্যাপক', 'প্রকৌশলী', 'ইঞ্জিনিয়ার', 'অ্যাডভোকেট', 'এডভোকেট', 'মাওলানা', 'মৌলভী'],
  ...['মৃত', 'মরহুম', 'মরহুমা', 'md', 'mst', 'mr', 'mrs', 'dr'],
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
  prefixes: new Set(HONORIFIC_PREFIXES.map(foldSpelling)),
  suffixes: new Set(NAME_SUFFIXES.map(foldSpelling)),
  variableParts: new Set(VARIABLE_NAME_PARTS.map(foldSpelling)),
}));

function listNameWords(name) {
  const { prefixes, suffixes } = getWordSets();
  const words = listFoldedWords(name.replace(PARTY_LABEL, ''));
  while (words.length > 1 && prefixes.has(words[0])) words.shift();
  while (words.length > 1 && suffixes.has(words.at(-1))) words.pop();
  return words;
}

function isSimilar(leftWords, rightWords) {
  if (leftWords.length === 0 || rightWords.length === 0) return false;
  const [shorterWords, longerWords] = [leftWords, rightWords].sort((left, right) => left.length - right.length);
  if (shorterWords.every((word) => longerWords.includes(word))) return true;

  const [leftKey, rightKey] = [leftWords.join(''), rightWords.join('')];
  const maxDistance = Math.max(1, Math.max(leftKey.length, rightKey.length) * MAX_SIMILAR_DISTANCE_RATIO);
  return distance(leftKey, rightKey) <= maxDistance;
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
  return compareWords(listNameWords(left), listNameWords(right));
}

/** As comparePersonNames, but a mouza has no honorific: শ্রী পুর is not পুর. */
export function compareMouzaNames(left, right) {
  const listMouzaWords = (name) => listFoldedWords(name).filter((word) => !MOUZA_LABELS.includes(word));
  return compareWords(listMouzaWords(left), listMouzaWords(right));
}
