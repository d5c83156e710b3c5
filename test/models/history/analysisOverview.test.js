import { describeAnalysis } from '../../../src/i18n/describeAnalysis.js';
import { getAnalysisOverview } from '../../../src/models/history/analysisOverview.js';
import { createHistoryEntry } from '../../../src/models/history/historyEntry.js';
import { buildDoneAnalysis, buildDraft } from '../../support/recordBuilders.js';
import {
  createIllegibleField,
  createLand,
  createParty,
  createSurveyNumber,
  createTranscript,
  createUncertainField,
} from '../../support/transcriptBuilders.js';

const describeRow = (analysis) => describeAnalysis(createHistoryEntry(analysis), 3);
const describeDeedRow = (overrides) => describeRow(buildDoneAnalysis(createTranscript(overrides)));
const createLandWithDags = (...dags) => createLand({ dags: dags.map((dag) => createSurveyNumber(...dag)) });

test('a deed is listed by its latest dag, its mouza, its type and its area', () => {
  expect(describeDeedRow()).toEqual({ title: 'দাগ ২৬২, শিমুলতলী', subtitle: 'সাফ কবলা · ৬.৫০০ শতাংশ', badge: null });
});

test.each([
  ['হাল before সাবেক', [createLandWithDags(['হাল', '৯০'], ['সাবেক', '৪০'])], 'দাগ ৯০, শিমুলতলী'],
  ['two plots', [createLandWithDags(['', '৪০'], ['', '৪১'])], 'দাগ ৪০ ও অন্যান্য, শিমুলতলী'],
  ['an uncertain dag', [createLandWithDags(['', createUncertainField('৪০')])], 'দাগ ৪০ (অস্পষ্ট), শিমুলতলী'],
  ['an illegible dag', [createLandWithDags(['', createIllegibleField()])], 'শিমুলতলী'],
  ['an uncertain mouza', [createLand({ mouza: createUncertainField('বকুলটেক') })], 'দাগ ২৬২, বকুলটেক (অস্পষ্ট)'],
  ['a first row without a dag', [createLand({ mouza: 'বকুলটেক', dags: [] }), createLand()], 'দাগ ২৬২, শিমুলতলী'],
  ['no rows', [], 'জমির দলিল'],
])('titles a deed with %s', (_, lands, expectedTitle) => {
  expect(describeDeedRow({ lands }).title).toBe(expectedTitle);
});

test.each([
  ['an uncertain type', { deedType: createUncertainField('হেবা') }, 'হেবা (অস্পষ্ট) · ৬.৫০০ শতাংশ'],
  ['rows that contradict its total', { statedTotalArea: '৯ শতাংশ' }, 'সাফ কবলা · ৬.৫০০ শতাংশ (অস্পষ্ট)'],
  ['only a stated total', { statedTotalArea: '৯ শতাংশ', lands: [] }, 'সাফ কবলা · ৯.০০০ শতাংশ'],
  ['an area in katha', { lands: [createLand({ transferredArea: '৫ কাঠা' })] }, 'সাফ কবলা · প্রায় ৮.২৬৪ শতাংশ'],
  ['rows that go to different parties', { deedType: 'বণ্টননামা' }, 'বণ্টননামা'],
])('subtitles a deed with %s', (_, overrides, expectedSubtitle) => {
  expect(describeDeedRow(overrides).subtitle).toBe(expectedSubtitle);
});

test('an uncertain name gives the row a badge', () => {
  const { badge } = describeDeedRow({ donors: [createParty(createUncertainField('করিম'))] });

  expect(badge).toEqual({ label: 'মিলিয়ে নিন', tone: 'warning' });
});

test("the user's title replaces the automatic one", () => {
  expect(describeRow(buildDoneAnalysis(createTranscript(), { title: 'Plot 7' })).title).toBe('Plot 7');
});

test('a khatian is listed as one', () => {
  expect(describeDeedRow({ documentKind: 'khatian' })).toEqual({
    title: 'খতিয়ান',
    subtitle: 'এটি দলিল মনে হচ্ছে না',
    badge: null,
  });
});

test('a draft is listed with its page count', () => {
  expect(describeRow(buildDraft({ pageCount: 3 }))).toEqual({
    title: 'নতুন দলিল',
    subtitle: '৩ পাতা · এখনো পড়া হয়নি',
    badge: { label: 'খসড়া', tone: 'warning' },
  });
});

test('a failed analysis is listed with its cause', () => {
  expect(describeRow(buildDraft({ status: 'failed', errorCode: 'invalid_response' }))).toMatchObject({
    subtitle: 'বুঝতে পারা যায়নি',
    badge: { label: 'ব্যর্থ', tone: 'error' },
  });
});

test('the overview does not grow with the schedule', () => {
  const lands = Array.from({ length: 50 }, (_, index) => createLandWithDags(['আর.এস', String(index + 100)]));

  const overview = getAnalysisOverview(buildDoneAnalysis(createTranscript({ lands })));

  expect(JSON.stringify(overview).length).toBeLessThan(400);
});
