import { listFrontMatterTokens } from './sections/selectSections.js';
import { splitSections } from './sections/splitSections.js';

/** Joins tokenized pages into the structure that every extractor reads. */
export function parseDeed(pages) {
  const tokens = pages.flatMap((page) => page.tokens);
  const sections = splitSections(tokens);
  return {
    tokens,
    sections,
    frontMatter: listFrontMatterTokens(sections),
    marginTokens: pages.flatMap((page) => page.marginTokens),
  };
}
