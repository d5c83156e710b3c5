import { convertToBanglaDigits } from '../numerals.js';
import { normalizeText } from '../textNormalization.js';
import { convertShareToTil, convertTilToShare, MAX_VALUE_BY_SHARE_UNIT, SHARE_UNITS } from './shareUnits.js';

/** Every share in an old khatian is written with these signs and with digits. */
export const BASIC_SIGNS = ['৴', '৵', '৶', '৷', '৸'];

// A sign's index is its value. Ana, kada and kranti reuse the same signs, so position decides the unit.
const ANA_SIGNS = ['', '৴', '৵', '৶', '৷', '৷৴', '৷৵', '৷৶', '৷৷', '৷৷৴', '৷৷৵', '৷৷৶', '৸', '৸৴', '৸৵', '৸৶', '১'];
const KADA_SIGNS = ['', '৷', '৷৷', '৸'];
const KRANTI_SIGNS = ['', '৴', '৴৴'];
const SIGNS_BY_UNIT = { ana: ANA_SIGNS, kada: KADA_SIGNS, kranti: KRANTI_SIGNS };

/** The units that are written with signs. Ganda and til are written with digits. */
export const SIGN_UNITS = Object.keys(SIGNS_BY_UNIT);

/** The characters that typists use for the signs, and the printed marks for no ganda (৹) and before the ganda (৻). */
const SIGN_BY_SUBSTITUTE = { '/': '৴', '⁄': '৴', '।': '৷', '|': '৷', '॥': '৷৷', '৹': '0', '৻': '' };

const PLAIN_NUMBERS = /^(?!0 )[\d. ]+৹?$/; // 1, 1৹, 0.250 or 5 6, but not the 0 6 that stands for six ganda
const DECIMAL_WITH_DANDA = /^0।\d+$/; // 0।250, from a keyboard whose full stop is a danda
const COMMON_FRACTION = /^\d+ ?[/⁄] ?\d*$/; // 1/3, or the 1/ that typists write for a whole holding
// ৷৴6৷৷৴৴, or 0 6 ৷৷ ৴৴ 10. Only the ganda's digits separate ana from kada, so the smaller units require them.
const SIGN_SEQUENCE = /^(?:0 |([৴৵৶৷৸]*) ?)(?:(\d+) ?([৷৸]*) ?(৴*) ?(\d*))?$/;

/** Returns the { value, sign } of every non-zero value of one of SIGN_UNITS. */
export function listUnitSigns(unit) {
  return SIGNS_BY_UNIT[unit].map((sign, value) => ({ value, sign })).slice(1, MAX_VALUE_BY_SHARE_UNIT[unit] + 1);
}

/** Writes a share of at most 16 ana as a khatian does, with a space between units: 1/3 is ৷৴ ৬ ৷৷ ৴৴. */
export function formatShareSigns(tilCount) {
  const { ana, ganda, kada, kranti, til } = convertTilToShare(tilCount);
  const hasSmallerUnits = ganda + kada + kranti + til > 0;
  if (!hasSmallerUnits) return ANA_SIGNS[ana];

  const groups = [ANA_SIGNS[ana] || 0, ganda, KADA_SIGNS[kada], KRANTI_SIGNS[kranti], til || ''];
  return convertToBanglaDigits(groups.filter((group) => group !== '').join(' '));
}

function readSignSequence(latinText) {
  const signText = [...latinText].map((character) => SIGN_BY_SUBSTITUTE[character] ?? character).join('');
  const match = SIGN_SEQUENCE.exec(signText);
  if (!match) return null;

  const [, anaSigns = '', gandaDigits = '', kadaSigns = '', krantiSigns = '', tilDigits = ''] = match;
  const share = {
    ana: ANA_SIGNS.indexOf(anaSigns),
    ganda: Number(gandaDigits),
    kada: KADA_SIGNS.indexOf(kadaSigns),
    kranti: KRANTI_SIGNS.indexOf(krantiSigns),
    til: Number(tilDigits),
  };
  return SHARE_UNITS.every((unit) => share[unit] >= 0 && share[unit] <= MAX_VALUE_BY_SHARE_UNIT[unit]) ? share : null;
}

/**
 * Parses a share copied from a khatian, sign by sign. Blank text has neither a count nor an error.
 * @returns {{ tilCount: number | null, error: InputError | null }}
 */
export function parseShareSigns(text) {
  const latinText = normalizeText(text);
  if (latinText === '') return { tilCount: null, error: null };
  // Without a sign, 1 may be the whole holding or one ganda, and 1/3 is not one ganda, one kranti and three til.
  if ([PLAIN_NUMBERS, DECIMAL_WITH_DANDA, COMMON_FRACTION].some((pattern) => pattern.test(latinText))) {
    return { tilCount: null, error: { code: 'signs_missing' } };
  }

  const share = readSignSequence(latinText);
  const tilCount = share ? convertShareToTil(share) : 0;
  return tilCount > 0 ? { tilCount, error: null } : { tilCount: null, error: { code: 'signs_invalid' } };
}
