import fc from 'fast-check';
import { CARDINAL_SPELLINGS } from '../../../src/models/deed/parsing/numberWords.js';
import { parseMoney } from '../../../src/models/deed/parsing/parseMoney.js';
import { formatNumber } from '../../../src/models/numerals.js';
import { assertProperty } from '../../support/assertProperty.js';
import { garbleWord, spellNumber } from './spellNumber.js';

const takaAmounts = fc.integer({ min: 1, max: 2000000000 });

test.each([
  ['১২,৫০,০০০/-', 1250000],
  ['মং ৭,২০,০০০/= (সাত লক্ষ বিশ হাজার) টাকা মাত্র', 720000],
  ['৬,৫০.০০০/=', 650000],
  ['৬.৫০.০০০', 650000],
  ['৫০.০০০ টাকা', 50000],
  ['১২, ৫০, ০০০ টাকা', 1250000],
  ['৳ ১২,৫০,০০০.০০', 1250000],
  ['Tk.1,250,000', 1250000],
  ['1250000', 1250000],
  ['৫,০০,০৫০/-', 500050],
  ['১৩.২৫ টাকা', 13.25],
  ['২ টাকা ৬০ পয়সা', 2.6],
  ['১২ লক্ষ ৫০ হাজার টাকা', 1250000],
  ['১২.৫ লাখ', 1250000],
  ['সাড়ে তিন লাখ টাকায়', 350000],
  ['দেড় কোটি টাকা', 15000000],
  ['বারশত পঞ্চাশ টাকা', 1250],
  ['দুই লক্ষ সাড়ে তিন হাজার', 203500],
  ['পাঁচশো টাকা', 500],
  ['৫ (পাঁচ) লক্ষ টাকা', 500000],
  ['৫০ (পঞ্চাশ) হাজার', 50000],
  ['২.৫ (আড়াই) লক্ষ টাকা', 250000],
  ['১২ (বার) লক্ষ ৫০ (পঞ্চাশ) হাজার টাকা', 1250000],
  ['বিক্রয় মূল্য টাঃ ৫,০০,০০০', 500000],
  ['৫,০০,০০০/- (পাঁচ) লক্ষ টাকা', 500000],
  ['৫,০০,০০০/- পাঁচ লক্ষ', 500000],
  ['৫,০০.০০০ (পাঁচ) লক্ষ টাকা', 500000],
  ['৫,০০,০০০/০০', 500000],
  ['৫০০০০০।০০ টাকা', 500000],
  ['বায়না বাবদ ৫০,০০০/=', 50000],
])('%s is certainly %d taka', (text, amountTaka) => {
  expect(parseMoney(text)).toMatchObject({ amountTaka, doubtCode: null });
});

test('reports the digits when the words differ', () => {
  expect(parseMoney('৭,২০,০০০/- (আট লক্ষ বিশ হাজার) টাকা')).toEqual({
    amountTaka: 720000,
    wordsTaka: 820000,
    isCorroborated: false,
    doubtCode: 'words_mismatch',
  });
});

test.each([
  ['are cut off inside a bracket', '৭,২০,০০০/- (সাত লক্ষ বিশ'],
  ['are cut off after a label', '৭,২০,০০০/- (কথায় সাত লক্ষ'],
  ['are cut off before their unit', '৭,২০,০০০/- টাকা কথায় সাত লক্ষ'],
  ['have lost a word', '৭,২০,০০০/- (সাত লক্ষ হাজার) টাকা'],
  ['have a digit for a letter', '৭,২০,০০০/- (সাত লক্ষ বিশ হা9ার) টাকা'],
])('ignores words that %s', (_, text) => {
  expect(parseMoney(text)).toMatchObject({ amountTaka: 720000, wordsTaka: null });
});

test.each([
  ['৭,২০,০০ (সাত লক্ষ বিশ হাজার) টাকা', 720000, 'partly_read'],
  ['৬ (পাঁচ) লক্ষ টাকা', 600000, 'words_mismatch'],
  ['১২ লহ্ম টাকা', 12, 'partly_read'],
  ['পাঁচ লাখ পঞ্চাশ', 500050, 'partly_read'],
  ['৫,০০,০০০ টাকা ও ২,০০,০০০ টাকা', 500000, 'several_amounts'],
])('%s gives %d with the doubt %s', (text, amountTaka, doubtCode) => {
  expect(parseMoney(text)).toMatchObject({ amountTaka, doubtCode });
});

test.each(['', 'টাকা', '১২,৫০,০০/-', 'হাজার টাকা', 'দুই হাজার তিন লক্ষ', '৬ শতাংশ', '৫।৫ লক্ষ', '১,০০,০০,০০০ কোটি টাকা'])(
  '"%s" has no value',
  (text) => {
    expect(parseMoney(text).amountTaka).toBeNull();
  },
);

test('reads each number from 1 to 99 in words', () => {
  const values = Array.from({ length: 99 }, (_, index) => index + 1);

  expect(values.map((value) => parseMoney(spellNumber(value)).amountTaka)).toEqual(values);
});

test('no spelling of a number collides with another word of the vocabulary', () => {
  const collidingSpellings = CARDINAL_SPELLINGS.flatMap((spellings, value) =>
    spellings.filter((spelling) => parseMoney(spelling).wordsTaka !== value),
  );

  expect(collidingSpellings).toEqual([]);
});

test('lakh-grouped digits agree with their words', () => {
  assertProperty(takaAmounts, (amountTaka) => {
    const money = parseMoney(`${formatNumber(amountTaka)}/- (${spellNumber(amountTaka)}) টাকা মাত্র`);
    expect(money).toMatchObject({ amountTaka, isCorroborated: true });
  });
});

test('words with a garbled word have no value', () => {
  assertProperty(takaAmounts, fc.nat(), (amountTaka, wordIndex) => {
    expect(parseMoney(`${garbleWord(spellNumber(amountTaka), wordIndex)} টাকা`).amountTaka).toBeNull();
  });
});

test('a dot before a scale is a decimal point', () => {
  expect(parseMoney('১.২৫০ কোটি').amountTaka).toBe(12500000);
});

test.each(['প্রতি শতাংশ ৫০,০০০/- টাকা', '৫০,০০০ টাকা শতক', 'কাঠাপ্রতি ৫ লক্ষ', 'মাসিক ৫,০০০ (পাঁচ হাজার) টাকা'])(
  'the rate %s is in doubt as a price',
  (text) => {
    expect(parseMoney(text).doubtCode).toBe('partly_read');
  },
);

test.each([
  '৫ লাখ পঞ্চাশ হাজার',
  'পাঁচ লাখ ৫০ হাজার টাকা',
  '১২ (বার) লক্ষ পঞ্চাশ হাজার',
  'সাড় ৫ লাখ',
  '৫ লাখ ৫০',
  '৫ (লক্ষ) টাকা',
  'Tk.5 লক্ষ',
  '৫০০ টাকা ৮ আনা',
])('the digits of %s are not certainly the whole sum', (text) => {
  expect(parseMoney(text).doubtCode).toBe('partly_read');
});

test('a scale after the words in brackets multiplies the digits too', () => {
  assertProperty(fc.integer({ min: 1, max: 99 }), (lakhCount) => {
    const money = parseMoney(`${lakhCount} (${spellNumber(lakhCount)}) লক্ষ টাকা`);
    expect(money).toMatchObject({ amountTaka: lakhCount * 100000, doubtCode: null });
  });
});
