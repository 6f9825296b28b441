// Plans the legs for stops in a given order. What one order has worked out, the next reuses.
import { endHeading, moves, startHeading } from '../valhalla/leg.js';
import { roadsAlong } from '../valhalla/roadsAlong.js';
import { CLOSED_S, penaltiesOn } from './costPolicy.js';
import { createLinkFinder } from './links.js';
import { early } from './memo.js';
import { trimToEnds } from './picks.js';
import { createReconsiderer } from './reconsider.js';
import { cutOff, unrideable } from './refusals.js';
import { callOnTheWay, isRoad } from './stops.js';
import { createTurner } from './turning.js';

const MAX_CLOSURE_ROUNDS = 6;

const leaving = (stop, ride) =>
  ride ? { coordinate: ride.line.at(-1), heading: endHeading(ride), ride } : stop;
const reaching = (stop, ride) =>
  ride
    ? { coordinate: ride.line[0], heading: startHeading(ride), ride }
    : { coordinate: stop.coordinate };

/**
 * Returns `{ planTour, rideAlong, linkBetween }`. `planTour(stops)` gives `{ refusal }` or
 * `{ tour }`. A tour's `parts` are in riding order, each `{ leg, startS }`. One that rides a pick
 * also has its `road`, and a link has its `index` and the stop that it leads `to`. The others lead
 * to a place to turn around, and back.
 */
export function createTourPlanner(trip) {
  const { engine, origin, finish, closures, rideOf } = trip;
  const findLink = createLinkFinder(trip);
  const turner = createTurner(trip);
  const reconsider = createReconsiderer(trip, turner);

  /** The leg along a road, or null. `ends` are the trip's ends that it lies next to. */
  const rideAlong = ({ id, line, resumed }, ends) =>
    rideOf(id, trimToEnds(line, { ...ends, resumed }));

  /** The first choice of leg between two stops or ends of the trip, or null. */
  async function linkBetween(...ends) {
    const rides = await Promise.all(ends.map((end) => isRoad(end) && rideAlong(end)));
    if (rides.includes(null)) return null;
    return (await findLink(leaving(ends[0], rides[0]), reaching(ends[1], rides[1])))?.leg ?? null;
  }

  async function withTurns(parts) {
    let facing = [origin.heading, true];
    const turns = parts.map(({ leg }) => {
      const turn = turner.before(leg, ...facing);
      if (moves(leg)) facing = [endHeading(leg), false];
      return turn;
    });
    return (await Promise.all(turns)).flatMap((turn, i) => [
      ...(turn?.legs ?? []).map((leg) => ({ leg })),
      parts[i],
    ]);
  }

  /** `shut` holds, for each link, the penalties that keep it off closed roads. */
  async function join(path, rides, shut) {
    const links = shut.map(async (penalties, i) => {
      const [from, to] = [leaving(path[i], rides[i]), reaching(path[i + 1], rides[i + 1])];
      return { from, to, ...(await findLink(from, to, penalties)) };
    });
    const ridden = rides.filter(Boolean);
    // The directions will need the roads under each leg, and need not wait for the slowest link.
    const trace = async (leg) => (await leg) && roadsAlong(engine, await leg);
    const settling = reconsider(links, ridden);
    for (const leg of [...ridden, ...settling]) early(trace(leg));
    const legs = await Promise.all(settling);
    if (legs.some((leg) => !leg)) return { broken: legs.map((leg) => !leg) };
    const parts = await withTurns(
      legs.flatMap((leg, index) => {
        const [to, ride] = [path[index + 1], rides[index + 1]];
        return [{ leg, index, to }, ...(ride ? [{ leg: ride, road: to }] : [])];
      }),
    );
    let durationS = 0;
    for (const part of parts) {
      part.startS = durationS;
      durationS += part.leg.durationS;
    }
    return { parts, durationS };
  }

  /** Whether a road is closed depends on when the rider gets there, which only a tour can tell. */
  async function joinOnOpenRoads(path, rides) {
    const shut = path.slice(1).map(() => []);
    const tried = new Set();
    let joined = await join(path, rides, shut);
    for (let round = 0; joined.parts && round < MAX_CLOSURE_ROUNDS; round++) {
      const triedBefore = tried.size;
      for (const { leg, index, startS } of joined.parts.filter(({ to }) => to)) {
        const faults = closures
          .on(leg, startS)
          .map(({ stretch }) => ({ stretch, costS: CLOSED_S }));
        if (faults.length === 0 || tried.has(index + leg.shape)) continue;
        tried.add(index + leg.shape);
        shut[index] = [...shut[index], ...(await penaltiesOn(engine, leg, faults))];
      }
      const next = tried.size > triedBefore && (await join(path, rides, shut));
      if (!next.parts) break;
      joined = next;
    }
    return joined;
  }

  async function planTour(stops) {
    const path = [origin, ...callOnTheWay(stops), finish];
    const endsBeside = (i) => ({
      origin: i === 1 && origin,
      finish: i === path.length - 2 && finish,
    });
    const rides = await Promise.all(
      path.map((stop, i) => (isRoad(stop) ? rideAlong(stop, endsBeside(i)) : null)),
    );
    const lost = path.find((stop, i) => isRoad(stop) && !rides[i]);
    if (lost) return unrideable(lost);

    const { broken, parts, durationS } = await joinOnOpenRoads(path, rides);
    if (broken) return cutOff(engine, path, broken);
    const lengthM = parts.reduce((sum, { leg }) => sum + leg.lengthM, 0);
    return { tour: { stops, parts, durationS, lengthM } };
  }

  return { planTour, rideAlong, linkBetween };
}
