import { normalizeText } from '../textNormalization.js';
import { getAnalysisOverview } from './analysisOverview.js';

/**
 * One record in the history index: enough to list, filter and search it without loading it.
 * @typedef {object} HistoryEntry
 * @property {string} id
 * @property {'analysis' | 'area' | 'convert' | 'anaGanda' | 'unreadable'} kind
 * @property {string} createdAt Empty for an unreadable record.
 * @property {string} title The user's title or label, which may be empty.
 * @property {string} searchText
 * @property {object} overview
 */

function listSearchableValues({ donors, recipients, lands }) {
  const partyNames = [...donors, ...recipients].map((party) => party.name);
  const landValues = lands.flatMap((land) => [
    land.mouza ? `মৌজা ${land.mouza}` : '',
    ...land.dagNumbers.map((number) => `দাগ ${number}`),
    ...land.khatians.map((khatian) => `খতিয়ান ${khatian.number}`),
  ]);
  return [...partyNames, ...new Set(landValues)];
}

function createAnalysisEntry(analysis) {
  const { id, createdAt, title, result } = analysis;
  const searchText = normalizeText([title, ...(result ? listSearchableValues(result) : [])].join(' '));
  return { id, kind: 'analysis', createdAt, title, searchText, overview: getAnalysisOverview(analysis) };
}

function createCalculationEntry({ id, kind, createdAt, label, inputs, outputs, owners = [] }) {
  const { decimal, katha, shareFraction } = outputs;
  const overview = { inputs, outputs: { decimal, katha, shareFraction }, ownerCount: owners.length };
  const searchText = normalizeText([label, ...owners.map((owner) => owner.name)].join(' '));
  return { id, kind, createdAt, title: label, searchText, overview };
}

/** @returns {HistoryEntry} */
export function createHistoryEntry(record) {
  return 'kind' in record ? createCalculationEntry(record) : createAnalysisEntry(record);
}

/** @returns {HistoryEntry} */
export function createUnreadableEntry(id) {
  return { id, kind: 'unreadable', createdAt: '', title: '', searchText: '', overview: {} };
}

/** Orders entries newest first, and unreadable ones last. */
export function compareEntries(left, right) {
  if (left.createdAt < right.createdAt) return 1;
  return left.createdAt === right.createdAt && left.id < right.id ? 1 : -1;
}
