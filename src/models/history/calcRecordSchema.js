import { z } from 'zod';
import { PRIMARY_AREA_UNITS, unitStandardsSchema } from '../areaUnits.js';
import { conversionInputsSchema } from '../calculations/conversion.js';
import { plotInputsSchema } from '../plot/plotCalculation.js';
import { ownersSchema, shareInputsSchema } from '../shares/shareCalculation.js';

/**
 * What a calculator computes. A CalcRecord is a Calculation with an id, a label and createdAt.
 * @typedef {object} Calculation
 * @property {'area' | 'convert' | 'anaGanda'} kind
 * @property {Record<string, number | string>} inputs
 * @property {Record<string, number>} outputs At full precision.
 * @property {{ kathaSqft: number, kaniDecimal: number }} unitStandards
 * @property {{ name: string, tilCount: number }[]} [owners] Only for a holding shared among several owners.
 */

export const CALCULATION_KINDS = ['area', 'convert', 'anaGanda'];

const areaOutputsSchema = z.strictObject(
  Object.fromEntries(PRIMARY_AREA_UNITS.map((unit) => [unit, z.number().positive()])),
);

const baseSchema = z.strictObject({
  id: z.string().min(1),
  label: z.string(),
  createdAt: z.iso.datetime(),
  unitStandards: unitStandardsSchema,
});

export const calcRecordSchema = z.discriminatedUnion('kind', [
  baseSchema.extend({ kind: z.literal('area'), inputs: plotInputsSchema, outputs: areaOutputsSchema }),
  baseSchema.extend({ kind: z.literal('convert'), inputs: conversionInputsSchema, outputs: areaOutputsSchema }),
  baseSchema
    .extend({
      kind: z.literal('anaGanda'),
      inputs: shareInputsSchema,
      outputs: areaOutputsSchema.partial().extend({ shareFraction: z.number().positive() }),
      owners: ownersSchema.optional(),
    })
    .refine(({ inputs, owners }) => inputs.mode !== 'owners' || owners, 'inputs.mode owners requires owners')
    .refine(
      ({ inputs, outputs }) => !inputs.wholeDecimal || PRIMARY_AREA_UNITS.every((unit) => unit in outputs),
      'inputs.wholeDecimal requires every area in outputs',
    ),
]);
