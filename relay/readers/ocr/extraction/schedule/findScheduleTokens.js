import { BREAK, hasTag, includesTag } from '../tokens/token.js';
import { listPreceding, splitBefore } from '../tokens/tokenRanges.js';
import { LOCATION_KINDS } from './facts.js';

/**
 * Headings that may stand inside a schedule: a plot's boundaries, its area or price, or the party it is allotted to.
 */
const INNER_KINDS = ['boundaries', 'totalArea', 'payment', 'parties', 'shares'];

const LAND_LINE_TAGS = [...LOCATION_KINDS, 'khatian', 'dag', 'classLabel', 'area'];

/** True for a schedule that numbers its own lines, "৪। দাগ নং: ১৬", and has yet to give the area transferred. */
function isListOfItems(tokens) {
  const hasNumberedDag = tokens.some((token, index) => hasTag(token, 'dag') && hasTag(tokens[index - 1], 'itemNumber'));
  const lastAreaIndex = tokens.findLastIndex((token) => hasTag(token, 'area'));
  return lastAreaIndex === -1 || (hasNumberedDag && includesTag(listPreceding(tokens, lastAreaIndex), 'total'));
}

function isInnerSection({ kind, isNumbered }, scheduleTokens) {
  const isLaterFormItem = isNumbered && ['totalArea', 'payment'].includes(kind) && !isListOfItems(scheduleTokens);
  return INNER_KINDS.includes(kind) && !isLaterFormItem;
}

/** True for the wrong schedule, which a deed of correction gives first, and for that of the land the donor retains. */
function isOtherLandHeading(heading) {
  const isSuperseded = includesTag(heading, 'erroneous', 'past') && !includesTag(heading, 'corrected');
  return isSuperseded || (includesTag(heading, 'donor') && includesTag(heading, 'remainder'));
}

function listHeadedTokens(sections) {
  const tokens = [];
  let isInSchedule = false;
  for (const section of sections) {
    isInSchedule =
      (section.kind === 'schedule' && !isOtherLandHeading(section.heading)) ||
      (isInSchedule && isInnerSection(section, tokens));
    if (isInSchedule) tokens.push(...section.tokens);
  }
  return tokens;
}

function isLandLine(paragraph) {
  return (
    includesTag(paragraph, ...LAND_LINE_TAGS) &&
    (!includesTag(paragraph, 'verb') || hasTag(paragraph[0], 'district', 'mouza'))
  );
}

function isLandDescription(paragraph) {
  return includesTag(paragraph, 'mouza') && includesTag(paragraph, 'khatian') && !includesTag(paragraph, 'past');
}

function splitParagraphs({ tokens }) {
  return splitBefore(tokens, (token) => token.breakBefore === BREAK.paragraph);
}

/**
 * Without a heading, a schedule is a run of lines that list a dag and its area and hold no narrative, or else a
 * paragraph outside the history that describes land in full.
 */
function findUnheadedTokens(sections) {
  const paragraphs = sections.flatMap(splitParagraphs);
  const listings = splitBefore(paragraphs, (paragraph, _, run) => isLandLine(paragraph) !== isLandLine(run[0]))
    .filter((run) => isLandLine(run[0]))
    .map((run) => run.flat());
  const descriptions = sections
    .filter((section) => section.kind !== 'history')
    .flatMap(splitParagraphs)
    .filter(isLandDescription);
  return [...listings, ...descriptions].find((tokens) => includesTag(tokens, 'dag') && includesTag(tokens, 'area'));
}

/** Returns the tokens of the schedule of land, or none when the pages hold no schedule. */
export function findScheduleTokens(sections) {
  const headedTokens = listHeadedTokens(sections);
  if (includesTag(headedTokens, 'dag', 'khatian')) return headedTokens;
  // A schedule whose table OCR could not read is still a schedule.
  const isUnread = includesTag(headedTokens, 'schedule') && includesTag(headedTokens, 'mouza', 'district');
  return findUnheadedTokens(sections) ?? (isUnread ? headedTokens : []);
}
