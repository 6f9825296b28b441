import { z } from 'zod';
import { MAX_EXACT_TOTAL, MAX_IDS_PER_LOOKUP, MAX_SEARCH_RESULTS } from '../../core/limits.js';
import { pointSchema, segmentIdSchema } from '../../core/schemas.js';
import { MAX_SCORE } from '../../core/score.js';

const MAX_MIN_LENGTH_M = 1e9;
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

const listOf = (text) => text.split(',').map((item) => item.trim());
const toNumber = (text) => (DECIMAL.test(text) ? Number(text) : NaN);

const bboxSchema = z
  .string()
  .max(200)
  .transform((text) => listOf(text).map(toNumber))
  .refine((box) => box.length === 4 && box.every(Number.isFinite), {
    error: 'must be four numbers: west,south,east,north',
    abort: true,
  })
  .refine(
    (box) => box.every((degrees, i) => Math.abs(degrees) <= (i % 2 ? 90 : 180)),
    'must have longitudes from -180 to 180 and latitudes from -90 to 90',
  )
  .refine(([, south, , north]) => south <= north, 'must not have south above north')
  .describe('west,south,east,north in degrees. West above east crosses 180°.');

/** An empty value, as in `minScore=`, becomes 0 too. */
const filterSchema = (max) => z.coerce.number().min(0).max(max).default(0);

const idsSchema = z
  .string()
  .transform((text) => listOf(text).filter(Boolean))
  .pipe(z.array(segmentIdSchema).min(1).max(MAX_IDS_PER_LOOKUP))
  .describe(`Up to ${MAX_IDS_PER_LOOKUP} segment ids, separated by commas.`);

export const segmentSchema = z.object({
  id: segmentIdSchema,
  name: z.string(),
  countryCode: z.string().describe('ISO 3166-1 alpha-2, or ZZ outside every country.'),
  geometry: z.array(z.array(z.number()).length(2)).describe('[lng, lat] pairs, as scored.'),
  lengthM: z.int(),
  curveCount: z.int(),
  score: z.int().min(0).max(MAX_SCORE),
  centroid: pointSchema,
  oneWay: z.boolean().describe('If true, the geometry runs the legal way.'),
  seasonal: z.string().nullable().describe('When the road is closed, such as "Oct–May".'),
  surfaceUnknown: z.boolean().describe('A minor road whose surface the map does not record.'),
  roadClass: z.string().describe("OpenStreetMap's `highway` value for most of it."),
  toll: z.boolean(),
  deadEnd: z.boolean().describe('If true, the only paved, public way on is back.'),
  pass: z.object({ name: z.string(), elevationM: z.int().nullable() }).nullable(),
  roadId: segmentIdSchema.describe('The id of its whole road, which may be its own.'),
  road: z
    .object({ name: z.string(), lengthM: z.int(), curveCount: z.int(), score: z.int() })
    .describe("Its whole road's figures."),
  roadSegmentIds: z.array(segmentIdSchema).describe("Its road's segments, in order along it."),
  retired: z.boolean().describe("True for an older map's road that can no longer be ridden."),
  sample: z.boolean().describe('True in the made-up sample region.'),
});

export function catalogueEndpoints(app, services) {
  app.get(
    '/segments',
    {
      schema: {
        summary: `The ${MAX_SEARCH_RESULTS} best segments that pass through a box`,
        querystring: z.object({
          bbox: bboxSchema,
          minScore: filterSchema(MAX_SCORE),
          minLength: filterSchema(MAX_MIN_LENGTH_M).describe('In metres.'),
        }),
        response: {
          200: z.object({
            segments: z.array(segmentSchema).describe('By score, then length, highest first.'),
            total: z.int().describe(`How many match, counted up to ${MAX_EXACT_TOTAL}.`),
            totalCapped: z.boolean().describe('True if more match than were counted.'),
          }),
        },
      },
    },
    ({ query }) => services.catalogue.search(query),
  );

  app.get(
    '/segments/by-id',
    {
      schema: {
        summary: 'Segments and whole roads by id, including the ids of older maps',
        querystring: z.object({ ids: idsSchema }),
        response: {
          200: z.object({ segments: z.array(segmentSchema), missing: z.array(segmentIdSchema) }),
        },
      },
    },
    ({ query }) => services.catalogue.byIds(query.ids),
  );
}
