import { DEFAULT_UNIT_STANDARDS } from '../../src/models/areaUnits.js';
import { buildDeedSummary } from '../../src/models/deed/buildDeedSummary.js';
import { createDraftAnalysis } from '../../src/models/history/analysisSchema.js';

const CREATED_AT = '2026-01-01T06:00:00.000Z';

export function buildCalcRecord(overrides = {}) {
  return {
    id: 'calculation-1',
    kind: 'convert',
    label: 'বিলের জমি',
    createdAt: CREATED_AT,
    inputs: { amount: 33, unit: 'decimal', source: 'typed' },
    outputs: { sqft: 14374.8, decimal: 33, katha: 19.965, bigha: 0.99825, acre: 0.33 },
    unitStandards: DEFAULT_UNIT_STANDARDS,
    ...overrides,
  };
}

export function buildDraft(overrides = {}) {
  const unitStandards = DEFAULT_UNIT_STANDARDS;
  const draft = createDraftAnalysis({ id: 'analysis-1', createdAt: CREATED_AT, sourceType: 'photos', unitStandards });
  return { ...draft, filePaths: ['page-1.jpg'], pageCount: 1, ...overrides };
}

export function buildDoneAnalysis(transcript, overrides = {}) {
  const result = buildDeedSummary(transcript, DEFAULT_UNIT_STANDARDS);
  return buildDraft({ status: 'done', result, originalTranscript: result.transcript, ...overrides });
}
