import { createPlane } from './plane.js';

/** Resamples both ink planes through a homography into width x height planes, and multiplies them by gain. */
export function warpInk(ink, homography, { width, height }, gain) {
  const [[xPerColumn, xPerRow, originX], [yPerColumn, yPerRow, originY], [depthPerColumn, depthPerRow]] = homography;
  const { data: source, width: sourceWidth, height: sourceHeight } = ink.darkness;
  const darkness = createPlane(width, height);
  const chroma = createPlane(width, height);

  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const scale = 1 / (depthPerColumn * column + depthPerRow * row + 1);
      const x = (xPerColumn * column + xPerRow * row + originX) * scale;
      const y = (yPerColumn * column + yPerRow * row + originY) * scale;
      if (!(x >= 0 && y >= 0 && x < sourceWidth - 1 && y < sourceHeight - 1)) continue;

      const upperOffset = (y | 0) * sourceWidth + (x | 0);
      const lowerOffset = upperOffset + sourceWidth;
      if ((source[upperOffset] | source[upperOffset + 1] | source[lowerOffset] | source[lowerOffset + 1]) === 0)
        continue;

      const fractionX = x - (x | 0);
      const upper = source[upperOffset] + fractionX * (source[upperOffset + 1] - source[upperOffset]);
      const lower = source[lowerOffset] + fractionX * (source[lowerOffset + 1] - source[lowerOffset]);
      darkness.data[row * width + column] = Math.min(255, gain * (upper + (y - (y | 0)) * (lower - upper)));
      chroma.data[row * width + column] = Math.min(
        255,
        gain * ink.chroma.data[Math.round(y) * sourceWidth + Math.round(x)],
      );
    }
  }
  return { darkness, chroma };
}
