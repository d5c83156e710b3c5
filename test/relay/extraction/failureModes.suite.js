// The known ways to misread a printed deed.

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractTranscript } from '../../../relay/readers/ocr/extraction/extractTranscript.js';
import { createRecognizedPages } from './createRecognizedPages.js';
import {
  formatField,
  formatLands,
  formatParties,
  listFindingCodes,
  summarizeDeed,
  writeDeedText,
} from './readDeedText.js';

const PARTIES = 'আব্দুল করিম > মোঃ রফিক মিয়া';
const HISTORY = `৭। মালিকানার ধারাবাহিক বিবরণ: হাতেম আলী, পিতা- জমির আলী এর নিকট হইতে আমি ২২/০৩/২০০৪ তারিখের ২২৮৯ নং দলিলে ৯৫,০০০/- টাকা পণে খরিদ করি।`;

function summarizePlot(plotText) {
  return summarizeDeed({ schedule: `মৌজা বকুলতলা, ${plotText}` });
}

test('reports the part sold and not the whole holding', () => {
  assert.equal(summarizePlot('৯৫৬ দাগে ৩১০ শতাংশ, তন্মধ্যে ০৬ (ছয়) শতাংশ।').lands[0].amountDecimal, 6);
});

test('does not report a prior deed’s number as this deed’s', () => {
  assert.equal(summarizeDeed({ header: '', body: HISTORY }).deedNumber, null);
});

test('does not report a prior deed’s date as this deed’s', () => {
  assert.equal(summarizeDeed({ header: '', body: HISTORY }).deedDate, null);
});

test('does not report a prior owner as a donor', () => {
  assert.equal(formatParties(summarizeDeed({ body: HISTORY })), PARTIES);
});

test('does not choose the type by how often a word occurs', () => {
  const body = 'এই জমি ১১ নং সাফ কবলা, ১২ নং সাফ কবলা ও ১৩ নং সাফ কবলা মূলে খরিদ করি।';

  assert.equal(summarizeDeed({ title: '# হেবার ঘোষণাপত্র', body }).deedCategory, 'heba');
});

test('does not read a denial as a warning', () => {
  const closing = 'হলফনামা: এই জমি খাস নহে। পূর্বে কাহারও সহিত বায়না করি নাই বা বন্ধক রাখি নাই।';

  assert.deepEqual(listFindingCodes(summarizeDeed({ closing })), []);
});

test('does not report the government as an owner', () => {
  const body = 'বর্তমান মালিক বাংলাদেশ সরকার বাহাদুর পক্ষে কালেক্টর, জেলা কুমিল্লা।';

  assert.equal(formatParties(summarizeDeed({ body })), PARTIES);
});

test('does not swap the sides when the seller signs just before the recipient’s heading', () => {
  const parties = `(২য় ফর্দ) স্বাঃ আব্দুল করিম ৬। দলিল গ্রহিতার নাম ও ঠিকানা নাম মোঃ রফিক মিয়া পিতার নাম কাশেম আলী ৭। দলিল দাতার নাম ও ঠিকানা নাম আব্দুল করিম পিতার নাম রহিম উদ্দিন`;

  assert.equal(formatParties(summarizeDeed({ parties })), PARTIES);
});

test('does not report witnesses, the identifier or the writer as parties', () => {
  const body = `সাক্ষী: ১। নাম: সেলিম খান, পিতা: হাতেম খান।
    সনাক্তকারীর নাম: জামাল শেখ, পিতা: কামাল শেখ।
    দলিল লেখক: নুরুল হক, পিতা: ফজলুল হক।`;

  assert.equal(formatParties(summarizeDeed({ body })), PARTIES);
});

test('tells the deed number from the serials and from the next item’s number', () => {
  const header = 'খঘ ৫৮৩০৪১৭\n৩। দলিলের ক্রমিক নং ২৩৮১ বহি নং ১ দলিল নং ২৩৪৮ ৪। সম্পাদনের তারিখ ৯/৩/২০০৯';

  assert.equal(summarizeDeed({ header }).deedNumber, '2348');
});

test('does not read a mouza’s numbers as khatians', () => {
  const schedule = 'সি. এস. ৩৪নং, এস. এ. ১১৭নং, আর. এস. ১০৯নং মৌজা বকুলতলা, আর. এস. ৩২৭নং খতিয়ানে ৯৫৬ দাগে ৮ শতক।';

  assert.deepEqual(formatLands(summarizeDeed({ schedule })), ['বকুলতলা | RS 327 | 956 | 8']);
});

test('keeps a plot’s old and new dag in one row', () => {
  assert.deepEqual(formatLands(summarizePlot('সাবেক ১২৮ দাগ হালে ২৬২ দাগে ৮ শতক।')), ['বকুলতলা |  | 128, 262 | 8']);
});

test('does not sum an area that the deed repeats', () => {
  const summary = summarizePlot('২৬২ দাগে ৪.৫ শতক। মোট ৪.৫ শতক। উক্ত ২৬২ দাগের ৪.৫ শতক বিক্রয় করিলাম।');

  assert.deepEqual(formatLands(summary), ['বকুলতলা |  | 262 | 4.5']);
});

for (const [description, parts] of [
  ['the stamp’s value', { header: '৳১০০ একশত টাকা' }],
  ['an earlier price', { body: HISTORY }],
  ['the rent', { closing: 'মং ১৩.২৫ টাকা জমায় ভোগ করিবেন।' }],
]) {
  test(`does not read ${description} as the price`, () => {
    assert.equal(summarizeDeed(parts).considerationTaka, null);
  });
}

for (const [description, parts] of [
  ['the stamp’s sale', { header: 'স্ট্যাম্প বিক্রয়ের তারিখ ০১/০৬/২০২৩' }],
  ['a birth', { body: 'জন্ম তারিখ: ০৯/০২/১৯৮৪' }],
  ['a copy’s issue', { closing: 'নকল সরবরাহের তারিখ ২২/৮/২০২৪।' }],
]) {
  test(`does not read the date of ${description} as the deed’s`, () => {
    assert.equal(summarizeDeed(parts).deedDate, null);
  });
}

test('does not read the neighbours’ dags as plots', () => {
  const summary = summarizePlot(
    '৯৫৬ দাগে ৮ শতক, যাহার উত্তরে ৯৫৫ দাগে গ্রহীতা, দক্ষিণে খাল, পূর্বে ৯৫৭ দাগ, পশ্চিমে ৯৫০ দাগের ১২ শতক।',
  );

  assert.deepEqual(formatLands(summary), ['বকুলতলা |  | 956 | 8']);
});

test('keeps the unit অযুতাংশ with its figure', () => {
  assert.equal(summarizePlot('৯৫৬ দাগে ১৫০০ অযুতাংশ।').lands[0].amountDecimal, 15);
});

test('marks an acre figure labelled শতাংশ uncertain', () => {
  assert.equal(
    formatField(summarizePlot('৯৫৬ দাগে ০.৩৩০০ শতাংশ।').transcript.lands[0].transferredArea),
    '০.৩৩০০ শতাংশ?',
  );
});

test('does not read the ganda of a share as an area', () => {
  assert.equal(summarizePlot('৯৫৬ দাগে ৮ শতক, হিস্যা ২ আনা ৫ গন্ডা।').lands[0].amountDecimal, 8);
});

test('reads nothing from an item that says প্রযোজ্য নহে', () => {
  const body = '৫। আমমোক্তার/প্রতিনিধি/অভিভাবকের নাম ও ঠিকানা: প্রযোজ্য নহে।';

  assert.equal(summarizeDeed({ body }).transcript.attorney, null);
});

test('does not take a party’s address for the land’s location', () => {
  const parties = 'গ্রহীতা: রফিক মিয়া, পিতা কাশেম আলী, জেলা ফেনী।\nদাতা: আব্দুল করিম, পিতা রহিম উদ্দিন, জেলা ভোলা।';

  assert.equal(summarizeDeed({ parties }).transcript.lands[0].district, null);
});

test('keeps গং, so that the unnamed parties are reported', () => {
  const parties = 'গ্রহীতা: রফিক মিয়া, পিতা কাশেম আলী।\nদাতা: আব্দুল করিম গং, পিতা রহিম উদ্দিন।';

  assert.deepEqual(listFindingCodes(summarizeDeed({ parties })), ['unnamed_parties']);
});

test('does not read a count of dags as a dag', () => {
  assert.deepEqual(summarizePlot('দাগ নং ৯৫৬, ৯৫৭, ৯৫৮, ৯৫৯, ৪ টি দাগে ৮ শতক।').lands[0].dagNumbers, [
    '956',
    '957',
    '958',
    '959',
  ]);
});

test('reads khatians that a dot separates as two uncertain numbers', () => {
  const [land] = summarizePlot('খতিয়ান ৬৭.৬৮, দাগ ৯৫৬, জমি ৮ শতক।').transcript.lands;

  assert.deepEqual(
    land.khatians.map(({ number }) => formatField(number)),
    ['৬৭?', '৬৮?'],
  );
});

test('marks a number uncertain when it mixes scripts', () => {
  const [land] = summarizePlot('দাগ 8১৯, জমি ৮ শতক।').transcript.lands;

  assert.equal(formatField(land.dags[0].number), '8১৯?');
});

test('marks a number uncertain when a Latin letter is joined to it', () => {
  const [land] = summarizePlot('খতিয়ান ৩২l, দাগ ৪১৯, জমি ৮ শতক।').transcript.lands;

  assert.equal(formatField(land.khatians[0].number), '৩২?');
});

for (const note of [
  '২ নং পাতায় দাগ নং ৯৫৬ এর স্থলে ৯৬৫ পড়িতে হইবে।',
  'তফসিলে দাগ ৯৬৫ এর স্থলে ভুলক্রমে ৯৫৬ লেখা হইয়াছে।',
  'তফসিলে ভুলবশত দাগ ৯৫৬ লেখা হইয়াছে। শুদ্ধ দাগ ৯৬৫ হইবে।',
]) {
  test(`lets the কৈফিয়ত "${note}" override the schedule, as uncertain`, () => {
    const [land] = summarizeDeed({ closing: `১৬। কৈফিয়ত: ${note}` }).transcript.lands;

    assert.equal(formatField(land.dags[0].number), '৯৬৫?');
  });
}

test('matches a label in either encoding of য়', () => {
  const text = writeDeedText().normalize('NFC').replaceAll('\u09af\u09bc', '\u09df');

  assert.equal(extractTranscript(createRecognizedPages(text)).lands[0].khatians[0].number.text, '৩২৭');
});
