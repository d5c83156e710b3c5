import { createLazyGetter } from '../createLazyGetter.js';
import { foldSpelling } from './foldSpelling.js';
import {
  CARDINAL_SPELLINGS,
  DENOMINATOR_BY_WORD,
  FRACTIONAL_NUMBERS,
  NUMBER_MODIFIERS,
  NUMBER_SCALES,
} from './numberWords.js';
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

/** Words that may stand before or after an amount. Inside a number they are unknown, because চর may be a misread চার. */
const DESCRIPTIVE_WORDS = [
  ...['বিক্রীত', 'বিক্রয়কৃত', 'হস্তান্তরিত', 'দানকৃত', 'হেবাকৃত', 'বায়নাকৃত', 'বায়না', 'অগ্রিম', 'বাবদ', 'দাম', 'দাগে'],
  ...['বিক্রয়', 'পণ', 'মূল্যে', 'মবলগে', 'টা', 'bdt', 'মোয়াজ্জি', 'আনুমানিক', 'জমিন', 'বটে'],
  ...['নাল', 'সাইল', 'ভিটি', 'ভিটা', 'বসতভিটা', 'বাস্তু', 'বাড়ি', 'বসতবাড়ি', 'চালা', 'বাইদ', 'ডাঙ্গা', 'কান্দা', 'চর'],
  ...['পালান', 'ডোবা', 'পুকুর', 'বাগান', 'পতিত', 'ধানী', 'বোরো', 'কৃষি', 'আবাদি', 'জায়গা'],
];

/** Words beside which an amount is a part, a rate, a floor area or in a larger unit, and not the land or the price. */
const QUALIFIER_WORDS = [
  ...Object.keys(DENOMINATOR_BY_WORD),
  ...['অর্ধাংশ', 'অর্দ্ধাংশ', 'ভাগ', 'ভাগের', 'আংশিক', 'একাংশ', 'বাদ', 'বাদে', 'ব্যতীত'],
  ...['প্রতি', 'প্রত্যেকে', 'করিয়া', 'হারে', 'দরে', 'ফ্ল্যাট', 'ফ্লাট', 'শাহী', 'পাকা', 'পাক্কা', 'কাঁচা', 'অস্পষ্ট'],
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
    { type: 'unknown', isDescriptive: true, spellings: DESCRIPTIVE_WORDS },
    { type: 'unknown', isQualifier: true, spellings: QUALIFIER_WORDS },
    { type: 'open_bracket', spellings: ['(', '[', '{'] },
    { type: 'close_bracket', spellings: [')', ']', '}'] },
  ];
  const tokenBySpelling = new Map();
  for (const { spellings, ...token } of entries) {
    for (const spelling of spellings) tokenBySpelling.set(foldSpelling(spelling), token);
  }
  return tokenBySpelling;
});

/**
 * @returns {{ type: string, value?: number, unit?: string, isGenitive?: boolean, isDescriptive?: boolean,
 *   isQualifier?: boolean } | undefined}
 */
export function findVocabularyToken(foldedWord) {
  return getTokenBySpelling().get(foldedWord);
}
