import { parseDeed } from '../parseDeed.js';
import { findPartyGroups } from '../parties/findPartyGroups.js';
import { hasTag, includesTag } from '../tokens/token.js';
import { isFirstPage, readDeedIdentity } from './deedIdentity.js';
import { findSupportingPaperKind } from './findSupportingPaperKind.js';
import { hasSecondDeed } from './hasSecondDeed.js';

/** The later sheets of a deed name no party, so they are recognized by their headings. */
const MIN_DEED_SECTION_COUNT = 3;
const DEED_SECTION_KINDS = [
  'history',
  'shares',
  'schedule',
  'boundaries',
  'payment',
  'map',
  'corrections',
  'affidavit',
  'signatures',
];

/** The tenancy of a shop or the sale of a car has parties too. */
function isAboutLand({ tokens, frontMatter }) {
  const hasLandWord = tokens.some((token) => hasTag(token, 'land') && !hasTag(token, 'anyProperty'));
  return includesTag(tokens, 'mouza', 'dag', 'khatian') || (hasLandWord && !includesTag(frontMatter, 'rent'));
}

function isDeed(deed) {
  const partyGroupCount = findPartyGroups(deed).length;
  const sectionKinds = new Set(
    deed.sections.map(({ kind }) => kind).filter((kind) => DEED_SECTION_KINDS.includes(kind)),
  );
  if (partyGroupCount >= 2 || sectionKinds.size >= MIN_DEED_SECTION_COUNT) return true;
  const headings = deed.sections.flatMap((section) => section.heading);
  return deed.deedType !== null && (partyGroupCount > 0 || includesTag(headings, 'schedule', 'summary'));
}

/**
 * Decides what kind of document the tokenized pages are. A khatian, receipt or certificate sent with a deed is a
 * supporting paper: it is left out of `deed`, and does not make the upload several deeds.
 * @returns {{ documentKind: string, deed: object }}
 */
export function classifyPages(pages) {
  const parsedPages = pages.map((page) => parseDeed([page]));
  const paperKinds = parsedPages.map(findSupportingPaperKind);
  const deedPages = parsedPages.filter((_, index) => paperKinds[index] === null);
  const deed = deedPages.length === 1 ? deedPages[0] : parseDeed(deedPages);
  if (hasSecondDeed(deed, deedPages)) return { documentKind: 'multiple_deeds', deed };

  // Behind a supporting paper, a page that opens no deed may be that paper's own next page.
  const hasDeedPage = paperKinds[0] === null || deedPages.some((page) => isFirstPage(readDeedIdentity(page)));
  if (hasDeedPage && isAboutLand(deed) && isDeed(deed)) return { documentKind: 'deed', deed };
  return { documentKind: paperKinds.includes('khatian') ? 'khatian' : 'other', deed };
}
