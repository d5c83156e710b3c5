import { removeRepetitions } from './corrections/repetitions.js';
import { getFieldName } from './fieldPaths.js';

/** A misreading of these changes neither who owns the land, nor which land, nor how much. */
const MINOR_FIELD_NAMES = ['registryOffice', 'address', 'district', 'upazila', 'boundaries', 'quote'];

export function isMinorField({ fieldPath }) {
  return fieldPath.startsWith('priorDeeds.') || MINOR_FIELD_NAMES.includes(getFieldName(fieldPath));
}

/** Returns the uncertain fields of a described deed that a buyer must check. A repeated value is listed once. */
export function listFieldsToReview(deed) {
  return removeRepetitions(deed.uncertainFields.filter((field) => !isMinorField(field)));
}
