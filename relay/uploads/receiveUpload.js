import { AnalysisError } from '../../src/models/errorCodes.js';
import { MAX_PDF_BYTES, MAX_PHOTO_COUNT } from '../../src/models/uploadLimits.js';

const MAX_MULTIPART_FRAMING_BYTES = 64 * 1024;
const MAX_BODY_BYTES = MAX_PDF_BYTES + MAX_MULTIPART_FRAMING_BYTES;
const MULTIPART_LIMITS = { fields: 1, fieldSize: 100, files: MAX_PHOTO_COUNT, fileSize: MAX_BODY_BYTES };

function createBodySizeError(byteCount) {
  return new AnalysisError('upload_too_large', `byteCount ${byteCount} exceeds MAX_BODY_BYTES ${MAX_BODY_BYTES}`);
}

/** Returns the most bytes that the body can hold, before any is read. A chunked body declares no length. */
export function getMaxBodyByteCount(request) {
  const byteCount = Number(request.headers['content-length'] ?? MAX_BODY_BYTES);
  if (byteCount > MAX_BODY_BYTES) throw createBodySizeError(byteCount);
  return byteCount;
}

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

/** `failurePromise` rejects when the body stalls or grows too large. Multipart's own size limit is per file. */
function monitorBody(bodyStream, stallTimeoutMs) {
  let stopMonitoring;
  const failurePromise = new Promise((resolve, reject) => {
    let byteCount = 0;
    const stallTimer = setTimeout(() => {
      reject(new AnalysisError('invalid_request', `the upload made no progress for stallTimeoutMs ${stallTimeoutMs}`));
    }, stallTimeoutMs);

    function countChunk(chunk) {
      stallTimer.refresh();
      byteCount += chunk.length;
      if (byteCount > MAX_BODY_BYTES) reject(createBodySizeError(byteCount));
    }

    bodyStream.on('data', countChunk);
    stopMonitoring = () => {
      clearTimeout(stallTimer);
      bodyStream.off('data', countChunk);
    };
  });
  return { failurePromise, stopMonitoring };
}

/** Reads the multipart body into memory. Returns `{ sourceType, files }`, neither of them validated. */
export async function receiveUpload(request, { stallTimeoutMs }) {
  const chunkLists = [];
  const sourceTypePromise = readParts(request, chunkLists);
  const { failurePromise, stopMonitoring } = monitorBody(request.raw, stallTimeoutMs);
  try {
    const sourceType = await Promise.race([sourceTypePromise, failurePromise]);
    return { sourceType, files: chunkLists.map((chunks) => Buffer.concat(chunks)) };
  } catch (error) {
    throw convertMultipartError(error);
  } finally {
    stopMonitoring();
    // The parser of a refused upload lives as long as its connection, which the upload budget no longer counts.
    for (const chunks of chunkLists) chunks.length = 0;
  }
}
