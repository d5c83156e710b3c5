import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createHomography, mapBoxToSource, mapPoint } from '../../../relay/readers/ocr/imaging/homography.js';
import { createBox } from './syntheticPages.js';

const SIZE = { width: 400, height: 800 };
const CORNERS = [
  [0, 0],
  [400, 0],
  [400, 800],
  [0, 800],
];

const createMapping = (corners) => ({
  homography: createHomography(SIZE, corners),
  sourceWidth: 400,
  sourceHeight: 800,
});

test('maps the corners of the rectangle onto those of any quadrilateral', () => {
  const shiftsArbitrary = fc.array(fc.integer({ min: -90, max: 90 }), { minLength: 8, maxLength: 8 });
  const property = fc.property(shiftsArbitrary, (shifts) => {
    const corners = CORNERS.map(([x, y], index) => [x + shifts[2 * index], y + shifts[2 * index + 1]]);
    const mappedCorners = CORNERS.map((corner) => mapPoint(createHomography(SIZE, corners), ...corner));
    return mappedCorners.every(([x, y], index) => Math.hypot(x - corners[index][0], y - corners[index][1]) < 1e-6);
  });
  fc.assert(property, { seed: 1 });
});

test('maps the top left of an upside-down page to the bottom right of the upload', () => {
  const mapping = createMapping([...CORNERS.slice(2), ...CORNERS.slice(0, 2)]);

  assert.deepEqual(mapBoxToSource(createBox(0, 0, 100, 100), mapping), {
    x: 0.75,
    y: 0.875,
    width: 0.25,
    height: 0.125,
  });
});

test('clamps a box that extends past the upload', () => {
  assert.deepEqual(mapBoxToSource(createBox(-50, 600, 150, 300), createMapping(CORNERS)), {
    x: 0,
    y: 0.75,
    width: 0.25,
    height: 0.25,
  });
});
