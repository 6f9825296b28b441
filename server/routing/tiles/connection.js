// Whether a road can be got to, and away from, on roads that a rider may use.
import { orNull, pinAt } from '../valhalla/leg.js';
import { roadsNear } from '../planning/roadsNear.js';
import { MAX_REACH } from '../valhalla/valhallaConfig.js';

/** A small network is an island, unless a larger one lies this close: then it is cut off. */
const NEIGHBOURHOOD_M = 10_000;
/** Paved public roads that number this many, or lead this far, are no pocket. */
const POCKET_EDGES = 60;
const POCKET_KM = 15;
/**
 * Valhalla searches 10 km or 10 minutes further than it is asked to, so only a slow search by time is
 * small. It may leave out a long edge, and so can clear a road but not condemn it.
 */
const SEARCH_KPH = 10;
const CONTOURS = [{ time: 12 }, { time: 30 }, { distance: POCKET_KM }];
const BARRED_S = 40_000;

/**
 * Where a coordinate joins the router's network, as `{ coordinate, reach, edgeM }`; or null if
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
  const edgeM = Math.max(0, ...here.map((road) => road.edge.geo_attributes.length));
  return { coordinate, reach, edgeM };
}

/**
 * The edges around a coordinate that need no gravel, private road or private gate. The router only
 * adds a penalty for what is private, so a huge one shows in the cost. Only a car can be barred
 * from gravel.
 */
async function openEdgesFrom(engine, coordinate, contour) {
  const auto = {
    fixed_speed: SEARCH_KPH,
    exclude_unpaved: true,
    destination_only_penalty: BARRED_S,
    private_access_penalty: BARRED_S,
  };
  const { features } = await engine.expansion({
    action: 'isochrone',
    costing: 'auto',
    costing_options: { auto },
    locations: [pinAt(coordinate)],
    contours: [contour],
    skip_opposites: true,
    generalize: 10_000,
    expansion_properties: ['cost', 'distance'],
  });
  return features.map(({ properties }) => properties).filter(({ cost }) => cost < BARRED_S);
}

/** Whether a foothold is among a few paved public roads that join the rest only by gravel or private ones. */
export async function isInPocket(engine, { coordinate, reach, edgeM }) {
  // No search lists a first edge that ends far beyond its contour.
  if (edgeM >= POCKET_KM * 1000) return false;
  for (const contour of CONTOURS) {
    const edges = (await openEdgesFrom(engine, coordinate, contour).catch(orNull)) ?? [];
    if (edges.length >= Math.min(POCKET_EDGES, reach / 2)) return false;
    if (edges.some(({ distance }) => distance >= POCKET_KM * 1000)) return false;
  }
  return true;
}
