import { availableParallelism } from 'node:os';
import pMap from 'p-map';
import { findFoothold, findPockets } from './connection.js';
import { openEngine } from '../valhalla/engine.js';
import { isRing } from '../planning/picks.js';
import { rideRoad } from '../planning/rideRoad.js';

const RIDING_SHARE = 0.8;

/** Where a segment joins the network, if it can be ridden in each legal direction; else null. */
async function rideAndLeave(engine, { geometry, oneWay }) {
  const ride = await rideRoad(engine, geometry);
  const hasTwoWays = !oneWay && !isRing(geometry);
  if (!ride || (hasTwoWays && !(await rideRoad(engine, geometry.toReversed())))) return null;
  if (oneWay && !(await findFoothold(engine, ride.line.at(-1)))) return null;
  return findFoothold(engine, ride.line[0]);
}

/**
 * The segments that the router can reach, ride from end to end and leave, on paved public roads.
 * `onProgress` gets the share of the work that is done, from 0 to 1.
 */
export async function keepRideable(segments, { tileFolder, onProgress = () => {} }) {
  const engine = openEngine({ tileFolder });
  let checked = 0;
  async function check(segment) {
    const foothold = await rideAndLeave(engine, segment);
    onProgress((RIDING_SHARE * ++checked) / segments.length);
    return foothold;
  }
  const footholds = await pMap(segments, check, { concurrency: 2 * availableParallelism() });
  const pockets = await findPockets(engine, footholds.filter(Boolean));
  onProgress(1);
  return segments.filter((_, i) => footholds[i] && !pockets.has(footholds[i]));
}
