// The ways between stops. A link runs between two ends, each `{ coordinate, ride }`, where `ride`
// is the leg along the pick that ends or begins there.
import { distanceM, edgeAt } from '../../../core/geometry.js';
import { bendsOf } from '../../../core/rideMeasures.js';
import { costingFor } from '../valhalla/costing.js';
import { pinAt, requestLeg } from '../valhalla/leg.js';
import { RANKS, roadsAlong } from '../valhalla/roadsAlong.js';
import { addsHazards } from './hazards.js';
import { byValue, memo } from './memo.js';

/** A twisty link takes at most so many times as long as the direct one. */
const MAX_TWISTY_TIME = 1.5;
/** The router's likings for bends, which are tried in turn until one keeps to that time. */
const CURVATURES = [1, 0.92, 0.84, 0.76, 0.68, 0.6];
const AT_JUNCTION_M = 1;
const MAX_SEAM_M = 5;
const CORNER_M = 25;

/** The degrees per km that a leg turns on the open road: not in side streets, nor at junctions. */
async function twistinessOf(engine, leg) {
  const roads = (await roadsAlong(engine, leg)) ?? [];
  const starts = [...roads.map(({ at }) => leg.marks[at]), Infinity];
  const corners = leg.steps.map((step) => leg.marks[step.begin_shape_index]);
  function isOnOpenRoad({ atM }) {
    const road = roads[edgeAt(starts, atM)];
    if (road?.roundabout || road?.rank >= RANKS.residential) return false;
    return corners.every((cornerM) => Math.abs(cornerM - atM) > CORNER_M);
  }
  const bends = bendsOf(leg.line, leg.marks).filter(isOnOpenRoad);
  return (1000 * bends.reduce((sum, { degrees }) => sum + degrees, 0)) / Math.max(1, leg.lengthM);
}

/** A trip that starts or stops at a junction must not first touch some other road of it. */
const pinOf = ({ coordinate, ride }, heading) => ({
  ...pinAt(coordinate, { heading }),
  ...(!ride && { node_snap_tolerance: AT_JUNCTION_M }),
});

/**
 * Returns `findLink(from, to, penalties)`, which gives null or `{ leg, limitS, again }`. It may turn
 * round at either end: forcing a heading would send the rider to the top of a dead end.
 * `again(penalties, headings)` asks for a leg of the same kind, which may take up to `limitS`.
 */
export function createLinkFinder(trip) {
  const { engine, options } = trip;
  const request = memo(async (locations, wishes, penalties) => {
    const costing = costingFor({ ...options, ...wishes });
    const leg = await requestLeg(engine, { ...costing, locations, linear_cost_factors: penalties });
    const meets = (end, i) => distanceM(end, [locations[i].lon, locations[i].lat]) < MAX_SEAM_M;
    return leg && [leg.line[0], leg.line.at(-1)].every(meets) ? leg : null;
  }, byValue);

  async function find(ends, penalties, wishes = {}) {
    function ask(curvature, more = [], headings = []) {
      const locations = ends.map((end, i) => pinOf(end, headings[i]));
      return request(locations, { ...wishes, curvature }, [...penalties, ...more]);
    }
    const linkOn = (leg, curvature, limitS) => ({
      leg,
      limitS,
      again: (...changes) => ask(curvature, ...changes),
    });
    const isTwisty = options.links === 'twisty';
    const [direct] = await Promise.all([ask(), isTwisty && ask(CURVATURES[0])]);
    if (!direct) {
      const mayRetry = options.avoidHighways && !wishes.needsHighway;
      return mayRetry ? find(ends, penalties, { needsHighway: true }) : null;
    }
    if (!isTwisty) return linkOn(direct, undefined, Infinity);

    const limitS = MAX_TWISTY_TIME * direct.durationS;
    for (const curvature of CURVATURES) {
      const leg = await ask(curvature);
      if (!leg || leg.durationS > limitS) continue;
      if (leg.shape === direct.shape) return linkOn(leg, curvature, limitS);
      const [own, plain] = await Promise.all([leg, direct].map((one) => twistinessOf(engine, one)));
      if (own > plain && !(await addsHazards(trip, leg, direct)))
        return linkOn(leg, curvature, limitS);
    }
    return linkOn(direct, undefined, limitS);
  }

  return memo(
    (from, to, penalties = []) => find([from, to], penalties),
    (from, to, penalties = []) => byValue(pinOf(from), pinOf(to), penalties),
  );
}
