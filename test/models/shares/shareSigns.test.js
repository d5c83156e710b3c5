import fc from 'fast-check';
import { formatShareSigns, listUnitSigns, parseShareSigns } from '../../../src/models/shares/shareSigns.js';
import { convertShareToTil } from '../../../src/models/shares/shareUnits.js';
import { assertProperty } from '../../support/assertProperty.js';

test('lists each kada sign with its value', () => {
  expect(listUnitSigns('kada')).toEqual([
    { value: 1, sign: '৷' },
    { value: 2, sign: '৷৷' },
    { value: 3, sign: '৸' },
  ]);
});

test('lists the ana signs only up to fifteen', () => {
  expect(listUnitSigns('ana').at(-1)).toEqual({ value: 15, sign: '৸৶' });
});

test('writes the sixteen ana as a khatian does', () => {
  const signs = Array.from({ length: 16 }, (_, index) => formatShareSigns(convertShareToTil({ ana: index + 1 })));

  expect(signs.join(' ')).toBe('৴ ৵ ৶ ৷ ৷৴ ৷৵ ৷৶ ৷৷ ৷৷৴ ৷৷৵ ৷৷৶ ৸ ৸৴ ৸৵ ৸৶ ১');
});

test.each([
  [{ ana: 5, ganda: 6, kada: 2, kranti: 2 }, '৷৴ ৬ ৷৷ ৴৴'],
  [{ ana: 4, kada: 1 }, '৷ ০ ৷'],
  [{ ganda: 1 }, '০ ১'],
])('writes %j as %s', (share, expected) => {
  expect(formatShareSigns(convertShareToTil(share))).toBe(expected);
});

test.each([
  ['৷৴৬৷৷৴৴', { ana: 5, ganda: 6, kada: 2, kranti: 2 }],
  ['।/6॥//', { ana: 5, ganda: 6, kada: 2, kranti: 2 }],
  ['৵১৩৷৴', { ana: 2, ganda: 13, kada: 1, kranti: 1 }],
  ['৷৷০', { ana: 8 }],
  ['৵৹', { ana: 2 }],
  ['৻১০', { ganda: 10 }],
  ['৷৴৻৫', { ana: 5, ganda: 5 }],
  ['১৩৷৴', { ganda: 13, kada: 1, kranti: 1 }],
  ['৵৫৷৷৴৴১১', { ana: 2, ganda: 5, kada: 2, kranti: 2, til: 11 }],
])('reads %s as %j', (text, share) => {
  expect(parseShareSigns(text)).toEqual({ tilCount: convertShareToTil(share), error: null });
});

test.each(['১', '১৹', '০.২৫০', '০।৫', '1/3', '১/', '৫ ৬'])('does not guess what %s means without a sign', (text) => {
  expect(parseShareSigns(text)).toEqual({ tilCount: null, error: { code: 'signs_missing' } });
});

test.each(['৷৷৷', '৴৴', '৷২০', '৷৫৵', '৷৫৴৴৴', '৷৫৴২০', 'আনা'])('refuses the signs %s', (text) => {
  expect(parseShareSigns(text)).toEqual({ tilCount: null, error: { code: 'signs_invalid' } });
});

test('returns any share unchanged from its signs', () => {
  assertProperty(fc.integer({ min: 1, max: 76799 }), (tilCount) => {
    expect(parseShareSigns(formatShareSigns(tilCount)).tilCount).toBe(tilCount);
  });
});
