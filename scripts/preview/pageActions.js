/** Presses the visible button with this exact name, or whose name matches this regular expression. */
export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}

export function findVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function waitForText(page, text) {
  return findVisibleText(page, text).waitFor();
}

/** Scrolls the text to the top of its scroll view. */
export function scrollToText(page, text) {
  return findVisibleText(page, text).evaluate((element) => element.scrollIntoView());
}
