import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatField, listFindingCodes, summarizeDeed } from './readDeedText.js';

test('gives one name to both labels of "থানা ও জেলা"', () => {
  const [land] = summarizeDeed({ schedule: 'থানা ও জেলা কুমিল্লা, মৌজা বকুলতলা, দাগ ৯৫৬, ৮ শতক।' }).transcript.lands;

  assert.deepEqual([land.upazila.text, land.district.text], ['কুমিল্লা', 'কুমিল্লা']);
});

test('marks the area uncertain when two areas have no label', () => {
  const [land] = summarizeDeed({ schedule: 'মৌজা বকুলতলা, দাগ ৯৫৬, নাল ৪০ শতক, জমি ৮ শতক।' }).transcript.lands;

  assert.equal(formatField(land.transferredArea), '৮ শতক?');
});

test('keeps a stated total that differs from the rows', () => {
  const summary = summarizeDeed({ closing: '১৩। হস্তান্তরিত সম্পত্তির পরিমাণ: ১০ (দশ) শতাংশ।' });

  assert.deepEqual(listFindingCodes(summary), ['area_total_mismatch']);
});

test('does not take the last subtotal for the total', () => {
  const schedule = 'মৌজা বকুলতলা, ১১ দাগে ৮ শতক, ১২ দাগে ২ শতক, মোট ১০ শতক।\nমৌজা শিমুলিয়া, ২১ দাগে ৫ শতক, মোট ৫ শতক।';

  assert.equal(summarizeDeed({ schedule }).transcript.statedTotalArea, null);
});

for (const [title, dagText, expected] of [
  ['confirms an uncertain dag by its words', '২৬২? (দুইশত বাষট্টি)', '২৬২'],
  ['marks a dag uncertain when it differs from its words', '২৬২ (দুইশত তেষট্টি)', '২৬২?'],
]) {
  test(title, () => {
    const [land] = summarizeDeed({ schedule: `দাগ নং ${dagText}, জমি ৮ শতক।` }).transcript.lands;

    assert.equal(formatField(land.dags[0].number), expected);
  });
}

test('removes a mouza’s case ending when the summary shows the name without it', () => {
  const parts = { summary: 'মৌজা: বকুলতলা', schedule: 'মৌজা বকুলতলার ৯৫৬ দাগে ৮ শতক।' };

  assert.equal(summarizeDeed(parts).lands[0].mouza, 'বকুলতলা');
});

test('reads the number before a mouza’s name as its J.L. number', () => {
  assert.equal(summarizeDeed({ schedule: '১২৬ নং বকুলতলা মৌজার ৯৫৬ দাগে ৮ শতক।' }).lands[0].jlNo, '126');
});

test('confirms an uncertain area by the stated total', () => {
  const parts = { schedule: 'মৌজা বকুলতলা, দাগ ৯৫৬, বিক্রীত ৮? শতক।', summary: 'জমির পরিমাণ: ৮ শতক' };

  assert.equal(formatField(summarizeDeed(parts).transcript.lands[0].transferredArea), '৮ শতক');
});
