import { boundsOf, widthDeg } from '../../../../core/bounds.js';
import { costingsFor } from '../../valhalla/costing.js';
import { orNull, pinAt } from '../../valhalla/leg.js';

/** Seven picks and both ends of the trip. */
const MAX_WHOLE_MATRIX = 16;

/** The indexes of some coordinates, in two halves that lie side by side. */
function halvesOf(coordinates) {
  const box = boundsOf(coordinates);
  const axis = widthDeg(box) > box[3] - box[1] ? 0 : 1;
  const sorted = [...coordinates.keys()].sort(
    (a, b) => coordinates[a][axis] - coordinates[b][axis],
  );
  return [sorted.splice(0, sorted.length >> 1), sorted];
}

/**
 * Seconds by road from each coordinate to each other, or null where the router found no way.
 * A large matrix is asked for in three parts at once: within each half, and from one half to the
 * other. The way back between the halves is taken to be as long as the way there.
 */
export async function travelTimes(engine, coordinates, options) {
  const [costing] = costingsFor(options);
  const seconds = coordinates.map(() => coordinates.map(() => null));
  const pins = (indexes) => indexes.map((index) => pinAt(coordinates[index]));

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

  if (coordinates.length <= MAX_WHOLE_MATRIX) {
    const all = [...coordinates.keys()];
    await fill(all, all);
  } else {
    const [near, far] = halvesOf(coordinates);
    await Promise.all([fill(near, far), fill(near, near), fill(far, far)]);
  }
  return seconds;
}
