import { convertArea } from '../../models/areaUnits.js';
import { formatNumberInput } from '../../models/numberInput.js';
import { formatMeasurement } from '../../models/numerals.js';
import { formatShareSigns } from '../../models/shares/shareSigns.js';
import { calculateShareDecimal, compareWithWhole, roundFractionToTil } from '../../models/shares/shareUnits.js';
import { formatArea } from '../formatArea.js';
import { i18n } from '../i18n.js';
import { createAreaRow } from './createAreaRow.js';
import {
  formatBalance,
  formatNearestShare,
  formatReverseInput,
  formatShare,
  formatShareFraction,
  formatTypedDecimal,
} from './formatShare.js';

// Enough to tell one til from the next, whatever the user's setting.
const PROPORTION_DECIMAL_PLACE_COUNT = 6;

export function getOwnerName(name, ownerIndex) {
  return name.trim() || i18n.t('shares.owners.defaultName', { ownerNumber: ownerIndex + 1 });
}

function createProportionRow(shareFraction) {
  return {
    label: i18n.t('shares.proportion'),
    value: formatMeasurement(shareFraction, PROPORTION_DECIMAL_PLACE_COUNT),
  };
}

function createSignsRow(tilCount) {
  return { label: i18n.t('shares.signs'), value: formatShareSigns(tilCount) };
}

function listWholeRows({ wholeDecimal }) {
  return wholeDecimal ? [{ label: i18n.t('shares.fields.wholeDecimal'), value: formatTypedDecimal(wholeDecimal) }] : [];
}

function listOwnerRows({ inputs, owners, unitStandards }, decimalPlaceCount) {
  return owners.map(({ name, tilCount }, index) => {
    const areaDecimal = calculateShareDecimal(tilCount, inputs.wholeDecimal);
    const areaKatha = convertArea(areaDecimal, 'decimal', 'katha', unitStandards);
    return {
      label: getOwnerName(name, index),
      value: formatArea(areaDecimal, 'decimal', decimalPlaceCount),
      description: `${formatShare(tilCount)} · ${formatArea(areaKatha, 'katha', decimalPlaceCount)}`,
    };
  });
}

function describeSingleShare({ inputs, outputs }, decimalPlaceCount) {
  const { tilCount } = roundFractionToTil(outputs.shareFraction);
  return {
    caption: i18n.t('shares.captions.single'),
    headline: formatArea(outputs.decimal, 'decimal', decimalPlaceCount),
    mainArea: createAreaRow(outputs.decimal, 'decimal', decimalPlaceCount),
    detailRows: [
      { label: i18n.t('shares.fraction'), value: formatShareFraction(tilCount) },
      createProportionRow(outputs.shareFraction),
      createAreaRow(outputs.katha, 'katha', decimalPlaceCount),
    ],
    inputRows: [
      ...listWholeRows(inputs),
      { label: i18n.t('shares.share'), value: formatShare(tilCount) },
      createSignsRow(tilCount),
    ],
  };
}

function describeReverseShare({ inputs, outputs }, decimalPlaceCount) {
  const { tilCount, isRounded } = roundFractionToTil(outputs.shareFraction);
  const areaUnits = inputs.wholeDecimal ? ['decimal', 'katha'] : [];
  return {
    caption: isRounded ? i18n.t('shares.roundedCaption') : i18n.t('shares.captions.reverse'),
    hasCaveat: isRounded,
    headline: formatNearestShare(outputs.shareFraction),
    detailRows: [createSignsRow(tilCount), createProportionRow(outputs.shareFraction)],
    extraRows: areaUnits.map((unit) => createAreaRow(outputs[unit], unit, decimalPlaceCount)),
    inputRows: [...listWholeRows(inputs), { label: i18n.t('shares.share'), value: formatReverseInput(inputs) }],
    note: isRounded ? i18n.t('shares.roundedNote') : null,
  };
}

function describeOwnerShares(calculation, decimalPlaceCount) {
  const { inputs, outputs } = calculation;
  const { tilCount } = roundFractionToTil(outputs.shareFraction);
  const { status } = compareWithWhole(tilCount);
  return {
    caption: i18n.t('shares.captions.owners'),
    hasCaveat: status !== 'exact',
    headline: formatBalance(tilCount),
    detailRows: [
      createProportionRow(outputs.shareFraction),
      createAreaRow(outputs.decimal, 'decimal', decimalPlaceCount),
      createAreaRow(outputs.katha, 'katha', decimalPlaceCount),
    ],
    extraRows: listOwnerRows(calculation, decimalPlaceCount),
    inputRows: listWholeRows(inputs),
    warning: status === 'excess' ? i18n.t('shares.owners.excessWarning') : null,
  };
}

const DESCRIBER_BY_MODE = { single: describeSingleShare, reverse: describeReverseShare, owners: describeOwnerShares };
const REPORT_DEFAULTS = { hasCaveat: false, mainArea: null, extraRows: [], warning: null, note: null };

/** @returns {CalculationReport} */
export function createShareReport(calculation, decimalPlaceCount) {
  return { ...REPORT_DEFAULTS, ...DESCRIBER_BY_MODE[calculation.inputs.mode](calculation, decimalPlaceCount) };
}

export function summarizeShare({ inputs, outputs, ownerCount }, decimalPlaceCount) {
  const { tilCount } = roundFractionToTil(outputs.shareFraction);
  const whole = formatNumberInput(inputs.wholeDecimal);

  if (inputs.mode === 'owners') {
    return {
      subtitle: `${i18n.t('shares.owners.summary', { whole, ownerCount })} · ${formatBalance(tilCount)}`,
      caveat: compareWithWhole(tilCount).status === 'exact' ? null : i18n.t('shares.owners.mismatchBadge'),
    };
  }
  if (inputs.mode === 'reverse') {
    const share = formatReverseInput(inputs);
    const source = inputs.wholeDecimal ? i18n.t('shares.shareOfWhole', { whole, share }) : share;
    return { subtitle: `${source} = ${formatNearestShare(outputs.shareFraction)}`, caveat: null };
  }
  const shareOfWhole = i18n.t('shares.shareOfWhole', { whole, share: formatShareFraction(tilCount) });
  return { subtitle: `${shareOfWhole} · ${formatArea(outputs.decimal, 'decimal', decimalPlaceCount)}`, caveat: null };
}
