// A trip's stops, and those that it might add, as the visits of anneal.js.
import { distanceM } from '../../../../core/geometry.js';
import { MAX_PICKS, MAX_STOPS } from '../../../../core/limits.js';
import { covers } from '../../../../core/route.js';
import { entryOf, exitOf, isRoad } from '../stops.js';

const NEAR_VISITS = 40;
const ALLOWANCES = { road: { most: MAX_PICKS }, place: { most: MAX_STOPS } };

const gapM = (ends, others) =>
  Math.min(...ends.flatMap((end) => others.map((other) => distanceM(end, other))));

const overlaps = (a, b) => a && b && (covers(a, b) || covers(b, a));

/**
 * The origin, the trip's stops, the finish, and then the `optional` stops. A road has its `ride`:
 * null for one of the trip's own that cannot be ridden, while such an optional one is left out.
 */
export async function listVisits(trip, { optional, keepsOrder }) {
  const endAt = ({ coordinate }) => ({ stop: { kind: 'end', coordinate } });
  const rankOf = (stop, i) => (keepsOrder || stop.kind === 'place' ? i : undefined);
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
    .map(({ stop, rank, optional = false }, i) => ({ stop, rank, optional, ride: rides[i] }))
    .filter(({ optional, ride }) => !optional || ride !== null);

  const ends = visits.map(({ stop }) => [entryOf(stop), exitOf(stop)]);
  const extras = [...visits.keys()].filter((i) => visits[i].optional);
  const nearTo = (i) =>
    extras
      .filter((other) => other !== i)
      .map((other) => ({ other, metres: gapM(ends[i], ends[other]) }))
      .sort((a, b) => a.metres - b.metres)
      .slice(0, NEAR_VISITS)
      .map(({ other }) => other);
  const clashesWith = ({ stop }) =>
    [...visits.keys()].filter((other) => overlaps(stop.segment, visits[other].stop.segment));
  return visits.map((visit, i) => ({
    ...visit,
    ends: ends[i],
    either: Boolean(visit.stop.either),
    allowance: ALLOWANCES[visit.stop.kind],
    clashes: visit.optional ? clashesWith(visit) : [],
    near: nearTo(i),
  }));
}
