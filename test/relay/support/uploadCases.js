import { BYTES_PER_MEGABYTE } from '../../../src/models/uploadLimits.js';
import { encodeUpload, removeContentLength, SAMPLE_PHOTO_REQUEST } from './encodeUpload.js';
import { createJpeg, createJpegWithDeclaredSize, createPdf, createPng, padFile, readFixture } from './sampleFiles.js';

export const JPEG_BYTES = await createJpeg();
export const PDF_BYTES = await createPdf({ pageCount: 3 });

/** The start of an object that a PDF editor appends after the first revision's %%EOF. */
const TRUNCATED_REVISION_BYTES = Buffer.from('\n9 0 obj\n<< /Length 5000 >>\nstream\n');

const encodePhotos = (...files) => encodeUpload({ sourceType: 'photos', files });
const encodePdf = (...files) => encodeUpload({ sourceType: 'pdf', files });
const encodeRawBody = (contentType, body) => ({ headers: { 'content-type': contentType }, body });

/** Each case is a description and a function that returns the request. */
export const ACCEPTED_CASES = [
  ['10 photos', () => encodePhotos(...Array(10).fill(JPEG_BYTES))],
  [
    'photos of exactly 14 MB',
    () => encodePhotos(padFile(JPEG_BYTES, 7 * BYTES_PER_MEGABYTE), padFile(JPEG_BYTES, 7 * BYTES_PER_MEGABYTE)),
  ],
  ['a PDF of 30 pages', async () => encodePdf(await createPdf({ pageCount: 30 }))],
  ['a PDF of exactly 20 MB', () => encodePdf(padFile(PDF_BYTES, 20 * BYTES_PER_MEGABYTE))],
  ['a PDF with only an owner password', () => encodePdf(readFixture('owner-password.pdf'))],
  ['a PDF with bytes before its header', () => encodePdf(Buffer.concat([Buffer.from('\ufeff\r\n'), PDF_BYTES]))],
  ['a PDF with text after its end', () => encodePdf(Buffer.concat([PDF_BYTES, Buffer.from('\n<object></object>')]))],
  ['a chunked body', () => removeContentLength(SAMPLE_PHOTO_REQUEST)],
];

export const REFUSED_CASES_BY_OUTCOME = {
  '400 invalid_request': [
    ['no sourceType', () => encodeUpload({ files: [JPEG_BYTES] })],
    ['an unknown sourceType', () => encodeUpload({ sourceType: 'video', files: [JPEG_BYTES] })],
    ['no files', () => encodePhotos()],
    ['two PDFs', () => encodePdf(PDF_BYTES, PDF_BYTES)],
    ['a file part with another name', () => encodeUpload({ sourceType: 'pdf', files: [PDF_BYTES], partName: 'file' })],
    ['a JSON body', () => encodeRawBody('application/json', '{}')],
    ['no body', () => ({ headers: { 'content-length': 0 }, body: '' })],
    ['a multipart type with no boundary', () => encodeRawBody('multipart/form-data', SAMPLE_PHOTO_REQUEST.body)],
    [
      'a body with another boundary',
      () => encodeRawBody('multipart/form-data; boundary=other', SAMPLE_PHOTO_REQUEST.body),
    ],
    [
      'a body that ends inside a file',
      () => removeContentLength({ ...SAMPLE_PHOTO_REQUEST, body: SAMPLE_PHOTO_REQUEST.body.subarray(0, -200) }),
    ],
  ],
  '413 too_many_pages': [
    ['11 photos', () => encodePhotos(...Array(11).fill(JPEG_BYTES))],
    ['12 photos of 1 MB', () => encodePhotos(...Array(12).fill(padFile(JPEG_BYTES, BYTES_PER_MEGABYTE)))],
    ['a PDF of 31 pages', async () => encodePdf(await createPdf({ pageCount: 31 }))],
  ],
  '413 upload_too_large': [
    ['a PDF one byte over 20 MB', () => encodePdf(padFile(PDF_BYTES, 20 * BYTES_PER_MEGABYTE + 1))],
    [
      'photos one byte over 14 MB',
      () => encodePhotos(padFile(JPEG_BYTES, 7 * BYTES_PER_MEGABYTE), padFile(JPEG_BYTES, 7 * BYTES_PER_MEGABYTE + 1)),
    ],
    ['a declared length of 24 MB', () => encodePdf(padFile(PDF_BYTES, 24 * BYTES_PER_MEGABYTE))],
    ['a chunked body of 24 MB', () => removeContentLength(encodePdf(padFile(PDF_BYTES, 24 * BYTES_PER_MEGABYTE)))],
    [
      'a photo of 60000 x 60000 pixels',
      async () => encodePhotos(await createJpegWithDeclaredSize({ width: 60000, height: 60000 })),
    ],
  ],
  '415 unsupported_file_type': [
    ['a PNG labelled as a JPEG', async () => encodePhotos(await createPng())],
    ['a PDF labelled as a JPEG', () => encodePhotos(PDF_BYTES)],
    ['a JPEG labelled as a PDF', () => encodePdf(JPEG_BYTES)],
  ],
  '422 file_corrupt': [
    ['an empty photo', () => encodePhotos(Buffer.alloc(0))],
    ['an empty PDF', () => encodePdf(Buffer.alloc(0))],
    ['a photo truncated in its header', () => encodePhotos(JPEG_BYTES.subarray(0, 50))],
    ['a second photo truncated in its pixels', () => encodePhotos(JPEG_BYTES, JPEG_BYTES.subarray(0, -20))],
    ['a PDF truncated before its last object', () => encodePdf(PDF_BYTES.subarray(0, PDF_BYTES.lastIndexOf(' 0 obj')))],
    ['a PDF truncated in its second revision', () => encodePdf(Buffer.concat([PDF_BYTES, TRUNCATED_REVISION_BYTES]))],
    ['a PDF with no objects', () => encodePdf(Buffer.from('%PDF-1.7\n%%EOF'))],
    ['a PDF with no pages', async () => encodePdf(await createPdf({ pageCount: 0 }))],
  ],
  '422 pdf_encrypted': [['a PDF with a user password', () => encodePdf(readFixture('user-password.pdf'))]],
};
