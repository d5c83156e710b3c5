import { getAtPath, getFieldName, getParentPath, setAtPath } from '../fieldPaths.js';
import { createEmptyLand } from '../transcriptSchema.js';
import { canClearField, clearField, createConfirmedField } from './fieldCorrections.js';

const EDITABLE_LIST_NAMES = ['donors', 'recipients', 'lands', 'dags', 'khatians'];

/** Returns a list's entries, each with the originalIndex by which its original reading is found after it moves. */
function getIndexedEntries(transcript, listPath) {
  const entries = getAtPath(transcript, listPath);
  if (!entries || !EDITABLE_LIST_NAMES.includes(getFieldName(listPath))) {
    throw new RangeError(`listPath ${listPath} is not a list of parties, lands, dags or khatians`);
  }
  return entries.map((entry, index) =>
    entry.originalIndex === undefined ? { ...entry, originalIndex: index } : entry,
  );
}

function appendEntry(transcript, listPath, entry) {
  return setAtPath(transcript, listPath, [
    ...getIndexedEntries(transcript, listPath),
    { ...entry, originalIndex: null },
  ]);
}

/** @param {'donors' | 'recipients'} listPath */
export function addParty(transcript, listPath, name) {
  const party = { name: createConfirmedField('name', name), relation: null, address: null, share: null };
  return appendEntry(transcript, listPath, party);
}

/** Adds a dag or a khatian. listPath is like 'lands.0.dags'. */
export function addSurveyNumber(transcript, listPath, surveyLabel, number) {
  return appendEntry(transcript, listPath, { surveyLabel, number: createConfirmedField('number', number) });
}

export function addLand(transcript) {
  return appendEntry(transcript, 'lands', createEmptyLand());
}

/** Removes a party, row, dag or khatian. entryPath is like 'donors.1' or 'lands.0.dags.1'. */
export function removeEntry(transcript, entryPath) {
  if (!getAtPath(transcript, entryPath)) throw new RangeError(`entryPath ${entryPath} does not exist in transcript`);
  const listPath = getParentPath(entryPath);
  const entries = getIndexedEntries(transcript, listPath).filter((_, index) => `${listPath}.${index}` !== entryPath);
  return setAtPath(transcript, listPath, entries);
}

/** Removes a value that the deed does not hold. A name or a number takes its party, dag or khatian with it. */
export function removeField(transcript, fieldPath) {
  return canClearField(transcript, fieldPath)
    ? clearField(transcript, fieldPath)
    : removeEntry(transcript, getParentPath(fieldPath));
}
