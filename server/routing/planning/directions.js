// Which end of a road to enter, where the order is given and the direction is left open.
import { costingFor } from '../valhalla/costing.js';
import { orNull, placeAt } from '../valhalla/leg.js';
import { entryOf, exitOf, isMidway, turned } from './stops.js';

const waysOf = (stop) => (stop.either ? [stop, turned(stop)] : [stop]);

/** The trip's stops, with each `either` road entered at the end that is nearer by road. */
export async function enterAtNearerEnds({ engine, origin, stops, options }) {
  const path = [origin, ...stops];
  // Each road is measured from both ends of the one before, so that none waits for another.
  async function measure(road, i) {
    const from = path.slice(0, i).findLastIndex((stop) => !isMidway(stop, road));
    const request = {
      ...costingFor({ ...options, needsHighway: true }),
      sources: waysOf(path[from]).map((way) => placeAt(exitOf(way))),
      targets: waysOf(road).map((way) => placeAt(entryOf(way))),
      verbose: false,
    };
    const reply = await engine.matrix(request).catch(orNull);
    return reply && { from, seconds: reply.sources_to_targets.durations };
  }
  const tables = await Promise.all(path.map((stop, i) => stop.either && measure(stop, i)));
  const ways = [];
  for (const table of tables) {
    const [asGivenS, turnedS] = table ? table.seconds[ways[table.from]] : [];
    ways.push((turnedS ?? Infinity) < (asGivenS ?? Infinity) ? 1 : 0);
  }
  return stops.map((stop, i) => waysOf(stop)[ways[i + 1]]);
}
