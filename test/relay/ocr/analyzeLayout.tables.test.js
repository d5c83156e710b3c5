import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analyzeLayout } from '../../../relay/readers/ocr/layout/analyzeLayout.js';
import { countBodyGlyphs, countGlyphsByLine } from './countGlyphs.js';
import { createBox, createGrid, createLine, createPage, createParagraph, drawBoxes } from './syntheticPages.js';

function listCellValues(boxes, property) {
  return analyzeLayout(createPage(boxes)).blocks[0].rows.map((cells) => cells.map((cell) => cell[property]));
}

test('puts each line of a ruled table in its cell', () => {
  const words = [...createLine(120, 515, 2), ...createLine(420, 515, 1), ...createParagraph(420, 570, 2, 3)];

  const layout = analyzeLayout(createPage([...createGrid([100, 400, 700], [500, 550, 670]), ...words]));

  const glyphCounts = layout.blocks[0].rows.flat().map((cell) => countGlyphsByLine(layout, cell.lines));
  assert.deepEqual(glyphCounts, [[2], [1], [], [3, 3]]);
});

test('finds a table whose rules are much fainter than its text', () => {
  const page = drawBoxes(createPage(createLine(120, 515, 2)), createGrid([100, 400, 700], [500, 550]), {
    intensity: 40,
  });

  assert.deepEqual(
    analyzeLayout(page).blocks.map((block) => block.kind),
    ['table'],
  );
});

test('does not split a table row at a crease', () => {
  const creasedPage = drawBoxes(createPage(), [createBox(20, 540, 900, 2)], { intensity: 45 });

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
