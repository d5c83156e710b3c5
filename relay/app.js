import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { sendError, sendNotFound } from './errorResponses.js';
import { createLoggerOptions } from './logging.js';
import { requireHttps } from './requireHttps.js';
import { addAnalyzeRoute } from './routes/analyze.js';
import { addHealthRoute } from './routes/health.js';
import { addInfoRoute } from './routes/info.js';

/** Ends an upload that trickles without ever stalling. 20 MB fits in it at 190 kbit/s. */
const UPLOAD_TIMEOUT_MS = 15 * 60 * 1000;

/** Closes a silent connection, which would block shutdown. It exceeds every timeout in the configuration. */
const IDLE_CONNECTION_TIMEOUT_MS = 90_000;

/** Without this, a keep-alive connection that was busy when shutdown began would delay it until its idle timeout. */
function endConnectionsAtShutdown(app) {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}

async function forbidCaching(request, reply) {
  reply.header('cache-control', 'no-store');
}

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
  endConnectionsAtShutdown(app);

  addHealthRoute(app);
  addInfoRoute(app, { reader });
  addAnalyzeRoute(app, { config, reader });
  return app;
}
