import { PDFDocument } from 'pdf-lib';
import { MAX_PDF_BYTES, MAX_PDF_PAGE_COUNT, MAX_PHOTO_COUNT } from '../../src/models/uploadLimits.js';
import { pickPdf, pickPhotos } from '../preview/deedActions.js';
import { pressButton, pressButtons } from '../preview/pageActions.js';
import { combineSteps, createPressStep, createWaitStep } from './scenarioSteps.js';

const LOCKED_PDF_PATH = 'test/relay/support/fixtures/user-password.pdf';

const createPdfFile = (bytes) => ({ name: 'deed.pdf', mimeType: 'application/pdf', buffer: Buffer.from(bytes) });

async function createLongPdfFile() {
  const pdfDocument = await PDFDocument.create();
  for (let index = 0; index <= MAX_PDF_PAGE_COUNT; index += 1) pdfDocument.addPage();
  return createPdfFile(await pdfDocument.save());
}

/** The third photo never finishes decoding, so the import stays in progress. */
async function stallPhotoImport(page) {
  await page.evaluate(() => {
    const decoders = [window.createImageBitmap, window.createImageBitmap, () => new Promise(() => {})];
    window.createImageBitmap = (blob) => decoders.shift().call(window, blob);
  });
  await pickPhotos(page);
}

const takePhoto = (page) => pressButtons(page, 'দলিল বিশ্লেষণ', 'ছবি তুলুন', 'এই পাতার ছবি তুলুন');
const openPrivacy = (page) => pressButtons(page, 'সেটিংস', /^গোপনীয়তা/);

async function analyzePhotos(page) {
  await pickPhotos(page);
  await pressButton(page, 'বিশ্লেষণ করুন');
}

async function zoomPhoto(page) {
  await page.getByRole('img', { name: 'পাতা ১' }).waitFor({ state: 'attached' });
  await page.mouse.dblclick(160, 330, { delay: 40 });
}

/** Each row is a scenario's name, its query, the text that shows that it is reached, and its steps. */
const SCENARIO_ROWS = [
  ['source-empty', '', 'এখনো কোনো পাতা নেই', createPressStep('দলিল বিশ্লেষণ')],
  ['source-pickers', '', 'গ্যালারির ছবি', createPressStep('দলিল বিশ্লেষণ', 'PDF / ছবি বাছুন')],
  ['source-photos', '', 'চেপে ধরে', pickPhotos, createPressStep('পাতা ৩', 'ঘোরান', 'পাতা ২')],
  ['source-ten-photos', '', 'পাতা ১০/১০', (page) => pickPhotos(page, MAX_PHOTO_COUNT)],
  ['source-importing', '', 'পাতা ২/১০', stallPhotoImport],
  ['source-remove-page', '', 'বাদ দেবেন?', pickPhotos, createPressStep('বাদ দিন')],
  ['source-pdf', '', '৩ পাতা ·', pickPdf],
  ['source-pdf-too-large', '', 'অনেক বড়', (page) => pickPdf(page, createPdfFile(Buffer.alloc(MAX_PDF_BYTES + 1)))],
  ['source-pdf-too-long', '', 'পাতা অনেক বেশি', async (page) => pickPdf(page, await createLongPdfFile())],
  ['source-pdf-locked', '', 'পাসওয়ার্ড দেওয়া', (page) => pickPdf(page, LOCKED_PDF_PATH)],
  ['source-pdf-damaged', '', 'PDF খোলা যায়নি', (page) => pickPdf(page, createPdfFile('%PDF-1.7'))],
  ['source-camera-denied', 'camera=denied', 'সেটিংস খুলুন', createPressStep('দলিল বিশ্লেষণ', 'ছবি তুলুন')],
  ['source-storage-full', 'storage=full', 'পাতা রাখা যায়নি', pickPdf],
  ['source-after-refusal', 'analyzer=multiple_deeds', 'পাতা ৩/১০', analyzePhotos, createPressStep('পাতা বদলান')],
  ['camera-first-page', '', 'পাতা ১-এর ছবি', createPressStep('দলিল বিশ্লেষণ', 'ছবি তুলুন')],
  ['camera-second-page', '', 'পাতা ২-এর ছবি', takePhoto, createPressStep('আলো জ্বালান')],
  ['camera-capture-failed', 'camera=failing', 'ছবি তোলা যায়নি', takePhoto],
  ['processing-consent', 'reader=gemini', 'রাজি আছি', analyzePhotos],
  ['processing-preparing', 'analyzer=delayed', 'দলিল প্রস্তুত হচ্ছে', analyzePhotos],
  ['processing-sending', 'analyzer=delayed', '০.৪ /', analyzePhotos],
  ['processing-reading', 'analyzer=delayed', 'দলিল পড়া হচ্ছে', analyzePhotos],
  ['processing-offline', 'network=offline', 'ইন্টারনেট সংযোগ নেই', analyzePhotos],
  ['processing-timeout', 'analyzer=request_timeout', 'উত্তর আসেনি', analyzePhotos],
  ['processing-busy', 'analyzer=relay_busy', 'এখন ব্যস্ত', analyzePhotos],
  ['processing-refused', 'analyzer=provider_refused', 'রাজি হয়নি', analyzePhotos],
  ['processing-not-understood', 'analyzer=malformed', 'বুঝতে পারা যায়নি', analyzePhotos],
  ['processing-unreadable', 'analyzer=unreadable_document', 'লেখা পড়া যায়নি', analyzePhotos],
  ['processing-several-deeds', 'analyzer=multiple_deeds', 'একাধিক দলিল', analyzePhotos],
  ['viewer-photos', '', 'পাতা ২/৩', pickPhotos, createPressStep('দেখুন', 'পরের পাতা')],
  ['viewer-photo-zoomed', '', 'পাতা ১/৩', pickPhotos, createPressStep('দেখুন'), zoomPhoto],
  ['viewer-pdf', '', 'পাতা ২/৩', pickPdf, createPressStep('দেখুন', 'পরের পাতা')],
  ['viewer-file-missing', 'files=missing', 'খোলা যাচ্ছে না', pickPhotos, createPressStep('দেখুন')],
  ['privacy-own-reader', 'reader=ocr', 'অন্য কারও কাছে', openPrivacy],
  ['privacy-provider', 'reader=gemini', 'Google', openPrivacy],
  ['privacy-unknown', 'analyzer=relay_unreachable', 'জানা যায়নি', openPrivacy],
];

export const CAPTURE_SCENARIOS = SCENARIO_ROWS.map(([name, query, expectedText, ...steps]) => ({
  name,
  query,
  reachState: combineSteps([...steps, createWaitStep(expectedText)]),
}));
