import { z } from 'zod';

const pageFractionSchema = z.number().min(0).max(1);

/** Fractions of the page as uploaded. */
const boundingBoxSchema = z.object({
  x: pageFractionSchema,
  y: pageFractionSchema,
  width: pageFractionSchema,
  height: pageFractionSchema,
});

/** One value as written in the deed. pageNumber is null for a value that the user filled in. */
export const fieldSchema = z.object({
  text: z.string(),
  pageNumber: z.number().int().min(1).nullable(),
  extractionStatus: z.enum(['clear', 'uncertain', 'illegible', 'user_confirmed']),
  boundingBox: boundingBoxSchema.nullable(),
});

const optionalFieldSchema = fieldSchema.nullable();

/**
 * An entry's index in the original transcript, or null for an entry that the user added. Only corrections set it,
 * when they add to or remove from the entry's list. Without it, the entry is at its original index.
 */
const originalIndexSchema = z.number().int().min(0).nullable().optional();

const partySchema = z.object({
  name: fieldSchema,
  relation: optionalFieldSchema,
  address: optionalFieldSchema,
  share: optionalFieldSchema,
  originalIndex: originalIndexSchema,
});

/** A dag or khatian. surveyLabel is as written (আর.এস, সাবেক), or empty where the deed names no survey. */
const surveyNumberSchema = z.object({
  surveyLabel: z.string(),
  number: fieldSchema,
  originalIndex: originalIndexSchema,
});

const landSchema = z.object({
  district: optionalFieldSchema,
  upazila: optionalFieldSchema,
  mouza: optionalFieldSchema,
  jlNo: optionalFieldSchema,
  landClass: optionalFieldSchema,
  dagArea: optionalFieldSchema,
  transferredArea: optionalFieldSchema,
  boundaries: optionalFieldSchema,
  allottee: optionalFieldSchema,
  dags: z.array(surveyNumberSchema),
  khatians: z.array(surveyNumberSchema),
  originalIndex: originalIndexSchema,
});

export const termSchema = z.object({ term: z.string(), meaningBn: z.string() });

/** What a reader reports: what is written and where. A value absent from the deed is null. */
export const transcriptSchema = z.object({
  documentKind: z.enum(['deed', 'khatian', 'other', 'multiple_deeds', 'unreadable']),
  pageCount: z.number().int().min(1),
  isCertifiedCopy: z.boolean(),
  hasSchedule: z.boolean(),
  deedType: optionalFieldSchema,
  deedNumber: optionalFieldSchema,
  deedDate: optionalFieldSchema,
  registryOffice: optionalFieldSchema,
  consideration: optionalFieldSchema,
  advancePayment: optionalFieldSchema,
  statedTotalArea: optionalFieldSchema,
  statedSheetCount: optionalFieldSchema,
  attorney: optionalFieldSchema,
  donors: z.array(partySchema),
  recipients: z.array(partySchema),
  lands: z.array(landSchema),
  priorDeeds: z.array(z.object({ deedNumber: optionalFieldSchema, deedDate: optionalFieldSchema })),
  clauses: z.array(z.object({ quote: fieldSchema, meaningBn: z.string() })),
  terms: z.array(termSchema),
});

export function createEmptyTranscript(documentKind, pageCount) {
  return {
    documentKind,
    pageCount,
    isCertifiedCopy: false,
    hasSchedule: false,
    deedType: null,
    deedNumber: null,
    deedDate: null,
    registryOffice: null,
    consideration: null,
    advancePayment: null,
    statedTotalArea: null,
    statedSheetCount: null,
    attorney: null,
    donors: [],
    recipients: [],
    lands: [],
    priorDeeds: [],
    clauses: [],
    terms: [],
  };
}

export function createEmptyLand() {
  return {
    district: null,
    upazila: null,
    mouza: null,
    jlNo: null,
    landClass: null,
    dagArea: null,
    transferredArea: null,
    boundaries: null,
    allottee: null,
    dags: [],
    khatians: [],
  };
}
