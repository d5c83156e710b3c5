import { SQFT_PER_DECIMAL } from '../areaUnits.js';
import { roundHalfUp } from '../calculations/roundHalfUp.js';
import { hasErrors } from '../numberInput.js';
import { sumValues } from '../sumValues.js';
import {
  FEET_PER_LENGTH_UNIT,
  getSideLengthsFeet,
  hasAllBoundaries,
  hasDiagonal,
  isPlotEstimate,
  listBoundaryLengthsFeet,
} from './plotSides.js';

// Sides such as 0.1, 0.2 and 0.3 lie on one line, although 0.1 + 0.2 exceeds 0.3 in floating point.
const RELATIVE_TOLERANCE = 1e-12;

export function calculateSemiperimeter(sideLengths) {
  return sumValues(sideLengths) / 2;
}

function isClosedPolygon(sideLengths) {
  return Math.max(...sideLengths) < calculateSemiperimeter(sideLengths) * (1 - RELATIVE_TOLERANCE);
}

/** Heron's formula in Kahan's arrangement, whose parentheses keep a thin triangle accurate. */
export function calculateTriangleArea(sideLengths) {
  const [longest, middle, shortest] = [...sideLengths].sort((left, right) => right - left);
  const product =
    (longest + (middle + shortest)) *
    (shortest - (longest - middle)) *
    (shortest + (longest - middle)) *
    (longest + (middle - shortest));
  return Math.sqrt(product) / 4;
}

/** Returns the side lengths, in feet, of a triangular plot or of the two triangles that a diagonal makes. */
export function listTriangles(inputs) {
  if (inputs.shape === 'triangle') return [listBoundaryLengthsFeet(inputs)];
  const { north, south, east, west, diagonal } = getSideLengthsFeet(inputs);
  const [northNeighbor, southNeighbor] = inputs.diagonalStart === 'northEast' ? [west, east] : [east, west];
  return [
    [north, northNeighbor, diagonal],
    [south, southNeighbor, diagonal],
  ];
}

/** The customary method for a quadrilateral. It overstates every plot that is not a rectangle. */
export function averageOppositeSides(inputs) {
  const { north, south, east, west } = getSideLengthsFeet(inputs);
  const lengthFeet = (north + south) / 2;
  const widthFeet = (east + west) / 2;
  return { lengthFeet, widthFeet, areaSqft: lengthFeet * widthFeet };
}

/** Returns the exclusive limits of the diagonal, in inputs.lengthUnit. */
function getDiagonalRange(inputs) {
  const triangles = listTriangles(inputs);
  const feetPerUnit = FEET_PER_LENGTH_UNIT[inputs.lengthUnit];
  return {
    minValue: Math.max(...triangles.map(([side, neighbor]) => Math.abs(side - neighbor))) / feetPerUnit,
    maxValue: Math.min(...triangles.map(([side, neighbor]) => side + neighbor)) / feetPerUnit,
  };
}

/** Returns an InputError under boundaries or diagonal when the sides of a fully measured plot cannot meet. */
export function findGeometryErrors(inputs) {
  if (inputs.shape === 'rectangle') return {};
  if (!isClosedPolygon(listBoundaryLengthsFeet(inputs))) return { boundaries: { code: 'sides_cannot_meet' } };
  if (!hasDiagonal(inputs) || listTriangles(inputs).every(isClosedPolygon)) return {};
  return { diagonal: { code: 'diagonal_out_of_range', ...getDiagonalRange(inputs) } };
}

export function isValidPlot(inputs) {
  return hasAllBoundaries(inputs) && !hasErrors(findGeometryErrors(inputs));
}

/** inputs must satisfy isValidPlot. */
export function calculatePlotSqft(inputs) {
  if (inputs.shape === 'rectangle') {
    const { length, width } = getSideLengthsFeet(inputs);
    return length * width;
  }
  if (isPlotEstimate(inputs)) return averageOppositeSides(inputs).areaSqft;
  return sumValues(listTriangles(inputs).map(calculateTriangleArea));
}

/** excessDecimal is the difference of the two areas as displayed, so that it agrees with a subtraction on paper. */
export function compareWithAverage(inputs, decimalPlaceCount) {
  const averageDecimal = averageOppositeSides(inputs).areaSqft / SQFT_PER_DECIMAL;
  const exactDecimal = calculatePlotSqft(inputs) / SQFT_PER_DECIMAL;
  const excessDecimal = roundHalfUp(averageDecimal, decimalPlaceCount) - roundHalfUp(exactDecimal, decimalPlaceCount);
  return { averageDecimal, excessDecimal };
}
