import { max, min } from 'd3-array';

/**
 * A box is in pixels, with right and bottom exclusive.
 * @typedef {{ left: number, top: number, right: number, bottom: number }} Box
 */

export const getWidth = (box) => box.right - box.left;
export const getHeight = (box) => box.bottom - box.top;
export const getLongSide = (box) => Math.max(getWidth(box), getHeight(box));
export const getShortSide = (box) => Math.min(getWidth(box), getHeight(box));
export const getBoxArea = (box) => getWidth(box) * getHeight(box);
export const getCenterX = (box) => (box.left + box.right) / 2;
export const getCenterY = (box) => (box.top + box.bottom) / 2;

/** Negative where the boxes overlap. */
export function getHorizontalGap(first, second) {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

/** Negative where the boxes overlap. */
export function getVerticalGap(first, second) {
  return Math.max(first.top, second.top) - Math.min(first.bottom, second.bottom);
}

export function isWithinDistance(first, second, distancePixels) {
  return getHorizontalGap(first, second) <= distancePixels && getVerticalGap(first, second) <= distancePixels;
}

export function isCenterInside(inner, outer) {
  const x = getCenterX(inner);
  const y = getCenterY(inner);
  return x >= outer.left && x < outer.right && y >= outer.top && y < outer.bottom;
}

export function expandBox({ left, top, right, bottom }, marginPixels) {
  return {
    left: left - marginPixels,
    top: top - marginPixels,
    right: right + marginPixels,
    bottom: bottom + marginPixels,
  };
}

export function getBoundingBox(boxes) {
  return {
    left: min(boxes, (box) => box.left),
    top: min(boxes, (box) => box.top),
    right: max(boxes, (box) => box.right),
    bottom: max(boxes, (box) => box.bottom),
  };
}

/** Returns [x, y] points, clockwise from the top left. */
export function listCorners({ left, top, right, bottom }) {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}
