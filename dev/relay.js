import { startDevRelay } from './startDevRelay.js';

const { url } = await startDevRelay({ port: process.env.PORT, environment: process.env });
console.log(`Relay: ${url}`);
