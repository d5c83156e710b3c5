import { ROUTES } from './routeNames.js';

/** Returns the route that reopens a record. A draft or failed analysis opens at its pages. */
export function getRecordRoute(record) {
  if ('kind' in record) return { name: ROUTES.savedCalculation, params: { recordId: record.id } };
  return { name: record.status === 'done' ? ROUTES.result : ROUTES.source, params: { analysisId: record.id } };
}
