import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from 'd3-array';
import fc from 'fast-check';
import { isWithinDistance } from '../../../relay/readers/ocr/imaging/box.js';
import { findConnectedComponents } from '../../../relay/readers/ocr/imaging/connectedComponents.js';

const PLANE_SIZE = { width: 13, height: 11 };
const PIXEL_COUNT = PLANE_SIZE.width * PLANE_SIZE.height;

// With a third of the pixels in the foreground, a plane has several components.
const planeArbitrary = fc
  .array(fc.constantFrom(0, 0, 1), { minLength: PIXEL_COUNT, maxLength: PIXEL_COUNT })
  .map((pixels) => ({ data: Uint8Array.from(pixels), ...PLANE_SIZE }));

function parsePlane(rows) {
  const data = Uint8Array.from(rows.join(''), (character) => (character === '#' ? 255 : 0));
  return { data, width: rows[0].length, height: rows.length };
}

const listAreas = (rows) => findConnectedComponents(parsePlane(rows), 1).map((component) => component.area);

test('connects pixels that touch diagonally', () => {
  assert.deepEqual(listAreas(['#..#', '.#..']), [2, 1]);
});

test('connects two strokes that meet in a later row', () => {
  assert.deepEqual(listAreas(['#.#', '#.#', '###']), [7]);
});

test('puts every foreground pixel in exactly one component', () => {
  const property = fc.property(planeArbitrary, (plane) => {
    const totalArea = sum(findConnectedComponents(plane, 1), (component) => component.area);
    assert.equal(totalArea, sum(plane.data));
  });
  fc.assert(property, { seed: 1 });
});

test('never returns two components that touch', () => {
  const property = fc.property(planeArbitrary, (plane) => {
    const runs = findConnectedComponents(plane, 1).flatMap((component) =>
      component.runs.map((run) => ({ ...run, component })),
    );
    return runs.every((run) =>
      runs.every((other) => other.component === run.component || !isWithinDistance(run, other, 0)),
    );
  });
  fc.assert(property, { seed: 1 });
});
