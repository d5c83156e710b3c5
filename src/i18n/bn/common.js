export const common = {
  appName: 'ষোল আনা',
  back: 'ফিরে যান',
  close: 'বন্ধ করুন',
  cancel: 'বাতিল করুন',
  keep: 'না, থাক',
  delete: 'মুছুন',
  confirmDelete: 'হ্যাঁ, মুছুন',
  deleted: 'মুছে ফেলা হয়েছে',
  confirmSave: 'সংরক্ষণ করুন',
  retry: 'আবার চেষ্টা করুন',
  share: 'শেয়ার করুন',
  shareFailed: 'শেয়ার করা যায়নি। আবার চেষ্টা করুন।',
  copied: 'কপি হয়েছে',
  copyFailed: 'কপি করা যায়নি। আবার চেষ্টা করুন।',
  clearSearch: 'খোঁজার লেখা মুছুন',
  pageNumber: 'পাতা {{pageNumber, number}}',
  pageCount: '{{pageCount, number}} পাতা',
};

export const areaUnits = {
  decimal: 'শতাংশ',
  katha: 'কাঠা',
  bigha: 'বিঘা',
  acre: 'একর',
  sqft: 'বর্গফুট',
  ajutangsho: 'অযুতাংশ',
  chhatak: 'ছটাক',
  kani: 'কানি',
  ganda: 'গন্ডা',
  sqm: 'বর্গমিটার',
};

export const unitStandards = {
  katha: '১ কাঠা = {{kathaSqft, number}} বর্গফুট',
  kani: '১ কানি = {{kaniDecimal, number}} শতাংশ',
};

export const storageErrors = {
  write_failed: 'ফোনে তথ্য রাখা যায়নি, তাই কাজটি হয়নি। ফোনের কিছু জায়গা খালি করে আবার চেষ্টা করুন।',
  newer_version: 'এই ফোনের তথ্য খুলতে অ্যাপের নতুন সংস্করণ লাগবে। অ্যাপটি আপডেট করে আবার চেষ্টা করুন।',
};

export const unexpectedError = {
  title: 'একটি সমস্যা হয়েছে',
  message: 'আপনার সংরক্ষণ করা কাজ মুছে যায়নি। শুরুতে ফিরে আবার চেষ্টা করুন।',
  restart: 'শুরুতে ফিরে যান',
};

export const dates = {
  today: 'আজ',
  yesterday: 'গতকাল',
  months: [
    'জানুয়ারি',
    'ফেব্রুয়ারি',
    'মার্চ',
    'এপ্রিল',
    'মে',
    'জুন',
    'জুলাই',
    'আগস্ট',
    'সেপ্টেম্বর',
    'অক্টোবর',
    'নভেম্বর',
    'ডিসেম্বর',
  ],
};
