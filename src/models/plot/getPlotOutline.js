import { isValidPlot, listTriangles } from './plotGeometry.js';
import { getSideLengthsFeet, isPlotEstimate } from './plotSides.js';

const GENERIC_SIDES_BY_SHAPE = {
  rectangle: { length: 60, width: 38 },
  quadrilateral: { north: 60, south: 54, east: 44, west: 38, diagonal: 70 },
  triangle: { firstSide: 60, secondSide: 48, thirdSide: 54 },
};
const ORIGIN = { x: 0, y: 0 };

/** The law of cosines: returns the angle, in radians, between the first two sides. */
function calculateAngle(side, otherSide, oppositeSide) {
  const cosine = (side ** 2 + otherSide ** 2 - oppositeSide ** 2) / (2 * side * otherSide);
  return Math.acos(Math.max(-1, Math.min(1, cosine)));
}

function createPolarPoint(distance, angle) {
  return { x: distance * Math.cos(angle), y: distance * Math.sin(angle) };
}

function getRectangleOutline(inputs) {
  const { length, width } = getSideLengthsFeet(inputs);
  const vertices = [ORIGIN, { x: length, y: 0 }, { x: length, y: width }, { x: 0, y: width }];
  return { vertices, sideNames: ['length', 'width'], diagonalIndexes: null };
}

function getTriangleOutline(inputs) {
  const { firstSide, secondSide, thirdSide } = getSideLengthsFeet(inputs);
  const apex = createPolarPoint(secondSide, -calculateAngle(firstSide, secondSide, thirdSide));
  const vertices = [{ x: firstSide, y: 0 }, ORIGIN, apex];
  return { vertices, sideNames: ['firstSide', 'secondSide', 'thirdSide'], diagonalIndexes: null };
}

function getQuadrilateralOutline(inputs) {
  const [[north, northNeighbor, diagonal], [south, southNeighbor]] = listTriangles(inputs);
  const diagonalAngle = calculateAngle(north, diagonal, northNeighbor);
  const northEnd = { x: north, y: 0 };
  const diagonalEnd = createPolarPoint(diagonal, diagonalAngle);
  const southEnd = createPolarPoint(southNeighbor, diagonalAngle + calculateAngle(diagonal, southNeighbor, south));
  const sideNames = ['north', 'east', 'south', 'west'];

  if (inputs.diagonalStart === 'northEast') {
    const mirroredVertices = [northEnd, ORIGIN, southEnd, diagonalEnd].map(({ x, y }) => ({ x: north - x, y }));
    return { vertices: mirroredVertices, sideNames, diagonalIndexes: [1, 3] };
  }
  return { vertices: [ORIGIN, northEnd, diagonalEnd, southEnd], sideNames, diagonalIndexes: [0, 2] };
}

const OUTLINE_GETTER_BY_SHAPE = {
  rectangle: getRectangleOutline,
  quadrilateral: getQuadrilateralOutline,
  triangle: getTriangleOutline,
};

/**
 * Returns a plot's vertices, clockwise and in feet, with x to the east and y to the south. sideNames[index] starts at
 * vertices[index]. Until the measurements fix the shape, the outline is a generic one.
 * @returns {{ vertices: { x, y }[], sideNames: string[], diagonalIndexes: number[] | null, isToScale: boolean }}
 */
export function getPlotOutline(inputs) {
  const { shape, diagonalStart } = inputs;
  const isToScale = isValidPlot(inputs) && !isPlotEstimate(inputs);
  const genericInputs = { shape, diagonalStart, lengthUnit: 'foot', ...GENERIC_SIDES_BY_SHAPE[shape] };
  return { ...OUTLINE_GETTER_BY_SHAPE[shape](isToScale ? inputs : genericInputs), isToScale };
}
