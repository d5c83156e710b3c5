import { expandBox } from '../imaging/box.js';
import { clipBox } from '../imaging/plane.js';

const RULE_EDGE_PIXELS = 2;

/** A rule's intensity varies along its length, up to this multiple of its mean. */
const PEAK_TO_MEAN_RATIO = 1.5;

function collectPixelOffsets(plane, rule) {
  const offsets = new Set();
  for (const run of rule.runs) {
    const { left, top, right, bottom } = clipBox(expandBox(run, RULE_EDGE_PIXELS), plane);
    for (let y = top; y < bottom; y += 1) {
      for (let x = left; x < right; x += 1) offsets.add(y * plane.width + x);
    }
  }
  return offsets;
}

/** Subtracts each rule's own intensity. A crease is detected as a faint rule, and the text that it crosses must remain. */
export function eraseRules(intensity, { horizontalRules, verticalRules }) {
  for (const rule of [...horizontalRules, ...verticalRules]) {
    const peakIntensity = PEAK_TO_MEAN_RATIO * rule.meanIntensity;
    for (const offset of collectPixelOffsets(intensity, rule)) {
      intensity.data[offset] = Math.max(0, intensity.data[offset] - peakIntensity);
    }
  }
}
