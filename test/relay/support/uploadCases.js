import { encodeSamplePhoto, encodeUpload, removeContentLength } from './relayRequests.js';
import { createJpeg, createJpegWithDeclaredSize, createPdf, createPng, padFile, readFixture } from './sampleFiles.js';

const MEGABYTE = 1024 * 1024;

const jpegBytes = await createJpeg();
const pdfBytes = await createPdf({ pageCount: 3 });
const sampleRequest = await encodeSamplePhoto();

const encodePhotos = (...files) => encodeUpload({ sourceType: 'photos', files });
const encodePdf = (...files) => encodeUpload({ sourceType: 'pdf', files });
const encodeText = (contentType, body) => ({ headers: { 'content-type': contentType }, body });

/** Each case is a description and a function that returns the request. */
export const ACCEPTED_CASES = [
  ['10 photos', () => encodePhotos(...Array(10).fill(jpegBytes))],
  ['photos of exactly 14 MB', () => encodePhotos(padFile(jpegBytes, 7 * MEGABYTE), padFile(jpegBytes, 7 * MEGABYTE))],
  ['a PDF of 30 pages', async () => encodePdf(await createPdf({ pageCount: 30 }))],
  ['a PDF of exactly 20 MB', () => encodePdf(padFile(pdfBytes, 20 * MEGABYTE))],
  ['a PDF with only an owner password', () => encodePdf(readFixture('owner-password.pdf'))],
  ['a PDF with bytes before its header', () => encodePdf(Buffer.concat([Buffer.from('\ufeff\r\n'), pdfBytes]))],
  ['a chunked body', () => removeContentLength(sampleRequest)],
];

export const REFUSED_CASES_BY_OUTCOME = {
  '400 invalid_request': [
    ['no sourceType', () => encodeUpload({ files: [jpegBytes] })],
    ['an unknown sourceType', () => encodeUpload({ sourceType: 'video', files: [jpegBytes] })],
    ['no files', () => encodePhotos()],
    ['two PDFs', () => encodePdf(pdfBytes, pdfBytes)],
    ['a file part with another name', () => encodeUpload({ sourceType: 'pdf', files: [pdfBytes], partName: 'file' })],
    ['a JSON body', () => encodeText('application/json', '{}')],
    ['no body', () => ({ headers: { 'content-length': 0 }, body: '' })],
    ['a multipart type with no boundary', () => encodeText('multipart/form-data', sampleRequest.body)],
    ['a body with another boundary', () => encodeText('multipart/form-data; boundary=other', sampleRequest.body)],
    [
      'a body that ends inside a file',
      () => removeContentLength({ ...sampleRequest, body: sampleRequest.body.subarray(0, -200) }),
    ],
  ],
  '413 too_many_pages': [
    ['11 photos', () => encodePhotos(...Array(11).fill(jpegBytes))],
    ['12 photos of 1 MB', () => encodePhotos(...Array(12).fill(padFile(jpegBytes, MEGABYTE)))],
    ['a PDF of 31 pages', async () => encodePdf(await createPdf({ pageCount: 31 }))],
  ],
  '413 upload_too_large': [
    ['a PDF one byte over 20 MB', () => encodePdf(padFile(pdfBytes, 20 * MEGABYTE + 1))],
    [
      'photos one byte over 14 MB',
      () => encodePhotos(padFile(jpegBytes, 7 * MEGABYTE), padFile(jpegBytes, 7 * MEGABYTE + 1)),
    ],
    ['a declared length of 24 MB', () => encodePdf(padFile(pdfBytes, 24 * MEGABYTE))],
    ['a chunked body of 24 MB', async () => removeContentLength(await encodePdf(padFile(pdfBytes, 24 * MEGABYTE)))],
    [
      'a photo of 60000 x 60000 pixels',
      async () => encodePhotos(await createJpegWithDeclaredSize({ width: 60000, height: 60000 })),
    ],
  ],
  '415 unsupported_file_type': [
    ['a PNG labelled as a JPEG', async () => encodePhotos(await createPng())],
    ['a PDF labelled as a JPEG', () => encodePhotos(pdfBytes)],
    ['a JPEG labelled as a PDF', () => encodePdf(jpegBytes)],
  ],
  '422 file_corrupt': [
    ['an empty photo', () => encodePhotos(Buffer.alloc(0))],
    ['an empty PDF', () => encodePdf(Buffer.alloc(0))],
    ['a photo truncated in its header', () => encodePhotos(jpegBytes.subarray(0, 50))],
    ['a second photo truncated in its pixels', () => encodePhotos(jpegBytes, jpegBytes.subarray(0, -20))],
    ['a PDF truncated before its last object', () => encodePdf(pdfBytes.subarray(0, pdfBytes.lastIndexOf(' 0 obj')))],
    ['a PDF with no objects', () => encodePdf(Buffer.from('%PDF-1.7\n%%EOF'))],
    ['a PDF with no pages', async () => encodePdf(await createPdf({ pageCount: 0 }))],
  ],
  '422 pdf_encrypted': [['a PDF with a user password', () => encodePdf(readFixture('user-password.pdf'))]],
};
