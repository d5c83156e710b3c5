import { hasTag, isContinuation } from '../tokens/token.js';
import { findRunEnd, findRunStart, listNeighbors, listTagIndexes } from '../tokens/tokenRanges.js';

const MAX_DATE_DISTANCE = 12;
const MAX_NAME_TOKEN_COUNT = 5;

/** দলিল নং ২৭৭১, or নং ২৭৭১ দলিল */
function hasLabelBefore(tokens, index) {
  const signIndex = findRunStart(tokens, index, (token) => hasTag(token, 'sign')) - 1;
  const noun = isContinuation(tokens[signIndex]) ? tokens[signIndex - 1] : tokens[index + 1];
  return hasTag(tokens[signIndex], 'numberSign') && hasTag(noun, 'deed', 'deedType');
}

/** ৬১০৫ নং সাফ কবলা দলিলে */
function hasLabelAfter(tokens, index) {
  if (!hasTag(tokens[index + 1], 'numberSign')) return false;
  const isQualifier = (token, otherIndex) =>
    hasTag(token, 'titleWord', 'registry', 'numberWord', 'counter', 'past', 'colon') &&
    otherIndex - index <= MAX_NAME_TOKEN_COUNT;
  const nounIndex = findRunEnd(tokens, index + 2, isQualifier);
  return hasTag(tokens[nounIndex], 'deed', 'deedType') && !hasTag(tokens[nounIndex + 1], 'donor', 'recipient');
}

/** Returns the index of each number that is labelled as a deed's, whether this deed's or an earlier one's. */
export function listDeedNumberIndexes(tokens) {
  return listTagIndexes(tokens, 'number').filter(
    (index) => hasLabelBefore(tokens, index) || hasLabelAfter(tokens, index),
  );
}

/** Returns each deed number with the nearest date in its sentence that no earlier number has taken. */
export function listDeedCitations(tokens) {
  const takenDates = new Set();
  return listDeedNumberIndexes(tokens).map((index) => {
    const getDistance = (token) => Math.abs(tokens.indexOf(token, Math.max(0, index - MAX_DATE_DISTANCE)) - index);
    const [date] = listNeighbors(tokens, index, MAX_DATE_DISTANCE)
      .filter((token) => hasTag(token, 'date') && !takenDates.has(token))
      .sort((left, right) => getDistance(left) - getDistance(right));
    takenDates.add(date);
    return { index, number: tokens[index], date };
  });
}
