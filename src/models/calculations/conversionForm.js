import { parseNumberFields, parseNumberInput } from '../numberInput.js';
import { createConversion, formatConversionAmount } from './conversion.js';

/** initialInputs are those of a saved conversion or of a deed, when the converter opens filled in. */
export function createConversionForm(initialInputs = null) {
  if (!initialInputs) return { amount: '', unit: 'decimal', initialInputs };
  return { amount: formatConversionAmount(initialInputs), unit: initialInputs.unit, initialInputs };
}

function isInitialAmount(amount, initialInputs) {
  return initialInputs !== null && amount === parseNumberInput(formatConversionAmount(initialInputs)).value;
}

/** While the form shows its initial amount, the calculation keeps that amount's full precision and its source. */
export function evaluateConversionForm(form, unitStandards) {
  const { values, errors } = parseNumberFields(form, { amount: {} });
  const { amount } = values;
  if (amount === undefined) return { errors, calculation: null };

  const { unit, initialInputs } = form;
  const inputs = isInitialAmount(amount, initialInputs)
    ? { ...initialInputs, unit }
    : { amount, unit, source: 'typed' };
  return { errors, calculation: createConversion(inputs, unitStandards) };
}
