import { formatNumberInput } from '../../models/numberInput.js';
import { convertToBanglaDigits } from '../../models/numerals.js';
import {
  compareWithWhole,
  convertTilToFraction,
  convertTilToShare,
  roundFractionToTil,
  SHARE_UNITS,
} from '../../models/shares/shareUnits.js';
import { i18n } from '../i18n.js';

/** Names the units of a share that are not zero: ৫ আনা ৬ গন্ডা. */
export function formatShare(tilCount) {
  const share = convertTilToShare(tilCount);
  return SHARE_UNITS.filter((unit) => share[unit] > 0)
    .map((unit) => `${convertToBanglaDigits(share[unit])} ${i18n.t(`shares.units.${unit}`)}`)
    .join(' ');
}

/** As formatShare, for any fraction of the whole. One that is not a whole number of til is marked. */
export function formatNearestShare(shareFraction) {
  const { tilCount, isRounded } = roundFractionToTil(shareFraction);
  const value = formatShare(tilCount);
  return isRounded ? i18n.t('calculator.approximateValue', { value }) : value;
}

function formatFraction({ numerator, denominator }) {
  return convertToBanglaDigits(`${numerator}/${denominator}`);
}

export function formatShareFraction(tilCount) {
  return formatFraction(convertTilToFraction(tilCount));
}

/** Formats the share of a reverse calculation as the user gave it. */
export function formatReverseInput(inputs) {
  if (inputs.notation === 'fraction') return formatFraction(inputs);
  if (inputs.notation === 'proportion') return formatNumberInput(inputs.proportion);
  return formatTypedDecimal(inputs.partDecimal);
}

export function formatTypedDecimal(areaDecimal) {
  return `${formatNumberInput(areaDecimal)} ${i18n.t('areaUnits.decimal')}`;
}

/** Says whether a total makes sixteen ana, or by how much it misses. */
export function formatBalance(tilCount) {
  const { status, differenceTilCount } = compareWithWhole(tilCount);
  return i18n.t(`shares.owners.balances.${status}`, { difference: formatShare(differenceTilCount) });
}
