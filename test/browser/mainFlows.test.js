// The app in Chromium, with the real relay and its OCR reader.

import assert from 'node:assert/strict';
import { after, afterEach, before, describe, test } from 'node:test';
import {
  checkClaim,
  CORRECTION_LABEL,
  openSource,
  pickPdf,
  pickPhotos,
  RS_DAG,
  SELLER_LABEL,
} from '../../scripts/preview/deedActions.js';
import { dragRowLeft, fillField, pressButton, pressButtons, waitForText } from '../../scripts/preview/pageActions.js';
import { startPreviewStack } from '../../scripts/preview/startPreviewStack.js';

// An analysis is slow while the other test suites share the processor.
const STEP_TIMEOUT_MS = 120_000;
const SEARCH_LABEL = 'নাম, দাগ বা খতিয়ান খুঁজুন';

describe('the app in Chromium', () => {
  let stack;
  let page;
  let consoleErrors;

  async function openApp(query) {
    ({ page, consoleErrors } = await stack.openApp({ query }));
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
  }

  /** Fails unless each text becomes visible. */
  async function assertVisible(...texts) {
    for (const text of texts) await assert.doesNotReject(waitForText(page, text));
  }

  async function assertButtons(...names) {
    for (const name of names) await assert.doesNotReject(page.getByRole('button', { name }).first().waitFor());
  }

  function pressSignTile(sign) {
    return page.getByRole('radio').getByText(sign, { exact: true }).click();
  }

  /** Presses a button, and then the position of one that it reveals, with no time between the two. */
  async function tapTwice(buttonName, revealedButtonName) {
    await page.getByRole('button', { name: buttonName, exact: true }).click({ trial: true });
    await page.clock.pauseAt(Date.now() + STEP_TIMEOUT_MS);
    await pressButton(page, buttonName);
    await page.getByRole('button', { name: revealedButtonName }).click({ force: true });
    await page.clock.resume();
  }

  before(async () => {
    stack = await startPreviewStack();
  });

  afterEach(async () => {
    await page.close();
    assert.deepEqual(consoleErrors, []);
  });

  after(() => stack.stopStack());

  test('reads the parties, dag, khatian and area of a three-page PDF', async () => {
    await openApp();

    await pickPdf(page);
    await pressButton(page, 'বিশ্লেষণ করুন');

    await assertButtons(
      'দাতার নাম: মোঃ হারুন অর রশিদ',
      'গ্রহীতার নাম: মোঃ তৌহিদুল আলম',
      'আর.এস দাগ: ৯৫৬',
      'আর.এস খতিয়ান: ৩২৭',
      'বিক্রি করা জমি: ৮.০০০ শতাংশ',
    );
  });

  test('a dag corrected at its highlight changes the summary, the claim check and the search', async () => {
    await openApp();
    await pickPhotos(page);
    await pressButton(page, 'বিশ্লেষণ করুন');

    await openSource(page, RS_DAG);
    await assert.doesNotReject(page.getByTestId('highlight').waitFor());
    await fillField(page, CORRECTION_LABEL, '৭০৭');
    await pressButton(page, 'সংরক্ষণ করুন');
    await assertVisible('এস.এ ৪১৯, আর.এস ৭০৭');

    await checkClaim(page, { 'দাগ নম্বর': '707' });
    await assertVisible('১টি তথ্য দলিলের সঙ্গে মিলেছে');

    await pressButtons(page, 'ফিরে যান', 'ফিরে যান', 'ইতিহাস');
    await fillField(page, SEARCH_LABEL, '956');
    await assertVisible('কিছু পাওয়া যায়নি');
    await fillField(page, SEARCH_LABEL, '707');
    await assertVisible('দাগ ৭০৭, বকুলটেক');
  });

  test('photos taken offline survive a restart and are analysed on Retry', async () => {
    await openApp('analyzer=deed&network=offline');
    await pressButtons(page, 'দলিল বিশ্লেষণ', 'ছবি তুলুন', 'এই পাতার ছবি তুলুন');
    await waitForText(page, 'পাতা ২-এর ছবি');
    await pressButtons(page, 'ফিরে যান', 'বিশ্লেষণ করুন');
    await assertVisible('ইন্টারনেট সংযোগ নেই');

    await page.goto(page.url().replace('&network=offline', ''));
    await pressButtons(page, 'ইতিহাস', 'আবার চেষ্টা করুন');

    await assertVisible('সহজ কথায়');
  });

  test('a buyer learns that the seller offers more land than the deed gives', async () => {
    await openApp('deed=complete');
    await pressButton(page, /বকুলটেক/);

    await checkClaim(page, { [SELLER_LABEL]: 'তৌহিদুল আলম', 'জমির পরিমাণ': '৬' }, 'কাঠা');

    await assertVisible('১টি তথ্য দলিলের সঙ্গে মেলেনি', '১.৯১৭ শতাংশ বেশি');
  });

  test("an heir turns a khatian's signs into land", async () => {
    await openApp();
    await pressButton(page, 'আনা-গন্ডা');

    await fillField(page, 'মোট জমি', '৭৪');
    await pressSignTile('৷৴');
    await fillField(page, 'গন্ডা', '৬');
    await pressButton(page, 'কড়া');
    await pressSignTile('৷৷');
    await pressButton(page, 'ক্রান্তি');
    await pressSignTile('৴৴');

    await assertVisible('২৪.৬৬৭');
  });

  test('a surveyor measures in feet and inches and sends the result', async () => {
    await openApp();
    await pressButtons(page, 'জমির মাপ', 'ফুট-ইঞ্চি');
    await fillField(page, 'দৈর্ঘ্য', '45');
    await fillField(page, 'দৈর্ঘ্য, ইঞ্চি', '6');
    await fillField(page, 'প্রস্থ', '30');
    await fillField(page, 'প্রস্থ, ইঞ্চি', '10');
    const sharedTextPromise = page.waitForEvent('dialog').then(async (dialog) => {
      await dialog.dismiss();
      return dialog.message();
    });

    await pressButton(page, 'শেয়ার করুন');

    assert.match(await sharedTextPromise, /১,৪০২\.৯১৭/);
  });

  test('a saved calculation reopens with the same values after a restart', async () => {
    await openApp();
    await pressButton(page, 'একক রূপান্তর');
    await fillField(page, 'পরিমাণ', '33');
    await pressButtons(page, 'সংরক্ষণ', 'সংরক্ষণ করুন');

    await page.reload();
    await pressButtons(page, 'ইতিহাস', /৩৩ শতাংশ = /);

    await assertVisible('১৯.৯৬৫', '০.৯৯৮', '০.৩৩০');
  });

  test('a double tap on Delete does not confirm the deletion', async () => {
    await openApp('deed=complete');
    await pressButtons(page, /বকুলটেক/, 'আরও কাজ');

    await tapTwice('মুছুন', 'হ্যাঁ, মুছুন');

    await assertButtons('হ্যাঁ, মুছুন');
  });

  test('a swiped record is deleted after confirmation', async () => {
    await openApp('history=sample');
    await pressButtons(page, 'ইতিহাস', 'রূপান্তর');
    await page.getByRole('button', { name: 'মুছুন: উত্তর ভিটা' }).waitFor({ state: 'detached' });

    await dragRowLeft(page, 'বিলের জমি');
    await page.mouse.up();
    await pressButton(page, 'হ্যাঁ, মুছুন');

    await assertVisible('এই ধরনের কোনো কাজ এখনো সংরক্ষণ করা হয়নি।');
  });
});
