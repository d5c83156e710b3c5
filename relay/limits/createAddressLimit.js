import { AnalysisError } from '../../src/models/errorCodes.js';

/** Returns an onRequest hook that bounds the requests of one client address. The plugin sets Retry-After. */
export function createAddressLimit(app, maxRequestCount) {
  return app.rateLimit({
    max: maxRequestCount,
    timeWindow: '10 minutes',
    errorResponseBuilder: () =>
      new AnalysisError('rate_limited', `the address has reached RATE_LIMIT_MAX ${maxRequestCount}`),
  });
}
