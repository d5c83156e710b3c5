import { getAtPath, getFieldKind, getFieldName, listFields, mapFields, removePathIndexes } from '../fieldPaths.js';

const FIRST_PATH_INDEX = /\.\d+/; // the .0 of lands.0.dags.1.number

function canBeRepeated(field, fieldPath) {
  return Boolean(field?.boundingBox) && getFieldKind(fieldPath) !== 'area' && getFieldName(fieldPath) !== 'name';
}

function getSourceKey(field, fieldPath) {
  const { x, y, width, height } = field.boundingBox;
  // Two illegible numbers on one line have the same text and box, so only their indexes in the row tell them apart.
  const pathKey = field.text === '' ? fieldPath.replace(FIRST_PATH_INDEX, '') : removePathIndexes(fieldPath);
  return [pathKey, field.text, field.pageNumber, x, y, width, height].join('|');
}

/**
 * Returns fieldPath and the paths of the same field in other entries that have the same page and bounding box. A mouza or
 * khatian written once above a table is repeated in each row, and the user corrects it once. Areas and names are never
 * repeated.
 */
export function listRepetitionPaths(transcript, fieldPath) {
  const field = getAtPath(transcript, fieldPath);
  if (!canBeRepeated(field, fieldPath)) return [fieldPath];

  const sourceKey = getSourceKey(field, fieldPath);
  const selectRepetitionPath = (other, otherPath) =>
    other?.boundingBox && getSourceKey(other, otherPath) === sourceKey ? otherPath : null;
  return listFields(mapFields(transcript, selectRepetitionPath)).filter(Boolean);
}

/** Keeps the first of each set of described fields that are corrected together. */
export function removeRepetitions(fields) {
  const keys = fields.map((field) =>
    canBeRepeated(field, field.fieldPath) ? getSourceKey(field, field.fieldPath) : field.fieldPath,
  );
  return fields.filter((_, index) => keys.indexOf(keys[index]) === index);
}
