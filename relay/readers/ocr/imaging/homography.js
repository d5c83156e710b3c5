import { extent } from 'd3-array';
import { listCorners } from './box.js';

/**
 * Returns the 3 x 3 matrix, row by row, that maps the pixels of a width x height rectangle onto a quadrilateral.
 * The corners are [x, y], clockwise from the one that the rectangle's top left maps to.
 */
export function createHomography({ width, height }, [[x0, y0], [x1, y1], [x2, y2], [x3, y3]]) {
  const skewX = x0 - x1 + x2 - x3;
  const skewY = y0 - y1 + y2 - y3;
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const depthX = (skewX * (y3 - y2) - skewY * (x3 - x2)) / determinant;
  const depthY = (skewY * (x1 - x2) - skewX * (y1 - y2)) / determinant;
  return [
    [(x1 - x0 + depthX * x1) / width, (x3 - x0 + depthY * x3) / height, x0],
    [(y1 - y0 + depthX * y1) / width, (y3 - y0 + depthY * y3) / height, y0],
    [depthX / width, depthY / height, 1],
  ];
}

export function mapPoint([xRow, yRow, depthRow], x, y) {
  const depth = depthRow[0] * x + depthRow[1] * y + depthRow[2];
  return [(xRow[0] * x + xRow[1] * y + xRow[2]) / depth, (yRow[0] * x + yRow[1] * y + yRow[2]) / depth];
}

/** Maps a box on the rectified page to its bounding box in fractions of the page as uploaded. */
export function mapBoxToSource(box, { homography, sourceWidth, sourceHeight }) {
  const corners = listCorners(box).map(([x, y]) => mapPoint(homography, x, y));
  const clampFraction = (value) => Math.min(1, Math.max(0, value));
  const [minX, maxX] = extent(corners, ([x]) => clampFraction(x / sourceWidth));
  const [minY, maxY] = extent(corners, ([, y]) => clampFraction(y / sourceHeight));
  return { x: minX, y: minY, width: maxX - minX, height: maxY - minY };
}
