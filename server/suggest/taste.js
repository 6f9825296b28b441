// What makes one ride better than another, as the aim of a search. The unit of cost is a second:
// one second on the best roads in reach is worth 1.
import { isSegment } from '../catalogue/records.js';
import { sumAlong } from '../routing/planning/search/network.js';
import { isRoad } from '../routing/planning/stops.js';
import { appealOf } from './candidates.js';

const TURN_AROUND_S = 400;
/** For each stretch of gravel or the like. All rides pay it where a start has no other way out. */
const SHUNNED_S = 1500;
/** Bends count for less on a link, where nobody has checked that they are not a town's. */
const LINK_APPEAL = 0.85;
/** A road that turns less than this share of what the best roads do, per km, makes a ride worse. */
const DULL_SHARE = 0.75;
/** For each second on a road that has been ridden before. Bends make the way back less of a chore. */
const REPEAT = { dull: 1.4, twisty: 0.7 };
/** So that a whole road is one pick, not several. */
const WHOLE_ROAD_APPEAL = 0.04;
const PICK_COST_S = 5;
/** Each stop is announced on the ride, so a shape is made of as few as will do. */
const PLACE_COST_S = 45;
/** What is left of a road's worth for each rival ride that has it. */
const SHARED_WORTH = 0.25;

/** For each second that a ride is short. One that is far short is not padded out with repeats. */
const SHORT = { cost: 3, farShare: 0.15, farCost: 1.3 };
const FINAL_LEEWAY = 0.02;
const ON_TIME = 0.045;
/** Staying at home is no suggestion. */
const NO_RIDE = { underS: 60, cost: 1e5 };
/** The least that the best roads are taken to turn, so that gentle bends are never worth much. */
const GENTLEST = { perSecond: 2, perMetre: 0.15 };

export const stretchesOf = ({ step }, draft) =>
  new Set(draft.slice(1).flatMap((way, i) => step(draft[i], way).path));

/** Grows with the square of the error, and by 1 a second where that is `leeway` of the time. */
const timeCostFor = (durationS, leeway) => (seconds) => {
  if (seconds < NO_RIDE.underS) return NO_RIDE.cost;
  const errorS = seconds - durationS;
  const nearS = Math.max(errorS, -SHORT.farShare * durationS);
  const curvedS = Math.max(nearS, -SHORT.cost * leeway * durationS);
  return (
    (curvedS * curvedS) / (2 * leeway * durationS) +
    SHORT.cost * (curvedS - nearS) +
    SHORT.farCost * (nearS - errorS)
  );
};

/** The degrees for each unit of a `figure` that the best quarter of some roads turn. */
function bestRate(paths, stretches, figure) {
  const rates = paths
    .map((path) => sumAlong(path, stretches, 'turningDeg') / sumAlong(path, stretches, figure))
    .sort((a, b) => b - a);
  return rates[rates.length >> 2] || 0;
}

export function aimFor({ options, closures }, visits, durationS) {
  const shuns = ({ ferry, rough, highway, toll }) =>
    ferry || rough || (highway && options.avoidHighways) || (toll && options.avoidTolls);

  /** A link that the rider would be warned of. At a place, gravel may be the only way. */
  function burdenOf({ leg, startS, index, to }) {
    const joinsRoads = index > 0 && to && isRoad(to);
    const isUnwanted = (step) => shuns({ ...step, rough: step.rough && joinsRoads });
    return leg.steps.some(isUnwanted) || closures.on(leg, startS).length > 0 ? durationS : 0;
  }

  const isMet = (tour) =>
    Math.abs(tour.durationS - durationS) <= ON_TIME * durationS &&
    tour.parts.every((part) => part.road || burdenOf(part) === 0);

  function costsFor(estimate, rivals, { leeway = FINAL_LEEWAY }) {
    const { stretches, pathAlong } = estimate;
    const paths = visits.map((_, visit) => pathAlong(2 * visit));
    const roads = paths.filter((path) => path.length > 0);
    const perSecond = Math.max(GENTLEST.perSecond, bestRate(roads, stretches, 'seconds'));
    const perMetre = Math.max(GENTLEST.perMetre, bestRate(roads, stretches, 'metres'));

    const worth = Float64Array.from(stretches, ({ turningDeg }) => turningDeg / perSecond);
    for (const rival of rivals)
      for (const id of stretchesOf(estimate, rival)) worth[id] *= SHARED_WORTH;
    const stretchCost = ({ id, metres, shunned }) =>
      (DULL_SHARE * perMetre * metres) / perSecond +
      (shunned ? SHUNNED_S : -LINK_APPEAL * worth[id]);
    function repeatCost({ id, seconds, turningDeg }) {
      const choreS = Math.max(
        REPEAT.twisty * seconds,
        REPEAT.dull * (seconds - turningDeg / perSecond),
      );
      return LINK_APPEAL * worth[id] + choreS;
    }
    function visitCost({ stop: { segment } }, visit) {
      if (!segment) return PLACE_COST_S;
      const appeal = appealOf(segment) + (isSegment(segment) ? 0 : WHOLE_ROAD_APPEAL);
      const worthS = paths[visit].reduce((sum, id) => sum + worth[id], 0);
      return PICK_COST_S - (appeal - LINK_APPEAL) * worthS;
    }
    return {
      timeCost: timeCostFor(durationS, leeway),
      stretchCost: Float64Array.from(stretches, stretchCost),
      repeatCost: Float64Array.from(stretches, repeatCost),
      visitCost: Float64Array.from(visits, visitCost),
    };
  }

  return { turnAroundS: TURN_AROUND_S, burdenOf, shuns, costsFor, isMet };
}
