import { createEmptyLand, createEmptyTranscript } from '../../../src/models/deed/transcriptSchema.js';

export function createField(text, overrides = {}) {
  return { text, pageNumber: 1, extractionStatus: 'clear', boundingBox: null, ...overrides };
}

function createParty(name, relation) {
  return { name: createField(name), relation: createField(relation), address: null, share: null };
}

/** An invented sale of 6 decimals in dag 262. */
export function createSampleTranscript(overrides = {}) {
  return {
    ...createEmptyTranscript('deed', 1),
    hasSchedule: true,
    deedType: createField('সাফ কবলা'),
    deedNumber: createField('২৩৪৮'),
    deedDate: createField('০৯/০২/২০১৩'),
    consideration: createField('৬,০০,০০০/- (ছয় লক্ষ) টাকা'),
    donors: [createParty('মোঃ করিম মিয়া', 'পিতা: মৃত কাশেম আলী')],
    recipients: [createParty('সালমা বেগম', 'স্বামী: রফিকুল ইসলাম')],
    lands: [
      {
        ...createEmptyLand(),
        mouza: createField('শিমুলিয়া'),
        transferredArea: createField('০৬ (ছয়) শতাংশ'),
        dags: [{ surveyLabel: 'আর.এস', number: createField('২৬২') }],
        khatians: [{ surveyLabel: 'আর.এস', number: createField('১১৭') }],
      },
    ],
    ...overrides,
  };
}
