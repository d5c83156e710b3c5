import fc from 'fast-check';
import { DEFAULT_UNIT_STANDARDS } from '../../../src/models/areaUnits.js';
import { parseArea } from '../../../src/models/deed/parsing/parseArea.js';
import { convertToBanglaDigits } from '../../../src/models/numerals.js';
import { assertProperty } from '../../support/assertProperty.js';
import { garbleWord, spellNumber } from './spellNumber.js';

function parseText(text) {
  return parseArea(text, DEFAULT_UNIT_STANDARDS);
}

describe('an area of fixed size', () => {
  test.each([
    ['০৬ (ছয়) শতাংশ', 6],
    ['মং-ছয় শতাংশ', 6],
    ['৬ শতাংশ (ছয়)', 6],
    ['6.5 decimal', 6.5],
    ['৬.৫শতক', 6.5],
    ['মোঃ ০৪ ১/২ সাড়ে চার শতাংশ', 4.5],
    ['৪½ শতক', 4.5],
    ['৪ ১/২ (চার পূর্ণ এক এর দুই) শতাংশ', 4.5],
    ['সাড়ে পাঁচ শতক', 5.5],
    ['সা\u09dcে ছ\u09df শতক', 6.5],
    ['সোয়া পাঁচ ডেসিমেল', 5.25],
    ['পৌনে তিন শতক', 2.75],
    ['দেড় একর', 150],
    ['আড়াই শতক', 2.5],
    ['আধা শতক', 0.5],
    ['ছয়শতক', 6],
    ['দুইশতবাষট্টি শতাংশ', 262],
    ['ছয় দশমিক দুই পাঁচ শতাংশ', 6.25],
    ['ছয় দশমিক পঁচিশ শতাংশ', 6.25],
    ['১৫০০ অযুতাংশ', 15],
    ['০৫২৫ অজুতাংশ', 5.25],
    ['১২৫ সহস্রাংশ', 12.5],
    ['০.১৩৫০ একর', 13.5],
    ['০.১৩৫০ (শূন্য দশমিক এক তিন পাঁচ শূন্য) একর', 13.5],
    ['.০৫২৫ একর (সোয়া পাঁচ শতক)', 5.25],
    ['০.০৫২৫ (সোয়া পাঁচ শতক) একর', 5.25],
    ['০ একর ১ শতক ৪৫ অযুতাংশ', 1.45],
    ['১ (এক) একর ২০ (বিশ) শতক', 120],
    ['১.২০ একর (এক একর বিশ শতক)', 120],
    ['৮ শতাংশ বা ৮০০ অযুতাংশ', 8],
    ['০.০৮ একর ৮ শতাংশ', 8],
    ['৫ কাঠা (৮.২৫ শতাংশ)', 8.25],
    ['১ বিঘা ৩৩ শতক', 33],
    ['২ পাখি বা ৬০ শতাংশ', 60],
    ['৪,৩৫৬ বর্গ ফুট', 10],
    ['৬ দশমিক ৫ শতাংশ', 6.5],
    ['দশমিক ৫ একর', 50],
    ['·৫ একর', 50],
    ['৪-১/২ শতাংশ', 4.5],
    ['১/২ একর', 50],
    ['৪ পূর্ণ ১/২ শতাংশ', 4.5],
    ['৫ (পাঁচ) শত অযুতাংশ', 5],
    ['সা\u200bড়ে ৩ শতক', 3.5],
    ['বিক্রীত ৮ শতাংশ বসতভিটা', 8],
    ['৮ শতাংশ (কম/বেশী)', 8],
    ['কমবেশি ৮ শতাংশ নাল জমি মাত্র', 8],
  ])('%s is certainly %d decimals', (text, amountDecimal) => {
    expect(parseText(text)).toMatchObject({ amountDecimal, isRegional: false, standardName: null, doubtCode: null });
  });
});

describe('a regional unit', () => {
  test.each([
    ['৩.৫ (সাড়ে তিন) কাঠা', 7, 'kathaSqft'],
    ['সাড়ে ৩ কাঠা', 7, 'kathaSqft'],
    ['১ বিঘা ৩ কাঠা ৮ ছটাক', 47, 'kathaSqft'],
    ['২ কানি ৫ গণ্ডা ২ কড়া', 273, 'kaniDecimal'],
    ['১ দ্রোণ', 1920, 'kaniDecimal'],
  ])('%s converts by the given standards', (text, amountDecimal, standardName) => {
    const area = parseArea(text, { kathaSqft: 871.2, kaniDecimal: 120 });

    expect(area).toMatchObject({ amountDecimal, standardName, isRegional: true, doubtCode: null });
  });

  test.each(['২ পাখি', '৩ কেয়ার', '১ সাহি কানি', '১ শাহী কানি ৫ গন্ডা', '২ পাখি ৫ শতাংশ', '৩ কাঠা ৫ ধুর'])(
    '%s has no value, because a unit has no known size',
    (text) => {
      expect(parseText(text)).toMatchObject({ amountDecimal: null, isRegional: true });
    },
  );

  test('katha that differ from the decimals in words are no mismatch of digits and words', () => {
    expect(parseText('৫ কাঠা (সাড়ে বত্রিশ শতাংশ)')).toMatchObject({ amountDecimal: 32.5, doubtCode: 'several_amounts' });
  });
});

describe('doubt', () => {
  test.each([
    ['০.৩৩০০ শতাংশ', 33, 'acre_figure'],
    ['০.০৬ (ছয়) শতাংশ', 6, 'acre_figure'],
    ['০.০৮ (আট) একর', 8, 'acre_figure'],
    ['.০৫২৫ অযুতাংশ', 5.25, 'acre_figure'],
    ['.৩৩ শতক', 0.33, 'below_one_decimal'],
    ['৫ (পাঁচ) গন্ডা', 10, 'share_or_area'],
    ['৫২ শতাংশের কাতে ৬.৫ শতাংশ', 6.5, 'several_amounts'],
    ['৮ শতাংশ ও ১২ শতাংশ', 8, 'several_amounts'],
    ['৮ শতাংশ ও ৮ শতাংশ', 8, 'several_amounts'],
    ['৮ শতাংশ + ৮ শতাংশ', 8, 'several_amounts'],
    ['১ ২ শতাংশ', 2, 'partly_read'],
    ['. ৫ একর', 500, 'partly_read'],
    ['১.২৫০০ শতাংশ', 1.25, 'possible_acre_figure'],
    ['l২ শতাংশ', 2, 'partly_read'],
    ['১? শতাংশ', 1, 'partly_read'],
    ['৪১/২ (সাড়ে চার) শতক', 4.5, 'partly_read'],
    ['০৬৫০ শতাংশ', 650, 'point_missing'],
    ['২১ একর', 2100, 'point_missing'],
    ['১,৫০০ একর', 150000, 'point_missing'],
    ['৬,৫০০ শতাংশ', 6500, 'point_missing'],
    ['১.২৫০০ অযুতাংশ', 125, 'acre_figure'],
    ['৪/৫ শতাংশ', 0.8, 'below_one_decimal'],
    ['৪/৫ একর', 80, 'partly_read'],
    ['১ বিঘা ১০ গন্ডা', 53.0578512397, 'several_amounts'],
  ])('%s gives %d with the doubt %s', (text, amountDecimal, doubtCode) => {
    expect(parseText(text)).toMatchObject({ amountDecimal, doubtCode, isCorroborated: false });
  });

  test.each(['২৪ (আটাশ) শতাংশ', 'অংকেঃ ২৪ শতাংশ। কথায়ঃ আটাশ শতাংশ মাত্র।', '০.২৪ একর (আটাশ শতক)'])(
    '%s reports the digits and a mismatch',
    (text) => {
      expect(parseText(text)).toMatchObject({ amountDecimal: 24, wordsDecimal: 28, doubtCode: 'words_mismatch' });
    },
  );

  test.each(['৩৩ শতাংশের অর্ধেক', '৩৩ শতক এর চার আনা', '৩৩ (তেত্রিশ) শতাংশের ১/৩ অংশ', '৩৩ শতাংশের এক তৃতীয়াংশ'])(
    'the whole in "%s" is not reported as the area',
    (text) => {
      expect(parseText(text).amountDecimal).toBeNull();
    },
  );

  test.each(['', '১২', 'শতাংশ', '০ শতাংশ', '৬,৫ শতাংশ', '২ আনা ৫ গন্ডা', '৫০০ টাকা', 'সাড়ে শতক', '১ একর lO শতক'])(
    '"%s" has no value',
    (text) => {
      expect(parseText(text).amountDecimal).toBeNull();
    },
  );
});

describe('properties', () => {
  const ajutangshoCounts = fc.integer({ min: 1, max: 999999 });

  test('a count of অযুতাংশ agrees with its words', () => {
    assertProperty(ajutangshoCounts, (count) => {
      const area = parseText(`${convertToBanglaDigits(count)} (${spellNumber(count)}) অযুতাংশ`);
      expect(area).toMatchObject({ amountDecimal: count / 100, isCorroborated: true });
    });
  });

  test('an acre fraction agrees with the same area in compound words', () => {
    assertProperty(ajutangshoCounts, (count) => {
      const [acres, decimals, rest] = [Math.floor(count / 10000), Math.floor(count / 100) % 100, count % 100];
      const words = `${spellNumber(acres)} একর ${spellNumber(decimals)} শতক ${spellNumber(rest)} অযুতাংশ`;
      const area = parseText(`${(count / 10000).toFixed(4)} একর (${words})`);
      expect(area).toMatchObject({ amountDecimal: count / 100, isCorroborated: true });
    });
  });

  test('words for another number always raise a mismatch', () => {
    assertProperty(ajutangshoCounts, fc.integer({ min: 1, max: 500 }), (count, difference) => {
      expect(parseText(`${count} (${spellNumber(count + difference)}) অযুতাংশ`).doubtCode).toBe('words_mismatch');
    });
  });

  test('a garbled word leaves the digits without a mismatch', () => {
    assertProperty(fc.integer({ min: 101, max: 99999 }), fc.nat(), (count, wordIndex) => {
      const words = `${spellNumber(Math.floor(count / 100))} একর ${spellNumber(count % 100)} শতক`;
      const area = parseText(`${count} শতাংশ (${garbleWord(words, wordIndex)})`);
      expect(area).toMatchObject({ amountDecimal: count, wordsDecimal: null, doubtCode: null });
    });
  });

  test('any sequence of amount words gives a positive, finite area or none', () => {
    const words = '০ ৫ ১/২ ৩/০ .০৫২৫ ১,২ পাঁচ শত কোটি সাড়ে পৌনে দশমিক একর শতক কাঠা গন্ডা পাখি আনা কাতে বা ও ( ) ঝ'.split(
      ' ',
    );
    const property = fc.property(fc.array(fc.constantFrom(...words)), (sequence) => {
      const { amountDecimal } = parseText(sequence.join(' '));
      expect(amountDecimal === null || (Number.isFinite(amountDecimal) && amountDecimal > 0)).toBe(true);
    });
    fc.assert(property, { seed: 16, numRuns: 1000 });
  });
});

test.each([
  '১০ শতাংশের অর্ধাংশ',
  '১০ শতাংশ জমির আট আনা অংশ',
  '৫২ শতাংশ জমির মধ্যে ... শতাংশ',
  '৩৩ শতক (আংশিক)',
  'প্রত্যেকে ৫ শতাংশ',
  '১২০০ বর্গফুট ফ্ল্যাট',
  '৬।। শতক',
  '৬⅛ শতক',
  '৬.৫ একর/শতাংশ',
  '১০ শতাংশ জমির অর্ধেক',
  'অর্ধেক ১০ শতাংশ',
  '১০ শতাংশ (দশ) জমির অর্ধেক',
  '১০ শতাংশের সিকি',
  '১০ শতাংশের অংশ',
  '১০ শতাংশ (এক পঞ্চমাংশ)',
  '১০ (দশ) শতাংশ জমির ৫০%',
  '১০ (দশ) শতাংশ করে',
  '১ একর কম ৫ শতক',
  'সাড় ৩ কাঠা',
  '৩ কাঠা আট',
  '১ কানি (শাহী)',
  '১ (এক) পাক্কা বিঘা',
  '।৫ একর',
  ',৫ একর',
  'মো.৫ কাঠা',
  '৫। কাঠা',
])('%s is more than its number, and so is in doubt', (text) => {
  expect(parseText(text).doubtCode).toBe('partly_read');
});

test.each(['৬।৫০ শতাংশ', "৬'৫০ শতাংশ", '৫-৬ শতাংশ'])('no part of the numeral in %s stands for the area', (text) => {
  expect(parseText(text).amountDecimal).toBeNull();
});

test('any unknown word before or after an area puts it in doubt', () => {
  const unknownWords = fc.string({ unit: fc.constantFrom('ঝ', 'ঢ', 'ফু', 'ঘি'), minLength: 1 });
  const templates = fc.constantFrom('WORD ৮ শতাংশ', '৮ শতাংশ WORD', 'WORD ৮ (আট) শতাংশ', 'আট শতাংশ জমির WORD');

  assertProperty(templates, unknownWords, (template, word) => {
    expect(parseText(template.replace('WORD', word)).doubtCode).toBe('partly_read');
  });
});
