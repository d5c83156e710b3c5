// A bitmap is sharp's raw output, `{ data, info }`, always with three channels.

import sharp from 'sharp';

export const CHANNEL_COUNT = 3;

export function createBitmap(pipeline) {
  return pipeline.removeAlpha().raw().toBuffer({ resolveWithObject: true });
}

export function openBitmap({ data, info: { width, height } }) {
  return sharp(data, { raw: { width, height, channels: CHANNEL_COUNT } });
}

export function createSvg({ width, height }, content) {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`);
}
