import { parseDeedText } from '../../../scripts/corpus/parseDeedText.js';

const LINE_LENGTH = 84;
const LINE_HEIGHT = 1 / 250;
const COLUMN_GAP_LENGTH = 6;
const PAGE_LENGTH = 400;
const CELL_LINE_BREAK = '¶';
const UNCERTAIN_MARK = '?';
const UNCERTAIN_CONFIDENCE = 60;
const CLEAR_CONFIDENCE = 96;

const WORD = /\S+/g; // নং-১২৩,

/** Lays out monospaced lines from the top of a page. Offsets and lengths count characters. */
function createTypesetter() {
  let lineIndex = 0;

  function createWord(text, offset) {
    const isUncertain = text.endsWith(UNCERTAIN_MARK);
    return {
      text: isUncertain ? text.slice(0, -1) : text,
      confidence: isUncertain ? UNCERTAIN_CONFIDENCE : CLEAR_CONFIDENCE,
      isUncertain,
      boundingBox: {
        x: offset / PAGE_LENGTH,
        y: lineIndex * LINE_HEIGHT,
        width: text.length / PAGE_LENGTH,
        height: LINE_HEIGHT,
      },
    };
  }

  function createLine(text) {
    lineIndex += 1;
    return { kind: 'line', words: [...text.matchAll(WORD)].map((match) => createWord(match[0], match.index)) };
  }

  function createWrappedLines(text) {
    const lineTexts = [];
    for (const word of text.split(' ').filter(Boolean)) {
      const hasRoom = lineTexts.length > 0 && lineTexts.at(-1).length + word.length < LINE_LENGTH;
      lineTexts.push(hasRoom ? `${lineTexts.pop()} ${word}` : word);
    }
    return lineTexts.map(createLine);
  }

  function createColumnLines(rows) {
    const getColumnLength = (index) => Math.max(...rows.map((row) => row[index]?.text.length ?? 0)) + COLUMN_GAP_LENGTH;
    return rows.map((row) => createLine(row.map(({ text }, index) => text.padEnd(getColumnLength(index))).join('')));
  }

  function createTableRow(row) {
    return row.map(({ text, columnSpan }, index) => ({
      lines: text.split(CELL_LINE_BREAK).flatMap(createWrappedLines),
      columnIndex: row.slice(0, index).reduce((sum, cell) => sum + cell.columnSpan, 0),
      columnSpan,
      rowSpan: 1,
    }));
  }

  return function createBlocks({ type, text, rows }) {
    if (type === 'table') return [{ kind: 'table', rows: rows.map(createTableRow) }];
    return type === 'columns' ? createColumnLines(rows) : createWrappedLines(text);
  };
}

/**
 * Turns text in the format of deed.txt into what OCR would return for it. A word that ends in ? is uncertain, and ¶
 * breaks a line inside a table cell.
 */
export function createRecognizedPages(source) {
  return parseDeedText(source).map(({ blocks }, index) => {
    const createBlocks = createTypesetter();
    return {
      pageNumber: index + 1,
      isLegible: blocks.length > 0,
      confidence: CLEAR_CONFIDENCE,
      blocks: blocks.filter(({ type }) => type !== 'marginNote').flatMap(createBlocks),
      marginLines: blocks.filter(({ type }) => type === 'marginNote').flatMap(createBlocks),
    };
  });
}
