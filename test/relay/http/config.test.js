import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadConfig } from '../../../relay/config.js';
import { writeCertificateFiles } from '../support/writeCertificateFiles.js';

function assertNamesVariable(environment, variableName) {
  assert.throws(
    () => loadConfig(environment),
    (error) => error.name === 'ConfigError' && error.message.startsWith(`${variableName}: `),
  );
}

test('defaults to the OCR reader on 127.0.0.1:8787', () => {
  const { readerName, host, port } = loadConfig({});

  assert.deepEqual({ readerName, host, port }, { readerName: 'ocr', host: '127.0.0.1', port: 8787 });
});

test('defaults to 30 requests an address and a deadline of 85 s', () => {
  const { rateLimitMax, readerTimeoutMs } = loadConfig({});

  assert.deepEqual({ rateLimitMax, readerTimeoutMs }, { rateLimitMax: 30, readerTimeoutMs: 85_000 });
});

test('treats a blank variable as unset', () => {
  assert.equal(loadConfig({ PORT: ' ' }).port, 8787);
});

test('accepts a public host behind a list of trusted proxies', () => {
  const config = loadConfig({ HOST: '0.0.0.0', TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

  assert.deepEqual(config.trustedProxies, ['10.0.0.0/8', '::1']);
});

test('accepts a public host with a certificate', (t) => {
  assert.equal(loadConfig({ HOST: '0.0.0.0', ...writeCertificateFiles(t) }).host, '0.0.0.0');
});

const INVALID_VARIABLES = [
  ['HOST', 'not a host'],
  ['HOST', '0.0.0.0'],
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['TLS_CERT_FILE', 'missing.pem'],
  ['LOG_LEVEL', 'trace'],
  ['RATE_LIMIT_MAX', '0'],
  ['DAILY_MODEL_CALL_LIMIT', '-1'],
  ['UPLOAD_BUDGET_MEGABYTES', '20'],
  ['UPLOAD_STALL_TIMEOUT_MS', '45s'],
  ['READER_TIMEOUT_MS', '85001'],
  ['DEED_READER', 'fake'],
  ['OCR_WORKER_COUNT', '1.5'],
  ['GEMINI_BASE_URL', 'gemini'],
  ['GEMINI_BASE_URL', 'http://gemini.example'],
];

for (const [variableName, value] of INVALID_VARIABLES) {
  test(`refuses ${variableName}=${value} by name`, () => {
    assertNamesVariable({ [variableName]: value }, variableName);
  });
}

test('requires GEMINI_API_KEY for the Gemini reader', () => {
  assertNamesVariable({ DEED_READER: 'gemini' }, 'GEMINI_API_KEY');
});

test('requires TLS_KEY_FILE with TLS_CERT_FILE', (t) => {
  assertNamesVariable({ TLS_CERT_FILE: writeCertificateFiles(t).TLS_CERT_FILE }, 'TLS_KEY_FILE');
});

test("refuses another certificate's key", (t) => {
  const environment = { ...writeCertificateFiles(t), TLS_KEY_FILE: writeCertificateFiles(t).TLS_KEY_FILE };

  assertNamesVariable(environment, 'TLS_CERT_FILE, TLS_KEY_FILE');
});
