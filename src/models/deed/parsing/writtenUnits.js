import { convertArea } from '../../areaUnits.js';

/** The spellings of each unit that a deed writes after a number: areas, shares and money. */
export const UNIT_SPELLINGS = {
  acre: ['একর', 'acre', 'acres'],
  decimal: [
    'শতাংশ',
    'শতক',
    'ডেসিমেল',
    'ডেসিমাল',
    'ডেসিমল',
    'ডিসিমেল',
    'ডিসিমাল',
    'ডিসিম',
    'ডিং',
    'decimal',
    'decimals',
  ],
  sahasrangsho: ['সহস্রাংশ'],
  ajutangsho: ['অযুতাংশ', 'অজুতাংশ'],
  sqft: ['বর্গফুট', 'বর্গফিট', 'স্কয়ারফুট', 'স্কয়ারফিট', 'sqft', 'sft'],
  sqm: ['বর্গমিটার'],
  bigha: ['বিঘা', 'bigha'],
  katha: ['কাঠা', 'katha'],
  chhatak: ['ছটাক'],
  dron: ['দ্রোণ'],
  kani: ['কানি'],
  ganda: ['গন্ডা'],
  kada: ['কড়া'],
  kranti: ['ক্রান্তি', 'কন্ট', 'কন্ঠ'],
  til: ['তিল'],
  ana: ['আনা', 'আনি'],
  unknownRegional: ['পাখি', 'পাকি', 'পাক্ষি', 'কেয়ার', 'কিয়ার', 'কেদার', 'সাহিকানি', 'সাইকানি', 'ধুর', 'যষ্টি', 'জষ্টি'],
  percent: ['%', 'পার্সেন্ট', 'পারসেন্ট'],
  taka: ['টাকা', 'taka'],
  paisa: ['পয়সা'],
};

/** Each unit of area as a multiple of one of AREA_UNITS. standardName is the entry of unitStandards that sizes it. */
const AREA_UNIT_SIZES = {
  acre: { baseUnit: 'acre', factor: 1, standardName: null },
  decimal: { baseUnit: 'decimal', factor: 1, standardName: null },
  sahasrangsho: { baseUnit: 'ajutangsho', factor: 10, standardName: null },
  ajutangsho: { baseUnit: 'ajutangsho', factor: 1, standardName: null },
  sqft: { baseUnit: 'sqft', factor: 1, standardName: null },
  sqm: { baseUnit: 'sqm', factor: 1, standardName: null },
  bigha: { baseUnit: 'bigha', factor: 1, standardName: 'kathaSqft' },
  katha: { baseUnit: 'katha', factor: 1, standardName: 'kathaSqft' },
  chhatak: { baseUnit: 'chhatak', factor: 1, standardName: 'kathaSqft' },
  dron: { baseUnit: 'kani', factor: 16, standardName: 'kaniDecimal' },
  kani: { baseUnit: 'kani', factor: 1, standardName: 'kaniDecimal' },
  ganda: { baseUnit: 'ganda', factor: 1, standardName: 'kaniDecimal' },
  kada: { baseUnit: 'ganda', factor: 1 / 4, standardName: 'kaniDecimal' },
  kranti: { baseUnit: 'ganda', factor: 1 / 12, standardName: 'kaniDecimal' },
};

/** Returns null for a unit that is not an area or whose size is unknown. */
export function convertToDecimal(value, unit, unitStandards) {
  const size = AREA_UNIT_SIZES[unit];
  return size ? convertArea(value * size.factor, size.baseUnit, 'decimal', unitStandards) : null;
}

/** @returns {'kathaSqft' | 'kaniDecimal' | null} */
export function getStandardName(unit) {
  return AREA_UNIT_SIZES[unit]?.standardName ?? null;
}

export function isRegionalUnit(unit) {
  return unit === 'unknownRegional' || getStandardName(unit) !== null;
}
