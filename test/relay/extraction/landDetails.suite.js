import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatField, summarizeDeed } from './readDeedText.js';

const PLOT = 'দাগ ৯৫৬, জমি ৮ শতক।';
const BOUNDARIES = 'উত্তরে খাল, দক্ষিণে বিল, পূর্বে মাঠ, পশ্চিমে নদী';

/** Each case is a title, a schedule and the expected field of its first land. A ? marks a field that is not clear. */
const CASES_BY_FIELD_NAME = {
  district: [
    ['is uncertain when no district has that name', `জেলা বারশাল, ${PLOT}`, 'বারশাল?'],
    ['is clear when a district has that name, whatever its OCR confidence', `জেলা বরিশাল? ${PLOT}`, 'বরিশাল'],
  ],
  upazila: [
    ['is not the mouza’s name when OCR has lost its own', `থানা , মৌজা বকুলতলা, ${PLOT}`, null],
    ['is uncertain when it may have lost a chandrabindu', `থানা সোনারগা, ${PLOT}`, 'সোনারগা?'],
    ['is uncertain when the deed also has it with a final া', `পটিয়া পৌরসভা, থানা পটিয়। ${PLOT}`, 'পটিয়?'],
  ],
  mouza: [['is not a count of mouzas', `${PLOT}\nদুই মৌজায় মোট ১৩ শতক।`, null]],
  landClass: [
    ['keeps both of two classes', '৯৫৬ দাগে বাড়ী ও বাগান ৮ শতক।', 'বাড়ী ও বাগান'],
    ['is uncertain when it is no known class', `শ্রেণী: বাস্ত, ${PLOT}`, 'বাস্ত?'],
  ],
  transferredArea: [
    ['is uncertain when only a fraction of it is sold', '৯৫৬ দাগে ৪০ শতক জমির ১/৪ অংশ বিক্রীত।', '৪০ শতক?'],
    ['is uncertain when only half of it is sold', '৯৫৬ দাগে ৪০ শতক জমির অর্ধেক বিক্রীত।', '৪০ শতক?'],
    ['is uncertain when it is excluded', '৯৫৬ দাগে ১০ শতক হইতে ১ শতক বাদে বাকি জমি।', '১ শতক?'],
    ['is uncertain when it was sold earlier', '৯৫৬ দাগে ৪০ শতকের মধ্যে ইতিপূর্বে ১০ শতক বিক্রীত।', '১০ শতক?'],
    ['is uncertain when it is that of each dag', '৯৫৬ ও ৯৫৭ দাগের প্রত্যেক দাগে ৫ শতক বিক্রীত।', '৫ শতক?'],
    ['is uncertain when it is the last of a list', 'দাগ নং ৯৫৬ ও ৯৫৭, জমি যথাক্রমে ৫ ও ৩ শতক।', '৩ শতক?'],
    ['is uncertain when a second part follows', '৯৫৬ দাগে ৪০ শতকের মধ্যে উত্তরাংশে ৫ শতক ও দক্ষিণাংশে ৩ শতক।', '৫ শতক?'],
    ['is uncertain when it is a part of the area sold', 'দাগ ৯৫৬, বিক্রীত ১০ শতক, যাহার মধ্যে ২ শতক রাস্তা।', '২ শতক?'],
    ['is uncertain when OCR has split its digits', 'দাগ ৯৫৬, জমি ১২. ৫০ শতক।', '৫০ শতক?'],
    ['is uncertain when OCR has lost its part', 'দাগ ৯৫৬, ৪০ শতকের ঞৈঠ? বিক্রীত।', '৪০ শতকের?'],
    ['is uncertain when OCR has lost a later figure', 'দাগ ৯৫৬, জমি ৪০ শতক, বিক্রীত ঞৈঠ? শতক।', '৪০ শতক?'],
  ],
  dagArea: [
    ['is the whole of which a part is transferred', '৯৫৬ দাগে ৪০ শতক হইতে ৮ শতক।', '৪০ শতক'],
    ['is uncertain when it is the donor’s holding', '৯৫৬ দাগে আমার খরিদা ২০ শতক হইতে ৮ শতক।', '২০ শতক?'],
  ],
  boundaries: [
    ['are clear with four sides', `${PLOT}\n${BOUNDARIES}।`, BOUNDARIES],
    [
      'are uncertain when a side has lost its label',
      `${PLOT}\nউত্তরে খাল, বিল, পূর্বে মাঠ, পশ্চিমে নদী।`,
      'উত্তরে খাল, বিল, পূর্বে মাঠ, পশ্চিমে নদী?',
    ],
    ['are uncertain when they may be another row’s', `${PLOT}\nদাগ ৯৫৭, জমি ৫ শতক।\n${BOUNDARIES}।`, `${BOUNDARIES}?`],
  ],
};

for (const [fieldName, cases] of Object.entries(CASES_BY_FIELD_NAME)) {
  for (const [title, schedule, expected] of cases) {
    test(`${fieldName} ${title}`, () => {
      assert.equal(formatField(summarizeDeed({ schedule }).transcript.lands[0][fieldName]), expected);
    });
  }
}

for (const [title, cellText, expected] of [
  ['repeats the previous row’s khatian as clear for ঐ', 'ঐ', '৩২৭'],
  ['repeats the previous row’s khatian as uncertain for an unreadable cell', 'ঞৈঠ?', '৩২৭?'],
]) {
  test(title, () => {
    const schedule = `| খতিয়ান | দাগ | বিক্রীত |\n| ৩২৭ | ৯৫৬ | ৮ শতক |\n| ${cellText} | ৯৫৭ | ৫ শতক |`;

    assert.equal(formatField(summarizeDeed({ schedule }).transcript.lands[1].khatians[0].number), expected);
  });
}

test('marks a year in a list of khatians uncertain', () => {
  const [land] = summarizeDeed({ schedule: `খতিয়ান ৩২৭ (২০১৮ সনের), ${PLOT}` }).transcript.lands;

  assert.deepEqual(
    land.khatians.map(({ number }) => formatField(number)),
    ['৩২৭', '২০১৮?'],
  );
});

for (const [title, totalText, expected] of [
  ['keeps the last row’s area when the total is stated twice', 'মোট ১৩ শতক। বিক্রীত জমি ১৩ শতক।', '৫ শতক'],
  ['marks the last row’s area uncertain when it may be the total', 'বিক্রীত জমি ১৩ শতক।', '১৩ শতক?'],
]) {
  test(title, () => {
    const schedule = `৯৫৬ দাগে ৪০ শতকের মধ্যে ৮ শতক। ৯৫৭ দাগে ২০ শতকের মধ্যে ৫ শতক।\n${totalText}`;

    assert.equal(formatField(summarizeDeed({ schedule }).transcript.lands[1].transferredArea), expected);
  });
}
