import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatLands, listFindingCodes, summarizeDeed } from './readDeedText.js';

for (const scheduleHeading of [
  '-ঃ তফসিল ঃ-',
  '১১। তপশীল পরিচয়ঃ-',
  'বিক্রীত সম্পত্তির বিবরণ',
  'তফসিল বর্ণিত সম্পত্তির পরিচয় ও চৌহদ্দি',
  'যে জমি বিক্রয় করা হইল তাহার তফসিল:',
]) {
  test(`finds the schedule under the heading "${scheduleHeading}"`, () => {
    const schedule = 'মৌজা: বকুলতলা\nদাগ: ৯৫৬\nপরিমাণ: ৮ শতক';

    assert.deepEqual(formatLands(summarizeDeed({ scheduleHeading, schedule })), ['বকুলতলা |  | 956 | 8']);
  });
}

test('finds a schedule whose heading OCR has lost', () => {
  const schedule =
    'জেলা- গাজীপুর, মৌজা- বকুলতলা।\nখতিয়ান নং- ৩২৭।\nদাগ নং- ৯৫৬।\nজমির পরিমাণ- ৫২ শতাংশ ইহার কাতে ৯ শতাংশ।';

  assert.deepEqual(formatLands(summarizeDeed({ scheduleHeading: '', schedule })), ['বকুলতলা | other 327 | 956 | 9']);
});

const SUMMARY_ONLY = { summary: 'মৌজা: বকুলতলা\nজমির পরিমাণ: ১৬ শতক', scheduleHeading: '', schedule: '' };

test('gives one land from the summary when the pages hold no schedule', () => {
  assert.deepEqual(formatLands(summarizeDeed(SUMMARY_ONLY)), ['বকুলতলা |  |  | 16']);
});

test('reports a missing schedule although the summary describes the land', () => {
  assert.deepEqual(listFindingCodes(summarizeDeed(SUMMARY_ONLY)), ['schedule_missing']);
});

test('does not take the dags of the history for a schedule', () => {
  const body = 'মালিকানার বিবরণ: বকুলতলা মৌজার ৪৮ নং খতিয়ানের ৪১৯ দাগে ৯০ শতক জমির মালিক ছিলেন হাতেম আলী।';

  assert.deepEqual(summarizeDeed({ body, scheduleHeading: '', schedule: '' }).lands, []);
});
