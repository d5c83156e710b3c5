import { getCertainCategory } from '../models/deed/categoryRules.js';
import { hasAmount, hasText } from '../models/deed/describeField.js';
import { getFieldName } from '../models/deed/fieldPaths.js';
import { formatSurveyLabel } from '../models/deed/formatSurveyLabel.js';
import { formatTakaAmount } from '../models/deed/formatTakaAmount.js';
import { UNCERTAIN_MARK } from '../models/deed/summary/summarySentences.js';
import { convertToBanglaDigits } from '../models/numerals.js';
import { formatArea } from './formatArea.js';
import { formatRelation } from './formatRelation.js';
import { i18n } from './i18n.js';

const DIRECTION_SPELLINGS = ['উত্তরে', 'দক্ষিণে', 'পূর্বে', 'পুর্বে', 'পশ্চিমে', 'উঃ', 'দঃ', 'পূঃ', 'পুঃ', 'পঃ'];
// The "; " of রাস্তা; দক্ষিণে: খাল
const DIRECTION_SEPARATOR = new RegExp(`[,;।\\s]+(?=(?:${DIRECTION_SPELLINGS.join('|')})[\\s:ঃ-])`, 'g');

export function appendUncertainMark(text, isUncertain) {
  return isUncertain ? text + UNCERTAIN_MARK : text;
}

function formatTaka(amountTaka) {
  return i18n.t('deedValues.taka', { amount: formatTakaAmount(amountTaka) });
}

/** An area converted from a regional unit is only approximate: প্রায় ৮.২৬৪ শতাংশ. */
export function formatDeedArea({ amountDecimal, isRegional }, decimalPlaceCount) {
  const area = formatArea(amountDecimal, 'decimal', decimalPlaceCount);
  return isRegional ? i18n.t('deedValues.approximateArea', { area }) : area;
}

/**
 * Returns a described field's text, in Bangla digits where they are parsed. A reader can report ৪ as a Latin 8, which
 * looks the same, and a user who compared that with the page would confirm the wrong number.
 */
export function formatWrittenText({ text, kind, fieldPath }) {
  const isParsed = kind !== 'text' || getFieldName(fieldPath) === 'share';
  return isParsed ? convertToBanglaDigits(text) : text;
}

/** Returns the value of a described field without its uncertainty, which the caller must show. */
export function formatFieldValue(field, decimalPlaceCount) {
  if (field.status === 'absent') return i18n.t('deedValues.absent');
  if (field.status === 'illegible') return i18n.t('deedValues.illegible');
  if (hasAmount(field)) {
    return field.kind === 'area' ? formatDeedArea(field, decimalPlaceCount) : formatTaka(field.amountTaka);
  }
  if (getFieldName(field.fieldPath) === 'boundaries') return field.text.replace(DIRECTION_SEPARATOR, '\n');
  if (getFieldName(field.fieldPath) === 'relation') return formatRelation(field.text);
  return field.identifier ? convertToBanglaDigits(field.identifier) : formatWrittenText(field);
}

/** As formatFieldValue, after the field's surveyLabel if it has one, and with its uncertainty: আর.এস ২৬২ (অস্পষ্ট). */
export function formatMarkedFieldValue(field, decimalPlaceCount) {
  const surveyLabel = field.surveyLabel && formatSurveyLabel(field.surveyLabel);
  const value = [surveyLabel, formatFieldValue(field, decimalPlaceCount)].filter(Boolean).join(' ');
  return appendUncertainMark(value, field.isUncertain && field.status !== 'illegible');
}

/** Returns a described deed's type as written, with its plain name: সাফ কবলা · বিক্রয় দলিল. */
export function formatDeedType(deed) {
  const writtenType = formatMarkedFieldValue(deed.deedType);
  if (!hasText(deed.deedType)) return `${i18n.t('fieldLabels.deedType')} ${writtenType}`;
  const plainName = i18n.t(`deedCategories.${getCertainCategory(deed)}.name`);
  return writtenType.includes(plainName) ? writtenType : `${writtenType} · ${plainName}`;
}

/** Says which standard converted an area: ১ কাঠা = ৭২০ বর্গফুট ধরে হিসাব. standardName is a key of unitStandards. */
export function formatUnitStandard(standardName, unitStandards) {
  const standard = i18n.t(standardName === 'kathaSqft' ? 'unitStandards.katha' : 'unitStandards.kani', unitStandards);
  return i18n.t('lands.standard', { standard });
}
