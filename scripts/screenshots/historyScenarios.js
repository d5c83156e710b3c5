import { dragRowLeft } from '../preview/pageActions.js';
import { createKeyboardScenario, createScenario } from './createScenario.js';
import { createFillStep, createPressStep, createWaitStep } from './scenarioSteps.js';

const SAMPLE_HISTORY = { history: 'sample' };
const UNREADABLE_HISTORY = { history: 'unreadable' };

const NEWER_FORMAT_VALUES = { 'history/schemaVersion': '2' };
// The index entry lacks the inputs that its row needs, so Home throws while it renders.
const CRASHING_VALUES = { 'history/record:a': '{}', 'history/index2:a': '{"id":"a","kind":"area","overview":{}}' };

const MAX_SCROLL_COUNT = 100;

const OPEN_HISTORY = createPressStep('ইতিহাস');
const REQUEST_DELETION = createPressStep('ইতিহাস', 'মুছুন: উত্তর ভিটা');

const createSearchStep = (query) => createFillStep({ 'নাম, দাগ বা খতিয়ান খুঁজুন': query });

function createRestartStep(storedValueByKey) {
  return async (page) => {
    await page.evaluate((valueByKey) => Object.assign(localStorage, valueByKey), storedValueByKey);
    await page.reload();
  };
}

/** The list renders a row only when it is near the viewport. */
async function scrollToUndatedEntry(page) {
  const undatedHeading = page.getByText('তারিখ জানা নেই');
  for (
    let attemptCount = 0;
    attemptCount < MAX_SCROLL_COUNT && !(await undatedHeading.isVisible());
    attemptCount += 1
  ) {
    await page.getByRole('button', { name: 'মুছুন:' }).last().scrollIntoViewIfNeeded();
  }
  await undatedHeading.evaluate((element) => element.scrollIntoView());
}

export const HISTORY_SCENARIOS = [
  createScenario('home-empty', [createWaitStep('এখনো কোনো কাজ নেই')]),
  createScenario('home-recent', [createWaitStep('উত্তর ভিটা')], SAMPLE_HISTORY),
  createScenario('home-unreadable-settings', [createWaitStep('উত্তর ভিটা')], UNREADABLE_HISTORY),
  {
    ...createScenario('home-unexpected-error', [createRestartStep(CRASHING_VALUES), createWaitStep('সমস্যা হয়েছে')]),
    isErrorExpected: true,
  },

  createScenario('history-empty', [OPEN_HISTORY, createWaitStep('কাজ শুরু করুন')]),
  createScenario('history-list', [OPEN_HISTORY, createWaitStep('বিলের জমি')], SAMPLE_HISTORY),
  createScenario('history-filter-analysis', [OPEN_HISTORY, createPressStep('দলিল')], SAMPLE_HISTORY),
  createScenario('history-filter-area', [OPEN_HISTORY, createPressStep('জমির মাপ')], SAMPLE_HISTORY),
  createScenario('history-filter-convert', [OPEN_HISTORY, createPressStep('রূপান্তর')], SAMPLE_HISTORY),
  createScenario('history-filter-ana-ganda', [OPEN_HISTORY, createPressStep('আনা-গন্ডা')], SAMPLE_HISTORY),
  createScenario('history-no-match', [OPEN_HISTORY, createSearchStep('৭৭৭')], SAMPLE_HISTORY),
  createScenario('history-swipe', [OPEN_HISTORY, (page) => dragRowLeft(page, 'উত্তর ভিটা')], SAMPLE_HISTORY),
  createScenario('history-confirm', [REQUEST_DELETION], SAMPLE_HISTORY),
  createScenario('history-write-failed', [REQUEST_DELETION, createPressStep('হ্যাঁ, মুছুন')], {
    ...SAMPLE_HISTORY,
    storage: 'full',
  }),
  createScenario('history-unreadable', [OPEN_HISTORY, scrollToUndatedEntry], UNREADABLE_HISTORY),
  createScenario('history-newer-version', [createRestartStep(NEWER_FORMAT_VALUES), OPEN_HISTORY]),

  createKeyboardScenario('history-search', [OPEN_HISTORY, createSearchStep('জমি')], SAMPLE_HISTORY),
  createKeyboardScenario('history-no-match', [OPEN_HISTORY, createSearchStep('৭৭৭')], SAMPLE_HISTORY),
];
