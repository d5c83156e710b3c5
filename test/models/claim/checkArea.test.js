import fc from 'fast-check';
import { assertProperty } from '../../support/assertProperty.js';
import {
  createField,
  createIllegibleField,
  createLand,
  createParty,
  createSurveyNumber,
  createUncertainField,
} from '../../support/transcriptBuilders.js';
import { checkClaimItem } from './checkClaimItem.js';

const SECOND_ROW = { dags: [createSurveyNumber('আর.এস', '৩০০')], transferredArea: '১০ শতাংশ' };

function checkArea(claim, transcriptOverrides) {
  return checkClaimItem('area', claim, transcriptOverrides);
}

describe('one row of 6.5 decimals', () => {
  test.each([
    ['৬.৫', 'decimal', 'matches', 'area_equal'],
    ['0.065', 'acre', 'matches', 'area_equal'],
    ['২,৮৩১', 'sqft', 'matches', 'area_equal'],
    ['৩', 'katha', 'matches', 'area_part'],
    ['৬.৫১', 'decimal', 'does_not_match', 'area_exceeds_deed'],
  ])('%s %s: %s, %s', (area, areaUnit, outcome, reasonCode) => {
    expect(checkArea({ area, areaUnit })).toMatchObject({ outcome, reasonCode });
  });

  test('gives the excess and the standard that converted the claim', () => {
    expect(checkArea({ area: '৫', areaUnit: 'katha' })).toMatchObject({
      claimedDecimal: expect.closeTo(8.264, 3),
      deedDecimal: 6.5,
      excessDecimal: expect.closeTo(1.764, 3),
      standardNames: ['kathaSqft'],
      deedValues: [{ fieldPath: 'lands.0.transferredArea' }],
    });
  });

  test('matches exactly the areas that are not larger', () => {
    assertProperty(fc.integer({ min: 600, max: 700 }), (count) => {
      const { outcome } = checkArea({ area: String(count), areaUnit: 'ajutangsho' });
      expect(outcome).toBe(count <= 650 ? 'matches' : 'does_not_match');
    });
  });
});

test('four katha equal 6.6 decimals, as people round them', () => {
  const lands = [createLand({ transferredArea: '৬.৬ শতাংশ' })];

  expect(checkArea({ area: '৪', areaUnit: 'katha' }, { lands }).reasonCode).toBe('area_equal');
});

test.each([
  ['value_missing', { transferredArea: null }],
  ['value_uncertain', { transferredArea: createUncertainField('৬.৫ শতাংশ') }],
  ['value_uncertain', { transferredArea: '০.৩৩০০ শতাংশ' }],
  ['unit_unknown', { transferredArea: '২ পাখি' }],
  ['deed_inconsistent', { transferredArea: createField('২৪ (আটাশ) শতাংশ', 'user_confirmed') }],
  ['deed_inconsistent', { dagArea: '৪ শতাংশ' }],
  ['dag_area_unknown', { dags: [createSurveyNumber('আর.এস', '২৬২'), createSurveyNumber('আর.এস', '২৬৩')] }],
  ['dag_area_unknown', { dags: [createSurveyNumber('আর.এস', '২৬২'), createSurveyNumber('', '২৬৩')] }],
  ['dag_area_unknown', { dags: [createSurveyNumber('এস.এ ও আর.এস', '২৬২'), createSurveyNumber('R.S', '২৬৩')] }],
])('cannot tell 5 decimals of dag 262 with the reason %s', (reasonCode, landOverrides) => {
  const item = checkArea({ area: '৫', dagNumber: '২৬২' }, { lands: [createLand(landOverrides)] });

  expect(item).toMatchObject({ outcome: 'cannot_tell', reasonCode });
});

test('cannot rule a larger area out when pages are missing', () => {
  expect(checkArea({ area: '১০' }, { statedSheetCount: '৯' }).reasonCode).toBe('schedule_incomplete');
});

describe('rows of 6.5 and 10 decimals', () => {
  test.each([
    ['', '১৬.৫', 'area_equal'],
    ['২৬২, ৩০০', '১৬.৫', 'area_equal'],
    ['৩০০', '১০', 'area_equal'],
    ['২৬২', '১০', 'area_exceeds_deed'],
    ['৯৯৯', '১০', 'row_unknown'],
    ['৩০০/১', '১০', 'row_unknown'],
    ['৯৯৯', '১৭', 'area_exceeds_deed'],
  ])('dag "%s" with %s decimals gives %s', (dagNumber, area, reasonCode) => {
    expect(checkArea({ dagNumber, area }, { lands: [createLand(), createLand(SECOND_ROW)] }).reasonCode).toBe(
      reasonCode,
    );
  });

  test.each([
    ['রোকেয়া বেগম', 'area_equal'],
    ['হাশেম আলী', 'area_exceeds_deed'],
    ['', 'allottee_unknown'],
  ])('in a partition, seller "%s" with 10 decimals gives %s', (sellerName, reasonCode) => {
    const lands = [createLand({ allottee: 'হাশেম আলী' }), createLand({ ...SECOND_ROW, allottee: 'রোকেয়া বেগম' })];

    expect(checkArea({ sellerName, area: '১০' }, { deedType: 'বণ্টননামা', lands }).reasonCode).toBe(reasonCode);
  });
});

describe('two co-owners of 6.5 decimals', () => {
  function checkShare(claim, firstShare, secondShare) {
    const recipients = [
      createParty('রোকেয়া বেগম', { share: firstShare }),
      createParty('জামাল হোসেন', { share: secondShare }),
    ];
    return checkArea({ sellerName: 'রোকেয়া বেগম', area: '১', ...claim }, { recipients });
  }

  test.each([
    ['১/৪', '৩/৪', 1.625],
    ['চার আনা', 'বারো আনা', 1.625],
    ['২৫ শতাংশ', '৭৫ শতাংশ', 1.625],
    ['২.৫ শতাংশ', '৪ শতাংশ', 2.5],
    ['সমান অংশ', 'সমান অংশ', 3.25],
  ])('shares of %s and %s give the first %d decimals', (firstShare, secondShare, shareDecimal) => {
    expect(checkShare({}, firstShare, secondShare)).toMatchObject({
      outcome: 'matches',
      reasonCode: 'area_within_share',
      shareDecimal,
    });
  });

  test("more than the seller's share does not match", () => {
    expect(checkShare({ area: '৪' }, '১/২', '১/২')).toMatchObject({
      outcome: 'does_not_match',
      reasonCode: 'area_exceeds_share',
      excessDecimal: 0.75,
    });
  });

  test.each([
    ['are not stated', null, null],
    ['do not add up', '১/২', '১/৪'],
  ])('cannot tell when the shares %s', (_, firstShare, secondShare) => {
    expect(checkShare({}, firstShare, secondShare)).toMatchObject({
      outcome: 'cannot_tell',
      reasonCode: 'shares_unknown',
    });
  });

  test('cannot tell against an uncertain share', () => {
    expect(checkShare({}, createUncertainField('১/২'), '১/২').reasonCode).toBe('value_uncertain');
  });

  test('cannot tell without a seller', () => {
    expect(checkShare({ sellerName: '' }, '১/২', '১/২').reasonCode).toBe('seller_unknown');
  });

  test('more than the whole does not match even without shares', () => {
    expect(checkShare({ area: '৭' }, null, null).reasonCode).toBe('area_exceeds_deed');
  });

  test('both together cannot offer the whole when their shares leave a third to someone else', () => {
    const claim = { sellerName: 'রোকেয়া বেগম, জামাল হোসেন', area: '৬.৫' };

    expect(checkShare(claim, '১/৩', '১/৩').reasonCode).toBe('shares_unknown');
  });

  test('both together can offer the whole without shares', () => {
    expect(checkShare({ sellerName: 'রোকেয়া বেগম, জামাল হোসেন', area: '৬.৫' }, null, null).reasonCode).toBe(
      'area_equal',
    );
  });
});

test.each([
  ['a name ends in গং', createParty('রোকেয়া বেগম গং')],
  ['a label follows the গং', createParty('রোকেয়া বেগম গং (২য় পক্ষ)')],
  ['a name ends in দিং', createParty('রোকেয়া বেগম দিং')],
  ['one name field holds two people', createParty('রোকেয়া বেগম ও জামাল হোসেন')],
  ['the only recipient read has half', createParty('রোকেয়া বেগম', { share: '১/২ অংশ' })],
  ['the only share is half and its area', createParty('রোকেয়া বেগম', { share: '১/২ অংশ (৩.২৫ শতাংশ)' })],
  ['the only share is a smaller area', createParty('রোকেয়া বেগম', { share: '৩ শতাংশ' })],
  ['the only share is 50 percent', createParty('রোকেয়া বেগম', { share: '৫০ শতাংশ' })],
  ['the only share is half, written twice', createParty('রোকেয়া বেগম', { share: '৮ আনা (৮ আনা)' })],
  ['the only share is in signs', createParty('রোকেয়া বেগম', { share: '৷৷' })],
  ['the only share is illegible', createParty('রোকেয়া বেগম', { share: createIllegibleField() })],
])('assumes other co-owners when %s', (_, recipient) => {
  expect(checkArea({ sellerName: 'রোকেয়া বেগম', area: '৬.৫' }, { recipients: [recipient] }).reasonCode).toBe(
    'shares_unknown',
  );
});

test.each(['ষোল আনা', '১০০%', '৬.৫ শতাংশ', 'সম্পূর্ণ অংশ'])(
  'an only recipient with a share of %s owns it all',
  (share) => {
    const recipients = [createParty('রোকেয়া বেগম', { share })];

    expect(checkArea({ sellerName: 'রোকেয়া বেগম', area: '৬.৫' }, { recipients }).reasonCode).toBe('area_equal');
  },
);

test('cannot divide equal shares among co-owners who are not all named', () => {
  const recipients = ['রোকেয়া বেগম', 'জামাল হোসেন গং'].map((name) => createParty(name, { share: 'সমান অংশ' }));

  expect(checkArea({ sellerName: 'রোকেয়া বেগম', area: '৩.২৫' }, { recipients }).reasonCode).toBe('shares_unknown');
});

test('an allottee whose name ends in গং does not own the whole row', () => {
  const deed = { deedType: 'বণ্টননামা', lands: [createLand({ allottee: 'রোকেয়া বেগম গং' })] };

  expect(checkArea({ sellerName: 'রোকেয়া বেগম', area: '৬.৫' }, deed).reasonCode).toBe('shares_unknown');
});

test("cannot tell whose a dag is when each recipient's share is the area of one row", () => {
  const deed = {
    recipients: [createParty('রোকেয়া বেগম', { share: '৬.৫ শতাংশ' }), createParty('জামাল হোসেন', { share: '১০ শতাংশ' })],
    lands: [createLand(), createLand(SECOND_ROW)],
  };

  expect(checkArea({ sellerName: 'রোকেয়া বেগম', dagNumber: '৩০০', area: '৩' }, deed).reasonCode).toBe('shares_unknown');
});

describe('one number in rows of 6.5 and 10 decimals', () => {
  test.each([
    ['a dag of two surveys', { dagNumber: '২৬২' }, { dags: [createSurveyNumber('এস.এ', '২৬২')] }],
    ['a dag of two mouzas', { dagNumber: '২৬২' }, { mouza: 'বকুলটেক' }],
    ['a khatian of two mouzas', { khatianNumber: '৪৬৫' }, { mouza: 'বকুলটেক' }],
  ])('does not add the rows of %s', (_, claim, secondRow) => {
    const lands = [createLand(), createLand({ transferredArea: '১০ শতাংশ', ...secondRow })];

    expect(checkArea({ ...claim, area: '১৬.৫' }, { lands }).reasonCode).toBe('row_unknown');
  });

  test('does not add the rows of a dag whose mouzas are illegible', () => {
    const mouza = createIllegibleField();
    const lands = [createLand({ mouza }), createLand({ mouza, transferredArea: '১০ শতাংশ' })];

    expect(checkArea({ dagNumber: '২৬২', area: '১৬.৫' }, { lands }).reasonCode).toBe('row_unknown');
  });

  test('adds the rows of one dag that lies in two khatians', () => {
    const secondRow = createLand({ transferredArea: '১০ শতাংশ', khatians: [createSurveyNumber('আর.এস', '৭০')] });

    expect(checkArea({ dagNumber: '২৬২', area: '১৬.৫' }, { lands: [createLand(), secondRow] }).reasonCode).toBe(
      'area_equal',
    );
  });
});

test('cannot tell against a row that exceeds the stated total while another row is illegible', () => {
  const lands = [createLand(), createLand({ ...SECOND_ROW, transferredArea: createIllegibleField() })];

  expect(checkArea({ dagNumber: '২৬২', area: '৬' }, { lands, statedTotalArea: '৪ শতাংশ' }).reasonCode).toBe(
    'deed_inconsistent',
  );
});
