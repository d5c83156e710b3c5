// Each function returns a step: an async function of the page.

import { fillField, pressButtons, scrollToText, waitForText } from '../preview/pageActions.js';

export function createPressStep(...names) {
  return (page) => pressButtons(page, ...names);
}

export function createRadioStep(name) {
  return (page) => page.getByRole('radio', { name }).first().click();
}

/** The last field keeps the focus. */
export function createFillStep(textByLabel) {
  return async (page) => {
    for (const [label, text] of Object.entries(textByLabel)) await fillField(page, label, text);
  };
}

export function createScrollStep(text) {
  return (page) => scrollToText(page, text);
}

export function createWaitStep(text) {
  return (page) => waitForText(page, text);
}
