import { DEFAULT_UNIT_STANDARDS } from '../../src/models/areaUnits.js';
import { buildDeedSummary } from '../../src/models/deed/buildDeedSummary.js';
import { AnalysisError } from '../../src/models/errorCodes.js';
import { BYTES_PER_MEGABYTE } from '../../src/models/uploadLimits.js';
import { createAddressLimit } from '../limits/createAddressLimit.js';
import { createCapacityLimit } from '../limits/createCapacityLimit.js';
import { createModelCallLimit } from '../limits/createModelCallLimit.js';
import { validateTranscript } from '../readers/validateTranscript.js';
import { runWithTimeout } from '../runWithTimeout.js';
import { assertBodySize, getMaxBodyByteCount } from '../uploads/bodySize.js';
import { createPdfValidator } from '../uploads/createPdfValidator.js';
import { receiveUpload } from '../uploads/receiveUpload.js';
import { validateUpload } from '../uploads/validateUpload.js';

/** Aborts when the client disconnects. Fastify's `request.signal` also aborts when an upload completes. */
function createDisconnectSignal(reply) {
  const controller = new AbortController();
  reply.raw.on('close', () => {
    if (!reply.raw.writableFinished) controller.abort(new AnalysisError('invalid_request', 'the client disconnected'));
  });
  return controller.signal;
}

export function addAnalyzeRoute(app, { config, reader }) {
  const capacityLimit = createCapacityLimit({
    maxSlotCount: reader.maxConcurrentReadCount,
    maxByteCount: config.uploadBudgetMegabytes * BYTES_PER_MEGABYTE,
  });
  const modelCallLimit = createModelCallLimit(app, {
    dailyLimit: config.dailyModelCallLimit,
    hasProvider: reader.info.provider !== null,
  });
  const pdfValidator = createPdfValidator({ logger: app.log });
  app.addHook('onClose', pdfValidator.close);

  async function summarizeUpload(request, upload, signal) {
    const deedDocument = await validateUpload(upload, { pdfValidator, signal });
    signal.throwIfAborted();
    await modelCallLimit.consumeCall(request);
    const transcript = validateTranscript(await reader.readDeed(deedDocument, { signal }));
    return buildDeedSummary(transcript, DEFAULT_UNIT_STANDARDS);
  }

  app.post('/analyze', { onRequest: createAddressLimit(app, config.rateLimitMax) }, async (request, reply) => {
    const disconnectSignal = createDisconnectSignal(reply);
    await modelCallLimit.assertCallAvailable(request);
    const maxBodyByteCount = getMaxBodyByteCount(request);
    assertBodySize(maxBodyByteCount);
    const { reserveBytes, reserveSlot, releaseCapacity } = capacityLimit.admitRequest(maxBodyByteCount);
    try {
      const upload = await receiveUpload(request, { stallTimeoutMs: config.uploadStallTimeoutMs, reserveBytes });
      reserveSlot();
      return await runWithTimeout((signal) => summarizeUpload(request, upload, signal), {
        operationName: 'reading the document',
        signal: disconnectSignal,
        timeoutMs: config.readerTimeoutMs,
      });
    } finally {
      releaseCapacity();
    }
  });
}
