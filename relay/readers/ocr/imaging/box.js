import { max, min } from 'd3-array';

/**
 * A box is in pixels, with right and bottom exclusive.
 * @typedef {{ left: number, top: number, right: number, bottom: number }} Box
 */

export const getWidth = (box) => box.right - box.left;
export const getHeight = (box) => box.bottom - box.top;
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

export function isWithinDistance(first, second, distance) {
  return getHorizontalGap(first, second) <= distance && getVerticalGap(first, second) <= distance;
}

export function isCenterInside(inner, outer) {
  const x = getCenterX(inner);
  const y = getCenterY(inner);
  return x >= outer.left && x < outer.right && y >= outer.top && y < outer.bottom;
}

export function expandBox({ left, top, right, bottom }, margin) {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function uniteBoxes(boxes) {
  return {
    left: min(boxes, (box) => box.left),
    top: min(boxes, (box) => box.top),
    right: max(boxes, (box) => box.right),
    bottom: max(boxes, (box) => box.bottom),
  };
}
