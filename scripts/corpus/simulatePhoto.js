import { CHANNEL_COUNT, createBitmap, createSvg, openBitmap } from './bitmap.js';
import { drawBackground } from './drawBackground.js';
import { projectSheet } from './projectSheet.js';

const FRAME_SIZE = { width: 1500, height: 2000 };
const MAX_OFFSET_PX = 50;
const JPEG_QUALITY = 80;

function createRandomPose({ sheetScale, maxSkewDegrees, maxPerspective, maxCurlPx }, random) {
  return {
    scale: sheetScale,
    offsetXPx: random.getOffset(MAX_OFFSET_PX),
    skewRadians: (random.getOffset(maxSkewDegrees) * Math.PI) / 180,
    perspectiveX: random.getOffset(maxPerspective),
    perspectiveY: random.getOffset(maxPerspective),
    curlPx: random.getOffset(maxCurlPx),
    curlPhaseRadians: random.getOffset(Math.PI),
  };
}

/** Draws light that falls off across the frame, and the soft shadow of the phone near the bottom edge. */
function drawShadows(opacity, random) {
  return createSvg(
    FRAME_SIZE,
    `<linearGradient id="falloff" gradientTransform="rotate(${random.getOffset(180)} 0.5 0.5)">
      <stop stop-opacity="0"/><stop offset="1" stop-opacity="${opacity}"/>
    </linearGradient>
    <radialGradient id="phone">
      <stop offset="0.75" stop-opacity="${opacity * 0.7}"/><stop offset="1" stop-opacity="0"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#falloff)"/>
    <ellipse cx="${random.getValueInRange(0, 100)}%" cy="100%" rx="35%" ry="${random.getValueInRange(20, 50)}%" fill="url(#phone)"/>`,
  );
}

function addNoise(bitmap, amplitude, random) {
  const data = Uint8ClampedArray.from(bitmap.data);
  for (let index = 0; index < data.length; index += CHANNEL_COUNT) {
    const noise = random.getOffset(amplitude);
    for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) data[index + channel] += noise;
  }
  return { data, info: bitmap.info };
}

/** Returns a JPEG of the `sheet` bitmap as a phone would photograph it. */
export async function simulatePhoto(sheet, pageNumber, photoOptions, random) {
  const background = await drawBackground(photoOptions.background, FRAME_SIZE, random);
  const projectedBitmap = projectSheet(sheet, background, createRandomPose(photoOptions, random));
  const shadedBitmap = await createBitmap(
    openBitmap(projectedBitmap)
      .blur({ sigma: photoOptions.blurSigma, precision: 'float', minAmplitude: 0.05 })
      .composite([{ input: drawShadows(photoOptions.shadowOpacity, random) }]),
  );
  return openBitmap(addNoise(shadedBitmap, photoOptions.noiseAmplitude, random))
    .rotate(photoOptions.rotationDegreesByPage[pageNumber] ?? 0)
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
