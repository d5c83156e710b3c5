// The Bangla text of a summary. {name} is replaced by a phrase. [word] or [word|term] links to a glossary term.

export const UNCERTAIN_MARK = ' (অস্পষ্ট)';

const NEUTRAL_ACTION = '{donors} {land} নিয়ে {recipientsGenitive} সঙ্গে এই দলিল করেছেন।';
const NEUTRAL_PRICE = 'দলিলে লেখা মূল্য {amount}।';

/** For each deed category: who did what, how its sum of money is introduced, and what such a deed does. */
export const SENTENCES_BY_CATEGORY = {
  sale: {
    action: '{donors} {land} {recipientsGenitive} কাছে বিক্রি করেছেন।',
    price: 'দলিলে লেখা দাম {amount}।',
    effect: '[সাফ কবলা] রেজিস্ট্রি হলে বিক্রেতার মালিকানা ক্রেতার কাছে যায়।',
  },
  heba: {
    action: '{donors} {land} {recipientsObjective} হেবা (দান) করেছেন।',
    effect: '[হেবা] হলো মুসলিম আইনের দান; এতে বেচাকেনা ছাড়াই দাতার মালিকানা গ্রহীতার কাছে যায়।',
  },
  gift: {
    action: '{donors} {land} {recipientsObjective} দান করেছেন।',
    effect: '[দানপত্র] রেজিস্ট্রি হলে কোনো দাম ছাড়াই দাতার মালিকানা গ্রহীতার কাছে যায়।',
  },
  exchange: {
    action: '{parties} নিজেদের মধ্যে {land} অদলবদল করেছেন।',
    price: NEUTRAL_PRICE,
    effect: '[এওয়াজ] দলিলে প্রত্যেক পক্ষ নিজের জমি দিয়ে অন্য পক্ষের জমি নেন।',
  },
  partition: {
    action: '{parties} {land} নিজেদের মধ্যে ভাগ করে নিয়েছেন।',
    price: NEUTRAL_PRICE,
    effect: '[বণ্টননামা] বেচাকেনা নয়; এতে ঠিক হয় যৌথ জমির কোন অংশ কোন [শরিকের|শরিক]।',
  },
  sale_agreement: {
    action: '{donors} {land} নিয়ে {recipientsGenitive} সঙ্গে বায়না করেছেন।',
    price: 'দাম ঠিক হয়েছে {amount}।',
    effect: '[বায়নানামা] শুধু পরে বিক্রি করার চুক্তি; এতে জমির মালিকানা বদলায় না।',
  },
  power_of_attorney: {
    action: '{donors} {land} নিয়ে নিজের হয়ে কাজ করার ক্ষমতা {recipientsObjective} দিয়েছেন।',
    price: NEUTRAL_PRICE,
    effect: '[আমমোক্তারনামা] শুধু দলিলে লেখা কাজগুলো করার ক্ষমতা দেয়; এতে জমির মালিকানা বদলায় না।',
  },
  mortgage: {
    action: '{donors} {land} {recipientsGenitive} কাছে বন্ধক রেখেছেন।',
    price: 'ঋণের পরিমাণ {amount}।',
    effect: '[বন্ধক] রাখা জমি ঋণের জামানত হয়ে থাকে; এতে জমির মালিকানা বদলায় না।',
  },
  will: {
    action: '{donors} {land} {recipientsGenitive} নামে অছিয়ত (উইল) করেছেন।',
    effect: '[অছিয়তনামা] কার্যকর হয় দাতার মৃত্যুর পরে; তার আগে জমির মালিকানা বদলায় না।',
  },
  release: {
    action: '{donors} {land} নিয়ে নিজের দাবি {recipientsGenitive} পক্ষে ছেড়ে দিয়েছেন।',
    price: NEUTRAL_PRICE,
    effect: '[নাদাবি] দলিল বেচাকেনা নয়; এতে দাতা জানান যে এই জমিতে তাঁর কোনো দাবি নেই।',
  },
  correction: {
    action: '{donors} {land} নিয়ে {recipientsGenitive} সঙ্গে করা আগের একটি দলিলের ভুল ঠিক করেছেন।',
    price: NEUTRAL_PRICE,
    effect: '[ভ্রম সংশোধন] দলিলে ভুল ও ঠিক দুই রকম তথ্যই থাকে, তাই এটি আগের দলিলের সঙ্গে মিলিয়ে পড়তে হয়।',
  },
  lease: {
    action: '{donors} {land} {recipientsObjective} ইজারা দিয়েছেন।',
    price: 'দলিলে লেখা টাকার পরিমাণ {amount}।',
    effect: '[ইজারা] শুধু শর্ত মেনে জমি ব্যবহারের অধিকার দেয়; এতে জমির মালিকানা বদলায় না।',
  },
  other: {
    action: NEUTRAL_ACTION,
    price: NEUTRAL_PRICE,
    effect: 'এই দলিলে জমির মালিকানা বদলায় কি না, তা বোঝা যায়নি; একজন আইনজীবীকে দেখিয়ে নিন।',
  },
};

export const PHRASES = {
  uncertainType: 'দলিলটি {deedType} বলে মনে হচ্ছে। তা ঠিক হলে,',
  advancePayment: 'আগাম দেওয়া হয়েছে {amount}।',
  dags: '[দাগ] নম্বর: {numbers}।',
  khatians: '[খতিয়ান] নম্বর: {numbers}।',
  mouzas: '{names} [মৌজার|মৌজা]',
  land: 'জমি',
  total: 'মোট',
  approximately: 'প্রায়',
  decimalUnit: 'শতাংশ',
  takaUnit: 'টাকা',
  conjunction: ' ও ',
  morePeople: 'আরও {count} জন',
  moreItems: 'আরও {count}টি',
  donors: 'দাতা',
  recipients: 'গ্রহীতা',
  parties: 'দলিলের পক্ষরা',
  nameNotFound: ' (নাম পাওয়া যায়নি)',
};
