import fc from 'fast-check';
import { convertArea, DEFAULT_UNIT_STANDARDS } from '../../../src/models/areaUnits.js';
import { splitIntoSpokenUnits } from '../../../src/models/plot/splitIntoSpokenUnits.js';
import { assertProperty } from '../../support/assertProperty.js';

test.each([
  [1800, '2 katha 8 chhatak'],
  [14400, '1 bigha'],
  [14410, '1 bigha 10 sqft'],
  [14399.7, '1 bigha'],
  [0.2, ''],
])('says %d sq ft as %j', (areaSqft, expected) => {
  const { parts } = splitIntoSpokenUnits(areaSqft, DEFAULT_UNIT_STANDARDS);

  expect(parts.map(({ value, unit }) => `${value} ${unit}`).join(' ')).toBe(expected);
});

test.each([
  [1800, false],
  [1800.2, true],
])('reports for %d sq ft that isRounded is %s', (areaSqft, expected) => {
  expect(splitIntoSpokenUnits(areaSqft, DEFAULT_UNIT_STANDARDS).isRounded).toBe(expected);
});

test('keeps the sum of the parts within half a square foot, with any katha', () => {
  assertProperty(fc.nat(1e8), fc.integer({ min: 1e4, max: 1e6 }), (areaHundredths, kathaHundredths) => {
    const unitStandards = { kathaSqft: kathaHundredths / 100, kaniDecimal: 40 };
    const { parts } = splitIntoSpokenUnits(areaHundredths / 100, unitStandards);
    const totalSqft = parts.reduce((sum, { value, unit }) => sum + convertArea(value, unit, 'sqft', unitStandards), 0);

    expect(Math.abs(totalSqft - areaHundredths / 100)).toBeLessThan(0.500001);
  });
});
