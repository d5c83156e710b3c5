import fc from 'fast-check';
import { DEFAULT_UNIT_STANDARDS } from '../../../src/models/areaUnits.js';
import { parseShare } from '../../../src/models/deed/parsing/parseShare.js';
import { assertProperty } from '../../support/assertProperty.js';

test.each([
  ['১/৪ অংশ', 0.25],
  ['১/২ (অর্ধেক)', 0.5],
  ['অর্ধেক', 0.5],
  ['০.২৫০', 0.25],
  ['২৫%', 0.25],
  ['শতকরা ২৫ ভাগ', 0.25],
  ['চার আনা', 0.25],
  ['৮ (আট) আনা', 0.5],
  ['৫ আনা ৬ গন্ডা ২ কড়া ২ ক্রান্তি', 1 / 3],
  ['দুই-তৃতীয়াংশ', 2 / 3],
  ['তিন ভাগের এক ভাগ', 1 / 3],
  ['১/৩ (এক তৃতীয়াংশ)', 1 / 3],
  ['১ সপ্তমাংশ', 1 / 7],
  ['৮ আনা (৮ আনা)', 0.5],
])('%s is the fraction %d', (text, fraction) => {
  expect(parseShare(text, DEFAULT_UNIT_STANDARDS)).toEqual({ fraction, amountDecimal: null, isEqualShare: false });
});

test.each([
  ['৩২৫ অযুতাংশ', null, 3.25],
  ['৫০ শতাংশ', 0.5, 50],
  ['৫ গন্ডা', 1 / 64, 10],
  ['১/২ কানি', null, 20],
  ['অসমান', null, null],
  ['৷৷৵', null, null],
])('%s is the fraction %p or the area %p', (text, fraction, amountDecimal) => {
  expect(parseShare(text, DEFAULT_UNIT_STANDARDS)).toEqual({ fraction, amountDecimal, isEqualShare: false });
});

test.each(['১/২ অংশের ১/২', '১/২ এর ১/৩', '৮ আনার অর্ধেক', '১/৮ ও ১/৪', '১ ভাগ', '৫ আনা ৬ গঃ', '৬.৫ শতাংশের অর্ধাংশ'])(
  'the first number of %s does not stand for the share',
  (text) => {
    expect(parseShare(text, DEFAULT_UNIT_STANDARDS)).toMatchObject({ fraction: null, amountDecimal: null });
  },
);

test('recognises an equal share', () => {
  expect(parseShare('প্রত্যেকে সমান অংশে', DEFAULT_UNIT_STANDARDS).isEqualShare).toBe(true);
});

test('ana and ganda are sixteenths and 320ths', () => {
  assertProperty(fc.integer({ min: 1, max: 15 }), fc.integer({ min: 0, max: 19 }), (ana, ganda) => {
    const { fraction } = parseShare(`${ana} আনা ${ganda} গন্ডা`, DEFAULT_UNIT_STANDARDS);
    expect(fraction).toBeCloseTo(ana / 16 + ganda / 320, 12);
  });
});
