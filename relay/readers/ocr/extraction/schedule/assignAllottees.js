import { markUncertain } from '../createField.js';
import { hasTag, isNominative } from '../tokens/token.js';
import { listFacts } from './facts.js';

/** A name in a table row covers that row. Any other covers the rows up to the next schedule's heading. */
function isInScope({ facts }, allottee, tokens) {
  if (facts.includes(allottee)) return true;
  if (allottee.token.tableRow) return false;
  const tokensBetween = tokens.slice(tokens.indexOf(allottee.sentence.at(-1)) + 1, tokens.indexOf(facts.at(-1).token));
  return !tokensBetween.some(
    (token) => hasTag(token, 'schedule', 'allotment') && isNominative(token) && !token.tableRow,
  );
}

/** Gives each row the latest allottee. Outside that name's scope it is uncertain: OCR may have lost the row's own. */
export function assignAllottees(rows, tokens) {
  let allottee;
  return rows.map((row) => {
    allottee = listFacts(row.facts, 'allottee').at(-1) ?? allottee;
    if (!allottee) return { ...row, allottee: null };
    return { ...row, allottee: isInScope(row, allottee, tokens) ? allottee.field : markUncertain(allottee.field) };
  });
}
