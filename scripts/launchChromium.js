import { chromium } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath() {
  const executablePath = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}; set CHROMIUM_PATH`);
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findChromiumPath(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}
