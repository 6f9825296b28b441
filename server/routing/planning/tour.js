// Plans the legs for picks in a given order. What one order has worked out, the next reuses.
import { distanceM } from '../../../core/geometry.js';
import { createLegFinder } from './goodRoads.js';
import { endHeading, startHeading } from '../valhalla/leg.js';
import { comeHome, planLink } from './links.js';
import { trimToEnds } from './picks.js';
import { rideRoad } from './rideRoad.js';

const ROUND_TRIP_GAP_M = 50;
const MAX_SEAM_M = 5;

const entryOf = (ride) => ({ coordinate: ride.line[0], heading: startHeading(ride), ride });
const exitOf = (ride) => ({ coordinate: ride.line.at(-1), heading: endHeading(ride), ride });

const joins = ({ leg, from, to }) =>
  distanceM(leg.line[0], from.coordinate) < MAX_SEAM_M &&
  distanceM(leg.line.at(-1), to.coordinate) < MAX_SEAM_M;

function remember(cache, key, compute) {
  if (!cache.has(key)) cache.set(key, compute());
  return cache.get(key);
}

/**
 * Returns `planTour(picks)`. A tour has a `ride` along each pick, and one more link than rides:
 * `legs` holds both in riding order. Where there is none, it is `{ failed, culprit }`.
 */
export function createTourPlanner(engine, { origin, finish, options }) {
  const findLeg = createLegFinder(engine, options);
  const isRoundTrip = distanceM(origin.coordinate, finish.coordinate) < ROUND_TRIP_GAP_M;
  const rides = new Map();
  const links = new Map();

  function rideAlong(pick, i, picks) {
    const line = trimToEnds(pick.line, {
      origin: i === 0 && origin,
      finish: i === picks.length - 1 && finish,
      resumed: pick.resumed,
    });
    const key = `${pick.segment.id} ${line[0]} ${line.at(-1)}`;
    return remember(rides, key, () => rideRoad(engine, line));
  }

  const linkBetween = (before, after) =>
    remember(
      remember(links, before, () => new Map()),
      after,
      () => planLink(findLeg, before ? exitOf(before) : origin, after ? entryOf(after) : finish),
    );

  return async function planTour(picks) {
    const ridden = await Promise.all(picks.map(rideAlong));
    if (ridden.includes(null)) return { failed: true, culprit: picks[ridden.indexOf(null)] };

    const joined = await Promise.all(
      [...ridden, undefined].map((ride, i) => linkBetween(ridden[i - 1], ride)),
    );
    const broken = joined.findIndex((link) => !link || !joins(link));
    if (broken >= 0) {
      return { failed: true, culprit: picks[broken] ?? (isRoundTrip ? picks.at(-1) : undefined) };
    }

    const legs = ridden.flatMap((ride, i) => [joined[i].leg, ride]);
    const last = joined.at(-1);
    const goesHome = isRoundTrip && picks.length > 0;
    legs.push(goesHome ? await comeHome(findLeg, last, legs.slice(0, -1)) : last.leg);
    const durationS = legs.reduce((sum, leg) => sum + leg.durationS, 0);
    return { picks, rides: ridden, links: joined.map(({ leg }) => leg), legs, durationS };
  };
}
