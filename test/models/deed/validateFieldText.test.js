import { validateFieldText } from '../../../src/models/deed/corrections/validateFieldText.js';

const DAG_PATH = 'lands.0.dags.1.number';
const AREA_PATH = 'lands.0.transferredArea';

test.each([
  ['name', '  ', 'text_required'],
  ['name', '-', 'text_required'],
  ['name', 'করিম ০১৭০০০০০০০০', 'personal_data'],
  [DAG_PATH, '২৬২, ২৬৩', 'identifier_invalid'],
  [DAG_PATH, ' 262/1 ', null],
  [AREA_PATH, 'অনেক', 'area_invalid'],
  [AREA_PATH, '৬,৫ কাঠা', 'area_invalid'],
  [AREA_PATH, '৬.৫', 'area_unit_missing'],
  [AREA_PATH, '০.৩৩০০ শতাংশ', 'area_ambiguous'],
  [AREA_PATH, '৫ গন্ডা', 'area_ambiguous'],
  [AREA_PATH, '০.৩৩ শতাংশ', null],
  [AREA_PATH, '২ পাখি', null],
  [AREA_PATH, '২৪ (আটাশ) শতাংশ', null],
  ['consideration', '১২,৫০,০০', 'money_invalid'],
  ['consideration', '12 লাখ', null],
  ['deedDate', '৩১/০২/২০১৯', 'date_invalid'],
  ['deedDate', '14-3-2019', null],
  ['statedSheetCount', '২.৫', 'count_invalid'],
])('%s of "%s" gives %p', (fieldPath, text, errorCode) => {
  expect(validateFieldText(fieldPath, text)).toBe(errorCode);
});

test('rejects more than 2,000 characters', () => {
  expect(validateFieldText('name', 'ক'.repeat(2001))).toBe('text_too_long');
});
