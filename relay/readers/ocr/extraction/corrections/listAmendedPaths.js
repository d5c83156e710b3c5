import { mapFields } from '../../../../../src/models/deed/fieldPaths.js';
import { includesTag, joinText } from '../tokens/token.js';
import { listWordKeys } from '../vocabulary/matchVocabulary.js';
import { CORRECTING_TAGS, RELATION_TAGS } from '../vocabulary/tagGroups.js';
import { listReplacements } from './listReplacements.js';

const AMENDING_VERB_KEYS = listWordKeys('হইবে, হবে');

/** "কোন ভুল থাকিলে" only supposes an error. */
const INDEFINITE_KEYS = listWordKeys('কোন, কোনো');

/** The first rule of which a note has a tag gives the fields that the note is about. */
const SUBJECT_RULES = [
  { tags: ['quantity', 'area'], pathPattern: /\.transferredArea$/ }, // lands.0.transferredArea
  { tags: ['dag'], pathPattern: /\.dags\./ }, // lands.0.dags.0.number
  { tags: ['khatian'], pathPattern: /\.khatians\./ }, // lands.0.khatians.0.number
  { tags: ['mouza'], pathPattern: /\.mouza$/ }, // lands.0.mouza
  { tags: ['price'], pathPattern: /^consideration$/ }, // consideration
  { tags: RELATION_TAGS, pathPattern: /\.relation$/ }, // donors.0.relation
  { tags: ['nameLabel'], pathPattern: /\.name$/ }, // donors.0.name
];

function isAmendment(note) {
  const hasAmendingWord =
    includesTag(note, ...CORRECTING_TAGS) || note.some(({ key }) => AMENDING_VERB_KEYS.includes(key));
  const isSupposition = note.some(({ key }) => INDEFINITE_KEYS.includes(key));
  return hasAmendingWord && !isSupposition && listReplacements(note).length === 0;
}

/**
 * "দাগ নং ৯৬৫ হইবে" does not say which value it replaces. Returns the path of every field of the kind that such a note
 * names, unless the note quotes one of them.
 */
export function listAmendedPaths(notes, transcript) {
  const entries = [];
  mapFields(transcript, (field, fieldPath) => entries.push({ field, fieldPath }));
  return notes.filter(isAmendment).flatMap((note) => {
    const rule = SUBJECT_RULES.find(({ tags }) => includesTag(note, ...tags));
    const subjects = entries.filter(({ field, fieldPath }) => field !== null && rule?.pathPattern.test(fieldPath));
    const isQuoted = subjects.some(({ field }) => ` ${joinText(note)} `.includes(` ${field.text} `));
    return isQuoted ? [] : subjects.map(({ fieldPath }) => fieldPath);
  });
}
