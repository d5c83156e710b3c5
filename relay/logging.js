import { AnalysisError } from '../src/models/errorCodes.js';

/** Matches "    at readDeed (file:///relay/app.js:1:1)". */
const STACK_FRAME_PATTERN = /^\s+at /;

/** Logs the route's pattern instead of the URL, whose path and query are client input. */
function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions.url };
}

/** A library's message and properties can quote its input, so only an AnalysisError's message is logged. */
function serializeError(error) {
  if (error instanceof AnalysisError) return { errorCode: error.errorCode, message: error.message };
  const stackLines = String(error.stack).replace(error.message, '').split('\n');
  const stackFrames = stackLines.filter((line) => STACK_FRAME_PATTERN.test(line)).map((line) => line.trim());
  return { type: error.name, code: error.code, stackFrames };
}

/** Fastify's default serializers record the client's address, and an upload's name and first bytes. */
export function createLoggerOptions(level) {
  return { level, serializers: { req: serializeRequest, err: serializeError } };
}
