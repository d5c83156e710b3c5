import { convertToBanglaDigits, formatMeasurement, formatNumber } from '../../numerals.js';
import { hasAllottees } from '../categoryRules.js';
import { hasText } from '../describeField.js';
import { formatSurveyLabel } from '../formatSurveyLabel.js';
import { formatTakaAmount } from '../formatTakaAmount.js';
import { getHeadlineArea } from '../getHeadlineArea.js';
import { createMatchKey } from '../parsing/foldSpelling.js';
import { selectLatestDags } from '../selectLatestDags.js';
import { createTextSegment, createValueSegment, fillTemplate, joinPhrases } from './segments.js';
import { PHRASES } from './summarySentences.js';

const MAX_LISTED_NAME_COUNT = 3;
const MAX_LISTED_NUMBER_COUNT = 6;
const AREA_DECIMAL_PLACE_COUNT = 3;

/** Keeps one field of each text. Where one repetition is uncertain, that one is kept, so that its mark is shown. */
export function listDistinctFields(fields) {
  const fieldByKey = new Map();
  for (const field of fields) {
    const key = field.kind === 'identifier' ? field.text : createMatchKey(field.text);
    if (!fieldByKey.has(key) || field.isUncertain) fieldByKey.set(key, field);
  }
  return [...fieldByKey.values()];
}

/** Returns at most maxCount items. The last one counts the fields that are left out, illegible ones included. */
function abbreviateList(fields, maxCount, remainderTemplate) {
  if (fields.length <= maxCount && fields.every(hasText)) return fields;
  const listedFields = fields.filter(hasText).slice(0, maxCount - 1);
  const text = remainderTemplate.replace('{count}', formatNumber(fields.length - listedFields.length));
  return [...listedFields, { text, fieldPath: null, isUncertain: !fields.every(hasText) }];
}

function writeValue(field) {
  return [createValueSegment(field.text, field)];
}

/** ক, খ ও গ. Only the last name takes the case ending. roleNoun stands in when no name was read. */
export function writeNames(nameFields, roleNoun, inflectNoun = (noun) => noun) {
  if (nameFields.length === 0) return [createTextSegment(inflectNoun(roleNoun) + PHRASES.nameNotFound)];
  if (!nameFields.some(hasText)) return [createValueSegment(inflectNoun(roleNoun), nameFields[0])];

  const items = abbreviateList(nameFields, MAX_LISTED_NAME_COUNT, PHRASES.morePeople);
  const lastItem = items.at(-1);
  const inflectedItems = [...items.slice(0, -1), { ...lastItem, text: inflectNoun(lastItem.text) }];
  return joinPhrases(inflectedItems.map(writeValue), ', ', PHRASES.conjunction);
}

function writeMouzas(lands) {
  const mouzas = listDistinctFields(lands.map((land) => land.mouza).filter((mouza) => mouza.status !== 'absent'));
  if (!mouzas.some(hasText)) return [];
  const items = abbreviateList(mouzas, MAX_LISTED_NAME_COUNT, PHRASES.moreItems);
  return fillTemplate(PHRASES.mouzas, { names: joinPhrases(items.map(writeValue), ', ', PHRASES.conjunction) });
}

function writeDecimals(area, isTotal) {
  const words = [
    isTotal && PHRASES.total,
    area.isRegional && PHRASES.approximately,
    formatMeasurement(area.amountDecimal, AREA_DECIMAL_PLACE_COUNT, { shouldTrimZeros: true }),
    PHRASES.decimalUnit,
  ];
  return [createValueSegment(words.filter(Boolean).join(' '), area)];
}

/** A single row's area in a unit of unknown size is given as written. */
function writeArea(deed) {
  const { deedCategory, lands } = deed;
  const area = getHeadlineArea(deed);
  if (area) return writeDecimals(area, lands.length > 1);
  const isWrittenAreaShown = !hasAllottees(deedCategory) && lands.length === 1 && lands[0].transferredArea.isRegional;
  return isWrittenAreaShown ? writeValue(lands[0].transferredArea) : [];
}

/** শিমুলতলী মৌজার ৬.৫ শতাংশ জমি. */
export function writeLand(deed) {
  return joinPhrases([writeMouzas(deed.lands), writeArea(deed), [createTextSegment(PHRASES.land)]], ' ');
}

/** Returns the sentence of template, or no segments when the field has no amount. */
export function writeMoneySentence(template, moneyField) {
  const { amountTaka } = moneyField;
  if (amountTaka === null) return [];
  const digits = formatTakaAmount(amountTaka);
  return fillTemplate(template, { amount: [createValueSegment(`${digits} ${PHRASES.takaUnit}`, moneyField)] });
}

/** দাগ নম্বর: এস.এ ১২৮, আর.এস ২৬২। Returns no segments when no number was read. */
export function writeSurveyNumberSentence(template, surveyNumbers) {
  const labeledFields = surveyNumbers.map(({ surveyLabel, number }) => ({
    ...number,
    text: hasText(number) ? `${formatSurveyLabel(surveyLabel)} ${convertToBanglaDigits(number.identifier)}`.trim() : '',
  }));
  if (!labeledFields.some(hasText)) return [];
  const items = abbreviateList(listDistinctFields(labeledFields), MAX_LISTED_NUMBER_COUNT, PHRASES.moreItems);
  return fillTemplate(template, { numbers: joinPhrases(items.map(writeValue), ', ') });
}

/** A list too long to write out keeps each row's latest survey, or its remainder would count every plot twice. */
export function listSummaryDags(lands) {
  const dags = lands.flatMap((land) => land.dags);
  return dags.length > MAX_LISTED_NUMBER_COUNT ? lands.flatMap((land) => selectLatestDags(land.dags)) : dags;
}
