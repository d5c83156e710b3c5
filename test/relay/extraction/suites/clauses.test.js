import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summarizeDeed } from '../readDeedText.js';

/** Each case is a title, a sentence of a deed, and words of its expected meaning. */
const CASES = [
  ['the price received', 'পণের সাকুল্য টাকা নগদ বুঝিয়া পাইলাম।', 'টাকা বুঝে পেয়েছেন'],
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
  test(`quotes and explains ${title}`, () => {
    const clauses = readClauses(sentence);

    assert.deepEqual(
      clauses.map((clause) => clause.quote.text),
      [sentence],
    );
    assert.ok(clauses[0].meaningBn.includes(expectedWords), clauses[0].meaningBn);
  });
}

for (const [title, sentence] of [
  ['a claim that the deed only supposes', 'পণের টাকা পাই নাই বলিয়া কেহ কিছু কহিলে শুনিবেন না।'],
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
