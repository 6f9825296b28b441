// Where there are next to no twisty roads, a ride needs some other stops to give it a shape.
import { distanceM, midpointOf, moveBy, toCoordinate, toPoint } from '../../core/geometry.js';
import { decodeLine } from '../../core/polyline.js';
import { roadsNear } from '../routing/planning/roadsNear.js';
import { snapToRoad } from '../routing/planning/snapToRoad.js';
import { VALHALLA_PRECISION } from '../routing/valhalla/leg.js';

const HEADINGS = 7;
/** How far out each ring lies, in metres for each second to fill. The small ones suit an island. */
const RINGS_MPS = [4, 2.8, 1.8, 0.9, 0.3];
const SEARCH_M = 5000;
const THROUGH_ROADS = { min_road_class: 'tertiary', max_road_class: 'primary' };

/** A junction near a spot, on a through road if there is one; or null. */
async function junctionNear(engine, spot) {
  const location = { lon: spot[0], lat: spot[1], search_cutoff: SEARCH_M };
  const nearest = async (search_filter) =>
    (await roadsNear(engine, { ...location, search_filter }))[0];
  const road = (await nearest(THROUGH_ROADS)) ?? (await nearest({ min_road_class: 'residential' }));
  if (!road) return null;
  const line = decodeLine(road.edge_info.shape, VALHALLA_PRECISION);
  return distanceM(spot, line[0]) < distanceM(spot, line.at(-1)) ? line[0] : line.at(-1);
}

/** Stops in rings round the middle of some waypoints. */
export async function placesAround(engine, waypoints, spareS) {
  const middle = midpointOf(waypoints.map(toCoordinate));
  const spots = RINGS_MPS.flatMap((mps, ring) =>
    Array.from({ length: HEADINGS }, (_, i) =>
      moveBy(middle, ((i + ring / 2) * 360) / HEADINGS, mps * spareS),
    ),
  );
  const junctions = await Promise.all(spots.map((spot) => junctionNear(engine, spot)));
  const distinct = new Map(junctions.filter(Boolean).map((at) => [String(at), toPoint(at)]));
  const places = await Promise.all(
    [...distinct.values()].map(async (point) => ({
      kind: 'place',
      point,
      ...(await snapToRoad(engine, point)),
    })),
  );
  return places.filter(({ coordinate }) => coordinate);
}
