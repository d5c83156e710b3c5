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

export const deedValues = {
  absent: 'পাওয়া যায়নি',
  illegible: 'পড়া যায়নি',
  uncertain: 'মিলিয়ে নিন',
  taka: '{{amount}} টাকা',
  approximateArea: 'প্রায় {{area}}',
};

export const notADeed = {
  title: 'এটি দলিল মনে হচ্ছে না',
};
