import { markUncertain } from '../createField.js';

function markNumbersUncertain(entries) {
  return entries.map((entry) => ({ ...entry, number: markUncertain(entry.number) }));
}

/** Marks the dags, khatians and area of a land that the deed may not transfer at all. */
export function markPlotUncertain(land) {
  return {
    ...land,
    dags: markNumbersUncertain(land.dags),
    khatians: markNumbersUncertain(land.khatians),
    transferredArea: markUncertain(land.transferredArea),
  };
}
