import { createLazyGetter } from '../createLazyGetter.js';
import { foldSpelling } from './foldSpelling.js';
import { CARDINAL_SPELLINGS, FRACTIONAL_NUMBERS, NUMBER_MODIFIERS, NUMBER_SCALES } from './numberWords.js';
import { UNIT_SPELLINGS } from './writtenUnits.js';

/** In "X কাতে Y", X is the whole holding and Y is the part transferred. */
const PART_CONNECTORS = ['কাতে', 'কাত', 'তন্মধ্যে', 'মধ্যে', 'আন্দরে', 'আন্দর', 'অন্দরে', 'হইতে', 'হতে', 'থেকে'];

/** The same amount follows, in words or in another unit. */
const RESTATEMENT_WORDS = ['বা', 'অথবা', 'অর্থাৎ', 'তথা', 'কথায়', 'সমান', 'সমপরিমাণ', 'মোতাবেক', 'or'];

/** Words that stand in or next to an amount and do not change it. */
const FILLER_WORDS = [
  ...['মং', 'মবলগ', 'মবলক', 'মো', 'মোং', 'মোয়াজি', 'মওয়াজি', 'মোট', 'সর্বমোট', 'একুনে', 'সাকুল্য', 'সাকুল্যে'],
  ...['মাত্র', 'অংকে', 'অঙ্কে', 'কমবেশি', 'কমবেশ', 'প্রায়', 'পরিমাণ', 'স্থানীয়', 'মাপে', 'ও', 'এবং'],
  ...['জমি', 'জমির', 'ভূমি', 'ভূমির', 'সম্পত্তি', 'মূল্য', 'পণমূল্য', 'নগদ', 'অংশ', 'হিস্যা', 'tk', 'only'],
];

/** Words beside which an amount is a part, a rate or a floor area, and not the land or the price itself. */
const QUALIFIER_WORDS = [
  ...['অর্ধাংশ', 'অর্দ্ধাংশ', 'তৃতীয়াংশ', 'চতুর্থাংশ', 'আংশিক', 'একাংশ', 'বাদে', 'ব্যতীত'],
  ...['প্রতি', 'প্রত্যেকে', 'করিয়া', 'হারে', 'দরে', 'ফ্ল্যাট', 'ফ্লাট', 'অস্পষ্ট'],
];

const GENITIVE_WORDS = ['এর', 'ইহার', 'উহার'];
const GENITIVE_ENDINGS = ['ের', 'র'];
const UNIT_CASE_ENDINGS = ['', 'ে', 'য়', ...GENITIVE_ENDINGS];

function listUnitEntries() {
  return Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    UNIT_CASE_ENDINGS.map((ending) => ({
      type: 'unit',
      unit,
      isGenitive: GENITIVE_ENDINGS.includes(ending),
      spellings: spellings.map((spelling) => spelling + ending),
    })),
  );
}

const getTokenBySpelling = createLazyGetter(() => {
  const entries = [
    ...listUnitEntries(),
    ...CARDINAL_SPELLINGS.map((spellings, value) => ({ type: 'cardinal', value, spellings })),
    ...FRACTIONAL_NUMBERS.map((entry) => ({ type: 'cardinal', ...entry })),
    ...NUMBER_MODIFIERS.map((entry) => ({ type: 'modifier', ...entry })),
    ...NUMBER_SCALES.map((entry) => ({ type: 'scale', ...entry })),
    { type: 'point', spellings: ['দশমিক', 'পয়েন্ট'] },
    { type: 'connector', spellings: PART_CONNECTORS },
    { type: 'restatement', spellings: RESTATEMENT_WORDS },
    { type: 'filler', spellings: FILLER_WORDS },
    { type: 'filler', isGenitive: true, spellings: GENITIVE_WORDS },
    { type: 'open_bracket', spellings: ['(', '[', '{'] },
    { type: 'close_bracket', spellings: [')', ']', '}'] },
  ];
  return new Map(entries.flatMap(({ spellings, ...token }) => spellings.map((word) => [foldSpelling(word), token])));
});

/** @returns {{ type: string, value?: number, unit?: string, isGenitive?: boolean } | undefined} */
export function findVocabularyToken(foldedWord) {
  return getTokenBySpelling().get(foldedWord);
}

const getQualifierKeys = createLazyGetter(() => new Set(QUALIFIER_WORDS.map(foldSpelling)));

export function hasQualifier(tokens) {
  return tokens.some((token) => getQualifierKeys().has(token.text));
}
