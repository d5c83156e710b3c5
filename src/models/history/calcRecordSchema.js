import { z } from 'zod';
import { unitStandardsSchema } from '../areaUnits.js';

export const CALCULATION_KINDS = ['area', 'convert', 'anaGanda'];

const OUTPUT_NAMES = ['sqft', 'decimal', 'katha', 'bigha', 'acre', 'shareFraction'];

/** outputs keep full precision. owners is present only for a holding shared among several owners. */
export const calcRecordSchema = z.strictObject({
  id: z.string().min(1),
  kind: z.enum(CALCULATION_KINDS),
  label: z.string(),
  createdAt: z.iso.datetime(),
  inputs: z.record(z.string(), z.union([z.number(), z.string()])),
  outputs: z.partialRecord(z.enum(OUTPUT_NAMES), z.number()),
  unitStandards: unitStandardsSchema,
  owners: z.array(z.object({ name: z.string(), tilCount: z.number().int().positive() })).optional(),
});
