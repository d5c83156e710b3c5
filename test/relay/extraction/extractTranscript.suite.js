import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { transcriptSchema } from '../../../src/models/deed/transcriptSchema.js';
import { extractFromText, writeDeedText } from './readDeedText.js';

const WORDS = `দাতা: গ্রহীতা: নাম পিতা মোঃ করিম গং আমমোক্তার তফসিল: কৈফিয়ত: স্থলে মৌজা খতিয়ান দাগ দাগে নং আর.এস
  সাবেক মোট বিক্রীত মধ্যে শতক একর (শতাংশ) টাকা মূল্য: কথায় পাঁচ তারিখ মাঘ ফর্দ দলিল উত্তরে দক্ষিণে পূর্বে ১২ ০.৫ ৭০/১ ১।
  (২) ৯/৩/২০০৯ ৫০০/- ৩২? করিলাম না ( ) , । - / '`;
const WHITESPACE = /\s+/; // a line break and its indentation

/** Repetition makes lines and tables more likely. */
const MARKUP = ['|', '|', '|', '|', '\n', '\n', '|\n|', '|\n|', '\n---\n'];

const textArbitrary = fc
  .array(fc.constantFrom(...WORDS.split(WHITESPACE), '১ম পক্ষ', ...MARKUP), {
    minLength: 5,
    maxLength: 40,
    size: 'max',
  })
  .map((fragments) => fragments.join(' '));

test('returns a valid transcript for any sequence of a deed’s words', () => {
  const partsArbitrary = fc.record(
    { title: fc.constant('# বণ্টননামা'), summary: textArbitrary, body: textArbitrary, schedule: textArbitrary },
    { requiredKeys: [] },
  );

  fc.assert(
    fc.property(partsArbitrary, (parts) => transcriptSchema.safeParse(extractFromText(writeDeedText(parts))).success),
    { seed: 16, numRuns: 50 },
  );
});

test('gives a field the number of its page', () => {
  const [land] = extractFromText(writeDeedText({ body: '---' })).lands;

  assert.equal(land.transferredArea.pageNumber, 2);
});

test('gives a field the bounding box of its words', () => {
  const [land] = extractFromText(writeDeedText({ body: '---', schedule: 'দাগ 956, জমি 8 শতক' })).lands;
  const { boundingBox } = land.transferredArea;

  assert.deepEqual(
    Object.values(boundingBox).map((fraction) => fraction.toFixed(4)),
    ['0.0325', '0.0080', '0.0125', '0.0040'],
  );
});

test('puts no national ID, phone number or date of birth in any field', () => {
  const parties = `গ্রহীতা: রফিক মিয়া, পিতা কাশেম আলী, সাং বকুলতলা, জন্ম তারিখ ০৯/০২/১৯৮৪, মোবাইল ০১৭১২৩৪৫৬৭৮।
    দাতা: আব্দুল করিম, পিতা রহিম উদ্দিন, সাং শিমুলিয়া, ৫৫০৩১৮৭২৬৪, ২৭/১০/১৯৬৬।`;

  assert.doesNotMatch(JSON.stringify(extractFromText(writeDeedText({ parties }))), /১৯৮৪|০১৭১২|৫৫০৩১|১৯৬৬/);
});
