import { convertShareToTil, SHARE_UNITS, TIL_PER_WHOLE } from '../../shares/shareUnits.js';
import { foldSpelling } from './foldSpelling.js';
import { DENOMINATOR_BY_WORD } from './numberWords.js';
import { parseArea } from './parseArea.js';
import { inheritUnits, readQuantities } from './readQuantities.js';
import { tokenizeAmount } from './tokenizeAmount.js';

/** শতাংশ is both the unit of area and the ordinary word for percent. */
const PERCENT_UNITS = ['percent', 'decimal'];
const EQUAL_SHARE_WORDS = ['সমান', 'সমহারে', 'সমভাবে', 'সম অংশ', 'সমাংশ', 'তুল্যাংশ'];

/** With one of these doubts, the area that was read may be the whole of which the share is a part. */
const INCOMPLETE_AREA_DOUBT_CODES = ['partly_read', 'several_amounts', 'words_mismatch'];

const WORDED_PERCENTAGE = /সতকরা (.+?)(?: ভাগ|$)/; // শতকরা ২৫ ভাগ
const DENOMINATOR_FIRST_FRACTION = /^(.+) ভাগের (.+) ভাগ/; // তিন ভাগের এক ভাগ

function readNumber(text) {
  const quantities = readQuantities(tokenizeAmount(text));
  return quantities.length === 1 ? quantities[0].value : null;
}

function divideNumbers(numerator, denominator) {
  return numerator && denominator ? numerator / denominator : null;
}

/** তিন ভাগের এক ভাগ, or এক তৃতীয়াংশ. */
function parseWordedFraction(foldedText) {
  const match = DENOMINATOR_FIRST_FRACTION.exec(foldedText);
  if (match) return divideNumbers(readNumber(match[2]), readNumber(match[1]));

  for (const [word, denominator] of Object.entries(DENOMINATOR_BY_WORD)) {
    const wordIndex = foldedText.indexOf(foldSpelling(word));
    if (wordIndex !== -1) return divideNumbers(readNumber(foldedText.slice(0, wordIndex)), denominator);
  }
  return null;
}

/** Returns the quantities that state the share for the first time. What follows them repeats it. */
function selectFirstStatement(quantities) {
  const parts = quantities.filter(({ notation }) => notation === quantities[0].notation);
  const repetitionIndex = parts.findIndex((part, index) => index > 0 && part.isRestatement);
  return repetitionIndex === -1 ? parts : parts.slice(0, repetitionIndex);
}

/** ৫ আনা ৬ গন্ডা. Returns null unless each part has a share unit of its own. */
function sumShareParts(parts) {
  const share = Object.fromEntries(parts.map(({ unit, value }) => [unit, value]));
  const unitCount = SHARE_UNITS.filter((unit) => unit in share).length;
  return unitCount === parts.length ? convertShareToTil(share) / TIL_PER_WHOLE : null;
}

/** ১/৩, ০.২৫০, ৫০%, or ৫ আনা ৬ গন্ডা. A share of a share, such as ৮ আনার অর্ধেক, gives null. */
function parseNumericFraction(foldedText) {
  const tokens = tokenizeAmount(foldedText.replace(WORDED_PERCENTAGE, '$1%'));
  const parts = selectFirstStatement(inheritUnits(readQuantities(tokens)));
  const isShareOfShare = tokens.some(({ type, isGenitive }) => type === 'connector' || isGenitive);
  if (isShareOfShare || parts.some((part) => part.value === null || part.hasStrayNeighbor)) return null;
  if (parts.length !== 1) return sumShareParts(parts);

  const [{ value, unit }] = parts;
  if (unit === null) return value;
  return PERCENT_UNITS.includes(unit) ? value / 100 : sumShareParts(parts);
}

/**
 * Parses a party's share of the land. A text with two meanings, such as ৫০ শতাংশ or ৫ গন্ডা, gives both a fraction
 * and an area; only the other parties' shares can tell which is meant.
 * @returns {{ fraction: number | null, amountDecimal: number | null, isEqualShare: boolean }}
 */
export function parseShare(text, unitStandards) {
  const foldedText = foldSpelling(text);
  const fractions = [parseWordedFraction(foldedText), parseNumericFraction(foldedText)];
  const fraction = fractions.find((value) => value !== null && value > 0 && value <= 1) ?? null;
  const area = parseArea(text, unitStandards);
  const amountDecimal = INCOMPLETE_AREA_DOUBT_CODES.includes(area.doubtCode) ? null : area.amountDecimal;
  const hasEqualShareWord = EQUAL_SHARE_WORDS.some((word) => ` ${foldedText}`.includes(` ${foldSpelling(word)}`));
  return { fraction, amountDecimal, isEqualShare: hasEqualShareWord && fraction === null && amountDecimal === null };
}
