// Where there are next to no twisty roads, a ride needs some other stops to give it a shape.
import { midpointOf, moveBy, toCoordinate, toPoint } from '../../core/geometry.js';
import { roadsNear } from '../routing/planning/roadsNear.js';
import { snapToRoad } from '../routing/planning/snapToRoad.js';
import { MAX_DISTANCE_TO_ROAD_M } from '../../core/limits.js';

const HEADINGS = 6;
/** How far out the rings lie, in metres for each second to fill. The small ones suit an island. */
const RINGS_MPS = [3.6, 2.4, 1.2, 0.4];

async function placeNear(engine, [lon, lat]) {
  const [road] = await roadsNear(engine, {
    lat,
    lon,
    search_cutoff: MAX_DISTANCE_TO_ROAD_M,
    search_filter: { min_road_class: 'tertiary', max_road_class: 'primary' },
  });
  const pointOn = ({ correlated_lat: y, correlated_lon: x }) => ({ lat: y, lng: x });
  const anyRoad = road ? null : await snapToRoad(engine, toPoint([lon, lat]));
  const point = road ? pointOn(road) : anyRoad && toPoint(anyRoad.coordinate);
  const snapped = point && (await snapToRoad(engine, point));
  return snapped ? [{ kind: 'place', point, ...snapped }] : [];
}

/** Places on through roads, in rings round the middle of some waypoints. */
export async function placesAround(engine, waypoints, spareS) {
  const middle = midpointOf(waypoints.map(toCoordinate));
  const spots = RINGS_MPS.flatMap((mps, ring) =>
    Array.from({ length: HEADINGS }, (_, i) =>
      moveBy(middle, ((i + ring / 2) * 360) / HEADINGS, mps * spareS),
    ),
  );
  return (await Promise.all(spots.map((spot) => placeNear(engine, spot)))).flat();
}
