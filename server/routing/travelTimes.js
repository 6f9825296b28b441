import { costingsFor } from './costing.js';
import { orNull, pinAt } from './leg.js';

/** Above this many places, the matrix is cut into four, and the router's threads share them. */
const SPLIT_ABOVE = 12;

/** Seconds by road from each coordinate to each other, or null where the router found no way. */
export async function travelTimes(engine, coordinates, options) {
  const [costing] = costingsFor(options);
  const pins = coordinates.map((coordinate) => pinAt(coordinate));
  const half = Math.ceil(pins.length / 2);
  const groups = pins.length > SPLIT_ABOVE ? [pins.slice(0, half), pins.slice(half)] : [pins];

  async function block(sources, targets) {
    const request = { ...costing, sources, targets, verbose: false };
    const reply = await engine.matrix(request).catch(orNull);
    return reply?.sources_to_targets.durations ?? sources.map(() => targets.map(() => null));
  }

  const bands = groups.map(async (sources) => {
    const blocks = await Promise.all(groups.map((targets) => block(sources, targets)));
    return sources.map((_, row) => blocks.flatMap((rows) => rows[row]));
  });
  return (await Promise.all(bands)).flat();
}
