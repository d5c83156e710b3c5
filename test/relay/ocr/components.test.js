import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from 'd3-array';
import fc from 'fast-check';
import { isWithinDistance } from '../../../relay/readers/ocr/imaging/box.js';
import { findComponents } from '../../../relay/readers/ocr/imaging/components.js';

const planeArbitrary = fc
  .uint8Array({ minLength: 143, maxLength: 143, max: 2 })
  .map((data) => ({ data: data.map((value) => value >> 1), width: 13, height: 11 }));

function parsePlane(rows) {
  const data = Uint8Array.from(rows.join(''), (character) => (character === '#' ? 255 : 0));
  return { data, width: rows[0].length, height: rows.length };
}

const listAreas = (rows) => findComponents(parsePlane(rows), 1).map((component) => component.area);

test('joins pixels that touch diagonally', () => {
  assert.deepEqual(listAreas(['#..#', '.#..']), [2, 1]);
});

test('joins two strokes that meet further down', () => {
  assert.deepEqual(listAreas(['#.#', '#.#', '###']), [7]);
});

test('puts every inked pixel in exactly one component', () => {
  const property = fc.property(planeArbitrary, (plane) => {
    assert.equal(
      sum(findComponents(plane, 1), (component) => component.area),
      sum(plane.data),
    );
  });
  fc.assert(property, { seed: 1 });
});

test('never returns two components that touch', () => {
  const property = fc.property(planeArbitrary, (plane) => {
    const runs = findComponents(plane, 1).flatMap((component) => component.runs.map((run) => ({ ...run, component })));
    return runs.every((run) =>
      runs.every((other) => other.component === run.component || !isWithinDistance(run, other, 0)),
    );
  });
  fc.assert(property, { seed: 1 });
});
