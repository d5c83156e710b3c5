import { createEmptyLand, createEmptyTranscript } from '../../src/models/deed/transcriptSchema.js';

export function createField(text, extractionStatus = 'clear') {
  return { text, pageNumber: 1, extractionStatus, boundingBox: { x: 0.1, y: 0.4, width: 0.3, height: 0.03 } };
}

export function createUncertainField(text) {
  return createField(text, 'uncertain');
}

export function createIllegibleField() {
  return createField('', 'illegible');
}

/** In every builder below, a string given for a field stands for a clear field with that text. */
function convertToField(value) {
  return typeof value === 'string' ? createField(value) : value;
}

function convertToFields(values) {
  return Object.fromEntries(Object.entries(values).map(([key, value]) => [key, convertToField(value)]));
}

export function createParty(name, overrides = {}) {
  return convertToFields({ name, relation: null, address: null, share: null, ...overrides });
}

export function createSurveyNumber(surveyLabel, number) {
  return { surveyLabel, number: convertToField(number) };
}

/** 6.5 of the 52 decimals in SA dag 128, now RS dag 262, of RS khatian 465 in শিমুলতলী. */
export function createLand(overrides = {}) {
  return convertToFields({
    ...createEmptyLand(),
    mouza: 'শিমুলতলী',
    dagArea: '৫২ শতাংশ',
    transferredArea: '০৬৫০ অযুতাংশ',
    dags: [createSurveyNumber('এস.এ', '১২৮'), createSurveyNumber('আর.এস', '২৬২')],
    khatians: [createSurveyNumber('আর.এস', '৪৬৫')],
    ...overrides,
  });
}

/** An invented, consistent sale with no findings: মোঃ হাশেম আলী sells the land of createLand to রোকেয়া বেগম. */
export function createTranscript({ documentKind = 'deed', ...overrides } = {}) {
  return {
    ...createEmptyTranscript(documentKind, 3),
    ...convertToFields({
      hasSchedule: true,
      deedType: 'সাফ কবলা',
      deedNumber: '৪৫২১',
      deedDate: '১৪/০৩/২০১৯',
      consideration: '১২,৫০,০০০/- (বারো লক্ষ পঞ্চাশ হাজার) টাকা',
      donors: [createParty('মোঃ হাশেম আলী', { relation: 'পিতা: মৃত কাশেম আলী' })],
      recipients: [createParty('রোকেয়া বেগম', { relation: 'স্বামী: আনোয়ার হোসেন' })],
      lands: [createLand()],
      ...overrides,
    }),
  };
}
