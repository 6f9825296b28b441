import { testApp } from '../../testing/app.js';
import { runArea } from '../../testing/areas.js';
import { placesEndpoints } from '../endpoints.js';
import { createPlaces } from '../geocoder.js';

/** The places that an import finds in an extract. With `db`, it also stores them. */
export async function findPlaces(extract, db) {
  const { places } = await runArea(new URL('../importArea.js', import.meta.url), extract, { db });
  return places.map((row) => ({ ...row, placeId: row.place_id, numbers: JSON.parse(row.numbers) }));
}

/** Stores the places of an extract, if one is given, and searches them through the real endpoint. */
export async function gazetteerOf(db, extract) {
  const places = extract && (await findPlaces(extract, db));
  const app = await testApp(placesEndpoints, { places: createPlaces(db) });
  const get = (query, url = '/geocode') => app.inject({ url, query });
  async function search(q, near) {
    const reply = await get({ q, ...(near && { near }) });
    if (reply.statusCode !== 200) throw new Error(`${q}: ${reply.body}`);
    return reply.json().places;
  }
  /** Each result as "label | detail". */
  const lines = async (q, near) =>
    (await search(q, near)).map(({ label, detail }) => `${label} | ${detail}`);
  return { places, get, search, lines, first: async (q, near) => (await lines(q, near))[0] };
}
