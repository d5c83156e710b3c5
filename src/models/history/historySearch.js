import { normalizeText } from '../textNormalization.js';
import { CALCULATION_KINDS } from './calcRecordSchema.js';

export const HISTORY_FILTERS = ['all', 'analysis', ...CALCULATION_KINDS];

const WORD_SEPARATOR = /[\s,]+/; // the ", " of দাগ ২৬২, শিমুলতলী
// People type these between a label and its number, as in দাগ নং ২৬২.
const STOP_WORDS = ['নং', 'নম্বর', 'নাম্বার'];

/** Returns the entries that pass the filter and hold every word of the query, in either digit set. */
export function searchEntries(entries, { filter, query }) {
  const words = normalizeText(query).split(WORD_SEPARATOR);
  const requiredWords = words.length > 1 ? words.filter((word) => !STOP_WORDS.includes(word)) : words;

  let matches = filter === 'all' ? entries : entries.filter((entry) => entry.kind === filter);
  for (const word of requiredWords) matches = matches.filter((entry) => entry.searchText.includes(word));
  return matches;
}
