import { createTranscript } from '../../support/transcriptBuilders.js';

/** A reader that answers at once. `calls` records what it was given. */
export function createFakeReader({ getTranscript = () => createTranscript(), ...overrides } = {}) {
  const calls = [];
  return {
    info: { reader: 'fake', supportsHandwriting: false, provider: null },
    // With one slot, any request that leaks its slot makes the next one fail.
    maxConcurrentReadCount: 1,
    async readDeed(deedDocument, { signal }) {
      calls.push({ deedDocument, signal });
      return getTranscript();
    },
    async close() {},
    calls,
    ...overrides,
  };
}

/** A reader that ignores its signal and answers no call until `unblock()`. */
export function createBlockedReader(overrides = {}) {
  let unblock;
  const transcriptPromise = new Promise((resolve) => {
    unblock = () => resolve(createTranscript());
  });
  return createFakeReader({ getTranscript: () => transcriptPromise, unblock, ...overrides });
}
