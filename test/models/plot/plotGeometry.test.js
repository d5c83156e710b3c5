import fc from 'fast-check';
import { getPlotOutline } from '../../../src/models/plot/getPlotOutline.js';
import {
  averageOppositeSides,
  calculatePlotSqft,
  calculateTriangleArea,
} from '../../../src/models/plot/plotGeometry.js';
import { assertProperty } from '../../support/assertProperty.js';

/** The diagonal lies on the x axis between the other corners. A corner beyond its ends can make the plot concave. */
function createQuadrilateral([diagonalStart, diagonal, upper, lower]) {
  const northNeighbor = Math.hypot(diagonal - upper.x, upper.y);
  const southNeighbor = Math.hypot(lower.x, lower.y);
  const [east, west] = diagonalStart === 'northWest' ? [northNeighbor, southNeighbor] : [southNeighbor, northNeighbor];
  const north = Math.hypot(upper.x, upper.y);
  const south = Math.hypot(diagonal - lower.x, lower.y);
  return {
    inputs: { shape: 'quadrilateral', lengthUnit: 'foot', diagonalStart, north, south, east, west, diagonal },
    areaSqft: (diagonal * (upper.y + lower.y)) / 2,
  };
}

function listEdges(vertices) {
  return vertices.map((vertex, index) => [vertex, vertices[(index + 1) % vertices.length]]);
}

function calculateShoelaceArea(vertices) {
  return listEdges(vertices).reduce((sum, [start, end]) => sum + (start.x * end.y - end.x * start.y) / 2, 0);
}

const corners = fc.record({ x: fc.integer({ min: -300, max: 600 }), y: fc.integer({ min: 5, max: 300 }) });
const quadrilaterals = fc
  .tuple(fc.constantFrom('northWest', 'northEast'), fc.integer({ min: 5, max: 300 }), corners, corners)
  .map(createQuadrilateral);

test('measures a concave plot by its inner diagonal', () => {
  const arrowhead = {
    shape: 'quadrilateral',
    lengthUnit: 'foot',
    diagonalStart: 'northWest',
    north: 15,
    east: 13,
    south: 13,
    west: 15,
    diagonal: 4,
  };

  expect(calculatePlotSqft(arrowhead)).toBe(48);
});

test('measures a long, thin triangle accurately', () => {
  expect(calculateTriangleArea([1000000, 1000000, 0.001])).toBeCloseTo(500, 9);
});

test('measures any quadrilateral as its coordinates do', () => {
  assertProperty(quadrilaterals, ({ inputs, areaSqft }) => {
    expect(calculatePlotSqft(inputs)).toBeCloseTo(areaSqft, 6);
  });
});

test('never finds the average smaller than the exact area', () => {
  assertProperty(quadrilaterals, ({ inputs, areaSqft }) => {
    expect(averageOppositeSides(inputs).areaSqft).toBeGreaterThan(areaSqft - 1e-6);
  });
});

test('outlines any quadrilateral clockwise with its true area', () => {
  assertProperty(quadrilaterals, ({ inputs, areaSqft }) => {
    expect(calculateShoelaceArea(getPlotOutline(inputs).vertices)).toBeCloseTo(areaSqft, 4);
  });
});

test('outlines each side of any quadrilateral at its own length', () => {
  assertProperty(quadrilaterals, ({ inputs }) => {
    const { vertices, sideNames } = getPlotOutline(inputs);
    const lengths = listEdges(vertices).map(([start, end]) => Math.hypot(end.x - start.x, end.y - start.y));

    expect(lengths).toEqual(sideNames.map((sideName) => expect.closeTo(inputs[sideName], 5)));
  });
});

test('outlines a triangle clockwise with its true area', () => {
  const { vertices } = getPlotOutline({
    shape: 'triangle',
    lengthUnit: 'foot',
    firstSide: 13,
    secondSide: 14,
    thirdSide: 15,
  });

  expect(calculateShoelaceArea(vertices)).toBeCloseTo(84, 9);
});

test('does not claim a scale for four sides without a diagonal', () => {
  const inputs = { shape: 'quadrilateral', lengthUnit: 'foot', north: 100, east: 50, south: 70, west: 40 };

  expect(getPlotOutline(inputs).isToScale).toBe(false);
});
