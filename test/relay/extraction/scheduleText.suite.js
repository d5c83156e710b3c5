import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatLands, summarizeDeed } from './readDeedText.js';

const CASES = [
  {
    title: 'reads labels that follow their values',
    schedule:
      'ঢাকা জেলার সাভার থানাধীন ১২ নং বড় বকুলতলা মৌজার আর.এস ৩২৭ নং খতিয়ানভুক্ত ৯৫৬ নং দাগের ৪০ শতাংশ হইতে ৮ শতাংশ।',
    expected: ['বড় বকুলতলা | RS 327 | 956 | 8'],
  },
  {
    title: 'reads a survey that stands between a number and its label',
    schedule: 'মৌজে বকুলতলা, ১৫৪ নং এস.এ খতিয়ান ও ৩২৭ নং আর.এস খতিয়ানের ৪১৯ নং সাবেক দাগ, ৯৫৬ নং হাল দাগে ৮ শতক।',
    expected: ['বকুলতলা | SA 154, RS 327 | 419, 956 | 8'],
  },
  {
    title: 'reads surveys in brackets after their numbers',
    schedule: 'মৌজা: বকুলতলা\nখতিয়ান নং: ১৫৪ (এস.এ), ৩২৭ (আর.এস)\nদাগ নং: ৪১৯ (সাবেক), ৯৫৬ (হাল)\nজমির পরিমাণ: ৮ শতক',
    expected: ['বকুলতলা | SA 154, RS 327 | 419, 956 | 8'],
  },
  {
    title: 'pairs surveys and numbers that যথাক্রমে lists in order',
    schedule: 'মৌজা বকুলতলা, এস.এ ও আর.এস খতিয়ান নং যথাক্রমে ১৫৪ ও ৩২৭, দাগ নং ৯৫৬, জমি ৮ শতক।',
    expected: ['বকুলতলা | SA 154, RS 327 | 956 | 8'],
  },
  {
    title: 'reads a survey that is named with জরিপে',
    schedule: 'বকুলতলা মৌজাস্থিত সি.এস জরিপে ৪৮ নং খতিয়ানে ৪১৯ দাগ এবং বি.এস জরিপের ৩৫২ নং খতিয়ানে ৯৫৬ দাগে ৮ শতক।',
    expected: ['বকুলতলা | CS 48, BS 352 | 419, 956 | 8'],
  },
  {
    title: 'does not give a mutation khatian the series of its survey',
    schedule: 'মৌজা বকুলতলা, বি.এস চূড়ান্ত খতিয়ান ৩৫২, বি.এস নামজারি খতিয়ান ৮৬৪, দাগ ৯৫৬, জমি ৮ শতক।',
    expected: ['বকুলতলা | BS 352, other 864 | 956 | 8'],
  },
  {
    title: 'reads numbered lines of labels and values',
    schedule:
      '১। জেলা: ঢাকা\n২। মৌজা: বকুলতলা\n৩। খতিয়ান নং: আর.এস ২৭\n৪। দাগ নং: ১৬\n৫। দাগে মোট জমির পরিমাণ: ৪০ শতক\n৬। বিক্রীত জমির পরিমাণ: ৮ শতক',
    expected: ['বকুলতলা | RS 27 | 16 | 8'],
  },
  {
    title: 'takes the last figure of a chain of three',
    schedule: 'মৌজা বকুলতলা, খতিয়ান ৩২৭, দাগ ৯৫৬, মোট ৯০ শতকের কাতে দাতার প্রাপ্ত ৩০ শতক, তন্মধ্যে ৮ শতক।',
    expected: ['বকুলতলা | other 327 | 956 | 8'],
  },
  {
    title: 'reads a transferred area that precedes the whole',
    schedule: 'মৌজা বকুলতলা, খতিয়ান ৩২৭, দাগ ৯৫৬, বিক্রীত জমি ৮ শতক (দাগে মোট ৪০ শতক)।',
    expected: ['বকুলতলা | other 327 | 956 | 8'],
  },
  {
    title: 'gives each dag with its own area a row',
    schedule:
      'মৌজা বকুলতলা, আর.এস ৩২৭ খতিয়ানের ৯৫৬ দাগে ৪০ শতকের মধ্যে ৮ শতক এবং ৯৫৭ দাগে ২০ শতকের মধ্যে ৫ শতক, একুনে ২ দাগে ১৩ শতক জমি বিক্রীত।',
    expected: ['বকুলতলা | RS 327 | 956 | 8', 'বকুলতলা | RS 327 | 957 | 5'],
  },
  {
    title: 'keeps whole dags apart from their total',
    schedule: 'মৌজা বকুলতলা, খতিয়ান ৩২৭। ৯৫৬ দাগে ৮ শতক, ৯৫৭ দাগে ৫ শতক, মোট বিক্রীত ১৩ শতক।',
    expected: ['বকুলতলা | other 327 | 956 | 8', 'বকুলতলা | other 327 | 957 | 5'],
  },
  {
    title: 'makes one row of an area transferred out of several dags together',
    schedule: 'মৌজা বকুলতলা, খতিয়ান ৩২৭। ৯৫৬ দাগে ১০ শতক, ৯৫৭ দাগে ২০ শতক, একুনে ৩০ শতকের কাতে ৮ শতক বিক্রীত।',
    expected: ['বকুলতলা | other 327 | 956, 957 | 8'],
  },
  {
    title: 'reads sub-schedules in different mouzas, with boundaries between them',
    schedule: `(ক) মৌজা বকুলতলা, খতিয়ান ৩২৭, দাগ ৯৫৬, জমি ৮ শতক।
      চৌহদ্দি: উত্তরে ৯৫৫ দাগ, দক্ষিণে খাল, পূর্বে রাস্তা, পশ্চিমে দাতার ১২ শতক জমি।
      (খ) মৌজা শিমুলিয়া, খতিয়ান ৭১, দাগ ২০৪, জমি ৫ শতক।`,
    expected: ['বকুলতলা | other 327 | 956 | 8', 'শিমুলিয়া | other 71 | 204 | 5'],
  },
  {
    title: 'reads one line for each survey as one plot',
    schedule: 'মৌজা: বকুলতলা\nএস.এ: খতিয়ান ১৫৪, দাগ ৪১৯\nআর.এস: খতিয়ান ৩২৭, দাগ ৯৫৬\nপরিমাণ (শতাংশ): ৮',
    expected: ['বকুলতলা | SA 154, RS 327 | 419, 956 | 8'],
  },
  {
    title: 'leaves out the numbers of a holding, a case and a touzi',
    schedule:
      'তৌজি নং ৪০৭, মৌজা বকুলতলা, খারিজ খতিয়ান নং ৩২৭, জোত নং ৩৩০, নামজারি কেস নং ৯২৭/১৭-১৮, দাগ নং ৯৫৬, হোল্ডিং ১২, জমি ৮ শতক।',
    expected: ['বকুলতলা | other 327 | 956 | 8'],
  },
  {
    title: 'leaves out the land that the donor keeps',
    schedule: 'মৌজা বকুলতলা, খতিয়ান ৩২৭, দাগ ৯৫৬, জমি ৮ শতক। অবশিষ্ট ৩২ শতক দাতার রহিল।',
    expected: ['বকুলতলা | other 327 | 956 | 8'],
  },
  {
    title: 'reads a compound area with its equivalent as one amount',
    schedule: 'মৌজা বকুলতলা, খতিয়ান ৩২৭, দাগ ৯৫৬, ১ একর ২০ শতকের মধ্যে ৫ কাঠা বা ৮.২৫ শতক।',
    expected: ['বকুলতলা | other 327 | 956 | 8.25'],
  },
  {
    title: 'reads an equivalent that follows a word for land',
    schedule: 'মৌজা বকুলতলা, খতিয়ান ৩২৭, দাগ ৯৫৬, পরিমাণ ৮.২৫ শতক জমি, যাহা স্থানীয় মাপে কমবেশি ৫ কাঠা।',
    expected: ['বকুলতলা | other 327 | 956 | 8.25'],
  },
  {
    title: 'reads an area that precedes its dag',
    schedule: 'বকুলতলা মৌজার ৮ শতক জমি, যাহার আর.এস খতিয়ান নং ৩২৭ এবং দাগ নং ৯৫৬।',
    expected: ['বকুলতলা | RS 327 | 956 | 8'],
  },
  {
    title: 'reads an old survey’s larger plot as the same land',
    schedule: 'মৌজা বকুলতলাস্থিত এস/এ ১৫৪ খতিয়ানে ৪১৯ দাগে ৯০ শতক, যাহা আর/এস ৩২৭ খতিয়ানে ৯৫৬ দাগে ৪০ শতক, তন্মধ্যে ৮ শতক।',
    expected: ['বকুলতলা | SA 154, RS 327 | 419, 956 | 8'],
  },
  {
    title: 'does not make a row of a dag that a later sentence mentions',
    schedule: 'মৌজা বকুলতলা, খতিয়ান ৩২৭, দাগ ৯৫৬, ৮ শতক। ৯৫৮ দাগের উপর দিয়া চলাচলের পথ থাকিবে।',
    expected: ['বকুলতলা | other 327 | 956 | 8'],
  },
  {
    title: 'does not make a row of an adjacent dag',
    schedule: 'মৌজা বকুলতলা, খতিয়ান ৩২৭, দাগ ৯৫৬, ৮ শতক, ৯৫৫ দাগের সংলগ্ন।',
    expected: ['বকুলতলা | other 327 | 956 | 8'],
  },
  {
    title: 'divides a list between the khatian before it and the dag after it',
    schedule: 'মৌজা বকুলতলা, আর.এস খতিয়ান ৩২৭, সাবেক ৪১৯ দাগ, হাল ৯৫৬ দাগে ৮ শতক।',
    expected: ['বকুলতলা | RS 327 | 419, 956 | 8'],
  },
  {
    title: 'does not take the position of the land in its dag for a boundary',
    schedule: 'মৌজা বকুলতলা, ৯৫৬ দাগে ২১ শতকের কাতে পূর্ব পাশে ৮ শতক। উত্তরে খাল, দক্ষিণে বিল, পূর্বে নিজ।',
    expected: ['বকুলতলা |  | 956 | 8'],
  },
  {
    title: 'reads a mouza whose name holds a label word',
    schedule: 'মৌজা- নয়া গ্রাম, খতিয়ান ৩২৭, দাগ ৯৫৬, জমি ৮ শতক।',
    expected: ['নয়া গ্রাম | other 327 | 956 | 8'],
  },
  {
    title: 'reads labels and units with misread letters',
    schedule: 'মোজা- বকুলতলা, খাতয়ান? নং ৩২৭, দাগনং ৯৫৬, বিক্রীত ০৮০০ অয়ুতাৎশ?',
    expected: ['বকুলতলা | other 327 | 956 | 8'],
  },
];

for (const { title, schedule, expected } of CASES) {
  test(title, () => {
    assert.deepEqual(formatLands(summarizeDeed({ schedule })), expected);
  });
}
