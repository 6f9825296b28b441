import pMap from 'p-map';
import { isRing } from '../planning/picks.js';
import { rideRoad } from '../planning/rideRoad.js';
import { openEngine } from '../valhalla/engine.js';
import { findFoothold, isInPocket } from './connection.js';

async function isRideable(engine, { geometry, oneWay }) {
  const ride = await rideRoad(engine, geometry);
  const hasTwoWays = !oneWay && !isRing(geometry);
  if (!ride || (hasTwoWays && !(await rideRoad(engine, geometry.toReversed())))) return false;
  if (oneWay && !(await findFoothold(engine, ride.line.at(-1)))) return false;
  const foothold = await findFoothold(engine, ride.line[0]);
  return foothold !== null && !(await isInPocket(engine, foothold));
}

/**
 * The roads that the router can reach, ride from end to end in each legal direction and leave, on
 * paved public roads. Each is judged alone, and on no date, so a seasonal road stays.
 */
export async function keepRideable(roads, { tileFolder }) {
  const engine = openEngine({ tileFolder });
  const verdicts = await pMap(roads, (road) => isRideable(engine, road), { concurrency: 2 });
  return roads.filter((_, i) => verdicts[i]);
}
