import { DEFAULT_UNIT_STANDARDS } from '../../src/models/areaUnits.js';
import { buildDeedSummary } from '../../src/models/deed/buildDeedSummary.js';
import { createEmptyTranscript } from '../../src/models/deed/transcriptSchema.js';
import { AnalysisError } from '../../src/models/errorCodes.js';
import { SAMPLE_TRANSCRIPTS } from '../samples/sampleTranscripts.js';

const RELAY_INFO_BY_READER = {
  ocr: { reader: 'ocr', supportsHandwriting: false, provider: null },
  gemini: { reader: 'gemini', supportsHandwriting: true, provider: { name: 'Google', retentionDays: 55 } },
};

// A delayed analysis takes 30 seconds in all.
const INFO_DELAY_MS = 4000;
const UPLOAD_STEP_COUNT = 10;
const UPLOAD_STEP_DELAY_MS = 1000;
const READING_DELAY_MS = 16_000;

const waitMs = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

function createResponse(responseName) {
  switch (responseName) {
    case 'deed':
    case 'delayed':
      return buildDeedSummary(SAMPLE_TRANSCRIPTS.complete, DEFAULT_UNIT_STANDARDS);
    case 'not_a_deed':
      return buildDeedSummary(createEmptyTranscript('other', 1), DEFAULT_UNIT_STANDARDS);
    case 'malformed':
      return '{"deedType": ';
    default:
      throw new AnalysisError(responseName, `responseName is ${responseName}`);
  }
}

/**
 * A DeedAnalyzer that needs no network. responseName is deed, not_a_deed, malformed, delayed or an error code.
 * It ignores the abort signal, so a delayed response also arrives after Cancel.
 */
export function createFakeAnalyzer({ responseName = 'deed', reader = 'ocr' } = {}) {
  const isDelayed = responseName === 'delayed';

  async function getInfo() {
    if (isDelayed) await waitMs(INFO_DELAY_MS);
    if (responseName === 'relay_unreachable') throw new AnalysisError(responseName, `responseName is ${responseName}`);
    return RELAY_INFO_BY_READER[reader];
  }

  async function analyzeDeed(deedDocument, { onUploadProgress }) {
    for (let stepNumber = 1; stepNumber <= UPLOAD_STEP_COUNT; stepNumber += 1) {
      if (isDelayed) await waitMs(UPLOAD_STEP_DELAY_MS);
      onUploadProgress(stepNumber / UPLOAD_STEP_COUNT);
    }
    if (isDelayed) await waitMs(READING_DELAY_MS);
    return createResponse(responseName);
  }

  return { getInfo, analyzeDeed };
}
