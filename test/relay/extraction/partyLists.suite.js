import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatField, listFindingCodes, summarizeDeed } from './readDeedText.js';

const KARIM = 'আব্দুল করিম, পিতা- রহিম উদ্দিন';
const MAJID = 'আব্দুল মজিদ, পিতা- রহিম উদ্দিন';
const SELIM = 'সেলিম খান, পিতা- হাতেম খান';

function summarizeDonors(donorText) {
  return summarizeDeed({ parties: `গ্রহীতা: মোঃ রফিক মিয়া, পিতা- কাশেম আলী।\nদাতা: ${donorText}।` });
}

function formatDonors(donorText) {
  const { donors } = summarizeDonors(donorText).transcript;
  return donors.map((donor) => formatField(donor.name)).join(', ');
}

for (const [title, donorText, expected] of [
  ['a list number is skipped', `(১) ${KARIM} (৩) ${MAJID}`, 'আব্দুল করিম?, আব্দুল মজিদ?'],
  ['the first listed name is not recognized', `১। টুক্কু ২। ${KARIM}`, 'আব্দুল করিম?'],
  ['the last listed name is not recognized', `১। ${KARIM}, ২। টুক্কু ঝন্টুয়া, সাং কাজলা`, 'আব্দুল করিম?'],
  ['only its list number identifies it', `১। ${KARIM}, ২। টুক্কু, সাং কাজলা`, 'আব্দুল করিম, টুক্কু?'],
  ['the next page continues another list', `${KARIM}\n---\n(২) ${MAJID}`, 'আব্দুল করিম, আব্দুল মজিদ?'],
  ['a remark interrupts the list', `১। ${KARIM}, বিদেশে আছেন। ২। ${MAJID}`, 'আব্দুল করিম, আব্দুল মজিদ?'],
  ['further persons are only counted', `${KARIM} সহ আরও ৩ জন`, 'আব্দুল করিম?'],
  ['the principal follows the attorney', `${SELIM}, আমমোক্তার হিসাবে ${KARIM} এর পক্ষে`, 'সেলিম খান?'],
  ['the principal is not recognized', `ব্র্যাক এর পক্ষে ${SELIM}`, 'সেলিম খান?'],
  ['an office in an organization follows it', `${SELIM}, সভাপতি, কাজলা জামে মসজিদ`, 'সেলিম খান?'],
  ['it has a case ending', 'নাবালক রাসেল মিয়ার পক্ষে মাতা হালিমা খাতুন', 'রাসেল মিয়ার?'],
]) {
  test(`marks a name uncertain when ${title}`, () => {
    assert.equal(formatDonors(donorText), expected);
  });
}

for (const [title, donorText, expected] of [
  [
    'the first one’s attorney',
    `১। ${KARIM}।\n১ নং দাতার পক্ষে আমমোক্তার:\n${SELIM}।\n২। ${MAJID}`,
    'আব্দুল করিম, আব্দুল মজিদ',
  ],
  ['এবং তাহার স্ত্রী', `${KARIM} এবং তাহার স্ত্রী সালমা বেগম`, 'আব্দুল করিম, সালমা বেগম'],
  ['ও তাহার মাতা', `${KARIM} ও তাহার মাতা আমেনা বেগম, স্বামী- রহিম উদ্দিন`, 'আব্দুল করিম, আমেনা বেগম'],
  ['the occupation প্রতিনিধি', `${KARIM}, পেশা- বিক্রয় প্রতিনিধি এবং ${MAJID}`, 'আব্দুল করিম, আব্দুল মজিদ'],
]) {
  test(`reads a second donor after ${title}`, () => {
    assert.equal(formatDonors(donorText), expected);
  });
}

for (const [title, donorText] of [
  ['an alias', 'আব্দুল করিম (ওরফে কালু মিয়া), পিতা- রহিম উদ্দিন'],
  ['an earlier seller', `${KARIM}।\nপূর্ববর্তী বিক্রেতা: ${SELIM}`],
  ['numbered attorneys', `${KARIM}, পক্ষে আমমোক্তারদ্বয় (১) ${SELIM} (২) ${MAJID}`],
  ['a second officer', `কাজলা জামে মসজিদ, পক্ষে সভাপতি ${SELIM} ও সম্পাদক ${MAJID}`],
]) {
  test(`does not count ${title} among the donors`, () => {
    assert.equal(summarizeDonors(donorText).donors.length, 1);
  });
}

test('does not give a minor the guardian’s husband', () => {
  const { transcript } = summarizeDonors('নাবালক রাসেল মিয়া, পক্ষে মাতা হালিমা খাতুন, স্বামী- আব্দুল করিম');

  assert.equal(transcript.donors[0].relation, null);
});

test('marks a father uncertain who shares the mother’s label', () => {
  const { transcript } = summarizeDonors('আব্দুল করিম, মাতা ও পিতার নাম: আমেনা বেগম ও রহিম উদ্দিন');

  assert.equal(transcript.donors[0].relation.extractionStatus, 'uncertain');
});

test('reports unnamed parties when গং follows the father’s name', () => {
  assert.deepEqual(listFindingCodes(summarizeDonors(`${KARIM} গং`)), ['unnamed_parties']);
});
