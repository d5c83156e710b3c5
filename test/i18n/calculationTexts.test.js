import { createCalculationReport } from '../../src/i18n/calculations/createCalculationReport.js';
import { formatCalculationText } from '../../src/i18n/calculations/formatCalculationText.js';
import { formatInputError } from '../../src/i18n/calculations/formatInputError.js';
import { listWorkingSteps } from '../../src/i18n/calculations/listWorkingSteps.js';
import { describeCalculation } from '../../src/i18n/describeCalculation.js';
import { DEFAULT_UNIT_STANDARDS } from '../../src/models/areaUnits.js';
import { createConversion } from '../../src/models/calculations/conversion.js';
import { createHistoryEntry } from '../../src/models/history/historyEntry.js';
import { evaluatePlot, evaluateShare, typeOwnerForms, typeShareTexts } from '../support/calculationBuilders.js';

const calculatePlot = (form) => evaluatePlot(form).calculation;
const calculateShare = (wholeDecimal, texts) =>
  evaluateShare({ wholeDecimal, shareTexts: typeShareTexts(texts) }).calculation;
const calculateReverse = (form) => evaluateShare({ mode: 'reverse', ...form }).calculation;
const calculateOwners = (owners) =>
  evaluateShare({ mode: 'owners', wholeDecimal: '74', ownerForms: typeOwnerForms(owners) }).calculation;
const convertDecimals = (amount, source) =>
  createConversion({ amount, unit: 'decimal', source }, DEFAULT_UNIT_STANDARDS);

const UNEVEN_PLOT = { shape: 'quadrilateral', north: '100', east: '50', south: '70', west: '40' };
const ONE_SEVENTH = { notation: 'fraction', numerator: '1', denominator: '7' };
const ONE_THIRD = { ana: '5', ganda: '6', kada: '2', kranti: '2' };
const UNBALANCED_OWNERS = [
  { name: 'করিম', ana: '9', ganda: '10' },
  { ana: '6', ganda: '5' },
];

describe('an input error', () => {
  test.each([
    [{ code: 'misplaced_comma' }, 'কমা (,)'],
    [{ code: 'too_large', maxValue: 1000000 }, '১০,০০,০০০ বা তার কম'],
    [{ code: 'whole_holding' }, '১৬ আনা মানে পুরো জমি'],
    [{ code: 'diagonal_out_of_range', minValue: 0, maxValue: 110 }, '০-এর বেশি আর ১১০-এর কম'],
  ])('names the cause of %j', (error, expected) => {
    expect(formatInputError(error)).toContain(expected);
  });
});

describe('a report', () => {
  test.each([
    ['an estimate', calculatePlot(UNEVEN_PLOT), '৮.৭৮১ শতাংশ (আনুমানিক)'],
    ['an uncertain amount', convertDecimals(33, 'uncertainDeed'), '১৯.৯৬৫ কাঠা (অস্পষ্ট)'],
    ['1/6', calculateReverse({ ...ONE_SEVENTH, denominator: '6' }), '২ আনা ১৩ গন্ডা ১ কড়া ১ ক্রান্তি'],
    ['1/7', calculateReverse(ONE_SEVENTH), 'প্রায় ২ আনা ৫ গন্ডা ২ কড়া ২ ক্রান্তি ১১ তিল'],
    ['8.25 of 33 decimals', calculateReverse({ partDecimal: '8.25', wholeDecimal: '33' }), '৪ আনা'],
    ['a share of 1.000', calculateReverse({ notation: 'proportion', proportion: '1.000' }), '১৬ আনা'],
    ['three thirds', calculateOwners([ONE_THIRD, ONE_THIRD, ONE_THIRD]), 'ঠিক ষোল আনা মিলেছে'],
    ['a deficit', calculateOwners(UNBALANCED_OWNERS), 'ষোল আনা থেকে ৫ গন্ডা কম'],
    ['an excess', calculateOwners([{ ana: '8' }, { ana: '8', til: '1' }]), 'ষোল আনার চেয়ে ১ তিল বেশি'],
  ])('has the headline of %s', (_title, calculation, expected) => {
    expect(createCalculationReport(calculation, 3).headline).toBe(expected);
  });

  test('shows a share as a fraction and to six places, whatever the setting', () => {
    const { detailRows } = createCalculationReport(calculateShare('100', { ana: '4', ganda: '5' }), 2);

    expect(detailRows.map((row) => row.value)).toEqual(['১৭/৬৪', '০.২৬৫৬২৫', '১৬.০৭']);
  });

  test.each([
    [{ ...UNEVEN_PLOT, diagonal: '80.62' }, 'গড় পদ্ধতিতে হতো ৮.৭৮১ শতাংশ, মানে ০.৯৭৬ শতাংশ বেশি।'],
    [
      { shape: 'quadrilateral', north: '40', south: '40', east: '30', west: '30', diagonal: '50' },
      'গড় পদ্ধতিতেও একই পরিমাণ হয়।',
    ],
  ])('compares %j with its average', (form, expected) => {
    expect(createCalculationReport(calculatePlot(form), 3).note).toBe(expected);
  });
});

describe('a History row', () => {
  const describeRow = (calculation) => describeCalculation(createHistoryEntry({ ...calculation, label: '' }), 3);

  test.each([
    ['৬০ × ৩০ ফুট · ৪.১৩২ শতাংশ', calculatePlot({ length: '60', width: '30' })],
    [
      '৪৫ ফুট ৬ ইঞ্চি × ৩০ ফুট · ৩.১৩৪ শতাংশ',
      calculatePlot({ lengthUnit: 'footInch', length: '45', lengthInches: '6', width: '30' }),
    ],
    ['৩৩ শতাংশ = ১৯.৯৬৫ কাঠা', convertDecimals(33, 'typed')],
    ['৭৪ শতাংশের ১/৩ · ২৪.৬৬৭ শতাংশ', calculateShare('74', ONE_THIRD)],
    ['১/৭ = প্রায় ২ আনা ৫ গন্ডা ২ কড়া ২ ক্রান্তি ১১ তিল', calculateReverse(ONE_SEVENTH)],
    ['৭৪ শতাংশে ২ জন মালিক · ষোল আনা থেকে ৫ গন্ডা কম', calculateOwners(UNBALANCED_OWNERS)],
  ])('has the subtitle %s', (expected, calculation) => {
    expect(describeRow(calculation).subtitle).toBe(expected);
  });

  test.each([
    ['আনুমানিক', calculatePlot(UNEVEN_PLOT)],
    ['মিলিয়ে নিন', convertDecimals(33, 'uncertainDeed')],
    ['ষোল আনা মেলেনি', calculateOwners(UNBALANCED_OWNERS)],
  ])('has the badge %s', (label, calculation) => {
    expect(describeRow(calculation).badge).toEqual({ label, tone: 'warning' });
  });

  test('is titled after its calculator when it has no label', () => {
    expect(describeRow(convertDecimals(33, 'typed')).title).toBe('একক রূপান্তর');
  });
});

describe('shared text', () => {
  test('holds the label, the inputs, the results and the standard', () => {
    const record = { ...calculatePlot({ length: '60', width: '30' }), label: 'উত্তর ভিটা' };

    expect(formatCalculationText(record, 3).split('\n\n')).toEqual([
      'উত্তর ভিটা\nজমির মাপ',
      'জমির আকার: আয়তাকার\nদৈর্ঘ্য: ৬০ ফুট\nপ্রস্থ: ৩০ ফুট',
      'জমির পরিমাণ: ৪.১৩২ শতাংশ\nবর্গফুট: ১,৮০০\nকাঠা: ২.৫০০\nবিঘা: ০.১২৫\nএকর: ০.০৪১\nচলতি কথায়: ২ কাঠা ৮ ছটাক',
      '১ কাঠা = ৭২০ বর্গফুট ধরে হিসাব।\nষোল আনা অ্যাপে হিসাব করা',
    ]);
  });

  test.each([
    ['এটি গড় ধরে আনুমানিক হিসাব', calculatePlot(UNEVEN_PLOT)],
    ['পরিমাণ: ৩৩ শতাংশ (অস্পষ্ট)', convertDecimals(33, 'uncertainDeed')],
    ['করিম: ৪৩.৯৩৮ শতাংশ (৯ আনা ১০ গন্ডা · ২৬.৫৮২ কাঠা)\nমালিক ২: ২৮.৯০৬ শতাংশ', calculateOwners(UNBALANCED_OWNERS)],
  ])('says %j', (expected, calculation) => {
    expect(formatCalculationText(calculation, 3)).toContain(expected);
  });
});

describe('the working', () => {
  test.each([
    ['১০ × ৩.২৮০৮৪ = ৩২.৮০৮৪ ফুট', { lengthUnit: 'metre', length: '10', width: '5' }],
    ['৪৫ + (৬ ÷ ১২) = ৪৫.৫ ফুট', { lengthUnit: 'footInch', length: '45', lengthInches: '6', width: '30' }],
    ['(১০০ + ৭০) ÷ ২ = ৮৫ ফুট', UNEVEN_PLOT],
    ['৩,৮২৫ ÷ ৪৩৫.৬ = ৮.৭৮১ শতাংশ', UNEVEN_PLOT],
    ['(২১ × ৮ × ৭ × ৬)-এর বর্গমূল = ৮৪ বর্গফুট', { shape: 'triangle', firstSide: '13', secondSide: '14', thirdSide: '15' }],
    ['২৪ + ৬ = ৩০ বর্গফুট', { shape: 'quadrilateral', north: '15', east: '13', south: '5', west: '3', diagonal: '4' }],
  ])('has the step %s', (expected, form) => {
    expect(listWorkingSteps(calculatePlot(form), 3).map((step) => step.equation)).toContain(expected);
  });
});
