import { http } from './http';

const BUILD_TIMEOUT_MS = 45_000;

/**
 * Resolves to `{ route }`, or to `{ refusal }` when the server refuses it or runs out of time.
 * Other failures, such as being offline, reject.
 */
export async function route(waypoints, options) {
  const body = { waypoints, ...options };
  try {
    return { route: await http.post('/route', body, { timeout: BUILD_TIMEOUT_MS }) };
  } catch (error) {
    if (error.status !== 422 && error.code !== 'timeout') throw error;
    return { refusal: { code: error.code, ...error.details } };
  }
}
