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
  { category: 'lease', keywords: ['ইজারা', 'লিজ', 'পাট্টা', 'কবুলিয়ত', 'ভাড়া', 'lease'] },
  // A promise to give, divide or exchange transfers nothing.
  { category: 'other', keywords: ['চুক্তি', 'একরার', 'অঙ্গীকার', 'agreement'] },
  { category: 'heba', keywords: ['হেবা', 'হিবা', 'heba'] },
  { category: 'partition', keywords: ['বণ্টন', 'বাটোয়ারা', 'বাটারা', 'অংশনামা', 'partition'] },
  { category: 'exchange', keywords: ['এওয়াজ', 'এওজ', 'বিনিময়', 'exchange'] },
  { category: 'release', keywords: ['নাদাবি', 'মুক্তিনামা', 'মুক্তিপত্র', 'স্বত্বত্যাগ', 'release'] },
  { category: 'gift', keywords: ['দানপত্র', 'দান', 'gift'] },
  { category: 'sale', keywords: ['কবলা', 'কবালা', 'কোবালা', 'কোবলা', 'কাওলা', 'বিক্রয়', 'বিক্রি', 'sale'] },
];

/** Words that contain a keyword and mean something else, or that cite an earlier deed as this one's basis. */
const MISLEADING_WORDS = [
  ...['প্রত্যাহারযোগ্য', 'প্রত্যাহার অযোগ্য', 'বাতিলযোগ্য', 'বাতিল অযোগ্য', 'প্রদান', 'ময়দান', 'বিনিময়ে'],
  ...['মোক্তার মূলে', 'মোক্তারনামা মূলে', 'পাওয়ার মূলে', 'পাওয়ার বলে', 'বায়না মূলে'],
];

/** Every word that the title of an outright sale is made of. A word precedes the shorter words that it contains. */
const SALE_TITLE_WORDS = [
  ...[
    'কবলা',
    'কবালা',
    'কোবালা',
    'কোবলা',
    'কাওলা',
    'বিক্রয়ের',
    'বিক্রয়',
    'বিক্রির',
    'বিক্রি',
    'ক্রয়',
    'খরিদা',
    'সাফ',
    'সাব',
    'ছাফ',
    'ছাপ',
  ],
  ...['খোশ', 'দলিল', 'পত্র', 'নামা', 'মিদং', 'কস্য', 'জমির', 'জমি', 'ভূমির', 'ভূমি', 'সম্পত্তির', 'সম্পত্তি', 'স্থাবর'],
  ...['sale', 'deed', 'of'],
];

const getKeywordIndex = createLazyGetter(() => ({
  saleTitleKeys: SALE_TITLE_WORDS.map(createMatchKey),
  misleadingKeys: MISLEADING_WORDS.map(createMatchKey),
  entries: DEED_TYPE_KEYWORDS.map(({ category, keywords }) => ({ category, keys: keywords.map(createMatchKey) })),
}));

function removeKeys(text, keys) {
  return keys.reduce((remainder, key) => remainder.replaceAll(key, ' '), createMatchKey(text));
}

/** Returns one of DEED_CATEGORIES for a deed's type as written. An unknown type is 'other'. */
export function getDeedCategory(deedTypeText) {
  const { misleadingKeys, entries } = getKeywordIndex();
  const typeKey = removeKeys(deedTypeText, misleadingKeys);
  return entries.find(({ keys }) => keys.some((key) => typeKey.includes(key)))?.category ?? 'other';
}

/** An unknown word beside কবলা or বিক্রয় may be a misread কট or বায়না, and then the deed is not a sale. */
export function isSaleWithUnknownQualifier(deedTypeText) {
  const remainder = removeKeys(deedTypeText, getKeywordIndex().saleTitleKeys).trim();
  return remainder !== '' && getDeedCategory(deedTypeText) === 'sale';
}
