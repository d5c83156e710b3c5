import { createLazyGetter } from '../deed/createLazyGetter.js';
import { createMatchKey } from '../deed/parsing/foldSpelling.js';
import { ABBREVIATION_ENTRIES } from './entries/abbreviations.js';
import { DEED_TYPE_ENTRIES } from './entries/deedTypes.js';
import { FORMULA_ENTRIES } from './entries/formulas.js';
import { LAND_CLASS_ENTRIES } from './entries/landClasses.js';
import { PEOPLE_ENTRIES } from './entries/people.js';
import { QUANTITY_ENTRIES } from './entries/quantities.js';
import { RECORD_ENTRIES } from './entries/records.js';
import { RIGHT_ENTRIES } from './entries/rights.js';

const ENTRIES_BY_TOPIC = {
  deed_types: DEED_TYPE_ENTRIES,
  records: RECORD_ENTRIES,
  people: PEOPLE_ENTRIES,
  rights: RIGHT_ENTRIES,
  quantities: QUANTITY_ENTRIES,
  land_classes: LAND_CLASS_ENTRIES,
  abbreviations: ABBREVIATION_ENTRIES,
  formulas: FORMULA_ENTRIES,
};

export const GLOSSARY_TOPICS = Object.keys(ENTRIES_BY_TOPIC);

/**
 * Returns every entry, by topic. The meanings are model-written and have had no legal review.
 * difficulty runs from 1 (most landowners know it) to 3 (archaic or technical). isHomonym marks a term that is also an
 * everyday word or a name, such as আনা or আমিন. variants omit the spellings that createMatchKey already merges.
 * @returns {{ term: string, variants: string[], topic: string, difficulty: 1 | 2 | 3, isHomonym: boolean,
 *   meaningBn: string }[]}
 */
export const listGlossaryEntries = createLazyGetter(() =>
  GLOSSARY_TOPICS.flatMap((topic) => ENTRIES_BY_TOPIC[topic].map((entry) => ({ isHomonym: false, ...entry, topic }))),
);

export function listSpellingKeys({ term, variants }) {
  return [term, ...variants].map(createMatchKey);
}

export const getEntryBySpellingKey = createLazyGetter(
  () => new Map(listGlossaryEntries().flatMap((entry) => listSpellingKeys(entry).map((key) => [key, entry]))),
);

/** Returns the entry that has this term or variant, or null. */
export function getGlossaryEntry(spelling) {
  return getEntryBySpellingKey().get(createMatchKey(spelling)) ?? null;
}
