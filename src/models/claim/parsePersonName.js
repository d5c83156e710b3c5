import { createLazyGetter } from '../deed/createLazyGetter.js';
import { foldSpelling, listFoldedWords } from '../deed/parsing/foldSpelling.js';

const MUHAMMAD_SPELLINGS = ['মোহাম্মদ', 'মোহাম্মাদ', 'মুহাম্মদ', 'মুহাম্মাদ', 'মহম্মদ', 'মুহম্মদ'];

/** Honorifics by what they say about their bearer. Abbreviations are listed without their visarga or dot. */
const HONORIFIC_GROUPS = [
  { traits: ['male', 'muslim'], spellings: [...MUHAMMAD_SPELLINGS, 'মো', 'মোং', 'মু', 'মুহা', 'মোহা', 'মোহাং', 'md'] },
  {
    traits: ['female', 'muslim'],
    spellings: ['মোছা', 'মোসা', 'মোছাম্মৎ', 'মোসাম্মৎ', 'মোছাম্মাৎ', 'মোসাম্মাৎ', 'মুসাম্মৎ', 'মোসাম্মদ', 'mst'],
  },
  { traits: ['muslim'], spellings: ['আলহাজ্ব', 'আলহাজ্জ', 'আলহাজ', 'হাজী', 'মাওলানা', 'মৌলভী'] },
  { traits: ['male', 'hindu'], spellings: ['শ্রী', 'শ্রীমান', 'শ্রীযুক্ত'] },
  { traits: ['female', 'hindu'], spellings: ['শ্রীমতি'] },
  { traits: ['male'], spellings: ['mr'] },
  { traits: ['female'], spellings: ['জনাবা', 'মিসেস', 'মিস', 'mrs'] },
  {
    traits: [],
    spellings: ['জনাব', 'ডা', 'ড', 'ডাক্তার', 'ডক্টর', 'অধ্যাপক', 'প্রকৌশলী', 'ইঞ্জিনিয়ার', 'অ্যাডভোকেট', 'এডভোকেট', 'dr'],
  },
];
const NAME_SUFFIXES = ['সাহেব', 'সাহেবা', 'মহাশয়', 'গং', 'গয়রহ'].map(foldSpelling);

// Folded, as in "2য় পক্স". Any other word before পক্ষ is the name of a person who is represented.
const PARTY_LABEL = /(?:\d\S*|প্রথম|দ্বিতিয়|তৃতিয়|চতুর্থ|পঞ্চম|দাতা|গ্রহিতা) পক্স(?![\u0985-\u09e3])/;

const getTraitsByHonorific = createLazyGetter(() => {
  const traitsByHonorific = new Map();
  for (const { traits, spellings } of HONORIFIC_GROUPS) {
    for (const spelling of spellings) traitsByHonorific.set(foldSpelling(spelling), traits);
  }
  return traitsByHonorific;
});

/** In মোহাম্মদ আলী, the first word is the given name. */
function startsWithHonorific(words) {
  const isGivenName = words.length === 2 && MUHAMMAD_SPELLINGS.includes(words[0]);
  return words.length > 1 && getTraitsByHonorific().has(words[0]) && !isGivenName;
}

/**
 * Splits a name into its own folded words and the honorifics before them.
 * @returns {{ words: string[], honorifics: string[], traits: ('male' | 'female' | 'muslim' | 'hindu')[] }}
 */
export function parsePersonName(name) {
  const words = listFoldedWords(foldSpelling(name).replace(PARTY_LABEL, ''));
  const honorifics = [];
  while (words.length > 1 && NAME_SUFFIXES.includes(words.at(-1))) words.pop();
  while (startsWithHonorific(words)) honorifics.push(words.shift());
  return { words, honorifics, traits: honorifics.flatMap((honorific) => getTraitsByHonorific().get(honorific)) };
}
