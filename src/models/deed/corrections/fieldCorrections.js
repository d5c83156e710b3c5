import { getAtPath, getFieldName, getParentPath, REQUIRED_FIELD_NAMES, setAtPath } from '../fieldPaths.js';
import { listRepetitionPaths } from './repetitions.js';
import { validateFieldText } from './validateFieldText.js';

/** The labels that the user can give a dag or khatian. An empty label names no survey. */
export const SURVEY_LABEL_CHOICES = ['সি.এস', 'এস.এ', 'আর.এস', 'বি.এস', 'সিটি', 'নামজারি', 'সাবেক', 'হাল'];

function setAtPaths(transcript, paths, value) {
  let changedTranscript = transcript;
  for (const path of paths) changedTranscript = setAtPath(changedTranscript, path, value);
  return changedTranscript;
}

/** Returns a user_confirmed field. It keeps the page and the bounding box of previousField, if any. */
export function createConfirmedField(fieldPath, text, previousField) {
  const errorCode = validateFieldText(fieldPath, text);
  if (errorCode) throw new RangeError(`text for fieldPath ${fieldPath} fails validation with ${errorCode}`);
  return {
    text: text.trim(),
    pageNumber: previousField?.pageNumber ?? null,
    extractionStatus: 'user_confirmed',
    boundingBox: previousField?.boundingBox ?? null,
  };
}

/** Confirms a field (text is unchanged), corrects it, or fills in a missing one. text must pass validateFieldText. */
export function correctField(transcript, fieldPath, text) {
  const field = createConfirmedField(fieldPath, text, getAtPath(transcript, fieldPath));
  return setAtPaths(transcript, listRepetitionPaths(transcript, fieldPath), field);
}

/** False for an absent field, and for a name, number or quote, which go only with their entry. */
export function canClearField(transcript, fieldPath) {
  return Boolean(getAtPath(transcript, fieldPath)) && !REQUIRED_FIELD_NAMES.includes(getFieldName(fieldPath));
}

/** Removes a value that the reader reported and the deed does not hold. */
export function clearField(transcript, fieldPath) {
  if (!canClearField(transcript, fieldPath)) throw new RangeError(`fieldPath ${fieldPath} is absent or required`);
  return setAtPath(transcript, fieldPath, null);
}

/** Returns the survey label of a dag's or khatian's number, or null for any other field. */
export function getSurveyLabel(transcript, fieldPath) {
  return getFieldName(fieldPath) === 'number' ? getAtPath(transcript, getParentPath(fieldPath)).surveyLabel : null;
}

/** Relabels a dag or khatian and its repetitions. numberFieldPath is like 'lands.0.dags.1.number'. */
export function setSurveyLabel(transcript, numberFieldPath, surveyLabel) {
  const previousLabel = getSurveyLabel(transcript, numberFieldPath);
  const labelPaths = listRepetitionPaths(transcript, numberFieldPath)
    .filter((path) => getSurveyLabel(transcript, path) === previousLabel)
    .map((path) => `${getParentPath(path)}.surveyLabel`);
  return setAtPaths(transcript, labelPaths, surveyLabel);
}
