import { readFileSync } from 'node:fs';

const BANGLA_WORD = /[\u0981-\u09d7]+/g; // each half of সাব-রেজিস্ট্রি

/** The common wording of deeds. It holds no names and no number words, where one wrong letter changes a fact. */
const LEXICON = new Set(readFileSync(new URL('./lexicon.txt', import.meta.url), 'utf8').match(BANGLA_WORD));

export function isInLexicon(text) {
  return text.match(BANGLA_WORD)?.every((word) => LEXICON.has(word)) ?? false;
}
