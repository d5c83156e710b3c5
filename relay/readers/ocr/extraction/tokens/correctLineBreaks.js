import { NUMERIC_DATE } from './groupDates.js';
import { BREAK, hasTag, isNominative } from './token.js';

/** "খ তফসিল (…" or "তফসিল:" */
function isScheduleHeadingStart(tokens, index) {
  const nounIndex = tokens[index].key.length === 1 ? index + 1 : index;
  const noun = tokens[nounIndex];
  return (
    hasTag(noun, 'schedule', 'allotment') && isNominative(noun) && hasTag(tokens[nounIndex + 1], 'openBracket', 'colon')
  );
}

/** A unit or নং continues the number before it, and a date its label. */
function isContinuedValue(tokens, index) {
  const isLabelledDate = hasTag(tokens[index - 1], 'dateLabel') && NUMERIC_DATE.test(tokens[index].key);
  return isLabelledDate || hasTag(tokens[index], 'unit', 'numberSign');
}

function getCorrectedBreak(tokens, index) {
  const token = tokens[index];
  if (token.tableRow) return token.breakBefore;
  if (token.breakBefore === BREAK.paragraph && isContinuedValue(tokens, index)) return BREAK.wrap;
  if (token.breakBefore === BREAK.wrap && isScheduleHeadingStart(tokens, index)) return BREAK.paragraph;
  return token.breakBefore;
}

/** Breaks are measured from the lengths of lines. This corrects those that the words contradict. */
export function correctLineBreaks(tokens) {
  return tokens.map((token, index) => {
    const breakBefore = getCorrectedBreak(tokens, index);
    return breakBefore === token.breakBefore ? token : { ...token, breakBefore };
  });
}
