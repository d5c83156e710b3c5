import { buildDocumentHtml } from './buildDocumentHtml.js';
import { createRandom } from './createRandom.js';
import { buildImageOnlyPdf, resetPdfDates } from './pdfFiles.js';
import { printDocument } from './printDocument.js';
import { simulatePaper } from './simulatePaper.js';
import { simulatePhoto } from './simulatePhoto.js';

/** Returns the bytes of one case's PDF and of one JPEG per page. */
export async function renderCase(browser, pages, appearance) {
  const random = createRandom(appearance.seed);
  const { textPdf, sheetImages } = await printDocument(browser, buildDocumentHtml(pages, appearance, random));

  // Pages are processed in turn because they draw from one random sequence.
  const sheets = [];
  const photos = [];
  for (const [pageIndex, sheetImage] of sheetImages.entries()) {
    const sheet = await simulatePaper(sheetImage, appearance.paper, random);
    sheets.push(sheet);
    photos.push(await simulatePhoto(sheet, pageIndex + 1, appearance.photo, random));
  }

  const pdf = appearance.isImageOnlyPdf ? await buildImageOnlyPdf(sheets, random) : await resetPdfDates(textPdf);
  return { pdf, photos };
}
