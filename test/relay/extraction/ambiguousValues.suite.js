import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatField, summarizeDeed } from './readDeedText.js';

function formatAreas(parts) {
  return summarizeDeed(parts).transcript.lands.map((land) => formatField(land.transferredArea));
}

for (const [title, areaText, expected] of [
  ['a fraction of it follows', '২০ শতক, ইহার পশ্চিম দিকের অর্ধাংশ।', ['২০ শতক?']],
  ['the next sentence gives a share', '৪০ শতক। দাতার হিস্যা ০.২৫০ বিক্রীত।', ['৪০ শতক?']],
  ['it is the site of a flat', '১০ শতক জমিতে নির্মিত ভবনের একটি ফ্ল্যাট।', ['১০ শতক?']],
  ['it is a road within the land', '১০ শতক, তন্মধ্যে ১ শতক রাস্তা।', ['১ শতক?']],
  ['the donor retains it', '১২ শতকের মধ্যে ২ শতক নিজের জন্য রাখিয়া বাকী জমি।', ['২ শতক?']],
  ['an equal area is added to it', '৩২ শতকের কাতে ১ নং দাতার ৫ শতক ও ২ নং দাতার ৫ শতক।', ['৫ শতক?']],
  ['an unstated share of it is sold', '৩২ শতক জমিতে আমার প্রাপ্য অংশ বিক্রীত।', ['৩২ শতক?']],
  ['a fraction in words follows', '৩০ শতক জমির তিন ভাগের এক ভাগ।', ['৩০ শতক?']],
  ['it applies to each dag', '৫ শতক করিয়া বিক্রীত।', ['৫ শতক?']],
  ['it shares its unit with another figure', 'জমি ৬ ও ৪ শতক।', ['৪ শতক?']],
  ['a later sentence transfers another', '৩২ শতক।\nঅত্র দলিলে ৯৫৬ দাগে ১০ শতক বিক্রয় করিলাম।', ['৩২ শতক?']],
  ['the next row’s part may come out of it', '৩২ শতক ও ৯৫৮ দাগে ১৮ শতকের মধ্যে ১০ শতক।', ['৩২ শতক?', '১০ শতক']],
]) {
  test(`marks an area uncertain when ${title}`, () => {
    assert.deepEqual(formatAreas({ schedule: `৯৫৬ দাগে ${areaText}` }), expected);
  });
}

for (const [title, areaText] of [
  ['it lies beside a road', '৩২ শতকের কাতে রাস্তা সংলগ্ন ১০ শতক।'],
  ['later areas add up to it', 'বিক্রীত ১০ শতক। বাড়ী ৬ শতক ও পুকুর ৪ শতক।'],
]) {
  test(`keeps an area clear when ${title}`, () => {
    assert.deepEqual(formatAreas({ schedule: `৯৫৬ দাগে ${areaText}` }), ['১০ শতক']);
  });
}

test('marks the areas of two surveys uncertain, because they may measure one plot', () => {
  assert.deepEqual(formatAreas({ schedule: 'সাবেক ১২০ দাগে ১২ শতক, হাল ৯৫৬ দাগে ১০ শতক।' }), ['১২ শতক?', '১০ শতক?']);
});

for (const part of ['জমির অর্ধেক', '২০ শতক হইতে ১০ শতক']) {
  test(`marks the schedule’s area uncertain when the text sells ${part}`, () => {
    const parts = { body: `নিম্ন তফসিল বর্ণিত ${part} বিক্রয় করিলাম।`, schedule: '৯৫৬ দাগে ২০ শতক।' };

    assert.deepEqual(formatAreas(parts), ['২০ শতক?']);
  });
}

for (const [title, parts] of [
  ['its label has a second name', { schedule: 'মৌজা: রামপুর ও চরপাড়া। ৯৫৬ দাগে ৮ শতক।' }],
  ['the summary names another', { summary: '## সার সংক্ষেপ\nমৌজা: চরপাড়া', schedule: 'মৌজা: রামপুর, ৯৫৬ দাগে ৮ শতক।' }],
]) {
  test(`marks a mouza uncertain when ${title}`, () => {
    assert.equal(formatField(summarizeDeed(parts).transcript.lands[0].mouza), 'রামপুর?');
  });
}

for (const [title, body, expected] of [
  [
    'takes the total of the land and the building as the price',
    'জমির মূল্য ৬,০০০/- টাকা, ঘরের মূল্য ২,০০০/- টাকা, একুনে ৮,০০০/- টাকা।',
    '৮,০০০/- টাকা',
  ],
  [
    'marks a price uncertain beside a larger unlabelled sum',
    'সর্বনিম্ন মূল্য ৬,০০০/- টাকা। নগদ ৮,০০০/- টাকা পাইলাম।',
    '৬,০০০/- টাকা?',
  ],
  [
    'marks equal prices of two shares uncertain',
    'করিমের অংশের মূল্য ৪,০০০/- টাকা। মজিদের অংশের মূল্য ৪,০০০/- টাকা।',
    '৪,০০০/- টাকা?',
  ],
  ['does not add costs to the price', 'মূল্য ৮,০০০/- টাকা, খরচ ৬০০/- টাকা, মোট ৮,৬০০/- টাকা।', '৮,০০০/- টাকা?'],
  [
    'marks a sum paid today uncertain beside an advance',
    'মূল্য বাবদ অদ্য ৬,০০০/- টাকা পাইলাম। বায়না বাবদ ২,০০০/- টাকা পাইয়াছি।',
    '৬,০০০/- টাকা?',
  ],
  ['does not take a sum before প্রতি শতক for the price', 'মূল্য ১,০০০/- টাকা প্রতি শতক দরে বিক্রয় করিলাম।', null],
  ['does not take an earlier owner’s sale for the price', 'জয়নাল ৪,০০০/- টাকা মূল্যে আমার নিকট বিক্রয় করেন।', null],
]) {
  test(title, () => {
    assert.equal(formatField(summarizeDeed({ body }).transcript.consideration), expected);
  });
}

test('does not present a pay order’s date as certain', () => {
  const summary = 'পে-অর্ডার নং ৪৪৫৬৭৮১, সোনালী ব্যাংক, তারিখ: ১৩/০৩/২০২৩';

  assert.equal(formatField(summarizeDeed({ summary }).transcript.deedDate), '১৩/০৩/২০২৩?');
});

test('does not present a date of death as certain', () => {
  assert.equal(formatField(summarizeDeed({ summary: 'মৃত্যুর তারিখ: ২০/০৩/২০১৯' }).transcript.deedDate), '২০/০৩/২০১৯?');
});

for (const [header, expected] of [
  ['দলিল নং ২০২৩/৫০৮৭', '২০২৩?'],
  ['দলিল নং ৫০৮৭-২৩', '৫০৮৭-২৩?'],
  ['ভায়া দলিল নং ৩৩০৯', null],
  ['বায়না দলিল নং ২১৫', null],
]) {
  test(`gives a sale no certain number from ${header}`, () => {
    assert.equal(formatField(summarizeDeed({ header }).transcript.deedNumber), expected);
  });
}

test('does not take the first of two payments for the advance', () => {
  const parts = { title: '# বায়নাপত্র', body: 'বায়না বাবদ নগদ ১,০০০/- টাকা, চেকে ২,০০০/- টাকা পাইলাম।' };

  assert.equal(summarizeDeed(parts).transcript.advancePayment, null);
});

test('marks a stated total uncertain when the summary lists several areas', () => {
  const parts = { summary: 'জমির পরিমাণ: নাল ৬ শতক, ভিটি ৪ শতক', scheduleHeading: '', schedule: '' };

  assert.equal(formatField(summarizeDeed(parts).transcript.statedTotalArea), '৬ শতক?');
});

test('marks a title uncertain that names one type as the means of another', () => {
  const { deedType } = summarizeDeed({ title: '# আমমোক্তার দ্বারা সাফ কবলা দলিল' }).transcript;

  assert.equal(deedType.extractionStatus, 'uncertain');
});

test('reports a condition to return the land on repayment', () => {
  const body = 'পাঁচ বছরের মধ্যে টাকা ফেরত দিলে আপনি জমি ফেরত দিতে বাধ্য থাকিবেন।';
  const meanings = summarizeDeed({ body }).transcript.clauses.map((clause) => clause.meaningBn);

  assert.deepEqual(meanings, ['টাকা ফেরত দিলে জমি ফিরিয়ে দিতে হবে বলে শর্ত আছে।']);
});
