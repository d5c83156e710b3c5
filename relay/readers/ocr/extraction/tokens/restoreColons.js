import { listWordKeys } from '../vocabulary/matchVocabulary.js';
import { RELATION_TAGS, ROLE_TAGS, SURVEY_TAGS } from '../vocabulary/tagGroups.js';
import { hasTag, isLineStart, listWordsAsUncertain } from './token.js';

const TEXT_LABEL_TAGS = [
  ...[...RELATION_TAGS, ...ROLE_TAGS, 'mother', 'nameLabel', 'nonParty', 'nature', 'description'],
  ...['district', 'upazila', 'mouza', 'classLabel', 'schedule', 'boundary', 'history', 'correction'],
];
const CALENDAR_KEYS = listWordKeys('বাংলা, বাং, ইংরেজি, ইং, সন');
const MISREAD_VISARGA_TEXTS = ['৪', '8'];

/** A ৪ that begins "৪ নং", "৪ টি" or "৪।" is a digit. */
function isPossibleVisarga(tokens, index) {
  const token = tokens[index];
  if (index === 0 || !MISREAD_VISARGA_TEXTS.includes(token.text) || isLineStart(token) || token.tableRow) return false;
  const next = tokens[index + 1];
  return isLineStart(next) || (next.hasSpaceBefore && !hasTag(next, 'sign', 'numberSign', 'counter', 'unit', 'scale'));
}

function restoreColon(token, label, next) {
  const isBeforeNumber = !isLineStart(next) && hasTag(next, 'number', ...SURVEY_TAGS);
  const isBeforeDate = hasTag(label, 'dateLabel') && (isBeforeNumber || CALENDAR_KEYS.includes(next?.key));
  const isAfterHeading = hasTag(label, 'address') && isLineStart(next);
  if (hasTag(label, ...TEXT_LABEL_TAGS) || isBeforeDate || isAfterHeading) {
    return { ...token, text: 'ঃ', key: '', tags: ['sign', 'colon'] };
  }
  // In "দাগ নং ৪ ৯৫৬" it may also be a number of its own.
  const isAmbiguous = hasTag(label, 'numberSign', 'dag', 'khatian') && isBeforeNumber;
  return isAmbiguous ? { ...token, words: listWordsAsUncertain(token) } : token;
}

/** OCR reads a visarga that stands apart from its label as ৪: "পিতা ৪ রহিম উদ্দিন". */
export function restoreColons(tokens) {
  return tokens.map((token, index) =>
    isPossibleVisarga(tokens, index) ? restoreColon(token, tokens[index - 1], tokens[index + 1]) : token,
  );
}
