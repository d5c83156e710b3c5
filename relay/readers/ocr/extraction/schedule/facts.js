import { hasTag } from '../tokens/token.js';

/**
 * One thing that a schedule states.
 * @typedef {object} Fact
 * @property {string} kind district, upazila, mouza, jlNo, khatian, dag, landClass, area or allottee.
 * @property {object} token Its first token.
 * @property {object[]} sentence The tokens of its sentence or table row.
 * @property {object} [field] Its Field. An area has the properties that readAreas gives instead.
 */

/** A schedule states these once, and they hold for each later row until it states them again. */
export const LOCATION_KINDS = ['district', 'upazila', 'mouza', 'jlNo'];

export function listFacts(facts, kind) {
  return facts.filter((fact) => fact.kind === kind);
}

export function hasFact(facts, kind) {
  return facts.some((fact) => fact.kind === kind);
}

/** True for "ক) … ২১ শতক আন্দরে ৭ শতক", which is a plot also where OCR has lost its dag. */
export function isPlotItem(facts) {
  return facts.some((fact) => fact.hasPart && hasTag(fact.sentence[0], 'itemNumber'));
}
