// Which end of a road to enter, where the order is given and the direction is left open.
import { costingFor } from '../valhalla/costing.js';
import { orNull, pinAt } from '../valhalla/leg.js';
import { entryOf, exitOf, turned } from './stops.js';

const waysOf = (stop) => (stop.either ? [stop, turned(stop)] : [stop]);

/** The trip's stops, with each `either` road entered at the end that is nearer by road. */
export async function enterAtNearerEnds({ engine, origin, stops, options }) {
  const ways = [origin, ...stops].map(waysOf);
  // Each road is measured from both ends of the one before, so that none waits for another.
  async function secondsTo(targets, i) {
    if (targets.length === 1) return null;
    const request = {
      ...costingFor({ ...options, needsHighway: true }),
      sources: ways[i].map((way) => pinAt(exitOf(way))),
      targets: targets.map((way) => pinAt(entryOf(way))),
      verbose: false,
    };
    return (await engine.matrix(request).catch(orNull))?.sources_to_targets.durations;
  }
  const tables = await Promise.all(ways.slice(1).map(secondsTo));
  let way = 0;
  return tables.map((seconds, i) => {
    const [asGivenS, turnedS] = [0, 1].map((end) => seconds?.[way][end] ?? Infinity);
    way = turnedS < asGivenS ? 1 : 0;
    return ways[i + 1][way];
  });
}
