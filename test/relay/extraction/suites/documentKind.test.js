import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractFromText, writeDeedText } from '../readDeedText.js';

const DEED = writeDeedText();
const OTHER_DEED = writeDeedText({
  header: '',
  title: '# দানপত্র দলিল',
  parties: 'গ্রহীতা: সুমন দাস, পিতা- অমল দাস।\nদাতা: অমল দাস, পিতা- হরিপদ দাস।',
});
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
