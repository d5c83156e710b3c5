import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analyzeLayout } from '../../../relay/readers/ocr/layout/analyzeLayout.js';
import { countBodyGlyphs, countGlyphsByLine } from './countGlyphs.js';
import { createBox, createGrid, createLine, createPage, createParagraph, drawBoxes } from './syntheticPages.js';

const HEADER_WORDS = [...createLine(120, 515, 1), ...createLine(420, 515, 1)];

function listCellValues(rules, property) {
  return analyzeLayout(createPage([...rules, ...HEADER_WORDS])).blocks[0].rows.map((cells) =>
    cells.map((cell) => cell[property]),
  );
}

test('puts each line of a ruled table in its cell', () => {
  const words = [...createLine(120, 515, 2), ...createLine(420, 515, 1), ...createParagraph(420, 570, 2, 3)];

  const layout = analyzeLayout(createPage([...createGrid([100, 400, 700], [500, 550, 670]), ...words]));

  const glyphCounts = layout.blocks[0].rows.flat().map((cell) => countGlyphsByLine(layout, cell.lines));
  assert.deepEqual(glyphCounts, [[2], [1], [], [3, 3]]);
});

test('finds a table whose rules are much fainter than its text', () => {
  const page = drawBoxes(createPage(HEADER_WORDS), createGrid([100, 400, 700], [500, 550]), {
    intensity: 40,
  });

  assert.deepEqual(
    analyzeLayout(page).blocks.map((block) => block.kind),
    ['table'],
  );
});

test('does not split a table row at a crease', () => {
  const creasedPage = drawBoxes(createPage(HEADER_WORDS), [createBox(20, 540, 900, 2)], { intensity: 45 });

  const { blocks } = analyzeLayout(drawBoxes(creasedPage, createGrid([100, 400, 700], [500, 600])));

  assert.deepEqual(
    blocks[0].rows.map((cells) => cells.length),
    [2],
  );
});

test('does not detect a table in a page border with a margin rule', () => {
  assert.deepEqual(
    countBodyGlyphs(createPage([...createGrid([40, 200, 960], [40, 1360]), ...createLine(220, 600, 4)])),
    [4],
  );
});

test('reports a cell that spans columns', () => {
  const rules = [...createGrid([100, 300, 500, 700], [500, 550]), ...createGrid([100, 500, 700], [550, 600])];

  assert.deepEqual(listCellValues(rules, 'columnSpan'), [
    [1, 1, 1],
    [2, 1],
  ]);
});

test('lists a cell that spans rows in its first row only', () => {
  const rules = [...createGrid([100, 300, 500], [500, 600]), createBox(300, 550, 200, 2)];

  assert.deepEqual(listCellValues(rules, 'columnIndex'), [[0, 1], [1]]);
});

test('returns the text in a single frame as plain lines', () => {
  assert.deepEqual(
    countBodyGlyphs(createPage([...createGrid([100, 700], [500, 560]), ...createLine(120, 520, 4)])),
    [4],
  );
});

for (const [description, faintLines] of [
  [
    "the paper's edge and two creases that fade out",
    [createBox(40, 400, 2, 600), createBox(80, 400, 2, 600), createBox(40, 450, 320, 2), createBox(40, 800, 320, 2)],
  ],
  [
    'two horizontal creases and a vertical one',
    [createBox(40, 450, 900, 2), createBox(40, 800, 900, 2), createBox(505, 400, 2, 600)],
  ],
  [
    "the paper's edges, a crease and a photograph's edge",
    [createBox(40, 400, 2, 600), createBox(40, 1000, 900, 2), createBox(40, 450, 900, 2), createBox(80, 420, 2, 90)],
  ],
]) {
  test(`keeps lines whole inside a grid of ${description}`, () => {
    const creasedPage = drawBoxes(createPage(), faintLines, { intensity: 45 });

    assert.deepEqual(countBodyGlyphs(drawBoxes(creasedPage, createParagraph(100, 500, 4, 10))), [10, 10, 10, 10]);
  });
}

test('does not split a column at a crease that is as dark as the rules', () => {
  const faintLines = [...createGrid([90, 400, 700], [480, 700]), createBox(209, 300, 2, 600)];
  const page = drawBoxes(createPage(createLine(420, 500, 1)), faintLines, { intensity: 45 });

  const layout = analyzeLayout(drawBoxes(page, createParagraph(100, 500, 4, 3)));

  assert.deepEqual(countGlyphsByLine(layout, layout.blocks[0].rows[0][0].lines), [3, 3, 3, 3]);
});
