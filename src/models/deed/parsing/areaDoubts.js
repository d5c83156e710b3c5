import { hasValue, isMisread, isSameArea, roundArea } from './areaStatements.js';
import { hasUnreadText } from './hasUnreadText.js';

/** An acre figure is spoken as a count of decimals or of অযুতাংশ. */
const SPOKEN_ACRE_FACTORS = [100, 10000];
const SHARE_OR_AREA_UNITS = ['ganda', 'kada', 'kranti'];
const SHARE_ONLY_UNITS = ['ana', 'percent'];
const UNITS_BELOW_DECIMAL = ['sahasrangsho', 'ajutangsho'];
/** In any other unit, the comma of ১,৬৫০ is more likely a decimal point. */
const UNITS_COUNTED_IN_THOUSANDS = [...UNITS_BELOW_DECIMAL, 'sqft', 'sqm'];

const ACRE_FIGURE = /^0*\d?\.\d{4}$/; // 0.3300 or 1.2500
const ACRES_WITHOUT_POINT = /^\d{2,}$/; // 21, which is .21 without its point
const DECIMALS_WITHOUT_POINT = /^0\d{2,}$/; // 0650, which is 06.50 without its point
const BARE_FRACTION = /^(\d+) ?\/ ?(\d+)$/; // 5/6, but not 4 1/2

/** An acre figure is often labelled with the unit that it is spoken in: ০.৩৩০০ শতাংশ, or ০.০৬ (ছয়) শতাংশ. */
export function isMislabelledAcreFigure(quantity, quantities) {
  const { notation, text, value, unit } = quantity;
  if (notation !== 'digits' || !value) return false;
  if (value >= 1) return unit === 'ajutangsho' && ACRE_FIGURE.test(text);
  if (UNITS_BELOW_DECIMAL.includes(unit) || (unit === 'decimal' && ACRE_FIGURE.test(text))) return true;

  const spokenValues = SPOKEN_ACRE_FACTORS.map((factor) => roundArea(value * factor));
  const isSpokenInSameUnit = quantities.some((other) => other.unit === unit && spokenValues.includes(other.value));
  return isSpokenInSameUnit && (unit === 'decimal' || unit === 'acre');
}

/** A decimal point is the easiest mark to lose or to imagine, and it changes an area a hundredfold. */
function findMagnitudeDoubt(parts) {
  const [{ notation, text, value, unit }] = parts;
  if (unit === 'decimal' && notation === 'digits' && value > 0 && value < 1) return 'below_one_decimal';
  if (unit === 'decimal' && ACRE_FIGURE.test(text)) return 'possible_acre_figure';

  const isPointMissing =
    (unit === 'decimal' && DECIMALS_WITHOUT_POINT.test(text)) ||
    (unit === 'acre' && parts.length === 1 && ACRES_WITHOUT_POINT.test(text)) ||
    (!UNITS_COUNTED_IN_THOUSANDS.includes(unit) && text.includes(','));
  return isPointMissing ? 'point_missing' : null;
}

/** "৮ শতাংশ ও ৮ শতাংশ" is two plots. One area is not written twice in digits of the same unit. */
function hasRepeatedUnit(digitStatements) {
  const units = digitStatements.filter(hasValue).map(({ parts }) => parts.map((part) => part.unit).join());
  return new Set(units).size < units.length;
}

/** Returns the doubt code of the statement that was selected among digitStatements and wordStatements, or null. */
export function findStatementDoubt(statement, digitStatements, wordStatements, isCorroborated) {
  const statements = [...digitStatements, ...wordStatements].filter(hasValue);
  const hasOtherArea = statements.some((other) => !isSameArea(statement, other));
  if (SHARE_OR_AREA_UNITS.includes(statement.parts[0].unit)) return 'share_or_area';
  if (statement.hasMixedSystems || hasOtherArea || hasRepeatedUnit(digitStatements)) return 'several_amounts';
  if (isCorroborated) return null;

  if (digitStatements.some(isMisread) || statement.parts.some((part) => part.hasStrayNeighbor)) return 'partly_read';
  return findMagnitudeDoubt(statement.parts);
}

/** A column headed একর/শতাংশ does not say which of the two its number counts. */
function hasAdjacentUnits(tokens) {
  return tokens.some(({ unit }, index) => unit && tokens[index + 1]?.unit && tokens[index + 1].unit !== unit);
}

/** In ১০ শতাংশ জমির আট আনা and ১০ শতাংশের অংশ, the area is the whole, and not the part transferred. */
function isWholeOfShare(tokens) {
  const hasShareUnit = tokens.some(({ unit }) => SHARE_ONLY_UNITS.includes(unit));
  return hasShareUnit || tokens.slice(0, -1).some(({ unit, isGenitive }) => unit && isGenitive);
}

/** A slash between consecutive numbers also means "or": ৫/৬ কাঠা may be five or six. ১/২ is always a half. */
function isFractionOrRange({ text }) {
  const fractionMatch = BARE_FRACTION.exec(text);
  if (!fractionMatch) return false;
  const [numerator, denominator] = fractionMatch.slice(1).map(Number);
  return numerator > 1 && denominator === numerator + 1;
}

/** True when tokens say more than the area that was read from quantities. */
export function isAreaPartlyRead(tokens, quantities, isCorroborated) {
  if (hasUnreadText(tokens, quantities) || isWholeOfShare(tokens)) return true;
  return !isCorroborated && (hasAdjacentUnits(tokens) || quantities.some(isFractionOrRange));
}
