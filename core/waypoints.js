import { pointOf } from './geometry.js';

/** Where a route ends: its destination, or its origin again for a round trip. */
export const finishOf = ({ tripType, origin, destination }) =>
  tripType === 'roundtrip' ? origin : destination;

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
