import { markUncertain } from '../createField.js';
import { parseAmount } from '../parseAmount.js';
import { selectAmount } from '../selectAmount.js';
import { readAreas } from './readAreas.js';

/** Where earlier rows have subtotals, the first total after the last row is one too. */
function findScheduleTotal(rows) {
  const hasSubtotals = rows.slice(0, -1).some((row) => row.totals.length > 0);
  const totals = rows.at(-1)?.totals.slice(hasSubtotals ? 1 : 0) ?? [];
  return totals.findLast((area) => area.isTotal) ?? totals[0];
}

/** Without মোট, the first of "নাল ৬ শতক, ভিটি ৪ শতক" may be only a part. */
function selectTotal(areas) {
  const labelledTotal = areas.find((area) => area.isTotal);
  if (labelledTotal || areas.length === 0) return labelledTotal;
  const hasSeveralValues = new Set(areas.map((area) => parseAmount(area.token).value)).size > 1;
  return { ...areas[0], isIncomplete: areas[0].isIncomplete || hasSeveralValues };
}

/** Returns the total area, which the summary, the form's item for the area and the schedule may each state. */
export function extractStatedTotal({ frontMatter, sections }, scheduleTokens, rows) {
  const scheduleTokenSet = new Set(scheduleTokens);
  const areaSections = sections.filter((section) => section.kind === 'totalArea');
  const totals = [frontMatter, ...areaSections.map((section) => section.tokens)].map((tokens) => {
    const areas = readAreas(tokens).filter((area) => !area.isWhole && !scheduleTokenSet.has(area.token));
    return selectTotal(areas);
  });
  const statements = [...totals, findScheduleTotal(rows)].filter(Boolean);
  const field = selectAmount([...new Set(statements.map((area) => area.token))]);
  return statements.every((area) => area.isIncomplete) ? markUncertain(field) : field;
}
