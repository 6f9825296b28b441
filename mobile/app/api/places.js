import { http } from './http';

export async function geocode(text, { near, signal } = {}) {
  // Two decimals rank nearby places well, without telling the server where the rider stands.
  const params = { q: text, near: near && `${near.lat.toFixed(2)},${near.lng.toFixed(2)}` };
  return (await http.get('/geocode', { params, signal })).places;
}
