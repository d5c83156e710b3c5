import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatField, formatParties, summarizeDeed } from './readDeedText.js';

const DONOR = 'আব্দুল করিম, পিতা- মৃত রহিম উদ্দিন, সাং- শিমুলিয়া';
const RECIPIENT = 'রফিক মিয়া, পিতা- কাশেম আলী, সাং- বকুলতলা';
const HEADED_PARTIES = `## দাতা\n${DONOR}।\n## গ্রহীতা\n${RECIPIENT}।`;

function listDonorRelations(donors) {
  const parties = `গ্রহীতা: ${RECIPIENT}।\n## দাতাগণের নাম ও ঠিকানা\n${donors}`;
  return summarizeDeed({ parties }).transcript.donors.map((donor) => formatField(donor.relation));
}

for (const invocation of ['শ্রী শ্রী হরি সহায়', 'শ্রী শ্রী দুর্গা শরণং', 'এলাহী ভরসা']) {
  test(`does not read the invocation ${invocation} as a party`, () => {
    const summary = summarizeDeed({ header: `১৯.?\n${invocation}`, parties: HEADED_PARTIES });

    assert.equal(formatParties(summary), 'আব্দুল করিম > রফিক মিয়া');
  });
}

test('does not give a role to a name above the deed’s header', () => {
  const header = 'সেলিম খান, পিতা- হাতেম খান\nক্রমিক নং ৮৮৯, দলিল নং ৮৭৩';

  assert.equal(formatParties(summarizeDeed({ header, parties: HEADED_PARTIES })), 'আব্দুল করিম > রফিক মিয়া');
});

test('marks the names uncertain when each role could label the person before or after it', () => {
  const parties = `সেলিম খান, পিতা- হাতেম খান।\n${HEADED_PARTIES}`;

  assert.equal(formatParties(summarizeDeed({ parties })), 'সেলিম খান? > আব্দুল করিম?');
});

test('marks the names uncertain when a bare name has a role and a described person has none', () => {
  const parties = `${DONOR}।\nমূল্য: ৫,০০০/- টাকা।\nগ্রহীতা: ${RECIPIENT}।\nদাতা: শ্রী গোপাল`;

  assert.equal(formatParties(summarizeDeed({ parties })), 'শ্রী গোপাল? > রফিক মিয়া?');
});

for (const name of ['এস, এম, রফিক মিয়া', 'এ, কে, এম, রফিক মিয়া', 'এস, এ, রফিক মিয়া']) {
  test(`keeps the initials of ${name}`, () => {
    const parties = `গ্রহীতা: ${name}, পিতা- কাশেম আলী।\nদাতা: ${DONOR}।`;

    assert.equal(summarizeDeed({ parties }).recipients[0].name, name);
  });
}

test('reads numbered persons side by side column by column', () => {
  const donors = '১. সালমা খাতুন | ২. আব্দুল করিম\nস্বামী: সেলিম খান | পিতা: রহিম উদ্দিন';

  assert.deepEqual(listDonorRelations(donors), ['স্বামী: সেলিম খান', 'পিতা: রহিম উদ্দিন']);
});

test('marks the relations uncertain under adjacent names whose columns are not recognised', () => {
  const donors = '(ক) সালমা খাতুন | (খ) আব্দুল করিম\nস্বামী: সেলিম খান | পিতা: রহিম উদ্দিন';

  assert.deepEqual(listDonorRelations(donors), ['স্বামী: সেলিম খান?', 'স্বামী: সেলিম খান?']);
});

test('reads a name whose label is unreadable in the row above the father’s', () => {
  const donors = 'সম? | মোঃ আব্দুল করিম | বয়স | ৪৪\nপিতার নাম | রহিম উদ্দিন | ধর্ম | ইসলাম';
  const parties = `গ্রহীতা: ${RECIPIENT}।\n## দাতার নাম ও ঠিকানা\n${donors}`;

  assert.equal(formatParties(summarizeDeed({ parties })), 'মোঃ আব্দুল করিম > রফিক মিয়া');
});

test('reads a representative as an attorney where the deed cites the power', () => {
  const body = `৫। ঞৈঠ/প্রতিনিধির? নাম ও ঠিকানা: সেলিম খান, পিতা- হাতেম খান।
    ৬। পাওয়ার অব অ্যাটর্নির বিবরণ: ০৬/০১/২০২২ তারিখের ২৩৭ নং দলিল।`;

  assert.equal(formatField(summarizeDeed({ body }).transcript.attorney), 'সেলিম খান');
});

test('reads a label whose reph OCR has dropped', () => {
  const body = '৫। অ্যাটনি/প্রতিনিধির? নাম ও ঠিকানা: সেলিম খান, পিতা- হাতেম খান।';

  assert.equal(formatField(summarizeDeed({ body }).transcript.attorney), 'সেলিম খান');
});

for (const [title, name] of [
  ['has a conjunct that OCR substitutes for another', 'মোস্তাজ উদ্দিন'],
  ['has a conjunct that Bangla lacks', 'আহমদ ছ্ফা'],
  ['has a chandrabindu and ে that may be one ৈ', 'অনিল বাঁড়ে'],
  ['is a known word without its reph', 'নীলাচল প্রপাটিজ লিমিটেড'],
]) {
  test(`marks a rare name uncertain when it ${title}`, () => {
    const parties = `গ্রহীতা: ${name}, সাং- বকুলতলা।\nদাতা: ${DONOR}।`;

    assert.equal(summarizeDeed({ parties }).transcript.recipients[0].name.extractionStatus, 'uncertain');
  });
}

test('marks a clearly read rare word uncertain when OCR doubts its other occurrence', () => {
  const parties = `গ্রহীতা: রফিক তপাদার, পিতা- কাশেম তপাদার?\nদাতা: ${DONOR}।`;

  assert.equal(formatParties(summarizeDeed({ parties })), 'আব্দুল করিম > রফিক তপাদার?');
});

test('accepts a rare word that OCR reads clearly in most of its occurrences', () => {
  const parties = `গ্রহীতা: রফিক তপাদার, পিতা- কাশেম তপাদার, মাতা- সালমা তপাদার?\nদাতা: ${DONOR}।`;

  assert.equal(formatParties(summarizeDeed({ parties })), 'আব্দুল করিম > রফিক তপাদার');
});

test('does not read the presenter in a registrar’s endorsement as a party', () => {
  const header = 'অন্যতম সম্পাদনকারী সেলিম খান কর্তৃক নিবন্ধনার্থে উপস্থাপিত।';

  assert.equal(formatParties(summarizeDeed({ header, parties: HEADED_PARTIES })), 'আব্দুল করিম > রফিক মিয়া');
});

test('marks a bare name uncertain when its role also introduces a described person', () => {
  const header = 'সম্পাদনকারী সেলিম খান কর্তৃক স্বীকৃত।';

  assert.equal(formatParties(summarizeDeed({ header, parties: HEADED_PARTIES })), 'সেলিম খান?, আব্দুল করিম > রফিক মিয়া');
});

test('marks a later person’s relation uncertain on a person whose own has lost its label', () => {
  const donors = '১। আব্দুল করিম, ঞৈঠ? রহিম উদ্দিন ২। সালমা খাতুন, স্বামী আব্দুল করিম।';

  assert.equal(listDonorRelations(donors)[0], 'স্বামী আব্দুল করিম?');
});

for (const [title, parties, expected] of [
  [
    'a lettered heading is unreadable',
    `## ক. বিক্রেতার পরিচয়\n${DONOR}।\n## খ. ঞৈঠ? পরিচয়\nসেলিম খান, পিতা- হাতেম খান।\n## গ. ক্রেতার পরিচয়\n${RECIPIENT}।`,
    'আব্দুল করিম, সেলিম খান? > রফিক মিয়া',
  ],
  [
    'the first of two roles with colons is unreadable',
    `ঞৈঠ? ${DONOR}।\nগ্রহীতা: ${RECIPIENT}।\nদাতা জমি দিলেন।`,
    'রফিক মিয়া? > ঞৈঠ আব্দুল করিম?',
  ],
  [
    'the name before the first role is lost',
    `মাতা- রহিমা বিবি ...... দাতা\n${RECIPIENT} ...... গ্রহীতা\n${DONOR}।`,
    'রফিক মিয়া? > আব্দুল করিম?',
  ],
]) {
  test(`marks a party uncertain when ${title}`, () => {
    assert.equal(formatParties(summarizeDeed({ parties })), expected);
  });
}
