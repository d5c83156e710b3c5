export { deedCategories } from './deedCategories.js';
export { deedValues, fieldLabels, fieldSheet } from './deedFields.js';
export { findings, findingSheet } from './findings.js';

export const analysisRow = {
  newDeed: 'নতুন দলিল',
  untitledDeed: 'জমির দলিল',
  khatian: 'খতিয়ান',
  otherDocument: 'অন্য কাগজ',
  dag: 'দাগ {{dagNumber}}',
  dags: 'দাগ {{dagNumber}} ও অন্যান্য',
  subtitles: {
    draft: '{{pageCount, number}} পাতা · এখনো পড়া হয়নি',
    processing: '{{pageCount, number}} পাতা · পড়া হচ্ছে',
  },
  badges: { draft: 'খসড়া', processing: 'চলছে', failed: 'ব্যর্থ' },
};

export const result = {
  title: 'দলিলের সারাংশ',
  copySummary: 'সারাংশ কপি করুন',
  shareSummary: 'সারাংশ শেয়ার করুন',
  returnToSummary: 'সারাংশ দেখুন',
  summaryUpdated: 'আপনার দেওয়া তথ্য ধরে সারাংশ নতুন করে লেখা হয়েছে।',
  viewOriginal: 'মূল দলিল দেখুন',
  checkClaim: 'তথ্য মিলিয়ে দেখুন',
  area: 'জমি',
  areaInRows: 'নিচে দেখুন',
  summary: 'সহজ কথায়',
  partyCount: '{{partyCount, number}} জন',
  unreadRelation: 'পিতা বা স্বামীর নাম {{status}}',
  showMore: {
    people: 'আরও {{hiddenCount, number}} জনকে দেখুন',
    items: 'আরও {{hiddenCount, number}}টি দেখুন',
    terms: 'আরও {{hiddenCount, number}}টি শব্দ দেখুন',
  },
  money: 'টাকার হিসাব',
  noPrice: 'এটি বেচাকেনার দলিল নয়, তাই এতে জমির দাম নেই। কোনো মূল্য লেখা থাকলে তা সাধারণত সরকারি ফি হিসাবের জন্য।',
  clauses: 'দলিলে যা যা বলা আছে',
  shares: 'কার কত অংশ',
  boundaries: 'জমির চারপাশে যা আছে',
  priorDeeds: 'এই জমির আগের দলিল',
  priorDeedsHint: 'এগুলোর নকলও চেয়ে নিন',
  otherDetails: 'অন্যান্য তথ্য',
  terms: 'কঠিন শব্দের মানে',
  disclaimer: 'সারাংশটি AI তৈরি করেছে, মূল দলিলের সঙ্গে মিলিয়ে নিন। শুধু দলিল দিয়ে জমির মালিকানা প্রমাণ হয় না।',
};

export const review = {
  oneField: '{{label}} স্পষ্ট বোঝা যায়নি',
  severalFields: '{{fieldCount, number}}টি জরুরি তথ্য স্পষ্ট বোঝা যায়নি',
  action: 'এখানে চাপ দিয়ে মূল লেখার সঙ্গে মিলিয়ে নিন।',
  title: 'যা মিলিয়ে নেবেন',
  hint: 'একটি একটি করে চাপ দিন, মূল লেখা দেখতে পাবেন।',
  finished: 'মেলানো শেষ',
};

export const lands = {
  title: 'জমির বিবরণ',
  hint: 'চাপ দিলে মূল লেখা দেখবেন',
  row: 'জমি {{rowNumber, number}}',
  allValues: 'মৌজা, দাগ, খতিয়ান ও জমির পরিমাণ',
  total: 'সব মিলিয়ে',
  convert: 'কাঠা-বিঘায় দেখুন',
  convertTotal: 'মোট জমি কাঠা-বিঘায় দেখুন',
  standard: '{{standard}} ধরে হিসাব',
  changeStandard: 'এলাকার মাপ আলাদা হলে বদলান',
  standardNote: 'শুধু এই দলিলের হিসাব বদলাবে।',
  standardApplied: 'এই দলিলের হিসাব নতুন মাপে করা হয়েছে',
  surveyNote: 'একই জমির দাগ ও খতিয়ান নম্বর একেক জরিপে একেক রকম হয়। নম্বরের আগে জরিপের নাম লেখা আছে।',
};

export const resultEditing = {
  start: 'তথ্য যোগ করুন বা মুছুন',
  startDescription: 'কোনো নাম, দাগ বা জমি বাদ পড়লে',
  hint: 'কোনো তথ্য বদলাতে বা মুছতে সেটিতে চাপ দিন।',
  finish: 'কাজ শেষ',
  add: {
    donors: 'দাতা যোগ করুন',
    recipients: 'গ্রহীতা যোগ করুন',
    dags: 'দাগ যোগ করুন',
    khatians: 'খতিয়ান যোগ করুন',
    lands: 'জমি যোগ করুন',
  },
  removeLand: 'এই জমি মুছুন',
};

export const resultMenu = {
  open: 'আরও কাজ',
  rename: 'নাম বদলান',
  renameLabel: 'যে নামে রাখবেন',
  addPages: 'পাতা যোগ করে আবার পড়ান',
  addPagesDescription: 'নতুন সারাংশ হবে, এটিও থেকে যাবে',
  copyingPages: 'পাতাগুলো নেওয়া হচ্ছে…',
  sendPdf: 'পুরো দলিলের PDF দিন',
  restoreAll: 'আমার সব সংশোধন মুছুন',
  restoreAllTitle: 'সব সংশোধন মুছে ফেলবেন?',
  restoreAllMessage: 'আপনি যা বদলেছেন বা যোগ করেছেন, সব মুছে যাবে। অ্যাপ প্রথমে যা পড়েছিল, তা ফিরে আসবে।',
};

export const notADeed = {
  title: 'এটি দলিল মনে হচ্ছে না',
  message: 'এই পাতাগুলোতে জমির দলিলের লেখা পাওয়া যায়নি। দলিলের প্রথম পাতা থেকে শুরু করে ছবি দিন।',
  khatianMessage:
    'এটি একটি খতিয়ান (পর্চা) মনে হচ্ছে। অ্যাপটি শুধু দলিল পড়ে, তবে খতিয়ানের অংশে কত জমি হয় তা হিসাব করতে পারেন।',
  calculateShare: 'আনা-গন্ডার হিসাব করুন',
  viewPages: 'পাতাগুলো দেখুন',
  startOver: 'নতুন দলিল দিন',
};
