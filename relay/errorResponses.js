import { Writable } from 'node:stream';
import { AnalysisError, HTTP_STATUS_BY_RELAY_ERROR_CODE } from '../src/models/errorCodes.js';

function convertToAnalysisError(error) {
  if (error instanceof AnalysisError) return error;
  const isRejectedByFastify = error.name === 'FastifyError' && error.statusCode < 500;
  if (isRejectedByFastify) return new AnalysisError('invalid_request', `the request is malformed (${error.code})`);
  return new AnalysisError('internal_error', 'the relay failed unexpectedly');
}

/**
 * A phone reads the response only after it has sent its whole body, so the rest must be read. One chunk per turn of the
 * event loop keeps many refused uploads from starving the admitted ones.
 */
function discardBody(bodyStream) {
  bodyStream.unpipe().pipe(new Writable({ write: (chunk, encoding, callback) => setImmediate(callback) }));
}

export function sendError(error, request, reply) {
  const { errorCode, message, retryAfterSeconds } = convertToAnalysisError(error);
  const statusCode = HTTP_STATUS_BY_RELAY_ERROR_CODE[errorCode];

  const isRefusal = statusCode < 500 || errorCode === 'relay_busy';
  if (isRefusal) request.log.info({ err: error }, 'request refused');
  else request.log.error({ err: error }, 'request failed');

  discardBody(request.raw);
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.code(statusCode).send({ errorCode, message });
}

export function sendNotFound(request, reply) {
  reply.code(404).send({ errorCode: 'invalid_request', message: 'no route matches the method and path' });
}
