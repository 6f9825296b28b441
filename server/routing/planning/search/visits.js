// A trip's stops, and those that it might add, as the visits of anneal.js.
import { toPlane } from '../../../../core/geometry.js';
import { MAX_PICKS, MAX_STOPS } from '../../../../core/limits.js';
import { covers } from '../../../../core/route.js';
import { entryOf, exitOf, isRoad } from '../stops.js';
import { nearestEndsM } from './neighbours.js';

const NEAR_VISITS = 30;
const ALLOWANCES = { road: { most: MAX_PICKS }, place: { most: MAX_STOPS } };

const overlaps = (a, b) => a && b && (covers(a, b) || covers(b, a));

/**
 * The origin, the trip's stops, the finish, and then the `optional` stops. An optional road that
 * cannot be ridden is left out, and for one of the trip's own the result is null.
 *
 * Visits with a `rank` keep their order. `ends` are a visit's entry and exit, and `points` the same
 * on a plane. `clashes` marks the visits that rule it out, and `near` lists the nearest optional ones.
 */
export async function listVisits(trip, { optional = [], keepsOrder = false } = {}) {
  const endAt = ({ coordinate }) => ({ stop: { kind: 'end', coordinate } });
  const rankOf = (stop, i) => (keepsOrder || stop.kind === 'place' ? i : -1);
  const wanted = [
    endAt(trip.origin),
    ...trip.stops.map((stop, i) => ({ stop, rank: rankOf(stop, i) })),
    endAt(trip.finish),
    ...optional.map((stop) => ({ stop, optional: true })),
  ];
  const rides = await Promise.all(
    wanted.map(({ stop }) => (isRoad(stop) ? trip.rideAlong(stop) : undefined)),
  );
  const visits = wanted
    .map(({ stop, rank = -1, optional = false }, i) => ({ stop, rank, optional, ride: rides[i] }))
    .filter(({ optional, ride }) => !optional || ride !== null);

  if (visits.some(({ ride }) => ride === null)) return null;

  const ends = visits.map(({ stop }) => [entryOf(stop), exitOf(stop)]);
  const points = ends.map((pair) => pair.map((end) => toPlane(end, trip.origin.coordinate)));
  const extras = [...visits.keys()].filter((i) => visits[i].optional);
  const nearTo = (i) =>
    extras
      .filter((other) => other !== i)
      .map((other) => ({ other, metres: nearestEndsM(points[i], points[other]) }))
      .sort((a, b) => a.metres - b.metres)
      .slice(0, NEAR_VISITS)
      .map(({ other }) => other);
  const clashesWith = ({ stop }) =>
    Uint8Array.from(
      visits,
      (other) => other.stop === stop || overlaps(stop.segment, other.stop.segment),
    );
  // Written out, since copies made by spreading would slow the annealer down.
  return visits.map((visit, i) => ({
    stop: visit.stop,
    ride: visit.ride,
    rank: visit.rank,
    optional: visit.optional,
    ends: ends[i],
    points: points[i],
    either: Boolean(visit.stop.either),
    allowance: ALLOWANCES[visit.stop.kind],
    clashes: clashesWith(visit),
    near: nearTo(i),
  }));
}
