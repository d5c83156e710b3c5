import { buildApp } from '../../../relay/app.js';
import { loadConfig } from '../../../relay/config.js';
import { createFakeReader } from './fakeReaders.js';

/** Starts the real app in this process, on a free loopback port. `stop()` does not wait for open connections. */
export async function startRelay({ reader = createFakeReader(), environment = {} } = {}) {
  const config = loadConfig({ LOG_LEVEL: 'silent', RATE_LIMIT_MAX: '10000', ...environment });
  const app = await buildApp({ config, reader });
  const url = await app.listen({ host: config.host, port: 0 });

  async function stopRelay() {
    app.server.closeAllConnections();
    await app.close();
  }

  return { app, url, reader, stop: stopRelay };
}

/** Starts a relay that stops when the test ends. */
export async function startTestRelay(testContext, options) {
  const relay = await startRelay(options);
  testContext.after(relay.stop);
  return relay;
}
