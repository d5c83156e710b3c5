import axios from 'axios';
import { AnalysisError, RELAY_ERROR_CODES } from '../models/errorCodes.js';
import { relayInfoSchema } from '../models/relayInfo.js';

const INFO_TIMEOUT = { errorCode: 'relay_unreachable', timeoutMs: 20_000 };
const UPLOAD_STALL_TIMEOUT = { errorCode: 'upload_stalled', timeoutMs: 45_000 };
const RESPONSE_TIMEOUT = { errorCode: 'request_timeout', timeoutMs: 90_000 };

/** Matches "https://relay.example.org" and "http://127.0.0.1:8787", but not "http://relay.example.org". */
const SECURE_URL_PATTERN = /^(https:\/\/[^/\s]+|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?)(\/\S*)?$/;

// The user's own file name can identify them, so it is never sent.
const FILE_METADATA_BY_SOURCE_TYPE = {
  photos: { name: 'page.jpg', type: 'image/jpeg' },
  pdf: { name: 'document.pdf', type: 'application/pdf' },
};

// A proxy in front of the relay responds without an errorCode.
const ERROR_CODE_BY_PROXY_STATUS = {
  413: 'upload_too_large',
  429: 'rate_limited',
  503: 'relay_busy',
  504: 'reader_timeout',
};

function getResponseErrorCode({ status, data }) {
  if (RELAY_ERROR_CODES.includes(data?.errorCode)) return data.errorCode;
  return ERROR_CODE_BY_PROXY_STATUS[status] ?? (status < 500 ? 'invalid_request' : 'internal_error');
}

function convertRequestError({ response, code }) {
  if (!response) return new AnalysisError('relay_unreachable', `the request failed with code ${code}`);
  return new AnalysisError(getResponseErrorCode(response), `the relay responded with status ${response.status}`);
}

/** Android applies axios's own timeout to the whole call, which would end a slow but steady upload. */
function startRequestTimer(firstTimeout) {
  const controller = new AbortController();
  let timer;
  // React Native's AbortSignal carries no reason.
  let timeoutError = null;

  const stopTimer = () => clearTimeout(timer);

  function restartTimer({ errorCode, timeoutMs }) {
    stopTimer();
    timer = setTimeout(() => {
      timeoutError = new AnalysisError(errorCode, `the request made no progress for timeoutMs ${timeoutMs}`);
      controller.abort();
    }, timeoutMs);
  }

  restartTimer(firstTimeout);
  return { signal: controller.signal, restartTimer, stopTimer, getTimeoutError: () => timeoutError };
}

/**
 * The DeedAnalyzer that calls the relay. Both methods reject with an AnalysisError.
 * createFilePart turns { uri, name, type } into a FormData value; React Native's FormData takes that object itself.
 */
export function createRelayClient({ relayUrl = '', createFilePart = (file) => file }) {
  // Expo's global fetch rejects { uri } parts and reports no upload progress.
  const httpClient = axios.create({ baseURL: relayUrl, adapter: 'xhr', withCredentials: false });

  async function sendRequest({ signal, ...request }, timer) {
    try {
      const response = await httpClient.request({ ...request, signal: AbortSignal.any([signal, timer.signal]) });
      return response.data;
    } catch (error) {
      throw timer.getTimeoutError() ?? convertRequestError(error);
    } finally {
      timer.stopTimer();
    }
  }

  function assertSecureUrl() {
    if (!SECURE_URL_PATTERN.test(relayUrl)) {
      throw new AnalysisError('relay_not_configured', `relayUrl "${relayUrl}" is neither HTTPS nor loopback`);
    }
  }

  /** Resolves with the validated response of GET /info. */
  async function getInfo({ signal }) {
    assertSecureUrl();
    const body = await sendRequest({ url: '/info', signal }, startRequestTimer(INFO_TIMEOUT));
    const { success: isValid, data: relayInfo } = relayInfoSchema.safeParse(body);
    if (!isValid) throw new AnalysisError('relay_unreachable', 'the response of /info fails relayInfoSchema');
    return relayInfo;
  }

  /** Resolves with the body of POST /analyze, which the caller validates. */
  async function analyzeDeed({ sourceType, fileUris }, { signal, onUploadProgress }) {
    assertSecureUrl();
    const data = new FormData();
    data.append('sourceType', sourceType);
    for (const uri of fileUris) {
      data.append('files', await createFilePart({ uri, ...FILE_METADATA_BY_SOURCE_TYPE[sourceType] }));
    }
    const timer = startRequestTimer(UPLOAD_STALL_TIMEOUT);

    function trackUpload({ progress: sentFraction = 0 }) {
      timer.restartTimer(sentFraction < 1 ? UPLOAD_STALL_TIMEOUT : RESPONSE_TIMEOUT);
      onUploadProgress(sentFraction);
    }

    return sendRequest({ method: 'post', url: '/analyze', data, signal, onUploadProgress: trackUpload }, timer);
  }

  return { getInfo, analyzeDeed };
}
