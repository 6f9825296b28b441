import { availableParallelism } from 'node:os';
import { costingFor } from './costing.js';
import { openEngine } from './engine.js';
import { orNull, pinAt } from './leg.js';
import { isRing } from './picks.js';
import { rideRoad } from './rideRoad.js';
import { MAX_REACH } from './valhallaConfig.js';

/** A small network is an island, unless a larger one lies this close: then it is cut off. */
const NEIGHBOURHOOD_M = 10_000;

/** The most junctions, up to `limit`, that a road at a location can both reach and be reached from. */
async function reachAt(engine, location, limit) {
  const locations = [{ ...location, minimum_reachability: limit }];
  const reply = await engine.locate({ ...costingFor(), verbose: true, locations }).catch(orNull);
  return (reply?.[0].edges ?? []).map((edge) => ({
    offM: edge.distance,
    reach: Math.min(edge.inbound_reach, edge.outbound_reach),
  }));
}

async function isConnected(engine, coordinate) {
  const pin = pinAt(coordinate);
  const here = await reachAt(engine, { ...pin, search_cutoff: 1 }, MAX_REACH);
  const reach = Math.max(0, ...here.map((road) => road.reach));
  if (reach === MAX_REACH) return true;
  const larger = Math.min(MAX_REACH, 2 * reach + 1);
  const around = await reachAt(engine, { ...pin, search_cutoff: NEIGHBOURHOOD_M }, larger);
  return around.every((road) => road.reach < larger);
}

async function isRideable(engine, { geometry, oneWay }) {
  const forwards = await rideRoad(engine, geometry);
  if (!forwards) return false;
  if (!oneWay && !isRing(geometry) && !(await rideRoad(engine, geometry.toReversed())))
    return false;
  // One end is enough for a road that can be ridden both ways.
  const ends = oneWay ? [forwards.line[0], forwards.line.at(-1)] : [forwards.line[0]];
  return (await Promise.all(ends.map((end) => isConnected(engine, end)))).every(Boolean);
}

/**
 * The segments that the router can reach, ride from end to end in each legal direction, and
 * leave. `onProgress` gets the share that has been checked, from 0 to 1.
 */
export async function keepRideable(segments, { tileFolder, onProgress = () => {} }) {
  const engine = openEngine({ tileFolder });
  const verdicts = new Uint8Array(segments.length);
  let taken = 0;
  let checked = 0;
  async function checkInTurn() {
    while (taken < segments.length) {
      const index = taken++;
      verdicts[index] = await isRideable(engine, segments[index]);
      onProgress(++checked / segments.length);
    }
  }
  await Promise.all(Array.from({ length: 2 * availableParallelism() }, checkInTurn));
  return segments.filter((_, index) => verdicts[index]);
}
