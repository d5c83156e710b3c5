import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { startDevRelay } from '../../../dev/startDevRelay.js';
import { startFakeGemini } from '../support/fakeGemini.js';

describe('the development relay', () => {
  let gemini;
  let relay;
  before(async () => {
    gemini = await startFakeGemini();
    relay = await startDevRelay({ port: 0, environment: gemini.environment });
  });
  after(async () => {
    gemini.stop();
    await relay.app.close();
  });

  async function getAllowedOrigin(origin) {
    const response = await relay.app.inject({ url: '/info', headers: { origin } });
    return response.headers['access-control-allow-origin'];
  }

  test('allows the browser preview on loopback', async () => {
    assert.equal(await getAllowedOrigin('http://localhost:8081'), 'http://localhost:8081');
  });

  test('allows no other origin', async () => {
    assert.equal(await getAllowedOrigin('http://localhost.example'), undefined);
  });

  test('answers the preflight request of an upload', async () => {
    const headers = { origin: 'http://127.0.0.1:8081', 'access-control-request-method': 'POST' };

    assert.equal((await relay.app.inject({ method: 'OPTIONS', url: '/analyze', headers })).statusCode, 204);
  });
});
