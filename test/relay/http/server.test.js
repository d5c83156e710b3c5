import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTranscriptResponse, startFakeGemini } from '../support/fakeGemini.js';
import { spawnRelayProcess, startRelayProcess } from '../support/relayProcess.js';
import { postSamplePhoto } from '../support/relayRequests.js';
import { waitUntil } from '../support/waitUntil.js';

test('exits with code 1 and the name of an invalid variable', async () => {
  const relay = spawnRelayProcess({ environment: { DEED_READER: 'gemini' } });

  assert.equal(await relay.exitCodePromise, 1);
  assert.equal(relay.getOutput(), 'Invalid configuration:\nGEMINI_API_KEY: required when DEED_READER is gemini\n');
});

test('finishes the request in flight after SIGTERM, closes its connection and exits with code 0', async (t) => {
  let isSignalReceived = false;
  const gemini = await startFakeGemini(async () => {
    await waitUntil(() => isSignalReceived);
    return createTranscriptResponse();
  });
  t.after(gemini.stop);
  const relay = await startRelayProcess({ environment: gemini.environment });
  t.after(relay.stop);
  const responsePromise = postSamplePhoto(relay);
  await waitUntil(() => gemini.requests.length === 1);

  relay.childProcess.kill('SIGTERM');
  await waitUntil(() => relay.getOutput().includes('SIGTERM received'));
  isSignalReceived = true;

  const { statusCode, headers } = await responsePromise;
  assert.deepEqual([statusCode, headers.connection], [200, 'close']);
  assert.equal(await relay.exitCodePromise, 0);
});
