import { AnalysisError } from '../../src/models/errorCodes.js';
import { assertBodySize } from './bodySize.js';

/**
 * The growth of the body that restarts the stall timer. It is relative so that the minimum throughput rises with the
 * memory that an upload holds. A constant rate meets it for 100 times stallTimeoutMs, whatever the rate is.
 */
const MIN_GROWTH_PERCENT = 1;

function createStallError(stallTimeoutMs) {
  return new AnalysisError(
    'invalid_request',
    `the body grew by less than MIN_GROWTH_PERCENT ${MIN_GROWTH_PERCENT} in stallTimeoutMs ${stallTimeoutMs}`,
  );
}

/**
 * Calls `reserveBytes(byteCount)` for each chunk. `failurePromise` rejects when that throws, or when the body stalls or
 * exceeds MAX_BODY_BYTES; the multipart parser's own size limit is per file.
 */
export function monitorBody(bodyStream, { stallTimeoutMs, reserveBytes }) {
  let reportFailure;
  const failurePromise = new Promise((resolve, reject) => {
    reportFailure = reject;
  });
  const stallTimer = setTimeout(() => reportFailure(createStallError(stallTimeoutMs)), stallTimeoutMs);
  let receivedByteCount = 0;
  let requiredByteCount = 0;

  function countChunk(chunk) {
    receivedByteCount += chunk.length;
    if (receivedByteCount >= requiredByteCount) {
      requiredByteCount = receivedByteCount * (1 + MIN_GROWTH_PERCENT / 100);
      stallTimer.refresh();
    }
    try {
      assertBodySize(receivedByteCount);
      reserveBytes(chunk.length);
    } catch (error) {
      reportFailure(error);
    }
  }

  function stopMonitoring() {
    clearTimeout(stallTimer);
    bodyStream.off('data', countChunk);
  }

  bodyStream.on('data', countChunk);
  return { failurePromise, stopMonitoring };
}
