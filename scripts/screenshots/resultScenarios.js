import {
  checkClaim,
  correctField,
  CORRECTION_LABEL,
  openSource,
  RS_DAG,
  SELLER_LABEL,
} from '../preview/deedActions.js';
import { fillField, pressButton, pressButtons, scrollToText, waitForText } from '../preview/pageActions.js';

const SAMPLE_ROW = /· আজ/; // সাফ কবলা · ৮.০০০ শতাংশ · আজ
const LAST_RENDERED_HEADING = /জমির বিবরণ|এটি দলিল মনে হচ্ছে না/; // that of a deed, or of another document
const SOLD_AREA = /^বিক্রি করা জমি:/; // বিক্রি করা জমি: ৮.০০০ শতাংশ, পাতা ২

/** Returns a scenario that starts on the Result screen of a sample deed. */
function createScenario(name, sampleName, continueToState, extraQuery = '') {
  async function reachState(page) {
    await pressButton(page, SAMPLE_ROW);
    await page.getByRole('heading', { name: LAST_RENDERED_HEADING }).waitFor();
    await continueToState?.(page);
  }
  return { name, query: `deed=${sampleName}&${extraQuery}`, reachState };
}

async function searchGlossary(page, query) {
  await pressButton(page, 'দলিলের শব্দের মানে');
  await fillField(page, 'শব্দ খুঁজুন', query);
}

const TRUE_CLAIM = { [SELLER_LABEL]: 'তৌহিদুল আলম', 'দাগ নম্বর': '956', 'খতিয়ান নম্বর': '৩২৭', 'জমির পরিমাণ': '৫' };

export const RESULT_SCENARIOS = [
  createScenario('result-complete', 'complete'),
  createScenario('result-complete-land', 'complete', (page) => scrollToText(page, 'জমির বিবরণ')),
  createScenario('result-complete-clauses', 'complete', (page) => scrollToText(page, 'টাকার হিসাব')),
  createScenario('result-complete-details', 'complete', (page) => scrollToText(page, 'জমির চারপাশে যা আছে')),
  createScenario('result-complete-terms', 'complete', (page) => scrollToText(page, 'কঠিন শব্দের মানে')),
  createScenario('result-missing', 'missing'),
  createScenario('result-missing-land', 'missing', (page) => scrollToText(page, 'দাতা · ')),
  createScenario('result-uncertain', 'uncertain'),
  createScenario('result-uncertain-land', 'uncertain', (page) => scrollToText(page, 'জমির বিবরণ')),
  createScenario('result-uncertain-list', 'uncertain', (page) => pressButton(page, /স্পষ্ট বোঝা যায়নি/)),
  createScenario('result-findings', 'findings', (page) => scrollToText(page, 'এই দলিলে যা খেয়াল করবেন')),
  createScenario('result-findings-one', 'findings', (page) => pressButton(page, /দাগে যত জমি/)),
  createScenario('result-findings-pages', 'findings', (page) => pressButton(page, /সব পাতা দেওয়া হয়নি/)),
  createScenario('result-many', 'manyParties'),
  createScenario('result-many-parties', 'manyParties', (page) => scrollToText(page, 'দাতা · ')),
  createScenario('result-many-rows', 'manyParties', (page) => scrollToText(page, 'জমির বিবরণ')),
  createScenario('result-sale-agreement', 'saleAgreement'),
  createScenario('result-regional-unit', 'regionalUnit', (page) => scrollToText(page, 'জমির শ্রেণি')),
  createScenario('result-regional-standard', 'regionalUnit', (page) => pressButton(page, /ধরে হিসাব/)),
  createScenario('result-not-a-deed', 'notADeed'),
  createScenario('result-khatian', 'khatian'),
  createScenario('result-menu', 'complete', (page) => pressButton(page, 'আরও কাজ')),
  createScenario('result-rename', 'complete', (page) => pressButtons(page, 'আরও কাজ', 'নাম বদলান')),
  createScenario('result-delete', 'complete', (page) => pressButtons(page, 'আরও কাজ', 'মুছুন')),
  createScenario('result-editing', 'complete', async (page) => {
    await pressButtons(page, 'আরও কাজ', /তথ্য যোগ করুন/);
    await waitForText(page, 'দাগ যোগ করুন');
    await scrollToText(page, 'গ্রহীতা · ');
  }),

  createScenario('field-photo', 'uncertain', (page) => openSource(page, RS_DAG)),
  createScenario('field-pdf', 'pdf', (page) => openSource(page, RS_DAG)),
  createScenario('field-clause', 'complete', (page) => openSource(page, /পুরো দাম পেয়েছেন/)),
  createScenario('field-absent', 'missing', (page) => pressButton(page, /^তারিখ:/)),
  createScenario('field-doubt', 'findings', (page) => openSource(page, SOLD_AREA)),
  createScenario('field-corrected', 'uncertain', async (page) => {
    await correctField(page, RS_DAG, '৯৫৬');
    await openSource(page, RS_DAG);
  }),
  createScenario('field-invalid', 'uncertain', (page) => correctField(page, SOLD_AREA, '৮')),
  createScenario('field-unsaved', 'complete', async (page) => {
    await openSource(page, /^দাতার নাম:/);
    await fillField(page, CORRECTION_LABEL, 'মোঃ হারুন রশিদ');
    await pressButton(page, 'বন্ধ করুন');
  }),
  createScenario('field-write-failed', 'uncertain', (page) => correctField(page, RS_DAG, '৯৫৬'), 'storage=full'),
  createScenario('field-file-missing', 'uncertain', (page) => pressButton(page, RS_DAG), 'files=missing'),

  createScenario('claim-form', 'complete', (page) => pressButton(page, 'তথ্য মিলিয়ে দেখুন')),
  createScenario('claim-invalid', 'complete', (page) => checkClaim(page, { 'দাগ নম্বর': '৯৫.৬' })),
  createScenario('claim-match', 'complete', (page) => checkClaim(page, TRUE_CLAIM)),
  createScenario('claim-mismatch', 'complete', (page) => checkClaim(page, TRUE_CLAIM, 'কাঠা')),
  createScenario('claim-cannot-tell', 'uncertain', (page) =>
    checkClaim(page, { ...TRUE_CLAIM, [SELLER_LABEL]: 'হারুন অর রশিদ' }),
  ),
  createScenario('claim-checklist', 'complete', async (page) => {
    await checkClaim(page, TRUE_CLAIM);
    await scrollToText(page, 'টাকা দেওয়ার আগে যা দেখবেন');
  }),

  { name: 'glossary-list', reachState: (page) => pressButton(page, 'দলিলের শব্দের মানে') },
  { name: 'glossary-search', reachState: (page) => searchGlossary(page, 'খতিয়ান') },
  { name: 'glossary-no-match', reachState: (page) => searchGlossary(page, 'উড়োজাহাজ') },
  { name: 'glossary-term', reachState: (page) => pressButtons(page, 'দলিলের শব্দের মানে', /^সাফ কবলা /) },
];
