import { http } from './http';

/** Sharing waits for the nearest town, and can do without it. */
const TOWN_TIMEOUT_MS = 3000;

/** Two decimals find nearby places well, without telling the server where the rider stands. */
const roughly = ({ lat, lng }) => `${lat.toFixed(2)},${lng.toFixed(2)}`;

export async function geocode(text, { near, signal } = {}) {
  const params = { q: text, near: near && roughly(near) };
  return (await http.get('/geocode', { params, signal })).places;
}

/** The centre of the nearest town or village, or null. */
export async function nearestTown(point, { signal } = {}) {
  const options = { params: { near: roughly(point) }, signal, timeout: TOWN_TIMEOUT_MS };
  return (await http.get('/places/nearest-town', options)).place;
}
