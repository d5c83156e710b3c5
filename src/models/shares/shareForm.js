import { formatNumberFields, hasErrors, parseNumberFields } from '../numberInput.js';
import { createOwnerForms, parseOwnerForms } from './ownerForms.js';
import { createShareCalculation } from './shareCalculation.js';
import { createShareTexts, parseShareTexts } from './shareTexts.js';
import { convertShareToTil, convertTilToShare, roundFractionToTil } from './shareUnits.js';

const WHOLE_RULES = { wholeDecimal: { maxValue: 100_000 } };

/** The required fields of each notation. The first one holds the share, and shows any error in its size. */
const RULES_BY_NOTATION = {
  area: { partDecimal: {}, ...WHOLE_RULES },
  fraction: { numerator: { isInteger: true }, denominator: { isInteger: true } },
  proportion: { proportion: {} },
};
export const REVERSE_NOTATIONS = Object.keys(RULES_BY_NOTATION);

const NUMBER_FIELD_NAMES = Object.values(RULES_BY_NOTATION).flatMap(Object.keys);

/** The form holds the texts of every mode, so that changing the mode loses none of them. */
export function createShareForm(inputs = {}, owners) {
  const { mode = 'single', notation = 'area' } = inputs;
  return {
    mode,
    notation,
    ...formatNumberFields(inputs, NUMBER_FIELD_NAMES),
    shareTexts: createShareTexts(convertShareToTil(inputs)),
    ownerForms: createOwnerForms(owners),
  };
}

function evaluateSingleForm(form, unitStandards) {
  const { values, errors } = parseNumberFields(form, WHOLE_RULES);
  const { tilCount } = parseShareTexts(form.shareTexts);
  if (!values.wholeDecimal || !tilCount) return { values, errors, calculation: null };

  const inputs = { mode: 'single', ...values, ...convertTilToShare(tilCount) };
  return { values, errors, calculation: createShareCalculation(inputs, unitStandards) };
}

function evaluateOwnersForm(form, unitStandards) {
  const { values, errors } = parseNumberFields(form, WHOLE_RULES);
  const owners = parseOwnerForms(form.ownerForms);
  if (!values.wholeDecimal || !owners) return { values, errors, calculation: null };

  return { values, errors, calculation: createShareCalculation({ mode: 'owners', ...values }, unitStandards, owners) };
}

function findShareSizeErrorCode(shareFraction, notation) {
  if (shareFraction > 1) return `${notation}_exceeds_whole`;
  return roundFractionToTil(shareFraction).tilCount === 0 ? 'below_one_til' : null;
}

function evaluateReverseForm(form, unitStandards) {
  const { notation } = form;
  const requiredNames = Object.keys(RULES_BY_NOTATION[notation]);
  const { values, errors } = parseNumberFields(form, { ...WHOLE_RULES, ...RULES_BY_NOTATION[notation] });
  const isComplete = requiredNames.every((name) => name in values);
  if (hasErrors(errors) || !isComplete) return { values, errors, calculation: null };

  const calculation = createShareCalculation({ mode: 'reverse', notation, ...values }, unitStandards);
  const code = findShareSizeErrorCode(calculation.outputs.shareFraction, notation);
  if (code) return { values, errors: { [requiredNames[0]]: { code } }, calculation: null };
  return { values, errors, calculation };
}

/** True when a share that the form's mode shows has an error in its own texts. */
export function hasShareTextErrors({ mode, shareTexts, ownerForms }) {
  const isInvalid = (texts) => hasErrors(parseShareTexts(texts).errors);
  if (mode === 'owners') return ownerForms.some((ownerForm) => isInvalid(ownerForm.shareTexts));
  return mode === 'single' && isInvalid(shareTexts);
}

const EVALUATOR_BY_MODE = { single: evaluateSingleForm, reverse: evaluateReverseForm, owners: evaluateOwnersForm };

/**
 * Returns the values and errors of the form's number fields, and the calculation or null. The errors of a share's own
 * texts come from parseShareTexts.
 */
export function evaluateShareForm(form, unitStandards) {
  return EVALUATOR_BY_MODE[form.mode](form, unitStandards);
}
