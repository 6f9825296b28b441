// What a shared route holds, and how it becomes a friend's draft.
import { z } from 'zod';
import { addRoads, editPlan } from './draft.js';
import { MAX_PICKS } from './limits.js';
import { flatRouteOf } from './route.js';
import { placeSchema, routeNameSchema, segmentIdSchema, tripTypeSchema } from './schemas.js';
import { packShareCode, ShareError, unpackShareCode } from './shareCode.js';
import { clipText } from './text.js';

const MAX_ROAD_NAME_LENGTH = 40;

export const sharedRouteSchema = z
  .object({
    name: routeNameSchema,
    tripType: tripTypeSchema,
    origin: placeSchema,
    destination: placeSchema.nullable(),
    segmentIds: z.array(segmentIdSchema).min(1).max(MAX_PICKS),
    // Only to name a road that the friend's server lacks.
    segmentNames: z.array(z.string().max(2 * MAX_ROAD_NAME_LENGTH)),
    orderMode: z.enum(['manual', 'optimised']),
    avoidHighways: z.boolean(),
    avoidTolls: z.boolean(),
  })
  .refine(({ segmentIds, segmentNames }) => segmentIds.length === segmentNames.length);

const sharedPlace = ({ label, lat, lng, placeId = null }) => ({ label, lat, lng, placeId });

const sharedRouteOf = (route) => ({
  name: route.name,
  tripType: route.tripType,
  origin: sharedPlace(route.origin),
  // A round trip may still hold a destination that the rider can no longer see.
  destination: route.tripType === 'oneway' ? sharedPlace(route.destination) : null,
  segmentIds: route.segmentIds,
  segmentNames: route.segments.map(({ name }) => clipText(name, MAX_ROAD_NAME_LENGTH)),
  // A built route is already in riding order, and the friend must get that very order.
  orderMode: route.status === 'built' ? 'manual' : route.orderMode,
  avoidHighways: route.avoidHighways,
  avoidTolls: route.avoidTolls,
});

/** The code rides in the fragment, which browsers send to no server. */
export const shareLinkFor = (route, baseUrl) =>
  `${baseUrl}#${packShareCode(sharedRouteOf(flatRouteOf(route)))}`;

/** Reads a link, a message that holds one, or a route file's text. Throws a ShareError. */
export function readSharedRoute(text) {
  const { data, error } = sharedRouteSchema.safeParse(unpackShareCode(text));
  if (error) throw new ShareError('damaged', { cause: error });
  return data;
}

/** Fills an empty draft from a shared route and those of its segments that the server has. */
export function importSharedRoute(emptyDraft, shared, foundSegments) {
  const { name, segmentIds, segmentNames } = shared;
  const plan = {
    tripType: shared.tripType,
    start: shared.origin,
    finish: shared.destination,
    followsDevice: null,
    order: shared.orderMode,
    links: 'direct',
    avoid: { highways: shared.avoidHighways, tolls: shared.avoidTolls },
  };
  const picks = segmentIds.map((id) => foundSegments.find((segment) => segment.id === id));
  return {
    draft: addRoads(editPlan({ ...emptyDraft, name }, plan), picks.filter(Boolean)),
    missingNames: segmentIds.flatMap((id, i) => (picks[i] ? [] : [segmentNames[i] || id])),
  };
}
