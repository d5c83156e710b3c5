import { DEFAULT_UNIT_STANDARDS } from '../../areaUnits.js';
import { describeField } from '../describeField.js';
import { tokenizeAmount } from '../parsing/tokenizeAmount.js';
import { removePersonalData } from '../removePersonalData.js';
import { sanitizeText } from '../sanitizeTranscript.js';

const MAX_FIELD_TEXT_LENGTH = 2000;
const AMBIGUOUS_AREA_DOUBT_CODES = ['acre_figure', 'share_or_area', 'several_amounts'];

function getAreaErrorCode({ text, doubtCode }) {
  if (AMBIGUOUS_AREA_DOUBT_CODES.includes(doubtCode)) return 'area_ambiguous';
  const tokenTypes = tokenizeAmount(text).map((token) => token.type);
  const isBareNumber = tokenTypes.includes('digits') && !tokenTypes.includes('unit') && !tokenTypes.includes('unknown');
  return isBareNumber ? 'area_unit_missing' : 'area_invalid';
}

/**
 * Checks text that the user typed for a field, or is about to confirm. Only the last part of fieldPath matters, so
 * 'name' and 'number' serve for an entry that does not exist yet.
 * @returns {null | 'text_required' | 'text_too_long' | 'personal_data' | 'identifier_invalid' | 'area_invalid' |
 *   'area_unit_missing' | 'area_ambiguous' | 'money_invalid' | 'date_invalid' | 'count_invalid'}
 */
export function validateFieldText(fieldPath, typedText) {
  const text = typedText.trim();
  if (text.length > MAX_FIELD_TEXT_LENGTH) return 'text_too_long';
  if (removePersonalData(text) !== text) return 'personal_data';
  if (sanitizeText(text) === '') return 'text_required';

  const field = describeField({ text, extractionStatus: 'user_confirmed' }, fieldPath, DEFAULT_UNIT_STANDARDS);
  // Digits and words can differ in the deed itself. The finding reports that.
  if (field.doubtCode === null || field.doubtCode === 'words_mismatch') return null;
  return field.kind === 'area' ? getAreaErrorCode(field) : `${field.kind}_invalid`;
}
