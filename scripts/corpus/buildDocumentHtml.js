import { readFileSync } from 'node:fs';
import escapeHtml from 'escape-html';
import { convertToBanglaDigits } from '../../src/models/numerals.js';
import { drawHandwriting, drawPortrait, drawSeal, drawSignature, drawStampBand } from './drawMarks.js';
import { buildFontFaces } from './fontFaces.js';

const STYLESHEET = readFileSync(new URL('document.css', import.meta.url), 'utf8');
const TAG_BY_BLOCK_TYPE = { title: 'h1', heading: 'h2', paragraph: 'p', marginNote: 'p' };
const STAMP_SERIAL_RANGE = [1_000_000, 9_000_000]; // A stamp paper's serial has seven digits.

function buildContent({ spans }, random) {
  return spans
    .map((span) => (span.isHandwritten ? drawHandwriting(span.text, random) : escapeHtml(span.text)))
    .join('');
}

function buildRow(cells, random) {
  const cellElements = cells.map((cell) => `<td colspan="${cell.columnSpan}">${buildContent(cell, random)}</td>`);
  return `<tr>${cellElements.join('')}</tr>`;
}

function buildBlock(block, random) {
  if (block.rows) {
    return `<table class="${block.type}">${block.rows.map((cells) => buildRow(cells, random)).join('')}</table>`;
  }
  const tag = TAG_BY_BLOCK_TYPE[block.type];
  return `<${tag}>${buildContent(block, random)}</${tag}>`;
}

function buildSheet({ blocks, pageNumber, stampSerial }, appearance, random) {
  const { print, stamp, seal, signatureCount, portraitCount } = appearance;
  const hasStamp = stamp !== undefined && pageNumber <= stamp.pageCount;
  const buildBlocks = (selectedBlocks) => selectedBlocks.map((block) => buildBlock(block, random)).join('');
  const repeatMark = (drawMark, count) => Array.from({ length: count }, () => drawMark(random)).join('');
  const pageLabel =
    print.pageNumberPrefix === undefined ? '' : print.pageNumberPrefix + convertToBanglaDigits(pageNumber);

  return `<section class="sheet ${print.pageSize}">
    ${hasStamp ? drawStampBand(stamp) : ''}
    <header>
      <span>${hasStamp ? `কঘ ${convertToBanglaDigits(stampSerial)}` : ''}</span>
      ${repeatMark(drawSignature, signatureCount)}
    </header>
    <aside>
      ${repeatMark(drawPortrait, pageNumber === 1 ? portraitCount : 0)}
      ${buildBlocks(blocks.filter((block) => block.type === 'marginNote'))}
    </aside>
    <main>${buildBlocks(blocks.filter((block) => block.type !== 'marginNote'))}</main>
    <footer>${escapeHtml(pageLabel)}<br>${hasStamp ? escapeHtml(stamp.slogan) : ''}</footer>
    ${seal ? drawSeal(seal, random) : ''}
  </section>`;
}

export function buildDocumentHtml(pages, appearance, random) {
  const { font, fontSizePx, lineHeight, textAlign, headingStyle, tableRules } = appearance.print;
  const firstStampSerial = Math.floor(random.getValueInRange(...STAMP_SERIAL_RANGE));
  const sheets = pages.map(({ blocks }, pageIndex) =>
    buildSheet({ blocks, pageNumber: pageIndex + 1, stampSerial: firstStampSerial + pageIndex }, appearance, random),
  );
  return `<!doctype html>
    <html lang="bn">
      <style>${buildFontFaces(font)}${STYLESHEET}</style>
      <body class="headings-${headingStyle} rules-${tableRules}"
        style="font-size: ${fontSizePx}px; line-height: ${lineHeight}; text-align: ${textAlign}">
        ${sheets.join('')}
      </body>
    </html>`;
}
