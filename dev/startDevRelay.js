import cors from '@fastify/cors';
import { buildApp } from '../relay/app.js';
import { loadConfig } from '../relay/config.js';
import { createReader } from '../relay/readers/createReader.js';

/** Matches "http://localhost:8081" and "http://127.0.0.1:8081". */
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const DEV_ENVIRONMENT = { RATE_LIMIT_MAX: '10000', LOG_LEVEL: 'warn' };

/**
 * Starts the production app with CORS for the browser preview. A `port` of 0 selects a free port.
 * `environment` holds the relay's other variables. `app.close()` stops the relay and its reader.
 */
export async function startDevRelay({ port, environment = {} }) {
  const config = loadConfig({ ...DEV_ENVIRONMENT, ...environment });
  const app = await buildApp({ config, reader: await createReader(config) });
  await app.register(cors, { origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: ['retry-after'] });
  const url = await app.listen({ host: config.host, port });
  return { app, url };
}
