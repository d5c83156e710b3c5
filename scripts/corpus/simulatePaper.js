import sharp from 'sharp';
import { createBitmap, createSvg, openBitmap } from './bitmap.js';

// contrast below 1 fades the ink; above 1 it thickens the strokes, as toner does.
const PAPER_BY_NAME = {
  white: { color: '#f8f7f3', saturation: 1, contrast: 1, stainCount: 0, speckCount: 0 },
  cream: { color: '#f5eeda', saturation: 1, contrast: 0.95, stainCount: 0, speckCount: 20 },
  cartridge: { color: '#e2ece6', saturation: 1, contrast: 0.95, stainCount: 1, speckCount: 40 },
  yellowed: { color: '#e9d6a4', saturation: 0.8, contrast: 0.85, stainCount: 7, speckCount: 120 },
  photocopy: { color: '#eeeeee', saturation: 0, contrast: 1.3, stainCount: 0, speckCount: 350 },
};

const GRADIENTS = `
  <radialGradient id="stain">
    <stop stop-color="#9a6a20" stop-opacity="0.28"/><stop offset="1" stop-color="#9a6a20" stop-opacity="0"/>
  </radialGradient>
  <linearGradient id="crease" x2="0" y2="1">
    <stop stop-opacity="0"/><stop offset="0.78" stop-opacity="0.1"/><stop offset="0.8" stop-opacity="0.36"/>
    <stop offset="0.83" stop-opacity="0.03"/><stop offset="1" stop-opacity="0"/>
  </linearGradient>`;

export const PAPER_NAMES = Object.keys(PAPER_BY_NAME);

function buildSaturationMatrix(saturation) {
  const offDiagonalWeight = (1 - saturation) / 3;
  const diagonalWeight = saturation + offDiagonalWeight;
  return [
    [diagonalWeight, offDiagonalWeight, offDiagonalWeight],
    [offDiagonalWeight, diagonalWeight, offDiagonalWeight],
    [offDiagonalWeight, offDiagonalWeight, diagonalWeight],
  ];
}

function drawCircles({ count, maxRadiusPx, fill }, { width, height }, random) {
  const circles = Array.from({ length: count }, () => {
    const radiusPx = random.getValueInRange(maxRadiusPx / 4, maxRadiusPx);
    return `<circle cx="${random.getValueInRange(0, width)}" cy="${random.getValueInRange(0, height)}" r="${radiusPx}"/>`;
  });
  return `<g fill="${fill}">${circles.join('')}</g>`;
}

function drawCreases(creaseCount, { width, height }, random) {
  const creases = Array.from({ length: creaseCount }, (_, index) => {
    const y = (height * (index + 1)) / (creaseCount + 1) + random.getValueInRange(-100, -40);
    return `<rect y="${y}" width="${width}" height="90" transform="skewY(${random.getOffset(0.8)})"/>`;
  });
  return `<g fill="url(#crease)">${creases.join('')}</g>`;
}

/** Returns a bitmap of `sheetImage` as it looks on the given paper. */
export async function simulatePaper(sheetImage, { type, creaseCount, blurSigma }, random) {
  const { color, saturation, contrast, stainCount, speckCount } = PAPER_BY_NAME[type];
  const printedBitmap = await createBitmap(
    sharp(sheetImage)
      .recomb(buildSaturationMatrix(saturation))
      .blur(blurSigma)
      .linear(contrast, 255 * (1 - contrast)),
  );
  const layers = [
    GRADIENTS,
    `<rect width="100%" height="100%" fill="${color}"/>`,
    drawCircles({ count: stainCount, maxRadiusPx: 260, fill: 'url(#stain)' }, printedBitmap.info, random),
    drawCircles({ count: speckCount, maxRadiusPx: 2, fill: '#555' }, printedBitmap.info, random),
    drawCreases(creaseCount, printedBitmap.info, random),
  ];
  const paperSvg = createSvg(printedBitmap.info, layers.join(''));
  return createBitmap(openBitmap(printedBitmap).composite([{ input: paperSvg, blend: 'multiply' }]));
}
