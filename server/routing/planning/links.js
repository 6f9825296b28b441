// The ways between stops. A link runs between two ends, each `{ coordinate, ride }`, where `ride`
// is the leg along the pick that ends or begins there.
import { distanceM } from '../../../core/geometry.js';
import { costingFor } from '../valhalla/costing.js';
import { pinAt, placeAt, requestLeg } from '../valhalla/leg.js';
import { byValue, memo } from './memo.js';
import { createTwistyChooser, CURVATURES } from './twistyLinks.js';

/** A twisty link takes at most so many times as long as the direct one. */
const MAX_TWISTY_TIME = 1.5;
const MAX_SEAM_M = 5;

const pinOf = ({ coordinate, ride }, heading) => (ride ? pinAt : placeAt)(coordinate, { heading });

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

  const twistiest = createTwistyChooser(trip);

  async function find(ends, penalties, wishes = {}) {
    function ask(curvature, more = [], headings = []) {
      const locations = ends.map((end, i) => pinOf(end, headings[i]));
      return request(locations, { ...wishes, curvature }, [...penalties, ...more]);
    }
    const isTwisty = options.links === 'twisty';
    const [direct] = await Promise.all([ask(), isTwisty && ask(CURVATURES[0])]);
    if (!direct) {
      const mayRetry = options.avoidHighways && !wishes.needsHighway;
      return mayRetry ? find(ends, penalties, { needsHighway: true }) : null;
    }
    const limitS = isTwisty ? MAX_TWISTY_TIME * direct.durationS : Infinity;
    const twisty = isTwisty && (await twistiest(direct, limitS, ask));
    const { leg, curvature, dear } = twisty || { leg: direct, dear: [] };
    return { leg, limitS, again: (more, headings) => ask(curvature, [...dear, ...more], headings) };
  }

  return memo(
    (from, to, penalties = []) => find([from, to], penalties),
    (from, to, penalties = []) => byValue(pinOf(from), pinOf(to), penalties),
  );
}
