import { createEmptyTranscript } from '../../src/models/deed/transcriptSchema.js';
import { createField } from './sampleFields.js';

/** What the photos in sale-deed/ say, and where. */
export const SALE_DEED_TRANSCRIPT = {
  ...createEmptyTranscript('deed', 3),
  hasSchedule: true,
  deedType: createField('সাফ কবলা', 1, [0.465, 0.243, 0.092, 0.015]),
  deedNumber: createField('৪৭৩৬', 1, [0.7, 0.22, 0.01, 0.006]),
  deedDate: createField('১২/০৬/২০২৩', 2, [0.565, 0.546, 0.079, 0.012]),
  registryOffice: createField('সাব-রেজিস্ট্রী অফিস, কাপাসিয়া, গাজীপুর', 1, [0.405, 0.27, 0.231, 0.021]),
  consideration: createField('১২,৮০,০০০/- (বার লক্ষ আশি হাজার) টাকা', 1, [0.543, 0.413, 0.246, 0.021]),
  statedTotalArea: createField('০৮ (আট) শতাংশ', 2, [0.527, 0.747, 0.099, 0.012]),
  statedSheetCount: createField('৩ (তিন)', 3, [0.35, 0.474, 0.077, 0.013]),
  donors: [
    {
      name: createField('মোঃ হারুন অর রশিদ', 1, [0.333, 0.663, 0.115, 0.015]),
      relation: createField('পিতা: মৃত কফিল উদ্দিন মোড়ল', 1, [0.331, 0.687, 0.135, 0.017]),
      address: createField('জারুলচালা, কাপাসিয়া, গাজীপুর', 1, [0.326, 0.785, 0.307, 0.023]),
      share: null,
    },
  ],
  recipients: [
    {
      name: createField('মোঃ তৌহিদুল আলম', 1, [0.349, 0.463, 0.112, 0.016]),
      relation: createField('পিতা: মোঃ ছানাউল্লাহ বেপারী', 1, [0.347, 0.488, 0.123, 0.014]),
      address: createField('নয়নদিঘী, মনোহরদী, নরসিংদী', 1, [0.341, 0.585, 0.295, 0.021]),
      share: null,
    },
  ],
  lands: [
    {
      district: createField('গাজীপুর', 2, [0.405, 0.567, 0.051, 0.015]),
      upazila: createField('কাপাসিয়া', 2, [0.52, 0.57, 0.056, 0.014]),
      mouza: createField('বকুলটেক', 2, [0.622, 0.574, 0.058, 0.015]),
      jlNo: createField('৮৩', 2, [0.755, 0.581, 0.025, 0.008]),
      landClass: createField('চালা', 2, [0.501, 0.636, 0.023, 0.008]),
      dagArea: createField('৪৬ শতাংশ', 2, [0.559, 0.638, 0.061, 0.009]),
      transferredArea: createField('০৮ শতাংশ', 2, [0.696, 0.642, 0.06, 0.009]),
      boundaries: createField(
        'উত্তরে: ইউনিয়ন পরিষদের কাঁচা রাস্তা; দক্ষিণে: দাতার অবশিষ্ট জমি; পূর্বে: মোতালেব সিকদার গং; পশ্চিমে: নিরঞ্জন বণিকের কাঁঠাল বাগান',
        2,
        [0.218, 0.688, 0.503, 0.047],
      ),
      allottee: null,
      dags: [
        { surveyLabel: 'এস.এ', number: createField('৪১৯', 2, [0.344, 0.632, 0.025, 0.008]) },
        { surveyLabel: 'আর.এস', number: createField('৯৫৬', 2, [0.429, 0.635, 0.028, 0.008]) },
      ],
      khatians: [
        { surveyLabel: 'এস.এ', number: createField('১৫৪', 2, [0.277, 0.619, 0.025, 0.008]) },
        { surveyLabel: 'আর.এস', number: createField('৩২৭', 2, [0.282, 0.641, 0.026, 0.008]) },
      ],
    },
  ],
  priorDeeds: [
    {
      deedNumber: createField('৬১০৫', 2, [0.288, 0.248, 0.036, 0.009]),
      deedDate: createField('১৪/১১/১৯৮৮', 2, [0.741, 0.241, 0.078, 0.013]),
    },
    {
      deedNumber: createField('২২৮৯', 2, [0.496, 0.278, 0.033, 0.009]),
      deedDate: createField('২২/০৩/২০০৪', 2, [0.337, 0.271, 0.08, 0.013]),
    },
  ],
  clauses: [
    {
      quote: createField('সমুদয় টাকা বুঝিয়া পাইয়া অদ্যই সরেজমিনে দখল ছাড়িয়া দিলাম।', 2, [0.229, 0.321, 0.602, 0.022]),
      meaningBn: 'বিক্রেতা বলছেন, তিনি পুরো দাম পেয়েছেন এবং জমির দখল ছেড়ে দিয়েছেন।',
    },
    {
      quote: createField(
        'আপনি নিজ নামে নামজারী করাইয়া দান, হেবা, বন্ধক, বিক্রয়ের ক্ষমতাসহ ওয়ারিশক্রমে ভোগ করিবেন',
        2,
        [0.228, 0.332, 0.601, 0.035],
      ),
      meaningBn: 'ক্রেতা জমিটি নিজের নামে রেকর্ড করাতে পারবেন, পরে বিক্রি বা দানও করতে পারবেন।',
    },
    {
      quote: createField('উত্তরের রাস্তায় উঠিবার অধিকার এই বিক্রয়ের অন্তর্ভুক্ত রহিল।', 2, [0.226, 0.396, 0.6, 0.026]),
      meaningBn: 'উত্তরের রাস্তায় যাতায়াতের অধিকারও ক্রেতা পাবেন।',
    },
    {
      quote: createField('গ্রহীতার যাবতীয় ক্ষতি আমি নিজ হইতে পূরণ করিব।', 3, [0.394, 0.728, 0.29, 0.018]),
      meaningBn: 'দলিলের কোনো কথা মিথ্যা হলে বিক্রেতা ক্ষতিপূরণ দেবেন।',
    },
  ],
};
