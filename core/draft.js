// Edits to a route. Each returns a new route, or the same one where nothing changes.
import { metresBetween } from './geometry.js';
import { MAX_PICKS, MIN_ONE_WAY_GAP_M } from './limits.js';
import { twistyShareOf, waypointsFor } from './waypoints.js';

/** An empty draft. A route carries all that is needed to show and ride it offline. */
export const createDraft = ({ id, now, avoidHighways = false, avoidTolls = false }) => ({
  id,
  name: '',
  tripType: 'roundtrip',
  origin: null,
  destination: null,
  segmentIds: [],
  segments: [],
  orderMode: 'manual',
  avoidHighways,
  avoidTolls,
  status: 'draft',
  polyline: '',
  distanceM: 0,
  durationS: 0,
  twistyShare: 0,
  maneuvers: [],
  spans: [],
  notices: [],
  createdAt: now,
  updatedAt: now,
});

const picksOf = (segments) => ({ segments, segmentIds: segments.map(({ id }) => id) });

/** Changes the trip type, ends, order mode or avoid options. A built route becomes stale. */
export function editRoute(route, changes) {
  const isSame = ([key, value]) => JSON.stringify(route[key]) === JSON.stringify(value);
  if (Object.entries(changes).every(isSame)) return route;
  return { ...route, ...changes, status: route.status === 'draft' ? 'draft' : 'stale' };
}

/** Inserts the segments that the route lacks. Returns null, and adds none, past the limit. */
export function addSegments(route, segments, position = route.segments.length) {
  const added = new Map(segments.map((segment) => [segment.id, segment]));
  for (const id of route.segmentIds) added.delete(id);
  if (route.segments.length + added.size > MAX_PICKS) return null;
  const picks = [...route.segments];
  picks.splice(position, 0, ...added.values());
  return editRoute(route, picksOf(picks));
}

export const removeSegments = (route, ids) =>
  editRoute(route, picksOf(route.segments.filter(({ id }) => !ids.includes(id))));

/**
 * Adds a road's parts, given in order along it, as one run: where its first picked part stood,
 * and from whichever end of the road the ride reaches first. Returns null past the limit.
 */
export function addRoad(route, parts) {
  const ids = parts.map(({ id }) => id);
  const pickedAt = route.segmentIds.findIndex((id) => ids.includes(id));
  const position = pickedAt < 0 ? route.segments.length : pickedAt;
  const previous = route.segments[position - 1]?.centroid ?? route.origin;
  const awayM = ({ centroid }) => metresBetween(previous, centroid);
  const isBackwards =
    previous && !parts.some(({ oneWay }) => oneWay) && awayM(parts.at(-1)) < awayM(parts[0]);
  const run = isBackwards ? [...parts].reverse() : parts;
  return addSegments(removeSegments(route, ids), run, position);
}

/** The rider's own order replaces the optimiser's, or the next build would undo the move. */
export function moveSegment(route, from, to) {
  if (from === to || !route.segments[from] || !route.segments[to]) return route;
  const picks = [...route.segments];
  picks.splice(to, 0, ...picks.splice(from, 1));
  return editRoute(route, { ...picksOf(picks), orderMode: 'manual' });
}

export const swapEnds = (route) =>
  editRoute(route, { origin: route.destination, destination: route.origin });

export function reverseRoute(route) {
  const swapped = route.tripType === 'oneway' && route.destination ? swapEnds(route) : route;
  return editRoute(swapped, { ...picksOf([...route.segments].reverse()), orderMode: 'manual' });
}

/** Why a route cannot be built yet, or null. */
export function buildBlocker({ segments, origin, destination, tripType }) {
  if (segments.length === 0) return 'noPicks';
  if (!origin) return 'noOrigin';
  if (tripType === 'roundtrip') return null;
  if (!destination) return 'noDestination';
  const gapM = metresBetween(origin, destination);
  return gapM > MIN_ONE_WAY_GAP_M ? null : 'destinationTooClose';
}

/** The body of POST /route. */
export const buildRequestFor = (route) => ({
  waypoints: waypointsFor(route),
  optimise: route.orderMode === 'optimised',
  avoidHighways: route.avoidHighways,
  avoidTolls: route.avoidTolls,
});

/** Whether a request still describes the route, which the rider may have edited since. */
export const matchesRequest = (route, request) =>
  !buildBlocker(route) && JSON.stringify(buildRequestFor(route)) === JSON.stringify(request);

/** Takes the router's reply, unless the route was edited while it was on its way. */
export function applyBuild(route, request, reply) {
  if (!matchesRequest(route, request)) return route;
  const ridden = reply.segments.map(({ id }) => route.segments[route.segmentIds.indexOf(id)]);
  return {
    ...route,
    ...picksOf(ridden),
    status: 'built',
    polyline: reply.polyline,
    distanceM: reply.distanceM,
    durationS: reply.durationS,
    twistyShare: twistyShareOf(ridden, reply.distanceM),
    maneuvers: reply.maneuvers,
    spans: reply.segments,
    notices: reply.notices,
  };
}
