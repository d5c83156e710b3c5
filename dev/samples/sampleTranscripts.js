import { createEmptyLand, createEmptyTranscript } from '../../src/models/deed/transcriptSchema.js';
import { SALE_DEED_TRANSCRIPT as complete } from './saleDeedTranscript.js';
import { createField, markIllegible, markUncertain } from './sampleFields.js';

const [land] = complete.lands;
const [donor] = complete.donors;
const [saDag, rsDag] = land.dags;

const HEIR_NAMES = [
  'আলহাজ্ব মোহাম্মদ আব্দুল মোতালেব হোসেন চৌধুরী',
  'মোঃ শাহাবুদ্দিন আহমেদ চৌধুরী ওরফে সাবু মিয়া',
  'মোছাঃ জাহানারা বেগম চৌধুরানী',
  'মোহাম্মদ মোস্তাফিজুর রহমান চৌধুরী',
  'মোছাঃ শামসুন্নাহার বেগম ওরফে নাহার',
  'মোঃ গোলাম কিবরিয়া চৌধুরী',
  'মোছাঃ ফাতেমাতুজ জোহরা চৌধুরী',
  'মোহাম্মদ আশরাফুজ্জামান চৌধুরী',
];

function createParty(name, relation, share) {
  return {
    name: createField(name, 1),
    relation: createField(relation, 1),
    address: null,
    share: share ? createField(share, 2) : null,
  };
}

function createLand(saDagNumber, rsDagNumber, dagArea, transferredArea) {
  return {
    ...land,
    boundaries: null,
    dagArea: createField(dagArea, 2),
    transferredArea: createField(transferredArea, 2),
    dags: [
      { ...saDag, number: createField(saDagNumber, 2) },
      { ...rsDag, number: createField(rsDagNumber, 2) },
    ],
  };
}

/** Invented deeds. Only complete and uncertain describe the photos in sale-deed/; the others vary them. */
export const SAMPLE_TRANSCRIPTS = {
  complete,
  missing: {
    ...complete,
    hasSchedule: false,
    deedNumber: null,
    deedDate: null,
    consideration: null,
    statedTotalArea: null,
    recipients: [],
    donors: [{ ...donor, relation: null }],
    lands: [{ ...createEmptyLand(), mouza: land.mouza }],
    priorDeeds: [],
    clauses: [],
  },
  // The photo says ৯৫৬.
  uncertain: {
    ...complete,
    deedNumber: markUncertain(complete.deedNumber),
    lands: [
      {
        ...land,
        jlNo: markIllegible(land.jlNo),
        transferredArea: markUncertain(land.transferredArea),
        dags: [saDag, { ...rsDag, number: markUncertain(rsDag.number, '৯৫০') }],
      },
    ],
  },
  findings: {
    ...complete,
    consideration: createField('১২,৮০,০০০/- (বার লক্ষ ত্রিশ হাজার) টাকা', 1),
    statedSheetCount: createField('৫ (পাঁচ)', 3),
    attorney: createField('মোঃ জসিম উদ্দিন', 1),
    donors: [createParty('মোঃ হারুন অর রশিদ গং', 'পিতা: মৃত কফিল উদ্দিন মোড়ল')],
    lands: [
      {
        ...createLand('২১৭', '৫০৮', '২০ শতাংশ', '২৪ (আটাশ) শতাংশ'),
        khatians: [{ surveyLabel: 'আর.এস', number: createField('১', 2) }],
      },
    ],
  },
  manyParties: {
    ...complete,
    consideration: createField('২,৪৫,৭৫,০০০/- টাকা', 1),
    statedTotalArea: createField('১ একর ২৩ শতক ৭৫ অযুতাংশ', 2),
    donors: HEIR_NAMES.map((name) => createParty(name, 'পিতা: মরহুম হাজী মোহাম্মদ ইয়াকুব আলী চৌধুরী')),
    recipients: [
      createParty('মোঃ তৌহিদুল আলম', 'পিতা: মোঃ ছানাউল্লাহ বেপারী', '২/৩ অংশ'),
      createParty('মোছাঃ নাসরিন সুলতানা', 'স্বামী: মোঃ তৌহিদুল আলম', '১/৩ অংশ'),
    ],
    lands: [
      createLand('৩০১', '১১২০', '৪৬ শতাংশ', '২৩ শতাংশ'),
      createLand('৩০২', '১১২১', '৩৩ শতাংশ', '১৬৫০ অযুতাংশ'),
      createLand('৩০৫', '১১২৪', '০.৯১ একর', '০.৪৫ একর'),
      createLand('৩১০', '১১৩০/১', '১২ শতাংশ', 'সোয়া পাঁচ শতক'),
      createLand('৩১১', '১১৩২', '২৮ শতাংশ', '১৪ শতাংশ'),
      createLand('৩১৮', '১১৪০', '২০ শতাংশ', '২০ শতাংশ'),
    ],
  },
  saleAgreement: {
    ...complete,
    deedType: createField('বায়নাপত্র', 1),
    advancePayment: createField('৩,০০,০০০/- (তিন লক্ষ) টাকা', 2),
    statedTotalArea: null,
    lands: [{ ...createLand('১২৮', '২৬২', '৫২ শতাংশ', '০৬৫০ অযুতাংশ'), mouza: createField('শিমুলতলী', 2) }],
    clauses: [
      {
        quote: createField('আগামী ছয় মাসের মধ্যে বাকি টাকা লইয়া সাফ কবলা রেজিস্ট্রী করিয়া দিতে বাধ্য থাকিব।', 2),
        meaningBn: 'ছয় মাসের মধ্যে বাকি টাকা পেলে মালিক বিক্রির দলিল করে দেবেন।',
      },
    ],
  },
  regionalUnit: {
    ...complete,
    statedTotalArea: null,
    lands: [{ ...createLand('৭৭', '১৯৩', '৩৩ শতাংশ', '৫ কাঠা'), mouza: createField('চরকুমারিয়া', 2) }],
  },
  khatian: createEmptyTranscript('khatian', 3),
  notADeed: createEmptyTranscript('other', 3),
};
