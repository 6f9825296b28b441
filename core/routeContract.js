// The request and the reply of POST /route.
import { z } from 'zod';
import { MAX_PICKS, MAX_STOPS, MAX_WAYPOINTS } from './limits.js';
import { maneuverSchema } from './maneuvers.js';
import { decodeLine } from './polyline.js';
import { lineLengthM } from './geometry.js';
import { pointSchema, segmentIdSchema } from './schemas.js';
import { readWaypoints } from './waypoints.js';

const MAX_CLOSED_M = 50_000;
const MAX_CLOSED_CHARACTERS = 10_000;

const waypointSchema = pointSchema.extend({
  segmentId: segmentIdSchema.optional().describe('On each entry and exit. A stop has none.'),
  either: z
    .boolean()
    .optional()
    .describe(
      'On an entry: the server may enter at the other end. Where no entry has it, `optimise` may turn any road.',
    ),
  reversed: z.boolean().optional().describe("On a ring's entry: ride it against its geometry."),
  heading: z
    .number()
    .min(0)
    .max(360)
    .optional()
    .describe('On the first waypoint: the direction in which a rider is already travelling.'),
});

function checkWaypoints(waypoints, context) {
  if (waypoints.length < 2) return;
  const { stops, fault } = readWaypoints(waypoints);
  if (fault) {
    context.addIssue({ code: 'custom', message: fault.message, path: [fault.index, 'segmentId'] });
    return;
  }
  const roads = stops.filter(({ kind }) => kind === 'road').length;
  if (roads > MAX_PICKS) context.addIssue(`must hold at most ${MAX_PICKS} segments`);
  if (stops.length - roads > MAX_STOPS) context.addIssue(`must hold at most ${MAX_STOPS} stops`);
}

function isStretch(polyline) {
  const line = decodeLine(polyline);
  const isOnGlobe = ([lng, lat]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90;
  return line.length > 1 && line.every(isOnGlobe) && lineLengthM(line) <= MAX_CLOSED_M;
}

const closedSchema = z.union([
  z.object({ segmentId: segmentIdSchema, entry: pointSchema, exit: pointSchema }),
  z.object({
    polyline: z
      .string()
      .max(MAX_CLOSED_CHARACTERS, { abort: true })
      .refine(isStretch, `must be a line of up to ${MAX_CLOSED_M / 1000} km, at precision 5`),
  }),
]);

export const routeRequestSchema = z.object({
  waypoints: z
    .array(waypointSchema)
    .min(2)
    .max(MAX_WAYPOINTS)
    .superRefine(checkWaypoints)
    .describe('The origin, then stops and an entry and an exit per segment, then the destination.'),
  closed: z
    .array(closedSchema)
    .max(2 * MAX_PICKS)
    .default([])
    .describe('Parts of segments, and other stretches, to keep off where there is another way.'),
  optimise: z.boolean().default(false).describe('Reorder the segments for the least riding time.'),
  links: z.enum(['direct', 'twisty']).default('direct').describe('The roads between the picks.'),
  departure: z.iso.datetime({ offset: true }).optional().describe('By default, now.'),
  avoidHighways: z.boolean().default(false),
  avoidTolls: z.boolean().default(false),
});

export const NOTICE_CODES = [
  'highway',
  'toll',
  'unpaved',
  'ferry',
  'ford',
  'private',
  'closed',
  'closed_road_used',
  'seasonal',
  'retired',
  'start_off_road',
  'stop_off_road',
  'finish_off_road',
];

const noticeSchema = z.object({
  code: z.enum(NOTICE_CODES),
  segmentId: segmentIdSchema.optional().describe('Where a pick itself is the cause.'),
  stopIndex: z.int().optional().describe('Counts the stops alone, from 0.'),
  distanceM: z.number().optional().describe('How far short the road ends.'),
});

const spanSchema = z.object({
  id: segmentIdSchema,
  startM: z.number(),
  endM: z.number(),
  reversed: z.boolean().describe("Whether it is ridden against its record's geometry."),
});

export const routeReplySchema = z.object({
  polyline: z.string().describe('At precision 5. All distances are measured along it.'),
  distanceM: z.number(),
  durationS: z.number(),
  twistyShare: z.number().min(0).max(1),
  repeatedM: z.number().describe('Along road that the route has already ridden, either way.'),
  turnArounds: z.array(pointSchema.extend({ atM: z.number() })),
  segments: z.array(spanSchema).describe('In riding order.'),
  stops: z.array(z.object({ atM: z.number() })).describe('In the order of the request.'),
  notices: z.array(noticeSchema),
  maneuvers: z.array(maneuverSchema),
});
