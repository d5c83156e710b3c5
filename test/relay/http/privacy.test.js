import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { createLoggerOptions } from '../../../relay/logging.js';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.js';
import {
  createErrorResponse,
  createTextResponse,
  createTranscriptResponse,
  startFakeGemini,
} from '../support/fakeGemini.js';
import { startRelayProcess } from '../support/relayProcess.js';
import { encodeUpload, postBody, removeContentLength } from '../support/relayRequests.js';
import { createJpeg, createPdf, padFile } from '../support/sampleFiles.js';

const MARKER = 'PRIVATE';
const CLIENT_ADDRESS = '203.0.113.77';
const CLIENT_HEADERS = { 'x-forwarded-for': CLIENT_ADDRESS, 'x-forwarded-proto': 'https', 'user-agent': MARKER };

const markerBytes = Buffer.from(MARKER);
const markedJpegBytes = Buffer.concat([await createJpeg(), markerBytes]);
const markedPdfBytes = Buffer.concat([markerBytes, await createPdf()]);

/** A logger prints a Buffer as a list of numbers. */
const PRIVATE_VALUES = [MARKER, markerBytes.join(','), CLIENT_ADDRESS, 'fake-api-key'];

/** Starts a relay whose working, home and temporary directories are one empty directory. */
async function startIsolatedRelay(testContext, environment) {
  const directory = createTemporaryDirectory(testContext);
  const relay = await startRelayProcess({
    workingDirectory: directory,
    environment: { HOME: directory, TMPDIR: directory, TRUSTED_PROXIES: '127.0.0.1', ...environment },
  });
  testContext.after(relay.stop);
  return { ...relay, directory };
}

/** Sends no Content-Length, so that an oversized file reaches the multipart parser. Returns the status code. */
async function postMarkedFile(relay, sourceType, fileBytes) {
  const request = await encodeUpload({ sourceType, files: [fileBytes], fileName: `${MARKER}.jpg` });
  const response = await postBody(relay, removeContentLength(request), CLIENT_HEADERS);
  return response.statusCode;
}

async function stopAndFindLeaks(relay) {
  await relay.stop();
  assert.ok(relay.getOutput().includes('request completed'), 'the relay must have logged its requests');
  return {
    loggedValues: PRIVATE_VALUES.filter((value) => relay.getOutput().includes(value)),
    fileNames: readdirSync(relay.directory),
  };
}

test('the OCR relay puts no upload, file name or address in a log or a file', async (t) => {
  const relay = await startIsolatedRelay(t, { OCR_WORKER_COUNT: '1' });

  const statusCodes = [
    await postMarkedFile(relay, 'photos', markedJpegBytes),
    await postMarkedFile(relay, 'pdf', markedPdfBytes),
    await postMarkedFile(relay, 'pdf', padFile(markedPdfBytes, 21 * 1024 * 1024)),
    await postMarkedFile(relay, 'photos', markerBytes),
    await postMarkedFile(relay, MARKER, markedJpegBytes),
    (await fetch(`${relay.url}/${MARKER}?name=${MARKER}`, { headers: CLIENT_HEADERS })).status,
    (await fetch(`${relay.url}/%zz${MARKER}`, { headers: CLIENT_HEADERS })).status,
  ];

  assert.deepEqual(statusCodes, [422, 422, 413, 415, 400, 404, 400]);
  assert.deepEqual(await stopAndFindLeaks(relay), { loggedValues: [], fileNames: [] });
});

test("the Gemini relay puts neither the model's output nor its key in a log or a file", async (t) => {
  const responses = [
    createTranscriptResponse({ registryOffice: MARKER }),
    createTranscriptResponse({ documentKind: MARKER }),
    createTextResponse(MARKER),
    createErrorResponse(400, MARKER),
  ];
  const gemini = await startFakeGemini(() => responses.shift());
  t.after(gemini.stop);
  const relay = await startIsolatedRelay(t, gemini.environment);

  const postPhoto = () => postMarkedFile(relay, 'photos', markedJpegBytes);
  const statusCodes = [await postPhoto(), await postPhoto(), await postPhoto(), await postPhoto()];

  assert.deepEqual(statusCodes, [200, 502, 502, 502]);
  assert.deepEqual(await stopAndFindLeaks(relay), { loggedValues: [], fileNames: [] });
});

test("logs an unexpected error's stack frames without its message or properties", () => {
  const error = Object.assign(new TypeError(`cannot parse\n    at ${MARKER}`), { input: MARKER });

  const loggedText = JSON.stringify(createLoggerOptions('info').serializers.err(error));

  assert.equal(loggedText.includes('privacy.test.js'), true);
  assert.equal(loggedText.includes(MARKER), false);
});
