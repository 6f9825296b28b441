// The steps of draftCost.js, each from the best that a survey has: a planned link, a probe, or else
// a path along known roads.
import { sumAlong } from './network.js';

/** What a link counts for where no way is known. */
const NO_WAY_S = 24 * 3600;

/** Any link can turn out differently once it is planned, and a long one has far more ways to. */
const riskS = (seconds) => 60 + seconds + Math.min(seconds, 3600) ** 2 / 400;

/**
 * `guessS(from, to)`, if there is one, is the likely time between two spots. `doubt` is the share
 * of its risk that counts against a link that has not been planned.
 */
export function createEstimate(network, ways, { guessS, doubt = 0, turnAroundS }) {
  const { stretches, pathOf, pathBetween } = network.view('seconds');
  const rides = ways.map(({ trail }, way) => (way % 2 ? pathOf(trail).reverse() : pathOf(trail)));
  const along = ({ seconds, turnArounds }, path) => ({ seconds, turnArounds, path });

  function unplannedLink(from, to) {
    const there = from.probes.get(to);
    if (there) return along(there, pathOf(there));
    const back = to.probes.get(from);
    if (back) return along(back, pathOf(back).reverse());
    const path = pathBetween(from.node, to.node);
    const knownS = path ? sumAlong(path, stretches, 'seconds') : NO_WAY_S;
    const likelyS = guessS ? guessS(from, to) : knownS;
    // Known roads that take about as long as the guess are very likely the way.
    const isLikely = path && knownS <= 1.05 * likelyS;
    return { seconds: Math.min(knownS, likelyS), turnArounds: 0, path: isLikely ? path : [] };
  }

  function stepBetween(from, to, planned) {
    const link = planned
      ? along(planned, pathOf(planned))
      : unplannedLink(ways[from].exit, ways[to].entry);
    const path = link.path.concat(rides[to]);
    const turnsAtExit = path.length > 0 && rides[from].at(-1) === path[0];
    const turnsAtEntry = link.path.length > 0 && link.path.at(-1) === rides[to][0];
    const cost =
      turnAroundS * (link.turnArounds + turnsAtExit + turnsAtEntry) +
      (planned ? planned.burdenS : doubt * riskS(link.seconds));
    return { seconds: link.seconds + ways[to].seconds, cost, path };
  }

  const steps = ways.map(() => new Array(ways.length));
  const step = (from, to) =>
    (steps[from][to] ??= stepBetween(from, to, ways[from].links.get(ways[to])));

  return {
    stretches,
    step,
    pathAlong: (way) => rides[way],
    /** The steps of one planned draft. Another may since have planned the same links differently. */
    stepsOf:
      ({ draft, links }) =>
      (from, to) =>
        stepBetween(from, to, links[draft.indexOf(from)]),
  };
}
