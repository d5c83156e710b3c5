export const CALCULATOR_SCENARIOS = [];
