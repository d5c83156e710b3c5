const CONNECTION_FAILURE = { icon: 'cloud-off-outline', tone: 'warning' };
const TIMEOUT_FAILURE = { icon: 'timer-sand-complete', tone: 'warning' };
const BUSY_FAILURE = { icon: 'clock-outline', tone: 'warning' };
const RELAY_FAILURE = { icon: 'alert-circle-outline', tone: 'error' };
const OUTPUT_FAILURE = { icon: 'help-circle-outline', tone: 'error' };
const PAGE_FAILURE = { icon: 'file-alert-outline', tone: 'error', shouldChangePages: true };

/** With shouldChangePages, the same pages would fail again, so changing them comes before Retry. */
export const APPEARANCE_BY_ERROR_CODE = {
  offline: { ...CONNECTION_FAILURE, icon: 'wifi-off' },
  relay_unreachable: CONNECTION_FAILURE,
  upload_stalled: CONNECTION_FAILURE,
  request_timeout: TIMEOUT_FAILURE,
  reader_timeout: TIMEOUT_FAILURE,
  relay_busy: BUSY_FAILURE,
  rate_limited: BUSY_FAILURE,
  internal_error: RELAY_FAILURE,
  provider_error: RELAY_FAILURE,
  invalid_request: RELAY_FAILURE,
  https_required: RELAY_FAILURE,
  relay_not_configured: RELAY_FAILURE,
  invalid_reader_output: OUTPUT_FAILURE,
  invalid_response: OUTPUT_FAILURE,
  upload_too_large: PAGE_FAILURE,
  too_many_pages: PAGE_FAILURE,
  unsupported_file_type: PAGE_FAILURE,
  file_corrupt: PAGE_FAILURE,
  file_missing: PAGE_FAILURE,
  provider_refused: { ...PAGE_FAILURE, icon: 'file-cancel-outline' },
  pdf_encrypted: { ...PAGE_FAILURE, icon: 'file-lock-outline' },
  unreadable_document: { ...PAGE_FAILURE, icon: 'text-box-search-outline' },
  multiple_deeds: { ...PAGE_FAILURE, icon: 'file-multiple-outline' },
};

export const STORAGE_FAILURE_APPEARANCE = { icon: 'content-save-alert-outline', tone: 'error' };
