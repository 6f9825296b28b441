import rateLimit from '@fastify/rate-limit';
import { ApiError } from '../errors.js';
import { addressOf } from './caller.js';

/** One pan of the map asks for a dozen tiles. */
const TILES_PER_REQUEST = 10;

/** Limits each address. A route opts out with `config: { rateLimit: false }`. */
export async function addRateLimit(app, { requestsPerMinute }) {
  // A route with a limit of its own is counted apart, so panning never uses up searches and builds.
  app.addHook('onRoute', (route) => {
    if (!route.url.startsWith('/tiles/')) return;
    route.config = { ...route.config, rateLimit: { max: requestsPerMinute * TILES_PER_REQUEST } };
  });
  await app.register(rateLimit, {
    max: requestsPerMinute,
    keyGenerator: addressOf,
    timeWindow: '1 minute',
    errorResponseBuilder: (request, { after }) =>
      new ApiError(429, 'rate_limited', `Too many requests. Try again in ${after}.`),
  });
}
