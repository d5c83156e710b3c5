export const home = {
  tagline: 'জমির হিসাব বুঝে নিন',
  openGlossary: 'দলিলের শব্দের মানে',
  openSettings: 'সেটিংস',
  tools: {
    analysis: { title: 'দলিল বিশ্লেষণ', description: 'ছবি বা PDF দিন, সহজ বাংলায় বুঝে নিন' },
    area: { title: 'জমির মাপ', description: 'দৈর্ঘ্য-প্রস্থ থেকে শতাংশ, কাঠা, বিঘা' },
    convert: { title: 'একক রূপান্তর', description: 'শতাংশ থেকে কাঠা, বিঘা বা একর' },
    anaGanda: { title: 'আনা-গন্ডা', description: 'খতিয়ানের অংশে কতটুকু জমি হয়' },
  },
  recentTitle: 'সাম্প্রতিক কাজ',
  emptyHint: 'উপরের যেকোনো একটিতে চাপ দিয়ে শুরু করুন।',
  privacyNote: 'আপনার ইতিহাস শুধু এই ফোনেই থাকে',
  settingsUnreadableTitle: 'আপনার সেটিংস পড়া যায়নি',
  settingsUnreadableMessage: 'এখন প্রচলিত মাপে হিসাব হচ্ছে। কাঠা ও কানির মাপ আবার দেখে নিন।',
};
