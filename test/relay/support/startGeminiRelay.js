import { loadConfig } from '../../../relay/config.js';
import { createReader } from '../../../relay/readers/createReader.js';
import { startFakeGemini } from './fakeGemini.js';
import { startTestRelay } from './startRelay.js';

/** Starts a relay whose real Gemini reader and SDK call the loopback fake. Both stop when the test ends. */
export async function startGeminiRelay(testContext, { getResponse, environment } = {}) {
  const gemini = await startFakeGemini(getResponse);
  testContext.after(gemini.stop);
  const reader = await createReader(loadConfig({ ...gemini.environment, ...environment }));
  return { gemini, relay: await startTestRelay(testContext, { reader, environment }) };
}
