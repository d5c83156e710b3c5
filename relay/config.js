import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import { BYTES_PER_MEGABYTE } from '../src/models/uploadLimits.js';
import { isLoopbackHost } from './isLoopbackHost.js';
import { MAX_BODY_BYTES } from './uploads/bodySize.js';

/** The app waits 90 s for a response. */
const MAX_TIMEOUT_MS = 85_000;

const MIN_UPLOAD_BUDGET_MEGABYTES = Math.ceil(MAX_BODY_BYTES / BYTES_PER_MEGABYTE);

/** Each worker loads its own models, so the default is bounded on a host with many cores. */
const DEFAULT_OCR_WORKER_COUNT = Math.min(availableParallelism(), 4);

export class ConfigError extends Error {
  name = 'ConfigError';
}

const positiveIntegerSchema = z.coerce.number().int().positive();

const proxyListSchema = z
  .string()
  .transform((text) => text.split(',').map((entry) => entry.trim()))
  .pipe(
    z.array(
      z
        .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected comma-separated IP addresses or CIDR ranges')
        .refine((entry) => !entry.endsWith('/0'), 'a /0 range would trust every client'),
    ),
  );

const providerUrlSchema = z
  .url({ abort: true })
  .refine(isEncryptedOrLoopbackUrl, 'expected an https URL, or an http URL on loopback');

const environmentSchema = z.object({
  HOST: z.union([z.ipv4(), z.ipv6(), z.literal('localhost')], 'expected an IP address').default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8787),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: proxyListSchema.default([]),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  RATE_LIMIT_MAX: positiveIntegerSchema.default(30),
  DAILY_MODEL_CALL_LIMIT: positiveIntegerSchema.default(1000),
  UPLOAD_BUDGET_MEGABYTES: positiveIntegerSchema.min(MIN_UPLOAD_BUDGET_MEGABYTES).default(48),
  // Longer than the app's 45 s, so that the user sees the app's own message about a stalled upload.
  UPLOAD_STALL_TIMEOUT_MS: positiveIntegerSchema.max(MAX_TIMEOUT_MS).default(50_000),
  READER_TIMEOUT_MS: positiveIntegerSchema.max(MAX_TIMEOUT_MS).default(MAX_TIMEOUT_MS),
  DEED_READER: z.enum(['ocr', 'gemini']).default('ocr'),
  OCR_WORKER_COUNT: positiveIntegerSchema.default(DEFAULT_OCR_WORKER_COUNT),
  GEMINI_API_KEY: z.string().optional(),
  GEMINI_MODEL: z.string().default('gemini-4-hydrogen'),
  GEMINI_BASE_URL: providerUrlSchema.default('https://generativelanguage.googleapis.com'),
});

function isEncryptedOrLoopbackUrl(url) {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || (protocol === 'http:' && isLoopbackHost(hostname));
}

/** A blank variable counts as unset. */
function parseVariables(environment) {
  const trimmedEntries = Object.entries(environment).map(([name, value]) => [name, value.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(trimmedEntries));
  if (error) throw new ConfigError(error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`).join('\n'));
  return data;
}

function readPemFile(variables, variableName) {
  if (!variables[variableName]) throw new ConfigError(`${variableName}: required to serve HTTPS`);
  try {
    return readFileSync(variables[variableName]);
  } catch (error) {
    throw new ConfigError(`${variableName}: ${error.message}`);
  }
}

/** createSecureContext compares the key with the certificate only when both use one algorithm, such as RSA. */
function assertKeyPair({ cert, key }) {
  createSecureContext({ cert, key });
  if (!new X509Certificate(cert).checkPrivateKey(createPrivateKey(key))) throw new Error('key algorithm mismatch');
}

function loadTlsOptions(variables) {
  if (!variables.TLS_CERT_FILE && !variables.TLS_KEY_FILE) return null;
  const tlsOptions = { cert: readPemFile(variables, 'TLS_CERT_FILE'), key: readPemFile(variables, 'TLS_KEY_FILE') };
  try {
    assertKeyPair(tlsOptions);
  } catch (error) {
    throw new ConfigError(`TLS_CERT_FILE, TLS_KEY_FILE: not a PEM certificate and its key (${error.message})`);
  }
  return tlsOptions;
}

/** Reads the relay's settings from environment variables. Throws a ConfigError that names each invalid one. */
export function loadConfig(environment) {
  const variables = parseVariables(environment);
  const tlsOptions = loadTlsOptions(variables);

  if (!isLoopbackHost(variables.HOST) && !tlsOptions && variables.TRUSTED_PROXIES.length === 0) {
    throw new ConfigError(
      `HOST: ${variables.HOST} is not loopback, so it needs TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES`,
    );
  }
  if (variables.DEED_READER === 'gemini' && !variables.GEMINI_API_KEY) {
    throw new ConfigError('GEMINI_API_KEY: required when DEED_READER is gemini');
  }

  return {
    host: variables.HOST,
    port: variables.PORT,
    tlsOptions,
    trustedProxies: variables.TRUSTED_PROXIES,
    logLevel: variables.LOG_LEVEL,
    rateLimitMax: variables.RATE_LIMIT_MAX,
    dailyModelCallLimit: variables.DAILY_MODEL_CALL_LIMIT,
    uploadBudgetMegabytes: variables.UPLOAD_BUDGET_MEGABYTES,
    uploadStallTimeoutMs: variables.UPLOAD_STALL_TIMEOUT_MS,
    readerTimeoutMs: variables.READER_TIMEOUT_MS,
    readerName: variables.DEED_READER,
    ocr: { workerCount: variables.OCR_WORKER_COUNT },
    gemini: { apiKey: variables.GEMINI_API_KEY, model: variables.GEMINI_MODEL, baseUrl: variables.GEMINI_BASE_URL },
  };
}
