import { BREAK, hasTag, isNominative } from './token.js';

/** "খ তফসিল (…" or "তফসিল:" */
function isScheduleHeadingStart(tokens, index) {
  const nounIndex = tokens[index].key.length === 1 ? index + 1 : index;
  const noun = tokens[nounIndex];
  return (
    hasTag(noun, 'schedule', 'allotment') && isNominative(noun) && hasTag(tokens[nounIndex + 1], 'openBracket', 'colon')
  );
}

function getCorrectedBreak(tokens, index) {
  const token = tokens[index];
  if (token.tableRow) return token.breakBefore;
  if (token.breakBefore === BREAK.paragraph && hasTag(token, 'unit', 'numberSign')) return BREAK.wrap;
  if (token.breakBefore === BREAK.wrap && isScheduleHeadingStart(tokens, index)) return BREAK.paragraph;
  return token.breakBefore;
}

/** Whatever the length of the line before it, a unit or নং continues a paragraph, and a schedule's heading begins one. */
export function correctLineBreaks(tokens) {
  return tokens.map((token, index) => {
    const breakBefore = getCorrectedBreak(tokens, index);
    return breakBefore === token.breakBefore ? token : { ...token, breakBefore };
  });
}
