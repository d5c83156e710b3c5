import { readHeading } from './readHeading.js';

/**
 * Splits a deed at its headings, which are known by their words and never by their item numbers. The text before the
 * first heading is the 'preamble'. A section's tokens include its heading.
 * @returns {{ kind: string, isNumbered: boolean, heading: object[], body: object[], tokens: object[] }[]}
 */
export function splitSections(tokens) {
  const starts = [{ kind: 'preamble', isNumbered: false, heading: [], startIndex: 0, endIndex: 0 }];
  let index = 0;
  while (index < tokens.length) {
    const match = readHeading(tokens, index);
    if (match) starts.push({ ...match, startIndex: index });
    index = match?.endIndex ?? index + 1;
  }
  return starts.map(({ startIndex, endIndex, ...section }, sectionIndex) => {
    const sectionEnd = starts[sectionIndex + 1]?.startIndex;
    return { ...section, body: tokens.slice(endIndex, sectionEnd), tokens: tokens.slice(startIndex, sectionEnd) };
  });
}
