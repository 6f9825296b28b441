// A draft or a saved route, as a device stores it.
import { z } from 'zod';
import { measureLine, projectOnLine, sliceLine } from './geometry.js';
import { isUnnamed } from './place.js';
import { decodeLine } from './polyline.js';
import { planKeyOf } from './route.js';
import { placeSchema, pointSchema, tripTypeSchema } from './schemas.js';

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

const plannedPlaceSchema = placeSchema.extend({ fromDevice: z.boolean().optional() });

const stopSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('road'),
    segment: segmentSchema,
    direction: z.enum(['either', 'forward', 'backward']),
  }),
  z.object({ kind: z.literal('place'), id: z.string(), place: plannedPlaceSchema }),
]);

export const planSchema = z.object({
  tripType: tripTypeSchema,
  start: plannedPlaceSchema.nullable(),
  finish: plannedPlaceSchema.nullable(),
  // The end that moves to wherever the device is at each build.
  followsDevice: z.enum(['start', 'finish']).nullable(),
  stops: z.array(stopSchema),
  order: z.enum(['manual', 'optimised']),
  links: z.enum(['twisty', 'direct']),
  avoid: z.object({ highways: z.boolean(), tolls: z.boolean() }),
  departure: z.iso.datetime().nullable(),
});

const buildSchema = z.object({
  // The plan that it answers.
  planKey: z.number().nullable(),
  departure: planSchema.shape.departure,
  polyline: z.string(),
  distanceM: z.number(),
  durationS: z.number(),
  twistyShare: z.number(),
  // Null where the build is older than the measure.
  repeatedM: z.number().nullable(),
  turnArounds: z.array(pointSchema.extend({ atM: z.number() })),
  spans: z.array(z.looseObject({ id: z.string(), startM: z.number(), endM: z.number() })),
  stops: z.array(z.object({ atM: z.number() })),
  maneuvers: z.array(z.looseObject({})),
  notices: z.array(z.looseObject({ code: z.string() })),
});

export const routeSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
  plan: planSchema,
  build: buildSchema.nullable(),
});

/** Version 1 kept no directions, so they are read from the line, a quarter along each road. */
function withDirections({ spans, segments, polyline }) {
  const line = decodeLine(polyline);
  const marks = measureLine(line);
  return spans.map((span) => {
    const road = segments.find(({ id }) => id === span.id);
    if (!road) return span;
    const quarter = sliceLine(line, span.startM, (3 * span.startM + span.endM) / 4, marks).at(-1);
    return { ...span, reversed: projectOnLine(quarter, road.geometry).alongM > road.lengthM / 2 };
  });
}

// Version 1 could not tell the device's position from a pin, and the first may be someone's home.
const upgradePlace = (place) =>
  place && isUnnamed(place) ? { ...place, fromDevice: true } : place;

function fromVersion1(flat) {
  const { id, name, createdAt, updatedAt, status, maneuvers } = flat;
  const plan = {
    tripType: flat.tripType,
    start: upgradePlace(flat.origin),
    finish: upgradePlace(flat.destination),
    followsDevice: flat.origin ? null : 'start',
    stops: flat.segments.map((segment) => ({ kind: 'road', segment, direction: 'either' })),
    order: flat.orderMode,
    links: 'direct',
    avoid: { highways: flat.avoidHighways, tolls: flat.avoidTolls },
    departure: null,
  };
  const hasBuild = status !== 'draft' && flat.segments.length > 0;
  const build = hasBuild && {
    planKey: status === 'built' ? planKeyOf(plan) : null,
    departure: null,
    polyline: flat.polyline,
    distanceM: flat.distanceM,
    durationS: flat.durationS,
    twistyShare: flat.twistyShare,
    repeatedM: null,
    turnArounds: maneuvers
      .filter(({ type }) => type === 'turn-around')
      .map(({ location, atM }) => ({ ...location, atM })),
    spans: withDirections(flat),
    stops: [],
    maneuvers,
    notices: flat.notices,
  };
  return { id, name, createdAt, updatedAt, plan, build: build || null };
}

/** From each stored version to the next. */
export const ROUTE_UPGRADES = [fromVersion1];
