import { AnalysisError } from '../../src/models/errorCodes.js';

const RETRY_AFTER_SECONDS = 15;

function createBusyError(message) {
  return new AnalysisError('relay_busy', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
}

/**
 * Bounds the upload bytes in memory and the documents being read. A request reserves bytes as they arrive and a reader
 * slot when its upload ends, so a slow upload blocks no capacity that it does not use. There is no queue: whatever does
 * not fit throws `relay_busy`.
 */
export function createCapacityLimit({ maxSlotCount, maxByteCount }) {
  let totalSlotCount = 0;
  let totalByteCount = 0;

  function assertSlotAvailable() {
    if (totalSlotCount >= maxSlotCount) throw createBusyError(`the reader has reached maxSlotCount ${maxSlotCount}`);
  }

  function assertBytesAvailable(byteCount) {
    const availableByteCount = maxByteCount - totalByteCount;
    if (byteCount > availableByteCount) {
      throw createBusyError(`byteCount ${byteCount} exceeds availableByteCount ${availableByteCount}`);
    }
  }

  /** Returns an empty reservation if a body of `bodyByteCount` could be held and read now. */
  function admitRequest(bodyByteCount) {
    assertSlotAvailable();
    assertBytesAvailable(bodyByteCount);
    let reservedByteCount = 0;
    let hasSlot = false;

    function reserveBytes(byteCount) {
      assertBytesAvailable(byteCount);
      totalByteCount += byteCount;
      reservedByteCount += byteCount;
    }

    function reserveSlot() {
      assertSlotAvailable();
      totalSlotCount += 1;
      hasSlot = true;
    }

    function releaseCapacity() {
      totalByteCount -= reservedByteCount;
      if (hasSlot) totalSlotCount -= 1;
    }

    return { reserveBytes, reserveSlot, releaseCapacity };
  }

  return { admitRequest };
}
