import { ApiError, FinishReason, GoogleGenAI } from '@google/genai';
import { AnalysisError } from '../../../src/models/errorCodes.js';
import { createGenerationRequest } from './createGenerationRequest.js';
import { parseModelOutput } from './parseModelOutput.js';

/** retentionDays is how long the paid tier keeps its abuse logs. */
const READER_INFO = { reader: 'gemini', supportsHandwriting: true, provider: { name: 'Google', retentionDays: 55 } };

/** A call in flight only waits on the network. The upload budget bounds its memory. */
const MAX_CONCURRENT_READ_COUNT = 100;

const OVERLOAD_STATUS_CODES = [429, 503];
const OVERLOAD_RETRY_AFTER_SECONDS = 60;

const REFUSAL_FINISH_REASONS = [
  FinishReason.SAFETY,
  FinishReason.RECITATION,
  FinishReason.LANGUAGE,
  FinishReason.BLOCKLIST,
  FinishReason.PROHIBITED_CONTENT,
  FinishReason.SPII,
];

/**
 * A redirect would send the deed and the key to another host. With `window: null` as well, fetch keeps no second copy
 * of the body for resending it.
 */
function fetchWithoutRedirects(url, options) {
  return fetch(url, { ...options, redirect: 'error', window: null });
}

/** The SDK's message quotes the provider's response, so it is never passed on. */
function throwProviderError(cause) {
  if (!(cause instanceof ApiError)) {
    throw new AnalysisError('provider_error', `the request to Gemini failed with ${cause.cause?.code ?? cause.name}`, {
      cause,
    });
  }
  const message = `Gemini responded with status ${cause.status}`;
  if (OVERLOAD_STATUS_CODES.includes(cause.status)) {
    throw new AnalysisError('relay_busy', message, { cause, retryAfterSeconds: OVERLOAD_RETRY_AFTER_SECONDS });
  }
  throw new AnalysisError('provider_error', message, { cause });
}

/** The SDK resolves normally for a blocked or truncated response. */
function getCompleteText(response) {
  const blockReason = response.promptFeedback?.blockReason;
  if (blockReason) throw new AnalysisError('provider_refused', `Gemini refused with blockReason ${blockReason}`);

  const finishReason = response.candidates?.[0]?.finishReason;
  if (finishReason === FinishReason.STOP) return response.text;
  const errorCode = REFUSAL_FINISH_REASONS.includes(finishReason) ? 'provider_refused' : 'invalid_reader_output';
  throw new AnalysisError(errorCode, `Gemini stopped with finishReason ${finishReason}`);
}

/** Reads printed and handwritten deeds with one model call each. It never retries. */
export function createGeminiReader({ apiKey, model, baseUrl }) {
  // Every option that selects a backend is explicit, so that the SDK's environment variables cannot redirect a deed.
  const client = new GoogleGenAI({ apiKey, enterprise: false, httpOptions: { baseUrl, fetch: fetchWithoutRedirects } });

  async function readDeed(deedDocument, { signal }) {
    const request = createGenerationRequest(deedDocument, { model, signal });
    const response = await client.models.generateContent(request).catch(throwProviderError);
    return parseModelOutput(getCompleteText(response), deedDocument.pageCount);
  }

  return { info: READER_INFO, maxConcurrentReadCount: MAX_CONCURRENT_READ_COUNT, readDeed, close: async () => {} };
}
