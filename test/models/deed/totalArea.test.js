import { DEFAULT_UNIT_STANDARDS } from '../../../src/models/areaUnits.js';
import { describeDeed } from '../../../src/models/deed/describeDeed.js';
import { createLand, createTranscript, createUncertainField } from '../../support/transcriptBuilders.js';

function getTotalArea(secondRowArea, overrides) {
  const lands = [createLand({ transferredArea: '৬.১ শতাংশ' }), createLand({ transferredArea: secondRowArea })];
  return describeDeed(createTranscript({ lands, ...overrides }), DEFAULT_UNIT_STANDARDS).totalArea;
}

test('adds rows in different units without rounding error', () => {
  expect(getTotalArea('০.০৪২০ একর')).toMatchObject({ amountDecimal: 10.3, isUncertain: false, isRegional: false });
});

test.each([
  ['a row is uncertain', createUncertainField('৪.২ শতক'), {}],
  ['the deed states another total', '৪.২ শতক', { statedTotalArea: '১২ শতক' }],
  ['a correction deed has several rows', '৪.২ শতক', { deedType: 'ভ্রম সংশোধন' }],
])('the total is uncertain when %s', (_, secondRowArea, overrides) => {
  expect(getTotalArea(secondRowArea, overrides)).toMatchObject({ amountDecimal: 10.3, isUncertain: true });
});

test.each([
  ['a row has no area', null, {}],
  ['a row is in a unit of unknown size', '২ পাখি', {}],
  ['the deed is a partition', '৪.২ শতক', { deedType: 'বণ্টননামা' }],
  ['the deed is an exchange', '৪.২ শতক', { deedType: 'এওয়াজ' }],
])('there is no total when %s', (_, secondRowArea, overrides) => {
  expect(getTotalArea(secondRowArea, overrides)).toBeNull();
});

test('the total is uncertain when a row exceeds its dag', () => {
  expect(getTotalArea('৬৫ শতক')).toMatchObject({ amountDecimal: 71.1, isUncertain: true });
});
