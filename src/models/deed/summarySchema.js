import { z } from 'zod';
import { SURVEY_SERIES } from './parsing/surveySeries.js';
import { termSchema, transcriptSchema } from './transcriptSchema.js';

export const NOT_A_DEED = 'not_a_deed';

export const DEED_CATEGORIES = [
  'sale',
  'heba',
  'gift',
  'exchange',
  'partition',
  'sale_agreement',
  'power_of_attorney',
  'mortgage',
  'will',
  'release',
  'correction',
  'lease',
  'other',
];

export const FINDING_CODES = [
  'ownership_not_transferred',
  'area_words_mismatch',
  'price_words_mismatch',
  'area_total_mismatch',
  'area_exceeds_dag',
  'government_khatian',
  'schedule_missing',
  'pages_missing',
  'deed_number_missing',
  'unnamed_parties',
  'signed_by_attorney',
  'regional_unit',
];

const partySchema = z.object({ name: z.string(), relation: z.string().nullable(), address: z.string().nullable() });

const landItemSchema = z.object({
  mouza: z.string().nullable(),
  jlNo: z.string().nullable(),
  dagNumbers: z.array(z.string()),
  khatians: z.array(z.object({ series: z.enum([...SURVEY_SERIES, 'other']), number: z.string() })),
  amountDecimal: z.number().nonnegative().nullable(),
  amountText: z.string(),
});

/** A field path addresses the transcript, as in 'lands.0.transferredArea'. */
const findingSchema = z.object({
  code: z.enum(FINDING_CODES),
  severity: z.enum(['warning', 'info']),
  fieldPaths: z.array(z.string()),
});

const summarySegmentSchema = z.object({
  text: z.string(),
  fieldPath: z.string().nullable(),
  term: z.string().nullable(),
});

/** The response of POST /analyze, and the stored result of an analysis. */
export const deedSummarySchema = z.object({
  deedType: z.string(),
  deedCategory: z.enum(DEED_CATEGORIES).nullable(),
  deedNumber: z.string().nullable(),
  deedDate: z.string().nullable(),
  registryOffice: z.string().nullable(),
  donors: z.array(partySchema),
  recipients: z.array(partySchema),
  lands: z.array(landItemSchema),
  considerationTaka: z.number().nonnegative().nullable(),
  summaryBn: z.string(),
  summarySegments: z.array(summarySegmentSchema),
  terms: z.array(termSchema),
  confidence: z.enum(['high', 'medium', 'low']),
  findings: z.array(findingSchema),
  transcript: transcriptSchema,
});
