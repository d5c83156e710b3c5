import fc from 'fast-check';
import {
  convertToBanglaDigits,
  convertToLatinDigits,
  formatMeasurement,
  formatNumber,
  roundToDigits,
} from '../../src/models/numerals.js';
import { assertProperty } from '../support/assertProperty.js';
import { roundRatioExactly } from '../support/roundRatioExactly.js';

const NONZERO_DIGIT = /[১-৯]/; // the ৭ of ০.০০০০৭
const decimalPlaceCounts = fc.integer({ min: 2, max: 6 });

test('converts Latin digits to Bangla and leaves other characters', () => {
  expect(convertToBanglaDigits('RS 0123456789/2')).toBe('RS ০১২৩৪৫৬৭৮৯/২');
});

test('converts Bangla digits to Latin and leaves other characters', () => {
  expect(convertToLatinDigits('দাগ ০১২৩৪৫৬৭৮৯')).toBe('দাগ 0123456789');
});

test.each([
  [19.965, 2, '১৯.৯৭'],
  [1.005, 2, '১.০১'],
  [26.5625, 3, '২৬.৫৬৩'],
  [999.9995, 3, '১,০০০.০০০'],
  [0.5, 0, '১'],
])('rounds the tie %d upward at %d places', (value, decimalPlaceCount, expected) => {
  expect(formatNumber(value, decimalPlaceCount)).toBe(expected);
});

test.each([
  [999, '৯৯৯'],
  [1800, '১,৮০০'],
  [1250000, '১২,৫০,০০০'],
  [43560000000, '৪৩,৫৬,০০,০০,০০০'],
])('groups %d by lakh', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test('trims the zeros of the fraction only', () => {
  expect(formatNumber(1800, 3, { shouldTrimZeros: true })).toBe('১,৮০০');
});

test('shows zero as zero', () => {
  expect(formatMeasurement(0, 2)).toBe('০.০০');
});

test('rounds any ratio as exact arithmetic does', () => {
  assertProperty(
    fc.nat(1e7),
    fc.integer({ min: 1, max: 76800 }),
    decimalPlaceCounts,
    (numerator, denominator, decimalPlaceCount) => {
      expect(roundToDigits(numerator / denominator, decimalPlaceCount)).toEqual(
        roundRatioExactly(BigInt(numerator), BigInt(denominator), decimalPlaceCount),
      );
    },
  );
});

test('rounds any tie as exact arithmetic does', () => {
  assertProperty(fc.nat(1e9), decimalPlaceCounts, (leadingDigits, decimalPlaceCount) => {
    const numerator = leadingDigits * 10 + 5;
    const denominator = 10 ** (decimalPlaceCount + 1);

    expect(roundToDigits(numerator / denominator, decimalPlaceCount)).toEqual(
      roundRatioExactly(BigInt(numerator), BigInt(denominator), decimalPlaceCount),
    );
  });
});

test('never shows a positive measurement as zero', () => {
  assertProperty(fc.double({ min: 1e-45, max: 1, noNaN: true }), decimalPlaceCounts, (value, decimalPlaceCount) => {
    expect(formatMeasurement(value, decimalPlaceCount)).toMatch(NONZERO_DIGIT);
  });
});
