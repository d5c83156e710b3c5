import { getAtPath, setAtPath } from '../fieldPaths.js';
import { getSurveyLabel, setSurveyLabel } from './fieldCorrections.js';
import { listRepetitionPaths } from './repetitions.js';

/** Returns the path that a field had before entries were added or removed, or null inside an added entry. */
function findOriginalPath(transcript, fieldPath) {
  const originalKeys = [];
  let node = transcript;
  for (const key of fieldPath.split('.')) {
    node = node?.[key];
    if (node === undefined || node?.originalIndex === null) return null;
    originalKeys.push(node?.originalIndex ?? key);
  }
  return originalKeys.join('.');
}

function getReading(transcript, fieldPath) {
  return { field: getAtPath(transcript, fieldPath), surveyLabel: getSurveyLabel(transcript, fieldPath) };
}

/** Compares two transcripts, or parts of them, whatever their key order and originalIndex values. */
function isSameContent(left, right) {
  if (left === null || right === null || typeof left !== 'object' || typeof right !== 'object') return left === right;
  const keys = new Set([...Object.keys(left), ...Object.keys(right)]);
  return [...keys].every((key) => key === 'originalIndex' || isSameContent(left[key], right[key]));
}

/**
 * Returns what the reader reported for a field of the corrected transcript, or null for an entry that the user added.
 * @returns {{ field: object | null, surveyLabel: string | null } | null} field is null where the reader found nothing.
 */
export function getOriginalReading(transcript, originalTranscript, fieldPath) {
  const originalPath = findOriginalPath(transcript, fieldPath);
  return originalPath === null ? null : getReading(originalTranscript, originalPath);
}

export function canRestoreField(transcript, originalTranscript, fieldPath) {
  const originalReading = getOriginalReading(transcript, originalTranscript, fieldPath);
  return originalReading !== null && !isSameContent(originalReading, getReading(transcript, fieldPath));
}

/** Restores the original text and status of a field and of its repetitions, and a number's survey label. */
export function restoreField(transcript, originalTranscript, fieldPath) {
  let restoredTranscript = transcript;
  for (const path of listRepetitionPaths(transcript, fieldPath)) {
    const reading = getOriginalReading(transcript, originalTranscript, path);
    if (reading === null) throw new RangeError(`fieldPath ${path} has no original reading`);
    const { field, surveyLabel } = reading;
    restoredTranscript = setAtPath(restoredTranscript, path, field);
    if (surveyLabel !== null) restoredTranscript = setSurveyLabel(restoredTranscript, path, surveyLabel);
  }
  return restoredTranscript;
}

/** True when rebuilding from originalTranscript, which restores the whole deed, would discard the user's work. */
export function hasCorrections(transcript, originalTranscript) {
  return !isSameContent(transcript, originalTranscript);
}
