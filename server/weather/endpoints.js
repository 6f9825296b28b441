import { z } from 'zod';
import { forecastRequestSchema, weatherPointSchema } from '../../core/weather.js';

export function weatherEndpoints(app, { weather }) {
  app.post(
    '/forecast',
    {
      schema: {
        summary: 'The weather at some points, each at the given time plus its offset',
        body: forecastRequestSchema,
        response: {
          200: z.object({
            points: z
              .array(weatherPointSchema)
              .describe('In request order. Unknown values are null.'),
            sample: z.boolean().describe('True for the made-up weather of the sample region.'),
          }),
        },
      },
    },
    ({ body }) => weather.forecast(body.points, body.time),
  );
}
