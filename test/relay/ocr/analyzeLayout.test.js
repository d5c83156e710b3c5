import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'd3-array';
import { analyzeLayout } from '../../../relay/readers/ocr/layout/analyzeLayout.js';
import { countBodyGlyphs, countGlyphsByLine } from './countGlyphs.js';
import {
  createBox,
  createLine,
  createPage,
  createParagraph,
  createRing,
  createWord,
  drawBoxes,
} from './syntheticPages.js';

const VIOLET_FILL = { intensity: 110, chroma: 60 };

const listGlyphs = ({ segmentImages }) => segmentImages.flatMap((segmentImage) => segmentImage.glyphs);

test('orders lines from top to bottom', () => {
  assert.deepEqual(countBodyGlyphs(createPage([...createLine(100, 700, 5), ...createLine(400, 600, 2)])), [2, 5]);
});

test('keeps a label and its distant value on one line, as two segments', () => {
  const { blocks } = analyzeLayout(createPage([...createLine(300, 600, 1), ...createLine(700, 600, 2)]));

  assert.deepEqual(
    blocks.map((line) => line.segmentIndexes),
    [[0, 1]],
  );
});

test('keeps a line in one segment after a low stroke such as that of an anusvara', () => {
  const boxes = [
    ...createLine(300, 600, 2),
    createBox(442, 613, 8, 16),
    createBox(460, 606, 12, 16),
    ...createLine(480, 600, 2),
  ];

  assert.equal(analyzeLayout(createPage(boxes)).segmentImages.length, 1);
});

test('separates two lines that a descender joins', () => {
  const page = createPage([...createLine(300, 600, 3), ...createLine(300, 634, 3), createBox(300, 620, 3, 14)]);

  assert.deepEqual(countBodyGlyphs(page), [3, 3]);
});

test('keeps a tall bracket whole', () => {
  assert.deepEqual(countBodyGlyphs(createPage([createBox(290, 585, 4, 50), ...createLine(300, 600, 2)])), [3]);
});

test('dewarps a curved line', () => {
  const words = range(10).flatMap((index) => createWord(100 + 74 * index, 600 + 2 * index));

  const innerGlyphs = listGlyphs(analyzeLayout(createPage(words))).slice(2, -2);

  assert.deepEqual(
    innerGlyphs.map((glyph) => glyph.top),
    [20, 20, 20, 20, 20, 20],
  );
});

test('keeps a point that precedes a line', () => {
  assert.deepEqual(countBodyGlyphs(createPage([createBox(293, 616, 4, 4), ...createLine(300, 600, 2)])), [3]);
});

test('keeps a number and its point far below the last word', () => {
  const number = [createBox(300, 916, 4, 4), createBox(307, 900, 12, 20)];

  assert.deepEqual(countBodyGlyphs(createPage([...createLine(300, 600, 2), ...number])), [2, 2]);
});

test('discards an isolated glyph far beside the text', () => {
  assert.deepEqual(countBodyGlyphs(createPage([...createLine(300, 600, 2), createBox(900, 600, 15, 20)])), [2]);
});

test('discards the dots of a leader', () => {
  const dots = range(372, 500, 8).map((x) => createBox(x, 617, 3, 3));

  assert.deepEqual(countBodyGlyphs(createPage([...createLine(300, 600, 1), ...dots])), [1]);
});

test('erases an underline', () => {
  assert.deepEqual(countBodyGlyphs(createPage([...createLine(300, 600, 3), createBox(300, 626, 212, 2)])), [3]);
});

test('keeps a word whole where a crease crosses it', () => {
  const creasedPage = drawBoxes(createPage(), [createBox(0, 609, 1000, 2)], { intensity: 45 });

  assert.deepEqual(countBodyGlyphs(drawBoxes(creasedPage, createWord(300, 600))), [1]);
});

test('keeps the headline of a long word', () => {
  const glyphs = listGlyphs(analyzeLayout(createPage(createWord(300, 600, 304))));

  assert.deepEqual(
    glyphs.map((glyph) => glyph.hasHeadline),
    [true],
  );
});

test('erases the stamp band', () => {
  const ornament = range(50, 950, 20).map((x) => createBox(x, 40, 2, 250));
  const page = createPage([...ornament, ...createLine(400, 150, 3), ...createLine(100, 400, 5)]);

  assert.deepEqual(countBodyGlyphs(page), [5]);
});

test('keeps the text at the top of a sheet that has no stamp band', () => {
  assert.deepEqual(countBodyGlyphs(createPage(createParagraph(100, 40, 5, 10))), [10, 10, 10, 10, 10]);
});

test('keeps coloured endorsements in the margin out of the body', () => {
  const layout = analyzeLayout(
    drawBoxes(createPage(createParagraph(220, 500, 3, 9)), createLine(50, 555, 2), VIOLET_FILL),
  );

  assert.deepEqual(countGlyphsByLine(layout, layout.blocks), [9, 9, 9]);
  assert.deepEqual(countGlyphsByLine(layout, layout.marginLines), [2]);
});

test('keeps outdented item labels in the body', () => {
  assert.deepEqual(
    countBodyGlyphs(createPage([...createParagraph(220, 500, 3, 9), ...createLine(120, 555, 1)])),
    [9, 10, 9],
  );
});

for (const [sealType, fill] of [
  ['violet', VIOLET_FILL],
  ['photocopied', { intensity: 110 }],
]) {
  const createSealedPage = () =>
    drawBoxes(drawBoxes(createPage(), createRing(335, 610, 60), fill), createLine(80, 600, 7));

  test(`erases a ${sealType} seal and keeps the words under it`, () => {
    assert.deepEqual(countBodyGlyphs(createSealedPage()), [7]);
  });

  test(`marks the words under a ${sealType} seal as occluded`, () => {
    const glyphs = listGlyphs(analyzeLayout(createSealedPage()));

    assert.deepEqual(
      glyphs.map((glyph) => glyph.isOccluded),
      [false, false, true, true, true, false, false],
    );
  });
}

test('discards a signature', () => {
  const stroke = range(500, 620).map((x) => createBox(x, Math.round(610 + 16 * Math.sin(x / 6)), 3, 3));

  assert.deepEqual(countBodyGlyphs(drawBoxes(createPage(createLine(300, 600, 2)), stroke, VIOLET_FILL)), [2]);
});
