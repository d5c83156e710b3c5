import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatField, listFindingCodes, summarizeDeed } from './readDeedText.js';

const AGREEMENT = {
  title: '# বায়নানামা',
  body: `প্রতি শতক ১,০০,০০০/- টাকা দরে মোট মূল্য ৮,০০,০০০/- টাকা ধার্য হইল। অদ্য ২,০০,০০০/- টাকা বায়না বাবদ পাইলাম।
    অবশিষ্ট মূল্য ৬,০০,০০০/- টাকা আগামী ০৬/১১/২০২৪ তারিখের মধ্যে দিবেন।`,
};

/** Each case is a title, the parts of the deed and the expected field. A ? marks a field that is not clear. */
const CASES_BY_FIELD_NAME = {
  deedType: [
    ['comes from the title', { title: '# হেবার ঘোষণাপত্র' }, 'হেবার ঘোষণাপত্র'],
    ['comes from the summary', { title: '', summary: '| দলিলের প্রকৃতি | মৌজা |\n| দানপত্র | বকুলতলা |' }, 'দানপত্র'],
    [
      'comes from a summary copied as running text',
      { title: '', summary: 'দলিলের প্রকৃতি মৌজার নাম থানা সাফ কবলা বকুলতলা সাভার' },
      'সাফ কবলা',
    ],
    ['comes from the opening formula', { title: '', body: 'কস্য কট কবলা পত্রমিদং কার্য্যঞ্চাগে।' }, 'কট কবলা'],
    ['is uncertain when the title and the summary differ', { summary: 'দলিলের প্রকৃতি: বায়নাপত্র' }, 'বায়নাপত্র?'],
    ['keeps a long title whole', { title: '# বিক্রয়ের ক্ষমতা সম্বলিত আমমোক্তারনামা' }, 'বিক্রয়ের ক্ষমতা সম্বলিত আমমোক্তারনামা'],
  ],
  deedNumber: [
    ['leaves out the year', { header: 'দলিল নম্বর- ২৩৪৮/০৭' }, '২৩৪৮'],
    ['comes from under its column header', { header: '| ক্রমিক নং | দলিল নং |\n| ৭১১৮ | ৭০৬৫ |' }, '৭০৬৫'],
    [
      'comes from the endorsement',
      { header: '', closing: '১ নং বহির ১৪ বালামে ১৯৭৯ সালের ১১৪২ নং দলিল রূপে রেজিস্ট্রি হইল।' },
      '১১৪২',
    ],
    ['comes from an English note in the margin', { header: '> Book No. 1\n> Being No. 1142' }, '1142'],
    ['is clear when uncertain readings in both scripts agree', { header: '> Being No. 1142?\nদলিল নং ১১৪২?' }, '১১৪২'],
    ['is absent when its line is blank', { header: 'দলিল নং .......... বহি নং ১' }, null],
    ['is absent when a list begins under its blank line', { header: 'দলিল নং:\n১। রেজিস্ট্রি অফিস: সাভার' }, null],
    ['is absent when only its year is filled in', { header: 'দলিল নং ......../২০২৩' }, null],
    ['is not that of a cited deed in the header', { header: 'বায়া দলিল নং ২২৮৯' }, null],
    [
      'is uncertain when joined to the next item’s number',
      { header: '৩। দলিল নং ২৩৪৮৪। তারিখ: ২১/০৮/২০০৮ ৫। বহি নং ১' },
      '২৩৪৮৪?',
    ],
    ['is clear when the next item has its own number', { header: '৩। দলিল নং ২৩৪৮৪। ৪। তারিখ: ২১/০৮/২০০৮' }, '২৩৪৮৪'],
    ['is illegible when filled in by hand', { header: 'দলিল নং ঞৈঠ?' }, '?'],
    ['is uncertain when the endorsement differs', { closing: 'বহি নং ১, বালাম নং ১৪, দলিল নং ৪৭৩৮।' }, '৪৭৩৬?'],
  ],
  deedDate: [
    [
      'is the Gregorian of two calendars',
      { body: 'সম্পাদনের তারিখ: ২৯ জ্যৈষ্ঠ ১৪৩০ বাংলা মোতাবেক ১২/০৬/২০২৩ ইং।' },
      '১২/০৬/২০২৩',
    ],
    [
      'follows a Bangla date whose year is in words',
      { body: 'ইতি বাংলা তেরশত পঁচাশি সনের ১৭ই মাঘ, ইংরাজী ৩১শে জানুয়ারি ১৯৭৯।' },
      '৩১শে জানুয়ারি ১৯৭৯',
    ],
    ['may be in the Bangla calendar alone', { body: 'ইতি সন ১৩৮৫ সালের ১৭ই মাঘ।' }, '১৩৮৫ সালের ১৭ই মাঘ'],
    ['comes from a sentence on the signing', { body: 'এই দলিল ৫ই মার্চ, ২০১৮ তারিখে সম্পাদিত হইল।' }, '৫ই মার্চ, ২০১৮'],
    ['is not the day of registration', { summary: 'রেজিস্ট্রির তারিখ: ১৪/০৬/২০২৩\nতারিখ: ১২/০৬/২০২৩' }, '১২/০৬/২০২৩'],
    [
      'is not the day of presentation',
      { header: 'তারিখ: ১২/০৬/২০২৩', closing: 'অদ্য ১৪/০৬/২০২৩ তারিখে দাখিল হইল।' },
      '১২/০৬/২০২৩',
    ],
    [
      'is not that of a copy’s application in short lines',
      { header: 'নকলের\nদরখাস্ত নং\n১৯৫৩ তাং\n১৬/০১/২০২২', summary: 'তারিখ- ০৯/০৯/২০০৯' },
      '০৯/০৯/২০০৯',
    ],
    [
      'is uncertain when the header has two',
      { header: 'তারিখ: ১৬/০১/২০২২', summary: 'তারিখ: ০৯/০৯/২০০৯' },
      '১৬/০১/২০২২?',
    ],
    ['is clear when the header has one day twice', { header: 'তারিখ: ৯/৯/০৯', summary: 'তারিখ: ০৯-০৯-২০০৯' }, '৯/৯/০৯'],
    ['is not a deadline that is counted from today', { body: 'অদ্য হইতে ৩১/১২/২০২৪ ইং তারিখের মধ্যে টাকা দিবেন।' }, null],
    ['is not that of an earlier agreement', { body: 'বায়নাপত্রের তারিখ: ০৫/০৩/২০২০' }, null],
    ['is not that of a prior deed', { body: 'বায়া দলিলের তারিখ: ০৫/০৩/১৯৯০' }, null],
    ['is not that of an earlier signing', { body: 'আমি ০৫/০৩/২০২০ তারিখে একটি চুক্তি সম্পাদন করিয়াছিলাম।' }, null],
    ['is not a deadline', AGREEMENT, null],
    [
      'is uncertain when only a signature is dated',
      { closing: 'সাব-রেজিস্ট্রারের স্বাক্ষর: তারিখ ১৪/০৬/২০২৩' },
      '১৪/০৬/২০২৩?',
    ],
  ],
  registryOffice: [
    ['follows its label', { summary: '১। রেজিস্ট্রী অফিসের নাম: সিংগাইর, মানিকগঞ্জ।' }, 'সিংগাইর, মানিকগঞ্জ'],
    ['has no case ending', { summary: 'পটিয়া সাব রেজিস্ট্রি অফিসের ১ নং বহি' }, 'পটিয়া সাব রেজিস্ট্রি অফিস'],
    ['may have no label', { summary: 'ফুলপুর সাব-রেজিস্ট্রি অফিস' }, 'ফুলপুর সাব-রেজিস্ট্রি অফিস'],
  ],
  consideration: [
    ['is uncertain after a digit that may be a misread ৳', { summary: 'মূল্য: ৮ ৫৪,০০,০০০.০০' }, '৫৪,০০,০০০.০০?'],
    [
      'is not a part payment',
      { summary: 'মূল্য: ৫,০০০/- টাকা', closing: 'মূল্য পরিশোধ: নগদ ১,০০০/- টাকা ও চেকে ৪,০০০/- টাকা।' },
      '৫,০০০/- টাকা',
    ],
    [
      'is not the value of mortgaged land',
      { title: '# বন্ধকী দলিল', summary: 'সম্পত্তির মূল্য: ৯,০০০/- টাকা\nঋণের পরিমাণ: ৫,০০০/- টাকা' },
      '৫,০০০/- টাকা',
    ],
    ['is not the price of one unit', { body: 'প্রতি শতক জমির মূল্য ৫০,০০০/- টাকা।' }, null],
    ['is not that of an earlier purchase', { body: 'আমার পিতা ৫,০০০/- টাকা মূল্যে খরিদ করেন।' }, null],
    [
      'is uncertain when its label covers two sums',
      { body: 'মূল্য বাবদ নগদ ১,০০০/- টাকা এবং চেকে ৩,০০০/- টাকা পাইলাম।' },
      '৩,০০০/- টাকা?',
    ],
    ['is the total among an agreement’s sums', AGREEMENT, '৮,০০,০০০/- টাকা'],
    [
      'joins digits to words that have their own label',
      { summary: 'মূল্য: অংকে ৭,০০০/- টাকা। কথায়: সাত হাজার টাকা' },
      '৭,০০০/- টাকা। কথায়: সাত হাজার টাকা',
    ],
    [
      'is the loan of a mortgage',
      { title: '# বন্ধকী দলিল', body: 'ব্যাংক সাড়ে বার লক্ষ টাকা ঋণ মঞ্জুর করিয়াছে।' },
      'সাড়ে বার লক্ষ টাকা',
    ],
    ['may follow the word for taka', { summary: 'পণমূল্য: টাকা ৮৫০০০ (পঁচাশি হাজার) মাত্র' }, '৮৫০০০ (পঁচাশি হাজার)'],
    [
      'is not the official valuation',
      { summary: 'সরকারি বাজার মূল্য: ৫,০০০/- টাকা\nবিক্রয় মূল্য: ৭,০০০/- টাকা' },
      '৭,০০০/- টাকা',
    ],
    [
      'is the repetition that OCR read well',
      { summary: 'মূল্য: ১,০০০/-? (সাত হাজার) টাকা', closing: 'মূল্য পরিশোধ: ৭,০০০/- (সাত হাজার) টাকা' },
      '৭,০০০/- (সাত হাজার) টাকা',
    ],
    [
      'is uncertain when two statements differ',
      { summary: 'মূল্য: ৭,০০০/- টাকা', closing: 'পণমূল্য: ৯,০০০/- টাকা' },
      '৭,০০০/- টাকা?',
    ],
  ],
  advancePayment: [
    ['is the sum paid as বায়না', AGREEMENT, '২,০০,০০০/- টাকা'],
    ['is not the value of the agreement', { title: '# বায়নাপত্র', summary: 'বায়নাপত্রের মূল্য ৮,০০০/- টাকা' }, null],
    [
      'is not a deduction from the advance',
      { title: '# বায়নাপত্র', body: 'বায়নার টাকা হইতে ৫,০০০/- টাকা কাটা যাইবে।' },
      null,
    ],
  ],
  statedSheetCount: [
    ['precedes ফর্দ', { closing: 'সনদ নং ১১৭। অত্র দলিল ৩ (তিন) ফর্দে লিখিত।' }, '৩ (তিন) ফর্দে'],
    ['is not the writer’s licence number', { closing: 'সনদ নং ৩১ ফর্দ সংখ্যা ২।' }, '২'],
    ['may follow its label', { closing: 'মোট ফর্দ সংখ্যা: ৫' }, '৫'],
    ['is not a page of the office’s volume', { closing: '১৪ বালামের ২৩ হইতে ২৫ পৃষ্ঠায় নকল হইল।' }, null],
  ],
};

for (const [fieldName, cases] of Object.entries(CASES_BY_FIELD_NAME)) {
  for (const [title, parts, expected] of cases) {
    test(`${fieldName} ${title}`, () => {
      assert.equal(formatField(summarizeDeed(parts).transcript[fieldName]), expected);
    });
  }
}

test('reports a price whose digits and words differ in one of its statements', () => {
  const parts = { summary: 'মূল্য: ৭,০০০/- (সাত হাজার) টাকা', closing: 'মূল্য পরিশোধ: ৭,০০০/- (নয় হাজার) টাকা' };

  assert.deepEqual(listFindingCodes(summarizeDeed(parts)), ['price_words_mismatch']);
});

test('recognizes a certified copy by its title', () => {
  assert.equal(summarizeDeed({ header: '# সহিমোহর নকল' }).transcript.isCertifiedCopy, true);
});

test('does not take an original that mentions a copy for one', () => {
  const closing = 'বায়া দলিলের সহিমোহর নকল আপনাকে দিলাম।';

  assert.equal(summarizeDeed({ closing }).transcript.isCertifiedCopy, false);
});
