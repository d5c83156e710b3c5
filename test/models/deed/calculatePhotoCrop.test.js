import fc from 'fast-check';
import { calculatePhotoCrop } from '../../../src/models/deed/calculatePhotoCrop.js';
import { assertProperty } from '../../support/assertProperty.js';

const IMAGE_SIZE = { width: 1000, height: 2000 };
const FRAME_SIZE = { width: 300, height: 224 };
const ROUNDING_ERROR = 1e-6;

test('centres a word in the frame', () => {
  const box = { x: 0.5, y: 0.5, width: 0.125, height: 0.015625 };

  expect(calculatePhotoCrop(box, IMAGE_SIZE, FRAME_SIZE)).toEqual({
    imageRect: { left: -412.5, top: -903.625, width: 1000, height: 2000 },
    highlightRect: { left: 79.5, top: 88.375, width: 141, height: 47.25 },
  });
});

test("shows no empty space beside a word in the photo's corner", () => {
  const { imageRect } = calculatePhotoCrop({ x: 0, y: 0, width: 0.05, height: 0.01 }, IMAGE_SIZE, FRAME_SIZE);

  expect(imageRect).toMatchObject({ left: 0, top: 0 });
});

test('fits the whole photo when there is no bounding box', () => {
  expect(calculatePhotoCrop(null, IMAGE_SIZE, FRAME_SIZE)).toEqual({
    imageRect: { left: 100, top: 12, width: 100, height: 200 },
    highlightRect: null,
  });
});

test('keeps all of any box inside the frame', () => {
  const createSizeArbitrary = (min, max) =>
    fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
  const rangeArbitrary = fc
    .uniqueArray(fc.integer({ min: 0, max: 1000 }), { minLength: 2, maxLength: 2 })
    .map((ends) => ({ start: Math.min(...ends) / 1000, end: Math.max(...ends) / 1000 }));

  function checkCrop(xRange, yRange, imageSize, frameSize) {
    const box = {
      x: xRange.start,
      y: yRange.start,
      width: xRange.end - xRange.start,
      height: yRange.end - yRange.start,
    };
    const { left, top, width, height } = calculatePhotoCrop(box, imageSize, frameSize).imageRect;

    expect(left + xRange.start * width).toBeGreaterThan(-ROUNDING_ERROR);
    expect(top + yRange.start * height).toBeGreaterThan(-ROUNDING_ERROR);
    expect(left + xRange.end * width).toBeLessThan(frameSize.width + ROUNDING_ERROR);
    expect(top + yRange.end * height).toBeLessThan(frameSize.height + ROUNDING_ERROR);
  }

  const sizeArbitraries = [createSizeArbitrary(200, 2000), createSizeArbitrary(100, 600)];
  assertProperty(rangeArbitrary, rangeArbitrary, ...sizeArbitraries, checkCrop);
});
