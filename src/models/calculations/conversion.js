import { z } from 'zod';
import { AREA_UNITS } from '../areaUnits.js';
import { formatNumberInput } from '../numberInput.js';
import { formatMeasurement } from '../numerals.js';
import { createAreaOutputs } from './createAreaOutputs.js';

const DEED_AMOUNT_DECIMAL_PLACE_COUNT = 6;

export const conversionInputsSchema = z.strictObject({
  amount: z.number().positive(),
  unit: z.enum(AREA_UNITS),
  source: z.enum(['typed', 'deed', 'uncertainDeed']),
});

/** @returns {Calculation} */
export function createConversion(inputs, unitStandards) {
  const outputs = createAreaOutputs(inputs.amount, inputs.unit, unitStandards);
  return { kind: 'convert', inputs, outputs, unitStandards };
}

export function createDeedConversionInputs({ amountDecimal, isUncertain }) {
  return { amount: amountDecimal, unit: 'decimal', source: isUncertain ? 'uncertainDeed' : 'deed' };
}

export function isConversionUncertain(inputs) {
  return inputs.source === 'uncertainDeed';
}

/** Returns the unit of the one result that stands for a conversion in a list. */
export function getMainTargetUnit(fromUnit) {
  return fromUnit === 'decimal' ? 'katha' : 'decimal';
}

/** A deed's amount is computed and may have endless digits, so it is shortened. A typed amount is shown whole. */
export function formatConversionAmount({ amount, source }) {
  if (source === 'typed') return formatNumberInput(amount);
  return formatMeasurement(amount, DEED_AMOUNT_DECIMAL_PLACE_COUNT, { shouldTrimZeros: true });
}
