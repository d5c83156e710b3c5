import { createLazyGetter } from '../createLazyGetter.js';
import { createMatchKey } from './foldSpelling.js';

/**
 * The first entry with a keyword in the deed's type decides. Qualified types precede the types that they contain:
 * বিক্রয় চুক্তি and কট কবলা are not sales, হেবা বিল এওয়াজ is not an exchange, and a cancelled বায়না is not a বায়না.
 */
export const DEED_TYPE_KEYWORDS = [
  { category: 'correction', keywords: ['সংশোধন', 'rectification'] },
  {
    category: 'other',
    keywords: [
      'বাতিল',
      'রহিতকরণ',
      'রহিত দলিল',
      'রদ দলিল',
      'রদপত্র',
      'রদনামা',
      'cancel',
      'revoc',
      'জীবনস্বত্ব',
      'প্রত্যাহার',
      'অবমুক্ত',
      'বন্ধক মুক্তি',
      'দায়মুক্তি',
      'ওয়াকফ',
    ],
  },
  {
    category: 'power_of_attorney',
    keywords: ['মোক্তার', 'মুক্তারনামা', 'ক্ষমতাপত্র', 'ক্ষমতা দান', 'পাওয়ার', 'অ্যাটর্নি', 'এটর্নি', 'এ্যাটর্নি', 'attorney'],
  },
  {
    category: 'mortgage',
    keywords: [
      'বন্ধক',
      'রেহান',
      'রেহেন',
      'মর্টগেজ',
      'কট কবলা',
      'কট কবালা',
      'কট কোবালা',
      'কট কোবলা',
      'কট কাওলা',
      'খায়খালাসি',
      'খাইখালাসি',
      'mortgage',
    ],
  },
  {
    category: 'sale_agreement',
    keywords: ['বায়না', 'বিক্রয় চুক্তি', 'বিক্রয়ের চুক্তি', 'বিক্রির চুক্তি', 'agreement for sale'],
  },
  { category: 'will', keywords: ['অছিয়ত', 'অসিয়ত', 'ওছিয়ত', 'ওসিয়ত', 'উইল'] },
  // The English word contains "lease".
  { category: 'release', keywords: ['release'] },
  { category: 'lease', keywords: ['ইজারা', 'লিজ', 'পাট্টা', 'কবুলিয়ত', 'ভাড়া', 'lease'] },
  // A promise to give, divide or exchange transfers nothing.
  { category: 'other', keywords: ['চুক্তি', 'একরার', 'অঙ্গীকার', 'agreement'] },
  { category: 'heba', keywords: ['হেবা', 'হিবা', 'heba'] },
  { category: 'partition', keywords: ['বণ্টন', 'বাটোয়ারা', 'বাটারা', 'অংশনামা', 'partition'] },
  { category: 'exchange', keywords: ['এওয়াজ', 'এওজ', 'বিনিময়', 'exchange'] },
  { category: 'release', keywords: ['নাদাবি', 'মুক্তিনামা', 'মুক্তিপত্র', 'স্বত্বত্যাগ'] },
  { category: 'gift', keywords: ['দানপত্র', 'দান', 'gift'] },
  { category: 'sale', keywords: ['কবলা', 'কবালা', 'কোবালা', 'কোবলা', 'কাওলা', 'বিক্রয়', 'বিক্রি', 'sale'] },
];

/** Words that contain a keyword and mean something else, or that cite an earlier deed as this one's basis. */
const MISLEADING_WORDS = [
  ...['প্রত্যাহারযোগ্য', 'প্রত্যাহার অযোগ্য', 'বাতিলযোগ্য', 'বাতিল অযোগ্য', 'প্রদান', 'ময়দান', 'বিনিময়ে'],
  ...['মোক্তার মূলে', 'মোক্তারনামা মূলে', 'পাওয়ার মূলে', 'পাওয়ার বলে', 'বায়না মূলে'],
];

const getKeywordIndex = createLazyGetter(() => ({
  misleadingKeys: MISLEADING_WORDS.map(createMatchKey),
  entries: DEED_TYPE_KEYWORDS.map(({ category, keywords }) => ({ category, keys: keywords.map(createMatchKey) })),
}));

/** Returns the match key of text, with a space in place of each of keys. */
export function removeKeys(text, keys) {
  let remainder = createMatchKey(text);
  for (const key of keys) remainder = remainder.replaceAll(key, ' ');
  return remainder;
}

/** Returns one of DEED_CATEGORIES for a deed's type as written. An unknown type is 'other'. */
export function getDeedCategory(deedTypeText) {
  const { misleadingKeys, entries } = getKeywordIndex();
  const typeKey = removeKeys(deedTypeText, misleadingKeys);
  return entries.find(({ keys }) => keys.some((key) => typeKey.includes(key)))?.category ?? 'other';
}
