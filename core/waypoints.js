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
