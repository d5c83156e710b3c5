/**
 * Each reason for an item's outcome. docs/deed-rules.md says when each applies. Within an outcome, a reason precedes
 * those that are weaker evidence of a match.
 */
export const OUTCOME_BY_REASON_CODE = {
  same: 'matches',
  seller_is_recipient: 'matches',
  seller_is_allottee: 'matches',
  area_equal: 'matches',
  area_part: 'matches',
  area_within_share: 'matches',

  same_but_uncertain: 'cannot_tell',
  survey_unknown: 'cannot_tell',
  similar_name: 'cannot_tell',
  similar_number: 'cannot_tell',
  different_script: 'cannot_tell',
  value_uncertain: 'cannot_tell',
  survey_missing: 'cannot_tell',
  value_missing: 'cannot_tell',
  schedule_incomplete: 'cannot_tell',
  seller_is_donor: 'cannot_tell',
  donor_remains_owner: 'cannot_tell',
  deed_type_unknown: 'cannot_tell',
  prior_deed_needed: 'cannot_tell',
  unnamed_parties: 'cannot_tell',
  allottee_unknown: 'cannot_tell',
  row_unknown: 'cannot_tell',
  unit_unknown: 'cannot_tell',
  deed_inconsistent: 'cannot_tell',
  dag_area_unknown: 'cannot_tell',
  shares_unknown: 'cannot_tell',
  seller_unknown: 'cannot_tell',

  other_survey: 'does_not_match',
  other_row: 'does_not_match',
  ownership_not_transferred: 'does_not_match',
  allotted_to_other: 'does_not_match',
  area_exceeds_share: 'does_not_match',
  area_exceeds_deed: 'does_not_match',
  not_in_deed: 'does_not_match',
};

const REASON_CODES = Object.keys(OUTCOME_BY_REASON_CODE);

/** One claimed value against several of the deed's: the closest comparison counts. */
export function selectBestReason(reasonCodes) {
  return REASON_CODES.find((reasonCode) => reasonCodes.includes(reasonCode)) ?? 'value_missing';
}

/** Several claimed values: each must match, so the worst comparison counts. */
export function selectWorstReason(reasonCodes) {
  return REASON_CODES.findLast((reasonCode) => reasonCodes.includes(reasonCode));
}

/** Returns the reason code for a described field, given how its text compares with the claimed text. */
export function getFieldReason(field, comparison) {
  if (field.status === 'absent') return 'value_missing';
  if (comparison === 'same') return field.isUncertain ? 'same_but_uncertain' : 'same';
  if (comparison === 'different') return field.isUncertain ? 'value_uncertain' : 'not_in_deed';
  return comparison;
}
