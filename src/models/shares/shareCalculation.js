import { z } from 'zod';
import { createAreaOutputs } from '../calculations/createAreaOutputs.js';
import { sumValues } from '../sumValues.js';
import { convertShareToTil, MAX_VALUE_BY_SHARE_UNIT, SHARE_UNITS, TIL_PER_WHOLE } from './shareUnits.js';

/** single: one ana-ganda share into land. owners: several shares. reverse: another notation into ana-ganda. */
export const SHARE_MODES = ['single', 'owners', 'reverse'];

const positiveNumberSchema = z.number().positive();
const shareShape = Object.fromEntries(
  SHARE_UNITS.map((unit) => [unit, z.int().min(0).max(MAX_VALUE_BY_SHARE_UNIT[unit])]),
);
const reverseSchema = z.strictObject({ mode: z.literal('reverse'), wholeDecimal: positiveNumberSchema.optional() });

export const shareInputsSchema = z.union([
  z.strictObject({ mode: z.literal('single'), wholeDecimal: positiveNumberSchema, ...shareShape }),
  z.strictObject({ mode: z.literal('owners'), wholeDecimal: positiveNumberSchema }),
  reverseSchema.extend({
    notation: z.literal('area'),
    wholeDecimal: positiveNumberSchema,
    partDecimal: positiveNumberSchema,
  }),
  reverseSchema.extend({
    notation: z.literal('fraction'),
    numerator: positiveNumberSchema,
    denominator: positiveNumberSchema,
  }),
  reverseSchema.extend({ notation: z.literal('proportion'), proportion: positiveNumberSchema }),
]);

export const ownersSchema = z.array(z.strictObject({ name: z.string(), tilCount: z.int().positive() })).min(1);

/** Returns [dividend, divisor], so that an area is divided only once, after the multiplication. */
function getShareRatio(inputs, owners) {
  if (inputs.mode === 'single') return [convertShareToTil(inputs), TIL_PER_WHOLE];
  if (inputs.mode === 'owners') return [sumValues(owners.map((owner) => owner.tilCount)), TIL_PER_WHOLE];
  if (inputs.notation === 'area') return [inputs.partDecimal, inputs.wholeDecimal];
  if (inputs.notation === 'fraction') return [inputs.numerator, inputs.denominator];
  return [inputs.proportion, 1];
}

/**
 * owners is given in the owners mode only. Without inputs.wholeDecimal, the only output is shareFraction.
 * @returns {Calculation}
 */
export function createShareCalculation(inputs, unitStandards, owners) {
  const [dividend, divisor] = getShareRatio(inputs, owners);
  const areaOutputs = inputs.wholeDecimal
    ? createAreaOutputs((dividend * inputs.wholeDecimal) / divisor, 'decimal', unitStandards)
    : {};
  const outputs = { shareFraction: dividend / divisor, ...areaOutputs };
  return { kind: 'anaGanda', inputs, outputs, unitStandards, ...(owners && { owners }) };
}
