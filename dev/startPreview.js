import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as waitMs } from 'node:timers/promises';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLL_INTERVAL_MS = 250;

// These stop the Expo CLI's outbound requests.
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

async function isServing(url) {
  const response = await fetch(url).catch(() => null);
  return response?.ok ?? false;
}

/** Serves the browser preview on loopback, and resolves once it answers. */
export async function startPreview({ port, relayUrl, isProduction = false, stdout = 'ignore' }) {
  const modeFlags = isProduction ? ['--no-dev', '--minify'] : [];
  const expoProcess = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--localhost', '--port', String(port), ...modeFlags],
    {
      cwd: import.meta.dirname,
      env: { ...process.env, ...OFFLINE_ENVIRONMENT, EXPO_PUBLIC_RELAY_URL: relayUrl },
      stdio: ['ignore', stdout, 'inherit'],
    },
  );
  const exitPromise = once(expoProcess, 'exit');
  process.once('exit', () => expoProcess.kill());

  const url = `http://localhost:${port}`;
  while (!(await isServing(url))) {
    if (expoProcess.exitCode !== null)
      throw new Error(`expo start on port ${port} exited with ${expoProcess.exitCode}`);
    await waitMs(POLL_INTERVAL_MS);
  }

  async function stopPreview() {
    expoProcess.kill();
    await exitPromise;
  }

  return { url, stopPreview };
}
