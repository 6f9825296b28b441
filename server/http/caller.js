import rateLimit from '@fastify/rate-limit';
import { ApiError } from '../errors.js';

/** Who asks, for the build queue: their address, and a signal that aborts when they hang up. */
export function callerOf(request, reply) {
  const hangUp = new AbortController();
  const abort = () => hangUp.abort(new ApiError(499, 'abandoned', 'The caller hung up.'));
  if (reply.raw.destroyed) abort();
  reply.raw.once('close', abort);
  // A socket that has closed has no address.
  return { address: request.ip && rateLimit.normalizeIP(request.ip), signal: hangUp.signal };
}
