// Usage: npm run screenshots -- [--filter NAME_PREFIX] [--variant VARIANT]... [--output DIRECTORY]

import path from 'node:path';
import { parseArgs } from 'node:util';
import { startPreviewStack } from './preview/startPreviewStack.js';
import { CALCULATOR_SCENARIOS } from './screenshots/calculatorScenarios.js';
import { CAPTURE_SCENARIOS } from './screenshots/captureScenarios.js';
import { HISTORY_SCENARIOS } from './screenshots/historyScenarios.js';
import { RESULT_SCENARIOS } from './screenshots/resultScenarios.js';

/** A scenario is { name, query, isErrorExpected, reachState(page) }. */
const SCENARIOS = [...HISTORY_SCENARIOS, ...CAPTURE_SCENARIOS, ...RESULT_SCENARIOS, ...CALCULATOR_SCENARIOS];

const VARIANTS = {
  390: { viewport: { width: 390, height: 844 }, fontScale: 1, colorSchemes: ['light', 'dark'] },
  320: { viewport: { width: 320, height: 640 }, fontScale: 1, colorSchemes: ['light', 'dark'] },
  'large-text': { viewport: { width: 390, height: 844 }, fontScale: 2, colorSchemes: ['light'] },
};
const ANIMATION_DURATION_MS = 350;

const { values: options } = parseArgs({
  options: {
    filter: { type: 'string', default: '' },
    variant: { type: 'string', multiple: true, default: Object.keys(VARIANTS) },
    output: { type: 'string', default: 'build/screenshots' },
  },
});

const selectedScenarios = SCENARIOS.filter(({ name }) => name.startsWith(options.filter));

/** Runs in the page. A browser has no system font scale, so this enlarges each text as a phone would. */
function scaleTexts(fontScale) {
  const textSizes = [...document.querySelectorAll('body *:not(svg *)')]
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(({ style }) => style.fontFamily.includes('NotoSansBengali'))
    .map(({ element, style }) => ({ element, fontSize: style.fontSize, lineHeight: style.lineHeight }));
  for (const { element, fontSize, lineHeight } of textSizes) {
    element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
  }
}

/** Starts the app afresh in the same page, which keeps the compiled bundle. */
async function resetApp(page, query) {
  const { origin } = new URL(page.url());
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await session.detach();
  await page.goto(`${origin}/?${query}`);
}

async function captureVariant(openApp, variantName) {
  const { viewport, fontScale, colorSchemes } = VARIANTS[variantName];
  const { page, consoleErrors } = await openApp({ viewport, deviceScaleFactor: 1.5 });
  // Clearing the storage while the app is still opening it would log an error.
  await page.getByRole('heading').first().waitFor();

  for (const { name, query = '', isErrorExpected, reachState } of selectedScenarios) {
    const errors = [];
    await page.emulateMedia({ colorScheme: colorSchemes[0] });
    await resetApp(page, `${query}&fontScale=${fontScale}`);
    await reachState(page).catch((error) => errors.push(error.message));
    await page.mouse.move(0, 0);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    if (fontScale !== 1) await page.evaluate(scaleTexts, fontScale);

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
