import { parseIdentifier } from '../../../src/models/deed/parsing/parseIdentifier.js';

test.each([
  ['০২৬২', '262'],
  ['৭০ / ১', '70/1'],
  ['২৩৪৮/০৭', '2348/07'],
  ['নং- ২৬২।', '262'],
  ['২৬২ (দুইশত বাষট্টি)', '262'],
  ['১১৫/ক', '115/ক'],
  ['১১৫ (ক)', '115/ক'],
  ['২৬২ (দুইশত তেষট্টি)', null],
  ['২৬২ (অংশ)', '262'],
  ['\u200e২৬২', '262'],
  ['২৬২ (বাতিল)', null],
  ['২৬২ (সি.এস)', null],
  ['262 (A)', null],
  ['২৬নং২', null],
  ['২৬২ (বাটা)', null],
  ['২৬২ (?)', null],
  ['...৬২', null],
  ['৬৭.৬৮', null],
  ['২৩৪৮ ৪', null],
  ['4S2', null],
  ['০', null],
])('%s gives %p', (text, identifier) => {
  expect(parseIdentifier(text)).toBe(identifier);
});
