import { buildDeedSummary } from '../models/deed/buildDeedSummary.js';
import { deedSummarySchema } from '../models/deed/summarySchema.js';
import { AnalysisError } from '../models/errorCodes.js';

const RETRIED_ERROR_CODES = ['invalid_reader_output', 'invalid_response'];

/** Uploads a deed, and resolves with its DeedSummary under unitStandards. Repeats the request once if it is invalid. */
export async function requestDeedSummary(deedAnalyzer, deedDocument, { unitStandards, signal, onUploadProgress }) {
  async function requestOnce() {
    onUploadProgress(0);
    const response = await deedAnalyzer.analyzeDeed(deedDocument, { signal, onUploadProgress });
    const { success: isValid, data: relaySummary } = deedSummarySchema.safeParse(response);
    if (!isValid) throw new AnalysisError('invalid_response', 'the response of /analyze fails deedSummarySchema');
    // The relay converted katha, bigha and kani by the default standards.
    return buildDeedSummary(relaySummary.transcript, unitStandards);
  }

  try {
    return await requestOnce();
  } catch (error) {
    if (signal.aborted || !RETRIED_ERROR_CODES.includes(error.errorCode)) throw error;
    return requestOnce();
  }
}
