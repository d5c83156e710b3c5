import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { describe, test } from 'node:test';
import { loadConfig } from '../../../relay/config.js';
import { writeCertificateFiles } from '../support/writeCertificateFiles.js';

/** Asserts that loadConfig throws a ConfigError that begins with variableName. */
function assertConfigError(environment, variableName) {
  assert.throws(
    () => loadConfig(environment),
    (error) => error.name === 'ConfigError' && error.message.startsWith(`${variableName}: `),
  );
}

describe('loadConfig', () => {
  const DEFAULT_SETTINGS = {
    readerName: 'ocr',
    host: '127.0.0.1',
    port: 8787,
    rateLimitMax: 30,
    dailyModelCallLimit: 1000,
    uploadBudgetMegabytes: 48,
    uploadStallTimeoutMs: 50_000,
    readerTimeoutMs: 85_000,
  };

  for (const [settingName, expectedValue] of Object.entries(DEFAULT_SETTINGS)) {
    test(`defaults ${settingName} to ${expectedValue}`, () => {
      assert.equal(loadConfig({})[settingName], expectedValue);
    });
  }

  test('treats a blank variable as unset', () => {
    assert.equal(loadConfig({ PORT: ' ' }).port, 8787);
  });

  test('accepts a public host behind a list of trusted proxies', () => {
    const config = loadConfig({ HOST: '0.0.0.0', TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

    assert.deepEqual(config.trustedProxies, ['10.0.0.0/8', '::1']);
  });

  test('accepts a public host with a certificate', (testContext) => {
    assert.equal(loadConfig({ HOST: '0.0.0.0', ...writeCertificateFiles(testContext) }).host, '0.0.0.0');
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
      assertConfigError({ [variableName]: value }, variableName);
    });
  }

  test('requires GEMINI_API_KEY for the Gemini reader', () => {
    assertConfigError({ DEED_READER: 'gemini' }, 'GEMINI_API_KEY');
  });

  test('requires TLS_KEY_FILE with TLS_CERT_FILE', (testContext) => {
    assertConfigError({ TLS_CERT_FILE: writeCertificateFiles(testContext).TLS_CERT_FILE }, 'TLS_KEY_FILE');
  });

  const KEY_OPTIONS_BY_ALGORITHM = { rsa: { modulusLength: 1024 }, ec: { namedCurve: 'P-256' } };

  for (const [algorithm, keyOptions] of Object.entries(KEY_OPTIONS_BY_ALGORITHM)) {
    test(`refuses an ${algorithm} key that does not match the certificate`, (testContext) => {
      const keyPem = generateKeyPairSync(algorithm, keyOptions).privateKey.export({ type: 'pkcs8', format: 'pem' });

      assertConfigError(writeCertificateFiles(testContext, { keyPem }), 'TLS_CERT_FILE, TLS_KEY_FILE');
    });
  }
});
