import assert from 'node:assert/strict';
import { after } from 'node:test';
import { startPreviewStack } from '../../scripts/preview/startPreviewStack.js';

// An analysis is slow while the other test suites share the processor.
export const STEP_TIMEOUT_MS = 120_000;

const stack = await startPreviewStack();
after(stack.stopStack);

/** Returns a new page of the app. It closes after the test, which fails if the console logged an error. */
export async function openApp(testContext, query) {
  const { page, consoleErrors } = await stack.openApp({ query });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  testContext.after(async () => {
    await page.close();
    assert.deepEqual(consoleErrors, []);
  });
  return page;
}
