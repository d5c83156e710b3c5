import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { transcriptSchema } from '../../../src/models/deed/transcriptSchema.js';
import { extractFromText, writeDeedText } from './readDeedText.js';

const FRAGMENTS = `দাতা: গ্রহীতা: ১ম_পক্ষ নাম পিতা মোঃ করিম গং আমমোক্তার তফসিল: কৈফিয়ত: স্থলে মৌজা খতিয়ান দাগ দাগে নং আর.এস
  সাবেক মোট বিক্রীত মধ্যে শতক একর (শতাংশ) টাকা মূল্য: কথায় পাঁচ তারিখ মাঘ ফর্দ দলিল উত্তরে দক্ষিণে পূর্বে ১২ ০.৫ ৭০/১ ১।
  (২) ৯/৩/২০০৯ ৫০০/- ৩২? করিলাম না ( ) , । - / ' | | | |`
  .replaceAll('\n ', '')
  .split(' ')
  .map((fragment) => fragment.replace('_', ' '));

const textArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS, '\n', '\n', '|\n|', '|\n|', '\n---\n'), {
    minLength: 5,
    maxLength: 40,
    size: 'max',
  })
  .map((fragments) => fragments.join(' '));

test('returns a valid transcript for any jumble of a deed’s words', () => {
  const partsArbitrary = fc.record(
    { title: fc.constant('# বণ্টননামা'), summary: textArbitrary, body: textArbitrary, schedule: textArbitrary },
    { requiredKeys: [] },
  );

  fc.assert(
    fc.property(partsArbitrary, (parts) => transcriptSchema.safeParse(extractFromText(writeDeedText(parts))).success),
    { seed: 16, numRuns: 50 },
  );
});

test('locates a value by its page and the box around its words', () => {
  const [land] = extractFromText(writeDeedText({ body: '---', schedule: 'দাগ 956, জমি 8 শতক' })).lands;
  const { pageNumber, boundingBox } = land.transferredArea;

  assert.equal(pageNumber, 2);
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
