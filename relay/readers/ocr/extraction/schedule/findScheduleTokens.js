import { BREAK, includesTag } from '../tokens/token.js';
import { splitBefore } from '../tokens/tokenRanges.js';

/** Headings that may stand inside a schedule: a plot's boundaries, its area or price, or the party it is allotted to. */
const INNER_KINDS = ['boundaries', 'totalArea', 'payment', 'parties', 'shares'];

function isInnerSection({ kind, isNumbered, tokens }, scheduleTokens) {
  if (!INNER_KINDS.includes(kind)) return false;
  const isLaterFormItem = isNumbered && ['totalArea', 'payment'].includes(kind) && includesTag(scheduleTokens, 'area');
  return (
    !isLaterFormItem ||
    (kind === 'totalArea' && !includesTag(scheduleTokens, 'transferred', 'connector') && includesTag(tokens, 'area'))
  );
}

function listHeadedTokens(sections) {
  const tokens = [];
  let isInSchedule = false;
  for (const section of sections) {
    isInSchedule = section.kind === 'schedule' || (isInSchedule && isInnerSection(section, tokens));
    if (isInSchedule) tokens.push(...section.tokens);
  }
  return tokens;
}

/** Without a heading, a schedule is a table of dags, or a paragraph outside the history that describes land in full. */
function listUnheadedTokens(sections) {
  for (const { kind, tokens } of sections) {
    const paragraphs = splitBefore(tokens, (token) => token.breakBefore === BREAK.paragraph);
    const index = paragraphs.findIndex((paragraph) => {
      const requiredTags = paragraph[0].tableRow ? ['dag', 'area'] : ['mouza', 'khatian', 'dag', 'area'];
      return (kind !== 'history' || paragraph[0].tableRow) && requiredTags.every((tag) => includesTag(paragraph, tag));
    });
    if (index === -1) continue;
    if (!paragraphs[index][0].tableRow) return paragraphs[index];
    return paragraphs
      .filter((paragraph, otherIndex) => otherIndex === index - 1 || (otherIndex >= index && paragraph[0].tableRow))
      .flat();
  }
  return [];
}

/** Returns the tokens of the schedule of land, or none when the pages hold no schedule. */
export function findScheduleTokens(sections) {
  const headedTokens = listHeadedTokens(sections);
  return includesTag(headedTokens, 'dag', 'khatian') ? headedTokens : listUnheadedTokens(sections);
}
