import { createKeyboardScenario, createScenario } from './createScenario.js';
import { createFillStep, createPressStep, createRadioStep, createScrollStep, createWaitStep } from './scenarioSteps.js';

const OPEN_SETTINGS = createPressStep('সেটিংস');
const OPEN_ABOUT = createPressStep('সেটিংস', 'পরিচিতি ও সতর্কতা');
const OPEN_PRIVACY = createPressStep('সেটিংস', /^গোপনীয়তা/);

const KATHA_SHEET = [OPEN_SETTINGS, createRadioStep('নিজের এলাকার কাঠা')];
const INVALID_KATHA = [...KATHA_SHEET, createFillStep({ 'কত বর্গফুটে ১ কাঠা': '১.৬৫' }), createPressStep('সংরক্ষণ করুন')];
const CUSTOM_KATHA = [...KATHA_SHEET, createPressStep('বিঘা, শতাংশে'), createFillStep({ 'কত শতাংশে ১ বিঘা': '৩৩' })];
export const SAVED_KATHA = [...CUSTOM_KATHA, createPressStep('সংরক্ষণ করুন')];

export const SETTINGS_SCENARIOS = [
  createScenario('settings-default', [OPEN_SETTINGS]),
  createScenario('settings-katha-sheet', CUSTOM_KATHA),
  createScenario('settings-custom-katha', SAVED_KATHA),
  createScenario('settings-invalid-katha', INVALID_KATHA),
  createScenario('settings-confirm-deletion', [OPEN_SETTINGS, createPressStep('সব ইতিহাস মুছুন')]),
  createScenario('settings-about', [OPEN_ABOUT]),
  createScenario('settings-about-credits', [OPEN_ABOUT, createScrollStep('কৃতজ্ঞতা')]),

  createScenario('privacy-own-reader', [OPEN_PRIVACY, createWaitStep('অন্য কারও কাছে')], { reader: 'ocr' }),
  createScenario('privacy-provider', [OPEN_PRIVACY, createWaitStep('Google')], { reader: 'gemini' }),
  createScenario('privacy-unknown', [OPEN_PRIVACY, createWaitStep('জানা যায়নি')], { analyzer: 'relay_unreachable' }),

  createKeyboardScenario('katha', CUSTOM_KATHA),
  createKeyboardScenario('katha-invalid', INVALID_KATHA),
];
