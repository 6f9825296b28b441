// Whether a road can be got to, and away from, on roads that a rider may use.
import { orNull, pinAt } from '../valhalla/leg.js';
import { roadsNear } from '../planning/roadsNear.js';
import { MAX_REACH } from '../valhalla/valhallaConfig.js';

/** A small network is an island, unless a larger one lies this close: then it is cut off. */
const NEIGHBOURHOOD_M = 10_000;
/** Paved public roads that number this many, or lead this far, are no pocket. */
const POCKET_EDGES = 60;
const POCKET_KM = 15;
const BARRED_S = 40_000;

/**
 * Where a coordinate joins the router's network, as `{ coordinate, edgeIds, reach }`; or null if
 * it is cut off from the roads around it by gaps, barriers or one-way streets.
 */
export async function findFoothold(engine, coordinate) {
  const roadsWithin = (metres, reach) =>
    roadsNear(engine, { ...pinAt(coordinate), search_cutoff: metres, minimum_reachability: reach });
  const here = await roadsWithin(1, MAX_REACH);
  const reach = Math.max(0, ...here.map((road) => road.reach));
  if (reach < MAX_REACH) {
    const larger = Math.min(MAX_REACH, Math.floor(1.5 * reach) + 1);
    const around = await roadsWithin(NEIGHBOURHOOD_M, larger);
    if (around.some((road) => road.reach >= larger)) return null;
  }
  return { coordinate, edgeIds: here.map((road) => road.edge_id.value), reach };
}

/**
 * The edges around a coordinate that need no gravel, private road or private gate. The router only
 * adds a penalty for what is private, so a huge one shows in the cost. Only a car can be barred
 * from gravel.
 */
async function openEdgesFrom(engine, coordinate) {
  const auto = {
    exclude_unpaved: true,
    destination_only_penalty: BARRED_S,
    private_access_penalty: BARRED_S,
  };
  const { features } = await engine.expansion({
    action: 'isochrone',
    costing: 'auto',
    costing_options: { auto },
    locations: [pinAt(coordinate)],
    contours: [{ distance: POCKET_KM }],
    skip_opposites: true,
    generalize: 10_000,
    expansion_properties: ['edge_id', 'cost', 'distance'],
  });
  return features.map(({ properties }) => properties).filter(({ cost }) => cost < BARRED_S);
}

/**
 * The footholds in a pocket: a few paved public roads that join the rest only by gravel or private
 * ones. One search clears every foothold that it passes, so there are few searches.
 */
export async function findPockets(engine, footholds) {
  const byEdge = new Map();
  for (const foothold of footholds) {
    for (const id of foothold.edgeIds) byEdge.set(id, [...(byEdge.get(id) ?? []), foothold]);
  }
  const cleared = new Set();
  const pockets = new Set();
  for (const foothold of footholds) {
    if (cleared.has(foothold)) continue;
    const edges = (await openEdgesFrom(engine, foothold.coordinate).catch(orNull)) ?? [];
    const isOpen =
      edges.length >= POCKET_EDGES ||
      edges.some(({ distance }) => distance >= POCKET_KM * 1000) ||
      2 * edges.length >= foothold.reach;
    if (!isOpen) pockets.add(foothold);
    else for (const edge of edges) byEdge.get(edge.edge_id)?.forEach((met) => cleared.add(met));
  }
  return pockets;
}
