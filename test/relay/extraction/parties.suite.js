import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatField, formatParties, summarizeDeed } from './readDeedText.js';

const DONOR = 'আব্দুল করিম, পিতা- মৃত রহিম উদ্দিন, সাং- শিমুলিয়া, জেলা- ঢাকা';
const RECIPIENT = 'রফিক মিয়া, পিতা- কাশেম আলী, সাং- বকুলতলা, জেলা- ঢাকা';

/** Each layout names the same donor and recipient. */
const PARTIES_BY_LAYOUT = {
  'roles after the persons': `${DONOR}।\n........ প্রথম পক্ষ / দাতা।\n${RECIPIENT}।\n........ দ্বিতীয় পক্ষ / গ্রহীতা।`,
  'roles in a defining clause': `${RECIPIENT} (অতঃপর “ক্রেতা” নামে অভিহিত হইবেন)\nএবং\n${DONOR} (অতঃপর “বিক্রেতা” বলিয়া অভিহিত হইবেন)।`,
  'a first party who is the buyer': `## ১ম পক্ষ (ক্রেতা)\n${RECIPIENT}।\n## ২য় পক্ষ\n${DONOR}।`,
  'old prose': `মহামহিম ${RECIPIENT}, বরাবরেষু।\nলিখিতং ${DONOR}।`,
  'a recipient after বরাবর': `বরাবর,\n${RECIPIENT}।\nলিখিতং আমি ${DONOR}।`,
  'running text with no punctuation':
    '৬। দলিল গ্রহিতার নাম ও ঠিকানা রফিক মিয়া পিতা কাশেম আলী সাং বকুলতলা ৭। দলিল দাতার নাম ও ঠিকানা নাম আব্দুল করিম পিতার নাম রহিম উদ্দিন',
  'a ruled table with a column for each side':
    '| বিবরণ | দাতা | গ্রহীতা |\n| নাম | আব্দুল করিম | রফিক মিয়া |\n| পিতা | রহিম উদ্দিন | কাশেম আলী |',
  'unruled columns': 'দাতা | গ্রহীতা\nনাম: আব্দুল করিম | নাম: রফিক মিয়া\nপিতা: রহিম উদ্দিন | পিতা: কাশেম আলী',
  'a table with a role in each row':
    '| পক্ষ | নাম | পিতা/স্বামী | ঠিকানা |\n| দাতা | আব্দুল করিম | রহিম উদ্দিন | শিমুলিয়া |\n| গ্রহীতা | রফিক মিয়া | কাশেম আলী | বকুলতলা |',
  'a table of roles and descriptions': `| বিক্রেতা | ${DONOR} |\n| ক্রেতা | ${RECIPIENT} |`,
  'name labels that hold the role':
    'দাতার নাম: আব্দুল করিম\nদাতার পিতার নাম: রহিম উদ্দিন\nগ্রহীতার নাম: রফিক মিয়া\nগ্রহীতার পিতার নাম: কাশেম আলী',
  'ordinals whose roles the text gives': `১ম পক্ষ: ${RECIPIENT}।\n২য় পক্ষ: ${DONOR}।\nউহা ১ম পক্ষের নিকট বিক্রয় করা হইল।`,
  'headings that list the details': `৩। গ্রহীতার পূর্ণ নাম ও বাসস্থানঃ ${RECIPIENT}।\n৪। দাতার নাম, পিতার নাম, পেশা ও ঠিকানাঃ ${DONOR}।`,
  'details that name a wife': `গ্রহীতা: ${RECIPIENT}, স্ত্রী: সালমা বেগম, পেশা: কৃষি।\nদাতা: ${DONOR}।`,
  'a deed with a consenting relative': `গ্রহীতা: ${RECIPIENT}।\nদাতা: ${DONOR}।\nসম্মতি দাতা: সেলিম খান, পিতা হাতেম খান।`,
  'a deed with a table of earlier transfers': `গ্রহীতা: ${RECIPIENT}।\nদাতা: ${DONOR}।\n| দলিল নং | দাতা | গ্রহীতা | তারিখ |\n| ৬১০৫ | হাতেম আলী | সেলিম খান | ৯/৩/১৯৮৮ |`,
  'ages in brackets': 'দাতা: আব্দুল করিম (৬২), পিতা রহিম উদ্দিন।\nগ্রহীতা: রফিক মিয়া (৩৫), পিতা কাশেম আলী।',
  'a guardian after a minor': `দাতা: ${DONOR}।\nগ্রহীতা: নাবালক ${RECIPIENT}, পক্ষে অভিভাবক মাতা সালমা বেগম, স্বামী কাশেম আলী।`,
  'headings in everyday words': `## যিনি বিক্রি করছেন (দাতা)\n${DONOR}।\n## যিনি কিনছেন (গ্রহীতা)\n${RECIPIENT}।`,
  'a registrar’s line before the parties': `সাব-রেজিস্ট্রারের কার্যালয়, সাভার\n${DONOR} ...... দাতা।\n${RECIPIENT} ...... গ্রহীতা।`,
};

for (const [layout, parties] of Object.entries(PARTIES_BY_LAYOUT)) {
  test(`reads the parties from ${layout}`, () => {
    assert.equal(formatParties(summarizeDeed({ parties })), 'আব্দুল করিম > রফিক মিয়া');
  });
}

function readDonors(donorText) {
  return summarizeDeed({ parties: `গ্রহীতা: ${RECIPIENT}।\nদাতাগণ: ${donorText}` }).transcript.donors;
}

test('gives a joint father to each person before it', () => {
  const donors = readDonors('(১) আব্দুল করিম ও (২) আব্দুল জব্বার, উভয়ের পিতা মৃত রহিম উদ্দিন।');

  assert.deepEqual(
    donors.map((donor) => donor.relation.text),
    ['পিতা মৃত রহিম উদ্দিন', 'পিতা মৃত রহিম উদ্দিন'],
  );
});

test('reads each name of a list that has no numbers', () => {
  const donors = readDonors('আব্দুল করিম, আব্দুল জব্বার ও সালমা খাতুন, সকলের পিতা মৃত রহিম উদ্দিন।');

  assert.deepEqual(
    donors.map((donor) => donor.name.text),
    ['আব্দুল করিম', 'আব্দুল জব্বার', 'সালমা খাতুন'],
  );
});

test('gives each of two persons side by side the father in their own column', () => {
  const donors = readDonors('\n(ক) নাম: আব্দুল করিম | (খ) নাম: সালমা খাতুন\nপিতা: রহিম উদ্দিন | পিতা: হাতেম আলী');

  assert.deepEqual(
    donors.map((donor) => donor.relation.text),
    ['পিতা: রহিম উদ্দিন', 'পিতা: হাতেম আলী'],
  );
});

for (const [title, name, expected] of [
  ['marks a common name clear although its OCR confidence is low', 'আব্দুল করিম?', 'আব্দুল করিম'],
  ['marks a rare name uncertain when its OCR confidence is low', 'আব্দুল মছব্বির?', 'আব্দুল মছব্বির?'],
  ['marks a name uncertain when it is one letter from a common name', 'তানতীর হাসান', 'তানতীর হাসান?'],
]) {
  test(title, () => {
    assert.equal(formatField(readDonors(`${name} পিতা রহিম উদ্দিন।`)[0].name), expected);
  });
}

test('keeps a word of a name that is also a label', () => {
  assert.equal(readDonors('মোঃ দলিল উদ্দিন, পিতা রহিম উদ্দিন।')[0].name.text, 'মোঃ দলিল উদ্দিন');
});

test('repeats the previous father for ঐ', () => {
  assert.equal(
    readDonors('(১) আব্দুল করিম, পিতা রহিম উদ্দিন। (২) সালমা খাতুন, পিতা ঐ।')[1].relation.text,
    'পিতা রহিম উদ্দিন',
  );
});

test('repeats the previous address for ঐ', () => {
  const donors = readDonors('(১) আব্দুল করিম, পিতা রহিম উদ্দিন, সাং শিমুলিয়া। (২) সালমা খাতুন, পিতা হাতেম আলী, সাং ঐ।');

  assert.equal(donors[1].address.text, 'সাং শিমুলিয়া');
});

test('keeps a donor who has the recipient’s name and another father', () => {
  assert.equal(readDonors('রফিক মিয়া, পিতা রহিম উদ্দিন।')[0].name.text, 'রফিক মিয়া');
});

test('keeps initials that spell a survey in a name', () => {
  assert.equal(readDonors('এস. এ. করিম, পিতা কে. এম. হাসান।')[0].name.text, 'এস. এ. করিম');
});

test('does not take the mother for the relation', () => {
  assert.equal(readDonors('সালমা খাতুন, মাতা- রহিমা বিবি, স্বামী- আব্দুল করিম।')[0].relation.text, 'স্বামী- আব্দুল করিম');
});

test('reads a father who is named before the child', () => {
  const [donor] = readDonors('মৃত রহিম উদ্দিনের পুত্র আব্দুল করিম, সাং শিমুলিয়া।');

  assert.equal(donor.name.text, 'আব্দুল করিম');
});

test('ends an address before an unlabelled phone number', () => {
  assert.equal(readDonors(`${DONOR}, ০১৭১২-৩৪৫৬৭৮।`)[0].address.text, 'সাং- শিমুলিয়া, জেলা- ঢাকা');
});

test('ends an address before the deed type of a role that follows', () => {
  const parties = `${DONOR} ...... কবলা দাতা।\n${RECIPIENT} ...... কবলা গ্রহীতা।`;

  assert.equal(summarizeDeed({ parties }).transcript.donors[0].address.text, 'সাং- শিমুলিয়া, জেলা- ঢাকা');
});

test('reads a company as the party, and not its officer', () => {
  const parties = `দাতা: ${DONOR}।\nগ্রহীতা: সবুজ হাউজিং লিমিটেড, পক্ষে ব্যবস্থাপনা পরিচালক ${RECIPIENT}।`;

  assert.equal(formatParties(summarizeDeed({ parties })), 'আব্দুল করিম > সবুজ হাউজিং লিমিটেড');
});

test('reads আমমোক্তার as the recipient of a power of attorney', () => {
  const parties = `## আমমোক্তার দাতা\n${DONOR}।\n## নিযুক্ত আমমোক্তার\n${RECIPIENT}।`;

  assert.equal(formatParties(summarizeDeed({ title: '# আমমোক্তারনামা', parties })), 'আব্দুল করিম > রফিক মিয়া');
});

test('reads the borrower of a mortgage as its donor', () => {
  const parties = `ঋণ গ্রহীতা: ${DONOR}।\nঋণ দাতা: পদ্মাপাড় ব্যাংক পিএলসি, সাভার শাখা।`;

  assert.equal(formatParties(summarizeDeed({ title: '# বন্ধকী দলিল', parties })), 'আব্দুল করিম > পদ্মাপাড় ব্যাংক পিএলসি');
});

test('reads আমি as the donor and আপনি as the recipient where the deed names no role', () => {
  const parties = `আমি ${DONOR}, সজ্ঞানে ঘোষণা করিতেছি যে, আপনি ${RECIPIENT}, আমার জমি পাইবেন।`;

  assert.equal(formatParties(summarizeDeed({ title: '# অছিয়তনামা', parties })), 'আব্দুল করিম > রফিক মিয়া');
});

test('marks the names uncertain in a sale that has only ordinals', () => {
  const parties = `১ম পক্ষ: ${DONOR}।\n২য় পক্ষ: ${RECIPIENT}।`;

  assert.equal(formatParties(summarizeDeed({ parties })), 'আব্দুল করিম? > রফিক মিয়া?');
});

test('gives a heading with an unreadable role the missing role, as uncertain', () => {
  const parties = `৩। ক্রেতার নাম ও ঠিকানা\n${RECIPIENT}।\n৪। বঞ্চেতার? নাম ও ঠিকানা\n${DONOR}।`;

  assert.equal(formatParties(summarizeDeed({ parties })), 'আব্দুল করিম? > রফিক মিয়া?');
});

test('marks the names uncertain when OCR has lost one side’s heading', () => {
  const parties = `## গ্রহীতা\n${RECIPIENT}।\n${DONOR}।`;

  assert.equal(formatParties(summarizeDeed({ parties })), ' > রফিক মিয়া?, আব্দুল করিম?');
});

for (const [layout, attorneyText] of Object.entries({
  'the form’s item': '।\n৫। আমমোক্তার/প্রতিনিধি/অভিভাবকের নাম ও ঠিকানা: সেলিম খান, পিতা- হাতেম খান।',
  'the donor’s description': ', পক্ষে নিযুক্ত আমমোক্তার সেলিম খান, পিতা- হাতেম খান।',
  'a sentence that cites the power':
    '। তাঁহার পক্ষে ০৯/০১/২০২২ তারিখের ৩১৮ নং আমমোক্তারনামা বলে নিযুক্ত সেলিম খান, পিতা- হাতেম খান।',
})) {
  const parties = `গ্রহীতা: ${RECIPIENT}।\nদাতা: ${DONOR}${attorneyText}`;

  test(`reads an attorney from ${layout}`, () => {
    assert.equal(formatField(summarizeDeed({ parties }).transcript.attorney), 'সেলিম খান');
  });

  test(`does not read the attorney in ${layout} as a party`, () => {
    assert.equal(formatParties(summarizeDeed({ parties })), 'আব্দুল করিম > রফিক মিয়া');
  });
}

test('does not read a minor’s guardian as an attorney', () => {
  const body = '৫। আমমোক্তার/প্রতিনিধি/অভিভাবকের নাম: নাবালক গ্রহীতার পক্ষে সেলিম খান, পিতা- হাতেম খান।';

  assert.equal(summarizeDeed({ body }).transcript.attorney, null);
});
