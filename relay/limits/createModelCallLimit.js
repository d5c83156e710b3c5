import { AnalysisError } from '../../src/models/errorCodes.js';

/** Bounds the paid model calls of all clients together. A reader with no provider costs nothing and is not counted. */
export function createModelCallLimit(app, { dailyLimit, hasProvider }) {
  const applyRateLimit = app.createRateLimit({
    max: dailyLimit,
    timeWindow: '24 hours',
    keyGenerator: () => 'model-calls',
  });

  async function enforceLimit(request, rateLimitOptions) {
    if (!hasProvider) return;
    const { isExceeded, ttlInSeconds } = await applyRateLimit(request, rateLimitOptions);
    if (isExceeded) {
      throw new AnalysisError('rate_limited', `the relay has reached DAILY_MODEL_CALL_LIMIT ${dailyLimit}`, {
        retryAfterSeconds: ttlInSeconds,
      });
    }
  }

  return {
    assertCallAvailable: (request) => enforceLimit(request, { increment: false }),
    consumeCall: (request) => enforceLimit(request, { increment: true }),
  };
}
