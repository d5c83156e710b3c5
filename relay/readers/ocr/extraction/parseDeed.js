import { group } from 'd3-array';
import { getDeedCategory } from '../../../../src/models/deed/parsing/deedCategories.js';
import { extractDeedType } from './header/extractDeedType.js';
import { listFrontMatterTokens } from './sections/selectSections.js';
import { splitSections } from './sections/splitSections.js';

/**
 * The input of every extractor.
 * @typedef {object} Deed
 * @property {object[]} tokens The body of every page, in reading order.
 * @property {object[]} marginTokens The endorsements in the margins.
 * @property {object[]} sections As splitSections returns them.
 * @property {object[]} frontMatter The tokens before the first party, and those of the summary.
 * @property {Map<string, object[]>} tokensByText The occurrences of each token's text.
 * @property {object | null} deedType The Field of the deed's type.
 * @property {string} category The deedCategory of that type.
 */

/** Joins tokenized pages into a Deed. */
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
    tokensByText: group(tokens, (token) => token.text),
    deedType,
    category: getDeedCategory(deedType?.text ?? ''),
  };
}
