import fc from 'fast-check';
import { DEFAULT_UNIT_STANDARDS } from '../../../src/models/areaUnits.js';
import { getDeedCategory } from '../../../src/models/deed/parsing/deedCategories.js';
import { isPlausibleDate } from '../../../src/models/deed/parsing/isPlausibleDate.js';
import { parseIdentifier } from '../../../src/models/deed/parsing/parseIdentifier.js';
import { parseShare } from '../../../src/models/deed/parsing/parseShare.js';
import { parseSheetCount } from '../../../src/models/deed/parsing/parseSheetCount.js';
import { listSurveySeries } from '../../../src/models/deed/parsing/surveySeries.js';

describe('parseShare', () => {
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
  ])('%s is the fraction %d', (text, fraction) => {
    expect(parseShare(text, DEFAULT_UNIT_STANDARDS)).toEqual({ fraction, amountDecimal: null, isEqualShare: false });
  });

  test.each([
    ['৩২৫ অযুতাংশ', null, 3.25],
    ['৫০ শতাংশ', 0.5, 50],
    ['৫ গন্ডা', 1 / 64, 10],
    ['অসমান', null, null],
    ['৷৷৵', null, null],
  ])('%s is the fraction %p or the area %p', (text, fraction, amountDecimal) => {
    expect(parseShare(text, DEFAULT_UNIT_STANDARDS)).toEqual({ fraction, amountDecimal, isEqualShare: false });
  });

  test('recognises an equal share', () => {
    expect(parseShare('প্রত্যেকে সমান অংশে', DEFAULT_UNIT_STANDARDS).isEqualShare).toBe(true);
  });

  test('ana and ganda are sixteenths and 320ths', () => {
    const property = fc.property(fc.integer({ min: 1, max: 15 }), fc.integer({ min: 0, max: 19 }), (ana, ganda) => {
      const { fraction } = parseShare(`${ana} আনা ${ganda} গন্ডা`, DEFAULT_UNIT_STANDARDS);
      expect(fraction).toBeCloseTo(ana / 16 + ganda / 320, 12);
    });
    fc.assert(property, { seed: 16 });
  });
});

describe('getDeedCategory', () => {
  test.each([
    ['সাফ-কবালা দলিল', 'sale'],
    ['বিক্রয় কবলা', 'sale'],
    ['হেবার ঘোষণাপত্র', 'heba'],
    ['হেবা বিল এওয়াজ', 'heba'],
    ['দানপত্র', 'gift'],
    ['এওয়াজ বদল', 'exchange'],
    ['বন্টন নামা', 'partition'],
    ['বা\u09dfনাপত্র', 'sale_agreement'],
    ['জমি বিক্রয়ের চুক্তিপত্র', 'sale_agreement'],
    ['সাফ কবলার বায়নানামা', 'sale_agreement'],
    ['অপ্রত্যাহারযোগ্য পাওয়ার অব অ্যাটর্নি', 'power_of_attorney'],
    ['বিক্রয়ের ক্ষমতাসহ আম-মোক্তারনামা', 'power_of_attorney'],
    ['বন্ধকী দলিল', 'mortgage'],
    ['কট কবলা', 'mortgage'],
    ['অছিয়তনামা', 'will'],
    ['না-দাবী পত্র', 'release'],
    ['সাফ কবলার ভ্রম সংশোধন', 'correction'],
    ['ইজারা চুক্তি', 'lease'],
    ['বায়না বাতিল', 'other'],
    ['ক্ষমতা প্রদান', 'other'],
    ['বয়নামা', 'other'],
    ['হেবা রদ দলিল', 'other'],
    ['দানের অঙ্গীকারনামা', 'other'],
    ['বিনিময় চুক্তিপত্র', 'other'],
    ['জীবনস্বত্ব দানপত্র', 'other'],
    ['আমমোক্তার মূলে সাফ কবলা', 'sale'],
    ['কট কোবালা', 'mortgage'],
    ['বিক্রয়ের ক্ষমতাপত্র', 'power_of_attorney'],
  ])('%s is %s', (deedType, category) => {
    expect(getDeedCategory(deedType)).toBe(category);
  });
});

describe('listSurveySeries', () => {
  test.each([
    ['সি. এস.', ['CS']],
    ['এস,এ', ['SA']],
    ['পি.এস', ['SA']],
    ['আরএস খতিয়ান', ['RS']],
    ['হাল আর এস', ['RS']],
    ['R.S.', ['RS']],
    ['বি আর এস', ['BS']],
    ['সিএস ও এসএ', ['CS', 'SA']],
    ['সাবেক', []],
    ['সিটি জরিপ', []],
    ['বি.ডি.এস', []],
    ['', []],
  ])('"%s" names %j', (surveyLabel, seriesList) => {
    expect(listSurveySeries(surveyLabel)).toEqual(seriesList);
  });
});

describe('parseIdentifier', () => {
  test.each([
    ['০২৬২', '262'],
    ['৭০ / ১', '70/1'],
    ['২৩৪৮/০৭', '2348/07'],
    ['নং- ২৬২।', '262'],
    ['২৬২ (দুইশত বাষট্টি)', '262'],
    ['১১৫/ক', '115/ক'],
    ['১১৫ (ক)', '115/ক'],
    ['২৬২ (দুইশত তেষট্টি)', null],
    ['২৬২ (বাটা)', null],
    ['২৬২ (?)', null],
    ['...৬২', null],
    ['৬৭.৬৮', null],
    ['২৩৪৮ ৪', null],
    ['4S2', null],
    ['০', null],
  ])('%s gives %p', (text, identifier) => {
    expect(parseIdentifier(text)).toBe(identifier);
  });
});

describe('parseSheetCount', () => {
  test.each([
    ['১৩', 13],
    ['০৫ (পাঁচ) ফর্দে লিখিত', 5],
    ['দুই পাতার', 2],
    ['নয়টি ফর্দ', 9],
    ['৫ (সাত) ফর্দ', null],
  ])('%s gives %p', (text, count) => {
    expect(parseSheetCount(text)).toBe(count);
  });
});

describe('isPlausibleDate', () => {
  test.each([
    '০৯/০২/২০১৩ ইং',
    '৭/৬/০৮',
    '21.11.69',
    '২৯-০২-২০২০',
    '৫ই মার্চ ২০১৮',
    '১৪১৯ সন- ২৭ সাতাশে মাঘ',
    '৭ দিবস ৬ মাস ২০০৮ সন',
  ])('accepts %s', (text) => {
    expect(isPlausibleDate(text)).toBe(true);
  });

  test.each(['২৯/০২/২০১৯', '১২/১৩/২০১৯', '১২/০৬/২০২', '১২/০৬২০২৩', '৪৫ মার্চ ২০১৮', '১৪/০৩', 'গতকাল'])(
    'rejects %s',
    (text) => {
      expect(isPlausibleDate(text)).toBe(false);
    },
  );
});
