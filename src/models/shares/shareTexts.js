import { formatNumberInput, hasErrors, parseNumberFields, parseNumberInput } from '../numberInput.js';
import { formatShareSigns, parseShareSigns } from './shareSigns.js';
import {
  ANA_PER_WHOLE,
  convertShareToTil,
  convertTilToShare,
  MAX_VALUE_BY_SHARE_UNIT,
  SHARE_UNITS,
} from './shareUnits.js';

/**
 * One share in a form, written twice: a text for each of SHARE_UNITS, and its khatian signs. Editing one notation
 * fills in the other.
 * @typedef {{ ana: string, ganda: string, kada: string, kranti: string, til: string, signs: string }} ShareTexts
 */

const RULE_BY_SHARE_UNIT = Object.fromEntries(
  SHARE_UNITS.map((unit) => [unit, { maxValue: MAX_VALUE_BY_SHARE_UNIT[unit], isZeroAllowed: true, isInteger: true }]),
);

/** @returns {ShareTexts} */
export function createShareTexts(tilCount = 0) {
  const share = convertTilToShare(tilCount);
  const unitTexts = SHARE_UNITS.map((unit) => [unit, share[unit] > 0 ? formatNumberInput(share[unit]) : '']);
  return { ...Object.fromEntries(unitTexts), signs: formatShareSigns(tilCount) };
}

function parseUnitTexts(shareTexts) {
  const { values, errors } = parseNumberFields(shareTexts, RULE_BY_SHARE_UNIT);
  if (parseNumberInput(shareTexts.ana).value === ANA_PER_WHOLE) errors.ana = { code: 'whole_holding' };
  if (hasErrors(errors) || Object.keys(values).length === 0) return { tilCount: null, errors };

  const tilCount = convertShareToTil(values);
  return tilCount > 0 ? { tilCount, errors } : { tilCount: null, errors: { share: { code: 'zero_share' } } };
}

/** A blank unit counts as 0. tilCount is null when every text is blank, or when errors has an entry. */
export function parseShareTexts(shareTexts) {
  const { error } = parseShareSigns(shareTexts.signs);
  return error ? { tilCount: null, errors: { signs: error } } : parseUnitTexts(shareTexts);
}

/** Returns the texts after the user edits one of them. The edited text is kept exactly as typed. */
export function editShareTexts(shareTexts, name, text) {
  if (name === 'signs') return { ...createShareTexts(parseShareSigns(text).tilCount ?? 0), signs: text };
  const editedTexts = { ...shareTexts, [name]: text };
  return { ...editedTexts, signs: formatShareSigns(parseUnitTexts(editedTexts).tilCount ?? 0) };
}
