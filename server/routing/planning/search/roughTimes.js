// A quick and rough matrix of riding times. It knows nothing of bends, and keeps to main roads.
import { costingFor } from '../../valhalla/costing.js';
import { orNull, placeAt } from '../../valhalla/leg.js';

/** Leaving minor roads this soon takes a third of the time, and errs by about 3%. */
export const HIERARCHY_LIMITS = {
  1: { max_up_transitions: 100, expand_within_distance: 10_000 },
  2: { max_up_transitions: 10, expand_within_distance: 1000 },
};

/**
 * Seconds from each coordinate to each other, or null where the router gave up. It is asked in three
 * parts at once: within each half, and from one half to the other, which also serves for the way back.
 */
export async function roughTimes({ engine, options }, coordinates) {
  const costing = costingFor({ ...options, needsHighway: true });
  costing.costing_options.motorcycle.hierarchy_limits = HIERARCHY_LIMITS;
  const seconds = coordinates.map(() => coordinates.map(() => null));
  const pins = (indexes) => indexes.map((index) => placeAt(coordinates[index]));

  async function fill(sources, targets) {
    const request = { ...costing, sources: pins(sources), targets: pins(targets), verbose: false };
    const reply = await engine.matrix(request).catch(orNull);
    reply?.sources_to_targets.durations.forEach((row, i) =>
      row.forEach((durationS, j) => {
        seconds[sources[i]][targets[j]] = durationS;
        if (sources !== targets) seconds[targets[j]][sources[i]] = durationS;
      }),
    );
  }

  const north = [...coordinates.keys()].sort((a, b) => coordinates[a][1] - coordinates[b][1]);
  const south = north.splice(0, north.length >> 1);
  await Promise.all([fill(south, north), fill(south, south), fill(north, north)]);
  return seconds;
}
