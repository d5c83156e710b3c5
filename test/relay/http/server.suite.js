import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { createTranscriptResponse, startFakeGemini } from '../support/fakeGemini.js';
import { spawnRelayProcess, startRelayProcess } from '../support/relayProcess.js';
import { postSamplePhoto } from '../support/relayRequests.js';
import { waitUntil } from '../support/waitUntil.js';

describe('the relay process with an invalid variable', () => {
  let relay;
  let exitCode;
  before(async () => {
    relay = spawnRelayProcess({ environment: { DEED_READER: 'gemini' } });
    exitCode = await relay.exitCodePromise;
  });

  test('exits with code 1', () => {
    assert.equal(exitCode, 1);
  });

  test("prints the variable's name", () => {
    assert.equal(relay.getOutput(), 'Invalid configuration:\nGEMINI_API_KEY: required when DEED_READER is gemini\n');
  });
});

describe('the relay process after SIGTERM', () => {
  let gemini;
  let relay;
  let response;
  before(async () => {
    // The signal is sent while the relay waits for Gemini's response.
    gemini = await startFakeGemini(async () => {
      relay.childProcess.kill('SIGTERM');
      await waitUntil(() => relay.getOutput().includes('SIGTERM received'));
      return createTranscriptResponse();
    });
    relay = await startRelayProcess({ environment: gemini.environment });
    response = await postSamplePhoto(relay);
  });
  after(async () => {
    gemini.stop();
    await relay.stop();
  });

  test('finishes the request in flight', () => {
    assert.equal(response.statusCode, 200);
  });

  test('closes its keep-alive connection', () => {
    assert.equal(response.headers.connection, 'close');
  });

  test('exits with code 0', async () => {
    assert.equal(await relay.exitCodePromise, 0);
  });
});
