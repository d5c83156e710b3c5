export const settings = {
  title: 'সেটিংস',
  unreadableTitle: 'আগের সেটিংস পড়া যায়নি',
  unreadableMessage: 'এখন প্রচলিত মাপে হিসাব হচ্ছে। আপনার মাপটিতে চাপ দিয়ে আবার ঠিক করে নিন।',
  standardTitles: { kathaSqft: 'কাঠার মাপ', kaniDecimal: 'কানির মাপ' },
  standardSize: '{{value, number}} {{unit}}',
  defaultStandard: 'প্রচলিত মাপ · {{equivalent}}',
  customStandards: { kathaSqft: 'নিজের এলাকার কাঠা', kaniDecimal: 'নিজের এলাকার কানি' },
  customHints: { kathaSqft: 'বর্গফুট বা শতাংশে লিখুন', kaniDecimal: 'শতাংশে লিখুন' },
  notation: 'কোন মাপটি আপনি জানেন',
  notations: { kathaSqft: 'কাঠা, বর্গফুটে', kathaDecimal: 'কাঠা, শতাংশে', bighaDecimal: 'বিঘা, শতাংশে' },
  notationFields: {
    kathaSqft: 'কত বর্গফুটে ১ কাঠা',
    kathaDecimal: 'কত শতাংশে ১ কাঠা',
    bighaDecimal: 'কত শতাংশে ১ বিঘা',
    kaniDecimal: 'কত শতাংশে ১ কানি',
  },
  standardPreviews: {
    kathaSqft: '১ কাঠা = {{size}} = {{equivalent}}',
    kaniDecimal: '১ কানি = {{size}} = {{equivalent}}',
  },
  previewHint: 'মাপটি লিখলে এখানে হিসাব দেখা যাবে।',
  savedRecordsNote: 'আগে সংরক্ষণ করা হিসাব বদলাবে না।',
  saved: 'সেটিংস রাখা হয়েছে',
  decimalPlacesTitle: 'দশমিকের পরে কয় ঘর',
  decimalPlaces: '{{decimalPlaceCount, number}} ঘর',
  appTitle: 'অ্যাপ',
  privacy: 'গোপনীয়তা',
  deleteAll: 'সব ইতিহাস মুছুন',
  deleteAllTitle: 'সব ইতিহাস মুছে ফেলবেন?',
  deleteAllMessage:
    'অ্যাপে রাখা সব দলিল, দলিলের পাতা আর হিসাব এই ফোন থেকে মুছে যাবে। পরে আর ফিরিয়ে আনা যাবে না। সেটিংস যেমন আছে তেমনই থাকবে।',
  deletedAll: 'সব ইতিহাস মুছে ফেলা হয়েছে',
};

export const about = {
  title: 'পরিচিতি ও সতর্কতা',
  description: 'দলিল পড়ে সহজ বাংলায় বুঝিয়ে দেয়, আর জমির মাপ, একক ও আনা-গন্ডার হিসাব করে। হিসাবের জন্য ইন্টারনেট লাগে না।',
  disclaimerTitle: 'জমি বেচাকেনার আগে মনে রাখুন',
  disclaimers: {
    summary: {
      title: 'সারাংশে ভুল থাকতে পারে',
      message: 'দলিলের সারাংশ কৃত্রিম বুদ্ধিমত্তা (AI) দিয়ে তৈরি। নাম, দাগ, খতিয়ান ও জমির পরিমাণ মূল দলিলের সঙ্গে মিলিয়ে নিন।',
    },
    ownership: {
      title: 'এটি আইনি পরামর্শ নয়',
      message:
        'দলিল আসল কি না, বা জমির মালিক এখন কে, অ্যাপ তা বলতে পারে না। টাকা দেওয়ার আগে ভূমি অফিস, সাব-রেজিস্ট্রি অফিস ও আইনজীবীর কাছে যাচাই করুন।',
    },
    units: {
      title: 'মাপ একেক এলাকায় একেক রকম',
      message:
        'কাঠা, বিঘা ও কানি সব এলাকায় সমান নয়। সেটিংসে নিজের এলাকার মাপ দিন, আর সীমানা ঠিক করতে আমিন দিয়ে জমি মাপান।',
    },
    government: {
      title: 'এটি সরকারি অ্যাপ নয়',
      message: 'কোনো সরকারি দপ্তর বা রেকর্ডের সঙ্গে এই অ্যাপের যোগ নেই।',
    },
  },
  creditsTitle: 'কৃতজ্ঞতা',
  credits: {
    font: { title: 'হরফ: Noto Sans Bengali', message: 'The Noto Project Authors · SIL Open Font License ১.১' },
    icons: { title: 'আইকন: Material Design Icons', message: 'Pictogrammers · Apache License ২.০' },
  },
};
