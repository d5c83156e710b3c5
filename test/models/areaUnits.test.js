import fc from 'fast-check';
import { AREA_UNITS, convertArea, DEFAULT_UNIT_STANDARDS, formatAreaValue } from '../../src/models/areaUnits.js';
import { roundToDigits } from '../../src/models/numerals.js';
import { assertProperty } from '../support/assertProperty.js';
import { roundRatioExactly } from '../support/roundRatioExactly.js';

const ONE_ACRE = {
  decimal: 100,
  katha: 60.5,
  bigha: 3.025,
  acre: 1,
  sqft: 43560,
  ajutangsho: 10000,
  chhatak: 968,
  kani: 2.5,
  ganda: 50,
  sqm: 4046.856163401201,
};
/** The size of each unit in 1e-10 sq ft, in which all of them are integers. */
const EXACT_SIZES = {
  decimal: 435_6000000000n,
  katha: 720_0000000000n,
  bigha: 14400_0000000000n,
  acre: 43560_0000000000n,
  sqft: 1_0000000000n,
  ajutangsho: 4_3560000000n,
  chhatak: 45_0000000000n,
  kani: 17424_0000000000n,
  ganda: 871_2000000000n,
  sqm: 10_7639111056n,
};
const units = fc.constantFrom(...AREA_UNITS);

test.each(AREA_UNITS)('converts %s to every unit', (fromUnit) => {
  for (const toUnit of AREA_UNITS) {
    expect(convertArea(ONE_ACRE[fromUnit], fromUnit, toUnit, DEFAULT_UNIT_STANDARDS)).toBeCloseTo(ONE_ACRE[toUnit], 6);
  }
});

test.each([
  [33, 'decimal', 'katha', 2, '১৯.৯৭'],
  [1, 'decimal', 'katha', 2, '০.৬১'],
  [540, 'sqft', 'bigha', 3, '০.০৩৮'],
  [1, 'sqft', 'bigha', 3, '০.০০০০৭'],
  [1, 'decimal', 'acre', 3, '০.০১০'],
  [33, 'decimal', 'sqft', 3, '১৪,৩৭৪.৮'],
  [33, 'decimal', 'ajutangsho', 3, '৩,৩০০'],
])('shows %d %s in %s at %d places as %s', (value, fromUnit, toUnit, decimalPlaceCount, expected) => {
  const area = convertArea(value, fromUnit, toUnit, DEFAULT_UNIT_STANDARDS);

  expect(formatAreaValue(area, toUnit, decimalPlaceCount)).toBe(expected);
});

test.each([
  ['katha', 1440],
  ['bigha', 28800],
  ['chhatak', 90],
  ['kani', 52272],
  ['ganda', 2613.6],
])('sizes one %s by the given standards', (unit, expectedSqft) => {
  expect(convertArea(1, unit, 'sqft', { kathaSqft: 1440, kaniDecimal: 120 })).toBeCloseTo(expectedSqft, 8);
});

test('refuses an unknown unit', () => {
  expect(() => convertArea(1, 'hectare', 'sqft', DEFAULT_UNIT_STANDARDS)).toThrow('unit hectare');
});

test('returns any area unchanged from a round trip', () => {
  assertProperty(fc.double({ min: 1e-6, max: 1e6, noNaN: true }), units, units, (value, fromUnit, toUnit) => {
    const area = convertArea(value, fromUnit, toUnit, DEFAULT_UNIT_STANDARDS);

    expect(convertArea(area, toUnit, fromUnit, DEFAULT_UNIT_STANDARDS) / value).toBeCloseTo(1, 14);
  });
});

test('rounds any conversion as exact arithmetic does', () => {
  assertProperty(
    fc.integer({ min: 1, max: 1e5 }),
    units,
    fc.integer({ min: 2, max: 4 }),
    (hundredths, fromUnit, decimalPlaceCount) => {
      const actual = AREA_UNITS.map((toUnit) =>
        roundToDigits(convertArea(hundredths / 100, fromUnit, toUnit, DEFAULT_UNIT_STANDARDS), decimalPlaceCount),
      );
      const expected = AREA_UNITS.map((toUnit) =>
        roundRatioExactly(BigInt(hundredths) * EXACT_SIZES[fromUnit], 100n * EXACT_SIZES[toUnit], decimalPlaceCount),
      );

      expect(actual).toEqual(expected);
    },
  );
});
