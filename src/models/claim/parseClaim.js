import { createMatchKey } from '../deed/parsing/foldSpelling.js';
import { parseIdentifier } from '../deed/parsing/parseIdentifier.js';
import { hasErrors, parseNumberInput } from '../numberInput.js';
import { normalizeText } from '../textNormalization.js';

const CLAIM_TEXT_NAMES = ['sellerName', 'mouza', 'dagNumber', 'khatianNumber', 'area'];

const LIST_SEPARATOR = /[,;]|\s(?:ও|এবং)\s/; // the comma and the ও of "২৬২, ২৬৩ ও ২৭০"
const GROUPED_NUMBER = /(?<![\d,/])\d,\d{3}(?![\d,])/; // 1,262, which is dag 1262, or dags 1 and 262

export function splitList(text) {
  return text
    .split(LIST_SEPARATOR)
    .map((item) => item.trim())
    .filter((item) => createMatchKey(item) !== '');
}

/** Returns the values of a claim's texts. A malformed number is null. Names and numbers may be lists. */
export function parseClaim(claim) {
  return {
    sellerNames: splitList(claim.sellerName),
    mouzas: splitList(claim.mouza),
    dagNumbers: splitList(claim.dagNumber).map(parseIdentifier),
    khatianNumbers: splitList(claim.khatianNumber).map(parseIdentifier),
    survey: claim.survey,
    area: parseNumberInput(claim.area).value,
    areaUnit: claim.areaUnit,
  };
}

export function isClaimEmpty(claim) {
  return CLAIM_TEXT_NAMES.every((textName) => claim[textName].trim() === '');
}

function isValidList(items) {
  return items.length > 0 && !items.includes(null);
}

function findNumberListErrorCode(text, identifiers) {
  if (GROUPED_NUMBER.test(normalizeText(text))) return 'identifier_ambiguous';
  return isValidList(identifiers) ? null : 'identifier_invalid';
}

/** Returns an error code for each text of claim that is filled in and cannot be checked. */
export function validateClaim(claim) {
  const { sellerNames, mouzas, dagNumbers, khatianNumbers, area } = parseClaim(claim);
  const errorCodes = {
    sellerName: isValidList(sellerNames) ? null : 'name_invalid',
    mouza: isValidList(mouzas) ? null : 'name_invalid',
    dagNumber: findNumberListErrorCode(claim.dagNumber, dagNumbers),
    khatianNumber: findNumberListErrorCode(claim.khatianNumber, khatianNumbers),
    area: area === null ? 'area_invalid' : null,
  };
  return Object.fromEntries(
    Object.entries(errorCodes).filter(([textName, errorCode]) => errorCode && claim[textName].trim() !== ''),
  );
}

export function isClaimCheckable(claim) {
  return !isClaimEmpty(claim) && !hasErrors(validateClaim(claim));
}
