import { fillField } from '../preview/pageActions.js';
import {
  combineSteps,
  createFillStep,
  createPressStep,
  createRadioStep,
  createScrollStep,
  createWaitStep,
} from './scenarioSteps.js';

const UNEVEN_SIDES = { 'দৈর্ঘ্য ১ (উত্তর)': '৬০', 'দৈর্ঘ্য ২ (দক্ষিণ)': '৫৪', 'প্রস্থ ১ (পূর্ব)': '৪২', 'প্রস্থ ২ (পশ্চিম)': '৩৬' };
const DIAGONAL_LABEL = 'কোনাকুনি মাপ (কর্ণ)';

function createOwnerStep(ownerNumber, name, textByUnit) {
  return async (page) => {
    await fillField(page, `মালিক ${ownerNumber}-এর নাম`, name);
    const owner = page.getByRole('group', { name });
    for (const [unit, text] of Object.entries(textByUnit)) await owner.getByLabel(unit, { exact: true }).fill(text);
  };
}

const LAND = [createPressStep('জমির মাপ')];
const RECTANGLE = [...LAND, createFillStep({ দৈর্ঘ্য: '৬০', প্রস্থ: '৩০' })];
const ESTIMATE = [...LAND, createPressStep('চার দিক অসমান'), createFillStep(UNEVEN_SIDES)];
const DIAGONAL = [...ESTIMATE, createFillStep({ [DIAGONAL_LABEL]: '৬৯' })];
const FEET_AND_INCHES = [
  ...DIAGONAL,
  createPressStep('ফুট-ইঞ্চি'),
  createFillStep({ 'দৈর্ঘ্য ১ (উত্তর), ইঞ্চি': '৬', 'প্রস্থ ১ (পূর্ব), ইঞ্চি': '১০', [`${DIAGONAL_LABEL}, ইঞ্চি`]: '৩' }),
];

const CONVERTER = [createPressStep('একক রূপান্তর')];
const CONVERSION = [...CONVERTER, createFillStep({ পরিমাণ: '৩৩' })];

const ANA_GANDA = [createPressStep('আনা-গন্ডা')];
const HOLDING = [...ANA_GANDA, createFillStep({ 'মোট জমি': '৭৪' })];
const SIGNS = [
  ...HOLDING,
  createFillStep({ গন্ডা: '৬', কড়া: '২', ক্রান্তি: '২' }),
  createPressStep('আনা'),
  createRadioStep('৫ আনা'),
];
const KEYPAD = [...HOLDING, createPressStep('হুবহু লিখুন')];
const REVERSE = [
  ...HOLDING,
  createPressStep('উল্টো হিসাব'),
  createPressStep('ভগ্নাংশ'),
  createFillStep({ 'উপরের সংখ্যা (লব)': '১', 'নিচের সংখ্যা (হর)': '৭' }),
];
const OWNERS = [
  ...HOLDING,
  createPressStep('অনেক মালিক'),
  createOwnerStep('১', 'মোঃ আব্দুল করিম মোল্লা', { আনা: '৯', গন্ডা: '১০' }),
  createOwnerStep('২', 'আমেনা খাতুন', { আনা: '৬', গন্ডা: '৫' }),
];

const SAVE_SHEET = [createPressStep('সংরক্ষণ'), createFillStep({ 'নাম (না দিলেও চলবে)': 'উত্তর ভিটা' })];
const SAVE = [...SAVE_SHEET, createPressStep('সংরক্ষণ করুন'), createWaitStep('হিসাবটি ইতিহাসে রাখা হয়েছে')];
const GO_BACK = createPressStep('ফিরে যান');
const OPEN_SAVED = createPressStep(/উত্তর ভিটা/);
const REOPEN = [...SAVE, GO_BACK, OPEN_SAVED];

const SETTINGS = [createPressStep('সেটিংস')];
const KATHA_SHEET = [...SETTINGS, createRadioStep('নিজের এলাকার কাঠা')];
const CUSTOM_KATHA = [...KATHA_SHEET, createPressStep('বিঘা, শতাংশে'), createFillStep({ 'কত শতাংশে ১ বিঘা': '৩৩' })];
const SAVED_KATHA = [...CUSTOM_KATHA, createPressStep('সংরক্ষণ করুন')];

const STEPS_BY_SCENARIO = {
  'land-empty': LAND,
  'land-rectangle': RECTANGLE,
  'land-estimate': ESTIMATE,
  'land-diagonal': DIAGONAL,
  'land-concave': [
    ...ESTIMATE,
    createPressStep('অন্য কোনা'),
    createFillStep({ 'দৈর্ঘ্য ২ (দক্ষিণ)': '৩৬', 'প্রস্থ ১ (পূর্ব)': '৫৮', [DIAGONAL_LABEL]: '৩২' }),
    createScrollStep('কোনাকুনি মাপ ধরে'),
  ],
  'land-feet-inches': FEET_AND_INCHES,
  'land-triangle': [
    ...LAND,
    createPressStep('ত্রিভুজ'),
    createFillStep({ 'প্রথম দিক': '১৩০', 'দ্বিতীয় দিক': '১৪০', 'তৃতীয় দিক': '১৫০' }),
  ],
  'land-working': [...DIAGONAL, createPressStep('হিসাবটি যেভাবে হলো'), createScrollStep('গড় পদ্ধতিতে')],
  'land-largest': [...LAND, createPressStep('মিটার'), createFillStep({ দৈর্ঘ্য: '১০০০০০০', প্রস্থ: '৯৯৯৯৯৯.৯' })],
  'land-invalid': [...LAND, createFillStep({ দৈর্ঘ্য: '১২,৫', প্রস্থ: '৩০' })],
  'land-impossible': [...ESTIMATE, createFillStep({ [DIAGONAL_LABEL]: '১২০' })],
  'land-save-sheet': [...RECTANGLE, ...SAVE_SHEET],
  'land-saved': [...RECTANGLE, ...SAVE],
  'land-read-only': [...FEET_AND_INCHES, ...REOPEN],
  'land-recalculate': [
    ...RECTANGLE,
    ...SAVE,
    GO_BACK,
    ...SAVED_KATHA,
    GO_BACK,
    OPEN_SAVED,
    createPressStep('বদলে আবার হিসাব করুন'),
  ],

  'converter-empty': CONVERTER,
  'converter-result': CONVERSION,
  'converter-largest': [...CONVERTER, createPressStep('একর'), createFillStep({ পরিমাণ: '১০,০০,০০০' })],
  'converter-invalid': [...CONVERTER, createFillStep({ পরিমাণ: '৫.৬.৭' })],
  'converter-uncertain': [createPressStep(/সাফ কবলা/), createPressStep(/^কাঠা-বিঘা/)],
  'converter-save-sheet': [...CONVERSION, ...SAVE_SHEET],
  'converter-saved': [...CONVERSION, ...SAVE],
  'converter-read-only': [...CONVERSION, ...REOPEN],

  'ana-ganda-empty': ANA_GANDA,
  'ana-ganda-result': SIGNS,
  'ana-ganda-kada-tiles': [...SIGNS, createPressStep('কড়া'), createScrollStep('মোট জমি')],
  'ana-ganda-keypad': [...KEYPAD, createFillStep({ 'খতিয়ানের চিহ্ন': '৷৴৬৷৷৴৴' }), createScrollStep('খতিয়ানের চিহ্ন')],
  'ana-ganda-invalid': [...HOLDING, createFillStep({ গন্ডা: '২৫' })],
  'ana-ganda-invalid-signs': [...KEYPAD, createFillStep({ 'খতিয়ানের চিহ্ন': '৷৷৷' }), createScrollStep('খতিয়ানের চিহ্ন')],
  'ana-ganda-reverse': REVERSE,
  'ana-ganda-owners': OWNERS,
  'ana-ganda-owners-signs': [...OWNERS, createPressStep('চিহ্ন দেখে লিখুন'), createScrollStep('মালিক ২-এর নাম')],
  'ana-ganda-owners-leave': [...OWNERS, GO_BACK],
  'ana-ganda-owners-read-only': [...OWNERS, ...REOPEN],
  'ana-ganda-save-sheet': [...SIGNS, ...SAVE_SHEET],
  'ana-ganda-saved': [...SIGNS, ...SAVE],
  'ana-ganda-read-only': [...SIGNS, ...REOPEN],

  'settings-default': SETTINGS,
  'settings-katha-sheet': CUSTOM_KATHA,
  'settings-custom-katha': SAVED_KATHA,
  'settings-invalid-katha': [
    ...KATHA_SHEET,
    createFillStep({ 'কত বর্গফুটে ১ কাঠা': '১.৬৫' }),
    createPressStep('সংরক্ষণ করুন'),
  ],
  'settings-confirm-deletion': [...SETTINGS, createPressStep('সব ইতিহাস মুছুন')],
  'settings-about': [...SETTINGS, createPressStep('পরিচিতি ও সতর্কতা')],
  'settings-about-credits': [...SETTINGS, createPressStep('পরিচিতি ও সতর্কতা'), createScrollStep('কৃতজ্ঞতা')],
};
const QUERY_BY_SCENARIO = { 'converter-uncertain': 'deed=uncertain' };

export const CALCULATOR_SCENARIOS = Object.entries(STEPS_BY_SCENARIO).map(([name, steps]) => ({
  name,
  query: QUERY_BY_SCENARIO[name],
  reachState: combineSteps(steps),
}));
