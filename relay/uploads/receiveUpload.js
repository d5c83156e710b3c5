import { AnalysisError } from '../../src/models/errorCodes.js';
import { MAX_PHOTO_COUNT } from '../../src/models/uploadLimits.js';
import { MAX_BODY_BYTES } from './bodySize.js';
import { monitorBody } from './monitorBody.js';

/** The only field is sourceType. */
const MULTIPART_LIMITS = { fields: 1, fieldSize: 100, files: MAX_PHOTO_COUNT, fileSize: MAX_BODY_BYTES };

function convertMultipartError(error) {
  if (error instanceof AnalysisError) return error;
  if (error.code === 'FST_FILES_LIMIT') {
    return new AnalysisError('too_many_pages', `fileCount exceeds MAX_PHOTO_COUNT ${MAX_PHOTO_COUNT}`);
  }
  return new AnalysisError('invalid_request', 'the body is not multipart/form-data with one sourceType and files');
}

/** Appends a list of chunks to `chunkLists` for each file, and returns the value of sourceType. */
async function readParts(request, chunkLists) {
  let sourceType;
  for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
    if (part.type === 'field' && part.fieldname === 'sourceType') {
      sourceType = part.value;
    } else if (part.type === 'file' && part.fieldname === 'files') {
      const chunks = [];
      chunkLists.push(chunks);
      for await (const chunk of part.file) chunks.push(chunk);
    } else {
      throw new AnalysisError('invalid_request', 'a part is neither the field sourceType nor a file named files');
    }
  }
  return sourceType;
}

/** Reads the multipart body into memory. Returns `{ sourceType, files }`, neither of them validated. */
export async function receiveUpload(request, { stallTimeoutMs, reserveBytes }) {
  const chunkLists = [];
  const sourceTypePromise = readParts(request, chunkLists);
  const { failurePromise, stopMonitoring } = monitorBody(request.raw, { stallTimeoutMs, reserveBytes });
  try {
    const sourceType = await Promise.race([sourceTypePromise, failurePromise]);
    return { sourceType, files: chunkLists.map((chunks) => Buffer.concat(chunks)) };
  } catch (error) {
    throw convertMultipartError(error);
  } finally {
    stopMonitoring();
    // After a refusal, readParts would retain the chunks, outside the upload budget, until the connection closes.
    for (const chunks of chunkLists) chunks.length = 0;
  }
}
