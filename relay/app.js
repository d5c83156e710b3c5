import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { sendError, sendNotFound } from './errorResponses.js';
import { addShutdownHooks } from './hooks/addShutdownHooks.js';
import { forbidCaching } from './hooks/forbidCaching.js';
import { requireHttps } from './hooks/requireHttps.js';
import { createLoggerOptions } from './logging.js';
import { addAnalyzeRoute } from './routes/analyze.js';
import { addHealthRoute } from './routes/health.js';
import { addInfoRoute } from './routes/info.js';

/** The maximum duration of an upload that never stalls. It allows 20 MB at 190 kbit/s. */
const UPLOAD_TIMEOUT_MS = 15 * 60 * 1000;

/** Closes an idle connection, which would block shutdown. It exceeds every timeout in the configuration. */
const IDLE_CONNECTION_TIMEOUT_MS = 90_000;

/** Assembles the relay. `app.close()` finishes the requests in flight and then closes the reader. */
export async function buildApp({ config, reader }) {
  const app = Fastify({
    https: config.tlsOptions,
    trustProxy: config.trustedProxies,
    logger: createLoggerOptions(config.logLevel),
    requestTimeout: UPLOAD_TIMEOUT_MS,
    connectionTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    // Fastify's own responses in these two cases have no errorCode.
    frameworkErrors: sendError,
    return503OnClosing: false,
  });

  await app.register(helmet);
  await app.register(rateLimit, { global: false });
  app.removeAllContentTypeParsers();
  await app.register(multipart);

  app.setErrorHandler(sendError);
  app.setNotFoundHandler(sendNotFound);
  app.addHook('onRequest', forbidCaching);
  app.addHook('onRequest', requireHttps);
  app.addHook('onClose', async () => reader.close());
  addShutdownHooks(app);

  addHealthRoute(app);
  addInfoRoute(app, { reader });
  addAnalyzeRoute(app, { config, reader });
  return app;
}
