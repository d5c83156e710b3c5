import {
  checkClaim,
  correctField,
  CORRECTION_LABEL,
  openSource,
  RS_DAG,
  SELLER_LABEL,
} from '../preview/deedActions.js';
import { pressButton } from '../preview/pageActions.js';
import { createKeyboardScenario, createScenario } from './createScenario.js';
import { createFillStep, createPressStep, createScrollStep, createWaitStep } from './scenarioSteps.js';

const SAMPLE_ROW = /· আজ/; // সাফ কবলা · ৮.০০০ শতাংশ · আজ
const LAST_RENDERED_HEADING = /জমির বিবরণ|এটি দলিল মনে হচ্ছে না/; // that of a deed, or of another document
const SOLD_AREA = /^বিক্রি করা জমি:/; // বিক্রি করা জমি: ৮.০০০ শতাংশ, পাতা ২
const DONOR_NAME = /^দাতার নাম:/; // দাতার নাম: মোঃ হারুন অর রশিদ, পাতা ১

const TRUE_CLAIM = { [SELLER_LABEL]: 'তৌহিদুল আলম', 'দাগ নম্বর': '956', 'খতিয়ান নম্বর': '৩২৭', 'জমির পরিমাণ': '৫' };
const INVALID_CLAIM = { 'দাগ নম্বর': '৯৫.৬' };

const OPEN_CLAIM_FORM = createPressStep('তথ্য মিলিয়ে দেখুন');
const OPEN_RENAME_SHEET = createPressStep('আরও কাজ', 'নাম বদলান');

const createSourceStep = (fieldName) => (page) => openSource(page, fieldName);
const createTypingStep = (text) => createFillStep({ [CORRECTION_LABEL]: text });
const createCorrectionStep = (fieldName, text) => (page) => correctField(page, fieldName, text);
const createClaimStep = (textByLabel, unitName) => (page) => checkClaim(page, textByLabel, unitName);

async function openResult(page) {
  await pressButton(page, SAMPLE_ROW);
  await page.getByRole('heading', { name: LAST_RENDERED_HEADING }).waitFor();
}

/** steps start on the Result screen of the sample deed sampleName. */
function createDeedScenario(name, sampleName, steps = [], parameters = {}) {
  return createScenario(name, [openResult, ...steps], { deed: sampleName, ...parameters });
}

function createDeedKeyboardScenario(name, sampleName, steps) {
  return createKeyboardScenario(name, [openResult, ...steps], { deed: sampleName });
}

export const RESULT_SCENARIOS = [
  createDeedScenario('result-complete', 'complete'),
  createDeedScenario('result-complete-land', 'complete', [createScrollStep('জমির বিবরণ')]),
  createDeedScenario('result-complete-clauses', 'complete', [createScrollStep('টাকার হিসাব')]),
  createDeedScenario('result-complete-details', 'complete', [createScrollStep('জমির চারপাশে যা আছে')]),
  createDeedScenario('result-complete-terms', 'complete', [createScrollStep('কঠিন শব্দের মানে')]),
  createDeedScenario('result-missing', 'missing'),
  createDeedScenario('result-missing-land', 'missing', [createScrollStep('দাতা · ')]),
  createDeedScenario('result-uncertain', 'uncertain'),
  createDeedScenario('result-uncertain-land', 'uncertain', [createScrollStep('জমির বিবরণ')]),
  createDeedScenario('result-uncertain-list', 'uncertain', [createPressStep(/স্পষ্ট বোঝা যায়নি/)]),
  createDeedScenario('result-findings', 'findings', [createScrollStep('এই দলিলে যা খেয়াল করবেন')]),
  createDeedScenario('result-findings-one', 'findings', [createPressStep(/দাগে যত জমি/)]),
  createDeedScenario('result-findings-pages', 'findings', [createPressStep(/সব পাতা দেওয়া হয়নি/)]),
  createDeedScenario('result-many', 'manyParties'),
  createDeedScenario('result-many-parties', 'manyParties', [createScrollStep('দাতা · ')]),
  createDeedScenario('result-many-rows', 'manyParties', [createScrollStep('জমির বিবরণ')]),
  createDeedScenario('result-sale-agreement', 'saleAgreement'),
  createDeedScenario('result-regional-unit', 'regionalUnit', [createScrollStep('জমির শ্রেণি')]),
  createDeedScenario('result-regional-standard', 'regionalUnit', [createPressStep(/ধরে হিসাব/)]),
  createDeedScenario('result-regional-converter', 'regionalUnit', [
    createPressStep(/ধরে হিসাব/),
    createFillStep({ 'কত বর্গফুটে ১ কাঠা': '১৪৪০' }),
    createPressStep('সংরক্ষণ করুন'),
    createWaitStep('১,৪৪০ বর্গফুট ধরে'),
    createPressStep(/^কাঠা-বিঘা/),
    createWaitStep('এখনকার মাপে হিসাব হচ্ছে'),
  ]),
  createDeedScenario('result-not-a-deed', 'notADeed'),
  createDeedScenario('result-khatian', 'khatian'),
  createDeedScenario('result-menu', 'complete', [createPressStep('আরও কাজ')]),
  createDeedScenario('result-rename', 'complete', [OPEN_RENAME_SHEET]),
  createDeedScenario('result-delete', 'complete', [createPressStep('আরও কাজ', 'মুছুন')]),
  createDeedScenario('result-editing', 'complete', [
    createPressStep('আরও কাজ', /তথ্য যোগ করুন/),
    createWaitStep('দাগ যোগ করুন'),
    createScrollStep('গ্রহীতা · '),
  ]),

  createDeedScenario('field-photo', 'uncertain', [createSourceStep(RS_DAG)]),
  createDeedScenario('field-pdf', 'pdf', [createSourceStep(RS_DAG)]),
  createDeedScenario('field-clause', 'complete', [createSourceStep(/পুরো দাম পেয়েছেন/)]),
  createDeedScenario('field-absent', 'missing', [createPressStep(/^তারিখ:/)]),
  createDeedScenario('field-doubt', 'findings', [createSourceStep(SOLD_AREA)]),
  createDeedScenario('field-corrected', 'uncertain', [createCorrectionStep(RS_DAG, '৯৫৬'), createSourceStep(RS_DAG)]),
  createDeedScenario('field-invalid', 'uncertain', [createCorrectionStep(SOLD_AREA, '৮')]),
  createDeedScenario('field-unsaved', 'complete', [
    createSourceStep(DONOR_NAME),
    createTypingStep('মোঃ হারুন রশিদ'),
    createPressStep('বন্ধ করুন'),
  ]),
  createDeedScenario('field-write-failed', 'uncertain', [createCorrectionStep(RS_DAG, '৯৫৬')], { storage: 'full' }),
  createDeedScenario('field-file-missing', 'uncertain', [createPressStep(RS_DAG)], { files: 'missing' }),

  createDeedScenario('claim-form', 'complete', [OPEN_CLAIM_FORM]),
  createDeedScenario('claim-invalid', 'complete', [createClaimStep(INVALID_CLAIM)]),
  createDeedScenario('claim-match', 'complete', [createClaimStep(TRUE_CLAIM)]),
  createDeedScenario('claim-mismatch', 'complete', [createClaimStep(TRUE_CLAIM, 'কাঠা')]),
  createDeedScenario('claim-cannot-tell', 'uncertain', [
    createClaimStep({ ...TRUE_CLAIM, [SELLER_LABEL]: 'হারুন অর রশিদ' }),
  ]),
  createDeedScenario('claim-checklist', 'complete', [
    createClaimStep(TRUE_CLAIM),
    createScrollStep('টাকা দেওয়ার আগে যা দেখবেন'),
  ]),

  createDeedKeyboardScenario('rename', 'complete', [
    OPEN_RENAME_SHEET,
    createFillStep({ 'যে নামে রাখবেন': 'বকুলটেকের জমি' }),
  ]),
  createDeedKeyboardScenario('field-photo', 'uncertain', [createSourceStep(RS_DAG), createTypingStep('৯৫৬')]),
  createDeedKeyboardScenario('field-pdf', 'pdf', [createSourceStep(RS_DAG), createTypingStep('৯৫৭')]),
  createDeedKeyboardScenario('field-doubt', 'findings', [createSourceStep(SOLD_AREA), createTypingStep('২৮ শতাংশ')]),
  createDeedKeyboardScenario('field-invalid', 'uncertain', [createCorrectionStep(SOLD_AREA, '৮')]),
  createDeedKeyboardScenario('claim', 'complete', [OPEN_CLAIM_FORM, createFillStep(TRUE_CLAIM)]),
  createDeedKeyboardScenario('claim-invalid', 'complete', [
    OPEN_CLAIM_FORM,
    createFillStep(INVALID_CLAIM),
    createPressStep('মিলিয়ে দেখুন'),
  ]),
];
