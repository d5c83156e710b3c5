import { extractDeedNumber } from '../header/extractDeedNumber.js';
import { listTitles } from '../header/extractDeedType.js';
import { findNameMention } from '../names/nameMentions.js';
import { parseDeed } from '../parseDeed.js';
import { findPartyGroups } from '../parties/findPartyGroups.js';
import { hasTag, includesTag } from '../tokens/token.js';
import { findSupportingPaperKind } from './findSupportingPaperKind.js';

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

/** Returns what identifies the deed that a page opens, or null for any later page. */
function readOpening(page) {
  const deedNumber = extractDeedNumber({ ...page, sections: [], marginTokens: [] });
  const hasTitle = listTitles(page.frontMatter).length > 0;
  const hasType = hasTitle || includesTag(page.frontMatter, 'nature') || includesTag(page.tokens, 'formulaEnd');
  const names = findPartyGroups(page).flatMap((group) => group.persons.map((person) => person.name));
  const isOpening = names.length > 0 ? hasType || deedNumber !== null : hasTitle && deedNumber !== null;
  return isOpening ? { deedNumber, names, tokens: page.tokens } : null;
}

/** A page photographed twice, or a title repeated on each sheet, opens the same deed again. */
function isAnotherDeed(opening, firstOpening) {
  const numbers = [opening, firstOpening].map(({ deedNumber }) => deedNumber);
  if (numbers.every((number) => number?.extractionStatus === 'clear')) return numbers[0].text !== numbers[1].text;
  const hasOwnName = (left, right) => left.names.some((name) => !findNameMention(right.tokens, name));
  return hasOwnName(opening, firstOpening) && hasOwnName(firstOpening, opening);
}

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
  const deed = parseDeed(deedPages);

  const [firstOpening, ...laterOpenings] = deedPages.map(readOpening).filter(Boolean);
  if (laterOpenings.some((opening) => isAnotherDeed(opening, firstOpening))) {
    return { documentKind: 'multiple_deeds', deed };
  }
  if (isAboutLand(deed) && isDeed(deed) && (paperKinds[0] === null || firstOpening)) {
    return { documentKind: 'deed', deed };
  }
  return { documentKind: paperKinds.includes('khatian') ? 'khatian' : 'other', deed };
}
