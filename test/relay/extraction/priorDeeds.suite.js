import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatField, summarizeDeed } from './readDeedText.js';

for (const [title, citations, expected] of [
  [
    'pairs each prior deed with the date before it',
    '১৪/১১/১৯৮৮ তারিখের ৬১০৫ নং সাফ কবলা ও ২২/০৩/২০০৪ তারিখের ২২৮৯ নং হেবা দলিল',
    ['৬১০৫ ১৪/১১/১৯৮৮', '২২৮৯ ২২/০৩/২০০৪'],
  ],
  [
    'pairs each prior deed with the date after it',
    '৬১০৫ নং কবলা, তারিখ ১৪/১১/১৯৮৮ ও ২২৮৯ নং কবলা, তারিখ ২২/০৩/২০০৪',
    ['৬১০৫ ১৪/১১/১৯৮৮', '২২৮৯ ২২/০৩/২০০৪'],
  ],
  [
    'does not give a deed the date of the next one',
    '১৯৮৮ সনের ৬১০৫ নং কবলা ও ২২/০৩/২০০৪ তারিখের ২২৮৯ নং কবলা',
    ['৬১০৫ null', '২২৮৯ ২২/০৩/২০০৪'],
  ],
  ['does not give a deed the date of a court case', '১৪/১১/১৯৮৮ তারিখের ৪৬ নং মামলা ও ২২৮৯ নং কবলা', ['২২৮৯ null']],
  [
    'reads two deeds that share one label',
    '১৪/১১/১৯৮৮ তারিখের ৬১০৫ নং ও ২২/০৩/২০০৪ তারিখের ২২৮৯ নং কবলা',
    ['৬১০৫ ১৪/১১/১৯৮৮', '২২৮৯ ২২/০৩/২০০৪'],
  ],
]) {
  test(title, () => {
    const { priorDeeds } = summarizeDeed({ body: `মালিকানার বিবরণ: আমি ${citations} মূলে মালিক হই।` }).transcript;

    assert.deepEqual(
      priorDeeds.map(({ deedNumber, deedDate }) => `${formatField(deedNumber)} ${formatField(deedDate)}`),
      expected,
    );
  });
}
