import { selectAmount } from '../selectAmount.js';
import { readAreas } from './readAreas.js';

/** Where earlier rows have subtotals, the first total after the last row is one too. */
function findScheduleTotal(rows) {
  const hasSubtotals = rows.slice(0, -1).some((row) => row.totals.length > 0);
  const totals = rows.at(-1)?.totals.slice(hasSubtotals ? 1 : 0) ?? [];
  return totals.findLast((area) => area.isTotal) ?? totals[0];
}

/** Returns the total area, which the summary, the form's item for the area and the schedule may each state. */
export function extractStatedTotal({ frontMatter, sections }, scheduleTokens, rows) {
  const scheduleTokenSet = new Set(scheduleTokens);
  const areaSections = sections.filter((section) => section.kind === 'totalArea');
  const totals = [frontMatter, ...areaSections.map((section) => section.tokens)].map((tokens) => {
    const areas = readAreas(tokens).filter((area) => !area.isWhole && !scheduleTokenSet.has(area.token));
    return areas.find((area) => area.isTotal) ?? areas[0];
  });
  const totalTokens = [...totals, findScheduleTotal(rows)].filter(Boolean).map((area) => area.token);
  return selectAmount([...new Set(totalTokens)]);
}
