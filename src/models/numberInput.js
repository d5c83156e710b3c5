import { formatNumber, SIGNIFICANT_DIGIT_COUNT } from './numerals.js';
import { normalizeText } from './textNormalization.js';

const MAX_INPUT_VALUE = 1_000_000;
// Keeps the product of any inputs far from floating-point underflow.
const MAX_FRACTION_DIGIT_COUNT = 20;

const LEADING_MINUS = /^[-−–]/; // the - of -5
const NUMBER_CHARACTERS = /^[\d.,]+$/; // 1,200.5
const LAKH_GROUPED_NUMBER = /^[1-9]\d?(,\d{2})*,\d{3}(\.\d*)?$/; // 12,50,000.5
const THOUSAND_GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/; // 1,250,000.5

/**
 * @typedef {{ code: string, minValue?: number, maxValue?: number }} InputError
 * @typedef {{ maxValue?: number, isZeroAllowed?: boolean, isInteger?: boolean }} InputRule
 */

function findSyntaxErrorCode(latinText) {
  if (LEADING_MINUS.test(latinText)) return 'negative';
  if (!NUMBER_CHARACTERS.test(latinText)) return 'invalid_character';

  const [, fractionDigits = '', ...extraParts] = latinText.split('.');
  if (extraParts.length > 0) return 'multiple_points';
  // Any other comma may be a decimal comma, and reading 12,5 as 125 would give ten times the land.
  const isGrouped = LAKH_GROUPED_NUMBER.test(latinText) || THOUSAND_GROUPED_NUMBER.test(latinText);
  if (latinText.includes(',') && !isGrouped) return 'misplaced_comma';
  return fractionDigits.length > MAX_FRACTION_DIGIT_COUNT ? 'too_many_digits' : null;
}

function findRangeError(value, { maxValue = MAX_INPUT_VALUE, isZeroAllowed = false, isInteger = false }) {
  if (value === 0 && !isZeroAllowed) return { code: 'zero' };
  if (isInteger && !Number.isInteger(value)) return { code: 'not_integer' };
  return value > maxValue ? { code: 'too_large', maxValue } : null;
}

/**
 * Parses a number typed in Bangla or Latin digits. Blank text, or a point alone, has neither a value nor an error.
 * @param {InputRule} rule
 * @returns {{ value: number | null, error: InputError | null }}
 */
export function parseNumberInput(text, rule = {}) {
  const latinText = normalizeText(text);
  if (latinText === '' || latinText === '.') return { value: null, error: null };

  const syntaxErrorCode = findSyntaxErrorCode(latinText);
  if (syntaxErrorCode) return { value: null, error: { code: syntaxErrorCode } };

  const value = Number(latinText.replaceAll(',', ''));
  const error = findRangeError(value, rule);
  return { value: error ? null : value, error };
}

/** Parses each text that ruleByName names. values holds only the valid fields, and errors only the invalid ones. */
export function parseNumberFields(textByName, ruleByName) {
  const values = {};
  const errors = {};
  for (const [name, rule] of Object.entries(ruleByName)) {
    const { value, error } = parseNumberInput(textByName[name], rule);
    if (value !== null) values[name] = value;
    if (error) errors[name] = error;
  }
  return { values, errors };
}

export function hasErrors(errors) {
  return Object.keys(errors).length > 0;
}

/** Formats a typed value with all of its digits, as text that parseNumberInput accepts. undefined gives blank text. */
export function formatNumberInput(value) {
  if (value === undefined) return '';
  const exponent = Number(value.toExponential().split('e')[1]);
  return formatNumber(value, Math.max(0, SIGNIFICANT_DIGIT_COUNT - 1 - exponent), { shouldTrimZeros: true });
}

/** The inverse of parseNumberFields: returns the text of each named field. */
export function formatNumberFields(values, names) {
  return Object.fromEntries(names.map((name) => [name, formatNumberInput(values[name])]));
}
