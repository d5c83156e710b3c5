import { range } from 'd3-array';
import { createPlane, fillBox } from '../../../relay/readers/ocr/imaging/plane.js';

export const createBox = (left, top, width, height) => ({ left, top, right: left + width, bottom: top + height });

/** A word is a headline with a stem every 10 pixels, 20 pixels high like a letter on a rectified page. */
export function createWord(left, top, width = 64) {
  return [createBox(left, top, width, 3), ...range(left, left + width, 10).map((x) => createBox(x, top, 4, 20))];
}

export function createLine(left, top, wordCount) {
  return range(wordCount).flatMap((index) => createWord(left + 74 * index, top));
}

export function createParagraph(left, top, lineCount, wordCount) {
  return range(lineCount).flatMap((index) => createLine(left, top + 55 * index, wordCount));
}

export function createGrid(columnLines, rowLines) {
  const [left, top] = [columnLines[0], rowLines[0]];
  return [
    ...columnLines.map((x) => createBox(x, top, 2, rowLines.at(-1) - top)),
    ...rowLines.map((y) => createBox(left, y, columnLines.at(-1) - left + 2, 2)),
  ];
}

export function createRing(centerX, centerY, radius) {
  return range(0, 2 * Math.PI, 1 / radius).map((angle) =>
    createBox(Math.round(centerX + radius * Math.cos(angle)), Math.round(centerY + radius * Math.sin(angle)), 3, 3),
  );
}

export function drawBoxes(page, boxes, { intensity = 255, chroma = 0 } = {}) {
  for (const box of boxes) {
    fillBox(page.intensity, box, intensity);
    fillBox(page.chroma, box, chroma);
  }
  return page;
}

/** Returns a rectified page of 1000 x 1400 pixels with black boxes. */
export function createPage(boxes = []) {
  return drawBoxes({ intensity: createPlane(1000, 1400), chroma: createPlane(1000, 1400) }, boxes);
}
