import assert from 'node:assert/strict';
import { test } from 'node:test';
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
import { openApp } from './openApp.js';
import { assertButtons, assertVisible } from './pageAssertions.js';

const SEARCH_LABEL = 'নাম, দাগ বা খতিয়ান খুঁজুন';

function pressSignTile(page, sign) {
  return page.getByRole('radio').getByText(sign, { exact: true }).click();
}

test('reads the parties, dag, khatian and area of a three-page PDF', async () => {
  const page = await openApp();

  await pickPdf(page);
  await pressButton(page, 'বিশ্লেষণ করুন');

  await assertButtons(
    page,
    'দাতার নাম: মোঃ হারুন অর রশিদ',
    'গ্রহীতার নাম: মোঃ তৌহিদুল আলম',
    'আর.এস দাগ: ৯৫৬',
    'আর.এস খতিয়ান: ৩২৭',
    'বিক্রি করা জমি: ৮.০০০ শতাংশ',
  );
});

test('a dag corrected at its highlight changes the summary, the claim check and the search', async () => {
  const page = await openApp();
  await pickPhotos(page);
  await pressButton(page, 'বিশ্লেষণ করুন');

  await openSource(page, RS_DAG);
  await assert.doesNotReject(page.getByTestId('highlight').waitFor());
  await fillField(page, CORRECTION_LABEL, '৭০৭');
  await pressButton(page, 'সংরক্ষণ করুন');
  await assertVisible(page, 'এস.এ ৪১৯, আর.এস ৭০৭');

  await checkClaim(page, { 'দাগ নম্বর': '707' });
  await assertVisible(page, '১টি তথ্য দলিলের সঙ্গে মিলেছে');

  await pressButtons(page, 'ফিরে যান', 'ফিরে যান', 'ইতিহাস');
  await fillField(page, SEARCH_LABEL, '956');
  await assertVisible(page, 'কিছু পাওয়া যায়নি');
  await fillField(page, SEARCH_LABEL, '707');
  await assertVisible(page, 'দাগ ৭০৭, বকুলটেক');
});

test('photos taken offline survive a restart and are analysed on Retry', async () => {
  const page = await openApp('analyzer=deed&network=offline');
  await pressButtons(page, 'দলিল বিশ্লেষণ', 'ছবি তুলুন', 'এই পাতার ছবি তুলুন');
  await waitForText(page, 'পাতা ২-এর ছবি');
  await pressButtons(page, 'ফিরে যান', 'বিশ্লেষণ করুন');
  await assertVisible(page, 'ইন্টারনেট সংযোগ নেই');

  await page.goto(page.url().replace('&network=offline', ''));
  await pressButtons(page, 'ইতিহাস', 'আবার চেষ্টা করুন');

  await assertVisible(page, 'সহজ কথায়');
});

test('a buyer learns that the seller offers more land than the deed gives', async () => {
  const page = await openApp('deed=complete');
  await pressButton(page, /বকুলটেক/);

  await checkClaim(page, { [SELLER_LABEL]: 'তৌহিদুল আলম', 'জমির পরিমাণ': '৬' }, 'কাঠা');

  await assertVisible(page, '১টি তথ্য দলিলের সঙ্গে মেলেনি', '১.৯১৭ শতাংশ বেশি');
});

test("an heir turns a khatian's signs into land", async () => {
  const page = await openApp();
  await pressButton(page, 'আনা-গন্ডা');

  await fillField(page, 'মোট জমি', '৭৪');
  await pressSignTile(page, '৷৴');
  await fillField(page, 'গন্ডা', '৬');
  await pressButton(page, 'কড়া');
  await pressSignTile(page, '৷৷');
  await pressButton(page, 'ক্রান্তি');
  await pressSignTile(page, '৴৴');

  await assertVisible(page, '২৪.৬৬৭');
});

test('a surveyor measures in feet and inches and sends the result', async () => {
  const page = await openApp();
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
  const page = await openApp();
  await pressButton(page, 'একক রূপান্তর');
  await fillField(page, 'পরিমাণ', '33');
  await pressButtons(page, 'সংরক্ষণ', 'সংরক্ষণ করুন');

  await page.reload();
  await pressButtons(page, 'ইতিহাস', /৩৩ শতাংশ = /);

  await assertVisible(page, '১৯.৯৬৫', '০.৯৯৮', '০.৩৩০');
});

test('a swiped record is deleted after confirmation', async () => {
  const page = await openApp('history=sample');
  await pressButtons(page, 'ইতিহাস', 'রূপান্তর');
  await page.getByRole('button', { name: 'মুছুন: উত্তর ভিটা' }).waitFor({ state: 'detached' });

  await dragRowLeft(page, 'বিলের জমি');
  await page.mouse.up();
  await pressButton(page, 'হ্যাঁ, মুছুন');

  await assertVisible(page, 'এই ধরনের কোনো কাজ এখনো সংরক্ষণ করা হয়নি।');
});
