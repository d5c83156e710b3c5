import { SAMPLE_TRANSCRIPTS } from '../../../dev/samples/sampleTranscripts.js';
import { createHistoryEntry } from '../../../src/models/history/historyEntry.js';
import { searchEntries } from '../../../src/models/history/historySearch.js';
import { buildCalcRecord, buildDoneAnalysis } from '../../support/recordBuilders.js';

const DEED_ENTRY = createHistoryEntry(buildDoneAnalysis(SAMPLE_TRANSCRIPTS.complete));

const createLabelledEntry = (label) => createHistoryEntry(buildCalcRecord({ label }));
const isFound = (entry, query) => searchEntries([entry], { filter: 'all', query }).length === 1;

test.each([
  ['a dag in Latin digits', '956'],
  ['a dag in Bangla digits', '৯৫৬'],
  ['a dag with its label', 'দাগ নং ৯৫৬'],
  ['a khatian', '৩২৭'],
  ['its displayed title', 'দাগ ৯৫৬, বকুলটেক'],
  ['a donor', 'হারুন'],
  ['a recipient, with spaces around the name', ' তৌহিদুল  আলম '],
])('finds a deed by %s', (_description, query) => {
  expect(isFound(DEED_ENTRY, query)).toBe(true);
});

test('does not find a deed by a dag that it lacks', () => {
  expect(isFound(DEED_ENTRY, 'দাগ ২৬২')).toBe(false);
});

test.each([
  ['262', 'দাগ ২৬২'],
  ['২৬২', 'Dag 262'],
  ['DAG', 'Dag 262'],
  ['বা\u09dcি', 'বা\u09a1\u09bcি'],
  ['বা\u09a1\u09bcি', 'বা\u09dcি'],
  ['(', 'ভিটা (উত্তর)'],
])('the query %s finds the label %s', (query, label) => {
  expect(isFound(createLabelledEntry(label), query)).toBe(true);
});

test('treats .* as plain text', () => {
  expect(isFound(createLabelledEntry('উত্তর ভিটা'), '.*')).toBe(false);
});

test('a filter keeps only its kind', () => {
  const entries = [DEED_ENTRY, createLabelledEntry('বিলের জমি')];

  expect(searchEntries(entries, { filter: 'convert', query: '' })).toMatchObject([{ title: 'বিলের জমি' }]);
});
