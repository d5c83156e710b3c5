import { AnalysisError } from '../src/models/errorCodes.js';

/**
 * Calls `runOperation(operationSignal)`. When `signal` aborts or `timeoutMs` passes, it aborts `operationSignal` and
 * rejects at once, with the signal's reason or `reader_timeout`, whether or not the operation stops.
 * It uses setTimeout because Node 20 can garbage-collect an AbortSignal.timeout inside AbortSignal.any.
 */
export async function runWithTimeout(runOperation, { operationName, signal, timeoutMs }) {
  signal.throwIfAborted();
  const controller = new AbortController();
  const abortPromise = new Promise((resolve, reject) => {
    controller.signal.addEventListener('abort', () => reject(controller.signal.reason));
  });
  signal.addEventListener('abort', () => controller.abort(signal.reason));
  const timer = setTimeout(() => {
    controller.abort(new AnalysisError('reader_timeout', `${operationName} exceeded timeoutMs ${timeoutMs}`));
  }, timeoutMs);

  try {
    return await Promise.race([abortPromise, runOperation(controller.signal)]);
  } finally {
    clearTimeout(timer);
  }
}
