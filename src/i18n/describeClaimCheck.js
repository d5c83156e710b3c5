import { convertToBanglaDigits } from '../models/numerals.js';
import { formatArea } from './formatArea.js';
import { appendUncertainMark, formatDeedArea, formatMarkedFieldValue, formatUnitStandard } from './formatDeedValue.js';
import { i18n } from './i18n.js';

const NUMBER_ITEM_NAMES = ['dagNumber', 'khatianNumber'];

function listClaimedLines({ name, claimedText, claimedDecimal }, { survey, areaUnit }, decimalPlaceCount) {
  const digits = convertToBanglaDigits(claimedText);
  if (NUMBER_ITEM_NAMES.includes(name)) return [survey ? `${i18n.t(`claim.surveys.${survey}`)} ${digits}` : digits];
  if (name !== 'area') return [claimedText];

  const typedArea = `${digits} ${i18n.t(`areaUnits.${areaUnit}`)}`;
  return areaUnit === 'decimal' ? [typedArea] : [typedArea, formatArea(claimedDecimal, 'decimal', decimalPlaceCount)];
}

/** The sum of the rows, or each row's text where there is no sum, and then the seller's share. */
function listDeedAreaLines({ deedValues, deedDecimal, shareDecimal, reasonCode }, decimalPlaceCount) {
  const formatValue = (field) => formatMarkedFieldValue(field, decimalPlaceCount);
  const areas = deedValues.filter((field) => field.kind === 'area');
  const shares = deedValues.filter((field) => field.kind !== 'area');
  const isRegional = areas.some((area) => area.isRegional);
  const isUncertain = reasonCode === 'deed_inconsistent' || areas.some((area) => area.isUncertain);
  const formatSum = (amountDecimal) =>
    appendUncertainMark(formatDeedArea({ amountDecimal, isRegional }, decimalPlaceCount), isUncertain);

  const areaLines = deedDecimal === null ? areas.map(formatValue) : [formatSum(deedDecimal)];
  if (shareDecimal !== null) return [...areaLines, i18n.t('claim.sellerShare', { area: formatSum(shareDecimal) })];
  return [...areaLines, ...shares.map((share) => i18n.t('claim.statedShare', { share: formatValue(share) }))];
}

function listDeedLines(item, decimalPlaceCount) {
  const lines =
    item.name === 'area'
      ? listDeedAreaLines(item, decimalPlaceCount)
      : item.deedValues.map((field) => formatMarkedFieldValue(field));
  return lines.length > 0 ? lines : [i18n.t('deedValues.absent')];
}

/** Equal values need no explanation, and a match needs no action. */
function describeReason({ name, reasonCode, outcome, excessDecimal }, label, decimalPlaceCount) {
  const excessArea = excessDecimal && formatArea(excessDecimal, 'decimal', decimalPlaceCount);
  const options = { context: name, label, excessArea };
  return {
    explanation: reasonCode === 'same' ? null : i18n.t(`claimReasons.${reasonCode}.explanation`, options),
    action: outcome === 'matches' ? null : i18n.t(`claimReasons.${reasonCode}.action`, options),
  };
}

function describeItem(item, { claim, unitStandards }, decimalPlaceCount) {
  const { name, outcome, role, deedValues, standardNames = [] } = item;
  const label = i18n.t(`claim.items.${name}`);
  return {
    name,
    outcome,
    label,
    claimedLines: listClaimedLines(item, claim, decimalPlaceCount),
    deedLabel: role ? i18n.t(`claim.roles.${role}`) : i18n.t('claim.inDeed'),
    deedLines: listDeedLines(item, decimalPlaceCount),
    standardNotes: standardNames.map((standardName) => formatUnitStandard(standardName, unitStandards)),
    uncertainFieldPath: deedValues.find((field) => field.isUncertain)?.fieldPath ?? null,
    ...describeReason(item, label, decimalPlaceCount),
  };
}

/** Puts the result of checkClaim into words. The verdict takes the explanation and action of the most urgent item. */
export function describeClaimCheck({ outcome, items }, analysis, decimalPlaceCount) {
  const describedItems = items.map((item) => describeItem(item, analysis, decimalPlaceCount));
  const itemCount = items.filter((item) => item.outcome === outcome).length;
  const isMatch = outcome === 'matches';
  const verdict = {
    outcome,
    title: i18n.t(`claim.verdicts.${outcome}`, { itemCount }),
    explanation: isMatch ? i18n.t('claim.matchExplanation') : describedItems[0].explanation,
    action: isMatch ? i18n.t('claim.matchAction') : describedItems[0].action,
  };
  return { verdict, items: describedItems };
}
