import { PDFDocument } from 'pdf-lib';
import { MAX_PDF_BYTES, MAX_PDF_PAGE_COUNT, MAX_PHOTO_COUNT } from '../../src/models/uploadLimits.js';
import { pickPdf, pickPhotos } from '../preview/deedActions.js';
import { pressButton } from '../preview/pageActions.js';
import { createScenario } from './createScenario.js';
import { createPressStep, createWaitStep } from './scenarioSteps.js';

const LOCKED_PDF_PATH = 'test/relay/support/fixtures/user-password.pdf';
const TAP_DURATION_MS = 40;

const createPdfFile = (bytes) => ({ name: 'deed.pdf', mimeType: 'application/pdf', buffer: Buffer.from(bytes) });

const pickLargePdf = (page) => pickPdf(page, createPdfFile(Buffer.alloc(MAX_PDF_BYTES + 1)));
const pickLockedPdf = (page) => pickPdf(page, LOCKED_PDF_PATH);
const pickDamagedPdf = (page) => pickPdf(page, createPdfFile('%PDF-1.7'));

async function pickLongPdf(page) {
  const pdfDocument = await PDFDocument.create();
  for (let index = 0; index <= MAX_PDF_PAGE_COUNT; index += 1) pdfDocument.addPage();
  await pickPdf(page, createPdfFile(await pdfDocument.save()));
}

/** The third photo never finishes decoding, so the import stays in progress. */
async function stallPhotoImport(page) {
  await page.evaluate(() => {
    const decoders = [window.createImageBitmap, window.createImageBitmap, () => new Promise(() => {})];
    window.createImageBitmap = (blob) => decoders.shift().call(window, blob);
  });
  await pickPhotos(page);
}

async function analyzePhotos(page) {
  await pickPhotos(page);
  await pressButton(page, 'বিশ্লেষণ করুন');
}

async function zoomPhoto(page) {
  await page.getByRole('img', { name: 'পাতা ১' }).waitFor({ state: 'attached' });
  const { width, height } = page.viewportSize();
  await page.mouse.dblclick(width / 2, height / 2, { delay: TAP_DURATION_MS });
}

const OPEN_SOURCE = createPressStep('দলিল বিশ্লেষণ');
const OPEN_CAMERA = createPressStep('দলিল বিশ্লেষণ', 'ছবি তুলুন');
const FIRST_PHOTO = [OPEN_CAMERA, createPressStep('এই পাতার ছবি তুলুন')];

function createProcessingScenario(name, expectedText, parameters) {
  return createScenario(`processing-${name}`, [analyzePhotos, createWaitStep(expectedText)], parameters);
}

/** From choosing a deed's pages to the end of its analysis. */
export const SOURCE_SCENARIOS = [
  createScenario('source-empty', [OPEN_SOURCE, createWaitStep('এখনো কোনো পাতা নেই')]),
  createScenario('source-pickers', [OPEN_SOURCE, createPressStep('PDF / ছবি বাছুন'), createWaitStep('গ্যালারির ছবি')]),
  createScenario('source-photos', [
    pickPhotos,
    createPressStep('পাতা ৩', 'ঘোরান', 'পাতা ২'),
    createWaitStep('চেপে ধরে'),
  ]),
  createScenario('source-ten-photos', [(page) => pickPhotos(page, MAX_PHOTO_COUNT), createWaitStep('পাতা ১০/১০')]),
  createScenario('source-importing', [stallPhotoImport, createWaitStep('পাতা ২/১০')]),
  createScenario('source-remove-page', [pickPhotos, createPressStep('বাদ দিন'), createWaitStep('বাদ দেবেন?')]),
  createScenario('source-pdf', [pickPdf, createWaitStep('৩ পাতা ·')]),
  createScenario('source-pdf-too-large', [pickLargePdf, createWaitStep('অনেক বড়')]),
  createScenario('source-pdf-too-long', [pickLongPdf, createWaitStep('পাতা অনেক বেশি')]),
  createScenario('source-pdf-locked', [pickLockedPdf, createWaitStep('পাসওয়ার্ড দেওয়া')]),
  createScenario('source-pdf-damaged', [pickDamagedPdf, createWaitStep('PDF খোলা যায়নি')]),
  createScenario('source-camera-denied', [OPEN_CAMERA, createWaitStep('সেটিংস খুলুন')], { camera: 'denied' }),
  createScenario('source-storage-full', [pickPdf, createWaitStep('পাতা রাখা যায়নি')], { storage: 'full' }),
  createScenario('source-after-refusal', [analyzePhotos, createPressStep('পাতা বদলান'), createWaitStep('পাতা ৩/১০')], {
    analyzer: 'multiple_deeds',
  }),

  createScenario('camera-first-page', [OPEN_CAMERA, createWaitStep('পাতা ১-এর ছবি')]),
  createScenario('camera-second-page', [
    ...FIRST_PHOTO,
    createPressStep('আলো জ্বালান'),
    createWaitStep('পাতা ২-এর ছবি'),
  ]),
  createScenario('camera-capture-failed', [...FIRST_PHOTO, createWaitStep('ছবি তোলা যায়নি')], { camera: 'failing' }),

  createProcessingScenario('consent', 'রাজি আছি', { reader: 'gemini' }),
  createProcessingScenario('preparing', 'দলিল প্রস্তুত হচ্ছে', { analyzer: 'delayed' }),
  createProcessingScenario('sending', '০.৪ /', { analyzer: 'delayed' }),
  createProcessingScenario('reading', 'দলিল পড়া হচ্ছে', { analyzer: 'delayed' }),
  createProcessingScenario('offline', 'ইন্টারনেট সংযোগ নেই', { network: 'offline' }),
  createProcessingScenario('timeout', 'উত্তর আসেনি', { analyzer: 'request_timeout' }),
  createProcessingScenario('busy', 'এখন ব্যস্ত', { analyzer: 'relay_busy' }),
  createProcessingScenario('refused', 'রাজি হয়নি', { analyzer: 'provider_refused' }),
  createProcessingScenario('not-understood', 'বুঝতে পারা যায়নি', { analyzer: 'malformed' }),
  createProcessingScenario('unreadable', 'লেখা পড়া যায়নি', { analyzer: 'unreadable_document' }),
  createProcessingScenario('several-deeds', 'একাধিক দলিল', { analyzer: 'multiple_deeds' }),

  createScenario('viewer-photos', [pickPhotos, createPressStep('দেখুন', 'পরের পাতা'), createWaitStep('পাতা ২/৩')]),
  createScenario('viewer-photo-zoomed', [pickPhotos, createPressStep('দেখুন'), zoomPhoto]),
  createScenario('viewer-pdf', [pickPdf, createPressStep('দেখুন', 'পরের পাতা'), createWaitStep('পাতা ২/৩')]),
  createScenario('viewer-file-missing', [pickPhotos, createPressStep('দেখুন'), createWaitStep('খোলা যাচ্ছে না')], {
    files: 'missing',
  }),
];
