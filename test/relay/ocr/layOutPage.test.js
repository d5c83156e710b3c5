import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'd3-array';
import { layOutPage } from '../../../relay/readers/ocr/layout/layOutPage.js';
import {
  createBox,
  createGrid,
  createLine,
  createPage,
  createParagraph,
  createRing,
  createWord,
  drawInk,
} from './syntheticPages.js';

const VIOLET_INK = { darkness: 110, chroma: 60 };

const listGlyphs = ({ strips }) => strips.flatMap((strip) => strip.glyphs);

function countGlyphsByLine({ strips }, lines) {
  return lines.map((line) => line.stripIndexes.flatMap((stripIndex) => strips[stripIndex].glyphs).length);
}

function countBodyGlyphs(page) {
  const layout = layOutPage(page);
  return countGlyphsByLine(layout, layout.blocks);
}

function describeCells(boxes, property) {
  return layOutPage(createPage(boxes)).blocks[0].rows.map((cells) => cells.map((cell) => cell[property]));
}

test('orders lines from top to bottom', () => {
  assert.deepEqual(countBodyGlyphs(createPage([...createLine(100, 700, 5), ...createLine(400, 600, 2)])), [2, 5]);
});

test('keeps a label and its distant value on one line, as two strips', () => {
  const { blocks } = layOutPage(createPage([...createLine(300, 600, 1), ...createLine(700, 600, 2)]));

  assert.deepEqual(
    blocks.map((line) => line.stripIndexes),
    [[0, 1]],
  );
});

test('keeps a line in one strip after a low stroke such as that of an anusvara', () => {
  const boxes = [
    ...createLine(300, 600, 2),
    createBox(442, 613, 8, 16),
    createBox(460, 606, 12, 16),
    ...createLine(480, 600, 2),
  ];

  assert.equal(layOutPage(createPage(boxes)).strips.length, 1);
});

test('separates two lines that a descender joins', () => {
  const page = createPage([...createLine(300, 600, 3), ...createLine(300, 634, 3), createBox(300, 620, 3, 14)]);

  assert.deepEqual(countBodyGlyphs(page), [3, 3]);
});

test('keeps a tall bracket whole', () => {
  assert.deepEqual(countBodyGlyphs(createPage([createBox(290, 585, 4, 50), ...createLine(300, 600, 2)])), [3]);
});

test('straightens a line that bends', () => {
  const words = range(10).flatMap((index) => createWord(100 + 74 * index, 600 + 2 * index));

  const innerGlyphs = listGlyphs(layOutPage(createPage(words))).slice(2, -2);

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

test('drops a lone shape far beside the text', () => {
  assert.deepEqual(countBodyGlyphs(createPage([...createLine(300, 600, 2), createBox(900, 600, 15, 20)])), [2]);
});

test('drops the dots of a line to be filled in', () => {
  const dots = range(372, 500, 8).map((x) => createBox(x, 617, 3, 3));

  assert.deepEqual(countBodyGlyphs(createPage([...createLine(300, 600, 1), ...dots])), [1]);
});

test('erases an underline', () => {
  assert.deepEqual(countBodyGlyphs(createPage([...createLine(300, 600, 3), createBox(300, 626, 212, 2)])), [3]);
});

test('keeps a word whole where a crease crosses it', () => {
  const creasedPage = drawInk(createPage(), [createBox(0, 609, 1000, 2)], { darkness: 45 });

  assert.deepEqual(countBodyGlyphs(drawInk(creasedPage, createWord(300, 600))), [1]);
});

test('keeps the headline of a long word', () => {
  const glyphs = listGlyphs(layOutPage(createPage(createWord(300, 600, 304))));

  assert.deepEqual(
    glyphs.map((glyph) => glyph.hasHeadline),
    [true],
  );
});

test('skips the stamp band', () => {
  const ornament = range(50, 950, 20).map((x) => createBox(x, 40, 2, 250));
  const page = createPage([...ornament, ...createLine(400, 150, 3), ...createLine(100, 400, 5)]);

  assert.deepEqual(countBodyGlyphs(page), [5]);
});

test('does not take text at the top of a plain sheet for a stamp band', () => {
  assert.deepEqual(countBodyGlyphs(createPage(createParagraph(100, 40, 5, 10))), [10, 10, 10, 10, 10]);
});

test('puts each line of a ruled table in its cell', () => {
  const words = [...createLine(120, 515, 2), ...createLine(420, 515, 1), ...createParagraph(420, 570, 2, 3)];

  const layout = layOutPage(createPage([...createGrid([100, 400, 700], [500, 550, 670]), ...words]));

  const glyphCounts = layout.blocks[0].rows.flat().map((cell) => countGlyphsByLine(layout, cell.lines));
  assert.deepEqual(glyphCounts, [[2], [1], [], [3, 3]]);
});

test('finds a table whose rules are much fainter than its text', () => {
  const page = drawInk(createPage(createLine(120, 515, 2)), createGrid([100, 400, 700], [500, 550]), { darkness: 40 });

  assert.deepEqual(
    layOutPage(page).blocks.map((block) => block.kind),
    ['table'],
  );
});

test('does not take a crease across a table for a rule', () => {
  const creasedPage = drawInk(createPage(), [createBox(20, 540, 900, 2)], { darkness: 45 });

  const { blocks } = layOutPage(drawInk(creasedPage, createGrid([100, 400, 700], [500, 600])));

  assert.deepEqual(
    blocks[0].rows.map((cells) => cells.length),
    [2],
  );
});

test('does not take a page border with a margin rule for a table', () => {
  assert.deepEqual(
    countBodyGlyphs(createPage([...createGrid([40, 200, 960], [40, 1360]), ...createLine(220, 600, 4)])),
    [4],
  );
});

test('reports a cell that spans columns', () => {
  const rules = [...createGrid([100, 300, 500, 700], [500, 550]), ...createGrid([100, 500, 700], [550, 600])];

  assert.deepEqual(describeCells(rules, 'columnSpan'), [
    [1, 1, 1],
    [2, 1],
  ]);
});

test('lists a cell that spans rows in its first row only', () => {
  const rules = [...createGrid([100, 300, 500], [500, 600]), createBox(300, 550, 200, 2)];

  assert.deepEqual(describeCells(rules, 'columnIndex'), [[0, 1], [1]]);
});

test('gives the text in a single frame as plain lines', () => {
  assert.deepEqual(
    countBodyGlyphs(createPage([...createGrid([100, 700], [500, 560]), ...createLine(120, 520, 4)])),
    [4],
  );
});

test('keeps coloured endorsements in the margin out of the body', () => {
  const layout = layOutPage(drawInk(createPage(createParagraph(220, 500, 3, 9)), createLine(50, 555, 2), VIOLET_INK));

  assert.deepEqual(countGlyphsByLine(layout, layout.blocks), [9, 9, 9]);
  assert.deepEqual(countGlyphsByLine(layout, layout.marginLines), [2]);
});

test('keeps hanging item labels in the body', () => {
  assert.deepEqual(
    countBodyGlyphs(createPage([...createParagraph(220, 500, 3, 9), ...createLine(120, 555, 1)])),
    [9, 10, 9],
  );
});

for (const [sealName, ink] of [
  ['violet', VIOLET_INK],
  ['photocopied', { darkness: 110 }],
]) {
  const createSealedPage = () => drawInk(drawInk(createPage(), createRing(335, 610, 60), ink), createLine(80, 600, 7));

  test(`erases a ${sealName} seal and keeps the words under it`, () => {
    assert.deepEqual(countBodyGlyphs(createSealedPage()), [7]);
  });

  test(`marks the words under a ${sealName} seal as obstructed`, () => {
    const glyphs = listGlyphs(layOutPage(createSealedPage()));

    assert.deepEqual(
      glyphs.map((glyph) => glyph.isObstructed),
      [false, false, true, true, true, false, false],
    );
  });
}

test('drops a signature', () => {
  const stroke = range(500, 620).map((x) => createBox(x, Math.round(610 + 16 * Math.sin(x / 6)), 3, 3));

  assert.deepEqual(countBodyGlyphs(drawInk(createPage(createLine(300, 600, 2)), stroke, VIOLET_INK)), [2]);
});
