import { distanceM, pointOf, toCoordinate, toPoint } from './geometry.js';

/**
 * Whether a segment is ridden from its last coordinate to its first. The entry is the end nearer
 * the previous coordinate, but a one-way road's geometry runs its legal way and is never reversed.
 */
export const ridesBackwards = ({ geometry, oneWay }, previous) =>
  !oneWay && distanceM(previous, geometry.at(-1)) < distanceM(previous, geometry[0]);

/** Where a route ends: its destination, or its origin again for a round trip. */
export const finishOf = ({ tripType, origin, destination }) =>
  tripType === 'roundtrip' ? origin : destination;

/** The origin, an entry and an exit per segment, then the finish. */
export function waypointsFor(route) {
  const waypoints = [pointOf(route.origin)];
  for (const segment of route.segments) {
    const ends = [segment.geometry[0], segment.geometry.at(-1)];
    if (ridesBackwards(segment, toCoordinate(waypoints.at(-1)))) ends.reverse();
    waypoints.push(...ends.map((end) => ({ ...toPoint(end), segmentId: segment.id })));
  }
  waypoints.push(pointOf(finishOf(route)));
  return waypoints;
}

/** The summed segment length over the route distance, never above 1. */
export function twistyShareOf(segments, routeDistanceM) {
  const twistyM = segments.reduce((sum, { lengthM }) => sum + lengthM, 0);
  return routeDistanceM > 0 ? Math.min(1, twistyM / routeDistanceM) : 0;
}

const faultAt = (index, message) => ({ fault: { index, message } });

/**
 * Reads a request's waypoints as `{ start, stops, finish }`, or `{ fault: { index, message } }`.
 * A stop is `{ kind: 'road', id, entry, exit }` or `{ kind: 'place', stopIndex, point }`.
 */
export function readWaypoints(waypoints) {
  const last = waypoints.length - 1;
  const tagged = [0, last].find((index) => waypoints[index].segmentId);
  if (tagged !== undefined) {
    return faultAt(tagged, 'must not be set on the origin or the destination');
  }
  const stops = [];
  let stopIndex = 0;
  for (let index = 1; index < last; index++) {
    const entry = waypoints[index];
    if (!entry.segmentId) {
      stops.push({ kind: 'place', stopIndex: stopIndex++, point: pointOf(entry) });
      continue;
    }
    const exit = waypoints[++index];
    if (index === last) return faultAt(index - 1, 'must be followed by its exit');
    if (exit.segmentId !== entry.segmentId)
      return faultAt(index, "must be the same as its entry's");
    stops.push({ kind: 'road', id: entry.segmentId, entry, exit });
  }
  return { start: waypoints[0], stops, finish: pointOf(waypoints[last]) };
}
