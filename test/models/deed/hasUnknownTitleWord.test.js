import { hasUnknownTitleWord } from '../../../src/models/deed/parsing/hasUnknownTitleWord.js';

test.each([
  'জমি বিক্রয়ের সাফ কবলা দলিল',
  'হেবার ঘোষণাপত্র',
  'ডিকলারেশন অব হেবা',
  'হেবা-বিল-এওয়াজ নামা',
  'দান পত্র দলিল',
  'আপোষ বণ্টননামা',
  'এওয়াজ বদল (বিনিময়)',
])('%s is a plain title', (title) => {
  expect(hasUnknownTitleWord(title)).toBe(false);
});

test.each([
  'মেয়াদী কবলা',
  'শর্তযুক্ত হেবা',
  'জীবন স্বত্ত্ব হেবা',
  'মরণোত্তর দানপত্র',
  'দানপত্র রদ',
  'বণ্টননামা রহিত',
  'অস্থায়ী এওয়াজ',
])('%s has a word that may undo the transfer', (title) => {
  expect(hasUnknownTitleWord(title)).toBe(true);
});

test('a deed that transfers no ownership may have any words in its title', () => {
  expect(hasUnknownTitleWord('মৎস্য ঘেরের মেয়াদী ইজারা')).toBe(false);
});
