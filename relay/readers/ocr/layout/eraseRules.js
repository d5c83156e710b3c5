import { expandBox } from '../imaging/box.js';

const RULE_EDGE_PIXELS = 2;

/** A rule's darkness varies along its length, up to this multiple of its mean. */
const PEAK_TO_MEAN_RATIO = 1.5;

function listOffsets({ width, height }, rule) {
  const offsets = new Set();
  for (const run of rule.runs) {
    const { left, top, right, bottom } = expandBox(run, RULE_EDGE_PIXELS);
    for (let y = Math.max(0, top); y < Math.min(height, bottom); y += 1) {
      for (let x = Math.max(0, left); x < Math.min(width, right); x += 1) offsets.add(y * width + x);
    }
  }
  return offsets;
}

/** Subtracts each rule's own darkness. A crease looks like a faint rule, and the print that it crosses must stay. */
export function eraseRules(darkness, { horizontalRules, verticalRules }) {
  for (const rule of [...horizontalRules, ...verticalRules]) {
    const ruleDarkness = PEAK_TO_MEAN_RATIO * rule.darkness;
    for (const offset of listOffsets(darkness, rule))
      darkness.data[offset] = Math.max(0, darkness.data[offset] - ruleDarkness);
  }
}
