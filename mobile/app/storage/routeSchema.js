import { z } from 'zod';
import { placeSchema, tripTypeSchema } from '../../../core/schemas.js';

// Checking each coordinate would slow the opening of a long route.
const lineSchema = z.custom((line) => Array.isArray(line) && line.length >= 2);

const segmentSchema = z.looseObject({
  id: z.string(),
  name: z.string(),
  geometry: lineSchema,
  lengthM: z.number(),
  score: z.number(),
  roadSegmentIds: z.array(z.string()),
});

/** A draft or a saved route, as the device stores it. */
export const routeSchema = z.looseObject({
  id: z.string(),
  name: z.string(),
  tripType: tripTypeSchema,
  origin: placeSchema.nullable(),
  destination: placeSchema.nullable(),
  segmentIds: z.array(z.string()),
  segments: z.array(segmentSchema),
  status: z.enum(['draft', 'built', 'stale']),
  polyline: z.string(),
  maneuvers: z.array(z.looseObject({})),
  spans: z.array(z.looseObject({})),
  notices: z.array(z.looseObject({})),
});
