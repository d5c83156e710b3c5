import { DEFAULT_UNIT_STANDARDS } from '../../../src/models/areaUnits.js';
import { checkClaim } from '../../../src/models/claim/checkClaim.js';
import { EMPTY_CLAIM } from '../../../src/models/claim/claimSchema.js';
import { isClaimEmpty, validateClaim } from '../../../src/models/claim/parseClaim.js';
import { createTranscript } from '../../support/transcriptBuilders.js';

const TRUE_CLAIM = {
  ...EMPTY_CLAIM,
  sellerName: 'রোকেয়া বেগম',
  mouza: 'শিমুলতলী',
  dagNumber: '২৬২',
  khatianNumber: '৪৬৫',
  area: '৬.৫',
};

function checkAgainstSale(claim, transcriptOverrides) {
  return checkClaim(claim, createTranscript(transcriptOverrides), DEFAULT_UNIT_STANDARDS);
}

test.each([
  ['matches', {}],
  ['cannot_tell', { sellerName: 'রোকেয়া' }],
  ['does_not_match', { sellerName: 'রোকেয়া', area: '৭' }],
])('the worst item makes the overall outcome %s', (outcome, overrides) => {
  expect(checkAgainstSale({ ...TRUE_CLAIM, ...overrides }).outcome).toBe(outcome);
});

test('lists the most urgent item first', () => {
  const { items } = checkAgainstSale({ ...TRUE_CLAIM, khatianNumber: '৪৬৫/১', area: '৭' });

  expect(items.map((item) => item.name)).toEqual(['area', 'khatianNumber', 'sellerName', 'mouza', 'dagNumber']);
});

test('checks only what was filled in', () => {
  expect(checkAgainstSale({ ...EMPTY_CLAIM, dagNumber: ' 262 ' }).items).toMatchObject([
    { name: 'dagNumber', claimedText: '262' },
  ]);
});

test('cannot tell anything from a deed with no parties and no land', () => {
  const { items } = checkAgainstSale(TRUE_CLAIM, { donors: [], recipients: [], lands: [] });

  expect(items.map((item) => item.reasonCode)).toEqual(Array(5).fill('value_missing'));
});

test('nothing matches a correction deed, which also holds the wrong values', () => {
  const { items } = checkAgainstSale(TRUE_CLAIM, { deedType: 'ভ্রম সংশোধন' });

  expect(items.map((item) => item.reasonCode)).toEqual(Array(5).fill('prior_deed_needed'));
});

test('a claim of spaces is empty', () => {
  expect(isClaimEmpty({ ...EMPTY_CLAIM, mouza: ' ', survey: 'RS' })).toBe(true);
});

test('a claim with one text is not empty', () => {
  expect(isClaimEmpty({ ...EMPTY_CLAIM, mouza: 'শিমুলতলী' })).toBe(false);
});

test.each([
  ['sellerName', '...', 'name_invalid'],
  ['dagNumber', 'দুইশ', 'identifier_invalid'],
  ['khatianNumber', '৪৬.৫', 'identifier_invalid'],
  ['dagNumber', '১,২৬২', 'identifier_ambiguous'],
  ['area', '০', 'area_invalid'],
  ['area', '-৫', 'area_invalid'],
  ['area', '৫ কাঠা', 'area_invalid'],
])('%s of "%s" is invalid', (textName, text, errorCode) => {
  expect(validateClaim({ ...EMPTY_CLAIM, [textName]: text })).toEqual({ [textName]: errorCode });
});

test('refuses an invalid claim instead of skipping its item', () => {
  expect(() => checkAgainstSale({ ...TRUE_CLAIM, area: 'অনেক' })).toThrow('claim has invalid texts: area');
});
