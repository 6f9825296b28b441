// Values that several requests, forms and stored formats share.
import { z } from 'zod';
import { MAX_PLACE_TEXT_LENGTH, MAX_ROUTE_NAME_LENGTH, MAX_SEGMENT_ID_LENGTH } from './limits.js';

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
export const pointSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

export const placeSchema = pointSchema.extend({
  label: z.string().max(MAX_PLACE_TEXT_LENGTH),
  placeId: z.string().max(MAX_PLACE_TEXT_LENGTH).nullable(),
});

export const segmentIdSchema = z
  .string()
  .max(MAX_SEGMENT_ID_LENGTH)
  .regex(/^[\w.-]+$/, 'must be a segment id');

export const tripTypeSchema = z.enum(['oneway', 'roundtrip']);

export const routeNameSchema = z
  .string()
  .trim()
  .refine(
    (name) => name.length > 0 && [...name].length <= MAX_ROUTE_NAME_LENGTH,
    `must be 1 to ${MAX_ROUTE_NAME_LENGTH} characters`,
  );
