import { i18n } from './i18n.js';

const SPELLINGS_BY_RELATION = {
  father: ['পিতার নাম', 'পিতা', 'পিং', 'পীং'],
  husband: ['স্বামীর নাম', 'স্বামী', 'জওজে', 'জং'],
};
const ANY_SPELLING = Object.values(SPELLINGS_BY_RELATION).flat().join('|');
const LABELED_NAME = new RegExp(`^(${ANY_SPELLING})[\\s:ঃ-]+([^\\s:ঃ-].*)$`); // পিতাঃ- মৃত কাশেম আলী
const RELATION_LABEL = new RegExp(ANY_SPELLING); // the স্বামী of পিতা বা স্বামী: করিম

/** Replaces a deed's label for a father or a husband with the everyday word: জং করিম becomes স্বামী: করিম. */
export function formatRelation(text) {
  const [, spelling, name] = LABELED_NAME.exec(text) ?? [];
  if (!name || RELATION_LABEL.test(name)) return text;
  const relation = SPELLINGS_BY_RELATION.father.includes(spelling) ? 'father' : 'husband';
  return i18n.t(`deedValues.relations.${relation}`, { name });
}
