import { DEFAULT_UNIT_STANDARDS } from '../../../src/models/areaUnits.js';
import { describeDeed } from '../../../src/models/deed/describeDeed.js';
import {
  createField,
  createIllegibleField,
  createLand,
  createParty,
  createSurveyNumber,
  createTranscript,
  createUncertainField,
} from '../../support/transcriptBuilders.js';

function listFindings(overrides) {
  return describeDeed(createTranscript(overrides), DEFAULT_UNIT_STANDARDS).findings;
}

function createRows(...transferredAreas) {
  return transferredAreas.map((transferredArea) => createLand({ transferredArea }));
}

function createKhatianRows(number) {
  return [createLand({ khatians: [createSurveyNumber('বি.এস', number)] })];
}

describe('a finding is reported with its fields and values', () => {
  test.each([
    [
      'area_words_mismatch',
      { lands: createRows('২৪ (আটাশ) শতাংশ') },
      ['lands.0.transferredArea'],
      { digitsDecimal: 24, wordsDecimal: 28 },
    ],
    [
      'price_words_mismatch',
      { consideration: '৫,০০০ (ছয় হাজার) টাকা' },
      ['consideration'],
      { digitsTaka: 5000, wordsTaka: 6000 },
    ],
    [
      'area_total_mismatch',
      { lands: createRows('৯ শতাংশ', '১৩ শতাংশ'), statedTotalArea: '২৪ শতাংশ' },
      ['statedTotalArea', 'lands.0.transferredArea', 'lands.1.transferredArea'],
      { rowsDecimal: 22, statedDecimal: 24 },
    ],
    [
      'area_exceeds_dag',
      { lands: createRows('০.৫৩ একর') },
      ['lands.0.transferredArea', 'lands.0.dagArea'],
      { transferredDecimal: 53, dagDecimal: 52 },
    ],
    ['government_khatian', { lands: createKhatianRows('০১') }, ['lands.0.khatians.0.number'], { surveyLabel: 'বি.এস' }],
    [
      'government_khatian',
      { lands: createKhatianRows('১/১') },
      ['lands.0.khatians.0.number'],
      { surveyLabel: 'বি.এস' },
    ],
    ['schedule_missing', { hasSchedule: false }, [], { fields: [] }],
    [
      'pages_missing',
      { statedSheetCount: '৫ (পাঁচ) ফর্দ' },
      ['statedSheetCount'],
      { statedSheetCount: 5, pageCount: 3, shouldSendPdf: false },
    ],
    ['deed_number_missing', { deedNumber: null }, ['deedNumber'], { fields: [{ status: 'absent' }] }],
    ['unnamed_parties', { donors: [createParty('হাশেম আলী গং।')] }, ['donors.0.name'], { partyName: 'হাশেম আলী গং।' }],
    ['signed_by_attorney', { attorney: 'জুবায়ের আহমদ' }, ['attorney'], { attorneyName: 'জুবায়ের আহমদ' }],
    [
      'regional_unit',
      { lands: createRows('১ কানি') },
      ['lands.0.transferredArea'],
      { amountText: '১ কানি', amountDecimal: 40, standardName: 'kaniDecimal' },
    ],
  ])('%s', (code, overrides, fieldPaths, values) => {
    expect(listFindings(overrides)).toMatchObject([{ code, fieldPaths, occurrences: [values] }]);
  });

  test.each(['বায়নানামা', 'আমমোক্তারনামা', 'বন্ধকী দলিল', 'অছিয়তনামা', 'ইজারা'])(
    'ownership_not_transferred for %s',
    (deedType) => {
      expect(listFindings({ deedType })).toMatchObject([
        { code: 'ownership_not_transferred', fieldPaths: ['deedType'] },
      ]);
    },
  );
});

describe('nothing is reported for', () => {
  test.each([
    ['a consistent sale', {}],
    ['a heba', { deedType: 'হেবা' }],
    ['area words in another unit', { lands: createRows('০৬৫০ অযুতাংশ (সাড়ে ছয় শতাংশ)') }],
    ['garbled area words', { lands: createRows('২৩৭৫ (দুই হাজার তিনশত পচাওর) অযুতাংশ') }],
    ['garbled price words', { consideration: '৭,২০,০০০/- (সাত লহ্ম বিশ হাজার) টাকা' }],
    ['rows that add up to the total', { lands: createRows('৯ শতাংশ', '১৩৫০ অযুতাংশ'), statedTotalArea: '০.২২৫০ একর' }],
    [
      'rounded thirds of the total',
      { lands: createRows('৩.৩৩ শতক', '৩.৩৩ শতক', '৩.৩৩ শতক'), statedTotalArea: '১০ শতক' },
    ],
    ['a total beside a row with no area', { lands: createRows('৯ শতাংশ', null), statedTotalArea: '২৪ শতাংশ' }],
    [
      'the two sides of an exchange',
      { deedType: 'এওয়াজ', lands: createRows('৯ শতক', '৯ শতক'), statedTotalArea: '৯ শতক' },
    ],
    ['the transfer of a whole dag', { lands: createRows('০.৫২ একর') }],
    ['khatian 11', { lands: createKhatianRows('১১') }],
    ['dag 1', { lands: [createLand({ dags: [createSurveyNumber('আর.এস', '১')] })] }],
    ['as many pages as stated sheets', { statedSheetCount: '৩' }],
    ['a certified copy with fewer pages', { statedSheetCount: '৯', isCertifiedCopy: true }],
    ['an illegible deed number', { deedNumber: createIllegibleField() }],
    ['a name whose last word only ends in গং', { recipients: [createParty('ইউনিভার্সিটি অব চিটাগং')] }],
    ['katha restated in decimals', { lands: createRows('৫ কাঠা বা ৮.২৫ শতাংশ') }],
    ['katha whose total is in decimals', { lands: createRows('৫ কাঠা'), statedTotalArea: '৮.২৫ শতাংশ' }],
  ])('%s', (_, overrides) => {
    expect(listFindings(overrides)).toEqual([]);
  });
});

test('the person whom a power of attorney appoints has not signed for the owner', () => {
  const findings = listFindings({ deedType: 'আমমোক্তারনামা', attorney: 'রোকেয়া বেগম' });

  expect(findings).toMatchObject([{ code: 'ownership_not_transferred' }]);
});

test('advises a PDF above ten sheets', () => {
  expect(listFindings({ statedSheetCount: '১১' })[0].occurrences[0].shouldSendPdf).toBe(true);
});

test('a regional unit of unknown size is reported without a value', () => {
  expect(listFindings({ lands: createRows('২ পাখি') })).toMatchObject([
    { code: 'regional_unit', occurrences: [{ amountDecimal: null, standardName: null }] },
  ]);
});

test('several occurrences make one finding', () => {
  expect(listFindings({ lands: createRows('২ কাঠা', '৩ কাঠা') })).toMatchObject([
    { code: 'regional_unit', fieldPaths: ['lands.0.transferredArea', 'lands.1.transferredArea'] },
  ]);
});

test('a finding that rests on an uncertain reading says so', () => {
  expect(listFindings({ lands: createKhatianRows(createUncertainField('১')) })[0].isUncertain).toBe(true);
});

test('a confirmed mismatch is still reported, now as certain', () => {
  const findings = listFindings({ lands: createRows(createField('২৪ (আটাশ) শতাংশ', 'user_confirmed')) });

  expect(findings).toMatchObject([{ code: 'area_words_mismatch', isUncertain: false }]);
});
