import etag from '@fastify/etag';
import { z } from 'zod';
import { labelsOf } from './labels.js';
import { seaOf } from './seas.js';
import { encodeLayers, MAX_ZOOM } from './vectorTile.js';

const TILE_TYPE = 'application/vnd.mapbox-vector-tile';
/** Short, so that a new import soon shows. After it, an unchanged tile costs only a 304. */
const CACHING = 'public, max-age=60';

const index = z.coerce.number().int().min(0);
const tileSchema = z
  .object({ z: index.max(MAX_ZOOM), x: index, y: index })
  .refine((tile) => tile.x < 2 ** tile.z, { path: ['x'], error: 'must be under 2 to the power z' })
  .refine((tile) => tile.y < 2 ** tile.z, { path: ['y'], error: 'must be under 2 to the power z' });

const schema = {
  summary: 'A vector tile of the base map: sea, water, roads and places',
  params: tileSchema,
  response: {
    200: { content: { [TILE_TYPE]: { schema: z.file() } } },
    204: z.null().describe('Nothing to draw here.'),
  },
};

async function findLayers(db, { z, x, y }) {
  const sql = 'SELECT layers FROM map_tiles WHERE z = $1 AND x = $2 AND y = $3';
  const [row] = await db.query(sql, [z, x, y]);
  return row?.layers ?? new Uint8Array(0);
}

export function basemapEndpoints(app, { db, regions }) {
  app.register(async (tiles) => {
    await tiles.register(etag, { weak: true });
    tiles.get('/tiles/:z/:x/:y.mvt', { schema }, async ({ params: tile }, reply) => {
      const [stored, places, imported] = await Promise.all([
        findLayers(db, tile),
        labelsOf(db, tile),
        regions.list(),
      ]);
      const body = Buffer.concat([stored, encodeLayers({ sea: seaOf(tile, imported), places })]);
      reply.header('cache-control', CACHING);
      return body.length > 0 ? reply.type(TILE_TYPE).send(body) : reply.code(204).send();
    });
  });
}
