import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPlane, fillBox } from '../../../relay/readers/ocr/imaging/plane.js';
import { renderModelInput } from '../../../relay/readers/ocr/recognition/renderModelInput.js';
import { createBox } from './syntheticPages.js';

test('renders one glyph of a segment at half its size, black on white, as a PGM image', () => {
  const plane = createPlane(30, 12);
  const glyph = createBox(20, 4, 4, 4);
  fillBox(plane, createBox(2, 4, 4, 4), 255);
  fillBox(plane, glyph, 255);

  const image = renderModelInput({ plane, letterHeight: 4 }, [glyph], { inputHeight: 4, scale: { x: 0.5, y: 0.5 } });

  const expectedRows = [
    [255, 255, 255, 255],
    [255, 0, 0, 255],
    [255, 0, 0, 255],
    [255, 255, 255, 255],
  ];
  assert.deepEqual(image, Buffer.concat([Buffer.from('P5 4 4 255\n'), Buffer.from(expectedRows.flat())]));
});
