import { startDevRelay } from './startDevRelay.js';

const { url } = await startDevRelay({ environment: process.env });
console.log(`Relay: ${url}`);
