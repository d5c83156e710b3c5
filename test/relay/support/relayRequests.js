import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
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

export async function encodeSamplePhoto() {
  return encodeUpload({ sourceType: 'photos', files: [await createJpeg()] });
}

/** Sends the headers of POST /analyze and leaves the body to the caller. */
export function openRequest(relay, headers) {
  const request = http.request(`${relay.url}/analyze`, { method: 'POST', headers });
  request.flushHeaders();
  return request;
}

export async function readResponse(request) {
  const [response] = await once(request, 'response');
  return { statusCode: response.statusCode, headers: response.headers, body: await json(response) };
}

export async function disconnectRequest(request) {
  request.destroy();
  await once(request, 'error');
}

/** Like a phone, it fails unless the relay accepts the whole body, even after an early refusal. */
export async function postBody(relay, { headers, body }, extraHeaders = {}) {
  const request = openRequest(relay, { ...headers, ...extraHeaders });
  const [response] = await Promise.all([readResponse(request), once(request.end(body), 'finish')]);
  return response;
}

export async function postUpload(relay, upload) {
  return postBody(relay, await encodeUpload(upload));
}

export async function postSamplePhoto(relay, extraHeaders) {
  return postBody(relay, await encodeSamplePhoto(), extraHeaders);
}

/** Returns "200", or a failure as "413 too_many_pages". */
export function formatOutcome({ statusCode, body }) {
  return body.errorCode ? `${statusCode} ${body.errorCode}` : `${statusCode}`;
}
