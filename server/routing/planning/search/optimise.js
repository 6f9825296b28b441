// Optimise order: estimates choose which orders to plan, and planned tours decide.
import { coordinateAt, distanceM } from '../../../../core/geometry.js';
import { ridesBackwards } from '../../../../core/waypoints.js';
import { allOrders, annealOrder, costOf } from './orders.js';
import { INSET_M } from '../rideRoad.js';
import { travelTimes } from './travelTimes.js';

const MAX_EXACT_PICKS = 7;
const ORDERS_PER_ROUND = 4;
const MAX_ROUNDS = 150;
/** A planned leg is taken to need at least this share of its estimate. */
const OPTIMISM = 0.9;
/** The way home depends on all the roads before it, and another one can be slightly quicker. */
const HOME_OPTIMISM = 0.97;
const TOP_SPEED_MPS = 35;
/** What two places count for when the matrix finds no way between them: a toll bridge, say. */
const UNKNOWN_WAY_S = 3600;

/** A pick as its segment's geometry runs, and the other way. One that cannot turn is the same twice. */
function bothWays(pick) {
  if (!pick.reversible) return [pick, pick];
  const turned = { ...pick, line: pick.line.toReversed(), backwards: !pick.backwards };
  return pick.backwards ? [turned, pick] : [pick, turned];
}

/**
 * Returns a function that makes tables for orders.js, where state `2 * pick` rides a pick forwards
 * and the next state backwards. It takes `estimate(roadS, straightS)`, the cost of a link from its
 * seconds by road (or null) and in a straight line.
 */
async function loadTables(engine, ways, { start: startPoint, origin, finish, options }) {
  const size = ways.length / 2;
  const start = ways.length;
  const places = [];
  const placeOf = (coordinate) => {
    const known = places.findIndex((place) => distanceM(place, coordinate) < 3 * INSET_M);
    return known >= 0 ? known : places.push(coordinate) - 1;
  };
  const exits = ways.map(({ line }) => placeOf(coordinateAt(line.toReversed(), INSET_M)));
  const entries = ways.map(({ line }) => placeOf(coordinateAt(line, INSET_M)));
  exits.push(placeOf(origin.coordinate));
  entries.push(placeOf(finish.coordinate));
  const seconds = await travelTimes(engine, places, options);

  const next = [...ways.map(({ line }) => line.at(-1)), startPoint].map((previous) =>
    Array.from({ length: size + 1 }, (_, pick) => {
      const way = ways[2 * pick];
      return 2 * pick + (way?.reversible && ridesBackwards(way.segment, previous) ? 1 : 0);
    }),
  );
  return (estimate) => {
    const cost = next.map((states, state) =>
      Float64Array.from(states, (to) => {
        const [a, b] = [exits[state], entries[to]];
        return estimate(seconds[a][b], distanceM(places[a], places[b]) / TOP_SPEED_MPS);
      }),
    );
    return { size, start, next, cost };
  };
}

/** The states that an order passes through, from the origin to the finish. */
function statesOf({ size, start, next }, order) {
  const states = [start];
  for (const pick of [...order, size]) states.push(next[states.at(-1)][pick]);
  return states;
}

/**
 * The quickest tour of some picks. Orders are planned most promising first, each replacing
 * estimates with real times, until no other could be quicker. Up to seven picks every order takes
 * part; beyond that, the annealer's choice and the rider's own.
 */
export async function optimiseTour(engine, planTour, picks, trip) {
  // Sorted, so that the answer does not depend on the order in which the roads were picked.
  const sorted = picks.toSorted((a, b) => a.segment.id.localeCompare(b.segment.id, 'en'));
  const ways = sorted.flatMap(bothWays);
  const tableWith = await loadTables(engine, ways, trip);
  const floors = tableWith((roadS, straightS) => (roadS === null ? straightS : roadS * OPTIMISM));
  const ownOrder = picks.map((pick) => sorted.indexOf(pick));
  const ridingS = new Float64Array(ways.length);

  const picksOf = (order) =>
    statesOf(floors, order)
      .slice(1, -1)
      .map((state) => ways[state]);
  const floorS = (order) =>
    statesOf(floors, order)
      .slice(1, -1)
      .reduce((sum, state) => sum + ridingS[state], costOf(floors, order));

  let best = null;
  function learn(order, tour) {
    if (tour.failed) return;
    if (!best || tour.durationS < best.durationS) best = tour;
    const states = statesOf(floors, order);
    order.forEach((pick, i) => (floors.cost[states[i]][pick] = tour.links[i].durationS));
    floors.cost[states.at(-2)][floors.size] = tour.links.at(-1).durationS * HOME_OPTIMISM;
    tour.rides.forEach(({ durationS }, i) => {
      ridingS[states[i + 1]] = durationS;
      ridingS[states[i + 1] ^ 1] ||= durationS * OPTIMISM;
    });
  }

  const likely = tableWith((roadS, straightS) => roadS ?? 2 * straightS + UNKNOWN_WAY_S);
  let open = picks.length <= MAX_EXACT_PICKS ? allOrders(picks.length) : [annealOrder(likely)];
  for (let round = 0; open.length > 0 && round < MAX_ROUNDS; round++) {
    open = open
      .map((order) => ({ order, leastS: floorS(order) }))
      .filter(({ leastS }) => !best || leastS < best.durationS)
      .sort((a, b) => a.leastS - b.leastS)
      .map(({ order }) => order);
    const batch = open.splice(0, ORDERS_PER_ROUND);
    const tours = await Promise.all(batch.map((order) => planTour(picksOf(order))));
    tours.forEach((tour, i) => learn(batch[i], tour));
    if (!best) break;
  }

  // The rider's own order is planned as it was sent. If nothing works, it also names the cause.
  const followsRule = picksOf(ownOrder).every((pick, i) => pick === picks[i]);
  if (best && followsRule && floorS(ownOrder) >= best.durationS) return best;
  const own = await planTour(picks);
  return best && (own.failed || best.durationS <= own.durationS) ? best : own;
}
