import { getDeedCategory } from '../../../../src/models/deed/parsing/deedCategories.js';
import { extractDeedType } from './header/extractDeedType.js';
import { listFrontMatterTokens } from './sections/selectSections.js';
import { splitSections } from './sections/splitSections.js';

/** Joins tokenized pages into the structure that every extractor reads. The category decides how several of them do. */
export function parseDeed(pages) {
  const tokens = pages.flatMap((page) => page.tokens);
  const sections = splitSections(tokens);
  const frontMatter = listFrontMatterTokens(sections);
  const deedType = extractDeedType({ tokens, frontMatter });
  return {
    tokens,
    marginTokens: pages.flatMap((page) => page.marginTokens),
    sections,
    frontMatter,
    deedType,
    category: getDeedCategory(deedType?.text ?? ''),
  };
}
