import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractFromText, writeDeedText } from './readDeedText.js';

const DEED = writeDeedText();
const OTHER_PARTIES = 'গ্রহীতা: সুমন দাস, পিতা- অমল দাস।\nদাতা: অমল দাস, পিতা- হরিপদ দাস।';
const OTHER_DEED = writeDeedText({ header: '', title: '# দানপত্র দলিল', parties: OTHER_PARTIES });
const KHATIAN = `# আর.এস খতিয়ান নং ৭০৯
  জেলা: যশোর | মৌজা: খেজুরগাতী
  | মালিকের নাম | অংশ | দাগ নং | জমি (একর) |
  | হাতেম আলী, পিং জমির আলী | ১.০০০ | ২১০৪ | ০.১৮ |`;
const RECEIPT = '# ভূমি উন্নয়ন কর পরিশোধ রসিদ\nমালিকের নাম: আব্দুল করিম\nদাগ নং ২১০৪, জমি ১৮ শতক।';
const NEWS = `# এক জমির দুই সাফ কবলা দলিল, বিপাকে ক্রেতা
  বকুলতলা মৌজার ৩২৭ নং খতিয়ানের ৯৫৬ দাগে ১১ শতাংশ জমি কিনেছিলেন আনিসুর রহমান। দাতা আগেই জমিটি বেচে দিয়েছেন।`;
const LATER_SHEET = `${writeDeedText({ header: '', title: '', parties: '' })}\n১৬। কৈফিয়ত: নাই।\n১৮। সাক্ষী: সেলিম খান।`;
const TENANCY = `# বাড়ি ভাড়ার চুক্তিপত্র
  ১ম পক্ষ: আব্দুল করিম, পিতা রহিম উদ্দিন।
  ২য় পক্ষ: রফিক মিয়া, পিতা কাশেম আলী।
  উক্ত সম্পত্তির মাসিক ভাড়া ৮,০০০/- টাকা হইবে।`;
const ILLEGIBLE_PAGE = '';

for (const [title, pages, expectedKind] of [
  ['a deed with supporting papers behind it', [DEED, KHATIAN, RECEIPT], 'deed'],
  ['a deed behind a supporting paper', [KHATIAN, DEED], 'deed'],
  ['a page that was photographed twice', [DEED, DEED], 'deed'],
  [
    'a deed whose history runs on to the next page',
    [DEED, `${'উক্ত জমি '.repeat(6)}কেনার প্রমাণ ২২৮৯ নং রেজিস্ট্রিকৃত সাফ কবলা দলিল।`],
    'deed',
  ],
  [
    'a deed whose first sheet comes last',
    [`${LATER_SHEET}\nদাতার স্বাক্ষর`, writeDeedText({ scheduleHeading: '', schedule: '' })],
    'deed',
  ],
  ['a later sheet of a deed', [LATER_SHEET], 'deed'],
  ['deeds with different parties', [DEED, OTHER_DEED], 'multiple_deeds'],
  [
    'deeds with the same parties and different numbers',
    [DEED, writeDeedText({ header: 'দলিল নং ৯১' })],
    'multiple_deeds',
  ],
  ['a khatian', [KHATIAN], 'khatian'],
  ['a tax receipt', [RECEIPT], 'other'],
  ['a news article about deeds', [NEWS], 'other'],
  ['a tenancy agreement that describes no land', [TENANCY], 'other'],
  ['an illegible page with a printed paper behind it', [ILLEGIBLE_PAGE, KHATIAN], 'unreadable'],
]) {
  test(`classifies ${title} as ${expectedKind}`, () => {
    assert.equal(extractFromText(pages.join('\n---\n')).documentKind, expectedKind);
  });
}

for (const [title, parts] of [
  ['has a title and other parties', [DEED, OTHER_DEED]],
  ['has the same parties and another number', [DEED, writeDeedText({ header: 'দলিল নং ৯১' })]],
  ['has neither a title nor a number', [DEED, writeDeedText({ header: '', title: '', parties: OTHER_PARTIES })]],
  ['names its parties on the next page', [DEED, '# দানপত্র দলিল', '---', OTHER_PARTIES]],
  ['follows only the last sheet of the first', [LATER_SHEET, OTHER_DEED]],
]) {
  test(`detects a second deed that begins in the middle of a page and ${title}`, () => {
    assert.equal(extractFromText(parts.join('\n')).documentKind, 'multiple_deeds');
  });
}

for (const [title, closing] of [
  [
    'a history that lists an earlier deed',
    `## মালিকানার ধারাবাহিক বিবরণ\nদলিল নং ৯১\n| দাতা | গ্রহীতা | তারিখ |\n| অমল দাস | সুমন দাস | ৯/৩/১৯৮৮ |`,
  ],
  ['an endorsement with a misread number', 'দলিল নং ৪৭৩৮\nদাতা: আব্দুল করিম, পিতা- মৃত রহিম উদ্দিন।'],
  ['a cover that repeats the title and the parties', writeDeedText({ scheduleHeading: '', schedule: '' })],
]) {
  test(`does not read ${title} after the schedule as a second deed`, () => {
    assert.equal(extractFromText(writeDeedText({ closing })).documentKind, 'deed');
  });
}

test('reads no land from a supporting paper', () => {
  const { lands } = extractFromText([DEED, KHATIAN, RECEIPT].join('\n---\n'));

  assert.deepEqual(
    lands.flatMap((land) => land.dags.map((dag) => dag.number.text)),
    ['৯৫৬'],
  );
});

test('keeps a page whose prose mentions a receipt in its first line', () => {
  const body = `---\nসন সন খাজনা দিয়া দাখিলা গ্রহণে ${'নির্বিবাদে '.repeat(8)}ভোগ করিতেছি।`;

  assert.equal(extractFromText(writeDeedText({ body })).hasSchedule, true);
});

test('does not double the land of a page that was photographed twice', () => {
  const page = writeDeedText({ schedule: '| খতিয়ান | দাগ | বিক্রীত |\n| ৩২৭ | ৯৫৬ | ৮ শতক |' });

  assert.equal(extractFromText(`${page}\n---\n${page}`).lands.length, 1);
});
