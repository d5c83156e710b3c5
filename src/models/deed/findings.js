import { MAX_PHOTO_COUNT } from '../uploadLimits.js';
import { isOwnershipRetained } from './categoryRules.js';
import { hasText, isAwaitingReview } from './describeField.js';
import { createMatchKey, listFoldedWords } from './parsing/foldSpelling.js';
import { isLargerArea } from './totalArea.js';

/** Khatian 1 lists khas land, and 1/1 the vested and abandoned land that the government holds. */
const GOVERNMENT_KHATIAN_NUMBERS = ['1', '1/1', '1/01'];
const UNNAMED_OTHERS_WORDS = ['গং', 'গয়রহ', 'দিং', 'দিগর', 'গংরা', 'অন্যান্য', 'অন্যান্যরা', 'প্রমুখ'];

/** True for a name that is followed by গং, "and others", also before a label: করিম গং (২য় পক্ষ). */
export function hasUnnamedOthers(name) {
  return listFoldedWords(name).some((word) => UNNAMED_OTHERS_WORDS.includes(word));
}

// A rule takes a described deed and returns its occurrences: the fields concerned, and the values that were seen.

function findRetainedOwnership({ deedCategory, deedType }) {
  return isOwnershipRetained(deedCategory) ? [{ fields: [deedType], deedCategory }] : [];
}

function findAreaWordsMismatches({ lands, statedTotalArea }) {
  return [statedTotalArea, ...lands.flatMap((land) => [land.transferredArea, land.dagArea])]
    .filter((area) => area.doubtCode === 'words_mismatch')
    .map((area) => ({ fields: [area], digitsDecimal: area.amountDecimal, wordsDecimal: area.wordsDecimal }));
}

function findPriceWordsMismatches({ consideration, advancePayment }) {
  return [consideration, advancePayment]
    .filter((money) => money.doubtCode === 'words_mismatch')
    .map((money) => ({ fields: [money], digitsTaka: money.amountTaka, wordsTaka: money.wordsTaka }));
}

function findTotalMismatch({ lands, statedTotalArea, totalArea }) {
  if (!totalArea?.hasStatedTotalMismatch) return [];
  const fields = [statedTotalArea, ...lands.map((land) => land.transferredArea)];
  return [{ fields, rowsDecimal: totalArea.amountDecimal, statedDecimal: statedTotalArea.amountDecimal }];
}

function findExceededDags({ lands }) {
  const exceedingRows = lands.filter(({ transferredArea, dagArea }) => isLargerArea(transferredArea, dagArea));
  return exceedingRows.map(({ transferredArea, dagArea, dags }) => ({
    fields: [transferredArea, dagArea],
    transferredDecimal: transferredArea.amountDecimal,
    dagDecimal: dagArea.amountDecimal,
    dags,
  }));
}

function findGovernmentKhatians({ lands }) {
  return lands
    .flatMap((land) => land.khatians)
    .filter(({ number }) => GOVERNMENT_KHATIAN_NUMBERS.includes(number.identifier))
    .map(({ number, surveyLabel }) => ({ fields: [number], surveyLabel }));
}

function findMissingSchedule({ hasSchedule }) {
  return hasSchedule ? [] : [{ fields: [] }];
}

function findMissingPages({ isCertifiedCopy, statedSheetCount, pageCount }) {
  const { count } = statedSheetCount;
  // A certified copy repeats the original's count but has its own page breaks.
  if (isCertifiedCopy || count === null || count <= pageCount) return [];
  return [{ fields: [statedSheetCount], statedSheetCount: count, pageCount, shouldSendPdf: count > MAX_PHOTO_COUNT }];
}

function findMissingDeedNumber({ deedNumber }) {
  return deedNumber.status === 'absent' ? [{ fields: [deedNumber] }] : [];
}

function findUnnamedParties({ donors, recipients }) {
  return [...donors, ...recipients]
    .filter(({ name }) => hasUnnamedOthers(name.text))
    .map(({ name }) => ({ fields: [name], partyName: name.text }));
}

function findSigningAttorney({ attorney, deedCategory, recipients }) {
  if (attorney.status === 'absent') return [];
  // The recipient of a power of attorney is appointed by this deed; the owner signs it.
  const isAppointee =
    deedCategory === 'power_of_attorney' &&
    recipients.some(({ name }) => hasText(name) && createMatchKey(attorney.text).includes(createMatchKey(name.text)));
  return isAppointee ? [] : [{ fields: [attorney], attorneyName: attorney.text }];
}

function findRegionalUnits({ lands, statedTotalArea, totalArea }) {
  const hasFixedTotal = statedTotalArea.amountDecimal !== null && !statedTotalArea.isRegional;
  const isOnlyRowRestated = lands.length === 1 && hasFixedTotal && totalArea?.hasStatedTotalMismatch === false;
  if (isOnlyRowRestated) return [];

  const rowAreas = lands.map((land) => land.transferredArea).filter(hasText);
  return (rowAreas.length > 0 ? rowAreas : [statedTotalArea])
    .filter((area) => area.isRegional)
    .map((area) => ({
      fields: [area],
      amountText: area.text,
      amountDecimal: area.amountDecimal,
      standardName: area.standardName,
    }));
}

const FINDING_RULES = [
  { code: 'ownership_not_transferred', severity: 'warning', findOccurrences: findRetainedOwnership },
  { code: 'area_words_mismatch', severity: 'warning', findOccurrences: findAreaWordsMismatches },
  { code: 'price_words_mismatch', severity: 'warning', findOccurrences: findPriceWordsMismatches },
  { code: 'area_total_mismatch', severity: 'warning', findOccurrences: findTotalMismatch },
  { code: 'area_exceeds_dag', severity: 'warning', findOccurrences: findExceededDags },
  { code: 'government_khatian', severity: 'warning', findOccurrences: findGovernmentKhatians },
  { code: 'schedule_missing', severity: 'warning', findOccurrences: findMissingSchedule },
  { code: 'pages_missing', severity: 'warning', findOccurrences: findMissingPages },
  { code: 'deed_number_missing', severity: 'warning', findOccurrences: findMissingDeedNumber },
  { code: 'unnamed_parties', severity: 'warning', findOccurrences: findUnnamedParties },
  { code: 'signed_by_attorney', severity: 'info', findOccurrences: findSigningAttorney },
  { code: 'regional_unit', severity: 'info', findOccurrences: findRegionalUnits },
];

/** Returns one finding for each rule that has occurrences. isUncertain means that it rests on an unchecked reading. */
export function listFindings(deed) {
  return FINDING_RULES.flatMap(({ code, severity, findOccurrences }) => {
    const occurrences = findOccurrences(deed);
    if (occurrences.length === 0) return [];
    const fields = occurrences.flatMap((occurrence) => occurrence.fields);
    const fieldPaths = fields.map((field) => field.fieldPath);
    return { code, severity, fieldPaths, isUncertain: fields.some(isAwaitingReview), occurrences };
  });
}
