import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { loadPageImage } from '../../../relay/readers/ocr/imaging/loadPageImage.js';

const createRedImage = (width, height) => sharp({ create: { width, height, channels: 3, background: '#f00' } });

async function loadPdfPage(pdfDocument) {
  return loadPageImage({ sourceType: 'pdf', file: await pdfDocument.save(), pageIndex: 0 });
}

test('renders an oversized PDF page within the pixel limit', async () => {
  const pdfDocument = await PDFDocument.create();
  pdfDocument.addPage([100000, 400000]);

  const { width, height } = await loadPdfPage(pdfDocument);

  assert.deepEqual([width, height], [600, 2400]);
});

test('renders the image of a scanned PDF in red, green, blue order', async () => {
  const pdfDocument = await PDFDocument.create();
  const image = await pdfDocument.embedPng(await createRedImage(10, 100).png().toBuffer());
  pdfDocument.addPage([10, 100]).drawImage(image);

  const { data } = await loadPdfPage(pdfDocument);

  assert.deepEqual([...data.subarray(0, 3)], [255, 0, 0]);
});

test('rotates a photo by its EXIF orientation', async () => {
  const file = await createRedImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const { width, height } = await loadPageImage({ sourceType: 'photos', file, pageIndex: 0 });

  assert.deepEqual([width, height], [20, 40]);
});

test('reports a photo that cannot be decoded as file_corrupt', async () => {
  const file = Buffer.from('not an image');

  await assert.rejects(loadPageImage({ sourceType: 'photos', file, pageIndex: 0 }), { errorCode: 'file_corrupt' });
});
