import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'd3-array';
import { getHeight, getWidth } from '../../../relay/readers/ocr/imaging/box.js';
import { findConnectedComponents } from '../../../relay/readers/ocr/imaging/connectedComponents.js';
import { estimateLineDirection } from '../../../relay/readers/ocr/imaging/estimateLineDirection.js';
import { mapPoint } from '../../../relay/readers/ocr/imaging/homography.js';
import { loadPageImage } from '../../../relay/readers/ocr/imaging/loadPageImage.js';
import { rectifyPage } from '../../../relay/readers/ocr/imaging/rectifyPage.js';
import { findGlyphs } from '../../../relay/readers/ocr/layout/findGlyphs.js';
import { createBox, createPage, createParagraph, createWord } from './syntheticPages.js';
import { formatBoxesAsSvg, renderJpeg, renderPhoto } from './syntheticPhotos.js';

const SIXTY_WORDS_SVG = formatBoxesAsSvg(createParagraph(80, 100, 10, 6));

async function rectifyPhoto(content, options) {
  return rectifyPage(await loadPageImage({ sourceType: 'photos', file: await renderPhoto(content, options) }));
}

/** x and y are relative to the centre of the page. */
function createConvergingLines(convergence) {
  const boxes = [];
  for (const [lineIndex, y] of range(-500, 501, 50).entries()) {
    // A varying indent prevents the words from forming columns.
    const indent = (lineIndex * 37) % 80;
    for (const x of range(indent - 440, 401, 80)) {
      boxes.push(...createWord(468 + x, 700 + Math.round(y * (1 + convergence * x))));
    }
  }
  return boxes;
}

function assertClose(actual, expected, tolerance) {
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not within ${tolerance} of ${expected}`);
}

for (const [rotationDegrees, expectedX, expectedY] of [
  [0, 200, 100],
  [10, 274, 54],
  [90, 900, 200],
  [180, 800, 900],
  [270, 100, 800],
]) {
  test(`finds the top left corner of a sheet rotated by ${rotationDegrees} degrees`, async () => {
    const { sourceMapping } = await rectifyPhoto(SIXTY_WORDS_SVG, { rotationDegrees });

    const [x, y] = mapPoint(sourceMapping.homography, 0, 0);

    assertClose(x, expectedX, 10);
    assertClose(y, expectedY, 10);
  });
}

test('crops a patterned cloth of the same hue around a sheet that nearly fills the height', async () => {
  const pattern = range(50, 800, 100).map((y) => createBox(40, y, 24, 10));
  const svg = `<svg width="800" height="840"><rect width="800" height="840" fill="#b8ae8c"/>${formatBoxesAsSvg(pattern)}
    <g transform="translate(100 20)"><rect width="600" height="800" fill="#e8dcb0"/>${SIXTY_WORDS_SVG}</g></svg>`;

  const { sourceMapping } = rectifyPage(await loadPageImage({ sourceType: 'photos', file: await renderJpeg(svg) }));

  assertClose(mapPoint(sourceMapping.homography, 0, 0)[0], 100, 10);
});

test('scales small print up to the standard letter height', async () => {
  const page = await rectifyPhoto(`<g transform="scale(0.7)">${SIXTY_WORDS_SVG}</g>`);

  assertClose(getHeight(findGlyphs(page).glyphs[0]), 20, 3);
});

test('keeps the words on both sides of a sharp shadow', async () => {
  const page = await rectifyPhoto(SIXTY_WORDS_SVG, {
    overlay: '<rect y="568" width="1000" height="432" opacity="0.4"/>',
  });

  // The shadow's edge remains as one wide component.
  const words = findGlyphs(page).glyphs.filter((glyph) => glyph.headlineY !== null && getWidth(glyph) < 100);
  assert.equal(words.length, 60);
});

test('keeps the words outside a shaded box that holds most of the text', async () => {
  const page = await rectifyPhoto(`<rect x="60" y="192" width="480" height="448" fill="#cfc9b8"/>${SIXTY_WORDS_SVG}`);

  assert.equal(findGlyphs(page).glyphs.length, 60);
});

test('distinguishes blue text from black on yellowed paper', async () => {
  const page = await rectifyPhoto(SIXTY_WORDS_SVG + formatBoxesAsSvg(createWord(80, 700), '#239'));

  assert.equal(findGlyphs(page).glyphs.filter((glyph) => glyph.isColored).length, 1);
});

test('returns null for a blank sheet', async () => {
  assert.equal(await rectifyPhoto(''), null);
});

test('returns null for a texture', () => {
  const spots = range(0, 1400, 14).flatMap((y) => range(0, 1000, 14).map((x) => createBox(x, y, 7, 7)));
  const { data, width, height } = createPage(spots).intensity;
  const pixels = new Uint8Array(3 * data.length).map((_, offset) => 255 - data[Math.floor(offset / 3)]);

  assert.equal(rectifyPage({ data: pixels, width, height, channelCount: 3 }), null);
});

test('estimates the convergence of lines under perspective', () => {
  const { intensity } = createPage(createConvergingLines(0.0001));

  const { convergence } = estimateLineDirection(findConnectedComponents(intensity, 1));

  assertClose(convergence, 0.0001, 0.00001);
});
