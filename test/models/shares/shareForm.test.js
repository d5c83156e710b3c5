import { formatAreaValue } from '../../../src/models/areaUnits.js';
import { createShareForm, hasShareTextErrors } from '../../../src/models/shares/shareForm.js';
import { evaluateShare, typeOwnerForms, typeShareTexts } from '../../support/calculationBuilders.js';

const OWNERS_FORM = { mode: 'owners', wholeDecimal: '74' };

test.each([
  [{ ana: '4', ganda: '4' }, '33', '৮.৬৬৩'],
  [{ ana: '4' }, '33', '৮.২৫০'],
  [{ ana: '5', ganda: '6', kada: '2', kranti: '2' }, '74', '২৪.৬৬৭'],
])('gives %j of %s decimals as %s', (textByName, wholeDecimal, expected) => {
  const { calculation } = evaluateShare({ wholeDecimal, shareTexts: typeShareTexts(textByName) });

  expect(formatAreaValue(calculation.outputs.decimal, 'decimal', 3)).toBe(expected);
});

test('refuses a holding over 100,000 decimals', () => {
  expect(evaluateShare({ wholeDecimal: '100001', shareTexts: typeShareTexts({ ana: '4' }) })).toMatchObject({
    calculation: null,
    errors: { wholeDecimal: { code: 'too_large', maxValue: 100000 } },
  });
});

test('reverses a fraction without a holding', () => {
  const { calculation } = evaluateShare({ mode: 'reverse', notation: 'fraction', numerator: '1', denominator: '4' });

  expect(calculation.outputs).toEqual({ shareFraction: 0.25 });
});

test('waits for the holding before it reverses an area', () => {
  expect(evaluateShare({ mode: 'reverse', notation: 'area', partDecimal: '10' }).calculation).toBeNull();
});

test.each([
  [{ notation: 'area', partDecimal: '34', wholeDecimal: '33' }, { partDecimal: { code: 'area_exceeds_whole' } }],
  [{ notation: 'fraction', numerator: '3', denominator: '2' }, { numerator: { code: 'fraction_exceeds_whole' } }],
  [{ notation: 'fraction', numerator: '1', denominator: '0' }, { denominator: { code: 'zero' } }],
  [{ notation: 'proportion', proportion: '250' }, { proportion: { code: 'proportion_exceeds_whole' } }],
  [{ notation: 'proportion', proportion: '0.000001' }, { proportion: { code: 'below_one_til' } }],
])('refuses to reverse %j', (texts, errors) => {
  expect(evaluateShare({ mode: 'reverse', ...texts })).toMatchObject({ calculation: null, errors });
});

test('skips a blank owner', () => {
  const ownerForms = typeOwnerForms([{ name: ' করিম ', ana: '8' }, {}]);

  expect(evaluateShare({ ...OWNERS_FORM, ownerForms }).calculation.owners).toEqual([{ name: 'করিম', tilCount: 38400 }]);
});

test.each([{ name: 'রহিম' }, { ganda: '25' }])('gives no total while an owner is %j', (owner) => {
  const ownerForms = typeOwnerForms([{ name: 'করিম', ana: '8' }, owner]);

  expect(evaluateShare({ ...OWNERS_FORM, ownerForms }).calculation).toBeNull();
});

test.each([
  { mode: 'single', wholeDecimal: '74.25', shareTexts: typeShareTexts({ signs: '৷৴৬৷৷৴৴' }) },
  { mode: 'reverse', notation: 'area', wholeDecimal: '74', partDecimal: '10.5' },
  { ...OWNERS_FORM, ownerForms: typeOwnerForms([{ name: 'করিম', ana: '8' }, { til: '7' }]) },
])('restores a $mode calculation from its stored inputs', (form) => {
  const { calculation } = evaluateShare(form);

  expect(evaluateShare(createShareForm(calculation.inputs, calculation.owners)).calculation).toEqual(calculation);
});

test.each([
  ['single', { shareTexts: typeShareTexts({ ganda: '25' }) }, true],
  ['single', { ownerForms: typeOwnerForms([{ ganda: '25' }]) }, false],
  ['owners', { ownerForms: typeOwnerForms([{ ana: '8' }, { ganda: '25' }]) }, true],
  ['reverse', { shareTexts: typeShareTexts({ ganda: '25' }) }, false],
])('reports only the share errors that the mode %s shows (case %#)', (mode, formOverrides, expected) => {
  expect(hasShareTextErrors({ ...createShareForm({ mode }), ...formOverrides })).toBe(expected);
});
