import { formatDate, formatRelativeDate } from '../../src/i18n/formatDate.js';

const NOW = new Date('2026-03-01T00:30:00+06:00');

test('dates a record by the day in Dhaka, not in UTC', () => {
  expect(formatDate('2026-01-01T19:00:00.000Z')).toBe('২ জানুয়ারি ২০২৬');
});

test.each([
  ['2026-02-28T18:10:00.000Z', 'আজ'],
  ['2026-02-28T17:50:00.000Z', 'গতকাল'],
  ['2026-02-27T17:50:00.000Z', '২৭ ফেব্রুয়ারি ২০২৬'],
])('just after midnight on 1 March, %s is %s', (timestamp, expectedText) => {
  expect(formatRelativeDate(timestamp, NOW)).toBe(expectedText);
});
