import { createTranscript } from '../../support/transcriptBuilders.js';
import { waitUntil } from './waitUntil.js';

/** A reader that resolves to `getTranscript()`. `calls` records the arguments of readDeed. */
export function createFakeReader({ getTranscript = createTranscript, ...overrides } = {}) {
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
    waitForCall: () => waitUntil(() => calls.length > 0),
    ...overrides,
  };
}

/** A reader whose first call ignores its signal and never settles. Later calls resolve immediately. */
export function createBlockedReader(overrides = {}) {
  const reader = createFakeReader({
    getTranscript: () => (reader.calls.length === 1 ? new Promise(() => {}) : createTranscript()),
    ...overrides,
  });
  return reader;
}
