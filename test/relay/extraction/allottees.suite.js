import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatField, summarizeDeed } from './readDeedText.js';

const PARTIES = `গ্রহীতা: ১। রফিকুল ইসলাম, পিতা আব্দুল করিম। ২। সালমা খাতুন, পিতা আব্দুল করিম।
  দাতা: আব্দুল করিম, পিতা মৃত রহিম উদ্দিন।`;
const FIRST_PLOT = 'মৌজা বকুলতলা, খতিয়ান ৩২৭, দাগ ৯৫৬, জমি ১৮ শতক।';
const SECOND_PLOT = 'মৌজা বকুলতলা, খতিয়ান ৭১, দাগ ২০৪, জমি ১২ শতক।';
const THIRD_PLOT = 'মৌজা বকুলতলা, খতিয়ান ৮৮, দাগ ৩১০, জমি ৫ শতক।';
const NAMED_SCHEDULES = `## ক তফসিল (রফিকুল ইসলাম পাইবেন)\n${FIRST_PLOT}\n## খ তফসিল (সালমা খাতুন পাইবেন)\n${SECOND_PLOT}`;
const TABLE = `| গ্রহীতার নাম | খতিয়ান | দাগ | জমি |
  | রফিকুল ইসলাম | ৩২৭ | ৯৫৬ | ১৮ শতক |
  | সালমা খাতুন | ৭১ | ২০৪ | ১২ শতক |`;

/** Returns each land as "dag: allottee". */
function listAllottees(schedule, parts) {
  const { lands } = summarizeDeed({ title: '# হেবার ঘোষণাপত্র', parties: PARTIES, schedule, ...parts }).transcript;
  return lands.map((land) => `${land.dags[0].number.text}: ${formatField(land.allottee)}`);
}

for (const [layout, schedule] of Object.entries({
  'names in the headings': NAMED_SCHEDULES,
  'inflected names in the headings': `## ক তফসিল (রফিকুল ইসলামের অংশ)\n${FIRST_PLOT}\n## খ তফসিল (সালমা খাতুনের অংশ)\n${SECOND_PLOT}`,
  'list numbers in the headings': `## ক তফসিল (১ নং গ্রহীতার প্রাপ্ত)\n${FIRST_PLOT}\n## খ তফসিল (২ নং গ্রহীতার প্রাপ্ত)\n${SECOND_PLOT}`,
  'ordinals in the sentences': `প্রথম গ্রহীতা পাইলেন ${FIRST_PLOT}\n২য় গ্রহীতা পাইলেন ${SECOND_PLOT}`,
  'a column of names': TABLE,
})) {
  test(`reads a heba’s allottees from ${layout}`, () => {
    assert.deepEqual(listAllottees(schedule), ['৯৫৬: রফিকুল ইসলাম', '২০৪: সালমা খাতুন']);
  });
}

test('reads a sale’s allottees', () => {
  assert.deepEqual(listAllottees(TABLE, { title: '# সাফ কবলা দলিল' }), ['৯৫৬: রফিকুল ইসলাম', '২০৪: সালমা খাতুন']);
});

test('tells apart recipients whose names differ by one letter', () => {
  const [schedule, parties] = [TABLE, PARTIES].map((text) =>
    text.replace('সালমা খাতুন', 'তরিকুল ইসলাম').replace('রফিকুল', 'তারিকুল'),
  );

  assert.deepEqual(listAllottees(schedule, { parties }), ['৯৫৬: তারিকুল ইসলাম', '২০৪: তরিকুল ইসলাম']);
});

test('gives no allottee where the recipients have shares of one plot', () => {
  const schedule = `${FIRST_PLOT}\nরফিকুল ইসলাম ২/৩ অংশ পাইবেন। সালমা খাতুন ১/৩ অংশ পাইবেন।`;

  assert.deepEqual(listAllottees(schedule), ['৯৫৬: null']);
});

test('does not take a recipient who is a neighbour for an allottee', () => {
  const schedule = `${FIRST_PLOT}\nচৌহদ্দি: উত্তরে রফিকুল ইসলাম, দক্ষিণে খাল, পূর্বে বিল, পশ্চিমে রাস্তা।
    ${SECOND_PLOT}\nচৌহদ্দি: উত্তরে সালমা খাতুন, দক্ষিণে খাল, পূর্বে বিল, পশ্চিমে রাস্তা।\n${THIRD_PLOT}`;

  assert.deepEqual(listAllottees(schedule), ['৯৫৬: null', '২০৪: null', '৩১০: null']);
});

test('keeps a plot that has no allottee', () => {
  assert.equal(listAllottees(`${THIRD_PLOT}\n${NAMED_SCHEDULES}`)[0], '৩১০: null');
});

test('keeps the allottee for a later plot of the same schedule', () => {
  assert.equal(listAllottees(`${NAMED_SCHEDULES}\n${THIRD_PLOT}`)[2], '৩১০: সালমা খাতুন');
});

test('marks the allottee uncertain in a later schedule that names nobody', () => {
  assert.equal(listAllottees(`${NAMED_SCHEDULES}\n## গ তফসিল\n${THIRD_PLOT}`)[2], '৩১০: সালমা খাতুন?');
});

test('marks the allottee uncertain in a table row whose name is unreadable', () => {
  assert.equal(listAllottees(`${TABLE}\n| ঞৈঠ? | ৮৮ | ৩১০ | ৫ শতক |`)[2], '৩১০: সালমা খাতুন?');
});

test('names both recipients of a joint row, as uncertain', () => {
  const schedule = `${TABLE}\n| রফিকুল ইসলাম ও সালমা খাতুন | ৮৮ | ৩১০ | ৫ শতক |`;

  assert.equal(listAllottees(schedule)[2], '৩১০: রফিকুল ইসলাম ও সালমা খাতুন?');
});
