// Usage: npm run screenshots -- [--filter NAME_PREFIX]... [--variant VARIANT]... [--output DIRECTORY]

import path from 'node:path';
import { parseArgs } from 'node:util';
import { resetApp } from './preview/pageActions.js';
import { startPreviewStack } from './preview/startPreviewStack.js';
import { CALCULATOR_SCENARIOS } from './screenshots/calculatorScenarios.js';
import { GLOSSARY_SCENARIOS } from './screenshots/glossaryScenarios.js';
import { HISTORY_SCENARIOS } from './screenshots/historyScenarios.js';
import { RESULT_SCENARIOS } from './screenshots/resultScenarios.js';
import { SETTINGS_SCENARIOS } from './screenshots/settingsScenarios.js';
import { SOURCE_SCENARIOS } from './screenshots/sourceScenarios.js';

const SCENARIOS = [
  ...HISTORY_SCENARIOS,
  ...SOURCE_SCENARIOS,
  ...RESULT_SCENARIOS,
  ...GLOSSARY_SCENARIOS,
  ...CALCULATOR_SCENARIOS,
  ...SETTINGS_SCENARIOS,
];

const VARIANTS = {
  390: { viewport: { width: 390, height: 844 }, fontScale: 1, colorSchemes: ['light', 'dark'] },
  320: { viewport: { width: 320, height: 640 }, fontScale: 1, colorSchemes: ['light', 'dark'] },
  'large-text': { viewport: { width: 390, height: 844 }, fontScale: 2, colorSchemes: ['light'] },
};
const ANIMATION_DURATION_MS = 350;
// Without a timeout, Chromium sometimes never runs an idle callback.
const IDLE_TIMEOUT_MS = 3000;

const { values: options } = parseArgs({
  options: {
    filter: { type: 'string', multiple: true, default: [''] },
    variant: { type: 'string', multiple: true, default: Object.keys(VARIANTS) },
    output: { type: 'string', default: 'build/screenshots' },
  },
});

const selectedScenarios = SCENARIOS.filter(({ name }) => options.filter.some((prefix) => name.startsWith(prefix)));
if (selectedScenarios.length === 0) throw new RangeError(`--filter ${options.filter} is the prefix of no scenario`);
const unknownVariant = options.variant.find((variantName) => !(variantName in VARIANTS));
if (unknownVariant) throw new RangeError(`--variant ${unknownVariant} is not one of ${Object.keys(VARIANTS)}`);

async function runSteps(page, steps) {
  for (const runStep of steps) await runStep(page);
  // A screen's content follows its header in a deferred render, which ends before the page is idle.
  await page.evaluate(
    (timeout) => new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout })),
    IDLE_TIMEOUT_MS,
  );
}

async function captureVariant(openApp, variantName) {
  const { viewport, fontScale, colorSchemes } = VARIANTS[variantName];
  const { page, consoleErrors } = await openApp({ viewport, deviceScaleFactor: 1.5 });

  for (const { name, steps, parameters, isErrorExpected } of selectedScenarios) {
    const errors = [];
    await page.emulateMedia({ colorScheme: colorSchemes[0] });
    await resetApp(page, { ...parameters, fontScale });
    await runSteps(page, steps).catch((error) => errors.push(error.message));
    // The pointer would leave a hover colour on the last button that it pressed.
    await page.mouse.move(0, 0);
    await page.waitForTimeout(ANIMATION_DURATION_MS);

    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: path.join(options.output, `${variantName}-${colorScheme}`, `${name}.png`) });
    }

    const loggedErrors = consoleErrors.splice(0);
    if (!isErrorExpected) errors.push(...loggedErrors);
    console.log([`${variantName} ${name}`, ...errors].join('\n  error: '));
    if (errors.length > 0) process.exitCode = 1;
  }
}

const { openApp, stopStack } = await startPreviewStack();
await Promise.all(options.variant.map((variantName) => captureVariant(openApp, variantName)));
await stopStack();
console.log(`Screenshots are in ${options.output}`);
