import { AnalysisError } from '../models/errorCodes.js';
import { sumValues } from '../models/sumValues.js';
import { ignoreStorageError } from './ignoreStorageError.js';
import { requestDeedSummary } from './requestDeedSummary.js';
import { StorageError } from './StorageError.js';

// Android reports every failed connection alike, so only the network's state tells that the phone is offline.
const CONNECTION_ERROR_CODES = ['relay_unreachable', 'upload_stalled', 'request_timeout'];

/**
 * @typedef {{ type: 'done' | 'cancelled' }
 *   | { type: 'consent_required', provider: object }
 *   | { type: 'failed', errorCode: string, relayInfo: object | null }} Outcome
 */
const CANCELLED_OUTCOME = { type: 'cancelled' };

function isConsentRequired(provider, consentedProvider) {
  if (provider === null) return false;
  return provider.name !== consentedProvider?.name || provider.retentionDays !== consentedProvider.retentionDays;
}

/** Takes an analysis through its statuses. No outcome changes its pages. */
export function createAnalysisRunner({ adapters, draftEditor, historyRepository, settingsRepository }) {
  const { deedAnalyzer, fileStore, network } = adapters;
  const runById = new Map();

  function abortRun(analysisId) {
    runById.get(analysisId).controller.abort();
    runById.delete(analysisId);
  }

  historyRepository.subscribe(() => {
    for (const analysisId of runById.keys()) {
      if (!historyRepository.getRecord(analysisId)) abortRun(analysisId);
    }
  });

  // If this write fails, the analysis stays `processing`, which the next startup turns into a draft.
  function endProcessing(analysisId, changes) {
    ignoreStorageError(() => historyRepository.updateAnalysis(analysisId, changes));
  }

  const returnToDraft = (analysisId) => endProcessing(analysisId, { status: 'draft', errorCode: null });

  function getTotalByteCount({ id, filePaths }) {
    const byteCounts = filePaths.map((filePath) => fileStore.getFileSize(id, filePath));
    if (byteCounts.includes(null)) {
      throw new AnalysisError('file_missing', `the file at index ${byteCounts.indexOf(null)} does not exist`);
    }
    return sumValues(byteCounts);
  }

  async function readDeed(run) {
    const { analysisId, onProgress } = run;
    const { signal } = run.controller;

    await draftEditor.waitUntilIdle();
    if (signal.aborted) return CANCELLED_OUTCOME;
    const analysis = historyRepository.updateAnalysis(analysisId, { status: 'processing', errorCode: null });
    const totalByteCount = getTotalByteCount(analysis);
    if (await network.isOffline()) throw new AnalysisError('offline', 'the phone has no network');

    run.relayInfo = await deedAnalyzer.getInfo({ signal });
    if (signal.aborted) return CANCELLED_OUTCOME;
    const { provider } = run.relayInfo;
    if (isConsentRequired(provider, settingsRepository.getSettings().consentedProvider)) {
      returnToDraft(analysisId);
      return { type: 'consent_required', provider };
    }

    function reportProgress(sentFraction) {
      if (!signal.aborted) onProgress({ sentFraction, totalByteCount });
    }

    const fileUris = analysis.filePaths.map((filePath) => fileStore.getFileUri(analysisId, filePath));
    const result = await requestDeedSummary(
      deedAnalyzer,
      { sourceType: analysis.sourceType, fileUris },
      { unitStandards: analysis.unitStandards, signal, onUploadProgress: reportProgress },
    );
    if (signal.aborted) return CANCELLED_OUTCOME;
    historyRepository.updateAnalysis(analysisId, { status: 'done', result, originalTranscript: result.transcript });
    return { type: 'done' };
  }

  async function recordFailure({ analysisId, controller, relayInfo }, error) {
    const isOffline = CONNECTION_ERROR_CODES.includes(error.errorCode) && (await network.isOffline());
    if (controller.signal.aborted) return CANCELLED_OUTCOME;

    if (error instanceof AnalysisError) {
      const errorCode = isOffline ? 'offline' : error.errorCode;
      endProcessing(analysisId, { status: errorCode === 'offline' ? 'draft' : 'failed', errorCode });
      return { type: 'failed', errorCode, relayInfo };
    }
    returnToDraft(analysisId);
    if (error instanceof StorageError) return { type: 'failed', errorCode: error.errorCode, relayInfo };
    throw error;
  }

  /**
   * Analyses a draft or a failed analysis. A second call during the run joins it.
   * onProgress receives { sentFraction, totalByteCount } once the upload has begun.
   * @returns {Promise<Outcome>} errorCode is that of an AnalysisError or a StorageError.
   */
  async function startAnalysis(analysisId, { onProgress = () => {} } = {}) {
    if (runById.has(analysisId)) return runById.get(analysisId).outcomePromise;
    const analysis = historyRepository.getRecord(analysisId);
    if (!analysis) return CANCELLED_OUTCOME;
    if (analysis.status === 'done') return { type: 'done' };

    const run = { analysisId, onProgress, controller: new AbortController(), relayInfo: null };
    runById.set(analysisId, run);
    run.outcomePromise = readDeed(run)
      .catch((error) => recordFailure(run, error))
      .finally(() => {
        // After Cancel, a later run may hold this id.
        if (runById.get(analysisId) === run) runById.delete(analysisId);
      });
    return run.outcomePromise;
  }

  /** Aborts the request and returns the analysis to draft. Does nothing once the run has ended. */
  function cancelAnalysis(analysisId) {
    if (!runById.has(analysisId)) return;
    abortRun(analysisId);
    if (historyRepository.getRecord(analysisId).status === 'processing') returnToDraft(analysisId);
  }

  /** Runs at startup, when no request is in flight. */
  function recoverAnalyses() {
    for (const { id, overview } of historyRepository.listEntries()) {
      if (overview.status === 'processing') returnToDraft(id);
    }
  }

  return { startAnalysis, cancelAnalysis, recoverAnalyses };
}
