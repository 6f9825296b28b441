// Chooses among the router's ways between two ends, for the most bends within a time.
import { DULL_ROAD, faultsOver, penaltiesOn } from './costPolicy.js';
import { addsHazards } from './hazards.js';
import { memo } from './memo.js';
import { twistinessOf } from './twistiness.js';

/** The router's likings for bends, which are tried in turn until one keeps to the time. */
export const CURVATURES = [1, 0.92, 0.84, 0.76, 0.68, 0.6];
/**
 * The router's own measure of bends is rough, so a link is asked for again with its dull stretches
 * made dear. A short one has no other way, and a very long one too many stretches for a request.
 */
const ENLIVENED = { rounds: 2, leastM: 15_000, mostM: 300_000 };

/**
 * Returns `twistiest(direct, limitS, ask)`, where `ask(curvature, penalties)` gives a leg between
 * the ends of the `direct` one. It gives null, or `{ leg, curvature, dear }` and so what was asked.
 */
export function createTwistyChooser(trip) {
  const twistiness = memo((leg) => twistinessOf(trip.engine, leg));

  return async function twistiest(direct, limitS, ask) {
    const fits = (leg) => leg && leg.durationS <= limitS;
    async function beats(leg, rival) {
      if (leg.shape === rival.shape) return false;
      const [own, other] = await Promise.all([leg, rival].map(twistiness));
      return own.degPerM > other.degPerM && !(await addsHazards(trip, leg, direct));
    }

    async function enlivened(first, curvature) {
      let [leg, dear] = [first, []];
      let best = { leg, curvature, dear };
      if (leg.lengthM < ENLIVENED.leastM || leg.lengthM > ENLIVENED.mostM) return best;
      for (let round = 0; round < ENLIVENED.rounds && leg; round++) {
        const faults = faultsOver(leg, (await twistiness(leg)).dull, DULL_ROAD);
        if (faults.length === 0) break;
        dear = [...dear, ...(await penaltiesOn(trip.engine, leg, faults))];
        leg = await ask(curvature, dear);
        if (fits(leg) && (await beats(leg, best.leg))) best = { leg, curvature, dear };
      }
      return best;
    }

    for (const curvature of CURVATURES) {
      const leg = await ask(curvature);
      if (!fits(leg)) continue;
      if (leg.shape === direct.shape || (await beats(leg, direct)))
        return enlivened(leg, curvature);
    }
    return null;
  };
}
