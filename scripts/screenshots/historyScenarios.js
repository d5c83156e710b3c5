import { dragRowLeft, fillField, pressButton, scrollToText, waitForText } from '../preview/pageActions.js';

const FILTER_LABELS = { analysis: 'দলিল', area: 'জমির মাপ', convert: 'রূপান্তর', 'ana-ganda': 'আনা-গন্ডা' };

function createHistoryScenario(name, continueInHistory, query = 'history=sample') {
  async function reachState(page) {
    await pressButton(page, 'ইতিহাস');
    await continueInHistory(page);
  }
  return { name: `history-${name}`, query, reachState };
}

async function confirmDeletion(page) {
  await pressButton(page, 'মুছুন: উত্তর ভিটা');
  await pressButton(page, 'হ্যাঁ, মুছুন');
}

async function storeAndReload(page, valueByKey) {
  await page.evaluate((values) => Object.assign(localStorage, values), valueByKey);
  await page.reload();
}

async function openNewerHistory(page) {
  await storeAndReload(page, { 'history/schemaVersion': '2' });
  await pressButton(page, 'ইতিহাস');
}

async function crashHome(page) {
  await storeAndReload(page, {
    'history/record:a': '{}',
    'history/index1:a': '{"id":"a","kind":"area","overview":{}}',
  });
  await waitForText(page, 'একটি সমস্যা হয়েছে');
}

export const HISTORY_SCENARIOS = [
  { name: 'home-empty', reachState: (page) => waitForText(page, 'এখনো কোনো কাজ নেই') },
  { name: 'home-recent', query: 'history=sample', reachState: (page) => waitForText(page, 'উত্তর ভিটা') },
  {
    name: 'home-unreadable-settings',
    query: 'history=unreadable',
    reachState: (page) => waitForText(page, 'উত্তর ভিটা'),
  },
  { name: 'home-unexpected-error', isErrorExpected: true, reachState: crashHome },
  createHistoryScenario('empty', (page) => waitForText(page, 'কাজ শুরু করুন'), ''),
  createHistoryScenario('list', (page) => waitForText(page, 'বিলের জমি')),
  ...Object.entries(FILTER_LABELS).map(([name, label]) =>
    createHistoryScenario(`filter-${name}`, (page) => pressButton(page, label)),
  ),
  createHistoryScenario('no-match', (page) => fillField(page, 'নাম, দাগ বা খতিয়ান খুঁজুন', '৭৭৭')),
  createHistoryScenario('swipe', (page) => dragRowLeft(page, 'উত্তর ভিটা')),
  createHistoryScenario('confirm', (page) => pressButton(page, 'মুছুন: উত্তর ভিটা')),
  createHistoryScenario('write-failed', confirmDeletion, 'history=sample&storage=full'),
  createHistoryScenario('unreadable', (page) => scrollToText(page, 'তারিখ জানা নেই'), 'history=unreadable'),
  { name: 'history-newer-version', reachState: openNewerHistory },
];
