import { z } from 'zod';
import { MAX_RIDE_HOURS, MAX_SUGGEST_PAGE, MIN_RIDE_HOURS } from '../../core/limits.js';
import { routeReplySchema, routeRequestSchema } from '../../core/routeContract.js';
import { segmentSchema } from '../catalogue/endpoints.js';
import { callerOf } from '../http/caller.js';

const requestSchema = routeRequestSchema.extend({
  durationS: z
    .number()
    .min(MIN_RIDE_HOURS * 3600)
    .max(MAX_RIDE_HOURS * 3600)
    .describe('The riding time to fill.'),
  page: z.int().min(0).max(MAX_SUGGEST_PAGE).default(0).describe('Each page has other rides.'),
});

const rideSchema = routeReplySchema.extend({
  waypoints: z
    .array(routeRequestSchema.shape.waypoints.element)
    .describe('They give the same line through /route, with the same options and no `optimise`.'),
  records: z.array(segmentSchema).describe('Those of its segments, in riding order.'),
  curveCount: z.int().describe('On its segments.'),
});

const replySchema = z.object({
  rides: z.array(rideSchema).describe('Up to three, best first. Only a later page can be empty.'),
  notice: z.enum(['few_roads']).optional().describe('Few or no twisty roads are in reach.'),
});

export function suggestEndpoints(app, services) {
  app.post(
    '/suggest',
    {
      schema: {
        summary: 'Rides that fill a time with the best roads, and keep the given waypoints',
        description: 'Refuses as /route does, or with 422, `too_little_time` and `neededS`.',
        body: requestSchema,
        response: { 200: replySchema },
      },
    },
    (request, reply) => services.suggester.suggest(request.body, callerOf(request, reply)),
  );
}
