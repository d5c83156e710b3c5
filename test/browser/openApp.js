import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { resetApp } from '../../scripts/preview/pageActions.js';
import { startPreviewStack } from '../../scripts/preview/startPreviewStack.js';
import { startTestPreview } from './startTestPreview.js';

// An analysis is slow while the other test suites share the processor.
export const STEP_TIMEOUT_MS = 120_000;

const stack = await startPreviewStack({ startBundler: startTestPreview });
// Drawing the progress animation without a GPU would take the processor from the OCR reader.
const { page, consoleErrors } = await stack.openApp({ reducedMotion: 'reduce' });
page.setDefaultTimeout(STEP_TIMEOUT_MS);

afterEach(() => assert.deepEqual(consoleErrors.splice(0), []));
after(stack.stopStack);

/** Returns the page, with the app freshly installed. query selects stand-ins, as in 'network=offline'. */
export async function openApp(query = '') {
  await resetApp(page, query);
  return page;
}
