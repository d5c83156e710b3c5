import { buildApp } from './app.js';
import { ConfigError, loadConfig } from './config.js';
import { createReader } from './readers/createReader.js';

function loadConfigOrExit() {
  try {
    return loadConfig(process.env);
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(`Invalid configuration:\n${error.message}`);
    process.exit(1);
  }
}

const config = loadConfigOrExit();
const app = await buildApp({ config, reader: await createReader(config) });

for (const signalName of ['SIGTERM', 'SIGINT']) {
  process.on(signalName, () => {
    app.log.info(`${signalName} received; finishing the requests in flight`);
    app.close();
  });
}

await app.listen({ host: config.host, port: config.port });
