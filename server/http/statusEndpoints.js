import { z } from 'zod';

const regionSchema = z.object({
  id: z.string(),
  name: z.string(),
  bbox: z.array(z.number()).length(4).describe('West, south, east, north, round its segments.'),
  segmentCount: z.int(),
  sample: z.boolean().describe('True for the made-up sample region.'),
});

export function statusEndpoints(app, services) {
  app.get(
    '/health',
    {
      config: { rateLimit: false },
      schema: {
        summary: 'Whether the database answers and the routing tiles are there',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await Promise.all([services.db.query('SELECT 1'), services.builders.assertHealthy()]);
      return { status: 'ok' };
    },
  );

  app.get(
    '/coverage',
    {
      schema: {
        summary: 'The regions that have roads, and the imagery for the web map',
        response: {
          200: z.object({
            regions: z.array(regionSchema),
            satelliteTileUrl: z.string().nullable(),
          }),
        },
      },
    },
    async () => ({
      regions: (await services.regions.list())
        .filter(({ segmentCount }) => segmentCount > 0)
        .map(({ id, name, bbox, segmentCount, sample }) => ({
          id,
          name,
          bbox,
          segmentCount,
          sample,
        })),
      satelliteTileUrl: services.settings.satelliteTileUrl,
    }),
  );
}
