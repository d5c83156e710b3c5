const CATEGORIES_WITHOUT_OWNERSHIP_TRANSFER = ['sale_agreement', 'power_of_attorney', 'mortgage', 'will', 'lease'];
const CATEGORIES_WITH_ALLOTTEES = ['partition', 'exchange'];
const CATEGORIES_WITHOUT_PAYMENT = ['heba', 'gift', 'will'];

/** True when the donor is still the owner after the deed. */
export function isOwnershipRetained(deedCategory) {
  return CATEGORIES_WITHOUT_OWNERSHIP_TRANSFER.includes(deedCategory);
}

/** True when each schedule row goes to its own party, so that a sum of the rows means nothing. */
export function hasAllottees(deedCategory) {
  return CATEGORIES_WITH_ALLOTTEES.includes(deedCategory);
}

/** False when a sum in the deed is a valuation for fees and not money paid. */
export function hasConsideration(deedCategory) {
  return !CATEGORIES_WITHOUT_PAYMENT.includes(deedCategory);
}

/** Returns the category that labels a described deed. An uncertain type must not call anyone a buyer or a seller. */
export function getCertainCategory({ deedCategory, deedType }) {
  return deedCategory === null || deedType.isUncertain ? 'other' : deedCategory;
}
