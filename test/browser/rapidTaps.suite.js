import { test } from 'node:test';
import { CORRECTION_LABEL, openSource, pickPhotos, RS_DAG } from '../../scripts/preview/deedActions.js';
import { fillField, pressButton, pressButtons } from '../../scripts/preview/pageActions.js';
import { openApp, STEP_TIMEOUT_MS } from './openApp.js';
import { assertButtons, assertVisible } from './pageAssertions.js';

/** Presses a button, and then the position of one that it reveals, with no time between the two. */
async function tapTwice(page, buttonName, revealedButtonName) {
  await page.getByRole('button', { name: buttonName, exact: true }).click({ trial: true });
  const pageTimeMs = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(pageTimeMs + STEP_TIMEOUT_MS);
  await pressButton(page, buttonName);
  await page.getByRole('button', { name: revealedButtonName }).click({ force: true });
  await page.clock.resume();
}

/** Runs in the page. Presses firstButton, and then the position of secondButton before any deferred render. */
async function tapBeforeDeferredRender([firstButton, secondButton]) {
  firstButton.click();
  // This waits for React's urgent render, whereas a deferred one takes many tasks.
  await new Promise((resolve) => setTimeout(resolve));
  secondButton.scrollIntoView({ block: 'center' });
  const { x, y, width, height } = secondButton.getBoundingClientRect();
  document.elementFromPoint(x + width / 2, y + height / 2).click();
}

test('a double tap on Delete does not confirm the deletion', async () => {
  const page = await openApp('deed=complete');
  await pressButtons(page, /বকুলটেক/, 'আরও কাজ');

  await tapTwice(page, 'মুছুন', 'হ্যাঁ, মুছুন');

  await assertButtons(page, 'হ্যাঁ, মুছুন');
});

test('a double tap on Analyse does not give consent', async () => {
  const page = await openApp('analyzer=deed&reader=gemini');
  await pickPhotos(page, 1);

  await tapTwice(page, 'বিশ্লেষণ করুন', 'রাজি আছি, পাঠান');

  await assertButtons(page, 'রাজি আছি, পাঠান');
});

test('a tap on a screen that has not yet rendered a correction does not undo it', async () => {
  const page = await openApp('deed=complete');
  await pressButtons(page, /বকুলটেক/, 'আরও কাজ', /তথ্য যোগ করুন বা মুছুন/);
  const addLandButton = await page.getByRole('button', { name: 'জমি যোগ করুন' }).elementHandle();
  await openSource(page, RS_DAG);
  await fillField(page, CORRECTION_LABEL, '৭০৭');
  const saveButton = await page.getByRole('button', { name: 'সংরক্ষণ করুন' }).elementHandle();

  await page.evaluate(tapBeforeDeferredRender, [saveButton, addLandButton]);

  await assertVisible(page, 'দাগ ৭০৭, বকুলটেক');
});
