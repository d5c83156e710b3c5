import getPort from 'get-port';
import { startDevRelay } from '../../dev/startDevRelay.js';
import { startPreview } from '../../dev/startPreview.js';
import { launchChromium } from '../launchChromium.js';

const FIRST_BUNDLE_TIMEOUT_MS = 900_000;
// A production bundle inlines the relay's URL, and Metro's cache keeps it between runs.
const PRODUCTION_BUILD_RELAY_PORT = 8787;
const PHONE_VIEWPORT = { width: 390, height: 844 };

async function startServers({ isProduction = false, startBundler = startPreview }) {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, async stopServers() {} };

  const relay = await startDevRelay({ port: isProduction ? PRODUCTION_BUILD_RELAY_PORT : 0 });
  const { url, stopPreview } = await startBundler({ port: await getPort(), relayUrl: relay.url, isProduction });
  return { url, stopServers: () => Promise.all([stopPreview(), relay.app.close()]) };
}

/**
 * Starts the relay, the preview and Chromium. With PREVIEW_URL set, it uses the servers of `npm run dev` instead.
 * @param {{ isProduction?: boolean, startBundler?: typeof startPreview }} serverOptions
 */
export async function startPreviewStack(serverOptions = {}) {
  const [browser, { url, stopServers }] = await Promise.all([launchChromium(), startServers(serverOptions)]);

  /** Opens the app in a new phone-sized profile. query selects stand-ins, as in 'network=offline'. */
  async function openApp({ query = '', viewport = PHONE_VIEWPORT, ...contextOptions } = {}) {
    const page = await browser.newPage({
      viewport,
      timezoneId: 'Asia/Dhaka',
      permissions: ['clipboard-read', 'clipboard-write'],
      ...contextOptions,
    });
    const consoleErrors = [];
    page.on('pageerror', (error) => consoleErrors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') consoleErrors.push(message.text());
    });
    // Without this, saving a file would hot-reload the page in the middle of a run.
    await page.routeWebSocket('**', () => {});
    await page.goto(`${url}/?${query}`, { timeout: FIRST_BUNDLE_TIMEOUT_MS });
    await page.getByRole('heading').first().waitFor({ timeout: FIRST_BUNDLE_TIMEOUT_MS });
    return { page, consoleErrors };
  }

  async function stopStack() {
    await browser.close();
    await stopServers();
  }

  return { openApp, stopStack };
}
