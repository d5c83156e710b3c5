export { plot } from './plot.js';
export { shares } from './shares.js';

export const calculator = {
  titles: { area: 'জমির মাপ', convert: 'একক রূপান্তর', anaGanda: 'আনা-গন্ডা' },
  nextField: 'পরের ঘর',
  lastField: 'হয়েছে',
  invalidPrompt: 'নিচের ভুলটি ঠিক করুন',
  save: 'সংরক্ষণ',
  saved: 'সংরক্ষণ হয়েছে',
  savedMessage: 'হিসাবটি ইতিহাসে রাখা হয়েছে',
  saveTitle: 'হিসাবটি রেখে দিন',
  label: 'নাম (না দিলেও চলবে)',
  labelPlaceholder: 'যেমন উত্তর ভিটা',
  approximateValue: 'প্রায় {{value}}',
  standardsNote: '{{standards}} ধরে হিসাব।',
  changeStandards: 'বদলান',
  standardsChangedTitle: 'এখনকার মাপে হিসাব হচ্ছে',
  standardsChangedMessage: 'আগের হিসাবে ছিল {{savedStandards}}। এখন {{currentStandards}}।',
  signature: 'ষোল আনা অ্যাপে হিসাব করা',
  leaveTitle: 'সংরক্ষণ না করেই যাবেন?',
  leaveMessage: 'মালিকদের যে নাম ও অংশ লিখেছেন, তা মুছে যাবে।',
};

export const inputErrors = {
  required: 'মাপটি লিখুন।',
  negative: 'বিয়োগ চিহ্ন (-) ছাড়া লিখুন।',
  invalid_character: 'অক্ষর, চিহ্ন বা ফাঁকা জায়গা ছাড়া শুধু সংখ্যা লিখুন, যেমন ১২.৫।',
  multiple_points: 'দশমিকের ফোঁটা (.) একবারই দিন।',
  misplaced_comma: 'কমা (,) ঠিক জায়গায় নেই। দশমিক বোঝাতে ফোঁটা (.) দিন, যেমন ১২.৫।',
  too_many_digits: 'দশমিকের পরে অনেক বেশি ঘর হয়ে গেছে। কয়েকটি মুছে দিন।',
  zero: 'শূন্যের চেয়ে বড় সংখ্যা লিখুন।',
  not_integer: 'দশমিক ছাড়া পূর্ণ সংখ্যা লিখুন।',
  too_large: '{{maxValue, number}} বা তার কম লিখুন।',
  fractional_feet: 'ফুট পূর্ণ সংখ্যায় লিখুন, বাকিটুকু ইঞ্চির ঘরে।',
  too_many_inches: '১২ ইঞ্চিতে ১ ফুট হয়। এখানে ১২-এর কম লিখুন।',
  sides_cannot_meet: 'এই মাপে দিকগুলো মেলে না। সবচেয়ে বড় দিকটি বাকিগুলোর যোগফলের চেয়ে ছোট হতে হবে। মাপগুলো আবার দেখুন।',
  diagonal_out_of_range:
    'এই মাপে দিকগুলো মেলে না। কোনাকুনি মাপ {{minValue, number}}-এর বেশি আর {{maxValue, number}}-এর কম হতে হবে।',
  whole_holding: '১৬ আনা মানে পুরো জমি। অংশের জন্য ১৫ বা তার কম লিখুন।',
  zero_share: 'অন্তত একটি ঘরে শূন্যের চেয়ে বড় সংখ্যা লিখুন।',
  signs_missing: 'এখনো কোনো চিহ্ন নেই। খতিয়ানে শুধু ১ থাকলে তা পুরো ষোল আনা। ভগ্নাংশ বা দশমিক থাকলে “উল্টো হিসাব” বাছুন।',
  signs_invalid:
    'এই চিহ্নগুলোতে কোনো অংশ হয় না। খতিয়ানের সঙ্গে আবার মিলিয়ে নিন। গন্ডার সংখ্যা না থাকলে আনার চিহ্নের পরে ০ দিন।',
  area_exceeds_whole: 'অংশের জমি মোট জমির চেয়ে বেশি হতে পারে না। সংখ্যা দুটি আবার দেখুন।',
  fraction_exceeds_whole: 'উপরের সংখ্যা নিচের সংখ্যার চেয়ে বড় হতে পারে না। ছোটটি লবের ঘরে লিখুন।',
  proportion_exceeds_whole: 'পুরো জমির অংশ ১। দশমিক দিয়ে তার কম লিখুন, যেমন ০.২৫০।',
  below_one_til: 'অংশটি ১ তিলের চেয়েও ছোট, তাই আনা-গন্ডায় লেখা যায় না। সংখ্যাগুলো আবার দেখুন।',
  katha_out_of_range:
    '১ কাঠা {{minValue, number}} থেকে {{maxValue, number}} বর্গফুটের মধ্যে হতে হবে। উপরে ঠিক এককটি বাছা আছে কি না দেখুন।',
  kani_out_of_range: '১ কানি {{minValue, number}} থেকে {{maxValue, number}} শতাংশের মধ্যে হতে হবে। মাপটি শতাংশে লিখুন।',
};

export const converter = {
  amount: 'পরিমাণ',
  unit: 'কোন এককে লিখেছেন',
  caption: 'ফলাফল',
  moreUnits: 'আরও একক',
  areaGanda: 'গন্ডা (জমির মাপ)',
  copy: 'কপি করুন: {{area}}',
  placeholder: 'সংখ্যাটি লিখুন',
  uncertainWarning: 'দলিলে পরিমাণটি স্পষ্ট পড়া যায়নি। মূল দলিলের সঙ্গে মিলিয়ে নিন।',
};

export const savedCalculation = {
  inputs: 'যা দিয়ে হিসাব হয়েছে',
  savedOn: '{{date}} তারিখে সংরক্ষণ করা।',
  edit: 'বদলে আবার হিসাব করুন',
  missingTitle: 'হিসাবটি আর নেই',
  missingMessage: 'এটি ইতিহাস থেকে মুছে ফেলা হয়েছে।',
  goHome: 'শুরুতে ফিরে যান',
};
