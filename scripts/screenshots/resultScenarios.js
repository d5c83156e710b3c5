export const RESULT_SCENARIOS = [];
