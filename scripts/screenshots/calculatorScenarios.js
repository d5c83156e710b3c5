import { fillField } from '../preview/pageActions.js';
import { createKeyboardScenario, createScenario } from './createScenario.js';
import { createFillStep, createPressStep, createRadioStep, createScrollStep, createWaitStep } from './scenarioSteps.js';
import { SAVED_KATHA } from './settingsScenarios.js';

const UNEVEN_SIDES = { 'দৈর্ঘ্য ১ (উত্তর)': '৬০', 'দৈর্ঘ্য ২ (দক্ষিণ)': '৫৪', 'প্রস্থ ১ (পূর্ব)': '৪২', 'প্রস্থ ২ (পশ্চিম)': '৩৬' };
const DIAGONAL_LABEL = 'কোনাকুনি মাপ (কর্ণ)';

function createOwnerStep(ownerNumber, name, textByUnit) {
  return async (page) => {
    await fillField(page, `মালিক ${ownerNumber}-এর নাম`, name);
    const owner = page.getByRole('group', { name });
    for (const [unit, text] of Object.entries(textByUnit)) await owner.getByLabel(unit, { exact: true }).fill(text);
  };
}

// Each list holds the steps that reach the state that it names.
const LAND = [createPressStep('জমির মাপ')];
const RECTANGLE = [...LAND, createFillStep({ দৈর্ঘ্য: '৬০', প্রস্থ: '৩০' })];
const ESTIMATE = [...LAND, createPressStep('চার দিক অসমান'), createFillStep(UNEVEN_SIDES)];
const DIAGONAL = [...ESTIMATE, createFillStep({ [DIAGONAL_LABEL]: '৬৯' })];
const IMPOSSIBLE_PLOT = [...ESTIMATE, createFillStep({ [DIAGONAL_LABEL]: '১২০' })];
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

export const CALCULATOR_SCENARIOS = [
  createScenario('land-empty', LAND),
  createScenario('land-rectangle', RECTANGLE),
  createScenario('land-estimate', ESTIMATE),
  createScenario('land-diagonal', DIAGONAL),
  createScenario('land-concave', [
    ...ESTIMATE,
    createPressStep('অন্য কোনা'),
    createFillStep({ 'দৈর্ঘ্য ২ (দক্ষিণ)': '৩৬', 'প্রস্থ ১ (পূর্ব)': '৫৮', [DIAGONAL_LABEL]: '৩২' }),
    createScrollStep('কোনাকুনি মাপ ধরে'),
  ]),
  createScenario('land-feet-inches', FEET_AND_INCHES),
  createScenario('land-triangle', [
    ...LAND,
    createPressStep('ত্রিভুজ'),
    createFillStep({ 'প্রথম দিক': '১৩০', 'দ্বিতীয় দিক': '১৪০', 'তৃতীয় দিক': '১৫০' }),
  ]),
  createScenario('land-working', [...DIAGONAL, createPressStep('হিসাবটি যেভাবে হলো'), createScrollStep('গড় পদ্ধতিতে')]),
  createScenario('land-largest', [
    ...LAND,
    createPressStep('মিটার'),
    createFillStep({ দৈর্ঘ্য: '১০০০০০০', প্রস্থ: '৯৯৯৯৯৯.৯' }),
  ]),
  createScenario('land-invalid', [...LAND, createFillStep({ দৈর্ঘ্য: '১২,৫', প্রস্থ: '৩০' })]),
  createScenario('land-impossible', IMPOSSIBLE_PLOT),
  createScenario('land-save-sheet', [...RECTANGLE, ...SAVE_SHEET]),
  createScenario('land-saved', [...RECTANGLE, ...SAVE]),
  createScenario('land-read-only', [...FEET_AND_INCHES, ...REOPEN]),
  createScenario('land-recalculate', [
    ...RECTANGLE,
    ...SAVE,
    GO_BACK,
    ...SAVED_KATHA,
    GO_BACK,
    OPEN_SAVED,
    createPressStep('বদলে আবার হিসাব করুন'),
  ]),

  createScenario('converter-empty', CONVERTER),
  createScenario('converter-result', CONVERSION),
  createScenario('converter-largest', [...CONVERTER, createPressStep('একর'), createFillStep({ পরিমাণ: '১০,০০,০০০' })]),
  createScenario('converter-invalid', [...CONVERTER, createFillStep({ পরিমাণ: '৫.৬.৭' })]),
  createScenario('converter-uncertain', [createPressStep(/সাফ কবলা/), createPressStep(/^কাঠা-বিঘা/)], {
    deed: 'uncertain',
  }),
  createScenario('converter-save-sheet', [...CONVERSION, ...SAVE_SHEET]),
  createScenario('converter-saved', [...CONVERSION, ...SAVE]),
  createScenario('converter-read-only', [...CONVERSION, ...REOPEN]),

  createScenario('ana-ganda-empty', ANA_GANDA),
  createScenario('ana-ganda-result', SIGNS),
  createScenario('ana-ganda-kada-tiles', [...SIGNS, createPressStep('কড়া'), createScrollStep('মোট জমি')]),
  createScenario('ana-ganda-keypad', [
    ...KEYPAD,
    createFillStep({ 'খতিয়ানের চিহ্ন': '৷৴৬৷৷৴৴' }),
    createScrollStep('খতিয়ানের চিহ্ন'),
  ]),
  createScenario('ana-ganda-invalid', [...HOLDING, createFillStep({ গন্ডা: '২৫' })]),
  createScenario('ana-ganda-invalid-signs', [
    ...KEYPAD,
    createFillStep({ 'খতিয়ানের চিহ্ন': '৷৷৷' }),
    createScrollStep('খতিয়ানের চিহ্ন'),
  ]),
  createScenario('ana-ganda-reverse', REVERSE),
  createScenario('ana-ganda-owners', OWNERS),
  createScenario('ana-ganda-owners-signs', [
    ...OWNERS,
    createPressStep('চিহ্ন দেখে লিখুন'),
    createScrollStep('মালিক ২-এর নাম'),
  ]),
  createScenario('ana-ganda-owners-leave', [...OWNERS, GO_BACK]),
  createScenario('ana-ganda-owners-read-only', [...OWNERS, ...REOPEN]),
  createScenario('ana-ganda-save-sheet', [...SIGNS, ...SAVE_SHEET]),
  createScenario('ana-ganda-saved', [...SIGNS, ...SAVE]),
  createScenario('ana-ganda-read-only', [...SIGNS, ...REOPEN]),

  createKeyboardScenario('land-estimate', ESTIMATE),
  createKeyboardScenario('land-feet-inches', FEET_AND_INCHES),
  createKeyboardScenario('land-impossible', IMPOSSIBLE_PLOT),
  createKeyboardScenario('converter', CONVERSION),
  createKeyboardScenario('ana-ganda', [...HOLDING, createFillStep({ আনা: '৫', গন্ডা: '৬' })]),
  createKeyboardScenario('ana-ganda-signs', [...KEYPAD, createFillStep({ 'খতিয়ানের চিহ্ন': '৷৴৬৷৷৴৴' })]),
  createKeyboardScenario('ana-ganda-owners', OWNERS),
  createKeyboardScenario('save-sheet', [...RECTANGLE, ...SAVE_SHEET]),
];
