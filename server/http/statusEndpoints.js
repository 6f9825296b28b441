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
        summary: 'Whether the server and its database answer',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await services.db.query('SELECT 1');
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
