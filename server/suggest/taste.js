// What makes one ride better than another, as costs for the search. The unit is a second: a second
// on one of the best roads in reach is worth 1.
import { isRoad } from '../routing/planning/stops.js';
import { appealOf } from './candidates.js';

const E = process.env;
const TURN_AROUND_S = +E.TA || 500;
/** Bends count for less on a link, where nobody has checked that they are not a town's. */
const LINK_WEIGHT = +E.LW || 0.6;
/** Straight road costs what so many degrees of bends in a km are worth. */
const DULL_DEG_PER_KM = +(E.DULL ?? 60);
/** For each second. A repeat costs more than being early does, so no ride is padded with one. */
const REPEAT_COST = +E.RC || 0.9;
const EARLY_COST = +E.EC || 2;
const SHORT_COST = 0.3;
const FAR_SHORT = 0.15;
const NO_RIDE_S = 60;
const NO_RIDE_COST = 1e5;
const PRICE = +(E.PRICE ?? 0.3);
/** So that a whole road is one pick, not several. */
const PICK_COST_S = 10;
/** What is left of a road's worth for each other ride that has it. */
const SHARED_WORTH = +E.SW || 0.25;

const sumOver = (ids, of) => ids.reduce((sum, id) => sum + of(id), 0);

export const stretchesOf = ({ step }, draft) =>
  new Set(draft.slice(1).flatMap((way, i) => step(draft[i], way).path));

/** The degrees per second of the better half of the roads among some visits. */
function bestRate(visits, turningOf) {
  const rates = visits
    .flatMap(({ ride }, visit) => (ride ? turningOf(visit) / ride.durationS : []))
    .sort((a, b) => b - a);
  return Math.max(2, rates[rates.length >> 2] ?? 0);
}

export function aimFor({ options, closures }, visits, durationS) {
  /** Grows with the square of the error, and by 1 a second where that is `leeway` of the time. */
  const timeCostWith = (leeway) => (seconds) => {
    if (seconds < NO_RIDE_S) return NO_RIDE_COST;
    const offS = Math.max(seconds - durationS, -FAR_SHORT * durationS);
    const curvedS = Math.max(offS, -EARLY_COST * leeway * durationS);
    const curve = (curvedS * curvedS) / (2 * leeway * durationS);
    return (
      PRICE * offS +
      curve +
      EARLY_COST * (curvedS - offS) +
      SHORT_COST * (durationS + offS - seconds)
    );
  };

  /** A link that the rider would be warned of. From a place, gravel may be the only way. */
  function burdenOf({ leg, startS, index, to }) {
    const { avoidHighways, avoidTolls } = options;
    const joinsRoads = index > 0 && isRoad(to);
    const isUnwanted = ({ ferry, rough, highway, toll }) =>
      ferry || (rough && joinsRoads) || (highway && avoidHighways) || (toll && avoidTolls);
    const isBad = leg.steps.some(isUnwanted) || closures.on(leg, startS).length > 0;
    return isBad ? durationS : 0;
  }

  function costsFor(estimate, rivals, { leeway = 0.02 } = {}) {
    const { stretches, pathAlong } = estimate;
    const rate = bestRate(visits, (visit) =>
      sumOver(pathAlong(2 * visit), (id) => stretches[id].turningDeg),
    );
    const worth = Float64Array.from(stretches, ({ turningDeg }) => turningDeg / rate);
    for (const rival of rivals)
      for (const id of stretchesOf(estimate, rival)) worth[id] *= SHARED_WORTH;
    const dullness = ({ metres }) => (DULL_DEG_PER_KM * metres) / 1000 / rate;
    return {
      timeCost: timeCostWith(leeway),
      firstCost: Float64Array.from(
        stretches,
        (each) => dullness(each) - LINK_WEIGHT * worth[each.id],
      ),
      againCost: Float64Array.from(
        stretches,
        (each) => dullness(each) + REPEAT_COST * each.seconds,
      ),
      visitCost: Float64Array.from(visits, ({ stop: { segment } }, visit) => {
        const extra = segment ? Math.max(0.1, appealOf(segment) - LINK_WEIGHT) : 0;
        return PICK_COST_S - extra * sumOver(pathAlong(2 * visit), (id) => worth[id]);
      }),
    };
  }

  return { turnAroundS: TURN_AROUND_S, burdenOf, costsFor };
}
