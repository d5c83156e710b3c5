import assert from 'node:assert/strict';
import { readdirSync, rmSync } from 'node:fs';
import { before, describe, test } from 'node:test';
import { createLoggerOptions } from '../../../relay/logging.js';
import { BYTES_PER_MEGABYTE } from '../../../src/models/uploadLimits.js';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.js';
import { encodeUpload, removeContentLength } from '../support/encodeUpload.js';
import {
  createErrorResponse,
  createTextResponse,
  createTranscriptResponse,
  startFakeGemini,
} from '../support/fakeGemini.js';
import { startRelayProcess } from '../support/relayProcess.js';
import { postBody } from '../support/relayRequests.js';
import { createJpeg, createPdf, padFile } from '../support/sampleFiles.js';

const MARKER = 'PRIVATE';
const CLIENT_ADDRESS = '203.0.113.77';
const CLIENT_HEADERS = { 'x-forwarded-for': CLIENT_ADDRESS, 'x-forwarded-proto': 'https', 'user-agent': MARKER };

const MARKER_BYTES = Buffer.from(MARKER);
const MARKED_JPEG_BYTES = Buffer.concat([await createJpeg(), MARKER_BYTES]);
const MARKED_PDF_BYTES = Buffer.concat([MARKER_BYTES, await createPdf()]);

/** A logger prints a Buffer as a list of numbers. */
const PRIVATE_VALUES = [MARKER, MARKER_BYTES.join(','), CLIENT_ADDRESS, 'fake-api-key'];

/** Matches '"res":{"statusCode":422}' in the log line of a completed request. */
const LOGGED_STATUS_PATTERN = /"res":\{"statusCode":(?<statusCode>\d+)\}/g;

/**
 * Runs `sendRequests(relay)` against a relay process whose working, home and temporary directories are one empty
 * directory. Returns the process's whole output and the names of the files that it created.
 */
async function runIsolatedRelay(environment, sendRequests) {
  const directory = createTemporaryDirectory();
  const relay = await startRelayProcess({
    workingDirectory: directory,
    environment: { HOME: directory, TMPDIR: directory, TRUSTED_PROXIES: '127.0.0.1', ...environment },
  });
  await sendRequests(relay).finally(relay.stop);
  const fileNames = readdirSync(directory);
  rmSync(directory, { recursive: true });
  return { logText: relay.getOutput(), fileNames };
}

/** Sends no Content-Length, so that an oversized file reaches the multipart parser. */
async function postMarkedFile(relay, sourceType, fileBytes) {
  const request = encodeUpload({ sourceType, files: [fileBytes], fileName: `${MARKER}.jpg` });
  await postBody(relay, removeContentLength(request), CLIENT_HEADERS);
}

function listStatusCodes(logText) {
  return [...logText.matchAll(LOGGED_STATUS_PATTERN)].map((match) => Number(match.groups.statusCode));
}

function findPrivateValues(logText) {
  return PRIVATE_VALUES.filter((value) => logText.includes(value));
}

describe('the relay process with the OCR reader', () => {
  let output;
  before(async () => {
    output = await runIsolatedRelay({ OCR_WORKER_COUNT: '1' }, async (relay) => {
      await postMarkedFile(relay, 'photos', MARKED_JPEG_BYTES);
      await postMarkedFile(relay, 'pdf', MARKED_PDF_BYTES);
      await postMarkedFile(relay, 'pdf', padFile(MARKED_PDF_BYTES, 21 * BYTES_PER_MEGABYTE));
      await postMarkedFile(relay, 'photos', MARKER_BYTES);
      await postMarkedFile(relay, MARKER, MARKED_JPEG_BYTES);
      await fetch(`${relay.url}/${MARKER}?name=${MARKER}`, { headers: CLIENT_HEADERS });
      await fetch(`${relay.url}/%zz${MARKER}`, { headers: CLIENT_HEADERS });
    });
  });

  test('logs the status of each request that has a valid URL', () => {
    assert.deepEqual(listStatusCodes(output.logText), [422, 422, 413, 415, 400, 404]);
  });

  test('logs no upload, file name, URL, header or address', () => {
    assert.deepEqual(findPrivateValues(output.logText), []);
  });

  test('writes no file', () => {
    assert.deepEqual(output.fileNames, []);
  });
});

describe('the relay process with the Gemini reader', () => {
  let output;
  before(async () => {
    const responses = [
      createTranscriptResponse({ registryOffice: MARKER }),
      createTranscriptResponse({ documentKind: MARKER }),
      createTextResponse(MARKER),
      createErrorResponse(400, MARKER),
    ];
    let currentResponse;
    const gemini = await startFakeGemini(() => currentResponse);
    output = await runIsolatedRelay(gemini.environment, async (relay) => {
      for (const response of responses) {
        currentResponse = response;
        await postMarkedFile(relay, 'photos', MARKED_JPEG_BYTES);
      }
    }).finally(gemini.stop);
  });

  test('logs the status of each request', () => {
    assert.deepEqual(listStatusCodes(output.logText), [200, 502, 502, 502]);
  });

  test("logs neither the model's output nor the API key", () => {
    assert.deepEqual(findPrivateValues(output.logText), []);
  });

  test('writes no file', () => {
    assert.deepEqual(output.fileNames, []);
  });
});

describe('the log entry of an unexpected error', () => {
  const error = Object.assign(new TypeError(`cannot parse\n    at ${MARKER}`), { input: MARKER });
  const serializeError = createLoggerOptions('info').serializers.err;

  test('has its stack frames', () => {
    assert.ok(serializeError(error).stackFrames[0].includes('privacy.suite.js'));
  });

  test('has neither its message nor its properties', () => {
    assert.deepEqual(findPrivateValues(JSON.stringify(serializeError(error))), []);
  });
});
