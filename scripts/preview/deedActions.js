import { fillField, pressButton, pressButtons } from './pageActions.js';

const SAMPLE_DIRECTORY = 'dev/samples/sale-deed';
const SAMPLE_PAGE_COUNT = 3;

export const RS_DAG = /^আর\.এস দাগ:/; // আর.এস দাগ: ৯৫৬, পাতা ২
export const CORRECTION_LABEL = 'ভুল থাকলে ঠিক করে দিন';
export const SELLER_LABEL = 'এখন যিনি বিক্রি করছেন, তাঁর নাম';

async function pickFiles(page, pickerName, files) {
  await pressButtons(page, 'দলিল বিশ্লেষণ', 'PDF / ছবি বাছুন');
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, pickerName)]);
  await fileChooser.setFiles(files);
}

export function pickPdf(page, file = `${SAMPLE_DIRECTORY}/document.pdf`) {
  return pickFiles(page, 'PDF ফাইল', file);
}

/** Picks the sample's pages, and repeats them when photoCount exceeds their number. */
export function pickPhotos(page, photoCount = SAMPLE_PAGE_COUNT) {
  const paths = Array.from(
    { length: photoCount },
    (_, index) => `${SAMPLE_DIRECTORY}/page-${(index % SAMPLE_PAGE_COUNT) + 1}.jpg`,
  );
  return pickFiles(page, 'গ্যালারির ছবি', paths);
}

/** Opens a value's sheet, and waits for the picture of its source. */
export async function openSource(page, fieldName) {
  await pressButton(page, fieldName);
  await page.getByRole('dialog').locator('img').waitFor();
}

export async function correctField(page, fieldName, text) {
  await openSource(page, fieldName);
  await fillField(page, CORRECTION_LABEL, text);
  await pressButton(page, 'সংরক্ষণ করুন');
}

export async function checkClaim(page, textByLabel, unitName = 'শতাংশ') {
  await pressButton(page, 'তথ্য মিলিয়ে দেখুন');
  for (const [label, text] of Object.entries(textByLabel)) await fillField(page, label, text);
  await pressButtons(page, unitName, 'মিলিয়ে দেখুন');
}
