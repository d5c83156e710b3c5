import { applyLabelUnits } from './applyLabelUnits.js';
import { flattenTable } from './flattenTable.js';
import { groupAmounts } from './groupAmounts.js';
import { groupDates } from './groupDates.js';
import { groupItemNumbers } from './groupItemNumbers.js';
import { measureLineBreak, measurePage, measureWordBreak } from './measureBreaks.js';
import { removeNonContentLines } from './removeNonContentLines.js';
import { tagWords } from './tagWords.js';
import { BREAK } from './token.js';
import { tokenizeWord } from './tokenizeWord.js';
import { splitBefore } from './tokenRanges.js';

/** In a table cell or the margin, lines are too short to tell a paragraph's end from a wrap. */
function tokenizeNarrowLines(lines, pageNumber) {
  const tokens = lines.flatMap(({ words }) =>
    words.flatMap((word, index) => tokenizeWord({ ...word, pageNumber }, index === 0 ? BREAK.wrap : BREAK.none)),
  );
  return tagWords(tokens);
}

function tokenizeBodyLines(lines, pageNumber, pageMetrics) {
  const tokens = lines.flatMap((line, lineIndex) =>
    line.words.flatMap((word, index) => {
      const breakBefore =
        index === 0
          ? measureLineBreak(lines[lineIndex - 1], line, pageMetrics)
          : measureWordBreak(line.words[index - 1], word, pageMetrics);
      return tokenizeWord({ ...word, pageNumber }, breakBefore);
    }),
  );
  return tagWords(tokens);
}

function tokenizeTable({ rows }, pageNumber) {
  return flattenTable(
    rows.map((row) => row.map((cell) => ({ ...cell, tokens: tokenizeNarrowLines(cell.lines, pageNumber) }))),
  );
}

function groupValues(tokens) {
  return groupAmounts(applyLabelUnits(groupDates(groupItemNumbers(tokens))));
}

/** Turns a RecognizedPage into tagged tokens in reading order, with dates and amounts as single tokens. */
export function tokenizePage({ pageNumber, blocks, marginLines }) {
  const contentBlocks = removeNonContentLines(blocks);
  const pageMetrics = measurePage(contentBlocks.filter((block) => block.kind === 'line'));
  const blockGroups = splitBefore(
    contentBlocks,
    (block, _, group) => block.kind === 'table' || group[0].kind === 'table',
  );
  const tokens = blockGroups.flatMap((group) =>
    group[0].kind === 'table' ? tokenizeTable(group[0], pageNumber) : tokenizeBodyLines(group, pageNumber, pageMetrics),
  );
  return { tokens: groupValues(tokens), marginTokens: groupValues(tokenizeNarrowLines(marginLines, pageNumber)) };
}
