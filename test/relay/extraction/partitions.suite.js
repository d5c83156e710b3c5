import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatField, summarizeDeed } from './readDeedText.js';

const PARTIES = '১ম পক্ষ: আব্দুল করিম, পিতা রহিম উদ্দিন।\n২য় পক্ষ: আব্দুল জব্বার, পিতা রহিম উদ্দিন।';

function listAllotments(title, schedule) {
  const { lands } = summarizeDeed({ title, parties: PARTIES, schedule }).transcript;
  return lands.map(
    (land) => `${formatField(land.allottee)}: ${land.dags[0].number.text}, ${land.transferredArea.text}`,
  );
}

test('lists a partition’s allotments and not the whole estate before them', () => {
  const schedule = `মৌজা বকুলতলা, খতিয়ান ৩২৭, দাগ ৯৫৬, জমি ৩০ শতক।
    ## ক তফসিল (১ম পক্ষের ছাহাম)
    ৯৫৬ দাগের উত্তরাংশে ১৮ শতক।
    ## খ তফসিল (২য় পক্ষের ছাহাম)
    উক্ত দাগের দক্ষিণাংশে ১২ শতক।`;

  assert.deepEqual(listAllotments('# বণ্টননামা', schedule), ['আব্দুল করিম: ৯৫৬, ১৮ শতক', 'আব্দুল জব্বার: ৯৫৬, ১২ শতক']);
});

test('does not read a party’s subtotal as another allotment', () => {
  const schedule = `১ম পক্ষ পাইলেন দাগ ৯৫৬, ১৮ শতক। দাগ ৯৫৭, ২ শতক।\n১ম পক্ষের মোট ২০ শতক।
    ২য় পক্ষ পাইলেন দাগ ২০৪, ১২ শতক।\n২য় পক্ষের মোট ১২ শতক।`;

  assert.deepEqual(listAllotments('# বণ্টননামা', schedule), [
    'আব্দুল করিম: ৯৫৬, ১৮ শতক',
    'আব্দুল করিম: ৯৫৭, ২ শতক',
    'আব্দুল জব্বার: ২০৪, ১২ শতক',
  ]);
});

test('reads a party’s total as the allotment when the party has no other', () => {
  const schedule = 'দাগ ৯৫৬, জমি ৩০ শতক।\n১ম পক্ষ পাইলেন মোট ১৮ শতক।\n২য় পক্ষ পাইলেন মোট ১২ শতক।';

  assert.deepEqual(listAllotments('# বণ্টননামা', schedule), ['আব্দুল করিম: ৯৫৬, ১৮ শতক', 'আব্দুল জব্বার: ৯৫৬, ১২ শতক']);
});

test('reads allottees from a column of names', () => {
  const schedule = `| খতিয়ান | দাগ | জমি | প্রাপকের নাম |
    | ৩২৭ | ৯৫৬ | ১৮ শতক | আব্দুল জব্বার |
    | ৩২৭ | ৯৫৭ | ১২ শতক | আব্দুল করিম |`;

  assert.deepEqual(listAllotments('# বণ্টননামা', schedule), ['আব্দুল জব্বার: ৯৫৬, ১৮ শতক', 'আব্দুল করিম: ৯৫৭, ১২ শতক']);
});

test('allots each side’s land in an exchange to the other side', () => {
  const schedule = `১ম পক্ষের জমি: মৌজা বকুলতলা, খতিয়ান ৩২৭, দাগ ৯৫৬, ১৮ শতক।
    ২য় পক্ষের জমি: মৌজা বকুলতলা, খতিয়ান ৭১, দাগ ২০৪, ১২ শতক।`;

  assert.deepEqual(listAllotments('# এওয়াজ বদল দলিল', schedule), ['আব্দুল জব্বার: ৯৫৬, ১৮ শতক', 'আব্দুল করিম: ২০৪, ১২ শতক']);
});

test('reads the allottee of a heading that follows a full line with no full stop', () => {
  const schedule = `ক তফসিল (২য় পক্ষ পাইলেন)
    দাগ ৯৫৬, ১৮ শতক। উত্তরে সরকারি খাল, দক্ষিণে কাঁচা রাস্তা, পূর্বে মাঠ, পশ্চিমে নদী
    খ তফসিল (১ম পক্ষ পাইলেন)
    দাগ ২০৪, ১২ শতক।`;

  assert.deepEqual(listAllotments('# এওয়াজ বদল দলিল', schedule), ['আব্দুল জব্বার: ৯৫৬, ১৮ শতক', 'আব্দুল করিম: ২০৪, ১২ শতক']);
});

test('marks the allottee uncertain when one party receives every row', () => {
  const schedule = '১ম পক্ষ পাইলেন দাগ ৯৫৬, ১৮ শতক।\nঞৈঠ? পাইলেন দাগ ২০৪, ১২ শতক।';

  assert.deepEqual(listAllotments('# বণ্টননামা', schedule), ['আব্দুল করিম?: ৯৫৬, ১৮ শতক', 'আব্দুল করিম?: ২০৪, ১২ শতক']);
});

test('does not give an allotment the previous dag when its own is unreadable', () => {
  const schedule = '| প্রাপক | দাগ | জমি |\n| ১ম পক্ষ | ৯৫৬ | ১৮ শতক |\n| ২য় পক্ষ | ঞৈঠ? | ১২ শতক |';

  assert.deepEqual(summarizeDeed({ title: '# বণ্টননামা', parties: PARTIES, schedule }).lands[1].dagNumbers, []);
});
