import { formatAreaValue } from '../../../src/models/areaUnits.js';
import { createPlotForm } from '../../../src/models/plot/plotForm.js';
import { isPlotEstimate } from '../../../src/models/plot/plotSides.js';
import { evaluatePlot } from '../../support/calculationBuilders.js';

const UNEVEN_PLOT = { shape: 'quadrilateral', north: '100', east: '50', south: '70', west: '40' };
const FEET_AND_INCHES = { lengthUnit: 'footInch', length: '45', lengthInches: '6', width: '30', widthInches: '10' };

test.each([
  ['30 × 18 ft', { length: '30', width: '18' }, 'bigha', '০.০৩৮'],
  ['four sides by their averages', UNEVEN_PLOT, 'decimal', '৮.৭৮১'],
  ['four sides and a diagonal of 80.62 ft', { ...UNEVEN_PLOT, diagonal: '80.62' }, 'decimal', '৭.৮০৫'],
  [
    'four sides and a diagonal of 69 ft',
    { shape: 'quadrilateral', north: '60', east: '42', south: '54', west: '36', diagonal: '69' },
    'sqft',
    '২,২১৩.২১১',
  ],
  [
    'four sides and the north-east diagonal',
    { ...UNEVEN_PLOT, diagonalStart: 'northEast', diagonal: '107.7033' },
    'decimal',
    '৭.৮০৫',
  ],
  ['45 ft 6 in × 30 ft 10 in', FEET_AND_INCHES, 'sqft', '১,৪০২.৯১৭'],
  ['40 × 20 haat', { lengthUnit: 'haat', length: '40', width: '20' }, 'sqft', '১,৮০০'],
  ['10 × 10 m', { lengthUnit: 'metre', length: '10', width: '10' }, 'sqft', '১,০৭৬.৩৯১'],
  ['100 × 10 links', { lengthUnit: 'link', length: '100', width: '10' }, 'decimal', '১.০০০'],
  [
    'a triangle of 13, 14 and 15 ft',
    { shape: 'triangle', firstSide: '13', secondSide: '14', thirdSide: '15' },
    'sqft',
    '৮৪',
  ],
])('measures %s', (_title, texts, unit, expected) => {
  expect(formatAreaValue(evaluatePlot(texts).calculation.outputs[unit], unit, 3)).toBe(expected);
});

test('treats four sides without a diagonal as an estimate', () => {
  expect(isPlotEstimate(evaluatePlot(UNEVEN_PLOT).inputs)).toBe(true);
});

test('gives no output and no error while a side is blank', () => {
  const { calculation, errors } = evaluatePlot({ length: '60' });

  expect({ calculation, errors }).toEqual({ calculation: null, errors: {} });
});

test.each([
  { shape: 'quadrilateral', north: '100', east: '1', south: '1', west: '1' },
  { shape: 'triangle', firstSide: '1', secondSide: '2', thirdSide: '3' },
  { shape: 'triangle', firstSide: '0.1', secondSide: '0.2', thirdSide: '0.3' },
])('refuses sides that cannot meet: %j', (texts) => {
  expect(evaluatePlot(texts)).toMatchObject({
    calculation: null,
    errors: { boundaries: { code: 'sides_cannot_meet' } },
  });
});

test.each(['50', '110', '151'])('refuses a diagonal of %s ft and gives its limits', (diagonal) => {
  expect(evaluatePlot({ ...UNEVEN_PLOT, diagonal })).toMatchObject({
    calculation: null,
    errors: { diagonal: { code: 'diagonal_out_of_range', minValue: 50, maxValue: 110 } },
  });
});

test('does not fall back to the estimate when the diagonal is malformed', () => {
  expect(evaluatePlot({ ...UNEVEN_PLOT, diagonal: '80,6' }).calculation).toBeNull();
});

test.each([
  [{ length: '45.6' }, { length: { code: 'fractional_feet' } }],
  [{ lengthInches: '12' }, { lengthInches: { code: 'too_many_inches' } }],
  [{ length: '0', lengthInches: '0' }, { length: { code: 'zero' } }],
])('refuses the feet and inches %j', (texts, expected) => {
  expect(evaluatePlot({ ...FEET_AND_INCHES, ...texts }).errors).toEqual(expected);
});

test('counts blank inches as 0', () => {
  expect(evaluatePlot({ ...FEET_AND_INCHES, widthInches: '' }).calculation.outputs.sqft).toBe(1365);
});

test('ignores the hidden fields of other shapes and units', () => {
  const { calculation } = evaluatePlot({ ...FEET_AND_INCHES, lengthUnit: 'foot', north: 'x', diagonal: '5' });

  expect(calculation.inputs).toEqual({ shape: 'rectangle', lengthUnit: 'foot', length: 45, width: 30 });
});

test.each([FEET_AND_INCHES, { ...UNEVEN_PLOT, lengthUnit: 'link', diagonalStart: 'northEast', diagonal: '107.7033' }])(
  'restores a calculation from its stored inputs: %j',
  (texts) => {
    const { calculation } = evaluatePlot(texts);

    expect(evaluatePlot(createPlotForm(calculation.inputs)).calculation).toEqual(calculation);
  },
);
