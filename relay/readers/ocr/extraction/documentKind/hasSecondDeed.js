import { listTitles } from '../header/extractDeedType.js';
import { listDeedNumberIndexes } from '../header/listDeedNumberIndexes.js';
import { parseDeed } from '../parseDeed.js';
import { CITING_SECTION_KINDS, listSectionTokens } from '../sections/selectSections.js';
import { includesTag, isLineStart } from '../tokens/token.js';
import { splitBefore } from '../tokens/tokenRanges.js';
import { PROSE_TAGS } from '../vocabulary/tagGroups.js';
import { isDifferentDeed, isFirstPage, readDeedIdentity } from './deedIdentity.js';

const CLOSING_SECTION_KINDS = ['signatures', 'affidavit'];

/** As many as in "৩। দলিল গ্রহীতার". */
const MAX_ROLE_DISTANCE = 3;

function hasSecondFirstPage(pages) {
  if (pages.length <= 1) return false;
  const [firstIdentity, ...laterIdentities] = pages.map(readDeedIdentity).filter(isFirstPage);
  return laterIdentities.some((identity) => isDifferentDeed(identity, firstIdentity));
}

/** A table row that names a donor or recipient lists an earlier transfer. */
function isHeaderOrPartyLine(line) {
  if (includesTag(line, 'donor', 'recipient')) {
    return !line[0].tableRow && includesTag(line.slice(0, MAX_ROLE_DISTANCE), 'donor', 'recipient');
  }
  return !includesTag(line, ...PROSE_TAGS) && (includesTag(line, 'summary') || listDeedNumberIndexes(line).length > 0);
}

/** Returns the index of each line after the first schedule's heading with which another deed could begin. */
function listPossibleStartIndexes({ tokens, sections }) {
  const schedule = sections.find((section) => section.kind === 'schedule');
  if (!schedule) return [];
  const citingTokens = new Set(listSectionTokens(sections, ...CITING_SECTION_KINDS));
  const [, ...lines] = splitBefore(tokens.slice(tokens.indexOf(schedule.tokens[0])), isLineStart);
  return lines
    .filter((line) => listTitles(line).length > 0 || (!citingTokens.has(line[0]) && isHeaderOrPartyLine(line)))
    .map((line) => tokens.indexOf(line[0]));
}

/** An endorsement or an affidavit names one party with the deed's number, so a start with no title needs both sides. */
function isDeedStart(identity, { sections }) {
  if (identity.hasTitle) return isFirstPage(identity);
  const statedGroups = identity.partyGroups.filter((group) => !group.isRoleInferred);
  const hasBothSides = new Set(statedGroups.map((group) => group.role)).size > 1;
  return hasBothSides && (isFirstPage(identity) || sections.some((section) => section.kind === 'schedule'));
}

function isSecondDeedAt(tokens, startIndex) {
  const laterPart = parseDeed([{ tokens: tokens.slice(startIndex), marginTokens: [] }]);
  const laterIdentity = readDeedIdentity(laterPart);
  if (!isDeedStart(laterIdentity, laterPart)) return false;

  const earlierPart = parseDeed([{ tokens: tokens.slice(0, startIndex), marginTokens: [] }]);
  const earlierIdentity = readDeedIdentity(earlierPart);
  if (earlierIdentity.partyGroups.length > 0) return isDifferentDeed(laterIdentity, earlierIdentity);
  // The earlier part is the last sheet of a deed whose other sheets were not sent.
  return CLOSING_SECTION_KINDS.includes(earlierPart.sections.at(-1).kind);
}

/** True when another deed begins on a later page, or anywhere after the schedule. deed is all of pages, joined. */
export function hasSecondDeed(deed, pages) {
  return (
    hasSecondFirstPage(pages) || listPossibleStartIndexes(deed).some((index) => isSecondDeedAt(deed.tokens, index))
  );
}
