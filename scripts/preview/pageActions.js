// Further than the width of a history row's delete action.
const SWIPE_DISTANCE = 140;

/** Starts the app afresh in the same page, which keeps the compiled bundle. */
export async function resetApp(page, parameters) {
  const { origin } = new URL(page.url());
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await session.detach();
  await page.goto(`${origin}/?${new URLSearchParams(parameters)}`);
}

/** Presses the visible button with this exact name, or whose name matches this regular expression. */
export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function pressButtons(page, ...names) {
  for (const name of names) await pressButton(page, name);
}

export function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}

function findVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function waitForText(page, text) {
  return findVisibleText(page, text).waitFor();
}

/** Scrolls the text to the top of its scroll view. */
export function scrollToText(page, text) {
  return findVisibleText(page, text).evaluate((element) => element.scrollIntoView());
}

/** Drags the text's row to the left, and leaves the pointer down. */
export async function dragRowLeft(page, text) {
  const { x, y } = await findVisibleText(page, text).boundingBox();
  await page.mouse.move(x + SWIPE_DISTANCE, y);
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 10 });
}
