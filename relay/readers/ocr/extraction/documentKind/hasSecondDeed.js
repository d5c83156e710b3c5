import { listTitles } from '../header/extractDeedType.js';
import { listDeedNumberIndexes } from '../header/listDeedNumberIndexes.js';
import { parseDeed } from '../parseDeed.js';
import { CITING_SECTION_KINDS, listSectionTokens } from '../sections/selectSections.js';
import { includesTag, isLineStart } from '../tokens/token.js';
import { findRunEnd, splitBefore } from '../tokens/tokenRanges.js';
import { PROSE_TAGS } from '../vocabulary/tagGroups.js';
import { isDifferentDeed, isFirstPage, readDeedIdentity } from './deedIdentity.js';

const CLOSING_SECTION_KINDS = ['signatures', 'affidavit'];

/** As many as in "৩। দলিল গ্রহীতার". */
const MAX_ROLE_DISTANCE = 3;

/** These bound the search in a long PDF. A second deed follows the first one's closing, and names its parties early. */
const MAX_CANDIDATE_COUNT = 50;
const MAX_OPENING_TOKEN_COUNT = 1000;

function readTokensIdentity(tokens) {
  return readDeedIdentity(parseDeed([{ tokens, marginTokens: [] }]));
}

/** A table row that names a donor or recipient lists an earlier transfer. */
function isHeaderOrPartyLine(line) {
  if (includesTag(line, 'donor', 'recipient')) {
    return !line[0].tableRow && includesTag(line.slice(0, MAX_ROLE_DISTANCE), 'donor', 'recipient');
  }
  return !includesTag(line, ...PROSE_TAGS) && (includesTag(line, 'summary') || listDeedNumberIndexes(line).length > 0);
}

/** Returns the tokens from the first schedule up to any first page, which may be this deed's own, sent out of order. */
function listTokensFromSchedule({ tokens, sections }, firstPageIdentities) {
  const schedule = sections.find((section) => section.kind === 'schedule');
  if (!schedule) return [];
  const pageStarts = firstPageIdentities.map((identity) => identity.tokens[0]);
  const startIndex = tokens.indexOf(schedule.tokens[0]);
  const endIndex = findRunEnd(tokens, startIndex + 1, (token) => !pageStarts.includes(token));
  return tokens.slice(startIndex, endIndex);
}

/** Returns the index of each line, after the schedule's heading, with which another deed could begin. */
function listPossibleStartIndexes(tokens, sections) {
  const citingTokens = new Set(listSectionTokens(sections, ...CITING_SECTION_KINDS));
  const [, ...lines] = splitBefore(tokens, isLineStart);
  return lines
    .filter((line) => listTitles(line).length > 0 || (!citingTokens.has(line[0]) && isHeaderOrPartyLine(line)))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((line) => tokens.indexOf(line[0]));
}

/** An endorsement or an affidavit names one party with the deed's number, so a start with no title needs both sides. */
function isDeedStart(identity) {
  if (identity.hasTitle) return isFirstPage(identity);
  const statedGroups = identity.partyGroups.filter((group) => !group.isRoleInferred);
  const hasBothSides = new Set(statedGroups.map((group) => group.role)).size > 1;
  return hasBothSides && (isFirstPage(identity) || identity.sectionKinds.includes('schedule'));
}

/** True for the closing of a deed whose other sheets were not sent. */
function isLastSheetOnly({ partyGroups, sectionKinds }) {
  return partyGroups.length === 0 && CLOSING_SECTION_KINDS.includes(sectionKinds.at(-1));
}

function hasDeedAfterSchedule(deed, firstPageIdentities) {
  const tokens = listTokensFromSchedule(deed, firstPageIdentities);
  let firstIdentity = null;
  for (const startIndex of listPossibleStartIndexes(tokens, deed.sections)) {
    const laterIdentity = readTokensIdentity(tokens.slice(startIndex, startIndex + MAX_OPENING_TOKEN_COUNT));
    if (!isDeedStart(laterIdentity)) continue;

    firstIdentity ??= readTokensIdentity(deed.tokens.slice(0, deed.tokens.indexOf(tokens[startIndex])));
    if (isLastSheetOnly(firstIdentity) || isDifferentDeed(laterIdentity, firstIdentity)) return true;
  }
  return false;
}

/** True when another deed begins on a later page, or anywhere after the schedule. deed is all of pages, joined. */
export function hasSecondDeed(deed, pages) {
  const firstPageIdentities = pages.length > 1 ? pages.map(readDeedIdentity).filter(isFirstPage) : [];
  const [firstIdentity, ...laterIdentities] = firstPageIdentities;
  if (laterIdentities.some((identity) => isDifferentDeed(identity, firstIdentity))) return true;
  return hasDeedAfterSchedule(deed, firstPageIdentities);
}
