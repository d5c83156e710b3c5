import { createShareTexts, editShareTexts, parseShareTexts } from '../../../src/models/shares/shareTexts.js';
import { typeShareTexts } from '../../support/calculationBuilders.js';

test('counts a blank unit as 0', () => {
  expect(parseShareTexts(typeShareTexts({ ganda: '৫' }))).toEqual({ tilCount: 1200, errors: {} });
});

test('gives neither a share nor an error for untouched fields', () => {
  expect(parseShareTexts(createShareTexts())).toEqual({ tilCount: null, errors: {} });
});

test.each([
  [{ ana: '16' }, { ana: { code: 'whole_holding' } }],
  [{ ana: '17' }, { ana: { code: 'too_large', maxValue: 15 } }],
  [{ ganda: '20' }, { ganda: { code: 'too_large', maxValue: 19 } }],
  [{ kada: '4' }, { kada: { code: 'too_large', maxValue: 3 } }],
  [{ kranti: '3' }, { kranti: { code: 'too_large', maxValue: 2 } }],
  [{ til: '20' }, { til: { code: 'too_large', maxValue: 19 } }],
  [{ ana: '4', ganda: '2.5' }, { ganda: { code: 'not_integer' } }],
  [{ ana: '0', ganda: '0', kada: '0', kranti: '0', til: '0' }, { share: { code: 'zero_share' } }],
])('refuses the share %j', (textByName, errors) => {
  expect(parseShareTexts(typeShareTexts(textByName))).toEqual({ tilCount: null, errors });
});

test('fills in the numbers from the signs, which stay as typed', () => {
  expect(typeShareTexts({ signs: '।/6' })).toEqual({
    ana: '৫',
    ganda: '৬',
    kada: '',
    kranti: '',
    til: '',
    signs: '।/6',
  });
});

test('fills in the signs from the numbers, which stay as typed', () => {
  expect(typeShareTexts({ ana: '05', ganda: '6' })).toMatchObject({ ana: '05', ganda: '6', signs: '৷৴ ৬' });
});

test('drops the previous share when the signs become invalid', () => {
  const shareTexts = editShareTexts(typeShareTexts({ signs: '৷৷' }), 'signs', '৷৷৷');

  expect(parseShareTexts(shareTexts)).toEqual({ tilCount: null, errors: { signs: { code: 'signs_invalid' } } });
});
