import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import https from 'node:https';
import { after, before, describe, test } from 'node:test';
import { formatOutcome, readResponse } from '../support/relayRequests.js';
import { startRelay, startTestRelay } from '../support/startRelay.js';
import { writeCertificateFiles } from '../support/writeCertificateFiles.js';

const HTTPS_HEADERS = { 'x-forwarded-proto': 'https', 'x-forwarded-for': '203.0.113.7' };
const HTTP_HEADERS = { 'x-forwarded-proto': 'http', 'x-forwarded-for': '203.0.113.7' };
const REFUSED_OUTCOME = '403 https_required';

/** Each case is a description, the peer's address, the headers and the expected outcome. */
const PLAIN_HTTP_CASES = [
  ['IPv4 loopback', '127.0.0.1', {}, '200'],
  ['IPv6 loopback', '::1', {}, '200'],
  ['IPv4-mapped loopback', '::ffff:127.0.0.1', {}, '200'],
  ['a trusted proxy that received HTTPS', '10.0.0.5', HTTPS_HEADERS, '200'],
  ['a trusted proxy that received HTTP', '10.0.0.5', HTTP_HEADERS, REFUSED_OUTCOME],
  ['a trusted proxy that names no protocol', '10.0.0.5', { 'x-forwarded-for': '127.0.0.1' }, REFUSED_OUTCOME],
  ['a remote client', '203.0.113.7', {}, REFUSED_OUTCOME],
  ['a remote client that claims HTTPS', '203.0.113.7', HTTPS_HEADERS, REFUSED_OUTCOME],
  ['an untrusted proxy on loopback', '127.0.0.1', HTTPS_HEADERS, REFUSED_OUTCOME],
];

describe('a plain HTTP connection', () => {
  let relay;
  before(async () => {
    relay = await startRelay({ environment: { TRUSTED_PROXIES: '10.0.0.0/24' } });
  });
  after(() => relay.stop());

  for (const [description, remoteAddress, headers, expectedOutcome] of PLAIN_HTTP_CASES) {
    test(`from ${description} gets ${expectedOutcome}`, async () => {
      const response = await relay.app.inject({ url: '/info', remoteAddress, headers });

      assert.equal(formatOutcome({ statusCode: response.statusCode, body: response.json() }), expectedOutcome);
    });
  }
});

describe('the HTTPS configuration', () => {
  test('trusts no proxy by default', async (testContext) => {
    const { app } = await startTestRelay(testContext);

    const response = await app.inject({ method: 'POST', url: '/analyze', headers: HTTPS_HEADERS });

    assert.equal(response.json().errorCode, 'https_required');
  });

  test('serves HTTPS with its own certificate', async (testContext) => {
    const environment = writeCertificateFiles(testContext);
    const { url } = await startTestRelay(testContext, { environment });

    const response = await readResponse(https.get(`${url}/health`, { ca: readFileSync(environment.TLS_CERT_FILE) }));

    assert.equal(response.statusCode, 200);
  });
});
