import { createLazyGetter } from '../createLazyGetter.js';
import { DEED_TYPE_KEYWORDS, getDeedCategory, removeKeys } from './deedCategories.js';
import { createMatchKey } from './foldSpelling.js';

const COMMON_TITLE_WORDS = [
  ...['দলিল', 'পত্র', 'নামা', 'মিদং', 'কস্য', 'জমির', 'জমি', 'ভূমির', 'ভূমি', 'সম্পত্তির', 'সম্পত্তি', 'স্থাবর'],
  ...['deed', 'of'],
];

/** For each category that transfers ownership, the words of its plain title besides its keywords. */
const TITLE_WORDS_BY_CATEGORY = {
  sale: ['বিক্রয়ের', 'বিক্রির', 'ক্রয়', 'খরিদা', 'সাফ', 'সাব', 'ছাফ', 'ছাপ', 'খোশ'],
  heba: [
    ...['হেবার', 'দান', 'ঘোষণা', 'ঘোষণার', 'ডিকলারেশন', 'ডিক্লারেশন', 'declaration', 'অব', 'অফ'],
    ...['বিল এওয়াজ', 'বেল এওয়াজ', 'বিল এওজ'],
  ],
  gift: ['দানের', 'ঘোষণা', 'ঘোষণার'],
  partition: ['আপোষ', 'আপস', 'পারিবারিক', 'ভাগ'],
  exchange: ['বদল'],
};

function listTitleKeys(deedCategory) {
  const { keywords } = DEED_TYPE_KEYWORDS.find(({ category }) => category === deedCategory);
  const keys = [...keywords, ...TITLE_WORDS_BY_CATEGORY[deedCategory], ...COMMON_TITLE_WORDS].map(createMatchKey);
  // A word is removed before the shorter words that it contains.
  return keys.sort((left, right) => right.length - left.length);
}

const getTitleKeysByCategory = createLazyGetter(
  () => new Map(Object.keys(TITLE_WORDS_BY_CATEGORY).map((category) => [category, listTitleKeys(category)])),
);

/**
 * True when the title of a transfer has a word that its plain form lacks. That word may be a misread কট or বায়না, a
 * condition (শর্তযুক্ত হেবা) or a revocation (দানপত্র রদ), and then the recipient is not the owner.
 */
export function hasUnknownTitleWord(deedTypeText) {
  const titleKeys = getTitleKeysByCategory().get(getDeedCategory(deedTypeText));
  return titleKeys !== undefined && removeKeys(deedTypeText, titleKeys).trim() !== '';
}
