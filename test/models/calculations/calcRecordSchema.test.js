import { SAMPLE_CALCULATIONS } from '../../../dev/samples/sampleCalculations.js';
import { calcRecordSchema } from '../../../src/models/history/calcRecordSchema.js';
import { evaluatePlot, evaluateShare } from '../../support/calculationBuilders.js';

const IDENTITY = { id: 'calculation-1', label: '', createdAt: '2026-01-01T06:00:00.000Z' };
const [RECTANGLE, CONVERSION, SHARE] = SAMPLE_CALCULATIONS;

const OTHER_CALCULATIONS = [
  evaluatePlot({ lengthUnit: 'footInch', length: '45', lengthInches: '0', widthInches: '10' }),
  evaluatePlot({ shape: 'triangle', lengthUnit: 'haat', firstSide: '13', secondSide: '14', thirdSide: '15' }),
  evaluateShare({ mode: 'reverse', notation: 'area', wholeDecimal: '74', partDecimal: '10' }),
  evaluateShare({ mode: 'reverse', notation: 'fraction', numerator: '1', denominator: '7' }),
  evaluateShare({ mode: 'reverse', notation: 'proportion', wholeDecimal: '74', proportion: '.25' }),
].map((evaluation) => evaluation.calculation);

test.each([...SAMPLE_CALCULATIONS, ...OTHER_CALCULATIONS])(
  'loads a stored $kind record whole (case %#)',
  (calculation) => {
    const record = { ...IDENTITY, ...calculation };

    expect(calcRecordSchema.parse(JSON.parse(JSON.stringify(record)))).toEqual(record);
  },
);

test.each([
  ['an unknown shape', { ...RECTANGLE, inputs: { ...RECTANGLE.inputs, shape: 'circle' } }],
  ['a missing side', { ...RECTANGLE, inputs: { shape: 'rectangle', lengthUnit: 'foot', length: 60 } }],
  ['an unknown unit', { ...CONVERSION, inputs: { ...CONVERSION.inputs, unit: 'hectare' } }],
  ['a missing output', { ...CONVERSION, outputs: { decimal: 33 } }],
  ['a holding but no land', { ...SHARE, outputs: { shareFraction: 0.5, decimal: 37 } }],
  ['no owners in the owners mode', { ...SHARE, inputs: { mode: 'owners', wholeDecimal: 74 } }],
])('refuses a record with %s', (_title, calculation) => {
  expect(calcRecordSchema.safeParse({ ...IDENTITY, ...calculation }).success).toBe(false);
});
