import { parseAmount } from '../parseAmount.js';
import { listTagIndexes, splitBefore } from '../tokens/tokenRanges.js';
import { describeArea, isFloorArea } from './areaContext.js';

/** Of "৮.২৫ শতক, যাহা স্থানীয় মাপে ৫ কাঠা", keeps the statement in a unit of fixed size. */
function mergeRestatements(statements) {
  const { token } = statements.find((statement) => !parseAmount(statement.token).isRegional) ?? statements[0];
  const { hasPart } = statements.at(-1);
  const isTransferred = !hasPart && statements.some((statement) => statement.isTransferred);
  return {
    ...statements[0],
    token,
    hasPart,
    isTransferred,
    isWhole: hasPart || (statements[0].isWhole && !isTransferred),
  };
}

/**
 * Finds each area of land, with what the words around it say: that it is transferred, that it is a whole of which a
 * part follows, or that it is a total. A flat's floor area is not land.
 */
export function readAreas(tokens) {
  const areas = listTagIndexes(tokens, 'area')
    .filter((index) => !isFloorArea(tokens, index))
    .map((index) => describeArea(tokens, index));
  return splitBefore(areas, (area) => !area.isRestatement).map(mergeRestatements);
}
