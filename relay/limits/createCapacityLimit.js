import { AnalysisError } from '../../src/models/errorCodes.js';

const RETRY_AFTER_SECONDS = 15;

function createBusyError(message) {
  return new AnalysisError('relay_busy', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
}

/**
 * Bounds the requests in flight and the bytes that they upload. There is no queue: a request holds its slot from
 * before its body is read until its response, so an upload that is admitted is also read.
 */
export function createCapacityLimit({ maxRequestCount, maxByteCount }) {
  let requestCount = 0;
  let reservedByteCount = 0;

  /** Returns the function that releases the slot, or throws `relay_busy`. */
  function acquireSlot(byteCount) {
    if (requestCount >= maxRequestCount) throw createBusyError(`all ${maxRequestCount} slots are in use`);
    if (reservedByteCount + byteCount > maxByteCount) {
      throw createBusyError(`byteCount ${byteCount} exceeds the remaining upload budget`);
    }
    requestCount += 1;
    reservedByteCount += byteCount;

    return function releaseSlot() {
      requestCount -= 1;
      reservedByteCount -= byteCount;
    };
  }

  return { acquireSlot };
}
