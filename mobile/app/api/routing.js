import { http } from './http';

const BUILD_TIMEOUT_MS = 45_000;

/**
 * Resolves to the built route, or to null when the server refuses it or runs out of time.
 * `onRefusal` hears why. Other failures, such as being offline, reject.
 */
export async function route(waypoints, { onRefusal, ...options } = {}) {
  const body = { waypoints, ...options };
  try {
    return await http.post('/route', body, { timeout: BUILD_TIMEOUT_MS });
  } catch (error) {
    if (error.status !== 422 && error.code !== 'timeout') throw error;
    onRefusal?.(error);
    return null;
  }
}
