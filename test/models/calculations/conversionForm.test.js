import { DEFAULT_UNIT_STANDARDS } from '../../../src/models/areaUnits.js';
import { createDeedConversionInputs } from '../../../src/models/calculations/conversion.js';
import { createConversionForm, evaluateConversionForm } from '../../../src/models/calculations/conversionForm.js';

const DEED_FORM = createConversionForm(
  createDeedConversionInputs({ amountDecimal: 8.264462809917354, isUncertain: true }),
);

function getInputs(form) {
  return evaluateConversionForm(form, DEFAULT_UNIT_STANDARDS).calculation.inputs;
}

test("shows a deed's amount to six places", () => {
  expect(DEED_FORM.amount).toBe('৮.২৬৪৪৬৩');
});

test("converts a deed's amount at full precision", () => {
  expect(getInputs(DEED_FORM)).toEqual({ amount: 8.264462809917354, unit: 'decimal', source: 'uncertainDeed' });
});

test('keeps the uncertainty when the same amount is typed again', () => {
  expect(getInputs({ ...DEED_FORM, amount: '8.264463' }).source).toBe('uncertainDeed');
});

test('treats another amount as typed', () => {
  expect(getInputs({ ...DEED_FORM, amount: '৮.৫' })).toEqual({ amount: 8.5, unit: 'decimal', source: 'typed' });
});

test('keeps the uncertainty when only the unit changes', () => {
  expect(getInputs({ ...DEED_FORM, unit: 'acre' })).toMatchObject({ unit: 'acre', source: 'uncertainDeed' });
});
