// OCR time is proportional to the amount of text, so these uploads hold only the parts of the sample deed that state facts.

import { readFileSync } from 'node:fs';
import { range } from 'd3-array';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

/** The date and the schedule, in pixels of page-2.jpg. */
const SCHEDULE_PHOTO_REGION = { left: 0, top: 1062, width: 1500, height: 300 };

/** The title and the schedule, in fractions of the page's height from its top. */
const PDF_EXCERPTS = [
  { pageIndex: 0, top: 0.18, bottom: 0.25 },
  { pageIndex: 1, top: 0.55, bottom: 0.685 },
];

/** Covers the print of page-1.jpg below the stamp's serial number. */
const BLANK_BODY_SVG = '<path d="M228 390L1338 430L1262 1938L165 1870Z" fill="#e6e2cf"/>';

export function readSampleFile(fileName) {
  return readFileSync(new URL(`../../../dev/samples/sale-deed/${fileName}`, import.meta.url));
}

export function createPhotoUpload(files) {
  return { sourceType: 'photos', files, pageCount: files.length };
}

/** The first photo is upside down. */
export async function createSamplePhotoUpload() {
  return createPhotoUpload([
    await sharp(readSampleFile('page-1.jpg')).rotate(180).toBuffer(),
    await sharp(readSampleFile('page-2.jpg')).extract(SCHEDULE_PHOTO_REGION).toBuffer(),
  ]);
}

export async function createSamplePdfUpload() {
  const pdfDocument = await PDFDocument.load(readSampleFile('document.pdf'));
  for (const { pageIndex, top, bottom } of PDF_EXCERPTS) {
    const page = pdfDocument.getPage(pageIndex);
    const { width, height } = page.getSize();
    page.setCropBox(0, (1 - bottom) * height, width, (bottom - top) * height);
  }
  return { sourceType: 'pdf', files: [await pdfDocument.save()], pageCount: PDF_EXCERPTS.length };
}

/** Returns a cycloid, whose loops resemble a cursive word. Its position sets its phase, so that the words differ. */
function formatCursiveWordAsSvg(left, top) {
  const points = range(0, 22, 0.4).map((time) => [
    left + 3 * time + 7 * Math.cos(1.3 * time + left),
    top + 9 * Math.sin(1.3 * time + left) + 5 * Math.sin(0.7 * time + top),
  ]);
  return `<polyline points="${points.join(' ')}" fill="none" stroke="#222" stroke-width="2"/>`;
}

/** Returns the sample's stamp paper, with its printed design and serial number, above lines of pen strokes. */
export async function createHandwrittenUpload() {
  const words = range(470, 560, 55).flatMap((top) =>
    range(320, 900, 100).map((left) => formatCursiveWordAsSvg(left, top)),
  );
  const svg = `<svg width="1500" height="2000">${BLANK_BODY_SVG}${words.join('')}</svg>`;
  const photo = sharp(readSampleFile('page-1.jpg')).composite([{ input: Buffer.from(svg) }]);
  return createPhotoUpload([await photo.toBuffer()]);
}
