import fc from 'fast-check';
import { formatNumberInput, parseNumberInput } from '../../src/models/numberInput.js';
import { convertToBanglaDigits } from '../../src/models/numerals.js';
import { assertProperty } from '../support/assertProperty.js';

const latinNumerals = fc
  .tuple(fc.nat(999_999), fc.integer({ min: 1, max: 999_999_999 }))
  .map(([integer, fraction]) => `${integer}.${String(fraction).padStart(9, '0')}`);

test.each([
  ['১২.৫', 12.5],
  ['12.5', 12.5],
  ['1২.৫', 12.5],
  [' ১২.৫ ', 12.5],
  ['১,২০০', 1200],
  ['1,200', 1200],
  ['১,২০০.৫', 1200.5],
  ['.৫', 0.5],
  ['০.০০০০৩', 0.00003],
  ['১২.', 12],
  ['০৬', 6],
  ['১০,০০,০০০', 1000000],
  ['১\u200c২', 12],
])('parses %j as %d', (text, value) => {
  expect(parseNumberInput(text)).toEqual({ value, error: null });
});

test.each(['১২,৫০,০০০', '1,250,000'])('parses the grouping of %s', (text) => {
  expect(parseNumberInput(text, { maxValue: Infinity }).value).toBe(1250000);
});

test.each(['১২,৫০,০০০', '1,250,000', '1000001'])('refuses %s as over the limit', (text) => {
  expect(parseNumberInput(text)).toEqual({ value: null, error: { code: 'too_large', maxValue: 1000000 } });
});

test.each(['', ' ', '.'])('gives neither a value nor an error for %j', (text) => {
  expect(parseNumberInput(text)).toEqual({ value: null, error: null });
});

test.each([
  ['12,5', 'misplaced_comma'],
  ['0,500', 'misplaced_comma'],
  ['1.200,5', 'misplaced_comma'],
  [',', 'misplaced_comma'],
  ['1e3', 'invalid_character'],
  ['0x10', 'invalid_character'],
  ['10-6', 'invalid_character'],
  ['12 5', 'invalid_character'],
  ['Infinity', 'invalid_character'],
  ['5.6.7', 'multiple_points'],
  ['-5', 'negative'],
  ['0', 'zero'],
  ['০.০০', 'zero'],
  ['0.000000000000000000001', 'too_many_digits'],
])('refuses %j with %s', (text, code) => {
  expect(parseNumberInput(text)).toEqual({ value: null, error: { code } });
});

test.each([
  [1200.5, '১,২০০.৫'],
  [0.0000003, '০.০০০০০০৩'],
  [0.1 + 0.2, '০.৩'],
  [0, '০'],
  [undefined, ''],
])('formats %s for a field as %j', (value, expected) => {
  expect(formatNumberInput(value)).toBe(expected);
});

test('parses any mix of Bangla and Latin digits to the same value', () => {
  assertProperty(latinNumerals, fc.array(fc.boolean(), { minLength: 16 }), (numeral, isBanglaByIndex) => {
    const characters = [...numeral].map((character, index) =>
      isBanglaByIndex[index] ? convertToBanglaDigits(character) : character,
    );

    expect(parseNumberInput(characters.join('')).value).toBe(Number(numeral));
  });
});

test('returns any typed value unchanged from formatting and parsing', () => {
  assertProperty(latinNumerals.map(Number), (value) => {
    expect(parseNumberInput(formatNumberInput(value)).value).toBe(value);
  });
});

test('never gives a value outside the limits, whatever the text', () => {
  assertProperty(fc.string({ unit: fc.constantFrom(...'019০৫.,- ex'), maxLength: 9 }), (text) => {
    const { value } = parseNumberInput(text);

    expect(value === null || (value > 0 && value <= 1000000)).toBe(true);
  });
});
