/**
 * @typedef {{ data: Uint8Array, width: number, height: number }} Plane One byte per pixel, row by row.
 */

export const MAX_PIXEL_VALUE = 255;

export function createPlane(width, height) {
  return { data: new Uint8Array(width * height), width, height };
}

/** Returns the part of box that lies on a plane. Its width or height is not positive where there is none. */
export function clipBox({ left, top, right, bottom }, { width, height }) {
  return {
    left: Math.max(0, left),
    top: Math.max(0, top),
    right: Math.max(0, Math.min(width, right)),
    bottom: Math.min(height, bottom),
  };
}

export function transposePlane({ data, width, height }) {
  const transposedData = new Uint8Array(data.length);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      // Most of a plane is zero, and a write across rows misses the cache.
      if (data[y * width + x] !== 0) transposedData[x * height + y] = data[y * width + x];
    }
  }
  return { data: transposedData, width: height, height: width };
}

/** Sets the pixels of box to value. The box may extend past the plane. */
export function fillBox(plane, box, value) {
  const { left, top, right, bottom } = clipBox(box, plane);
  for (let y = top; y < bottom; y += 1) plane.data.fill(value, y * plane.width + left, y * plane.width + right);
}

/** Returns a copy of the pixels of box. Pixels outside the plane are zero. */
export function cropPlane(plane, box) {
  const crop = createPlane(box.right - box.left, box.bottom - box.top);
  const { left, top, right, bottom } = clipBox(box, plane);
  for (let y = top; y < bottom; y += 1) {
    const row = plane.data.subarray(y * plane.width + left, y * plane.width + right);
    crop.data.set(row, (y - box.top) * crop.width + left - box.left);
  }
  return crop;
}

/** x and y must be less than the plane's last column and row, and not negative. */
export function sampleBilinear({ data, width }, x, y) {
  const left = x | 0;
  const top = y | 0;
  const upperOffset = top * width + left;
  const lowerOffset = upperOffset + width;
  const upperValue = data[upperOffset] + (x - left) * (data[upperOffset + 1] - data[upperOffset]);
  const lowerValue = data[lowerOffset] + (x - left) * (data[lowerOffset + 1] - data[lowerOffset]);
  return upperValue + (y - top) * (lowerValue - upperValue);
}
