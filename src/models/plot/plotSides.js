import { FEET_PER_METRE } from '../areaUnits.js';

/**
 * The stored inputs of a plot. Each measured side is a number under its own name, in lengthUnit. With footInch, that
 * number is the whole feet, and the inches are under getInchesName(sideName).
 * @typedef {{ shape: string, lengthUnit: string, diagonalStart?: string }} PlotInputs
 */

export const INCHES_PER_FOOT = 12;
export const FEET_PER_LENGTH_UNIT = { foot: 1, footInch: 1, metre: FEET_PER_METRE, haat: 1.5, link: 0.66 };
export const LENGTH_UNITS = Object.keys(FEET_PER_LENGTH_UNIT);

export const BOUNDARY_NAMES_BY_SHAPE = {
  rectangle: ['length', 'width'],
  quadrilateral: ['north', 'south', 'east', 'west'],
  triangle: ['firstSide', 'secondSide', 'thirdSide'],
};
export const PLOT_SHAPES = Object.keys(BOUNDARY_NAMES_BY_SHAPE);

/** The northern corner from which a quadrilateral's diagonal is measured. */
export const DIAGONAL_STARTS = ['northWest', 'northEast'];

/** Returns the names of a shape's boundaries, followed by its optional diagonal. */
export function listSideNames(shape) {
  const boundaryNames = BOUNDARY_NAMES_BY_SHAPE[shape];
  return shape === 'quadrilateral' ? [...boundaryNames, 'diagonal'] : boundaryNames;
}

export function getInchesName(sideName) {
  return `${sideName}Inches`;
}

/** Returns each side's length in feet, by name. A side that is not measured has length 0. */
export function getSideLengthsFeet(inputs) {
  const lengthsFeet = {};
  for (const sideName of listSideNames(inputs.shape)) {
    const length = inputs[sideName] ?? 0;
    const inches = inputs[getInchesName(sideName)] ?? 0;
    lengthsFeet[sideName] = length * FEET_PER_LENGTH_UNIT[inputs.lengthUnit] + inches / INCHES_PER_FOOT;
  }
  return lengthsFeet;
}

export function listMeasuredSideNames(inputs) {
  const lengthsFeet = getSideLengthsFeet(inputs);
  return listSideNames(inputs.shape).filter((sideName) => lengthsFeet[sideName] > 0);
}

export function listBoundaryLengthsFeet(inputs) {
  const lengthsFeet = getSideLengthsFeet(inputs);
  return BOUNDARY_NAMES_BY_SHAPE[inputs.shape].map((sideName) => lengthsFeet[sideName]);
}

export function hasAllBoundaries(inputs) {
  return !listBoundaryLengthsFeet(inputs).includes(0);
}

export function hasDiagonal(inputs) {
  return listMeasuredSideNames(inputs).includes('diagonal');
}

/** Four sides alone do not fix a shape, so their area is only an estimate. */
export function isPlotEstimate(inputs) {
  return inputs.shape === 'quadrilateral' && !hasDiagonal(inputs);
}
