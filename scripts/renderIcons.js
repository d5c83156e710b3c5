// Usage: node scripts/renderIcons.js. Draws the icons and the splash image in assets/ from assets/logo.svg.

import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const IMAGE_SIDE_PIXELS = 1024;
const MAP_SIDE = 64;
const ICON_MAP_FRACTION = 0.66;
const PARCEL_GROUP_PATTERN = /<g[\s\S]*<\/g>/; // <g fill="#F7F4EC" ...><polygon .../></g>

const logoSvg = readFileSync('assets/logo.svg', 'utf8');
const [parcels] = logoSvg.match(PARCEL_GROUP_PATTERN);
const maskParcels = parcels.replace('#F7F4EC', '#999').replace('#F2B63D', '#FFF').replace('#0F4C3A', '#000');

/** mapFraction is the map's share of the image's width. */
function createMapSvg(content, mapFraction) {
  const side = MAP_SIDE / mapFraction;
  const origin = (MAP_SIDE - side) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${side} ${side}">${content}</svg>`;
}

function renderSvg(svg) {
  return sharp(Buffer.from(svg)).resize(IMAGE_SIDE_PIXELS, IMAGE_SIDE_PIXELS);
}

// Android may mask everything outside a circle of 66/108 of the width, which holds a square of 0.43.
const ADAPTIVE_MAP_FRACTION = 0.43;
const silhouette = `<mask id="parcels">${maskParcels}</mask><rect width="64" height="64" fill="#FFF" mask="url(#parcels)"/>`;

await renderSvg(createMapSvg(parcels, ICON_MAP_FRACTION)).flatten({ background: '#0F4C3A' }).toFile('assets/icon.png');
await renderSvg(createMapSvg(parcels, ADAPTIVE_MAP_FRACTION)).toFile('assets/adaptive-icon.png');
await renderSvg(createMapSvg(silhouette, ADAPTIVE_MAP_FRACTION)).toFile('assets/monochrome-icon.png');
await renderSvg(logoSvg).toFile('assets/splash-icon.png');
