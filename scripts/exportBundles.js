// Builds the Android and iOS bundles, prints their sizes, and fails if one holds code that must not ship.

import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const OUTPUT_DIRECTORY = 'build/export';
const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE = /^\/(dev|relay|test|scripts)\//; // /dev/standIns/createMemoryStore.js
const REQUIRED_SOURCE = '/src/App.js';

const readOutputJson = (filePath) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));

function formatTotalSize(filePaths) {
  const byteCount = filePaths.reduce((sum, filePath) => sum + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function checkSources(platform, sources) {
  // If source maps change their path format, FORBIDDEN_SOURCE would match nothing and pass unnoticed.
  if (!sources.includes(REQUIRED_SOURCE)) throw new Error(`the ${platform} source map lacks ${REQUIRED_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) throw new Error(`the ${platform} bundle holds ${forbiddenSources.join(', ')}`);
}

const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  process.execPath,
  [EXPO_CLI_PATH, 'export', ...platformFlags, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, stdio: ['ignore', 'ignore', 'inherit'] },
);

for (const platform of PLATFORMS) {
  const { bundle, assets } = readOutputJson('metadata.json').fileMetadata[platform];
  checkSources(platform, readOutputJson(`${bundle}.map`).sources);
  const assetSize = formatTotalSize([...new Set(assets.map((asset) => asset.path))]);
  const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;
  console.log(`${platform}: bytecode ${formatTotalSize([bundle])}, assets ${assetSize}, ${fontCount} fonts`);
}
