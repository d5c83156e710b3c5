import { findGlossaryEntries } from '../glossary/findGlossaryEntries.js';
import { getGlossaryEntry } from '../glossary/glossary.js';
import { getFieldName, listFields } from './fieldPaths.js';

/** Fields that hold only technical words, so that a homonym such as পাখি or চালা has its technical meaning. */
const TECHNICAL_FIELD_NAMES = ['landClass', 'share', 'dagArea', 'transferredArea', 'statedTotalArea'];
const PROSE_FIELD_NAMES = ['deedType', 'deedDate', 'consideration', 'advancePayment', 'quote'];

/** Fields that hold names, in which only these labels count: মং and খাস are also parts of names and places. */
const NAME_FIELD_NAMES = ['name', 'relation', 'address', 'attorney'];
const NAME_LABEL_TERMS = ['পিং', 'জওজে', 'মরহুম', 'সাং', 'গং', 'নাবালক'];

/** A term that a reader explains and the glossary lacks is taken to be rare. */
const READER_TERM_DIFFICULTY = 3;

function findInFields(fields, fieldNames, options) {
  const texts = fields.filter((field) => fieldNames.includes(getFieldName(field.fieldPath))).map((field) => field.text);
  return [...new Set(texts)].flatMap((text) => findGlossaryEntries(text, options));
}

function findTranscriptEntries(deed) {
  const fields = listFields(deed).filter((field) => field.text !== '');
  const surveyLabels = deed.lands.flatMap((land) => [...land.dags, ...land.khatians]).map((entry) => entry.surveyLabel);
  return [
    ...findInFields(fields, TECHNICAL_FIELD_NAMES, { shouldIncludeHomonyms: true }),
    ...findInFields(fields, NAME_FIELD_NAMES).filter((entry) => NAME_LABEL_TERMS.includes(entry.term)),
    ...findInFields(fields, PROSE_FIELD_NAMES),
    ...[...new Set(surveyLabels)].flatMap((surveyLabel) => findGlossaryEntries(surveyLabel)),
  ];
}

/**
 * Returns the difficult words of a described deed and its summary, hardest first. Where the reader explains a term
 * that the glossary has, the glossary's meaning is used, so that a term has one meaning throughout the app.
 */
export function listDeedTerms(deed, summarySegments) {
  const entries = [
    ...summarySegments.filter((segment) => segment.term !== null).map((segment) => getGlossaryEntry(segment.term)),
    ...findTranscriptEntries(deed),
    ...deed.terms.map((term) => getGlossaryEntry(term.term) ?? { ...term, difficulty: READER_TERM_DIFFICULTY }),
  ];
  return [...new Map(entries.map((entry) => [entry.term, entry])).values()]
    .sort((left, right) => right.difficulty - left.difficulty)
    .map(({ term, meaningBn }) => ({ term, meaningBn }));
}
