import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatField, formatLands, summarizeDeed } from './readDeedText.js';

/** Returns each land as "khatians | dags". */
function formatNumbers(parts) {
  const formatList = (entries) => entries.map(({ number }) => formatField(number)).join(', ');
  return summarizeDeed(parts).transcript.lands.map((land) => `${formatList(land.khatians)} | ${formatList(land.dags)}`);
}

for (const [title, dagText, expected] of [
  ['keeps a bata dag as written', '৯৫৬ বাটা ১২৩৪', '৯৫৬ বাটা ১২৩৪?'],
  ['keeps a range of dags as written', '৯৫৬ হইতে ৯৫৯', '৯৫৬ হইতে ৯৫৯?'],
  ['keeps the letter after a dag', '৯৫৬-খ', '৯৫৬-খ?'],
  ['keeps the bracketed letter after a dag', '৯৫৬ (ক)', '৯৫৬ (ক)?'],
  ['marks hyphenated dags uncertain', '৯৫৬-৯৫৮', '৯৫৬-৯৫৮?'],
  ['marks three slashed dags uncertain', '৯৫৬/৯৫৭/৯৫৮', '৯৫৬/৯৫৭/৯৫৮?'],
  ['marks dags around a spaced slash uncertain', '৯৫৬ / ১২৩৪', '৯৫৬?, ১২৩৪?'],
  ['reads dags that alternate with classes', '৯৫৬ নাল, ৯৫৮ ভিটি', '৯৫৬, ৯৫৮'],
  ['reads the dag after a bracketed remark', '৯৫৬ (অংশ) ও ৯৫৮', '৯৫৬, ৯৫৮'],
  ['marks a dag uncertain that is called wrong', '৯৫৬ (বায়া দলিলে ভুলবশত ৯৬৫ দাগ)', '৯৫৬, ৯৬৫?'],
  ['marks a number uncertain that may count storeys', '৯৫৬, ৩ তলা দালান', '৯৫৬, ৩?'],
  ['does not read the count after মোট দাগ as a dag', '৯৫৬, ৯৫৮। মোট দাগ ২', '৯৫৬, ৯৫৮'],
  ['does not read a length as a dag', '৯৫৬, ১২ ফুট রাস্তার পাশে', '৯৫৬'],
]) {
  test(title, () => {
    assert.deepEqual(formatNumbers({ schedule: `খতিয়ান নং ৩২৭, দাগ নং ${dagText}, জমি ৮ শতক।` }), [
      `৩২৭ | ${expected}`,
    ]);
  });
}

for (const [title, list, expected] of [
  ['marks a number uncertain that may be a khatian or a dag', '৩২৭, ৯৫৬ ও ৯৫৮', '৩২৭ | ৯৫৬?, ৯৫৮'],
  ['ends the khatians with the number after ও', '৩২৭ ও ৩২৮, ৯৫৬', '৩২৭, ৩২৮ | ৯৫৬'],
  ['ends the khatians where a survey recurs', 'আর.এস ৩২৭, আর.এস ৯৫৬, ৯৫৮', '৩২৭ | ৯৫৬, ৯৫৮'],
  ['ends the khatians where their surveys end', 'এস.এ ৪৪, আর.এস ৩২৭, ৯৫৬', '৪৪, ৩২৭ | ৯৫৬'],
]) {
  test(title, () => {
    assert.deepEqual(formatNumbers({ schedule: `খতিয়ান নং ${list} দাগে ৮ শতক।` }), [expected]);
  });
}

for (const [title, ending] of [
  ['a dag that locates the land', ', যাহা ৯৫৫ দাগের উত্তরে অবস্থিত।'],
  ['the dags on two sides', ', যাহার উত্তরে ৯৫৫ দাগ, দক্ষিণে ৯৫৭ দাগ।'],
  ['sides with no case ending', '।\n## চৌহদ্দি\nউত্তর ৯৫৫ দাগ, দক্ষিণ রাস্তা, পূর্ব ৯৫৭ দাগ, পশ্চিম খাল।'],
  ['a count of dags', '। মোট ১ টি খতিয়ানে ১ দাগে ৮ শতক।'],
  ['the land that the donor retains', '।\n## দাতার অবশিষ্ট জমির বিবরণ\n৯৫৮ দাগে ১৮ শতক।'],
]) {
  test(`leaves out ${title}`, () => {
    assert.deepEqual(formatNumbers({ schedule: `৩২৭ নং খতিয়ানে ৯৫৬ দাগে ৮ শতক${ending}` }), ['৩২৭ | ৯৫৬']);
  });
}

test('reads the plurals খতিয়ানাদি and দাগাদি', () => {
  const schedule = '৩২৭, ৩২৮ নং খতিয়ানাদির ৯৫৬, ৯৫৮ দাগাদির আন্দর ৮ শতক।';

  assert.deepEqual(formatNumbers({ schedule }), ['৩২৭, ৩২৮ | ৯৫৬, ৯৫৮']);
});

test('reads surveys that follow their numbers', () => {
  const schedule = 'মৌজা বকুলতলা, খতিয়ান নং ৪৪ সি.এস, ৩২৭ আর.এস, দাগ নং ৯৫৬, জমি ৮ শতক।';

  assert.deepEqual(formatLands(summarizeDeed({ schedule })), ['বকুলতলা | CS 44, RS 327 | 956 | 8']);
});

test('gives each row the khatian that follows it', () => {
  const schedule = 'দাগ নং ৯৫৬, জমি ৬ শতক। খতিয়ান নং ৩২৭।\nদাগ নং ৯৫৮, জমি ৪ শতক। খতিয়ান নং ১১৮।';

  assert.deepEqual(formatNumbers({ schedule }), ['৩২৭? | ৯৫৬', '১১৮? | ৯৫৮']);
});

test('keeps equal dags of two mouzas as two rows', () => {
  const schedule = 'মৌজা চরপাড়া, ৯৫৬ দাগে ৫ শতক।\nমৌজা রামপুর, ৯৫৬ দাগে ৫ শতক।';

  assert.deepEqual(formatLands(summarizeDeed({ schedule })), ['চরপাড়া |  | 956 | 5', 'রামপুর |  | 956 | 5']);
});

test('keeps equal areas of one dag in two khatians as two rows', () => {
  const schedule = '৩২৭ নং খতিয়ানে ৯৫৬ দাগে ৫ শতক।\n৩২৮ নং খতিয়ানে ৯৫৬ দাগে ৫ শতক।';

  assert.deepEqual(formatNumbers({ schedule }), ['৩২৭ | ৯৫৬', '৩২৮ | ৯৫৬']);
});

for (const [title, sentence] of [
  ['gives a right of way', '৯৫৭ দাগের ২ শতক রাস্তা গ্রহীতা ব্যবহার করিতে পারিবেন।'],
  ['gives it no area', 'পার্শ্ববর্তী দাগ নং ৯৫৭।'],
  ['excludes it', '৯৫৭ দাগের ৫ শতক অত্র দলিলের অন্তর্ভুক্ত নহে।'],
]) {
  test(`marks a dag uncertain when its sentence ${title}`, () => {
    const schedule = `৩২৭ নং খতিয়ানে ৯৫৬ দাগে ৮ শতক। ${sentence}`;

    assert.deepEqual(formatNumbers({ schedule }), ['৩২৭ | ৯৫৬', '৩২৭ | ৯৫৭?']);
  });
}

test('marks a plot uncertain when the rows before it make up the stated total', () => {
  const schedule = '৩২৭ নং খতিয়ানে ৯৫৬ দাগে ৮ শতক।\n৪৪ নং খতিয়ানে ১২০ দাগে ৯ শতক।';

  assert.deepEqual(formatNumbers({ schedule, summary: 'জমির পরিমাণ: ৮ শতক' }), ['৩২৭ | ৯৫৬', '৪৪? | ১২০?']);
});

for (const [title, note, expected] of [
  ['marks a dag uncertain when a কৈফিয়ত gives only another one', 'তফসিলে দাগ নং ৯৬৫ হইবে।', '৩২৭ | ৯৫৬?'],
  ['keeps a dag clear when a কৈফিয়ত only supposes an error', 'দাগে কোন ভুল থাকিলে সংশোধন করিয়া দিব।', '৩২৭ | ৯৫৬'],
]) {
  test(title, () => {
    assert.deepEqual(formatNumbers({ closing: `কৈফিয়ত: ${note}` }), [expected]);
  });
}
