import { getDeedCategory } from '../../../../src/models/deed/parsing/deedCategories.js';
import { extractDeedType } from './header/extractDeedType.js';
import { listFrontMatterTokens } from './sections/selectSections.js';
import { splitSections } from './sections/splitSections.js';

function countWords(tokens) {
  const countByWord = new Map();
  for (const { text } of tokens) countByWord.set(text, (countByWord.get(text) ?? 0) + 1);
  return countByWord;
}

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
    countByWord: countWords(tokens),
    deedType,
    category: getDeedCategory(deedType?.text ?? ''),
  };
}
