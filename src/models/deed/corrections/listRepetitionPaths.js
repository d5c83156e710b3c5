import { getAtPath, getFieldKind, listFields, mapFields } from '../fieldPaths.js';

const PATH_INDEX = /\d+/g; // the 0 of lands.0.mouza

function getSourceKey(field, fieldPath) {
  const { x, y, width, height } = field.boundingBox;
  return [fieldPath.replace(PATH_INDEX, ''), field.text, field.pageNumber, x, y, width, height].join('|');
}

/**
 * Returns fieldPath and the paths of the same field in other entries that were read from the same spot. A mouza or
 * khatian written once above a table is repeated in each row, and the user corrects it once. Areas are never repeated.
 */
export function listRepetitionPaths(transcript, fieldPath) {
  const field = getAtPath(transcript, fieldPath);
  if (!field?.boundingBox || getFieldKind(fieldPath) === 'area') return [fieldPath];

  const sourceKey = getSourceKey(field, fieldPath);
  const selectRepetitionPath = (other, otherPath) =>
    other?.boundingBox && getSourceKey(other, otherPath) === sourceKey ? otherPath : null;
  return listFields(mapFields(transcript, selectRepetitionPath)).filter(Boolean);
}
