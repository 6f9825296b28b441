import { http } from './http';

/** Sharing waits for this, and can do without it. */
const TIMEOUT_MS = 3000;

/** The centre of the nearest town or village, or null. The server learns the spot only to 1 km. */
export async function nearestTown({ lat, lng }, { signal } = {}) {
  const params = { near: `${lat.toFixed(2)},${lng.toFixed(2)}` };
  return (await http.get('/places/nearest-town', { params, signal, timeout: TIMEOUT_MS })).place;
}
