import { group } from 'd3-array';
import { getHorizontalGap, getLongSide } from '../imaging/box.js';
import { LETTER_HEIGHT_PIXELS } from '../imaging/letterHeight.js';

const MAX_DOT_SIDE_PIXELS = 0.4 * LETTER_HEIGHT_PIXELS;
const MAX_DOT_GAP_PIXELS = 0.75 * LETTER_HEIGHT_PIXELS;
const MIN_LEADER_DOT_COUNT = 3;

/** Returns the dots of dotted lines (leaders), which the models would recognise as decimal points. */
export function findLeaderDots(components) {
  const dots = components.filter((component) => getLongSide(component) <= MAX_DOT_SIDE_PIXELS);
  const dotsByRow = group(dots, (dot) => Math.round(dot.centroidY));
  return dots.filter((dot) => {
    const y = Math.round(dot.centroidY);
    const alignedDots = [y - 1, y, y + 1].flatMap((row) => dotsByRow.get(row) ?? []);
    const nearbyDots = alignedDots.filter((other) => getHorizontalGap(dot, other) <= MAX_DOT_GAP_PIXELS);
    return nearbyDots.length >= MIN_LEADER_DOT_COUNT;
  });
}
