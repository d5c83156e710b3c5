import { createJpeg } from './sampleFiles.js';

/** Returns the `{ headers, body }` of a multipart request as the app sends it. */
export async function encodeUpload({ sourceType, files, fileName = 'page', partName = 'files' }) {
  const form = new FormData();
  if (sourceType) form.append('sourceType', sourceType);
  const type = sourceType === 'pdf' ? 'application/pdf' : 'image/jpeg';
  for (const fileBytes of files) form.append(partName, new Blob([fileBytes], { type }), fileName);

  const encodedForm = new Response(form);
  const body = Buffer.from(await encodedForm.arrayBuffer());
  return { headers: { 'content-type': encodedForm.headers.get('content-type'), 'content-length': body.length }, body };
}

/** Without a Content-Length, the body is sent chunked. */
export function removeContentLength({ headers, body }) {
  return { headers: { 'content-type': headers['content-type'] }, body };
}

export const SAMPLE_PHOTO_REQUEST = await encodeUpload({ sourceType: 'photos', files: [await createJpeg()] });
