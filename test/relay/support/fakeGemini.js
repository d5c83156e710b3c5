import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { createTranscript } from '../../support/transcriptBuilders.js';
import { waitUntil } from './waitUntil.js';

/** The shapes below follow the SDK's GenerateContentResponse type and Google's error format. */
export function createTextResponse(text, finishReason = 'STOP') {
  return { statusCode: 200, body: { candidates: [{ content: { role: 'model', parts: [{ text }] }, finishReason }] } };
}

export function createTranscriptResponse(overrides = {}) {
  return createTextResponse(JSON.stringify(createTranscript({ pageCount: undefined, ...overrides })));
}

export function createErrorResponse(statusCode, message = 'The request failed.') {
  return { statusCode, body: { error: { code: statusCode, message } } };
}

export function createPendingResponse() {
  return new Promise(() => {});
}

/**
 * Starts a loopback fake of the Gemini API that responds with `await getResponse()`.
 * `requests` records what it received, and `environment` points a relay at it.
 */
export async function startFakeGemini(getResponse = createTranscriptResponse) {
  const requests = [];
  const server = http.createServer(async (request, response) => {
    requests.push({
      path: request.url,
      headers: request.headers,
      bodyBytes: await buffer(request),
      isDisconnected: () => request.socket.destroyed,
    });
    const { statusCode, headers, body } = await getResponse();
    response.writeHead(statusCode, { 'content-type': 'application/json', ...headers }).end(JSON.stringify(body));
  });
  // Under CPU contention, Node's default of 5 s can close an idle connection just as the relay reuses it.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function stopServer() {
    server.close();
    server.closeAllConnections();
  }

  const url = `http://127.0.0.1:${server.address().port}`;
  const environment = { DEED_READER: 'gemini', GEMINI_API_KEY: 'fake-api-key', GEMINI_BASE_URL: url };
  return { url, environment, requests, waitForRequest: () => waitUntil(() => requests.length > 0), stop: stopServer };
}
