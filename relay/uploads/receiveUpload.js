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

async function readParts(request) {
  const upload = { sourceType: undefined, files: [] };
  for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
    if (part.type === 'field' && part.fieldname === 'sourceType') upload.sourceType = part.value;
    else if (part.type === 'file' && part.fieldname === 'files') upload.files.push(await part.toBuffer());
    else throw new AnalysisError('invalid_request', 'a part is neither the field sourceType nor a file named files');
  }
  return upload;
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
  const uploadPromise = readParts(request);
  const { failurePromise, stopMonitoring } = monitorBody(request.raw, stallTimeoutMs);
  try {
    return await Promise.race([uploadPromise, failurePromise]);
  } catch (error) {
    // A phone reads the response only after it has sent the whole body, so the rest is read and discarded.
    request.raw.unpipe().resume();
    throw convertMultipartError(error);
  } finally {
    stopMonitoring();
  }
}
