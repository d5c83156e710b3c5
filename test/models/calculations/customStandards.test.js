import { parseCustomStandard } from '../../../src/models/calculations/customStandards.js';

test.each([
  ['kathaSqft', 'kathaSqft', '১,৪৪০', 1440],
  ['kathaSqft', 'kathaDecimal', '৬.৫', 2831.4],
  ['kathaSqft', 'bighaDecimal', '৩৩', 718.74],
  ['kaniDecimal', 'kaniDecimal', '১২০', 120],
])('derives %s from the %s %s', (standardName, notation, text, expected) => {
  expect(parseCustomStandard(standardName, notation, text).value).toBeCloseTo(expected, 9);
});

test.each([
  ['kathaSqft', 'kathaSqft', '', 'required'],
  ['kathaSqft', 'kathaSqft', '০', 'zero'],
  ['kathaSqft', 'kathaSqft', '১.৬৫', 'katha_out_of_range'],
  ['kathaSqft', 'kathaDecimal', '৩৩', 'katha_out_of_range'],
  ['kaniDecimal', 'kaniDecimal', '১৭,২৮০', 'kani_out_of_range'],
])('refuses for %s the %s %j with %s', (standardName, notation, text, code) => {
  expect(parseCustomStandard(standardName, notation, text)).toMatchObject({ value: null, error: { code } });
});
