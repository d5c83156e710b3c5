import { formatNumberFields, hasErrors, parseNumberFields } from '../numberInput.js';
import { createPlotCalculation } from './plotCalculation.js';
import { findGeometryErrors } from './plotGeometry.js';
import { getInchesName, hasAllBoundaries, INCHES_PER_FOOT, listSideNames, PLOT_SHAPES } from './plotSides.js';

const FIELD_NAMES = PLOT_SHAPES.flatMap(listSideNames).flatMap((sideName) => [sideName, getInchesName(sideName)]);

/** The form holds the texts of every shape, so that changing the shape or the unit loses none of them. */
export function createPlotForm(inputs = {}) {
  const { shape = 'rectangle', lengthUnit = 'foot', diagonalStart = 'northWest' } = inputs;
  return { shape, lengthUnit, diagonalStart, ...formatNumberFields(inputs, FIELD_NAMES) };
}

function parseFeetAndInches(form, sideName) {
  const inchesName = getInchesName(sideName);
  const rule = { isZeroAllowed: true };
  const { values, errors } = parseNumberFields(form, { [sideName]: rule, [inchesName]: rule });
  const feet = values[sideName] ?? 0;
  const inches = values[inchesName] ?? 0;
  const isFilled = sideName in values || inchesName in values;

  // People write 45.6 for 45 feet 6 inches, so a fraction of a foot is ambiguous here.
  if (!Number.isInteger(feet)) errors[sideName] = { code: 'fractional_feet' };
  if (inches >= INCHES_PER_FOOT) errors[inchesName] = { code: 'too_many_inches' };
  if (isFilled && feet + inches === 0 && !hasErrors(errors)) errors[sideName] = { code: 'zero' };
  return { values: hasErrors(errors) ? {} : values, errors };
}

function parseSide(form, sideName) {
  if (form.lengthUnit === 'footInch') return parseFeetAndInches(form, sideName);
  return parseNumberFields(form, { [sideName]: {} });
}

/** Returns the valid inputs so far, the errors by field name, and the calculation or null. */
export function evaluatePlotForm(form, unitStandards) {
  const { shape, lengthUnit, diagonalStart } = form;
  const inputs = shape === 'quadrilateral' ? { shape, lengthUnit, diagonalStart } : { shape, lengthUnit };
  const fieldErrors = {};
  for (const sideName of listSideNames(shape)) {
    const side = parseSide(form, sideName);
    Object.assign(inputs, side.values);
    Object.assign(fieldErrors, side.errors);
  }
  if (hasErrors(fieldErrors) || !hasAllBoundaries(inputs)) return { inputs, errors: fieldErrors, calculation: null };

  const errors = findGeometryErrors(inputs);
  return { inputs, errors, calculation: hasErrors(errors) ? null : createPlotCalculation(inputs, unitStandards) };
}
