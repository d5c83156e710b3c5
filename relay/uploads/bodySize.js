import { AnalysisError } from '../../src/models/errorCodes.js';
import { MAX_PDF_BYTES } from '../../src/models/uploadLimits.js';

const MAX_MULTIPART_FRAMING_BYTES = 64 * 1024;
export const MAX_BODY_BYTES = MAX_PDF_BYTES + MAX_MULTIPART_FRAMING_BYTES;

export function assertBodySize(byteCount) {
  if (byteCount > MAX_BODY_BYTES) {
    throw new AnalysisError('upload_too_large', `byteCount ${byteCount} exceeds MAX_BODY_BYTES ${MAX_BODY_BYTES}`);
  }
}

/** Returns the upper bound of the body's size before it is read. A chunked body has no Content-Length. */
export function getMaxBodyByteCount(request) {
  return Number(request.headers['content-length'] ?? MAX_BODY_BYTES);
}
