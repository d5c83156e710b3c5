import { AnalysisError } from '../../src/models/errorCodes.js';
import { isLoopbackHost } from '../isLoopbackHost.js';

const FORWARDING_HEADER_NAMES = ['forwarded', 'x-forwarded-for', 'x-forwarded-proto', 'x-real-ip'];

/** A proxy on the same host also connects from loopback, but its clients do not. */
function isLocalRequest(request) {
  const isForwarded = FORWARDING_HEADER_NAMES.some((headerName) => headerName in request.headers);
  return !isForwarded && isLoopbackHost(request.socket.remoteAddress ?? '');
}

/** An onRequest hook. Fastify takes `request.protocol` from X-Forwarded-Proto only when the peer is a trusted proxy. */
export async function requireHttps(request) {
  if (request.protocol === 'https' || isLocalRequest(request)) return;
  throw new AnalysisError('https_required', 'the request must use HTTPS, directly or through a trusted proxy');
}
