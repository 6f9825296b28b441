import { http } from './http';

/** The centre of the nearest town or village, or null. The server learns the spot only to 1 km. */
export async function nearestTown({ lat, lng }, { signal } = {}) {
  const params = { near: `${lat.toFixed(2)},${lng.toFixed(2)}` };
  return (await http.get('/places/nearest-town', { params, signal })).place;
}
