import { listTitles } from '../header/extractDeedType.js';
import { hasTag, includesTag } from '../tokens/token.js';
import { listStandaloneLines, listTagIndexes } from '../tokens/tokenRanges.js';
import { PROSE_TAGS } from '../vocabulary/tagGroups.js';

/** A letterhead or a form number may precede the title. */
const TITLE_SEARCH_TOKEN_COUNT = 60;
const NON_TITLE_TAGS = [...PROSE_TAGS, 'itemNumber', 'number', 'colon', 'fullStop', 'nonParty', 'deedType'];
const DEED_TEXT_TAGS = ['schedule', 'boundary', 'donor', 'firstParty', 'firstPerson'];

/** A letter, application or notice has a "বিষয়:" line. */
function isLetter(frontMatter) {
  const hasSubject = listTagIndexes(frontMatter, 'subject').some((index) => hasTag(frontMatter[index + 1], 'colon'));
  return hasSubject && !includesTag(frontMatter, 'nature', 'summary');
}

function hasOtherPaperTitle(frontMatter) {
  return listStandaloneLines(frontMatter)
    .filter((line) => frontMatter.indexOf(line[0]) < TITLE_SEARCH_TOKEN_COUNT)
    .some((line) => includesTag(line, 'otherPaper') && !includesTag(line, ...NON_TITLE_TAGS));
}

function isKhatian({ tokens, frontMatter }) {
  const hasOwnersAndShares = includesTag(tokens, 'owner') && includesTag(tokens, 'share');
  return includesTag(frontMatter, 'khatian') && hasOwnersAndShares && !includesTag(tokens, ...DEED_TEXT_TAGS);
}

/** Returns 'khatian' or 'other' for a page that identifies itself as another kind of document, and otherwise null. */
export function findSupportingPaperKind(page) {
  if (isLetter(page.frontMatter)) return 'other';
  if (listTitles(page.frontMatter).length > 0) return null;
  if (hasOtherPaperTitle(page.frontMatter)) return 'other';
  return isKhatian(page) ? 'khatian' : null;
}
