import { z } from 'zod';
import { unitStandardsSchema } from '../areaUnits.js';
import { claimSchema } from '../claim/claimSchema.js';
import { deedSummarySchema } from '../deed/summarySchema.js';
import { transcriptSchema } from '../deed/transcriptSchema.js';

/**
 * title is empty until the user sets one; the displayed title then follows the result. filePaths are relative to the
 * analysis's own directory. result.transcript holds the user's corrections, and originalTranscript the reading.
 */
export const analysisSchema = z.strictObject({
  id: z.string().min(1),
  title: z.string(),
  status: z.enum(['draft', 'processing', 'done', 'failed']),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  sourceType: z.enum(['photos', 'pdf']),
  filePaths: z.array(z.string()),
  pageCount: z.number().int().nonnegative(),
  result: deedSummarySchema.nullable(),
  errorCode: z.string().nullable(),
  originalTranscript: transcriptSchema.nullable(),
  claim: claimSchema.nullable(),
  unitStandards: unitStandardsSchema,
});

export function createDraftAnalysis({ id, createdAt, sourceType, unitStandards }) {
  return {
    id,
    title: '',
    status: 'draft',
    createdAt,
    updatedAt: createdAt,
    sourceType,
    filePaths: [],
    pageCount: 0,
    result: null,
    errorCode: null,
    originalTranscript: null,
    claim: null,
    unitStandards,
  };
}
