import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatField, summarizeDeed } from './readDeedText.js';

for (const [fieldName, parts, expected] of [
  ['deedNumber', { header: 'দলিল নং ৪৭৩৬?', closing: 'বহি নং ১, দলিল নং ৪৭৩৬?' }, '৪৭৩৬?'],
  ['deedDate', { header: 'তারিখ: ১০/০৬/২০২৩?', body: 'সম্পাদনের তারিখ: ১০/০৬/২০২৩?' }, '১০/০৬/২০২৩?'],
  ['consideration', { summary: 'মূল্য: ৭,০০০/-? টাকা', closing: 'পণমূল্য: ৭,০০০/-? টাকা' }, '৭,০০০/- টাকা?'],
]) {
  test(`does not confirm an uncertain ${fieldName} by a second uncertain reading`, () => {
    assert.equal(formatField(summarizeDeed(parts).transcript[fieldName]), expected);
  });
}

test('does not confirm an uncertain area by an uncertain total', () => {
  const parts = { schedule: 'মৌজা বকুলতলা, দাগ ৯৫৬, বিক্রীত ৮.০০? শতক।', summary: 'জমির পরিমাণ: ৮.০০? শতক' };

  assert.equal(formatField(summarizeDeed(parts).transcript.lands[0].transferredArea), '৮.০০ শতক?');
});

test('reads a ৪ between a label and a name as a visarga', () => {
  assert.equal(summarizeDeed({ schedule: 'মৌজা ৪ বকুলতলা, দাগ ৯৫৬, ৮ শতক।' }).lands[0].mouza, 'বকুলতলা');
});

test('marks a ৪ between a label and a number uncertain', () => {
  assert.equal(formatField(summarizeDeed({ header: 'দলিল নং ৪ ৩৮৬৭' }).transcript.deedNumber), '৪?');
});

for (const [title, body, expected] of [
  ['reads a ৪ between a label and a date as a visarga', 'সম্পাদনের তাং ৪ ১৪/০৩/২০২৩', '১৪/০৩/২০২৩'],
  ['reads a ৪ before a month as the day', 'সম্পাদনের তাং ৪ মার্চ ২০২৩', '৪ মার্চ ২০২৩'],
  ['does not join a year to the other calendar’s month', 'ইতি ঞৈঠ? জুলাই ২০১৬, ১২ই শ্রাবণ ১৪২৩।', '১২ই শ্রাবণ ১৪২৩'],
  ['reads a date on the line after its label', 'ইতি তাং\n০৪/১২/২০১৯ ইংরেজী।', '০৪/১২/২০১৯'],
  ['reads the Gregorian date after a misread Bangla one', 'ইতি সন ১৩৯৮ সালের ওরা ফাল্গুন মোং ইং ১৬/২/১৯৯২।', '১৬/২/১৯৯২'],
]) {
  test(title, () => {
    assert.equal(formatField(summarizeDeed({ body }).transcript.deedDate), expected);
  });
}

for (const [title, schedule, expected] of [
  [
    'the total’s label is unreadable',
    '৯৫৬ দাগে ৮ শতক, ৯৫৭ দাগে ২০ শতক মধ্যে ৫ শতক, ঞৈঠ? ১৩ শতক বিক্রীত।',
    ['৮ শতক', '১৩ শতক?'],
  ],
  ['its row has no dag', '| দাগ | বিক্রীত |\n| ৯৫৬ | ৮ শতক |\n| ঞৈঠ? | ১৩ শতক |', ['৮ শতক', '১৩ শতক?']],
  ['its own dag is unreadable', 'ঞৈঠ? দাগে ২১ শতক আন্দরে ৭ শতক।\n৯৫৭ দাগে ৩০ শতক আন্দরে ৫ শতক।', ['৭ শতক?']],
]) {
  test(`marks an area uncertain when ${title}`, () => {
    const { lands } = summarizeDeed({ schedule }).transcript;

    assert.deepEqual(
      lands.map((land) => formatField(land.transferredArea)),
      expected,
    );
  });
}

test('does not give a lettered plot the next one’s dag when its own is unreadable', () => {
  const schedule = 'ক) ঞৈঠ? দাগে ২১ শতক আন্দরে ৭ শতক।\nখ) সাবেক ৩৯১ হাল ৯৫৭ দাগে ৩০ শতক আন্দরে ৫ শতক।';

  assert.deepEqual(
    summarizeDeed({ schedule }).lands.map((land) => land.dagNumbers),
    [[], ['391', '957']],
  );
});
