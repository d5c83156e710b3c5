const PAGE_SEPARATOR = /^---$/m; // a line that holds only ---
const HANDWRITTEN_VALUE = /\{([^{}]*)\}/; // {৪৭৩৬}
const MERGED_CELL_MARKER = '<';
const BLOCK_TYPE_BY_PREFIX = { '# ': 'title', '## ': 'heading', '> ': 'marginNote' };

function parseContent(source) {
  // A split on one capturing group puts the captured values at the odd indexes.
  const spans = source
    .split(HANDWRITTEN_VALUE)
    .map((text, index) => ({ text, isHandwritten: index % 2 === 1 }))
    .filter((span) => span.text !== '');
  return { text: spans.map((span) => span.text).join(''), spans };
}

function parseCells(source) {
  const cells = [];
  for (const cellSource of source.split('|').map((text) => text.trim())) {
    if (cellSource === MERGED_CELL_MARKER && cells.length > 0) cells.at(-1).columnSpan += 1;
    else cells.push({ ...parseContent(cellSource), columnSpan: 1 });
  }
  return cells;
}

function parseLine(line) {
  for (const [prefix, type] of Object.entries(BLOCK_TYPE_BY_PREFIX)) {
    if (line.startsWith(prefix)) return { type, ...parseContent(line.slice(prefix.length)) };
  }
  if (line.startsWith('|') && line.endsWith('|')) return { type: 'table', rows: [parseCells(line.slice(1, -1))] };
  if (line.includes('|')) return { type: 'columns', rows: [parseCells(line)] };
  return { type: 'paragraph', ...parseContent(line) };
}

function parsePage(source) {
  const blocks = [];
  let previousType = null;
  for (const line of source.split('\n').map((text) => text.trim())) {
    if (line === '') {
      previousType = null;
      continue;
    }
    const block = parseLine(line);
    if (block.rows && block.type === previousType) blocks.at(-1).rows.push(...block.rows);
    else blocks.push(block);
    previousType = block.type;
  }
  return { blocks };
}

/**
 * Parses the text of a deed.txt into its pages.
 *
 * @typedef {{ text: string, spans: { text: string, isHandwritten: boolean }[] }} Content `text` has no markup.
 * @typedef {{ type: 'title' | 'heading' | 'marginNote' | 'paragraph' } & Content} TextBlock
 * @typedef {{ type: 'table' | 'columns', rows: (Content & { columnSpan: number })[][] }} RowBlock
 * @returns {{ blocks: (TextBlock | RowBlock)[] }[]}
 */
export function parseDeedText(source) {
  return source.split(PAGE_SEPARATOR).map(parsePage);
}
