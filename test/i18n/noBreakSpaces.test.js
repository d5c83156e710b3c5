import { bindNumbersToLabels, bindNumbersToUnits } from '../../src/i18n/noBreakSpaces.js';

test('binds a number to the unit after it', () => {
  expect(bindNumbersToUnits('মোট ৬.৫ শতাংশ জমি')).toBe('মোট ৬.৫\u00a0শতাংশ জমি');
});

test('binds a number to the label before it', () => {
  expect(bindNumbersToLabels('সি.এস ও এস.এ ৫২৩')).toBe('সি.এস ও এস.এ\u00a0৫২৩');
});
