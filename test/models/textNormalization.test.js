import { normalizeText } from '../../src/models/textNormalization.js';

test.each([
  ['the old ৎ', 'রণজি\u09a4\u09cd\u200d', 'রণজিৎ'],
  ['an আ typed as two characters', '\u0985\u09beলী', 'আলী'],
  ['the halves of a vowel sign in the wrong order', 'ম\u09be\u09c7ল্লা', 'মোল্লা'],
  ['a zero-width space', '২৬\u200b২', '262'],
  ['the direction marks around a pasted number', '\u202a১২.৫\u202c', '12.5'],
])('normalizes %s', (_, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
