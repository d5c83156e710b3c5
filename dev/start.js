import { startDevRelay } from './startDevRelay.js';
import { startPreview } from './startPreview.js';

const RELAY_PORT = 8787;
const PREVIEW_PORT = 8081;

// Exiting through process.exit also stops the preview's process.
process.once('SIGINT', () => process.exit());
process.once('SIGTERM', () => process.exit());

const relay = await startDevRelay({ port: RELAY_PORT, environment: process.env });
const preview = await startPreview({ port: PREVIEW_PORT, relayUrl: relay.url, stdout: 'inherit' });

console.log(`
  App:    ${preview.url}
  Relay:  ${relay.url}
  A sample deed to pick: dev/samples/sale-deed/document.pdf
`);
