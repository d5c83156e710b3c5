import { createWordKey, listWordKeys, REPH } from '../vocabulary/matchVocabulary.js';
import { NAME_WORDS } from '../vocabulary/nameWords.js';
import { WORD_SPELLINGS } from '../vocabulary/wordSpellings.js';

/** What OCR makes of ন্ত, স্ক, ব্ব and আ: মোস্তাজ for মোন্তাজ. */
const SUBSTITUTED_CONJUNCTS = ['স্ত', 'ঙ্ক', 'ম্ক', 'ন্ব', 'ত্যা'];

/** Common parts of rare names, in which such a conjunct is correct. */
const CONJUNCT_STEMS = ['তিস্তা', 'রাস্তা', 'বাস্তু', 'বস্তি', 'শঙ্কর'];

const IMPOSSIBLE_CONJUNCT = /[খঘছঝঠঢথধফভ]্[^রযবলনম]/; // the ছ্ফ of ছ্ফা
const SPLIT_DIPHTHONG_SIGN = /ঁ[ক-হ]\u09bc?[েো]$/; // the end of বাঁড়ে, for বাড়ৈ
const VILLAGE_ENDING_WITHOUT_NASAL = /[^্]গাও?$/; // the end of সোনারগা, for সোনারগাঁ

const KEYS_WITHOUT_REPH = new Set(
  [...NAME_WORDS.map(createWordKey), ...listWordKeys(WORD_SPELLINGS.organization)]
    .filter((key) => key.includes(REPH))
    .map((key) => key.replace(REPH, '')),
);

/** OCR drops a reph or a chandrabindu, and reads a final া as a danda: প্রপাটিজ, সোনারগা, পটিয়। */
function hasLostSign({ text, key }, tokensByText) {
  return KEYS_WITHOUT_REPH.has(key) || VILLAGE_ENDING_WITHOUT_NASAL.test(text) || tokensByText.has(`${text}া`);
}

function hasSubstitutedConjunct(text) {
  const isInText = (part) => text.includes(part);
  return SUBSTITUTED_CONJUNCTS.some(isInText) && !CONJUNCT_STEMS.some(isInText);
}

/** True for a rare word with the form of an error that OCR makes with high confidence, so that voting misses it. */
export function isSystematicMisreading(token, tokensByText) {
  const isMalformed = IMPOSSIBLE_CONJUNCT.test(token.text) || SPLIT_DIPHTHONG_SIGN.test(token.text);
  return isMalformed || hasLostSign(token, tokensByText) || hasSubstitutedConjunct(token.text);
}
