/**
 * Describes one state to capture. steps start on Home and run in order. parameters are the preview's URL parameters,
 * such as { network: 'offline' }.
 */
export function createScenario(name, steps, parameters = {}) {
  return { name, steps, parameters, isErrorExpected: false };
}

/** As createScenario, with a simulated keyboard under the field that has the focus after steps. */
export function createKeyboardScenario(name, steps, parameters) {
  return createScenario(`keyboard-${name}`, steps, { ...parameters, keyboard: 'simulated' });
}
