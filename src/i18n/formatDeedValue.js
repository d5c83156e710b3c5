import { UNCERTAIN_MARK } from '../models/deed/summary/summarySentences.js';
import { formatTakaAmount } from '../models/deed/formatTakaAmount.js';
import { convertToBanglaDigits } from '../models/numerals.js';
import { formatArea } from './formatArea.js';
import { i18n } from './i18n.js';

export function appendUncertainMark(text, isUncertain) {
  return isUncertain ? text + UNCERTAIN_MARK : text;
}

export function formatTaka(amountTaka) {
  return i18n.t('deedValues.taka', { amount: formatTakaAmount(amountTaka) });
}

/** An area converted from a regional unit is only approximate: প্রায় ৮.২৬৪ শতাংশ. */
export function formatDeedArea({ amountDecimal, isRegional }, decimalPlaceCount) {
  const area = formatArea(amountDecimal, 'decimal', decimalPlaceCount);
  return isRegional ? i18n.t('deedValues.approximateArea', { area }) : area;
}

/** Returns the value of a described field without its uncertainty, which the caller must show. */
export function formatFieldValue(field, decimalPlaceCount) {
  if (field.status === 'absent') return i18n.t('deedValues.absent');
  if (field.status === 'illegible') return i18n.t('deedValues.illegible');
  if (field.kind === 'area' && field.amountDecimal !== null) return formatDeedArea(field, decimalPlaceCount);
  if (field.kind === 'money' && field.amountTaka !== null) return formatTaka(field.amountTaka);
  return field.kind === 'text' ? field.text : convertToBanglaDigits(field.identifier || field.text);
}

/** As formatFieldValue, with (অস্পষ্ট) after an uncertain value. */
export function formatMarkedFieldValue(field, decimalPlaceCount) {
  const isMarked = field.isUncertain && field.status !== 'illegible';
  return appendUncertainMark(formatFieldValue(field, decimalPlaceCount), isMarked);
}

/** Formats a dag or khatian with its survey and its uncertainty: আর.এস ২৬২ (অস্পষ্ট). */
export function formatSurveyNumber({ surveyLabel, number }) {
  return `${surveyLabel} ${formatMarkedFieldValue(number)}`.trim();
}

/** standardName is 'kathaSqft' or 'kaniDecimal'. */
export function formatUnitStandard(standardName, unitStandards) {
  return standardName === 'kathaSqft'
    ? i18n.t('unitStandards.katha', unitStandards)
    : i18n.t('unitStandards.kani', unitStandards);
}
