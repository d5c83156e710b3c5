import { TIL_PER_SHARE_UNIT, TIL_PER_WHOLE } from '../../shares/shareUnits.js';
import { foldSpelling } from './foldSpelling.js';
import { parseArea } from './parseArea.js';
import { readQuantities, shareUnits } from './readQuantities.js';
import { tokenizeAmount } from './tokenizeAmount.js';

/** শতাংশ is both the unit of area and the ordinary word for percent. */
const PERCENT_UNITS = ['percent', 'decimal'];
const PERCENT_PREFIX = 'শতকরা';
const EQUAL_SHARE_WORDS = ['সমান', 'সমহারে', 'সমভাবে', 'সম অংশ', 'সমাংশ', 'তুল্যাংশ'];
const DENOMINATOR_BY_WORD = { তৃতীয়াংশ: 3, চতুর্থাংশ: 4, পঞ্চমাংশ: 5, ষষ্ঠাংশ: 6, অষ্টমাংশ: 8 };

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

/** ১/৩, ০.২৫০, ৫০%, or ৫ আনা ৬ গন্ডা. The first number decides; what follows it repeats the share. */
function parseNumericFraction(foldedText) {
  const quantities = shareUnits(readQuantities(tokenizeAmount(foldedText)));
  const [first] = quantities;
  if (!first || first.value === null) return null;
  if (first.text.includes('/') && first.value <= 1 && !(first.unit in TIL_PER_SHARE_UNIT)) return first.value;
  if (PERCENT_UNITS.includes(first.unit) || foldedText.includes(foldSpelling(PERCENT_PREFIX))) return first.value / 100;
  if (first.unit === null) return first.value;

  const parts = quantities.filter(({ notation, unit }) => notation === first.notation && unit in TIL_PER_SHARE_UNIT);
  if (parts[0] !== first || parts.some((part) => part.value === null)) return null;
  return parts.reduce((tilCount, { value, unit }) => tilCount + value * TIL_PER_SHARE_UNIT[unit], 0) / TIL_PER_WHOLE;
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
  const { amountDecimal } = parseArea(text, unitStandards);
  const hasEqualShareWord = EQUAL_SHARE_WORDS.some((word) => ` ${foldedText}`.includes(` ${foldSpelling(word)}`));
  return { fraction, amountDecimal, isEqualShare: hasEqualShareWord && fraction === null && amountDecimal === null };
}
