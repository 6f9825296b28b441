import { testApp } from '../../testing/app.js';
import { placesEndpoints } from '../endpoints.js';
import { createPlaces } from '../geocoder.js';
import { savePlaces } from '../store.js';

/** Stores places, and searches them through the real endpoint. */
export async function gazetteerOf(db, places) {
  await db.transaction((tx) => savePlaces(tx, places));
  const app = await testApp(placesEndpoints, { places: createPlaces(db) });
  const get = (query) => app.inject({ url: '/geocode', query });
  async function search(q, near) {
    const reply = await get({ q, ...(near && { near }) });
    if (reply.statusCode !== 200) throw new Error(`${q}: ${reply.body}`);
    return reply.json().places;
  }
  /** Each result as "label | detail". */
  const lines = async (q, near) =>
    (await search(q, near)).map(({ label, detail }) => `${label} | ${detail}`);
  return { get, search, lines, first: async (q, near) => (await lines(q, near))[0] };
}
