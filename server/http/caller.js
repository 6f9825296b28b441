import rateLimit from '@fastify/rate-limit';
import { ApiError } from '../errors.js';

/** An IPv6 /64 is one address. A socket that has closed has none. */
export const addressOf = ({ ip = '' }) => rateLimit.normalizeIP(ip);

/** Who asks, for the build queue: their address, and a signal that aborts when they hang up. */
export function callerOf(request, reply) {
  const hangUp = new AbortController();
  const abort = () => hangUp.abort(new ApiError(499, 'abandoned', 'The caller hung up.'));
  if (reply.raw.destroyed) abort();
  reply.raw.once('close', abort);
  return { address: addressOf(request), signal: hangUp.signal };
}
