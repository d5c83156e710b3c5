import FormData from 'form-data';
import { createJpeg } from './sampleFiles.js';

/** Returns the `{ headers, body }` of a multipart request as the app sends it. */
export function encodeUpload({ sourceType, files, fileName = 'page', partName = 'files' }) {
  const form = new FormData();
  if (sourceType) form.append('sourceType', sourceType);
  const contentType = sourceType === 'pdf' ? 'application/pdf' : 'image/jpeg';
  for (const fileBytes of files) form.append(partName, fileBytes, { filename: fileName, contentType });

  const body = form.getBuffer();
  return { headers: form.getHeaders({ 'content-length': body.length }), body };
}

/** Without a Content-Length, the body is sent chunked. */
export function removeContentLength({ headers, body }) {
  return { headers: { 'content-type': headers['content-type'] }, body };
}

export const SAMPLE_PHOTO_REQUEST = encodeUpload({ sourceType: 'photos', files: [await createJpeg()] });
