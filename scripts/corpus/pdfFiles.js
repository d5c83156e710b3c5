import { PDFDocument } from 'pdf-lib';
import { openBitmap } from './bitmap.js';

const PAGE_WIDTH_PT = 612;
const MAX_SCAN_SKEW_DEGREES = 1.2;
const SCAN_JPEG_QUALITY = 65;

/** Returns a PDF that holds one slightly skewed JPEG per sheet and no text, as a scanner writes it. */
export async function buildImageOnlyPdf(sheets, random) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const sheet of sheets) {
    const scan = await openBitmap(sheet)
      .rotate(random.getOffset(MAX_SCAN_SKEW_DEGREES), { background: '#dddddd' })
      .jpeg({ quality: SCAN_JPEG_QUALITY })
      .toBuffer();
    const image = await pdf.embedJpg(scan);
    const { width, height } = image.scale(PAGE_WIDTH_PT / image.width);
    pdf.addPage([width, height]).drawImage(image, { width, height });
  }
  return pdf.save();
}

/** Replaces the time of printing with the epoch, so that a seed always gives the same bytes. */
export async function resetPdfDates(pdfBytes) {
  const pdf = await PDFDocument.load(pdfBytes, { updateMetadata: false });
  pdf.setCreationDate(new Date(0));
  pdf.setModificationDate(new Date(0));
  return pdf.save();
}
