import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatField, summarizeDeed } from './readDeedText.js';

/** Each case is a title, a sentence of a deed, and words of its expected meaning. */
const CASES = [
  ['the price received', 'পণের সাকুল্য টাকা নগদ বুঝিয়া পাইলাম।', 'টাকা বুঝে পেয়েছেন'],
  ['the price received before a word in নিঃ', 'টাকা বুঝিয়া পাইয়া চিরতরে নিঃস্বত্ব হইলাম।', 'টাকা বুঝে পেয়েছেন'],
  ['possession that the donor is bound to give', 'জমির দখল বুঝাইয়া দিতে বাধ্য রহিলাম।', 'এখনই নয়'],
  ['possession that remains to be given', 'জমির দখল বুঝাইয়া দেওয়া বাকি আছে।', 'এখনই নয়'],
  ['a right of way whose width is নয়', 'রাস্তা ব্যবহারের অধিকার ৯ (নয়) হাত থাকিবে।', 'অধিকারের কথা লেখা আছে'],
  ['a liability that promises no refund', 'কোন তথ্য মিথ্যা হইলে আমি আইনতঃ দায়ী থাকিব।', 'দায়ী থাকবেন'],
  ['heirs’ claims retained', 'পুকুরে আমার ওয়ারিশদের দাবি থাকিবে।', 'সুযোগ থাকছে'],
  ['an irrevocable deed', 'এই হেবা আমি প্রত্যাহার করিতে পারিব না।', 'নেওয়া যাবে না'],
  ['no price received', 'ইহার বিনিময়ে আমি কোন টাকা গ্রহণ করি নাই।', 'নেননি বা পাননি'],
  ['an advance', 'অদ্য বায়না বাবদ ২,০০,০০০/- টাকা বুঝিয়া পাইলাম।', 'আগাম'],
  ['possession given', 'অদ্যই সরেজমিনে দখল বুঝাইয়া দিলাম।', 'দখল বুঝিয়ে দেওয়া হয়েছে'],
  ['possession promised', 'রেজিস্ট্রির দিন দখল বুঝাইয়া দিব।', 'এখনই নয়'],
  ['possession withheld', 'জমির দখল হস্তান্তর করা হয়নি।', 'দখল দেওয়া হয়নি'],
  ['a warranty', 'স্বত্বের দোষে আপনি বেদখল হইলে ক্ষতিপূরণ দিতে বাধ্য থাকিব।', 'দায় নিয়েছেন'],
  ['a refused warranty', 'স্বত্বে ত্রুটি প্রকাশ পাইলে দাতা দায়ী থাকিবেন না।', 'দায় নেবেন না'],
  ['heirs’ claims made void', 'আমার ওয়ারিশগণ কোন দাবী করিলে তাহা অগ্রাহ্য হইবে।', 'তুলতে পারবেন না'],
  ['heirs’ claims denied', 'ইহাতে আমার ওয়ারিশদের কোন আপত্তি চলিবে না।', 'তুলতে পারবেন না'],
  ['mutation', 'আপনি নিজ নামে নামজারী করাইয়া ভোগ করিবেন।', 'নামজারি (খারিজ) করাতে পারবেন'],
  ['a right of way', 'পশ্চিমের রাস্তা দিয়া চলাচলের অধিকার আপনার থাকিবে।', 'অধিকারের কথা লেখা আছে'],
  ['a right of way without hindrance', 'উত্তরের রাস্তা বিনা বাধায় ব্যবহার করতে পারবেন।', 'অধিকারের কথা লেখা আছে'],
  ['no right of way', 'দাতার বাড়ির পথ ব্যবহার করিতে পারিবেন না।', 'অধিকার দেওয়া হয়নি'],
  ['a deadline', 'ছয় মাসের মধ্যে কবলা রেজিস্ট্রি করিয়া দিব।', 'সময়সীমা'],
  ['a ban on selling', 'আপনি ভূমি বিক্রয়, দান বা বন্ধক দিতে পারিবেন না।', 'নিষেধ'],
  ['a condition', 'শর্ত থাকে যে জমিতে কেবল মক্তব চলিবে।', 'শর্ত আছে'],
  ['a denial of earlier transfers', 'এই জমি ইতিপূর্বে কোথাও বন্ধক রাখি নাই।', 'করা হয়নি'],
];

function readClauses(body) {
  return summarizeDeed({ body }).transcript.clauses;
}

for (const [title, sentence, expectedWords] of CASES) {
  test(`explains ${title}`, () => {
    const [{ meaningBn }] = readClauses(sentence);

    assert.ok(meaningBn.includes(expectedWords), meaningBn);
  });
}

test('quotes the whole sentence of each clause, without its item number', () => {
  const clauses = readClauses(
    '১। বায়না বাবদ ২,০০০/- টাকা বুঝিয়া পাইলাম।\n২। আপনি ভূমি বিক্রয়, দান বা বন্ধক দিতে পারিবেন না।',
  );

  assert.deepEqual(
    clauses.map((clause) => formatField(clause.quote)),
    ['বায়না বাবদ ২,০০০/- টাকা বুঝিয়া পাইলাম।', 'আপনি ভূমি বিক্রয়, দান বা বন্ধক দিতে পারিবেন না।'],
  );
});

test('reads a negation that begins the next page', () => {
  const [clause] = readClauses('আপনি ভূমি বিক্রয় করিতে পারিবেন\n---\nনা।');

  assert.equal(clause.meaningBn, 'এই শর্তে জমি অন্য কারও কাছে বিক্রি বা হস্তান্তরে নিষেধ আছে।');
});

test('marks a quote uncertain when its verb has no full stop', () => {
  const [clause] = readClauses('আপনি ভূমি বিক্রয় করিতে পারিবেন');

  assert.equal(clause.quote.extractionStatus, 'uncertain');
});

for (const [title, sentence] of [
  ['a claim that the deed only supposes', 'পণের টাকা পাই নাই বলিয়া কেহ কিছু কহিলে শুনিবেন না।'],
  ['a price that is yet to be received', 'টাকা বুঝিয়া পাইলে দলিল করিয়া দিতে বাধ্য রহিলাম।'],
  ['a price whose participle is negated', 'পণের টাকা না পাইয়া এই দলিল লিখিয়া দিলাম।'],
  ['a gift without a price', 'কোন মূল্য গ্রহণ ব্যতীত এই জমি দান করিলাম।'],
  ['half of the price', 'অর্ধেক টাকা বুঝিয়া পাইলাম।'],
  ['possession in a condition', 'যদি দখল বুঝাইয়া দেওয়া না হয় তবে মামলা চলিবে।'],
  ['possession in a time limit', 'দখল বুঝাইয়া না দেওয়া পর্যন্ত আমি খাজনা দিব।'],
  ['possession as the cause of a future right', 'দখল বুঝাইয়া দেওয়ায় আপনি চাষ করিবেন।'],
  ['a denial that has an exception', 'কৃষি ব্যাংক ছাড়া অন্য কোথাও বন্ধক রাখি নাই।'],
  ['a denial beside an admitted mortgage', 'জমি ব্যাংকে বন্ধক আছে, অন্য কোথাও বন্ধক রাখি নাই।'],
  ['a transfer that is only postponed', 'তার আগে মালিকানা হস্তান্তর হবে না।'],
  ['land that is sold to pay its debt', 'জমি দায়মুক্ত করিবার জন্য বিক্রয় করিলাম।'],
  ['a power that has not been revoked so far', 'দাতা এই ক্ষমতা প্রত্যাহার করেন নাই।'],
  ['a promise to return papers', 'মূল কাগজ আপনাকে ফিরাইয়া দিব।'],
  ['a promise to settle heirs’ claims', 'আমার ওয়ারিশ কেহ দাবি করিলে আমি মীমাংসা করিব।'],
  ['a mutation on the owner’s behalf', 'আপনি আমাদের পক্ষে নামজারি করিবেন।'],
  ['a road that only affects the land’s value', 'রাস্তার সুবিধা বিবেচনা করিয়া ভাগ করা হইয়াছে।'],
  ['a defect for which the buyer is liable', 'স্বত্বে ত্রুটি থাকিলে ক্রেতা নিজে দায়ী থাকিবেন।'],
  ['the return of exchanged land', 'স্বত্বের দোষে কেহ বেদখল হইলে সাবেক জমি ফেরত পাইবেন।'],
  ['a verb whose না may be misread', 'জমির দখল বুঝাইয়া দিলাম লা? ।'],
  ['possession that an earlier owner gave', 'তিনি ৭৩৪ নং কবলা মূলে ছমির আলীকে দখল বুঝাইয়া দিয়াছেন।'],
  ['a sentence that holds a national ID', 'আমি, পরিচয়পত্র নং ৫৫০৩১৮৭২৬৪, দখল বুঝাইয়া দিলাম।'],
]) {
  test(`gives no clause for ${title}`, () => {
    assert.deepEqual(readClauses(sentence), []);
  });
}

test('does not apply a later clause’s negation to the price', () => {
  const [clause] = readClauses('সমুদয় টাকা বুঝিয়া পাইয়া বিক্রয় করিলাম, ইহাতে আমার কোন স্বত্ব রহিল না।');

  assert.equal(clause.meaningBn, 'দাতা স্বীকার করেছেন যে তিনি টাকা বুঝে পেয়েছেন।');
});

test('does not apply a distant negation to a participle', () => {
  assert.deepEqual(readClauses('সমুদয় টাকা বুঝিয়া পাইয়া উক্ত জমিতে আমার আর কোন প্রকার স্বত্ব রহিল না।'), []);
});

test('gives an attorney no mutation in their own name', () => {
  const parts = { title: '# আমমোক্তারনামা', body: 'আপনি নামজারী ও জরিপে হাজির হইবেন।' };

  assert.deepEqual(summarizeDeed(parts).transcript.clauses, []);
});
