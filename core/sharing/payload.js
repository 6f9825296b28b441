// What a shared route holds.
import { z } from 'zod';
import { coordinateAt, measureLine } from '../geometry.js';
import { MAX_PICKS, MAX_PLACE_TEXT_LENGTH, MAX_STOPS } from '../limits.js';
import { encodeLine } from '../polyline.js';
import { isRoad, riddenPlanOf } from '../route.js';
import { planSchema } from '../routeSchema.js';
import { pointSchema, routeNameSchema, segmentIdSchema } from '../schemas.js';
import { clipText } from '../text.js';
import { packShareCode, ShareError, unpackShareCode } from './shareCode.js';

const VERSION = 2;
const MAX_LINK_LENGTH = 2000;
/** Names are cut to the first of these at which the link fits. */
const NAME_LENGTHS = [40, 24, 12, 4];
/** Spots along a road, clear of the junctions at its ends. */
const SPOT_SHARES = [1 / 6, 1 / 2, 5 / 6];
/** About 10 m. */
export const SPOT_PRECISION = 4;

const labelSchema = z.string().max(MAX_PLACE_TEXT_LENGTH);
const placeSchema = pointSchema.extend({ label: labelSchema });

const roadSchema = z.object({
  id: segmentIdSchema,
  name: labelSchema,
  // Ids differ between releases of the map, so the rest says where the road lies. Version 1 did not.
  spots: z.string().regex(/^[?-~]{0,40}$/),
  km: z.number().min(0),
  // Whether it must be ridden in the order of its spots.
  fixed: z.boolean(),
});

export const isSharedRoad = (stop) => 'id' in stop;

export const sharedRouteSchema = planSchema
  .pick({ tripType: true, order: true, links: true, avoid: true })
  .extend({
    name: routeNameSchema,
    start: placeSchema,
    finish: placeSchema.nullable(),
    stops: z.array(z.union([roadSchema, placeSchema])),
  })
  .refine(({ stops }) => {
    const roadCount = stops.filter(isSharedRoad).length;
    return roadCount >= 1 && roadCount <= MAX_PICKS && stops.length - roadCount <= MAX_STOPS;
  });

const fromVersion1 = (old) => ({
  name: old.name,
  tripType: old.tripType,
  start: old.origin,
  finish: old.destination,
  stops: old.segmentIds.map((id, i) => ({
    id,
    name: old.segmentNames[i],
    spots: '',
    km: 0,
    fixed: false,
  })),
  order: old.orderMode,
  links: 'direct',
  avoid: { highways: old.avoidHighways, tolls: old.avoidTolls },
});

/** From each version to the next. */
export const PAYLOAD_UPGRADES = [fromVersion1];

function sharedRoadOf({ segment: { id, name, geometry, lengthM }, direction }, nameLength) {
  const marks = measureLine(geometry);
  const spots = SPOT_SHARES.map((share) => coordinateAt(geometry, share * marks.at(-1), marks));
  return {
    id,
    name: clipText(name, nameLength),
    spots: encodeLine(direction === 'backward' ? spots.reverse() : spots, SPOT_PRECISION),
    km: Math.round(lengthM / 100) / 10,
    fixed: direction !== 'either',
  };
}

function sharedRouteOf(route, nameLength) {
  // The friend must get the very order and directions that were built.
  const { tripType, start, finish, stops, order, links, avoid } = riddenPlanOf(route);
  const placeOf = ({ label, lat, lng }) => ({ label: clipText(label, 2 * nameLength), lat, lng });
  return {
    name: route.name,
    tripType,
    start: placeOf(start),
    // A round trip may still hold a finish that the rider can no longer see.
    finish: tripType === 'oneway' && finish ? placeOf(finish) : null,
    stops: stops.map((stop) =>
      isRoad(stop) ? sharedRoadOf(stop, nameLength) : placeOf(stop.place),
    ),
    order,
    links,
    avoid,
  };
}

/** The code rides in the fragment, which browsers send to no server. */
export function shareLinkFor(route, baseUrl) {
  const links = NAME_LENGTHS.map(
    (nameLength) => `${baseUrl}#${packShareCode(VERSION, sharedRouteOf(route, nameLength))}`,
  );
  return links.find((link) => link.length <= MAX_LINK_LENGTH) ?? links[0];
}

/** Reads a link, a message that holds one, or a route file's text. Throws a ShareError. */
export function readSharedRoute(text) {
  const { version, value } = unpackShareCode(text, VERSION);
  try {
    const upgrades = PAYLOAD_UPGRADES.slice(version - 1);
    return sharedRouteSchema.parse(upgrades.reduce((older, upgrade) => upgrade(older), value));
  } catch (cause) {
    throw new ShareError('damaged', { cause });
  }
}
