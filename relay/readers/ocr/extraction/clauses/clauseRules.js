const MONEY = 'টাকা, মূল্য, পণ, পণের, পণমূল্য, দাম, অর্থ, জরসমন';
const HEIRS = 'ওয়ারিশ*, ওয়ারেশ*, উত্তরাধিকারী*, স্থলবর্তী*, সন্তান*, পুত্রকন্যা*, বংশধর*';
const CLAIM = 'দাবি*, আপত্তি*, ওজর*, বাধা, অস্বীকার';
const DEFECT = 'ত্রুটি*, দোষ*, গোলযোগ*, বেদখল, তঞ্চকতা*, অসত্য, মিথ্যা, বিঘ্ন, প্রতারণা*, বিপরীত';
const COMPENSATION = 'ক্ষতিপূরণ*, পূরণ, খেসারত*, ফেরত';
const RECIPIENT_LIABILITY = 'গ্রহীতা নিজ*, ক্রেতা নিজ*, আপনি নিজ*, গ্রহীতা দায়ী, ক্রেতা দায়ী, আপনি দায়ী';

/** "ব্যাংক ছাড়া কোথাও বন্ধক নাই" admits a mortgage. */
const EXCEPTION = 'ছাড়া, ব্যতীত, ব্যতিরেকে, ভিন্ন, বাদে, তবে, কিন্তু';

/** In these deeds no party is only a donor, so a duty of the donor is mutual. */
const MUTUAL_CATEGORIES = ['partition', 'exchange'];

const NO_CLAIM_MEANING = 'দাতা বা তাঁর ওয়ারিশরা পরে দাবি বা আপত্তি তুলতে পারবেন না বলে লেখা আছে।';

/**
 * The common clauses of a deed. A sentence matches a rule when it has a phrase of each list in `subjects`, a phrase of
 * `predicate` after the last of them, and none of `excluded`. A * stands for any ending. `maxDistance` limits the words
 * from a subject to the predicate. The mood of the predicate's verb, as readMood gives it, selects one of `meanings`.
 * A rule with no meaning for that mood does not match. Nor does it in a deed of its `excludedCategories`.
 */
export const CLAUSE_RULES = [
  {
    topic: 'advance',
    subjects: ['অগ্রিম, আগাম, বায়না বাবদ, বায়না স্বরূপ, বায়না হিসাবে, বায়না হিসেবে'],
    predicate: 'বুঝিয়া, বুঝে, গ্রহণ, প্রাপ্তি, পাইলাম, পেলাম, দিলেন, প্রদান',
    meanings: [{ moods: ['done'], text: 'দামের একটি অংশ আগাম (বায়না) হিসেবে দেওয়া হয়েছে বলে লেখা আছে।' }],
  },
  {
    topic: 'priceReceived',
    subjects: [MONEY],
    predicate: `বুঝিয়া, বুঝে, পাইয়া, পাইয়াছি, পাইলাম, পেয়ে, পেয়েছি, পেলাম, পাই, পাইনি, গ্রহণ, গণিয়া, হাতে লইয়া,
      প্রাপ্ত হইয়া, প্রাপ্ত হইলাম, পরিশোধ করা`,
    excluded: 'অগ্রিম, আগাম, বায়না*, আংশিক, অর্ধেক, কিছু, অবশিষ্ট, বাকি, ঋণ*, কর্জ*, খাজনা*, খরিদ, ফেরত, ভাড়া*',
    meanings: [
      { moods: ['done'], text: 'দাতা স্বীকার করেছেন যে তিনি টাকা বুঝে পেয়েছেন।' },
      { moods: ['denied', 'forbidden'], text: 'দাতা টাকা নেননি বা পাননি বলে লেখা আছে।' },
    ],
  },
  {
    topic: 'balance',
    subjects: ['অবশিষ্ট, বাকি, বক্রী', MONEY],
    predicate: 'পরিশোধ, শোধ, প্রদান, দিতে, দিবেন, দেবেন',
    excluded: 'খাজনা*, ফেরত',
    meanings: [{ moods: ['future'], text: 'দামের একটি অংশ এখনো বাকি। সেটি পরে দিতে হবে।' }],
  },
  {
    topic: 'possession',
    subjects: ['দখল, দখলও, ভোগদখল'],
    predicate: 'বুঝাইয়া, বুঝিয়ে, বুঝাইয়াছি, ছাড়িয়া, ছেড়ে, অর্পণ, সমর্পণ, হস্তান্তর, প্রদান, দেওয়া, দিলাম, দিই, দেইনি',
    maxDistance: 6,
    excluded: 'আমাকে, তিনি, মূলে, মেয়াদ*, পারিবেন, পারবেন, পারিবে',
    meanings: [
      { moods: ['done'], text: 'জমির দখল বুঝিয়ে দেওয়া হয়েছে বলে লেখা আছে। জমিতে গিয়ে মিলিয়ে নিন।' },
      { moods: ['future'], text: 'জমির দখল এখনই নয়, পরে বুঝিয়ে দেওয়ার কথা বলা আছে।' },
      { moods: ['denied', 'forbidden'], text: 'এই দলিলে জমির দখল দেওয়া হয়নি।' },
    ],
  },
  {
    topic: 'possessionRetained',
    subjects: ['দখল*', 'কাছেই, নিকটেই, তাঁহারই, তাঁরই, আমারই, দাতারই, দাতা* নিকট, দাতা* কাছে'],
    predicate: 'থাকিবে, থাকবে, রহিল',
    meanings: [{ moods: ['done', 'future'], text: 'জমির দখল আগের মালিকের কাছেই থাকছে।' }],
  },
  {
    topic: 'unencumbered',
    subjects: [],
    predicate: 'নির্দায়, দায়মুক্ত, নিষ্কণ্টক',
    excluded: `নির্দায় কর*, দায়মুক্ত কর*, নিষ্কণ্টক কর*, ${EXCEPTION}`,
    meanings: [
      { moods: ['done'], text: 'দাতার দাবি, জমির ওপর কোনো দেনা বা ঝামেলা নেই। এটি তাঁর কথা; নিজে যাচাই করে নিন।' },
      { moods: ['denied', 'forbidden'], text: 'জমিটি দায়মুক্ত নয় বলে লেখা আছে। কী দায় আছে, জেনে নিন।' },
    ],
  },
  {
    topic: 'noEarlierTransfer',
    subjects: ['পূর্বে, ইতিপূর্বে, ইতঃপূর্বে, আগে, কোথাও, অন্যত্র, কাহারও, কাহাকেও, কারও, কারো'],
    predicate: 'বিক্রয়, বিক্রি, বন্ধক, রেহান, বায়না, হস্তান্তর, দায়বদ্ধ',
    excluded: `বন্ধক আছে, বন্ধক রহিয়াছে, বন্ধক রয়েছে, বন্ধক দেওয়া আছে, দায়বদ্ধ আছে, ${EXCEPTION}`,
    meanings: [
      {
        moods: ['denied'],
        text: 'দাতার দাবি, এই জমি নিয়ে আগে কারও সঙ্গে এ রকম লেনদেন করা হয়নি। রেজিস্ট্রি অফিসে তল্লাশি দিয়ে মিলিয়ে নিন।',
      },
    ],
  },
  {
    topic: 'warranty',
    excludedCategories: MUTUAL_CATEGORIES,
    subjects: [DEFECT],
    predicate: COMPENSATION,
    excluded: `জমি ফেরত, ভূমি ফেরত, আপত্তি কর*, ${RECIPIENT_LIABILITY}`,
    meanings: [
      { moods: ['done', 'future'], text: 'মালিকানায় দোষ বা মিথ্যা ধরা পড়লে দাতা টাকা ফেরত বা ক্ষতিপূরণের দায় নিয়েছেন।' },
      { moods: ['forbidden'], text: 'মালিকানায় দোষ ধরা পড়লেও টাকা ফেরত বা ক্ষতিপূরণ মিলবে না বলে লেখা আছে।' },
    ],
  },
  {
    topic: 'liability',
    excludedCategories: MUTUAL_CATEGORIES,
    subjects: [DEFECT],
    predicate: 'দায়ী',
    excluded: `${COMPENSATION}, ${RECIPIENT_LIABILITY}`,
    meanings: [
      { moods: ['done', 'future'], text: 'মালিকানায় দোষ বা মিথ্যা ধরা পড়লে দাতা দায়ী থাকবেন বলে লেখা আছে।' },
      { moods: ['denied', 'forbidden'], text: 'মালিকানায় দোষ ধরা পড়লেও দাতা দায় নেবেন না বলে লেখা আছে।' },
    ],
  },
  {
    topic: 'heirsClaimsVoid',
    subjects: [HEIRS, CLAIM],
    predicate: 'বাতিল, অগ্রাহ্য, নামঞ্জুর, অগ্রহণযোগ্য',
    excluded: 'দলিল বাতিল, চুক্তি বাতিল, বায়না বাতিল',
    meanings: [{ moods: ['future'], text: NO_CLAIM_MEANING }],
  },
  {
    topic: 'heirsClaimsBarred',
    subjects: [HEIRS, CLAIM],
    predicate: 'চলিবে, চলবে, টিকিবে, টিকবে, গ্রাহ্য, গ্রহণযোগ্য, থাকিবে, থাকবে, রহিল, রইল, পারিব*, পারব*, করিব',
    excluded: 'দায়ী, দায়, দায়িত্ব',
    meanings: [{ moods: ['denied', 'forbidden'], text: NO_CLAIM_MEANING }],
  },
  {
    topic: 'heirsClaimsRetained',
    subjects: [HEIRS],
    predicate: 'দাবি থাক*, দাবি চল*, দাবি বহাল, দাবি করিতে, দাবি করতে',
    excluded: 'থাকিলে, থাকলে, চাহিলে, চাইলে, আসিলে, গ্রহীতা*, ক্রেতা*, আপনি, আপনার',
    meanings: [{ moods: ['future'], text: 'ওয়ারিশদের দাবির সুযোগ থাকছে বলে লেখা আছে।' }],
  },
  {
    topic: 'mutation',
    excludedCategories: ['power_of_attorney', 'sale_agreement', 'mortgage', 'lease'],
    subjects: ['নামে, নিজ নাম, আপন, আপনি, আপনারা, তুমি, গ্রহীতা*, ক্রেতা*'],
    predicate: 'নামজারি*, নাম জারি, নামপত্তন, নাম পত্তন, খারিজ, মিউটেশন',
    excluded: 'খতিয়ান, খতিয়ানে, দরখাস্ত*, পক্ষে, মামলা*',
    meanings: [
      {
        moods: ['future'],
        text: 'গ্রহীতা নিজের নামে নামজারি (খারিজ) করাতে পারবেন। এটি আপনাআপনি হয় না, ভূমি অফিসে আবেদন করতে হয়।',
      },
    ],
  },
  {
    topic: 'rightOfWay',
    subjects: ['রাস্তা*, পথ, পথে*, চলাচল*, যাতায়াত*, গোপাট, হালট, ইজমেন্ট'],
    predicate: 'অধিকার*, বহাল, সুবিধা, ব্যবহার*, চলাচল কর*, যাতায়াত কর*',
    excluded: 'বাধা, আপত্তি, বন্ধ, অন্য*, অপর, বিবেচনা*',
    meanings: [
      { moods: ['done', 'future'], text: 'চলাচলের পথ ব্যবহারের অধিকারের কথা লেখা আছে। পথটি কার জমিতে, দেখে নিন।' },
      { moods: ['denied', 'forbidden'], text: 'এই পথ ব্যবহারের অধিকার দেওয়া হয়নি।' },
    ],
  },
  {
    topic: 'furtherTransfer',
    subjects: ['বিক্রয়*, বিক্রি, হস্তান্তর*'],
    predicate: 'করিতে পারিবে*, করতে পারবে*, দিতে পারিবে*, দিতে পারবে*',
    maxDistance: 6,
    excluded: `নিলাম*, ব্যর্থ, খেলাপ*, ${CLAIM}`,
    meanings: [
      { moods: ['future'], text: 'এখানে যাঁর কথা বলা হয়েছে, তিনি জমি বিক্রি বা হস্তান্তর করতে পারবেন।' },
      { moods: ['forbidden'], text: 'এই শর্তে জমি অন্য কারও কাছে বিক্রি বা হস্তান্তরে নিষেধ আছে।' },
    ],
  },
  {
    topic: 'deadline',
    subjects: ['তারিখের মধ্যে, মাসের মধ্যে, দিনের মধ্যে, বছরের মধ্যে, বৎসরের মধ্যে, মাস মধ্যে'],
    predicate: 'রেজিস্ট্রি, নিবন্ধন, সম্পাদন, পরিশোধ, শোধ',
    meanings: [{ moods: ['future'], text: 'এই কাজের একটি সময়সীমা আছে। সময় পেরিয়ে গেছে কি না, দেখে নিন।' }],
  },
  {
    topic: 'duration',
    subjects: ['মেয়াদ, পর্যন্ত'],
    predicate: 'বলবৎ, কার্যকর',
    meanings: [{ moods: ['future'], text: 'এই দলিল একটি নির্দিষ্ট সময় পর্যন্ত চলবে। মেয়াদ আছে কি না, দেখে নিন।' }],
  },
  {
    topic: 'revocation',
    subjects: [],
    predicate: 'প্রত্যাহার কর*, বাতিল কর*, রদ কর*, ফিরাইয়া ল*, ফিরাইয়া ন*, ফিরিয়ে ন*',
    excluded: CLAIM,
    meanings: [
      { moods: ['future'], text: 'এই দলিল বা চুক্তি বাতিল করার সুযোগ রাখা আছে।' },
      { moods: ['forbidden'], text: 'এই দলিল পরে বাতিল করা বা ফিরিয়ে নেওয়া যাবে না বলে লেখা আছে।' },
    ],
  },
  {
    topic: 'forfeiture',
    subjects: [`${MONEY}, বায়না*, জামানত*`],
    predicate: 'বাজেয়াপ্ত',
    meanings: [{ moods: ['future'], text: 'শর্ত না মানলে দেওয়া টাকা ফেরত না-ও পাওয়া যেতে পারে।' }],
  },
  {
    topic: 'reconveyance',
    subjects: [MONEY, 'ফেরত দিলে, পরিশোধ করিলে, পরিশোধ করলে, শোধ করিলে, শোধ করলে', 'জমি, ভূমি, সম্পত্তি'],
    predicate: 'ফেরত দিতে, ফেরত দিবেন, ফেরত দেবেন, ফিরাইয়া, ফিরিয়ে',
    meanings: [{ moods: ['future'], text: 'টাকা ফেরত দিলে জমি ফিরিয়ে দিতে হবে বলে শর্ত আছে।' }],
  },
  {
    topic: 'auction',
    subjects: ['ঋণ*, কিস্তি*, পাওনা*, দেনা*'],
    predicate: 'নিলাম*',
    meanings: [{ moods: ['future'], text: 'ঋণ শোধ না হলে পাওনাদার এই জমি নিলামে তুলতে পারবেন।' }],
  },
  {
    topic: 'afterDeath',
    subjects: ['মৃত্যুর পর*, মরণান্তে, অবর্তমানে'],
    predicate: 'কার্যকর, বলবৎ',
    meanings: [{ moods: ['future'], text: 'এই কথা দাতার মৃত্যুর পরে কার্যকর হবে।' }],
  },
  {
    topic: 'lifetimeUse',
    subjects: ['আজীবন, জীবদ্দশায়, জীবিত থাকা*, জীবিতকাল*'],
    predicate: 'বসবাস, ভোগ*',
    meanings: [{ moods: ['future'], text: 'বেঁচে থাকা পর্যন্ত জমি ভোগ বা বসবাসের অধিকার রেখে দেওয়া হয়েছে।' }],
  },
  {
    topic: 'condition',
    subjects: [],
    predicate: 'শর্ত থাকে, শর্ত এই, এই শর্তে, শর্ত রহিল',
    meanings: [
      {
        moods: ['done', 'future', 'denied', 'forbidden'],
        text: 'এখানে একটি শর্ত আছে। শর্তটি মানা হয়েছে কি না, জেনে নিন।',
      },
    ],
  },
];
