import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatLands, summarizeDeed } from './readDeedText.js';

const CASES = [
  {
    title: 'takes the survey and the unit from the column headers',
    table: `| আর.এস খতিয়ান | আর.এস দাগ | দাগে মোট জমি (একর) | বিক্রীত (একর) |
      | ৩২৭ | ৯৫৬ | ০.৪০ | ০.০৮ |`,
    expected: ['বকুলতলা | RS 327 | 956 | 8'],
  },
  {
    title: 'joins headers of two rows',
    table: `| খতিয়ান নং | < | দাগ নং | < | জমির পরিমাণ (শতক) | < |
      | এস.এ | বি.এস | এস.এ | বি.এস | দাগে মোট | হস্তান্তরিত |
      | ৮৮ | ৪৩৫ | ২৭৪ | ৬১১ | ৩১ | ০৭ |`,
    expected: ['বকুলতলা | SA 88, BS 435 | 274, 611 | 7'],
  },
  {
    title: 'adds up an area that is split into acre and decimal columns',
    table: `| খতিয়ান | দাগ | বিক্রীত জমি | < |
      | | | একর | শতক |
      | ৩২৭ | ৯৫৬ | ১ | ২০ |`,
    expected: ['বকুলতলা | other 327 | 956 | 120'],
  },
  {
    title: 'repeats the khatian for ঐ, and leaves out the serial column and the total row',
    table: `| ক্রমিক নং | খতিয়ান | দাগ | মোট জমি | বিক্রীত |
      | ১ | ৫৯২ | ১৬৮৩ | ৪৬ শতক | ১৪ শতক |
      | ২ | ঐ | ১৬৯০ | ৮ শতক | ৮ শতক |
      | মোট | < | < | ৫৪ শতক | ২২ শতক |`,
    expected: ['বকুলতলা | other 592 | 1683 | 14', 'বকুলতলা | other 592 | 1690 | 8'],
  },
  {
    title: 'reads one row for each survey as one plot',
    table: `| জরিপ | খতিয়ান নং | দাগ নং | দাগে জমি |
      | সি.এস | ৪৮ | ৪১৯ | ৪০ শতক |
      | আর.এস | ৩২৭ | ৯৫৬ | ৪০ শতক |
      ইহার মধ্যে বিক্রীত ৮ শতক।`,
    expected: ['বকুলতলা | CS 48, RS 327 | 419, 956 | 8'],
  },
  {
    title: 'does not sum an area that each survey row repeats',
    table: `| জরিপ | খতিয়ান নং | দাগ নং | বিক্রীত জমি |
      | এস.এ | ৪৮ | ৪১৯ | ৮ শতক |
      | আর.এস | ৩২৭ | ৯৫৬ | ৮ শতক |`,
    expected: ['বকুলতলা | SA 48, RS 327 | 419, 956 | 8'],
  },
  {
    title: 'reads one column for each survey',
    table: `| বিবরণ | সি.এস | এস.এ | আর.এস |
      | খতিয়ান নং | ৪৮ | ১৫৪ | ৩২৭ |
      | দাগ নং | ৪১৯ | ৪১৯ | ৯৫৬ |
      বিক্রীত জমি ৮ শতক।`,
    expected: ['বকুলতলা | CS 48, SA 154, RS 327 | 419, 956 | 8'],
  },
  {
    title: 'pairs slashed numbers with slashed surveys',
    table: `| খতিয়ান (এস.এ/আর.এস) | দাগ (সাবেক/হাল) | বিক্রীত জমি |
      | ১৫৪ / ৩২৭ | ৪১৯/৯৫৬ | ৮ শতক |`,
    expected: ['বকুলতলা | SA 154, RS 327 | 419, 956 | 8'],
  },
  {
    title: 'reads a table of labels and values',
    table: `| খতিয়ান নং | আর. এস. ১৪৬; খারিজ ৬০২ |
      | দাগ নং | সাবেক ৮৭৩; হাল ১১৬৪ |
      | দাগে মোট জমি | ৭২ শতক |
      | বিক্রীত জমির পরিমাণ | ৪২ শতক |`,
    expected: ['বকুলতলা | RS 146, other 602 | 873, 1164 | 42'],
  },
  {
    title: 'splits records that are stacked in one row',
    table: `| খতিয়ান | দাগ | বিক্রীত |
      | ৩২৭ | ৯৫৬ ¶ ৯৫৭ | ৮ শতক ¶ ৫ শতক |`,
    expected: ['বকুলতলা | other 327 | 956 | 8', 'বকুলতলা | other 327 | 957 | 5'],
  },
  {
    title: 'does not give a row’s area to the next dag when its own dag was not read',
    table: `| খতিয়ান | দাগ | বিক্রীত |
      | ৩২৭ | চ? | ৮ শতক |
      | ৩২৭ | ৯৫৭ | ৫ শতক |`,
    expected: ['বকুলতলা | other 327 |  | 8', 'বকুলতলা | other 327 | 957 | 5'],
  },
  {
    title: 'leaves out a carried subtotal',
    table: `| খতিয়ান | দাগ | বিক্রীত |
      | ৩২৭ | ৯৫৬ | ৮ শতক |
      | জের | < | ৮ শতক |
      | ৩২৭ | ৯৫৭ | ৫ শতক |`,
    expected: ['বকুলতলা | other 327 | 956 | 8', 'বকুলতলা | other 327 | 957 | 5'],
  },
  {
    title: 'reads a table that a copyist wrote as headers and then values',
    table: 'খতিয়ান নং দাগ নং শ্রেণী দাগে মোট জমি বিক্রীত জমি আর.এস ৩২৭ ৯৫৬ নাল ৪০ শতক ৮ শতক ঐ ৯৫৭ ভিটি ২০ শতক ৫ শতক',
    expected: ['বকুলতলা | RS 327 | 956 | 8', 'বকুলতলা | RS 327 | 957 | 5'],
  },
  {
    title: 'reads columns that have no rules',
    table: `আর.এস খতিয়ান | দাগ | শ্রেণি | বিক্রীত (শতক)
      ৩২৭ | ৯৫৬ | নাল | ৮
      ৩২৮ | ৯৫৭ | ভিটি | ৫.৫০`,
    expected: ['বকুলতলা | RS 327 | 956 | 8', 'বকুলতলা | RS 328 | 957 | 5.5'],
  },
  {
    title: 'continues columns with no rules after a line of noise',
    table: `আর.এস খতিয়ান | দাগ | শ্রেণি | বিক্রীত (শতক)
      ৩২৭ | ৯৫৬ | নাল | ৮
      ঞৈঠ? | |
      ৩২৮ | ৯৫৭ | বাস্তু | ৫`,
    expected: ['বকুলতলা | RS 327 | 956 | 8', 'বকুলতলা | RS 328 | 957 | 5'],
  },
  {
    title: 'splits two columns that were read as one',
    table: `| আর.এস খতিয়ান দাগ নং | বিক্রীত জমি |
      | ৩২৭ ৯৫৬ | ৮ শতক |`,
    expected: ['বকুলতলা | RS 327 | 956 | 8'],
  },
  {
    title: 'keeps the headers for rows that continue on the next page',
    table: `| খতিয়ান | দাগ | বিক্রীত (শতক) |
      | ৩২৭ | ৯৫৬ | ৮ |\n---
      | ৩২৮ | ৯৫৭ | ৫ |`,
    expected: ['বকুলতলা | other 327 | 956 | 8', 'বকুলতলা | other 328 | 957 | 5'],
  },
  {
    title: 'takes the last area column when the owner’s share has one too',
    table: `| খতিয়ান | দাগ | দাগের জমি | দাতার প্রাপ্ত অংশ | অত্র দলিলে বিক্রীত |
      | ৩২৭ | ৯৫৬ | ৪০ শতক | ২০ শতক | ৮ শতক |`,
    expected: ['বকুলতলা | other 327 | 956 | 8'],
  },
  {
    title: 'gives no area when only the dag’s total was read',
    table: `| খতিয়ান | দাগ | মোট জমি | বিক্রীত |
      | ৩২৭ | ৯৫৬ | ৪০ শতক | চ? |
      | ৩২৭ | ৯৫৭ | ২০ শতক | ৫ শতক |`,
    expected: ['বকুলতলা | other 327 | 956 | null', 'বকুলতলা | other 327 | 957 | 5'],
  },
];

for (const { title, table, expected } of CASES) {
  test(title, () => {
    assert.deepEqual(formatLands(summarizeDeed({ schedule: `মৌজা: বকুলতলা\n${table}` })), expected);
  });
}

test('gives each row the boundaries of its own row in a table of boundaries', () => {
  const schedule = `মৌজা বকুলতলা। ৯৫৬ দাগে ৮ শতক। ৯৫৭ দাগে ৫ শতক।
    ## চৌহদ্দি
    | দাগ | উত্তরে | দক্ষিণে | পূর্বে | পশ্চিমে |
    | ৯৫৬ | খাল | রাস্তা | বিল | মাঠ |
    | ৯৫৭ | পুকুর | হালট | ডোবা | নদী |`;

  assert.deepEqual(
    summarizeDeed({ schedule }).transcript.lands.map((land) => land.boundaries.text),
    ['উত্তরে: খাল দক্ষিণে: রাস্তা পূর্বে: বিল পশ্চিমে: মাঠ', 'উত্তরে: পুকুর দক্ষিণে: হালট পূর্বে: ডোবা পশ্চিমে: নদী'],
  );
});
