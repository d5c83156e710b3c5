import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { encodeUpload, SAMPLE_PHOTO_REQUEST } from './encodeUpload.js';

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

/** Like a phone, it fails unless the relay accepts the whole body, even after an early refusal. */
export async function postBody(relay, { headers, body }, extraHeaders = {}) {
  const request = openRequest(relay, { ...headers, ...extraHeaders });
  const [response] = await Promise.all([readResponse(request), once(request.end(body), 'finish')]);
  return response;
}

/** Sends no body, so it resolves only if the relay refuses the request at admission. */
export function postHeaders(relay, headers) {
  return readResponse(openRequest(relay, headers));
}

export function postUpload(relay, upload) {
  return postBody(relay, encodeUpload(upload));
}

export function postSamplePhoto(relay, extraHeaders) {
  return postBody(relay, SAMPLE_PHOTO_REQUEST, extraHeaders);
}

/** Returns "200", or a failure as "413 too_many_pages". */
export function formatOutcome({ statusCode, body }) {
  return body.errorCode ? `${statusCode} ${body.errorCode}` : `${statusCode}`;
}

export function formatConnectionError(error) {
  return `connection error ${error.code}`;
}
