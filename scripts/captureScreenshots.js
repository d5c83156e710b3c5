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

async function captureScenario(openApp, { name, query = '', isErrorExpected, reachState }, variantName) {
  const { viewport, fontScale, colorSchemes } = VARIANTS[variantName];
  const { page, consoleErrors } = await openApp({
    query: `${query}&fontScale=${fontScale}`,
    viewport,
    deviceScaleFactor: 2,
  });
  const stepErrors = [];
  await reachState(page).catch((error) => stepErrors.push(error.message));
  await page.mouse.move(0, 0);
  if (fontScale !== 1) {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.evaluate(scaleTexts, fontScale);
  }

  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: path.join(options.output, `${variantName}-${colorScheme}`, `${name}.png`) });
  }
  await page.close();
  return isErrorExpected ? stepErrors : [...stepErrors, ...consoleErrors];
}

const { openApp, stopStack } = await startPreviewStack();
for (const scenario of SCENARIOS.filter(({ name }) => name.startsWith(options.filter))) {
  const errorLists = await Promise.all(options.variant.map((name) => captureScenario(openApp, scenario, name)));
  const errors = [...new Set(errorLists.flat())];
  console.log([scenario.name, ...errors].join('\n  error: '));
  if (errors.length > 0) process.exitCode = 1;
}
await stopStack();
console.log(`Screenshots are in ${options.output}`);
