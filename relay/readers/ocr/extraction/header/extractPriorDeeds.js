import { createField } from '../createField.js';
import { listOwnDeedNumbers } from './extractDeedNumber.js';
import { listDeedCitations } from './listDeedCitations.js';

/** Returns the citations of every deed but this one. */
export function listPriorCitations(deed) {
  const ownKeys = listOwnDeedNumbers(deed).map((number) => number.key);
  return listDeedCitations(deed.tokens).filter(({ number }) => !ownKeys.includes(number.key));
}

/** Lists each cited deed once, by its first citation that has a date. */
export function extractPriorDeeds(deed) {
  const citationByKey = new Map();
  for (const citation of listPriorCitations(deed)) {
    if (!citationByKey.get(citation.number.key)?.date) citationByKey.set(citation.number.key, citation);
  }
  return [...citationByKey.values()].map(({ number, date }) => ({
    deedNumber: createField([number]),
    deedDate: date ? createField([date]) : null,
  }));
}
