export const HTTP_STATUS_BY_RELAY_ERROR_CODE = {
  invalid_request: 400,
  https_required: 403,
  upload_too_large: 413,
  too_many_pages: 413,
  unsupported_file_type: 415,
  pdf_encrypted: 422,
  file_corrupt: 422,
  unreadable_document: 422,
  multiple_deeds: 422,
  provider_refused: 422,
  rate_limited: 429,
  internal_error: 500,
  invalid_reader_output: 502,
  provider_error: 502,
  relay_busy: 503,
  reader_timeout: 504,
};

export const RELAY_ERROR_CODES = Object.keys(HTTP_STATUS_BY_RELAY_ERROR_CODE);

const APP_ERROR_CODES = [
  'offline',
  'request_timeout',
  'upload_stalled',
  'relay_unreachable',
  'relay_not_configured',
  'invalid_response',
  'file_missing',
];

export const ANALYSIS_ERROR_CODES = [...RELAY_ERROR_CODES, ...APP_ERROR_CODES];

/** A failure with one of ANALYSIS_ERROR_CODES. The message never holds a file name or text from a deed. */
export class AnalysisError extends Error {
  constructor(errorCode, message, { retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.name = 'AnalysisError';
    this.errorCode = errorCode;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
