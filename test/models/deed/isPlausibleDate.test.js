import { isPlausibleDate } from '../../../src/models/deed/parsing/isPlausibleDate.js';

test.each([
  '০৯/০২/২০১৩ ইং',
  '৭/৬/০৮',
  '21.11.69',
  '২৯-০২-২০২০',
  '৫ই মার্চ ২০১৮',
  '১৪১৯ সন- ২৭ সাতাশে মাঘ',
  '৭ দিবস ৬ মাস ২০০৮ সন',
])('accepts %s', (text) => {
  expect(isPlausibleDate(text)).toBe(true);
});

test.each(['২৯/০২/২০১৯', '১২/১৩/২০১৯', '১২/০৬/২০২', '১২/০৬২০২৩', '৪৫ মার্চ ২০১৮', '১৪/০৩', 'গতকাল'])(
  'rejects %s',
  (text) => {
    expect(isPlausibleDate(text)).toBe(false);
  },
);
