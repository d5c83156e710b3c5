import { CHANNEL_COUNT } from './bitmap.js';

const EDGE_SHADOW_WIDTH_PX = 14;
const EDGE_SHADOW_OPACITY = 0.3;
// The curl is a sine wave across the sheet. Its frequencies are in radians per half of the sheet's height.
const CURL_FREQUENCY_X = 4;
const CURL_FREQUENCY_Y = 1.5;

/** Maps a pixel of the frame to its position on the sheet, which may lie outside the sheet. */
function mapPixelToSheet(frameX, frameY, frameSize, sheetSize, pose) {
  // In these coordinates the origin is the sheet's centre and its top and bottom edges are at -1 and 1.
  const halfHeightPx = (frameSize.height * pose.scale) / 2;
  const x = (frameX - frameSize.width / 2 - pose.offsetXPx) / halfHeightPx;
  const y = (frameY - frameSize.height / 2) / halfHeightPx;
  const depth = 1 + pose.perspectiveX * x + pose.perspectiveY * y;
  const flatX = (x * Math.cos(pose.skewRadians) + y * Math.sin(pose.skewRadians)) / depth;
  const flatY = (y * Math.cos(pose.skewRadians) - x * Math.sin(pose.skewRadians)) / depth;
  const curlPx = pose.curlPx * Math.sin(CURL_FREQUENCY_X * flatX + CURL_FREQUENCY_Y * flatY + pose.curlPhaseRadians);
  return {
    x: (sheetSize.width + flatX * sheetSize.height) / 2,
    y: (sheetSize.height + flatY * sheetSize.height) / 2 + curlPx,
  };
}

function interpolateLinear(start, end, fraction) {
  return start + (end - start) * fraction;
}

function sampleBilinear({ data, info }, x, y, channel) {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const topIndex = (row * info.width + column) * CHANNEL_COUNT + channel;
  const bottomIndex = topIndex + info.width * CHANNEL_COUNT;
  const top = interpolateLinear(data[topIndex], data[topIndex + CHANNEL_COUNT], x - column);
  const bottom = interpolateLinear(data[bottomIndex], data[bottomIndex + CHANNEL_COUNT], x - column);
  return interpolateLinear(top, bottom, y - row);
}

/** Returns a bitmap of `sheet` lying on `background`. sharp has no perspective transform. */
export function projectSheet(sheet, background, pose) {
  const { info } = background;
  const data = Uint8ClampedArray.from(background.data);
  // sampleBilinear also reads the next column and row.
  const maxSheetX = sheet.info.width - 2;
  const maxSheetY = sheet.info.height - 2;
  for (let frameY = 0; frameY < info.height; frameY += 1) {
    for (let frameX = 0; frameX < info.width; frameX += 1) {
      const { x, y } = mapPixelToSheet(frameX, frameY, info, sheet.info, pose);
      const outsideDistancePx = Math.max(-x, -y, x - maxSheetX, y - maxSheetY);
      const shadowOpacity = EDGE_SHADOW_OPACITY * Math.max(0, 1 - outsideDistancePx / EDGE_SHADOW_WIDTH_PX);
      for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
        const index = (frameY * info.width + frameX) * CHANNEL_COUNT + channel;
        data[index] = outsideDistancePx > 0 ? data[index] * (1 - shadowOpacity) : sampleBilinear(sheet, x, y, channel);
      }
    }
  }
  return { data, info };
}
