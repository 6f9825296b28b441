import { costingFor } from '../valhalla/costing.js';
import { orNull } from '../valhalla/leg.js';

/**
 * Valhalla's record of each road near a location, one per direction. Each gains `reach`: how many
 * junctions it can both reach and be reached from, up to the location's `minimum_reachability`.
 */
export async function roadsNear(engine, location) {
  const request = { ...costingFor(), verbose: true, locations: [location] };
  const roads = (await engine.locate(request).catch(orNull))?.[0].edges ?? [];
  const isTwoWay = (road) =>
    roads.some((other) => other !== road && other.edge_info.shape === road.edge_info.shape);
  return roads.map((road) => {
    const [less, more] = [road.inbound_reach, road.outbound_reach].sort((a, b) => a - b);
    // Beside a barrier, Valhalla gives both directions the count of the one that it blocks.
    return { ...road, reach: less <= 1 && isTwoWay(road) ? more : less };
  });
}
