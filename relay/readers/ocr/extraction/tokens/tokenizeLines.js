import { measureLineBreak, measureWordBreak } from './measureBreaks.js';
import { tagWords } from './tagWords.js';
import { BREAK } from './token.js';
import { tokenizeWord } from './tokenizeWord.js';

/** Without pageMetrics every line is a wrap: in a cell or the margin, lines are too short to show a paragraph's end. */
function measureBreak(lines, lineIndex, wordIndex, pageMetrics) {
  if (!pageMetrics) return wordIndex === 0 ? BREAK.wrap : BREAK.none;
  const line = lines[lineIndex];
  if (wordIndex === 0) return measureLineBreak(lines[lineIndex - 1], line, pageMetrics);
  return measureWordBreak(line.words[wordIndex - 1], line.words[wordIndex], pageMetrics);
}

export function tokenizeLines(lines, pageNumber, pageMetrics) {
  const tokens = [];
  let breakBefore = BREAK.none;
  lines.forEach((line, lineIndex) => {
    line.words.forEach((word, wordIndex) => {
      breakBefore = Math.max(breakBefore, measureBreak(lines, lineIndex, wordIndex, pageMetrics));
      const wordTokens = tokenizeWord({ ...word, pageNumber }, breakBefore);
      tokens.push(...wordTokens);
      // A speck gives no token, so its break passes to the next word.
      if (wordTokens.length > 0) breakBefore = BREAK.none;
    });
  });
  return tagWords(tokens);
}

export function tokenizeRow(row, pageNumber) {
  return row.map((cell) => ({ ...cell, tokens: tokenizeLines(cell.lines, pageNumber) }));
}
