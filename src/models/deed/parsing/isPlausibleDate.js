import { normalizeText } from '../../textNormalization.js';

const MONTH_COUNT = 12;
const BANGLA_YEAR_RANGE = { min: 1200, max: 1499 };
const GREGORIAN_YEAR_RANGE = { min: 1793, max: 2099 };

/** A month of the Bangla calendar had up to 32 days before its reform. */
const MAX_DAY = 32;

const NUMERIC_DATE = /(\d+)[ ./।|-]+(\d+)[ ./।|-]+(\d+)/; // 09/02/2013 or 21.11.69
const NUMBER = /\d+/g; // 1385

function isInRange(value, { min, max }) {
  return value >= min && value <= max;
}

function isYear(value) {
  return isInRange(value, BANGLA_YEAR_RANGE) || isInRange(value, GREGORIAN_YEAR_RANGE);
}

function isPlausibleNumericDate(dayDigits, monthDigits, yearDigits) {
  const [day, month, year] = [dayDigits, monthDigits, yearDigits].map(Number);
  const dayCount = isInRange(year, GREGORIAN_YEAR_RANGE) ? new Date(Date.UTC(year, month, 0)).getUTCDate() : MAX_DAY;
  return (
    (yearDigits.length === 2 || isYear(year)) &&
    isInRange(month, { min: 1, max: MONTH_COUNT }) &&
    isInRange(day, { min: 1, max: dayCount })
  );
}

/** Accepts a date of either calendar, day first in digits (৭/৬/০৮) or worded with a full year (১৭ই মাঘ ১৩৮৫). */
export function isPlausibleDate(text) {
  const normalizedText = normalizeText(text);
  const numericMatch = NUMERIC_DATE.exec(normalizedText);
  if (numericMatch) return isPlausibleNumericDate(...numericMatch.slice(1));

  const numbers = (normalizedText.match(NUMBER) ?? []).map(Number);
  return numbers.some(isYear) && numbers.every((value) => isYear(value) || isInRange(value, { min: 1, max: MAX_DAY }));
}
