import { readFileSync } from 'node:fs';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

const JPEG_FRAME_MARKER = Buffer.from([0xff, 0xc0]);
const JPEG_FRAME_HEIGHT_OFFSET = 5;
const JPEG_FRAME_WIDTH_OFFSET = 7;

function createBlankImage(width = 300) {
  return sharp({ create: { width, height: 400, channels: 3, background: 'white' } });
}

export function createJpeg({ width } = {}) {
  return createBlankImage(width).jpeg().toBuffer();
}

export function createPng() {
  return createBlankImage().png().toBuffer();
}

/** Returns a small JPEG whose header declares other dimensions. */
export async function createJpegWithDeclaredSize({ width, height }) {
  const jpegBytes = await createJpeg();
  const frameIndex = jpegBytes.indexOf(JPEG_FRAME_MARKER);
  jpegBytes.writeUInt16BE(height, frameIndex + JPEG_FRAME_HEIGHT_OFFSET);
  jpegBytes.writeUInt16BE(width, frameIndex + JPEG_FRAME_WIDTH_OFFSET);
  return jpegBytes;
}

export async function createPdf({ pageCount = 1 } = {}) {
  const pdfDocument = await PDFDocument.create();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) pdfDocument.addPage();
  return Buffer.from(await pdfDocument.save({ addDefaultPage: false, useObjectStreams: false }));
}

/** Each level of this page tree lists the next one twice, so counting its pages takes 2 ** 60 steps. */
export function createNonTerminatingPdf() {
  const lastObjectNumber = 62;
  const lines = ['%PDF-1.4', '1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj'];
  for (let objectNumber = 2; objectNumber < lastObjectNumber; objectNumber += 1) {
    const childReference = `${objectNumber + 1} 0 R`;
    lines.push(`${objectNumber} 0 obj << /Type /Pages /Kids [${childReference} ${childReference}] >> endobj`);
  }
  lines.push(`${lastObjectNumber} 0 obj << /Type /Pages /Kids [] >> endobj`, 'trailer << /Root 1 0 R >>', '%%EOF');
  return Buffer.from(lines.join('\n'));
}

/** Decoders ignore zero bytes after the end of a JPEG or a PDF. */
export function padFile(fileBytes, byteCount) {
  return Buffer.concat([fileBytes], byteCount);
}

/** Each fixture is one blank page, encrypted with AES-256 by `qpdf --encrypt`. */
export function readFixture(fileName) {
  return readFileSync(new URL(`./fixtures/${fileName}`, import.meta.url));
}
