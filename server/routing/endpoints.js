import { z } from 'zod';
import { MAX_PICKS, MAX_WAYPOINTS } from '../../core/limits.js';
import { MANEUVER_TYPES } from '../../core/maneuvers.js';
import { pointSchema, segmentIdSchema } from '../../core/schemas.js';
import { callerOf } from '../http/caller.js';

const waypointSchema = pointSchema.extend({
  segmentId: segmentIdSchema.optional().describe('On each entry and exit.'),
  heading: z
    .number()
    .min(0)
    .max(360)
    .optional()
    .describe('On the first waypoint: the direction in which a rider is already travelling.'),
});

function segmentIdFault({ segmentId }, index, waypoints) {
  if (index === 0 || index === waypoints.length - 1) {
    return segmentId && 'must not be set on the origin or the destination';
  }
  if (!segmentId) return 'must be set on each entry and exit';
  const isExit = index % 2 === 0;
  return (
    isExit && segmentId !== waypoints[index - 1].segmentId && "must be the same as its entry's"
  );
}

function checkPairs(waypoints, context) {
  if (waypoints.length % 2) {
    context.addIssue('must be an origin, an entry and an exit per segment, and a destination');
  }
  waypoints.forEach((waypoint, index) => {
    const message = segmentIdFault(waypoint, index, waypoints);
    if (message) context.addIssue({ code: 'custom', message, path: [index, 'segmentId'] });
  });
}

const requestSchema = z.object({
  waypoints: z
    .array(waypointSchema)
    .min(2)
    .max(MAX_WAYPOINTS)
    .superRefine(checkPairs)
    .describe('The origin, an entry and an exit per segment, then the destination.'),
  closed: z
    .array(z.object({ segmentId: segmentIdSchema, entry: pointSchema, exit: pointSchema }))
    .max(MAX_PICKS)
    .default([])
    .describe('Parts of segments to keep off, where there is another way.'),
  optimise: z.boolean().default(false).describe('Reorder the segments for the least riding time.'),
  avoidHighways: z.boolean().default(false),
  avoidTolls: z.boolean().default(false),
});

const maneuverSchema = z.object({
  index: z.int(),
  instruction: z.string().describe('Holds no distances or units.'),
  type: z.enum(MANEUVER_TYPES),
  location: pointSchema,
  distanceM: z.number().describe('To the next maneuver.'),
  durationS: z.number().describe('To the next maneuver.'),
  atM: z.number().describe('From the start of the line.'),
  street: z.string().describe('The street that follows, or empty if it has no name.'),
});

const routeSchema = z.object({
  polyline: z.string().describe('At precision 5. All distances are measured along it.'),
  distanceM: z.number(),
  durationS: z.number(),
  twistyShare: z.number().min(0).max(1),
  segments: z
    .array(z.object({ id: segmentIdSchema, startM: z.number(), endM: z.number() }))
    .describe('In riding order.'),
  notices: z.array(
    z.object({
      code: z.enum(['highway', 'toll', 'seasonal', 'unpaved', 'ferry']),
      segmentId: segmentIdSchema.optional().describe('Where a pick itself is the cause.'),
    }),
  ),
  maneuvers: z.array(maneuverSchema),
});

export function routingEndpoints(app, services) {
  app.post(
    '/route',
    {
      schema: {
        summary: 'A route that rides every given segment',
        description:
          'Refuses with 422 and `no_route`, `unknown_segment`, `origin_off_road` or ' +
          '`destination_off_road`; or with 503 and `busy`, `timeout` or `unavailable`.',
        body: requestSchema,
        response: { 200: routeSchema },
      },
    },
    (request, reply) => services.router.route(request.body, callerOf(request, reply)),
  );
}
