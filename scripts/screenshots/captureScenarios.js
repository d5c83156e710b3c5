export const CAPTURE_SCENARIOS = [];
