import fc from 'fast-check';
import { roundToDigits } from '../../../src/models/numerals.js';
import {
  calculateShareDecimal,
  convertShareToTil,
  convertTilToFraction,
  convertTilToShare,
  listAnaCoverage,
  roundFractionToTil,
} from '../../../src/models/shares/shareUnits.js';
import { assertProperty } from '../../support/assertProperty.js';
import { roundRatioExactly } from '../../support/roundRatioExactly.js';

const tilCounts = fc.integer({ min: 1, max: 76800 });

test.each([
  [{ ana: 4, ganda: 5 }, 17, 64],
  [{ ana: 5, ganda: 6, kada: 2, kranti: 2 }, 1, 3],
  [{ til: 1 }, 1, 76800],
])('reduces %j to %d/%d', (share, numerator, denominator) => {
  expect(convertTilToFraction(convertShareToTil(share))).toEqual({ numerator, denominator });
});

test('fills whole cells and then part of one', () => {
  expect(listAnaCoverage(17 / 64)).toEqual([1, 1, 1, 1, 0.25, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
});

test('returns any count of til unchanged from its units', () => {
  assertProperty(tilCounts, (tilCount) => {
    expect(convertShareToTil(convertTilToShare(tilCount))).toBe(tilCount);
  });
});

test('returns any count of til, over sixteen ana too, unchanged from its fraction', () => {
  assertProperty(fc.integer({ min: 1, max: 20 * 76800 }), (tilCount) => {
    const { numerator, denominator } = convertTilToFraction(tilCount);

    expect(roundFractionToTil(numerator / denominator)).toEqual({ tilCount, isRounded: false });
  });
});

test('rounds the land of any share as exact arithmetic does', () => {
  assertProperty(tilCounts, fc.integer({ min: 1, max: 1e7 }), (tilCount, wholeHundredths) => {
    expect(roundToDigits(calculateShareDecimal(tilCount, wholeHundredths / 100), 4)).toEqual(
      roundRatioExactly(BigInt(tilCount * wholeHundredths), 7680000n, 4),
    );
  });
});
