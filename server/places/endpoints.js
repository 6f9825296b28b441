import { z } from 'zod';
import { MAX_PLACE_QUERY_LENGTH } from '../../core/limits.js';
import { placeSchema, pointSchema } from '../../core/schemas.js';
import { worldCityNames } from './worldCities.js';

const nearSchema = z
  .string()
  .regex(/^[^,\s]+, ?[^,\s]+$/, 'must be lat,lng')
  .transform((text) => {
    const [lat, lng] = text.split(',').map(Number);
    return { lat, lng };
  })
  .pipe(pointSchema);

const resultSchema = placeSchema.extend({
  detail: z.string().describe('Where it is, such as "Canillo, Andorra". May be empty.'),
  kind: z.enum([
    'city',
    'town',
    'village',
    'pass',
    'street',
    'address',
    'coordinates',
    'fuel',
    'food',
    'cafe',
    'lodging',
    'viewpoint',
    'attraction',
  ]),
});

export function placesEndpoints(app, { places }) {
  // The gazetteer is then ready by the time that someone types.
  app.addHook('onListen', async () => void worldCityNames());

  app.get(
    '/geocode',
    {
      schema: {
        summary: 'The places that typed text may mean, best first',
        querystring: z.object({
          q: z
            .string()
            .max(MAX_PLACE_QUERY_LENGTH)
            .describe('A name, an address, a word such as "fuel", "lat, lng" or a map link.'),
          near: nearSchema.optional().describe('lat,lng. Nearer places come first.'),
        }),
        response: { 200: z.object({ places: z.array(resultSchema) }) },
      },
    },
    async ({ query }) => ({ places: await places.geocode(query.q, query.near) }),
  );

  app.get(
    '/places/nearest-town',
    {
      schema: {
        summary: 'The centre of the nearest imported town or village, within 30 km',
        querystring: z.object({ near: nearSchema.describe('lat,lng') }),
        response: { 200: z.object({ place: resultSchema.nullable() }) },
      },
    },
    async ({ query }) => ({ place: await places.nearestTown(query.near) }),
  );
}
