import { hasAllottees } from '../../../../../src/models/deed/categoryRules.js';
import { markUncertain } from '../createField.js';

function listDagNumbers({ dags }) {
  return dags.map((dag) => dag.number.text);
}

/** A partition or exchange gives land to several parties. One name on all its rows means that OCR has lost another. */
function markSoleAllottee(allotments) {
  const names = new Set(allotments.map((land) => land.allottee.text));
  if (names.size > 1) return allotments;
  return allotments.map((land) => ({ ...land, allottee: markUncertain(land.allottee) }));
}

/** Leaves out the whole estate, which the allotments repeat. A gift or sale keeps other plots that have no allottee. */
export function selectAllotments(lands, category) {
  const allotments = lands.filter((land) => land.allottee !== null && land.transferredArea !== null);
  if (allotments.length === 0) return lands;
  if (hasAllottees(category)) return markSoleAllottee(allotments);
  const allottedNumbers = allotments.flatMap(listDagNumbers);
  return lands.filter(
    (land) => land.allottee || listDagNumbers(land).some((number) => !allottedNumbers.includes(number)),
  );
}
