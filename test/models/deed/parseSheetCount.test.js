import { parseSheetCount } from '../../../src/models/deed/parsing/parseSheetCount.js';

test.each([
  ['১৩', 13],
  ['০৫ (পাঁচ) ফর্দে লিখিত', 5],
  ['দুই পাতার', 2],
  ['নয়টি ফর্দ', 9],
  ['৫ (সাত) ফর্দ', null],
])('%s gives %p', (text, count) => {
  expect(parseSheetCount(text)).toBe(count);
});
