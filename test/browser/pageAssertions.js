import assert from 'node:assert/strict';
import { waitForText } from '../../scripts/preview/pageActions.js';

/** Fails unless each text becomes visible. */
export async function assertVisible(page, ...texts) {
  for (const text of texts) await assert.doesNotReject(waitForText(page, text));
}

export async function assertButtons(page, ...names) {
  for (const name of names) await assert.doesNotReject(page.getByRole('button', { name }).first().waitFor());
}
