// Where a start, a stop or a destination meets the road.
import { measureLine, projectOnLine, toCoordinate, turnDeg } from '../../../core/geometry.js';
import { MAX_DISTANCE_TO_ROAD_M } from '../../../core/limits.js';
import { decodeLine } from '../../../core/polyline.js';
import { localHeading, pinAt, placeAt, VALHALLA_PRECISION } from '../valhalla/leg.js';
import { MAX_REACH } from '../valhalla/valhallaConfig.js';
import { roadsNear } from './roadsNear.js';

const SEARCH_RADIUS_M = 200;
const MOVING_RADIUS_M = 60;
const SAME_WAY_DEG = 70;
const SCRAP_REACH = 50;
/** A network this large is no pocket. Looking past one takes time by the square of its size. */
const POCKET_REACH = 150;
const PAVED = new Set(['paved_smooth', 'paved', 'paved_rough']);

/** How many metres further off a road counts as, for being a poor place to begin or end. */
function handicapM({ edge }) {
  const { classification, use, surface } = edge.classification;
  if (edge.destination_only || use === 'track' || !PAVED.has(surface)) return 150;
  if (classification === 'motorway' || edge.tunnel || use === 'ferry') return 200;
  return 0;
}

/** The way that a road runs right at the rider. Valhalla's own figure is blurred in a hairpin. */
function withLocalHeading(road) {
  const line = decodeLine(road.edge_info.shape, VALHALLA_PRECISION);
  if (!road.edge.forward) line.reverse();
  const marks = measureLine(line);
  const { alongM } = projectOnLine([road.correlated_lon, road.correlated_lat], line, marks);
  return { ...road, heading: localHeading({ line, marks }, alongM) };
}

/** A moving rider is on whatever road runs their way, even if the other carriageway is nearer. */
function movingHandicapM(candidate, heading) {
  const turn = Math.abs(turnDeg(heading, candidate.heading));
  return (turn > SAME_WAY_DEG ? 30 : turn / 10) + Math.min(10, handicapM(candidate));
}

const spotOn = (road) => ({
  coordinate: [road.correlated_lon, road.correlated_lat],
  offM: road.distance,
});

/** Most places lie nearest to a good road, and then the many others around need no look. */
async function nearestIfGood(engine, waypoint) {
  const roads = await roadsNear(engine, {
    ...pinAt(toCoordinate(waypoint)),
    search_cutoff: SEARCH_RADIUS_M,
    minimum_reachability: POCKET_REACH,
  });
  const good = roads.find((road) => road.reach >= POCKET_REACH && handicapM(road) === 0);
  return good && spotOn(good);
}

async function bestRoadNear(engine, waypoint, leastReach) {
  const [lon, lat] = toCoordinate(waypoint);
  const isMoving = waypoint.heading !== undefined;
  const location = {
    lat,
    lon,
    radius: isMoving ? MOVING_RADIUS_M : SEARCH_RADIUS_M,
    search_cutoff: MAX_DISTANCE_TO_ROAD_M,
    node_snap_tolerance: 0,
    minimum_reachability: leastReach,
  };
  // Beyond the radius only the nearest road is returned, which may be a track beside a street.
  const streetsOnly = { ...location, search_filter: { min_road_class: 'residential' } };
  const searches = [location, streetsOnly].map((search) => roadsNear(engine, search));
  const roads = (await Promise.all(searches)).flat();
  const candidates = isMoving ? roads.map(withLocalHeading) : roads;

  // A scrap of road that leads nowhere is no place to start, however near it is.
  const bestReach = Math.max(...candidates.map(({ reach }) => reach));
  const costM = (candidate) =>
    candidate.distance +
    (isMoving ? movingHandicapM(candidate, waypoint.heading) : handicapM(candidate));
  const [best] = candidates
    .filter(({ reach }) => reach * 2 >= bestReach)
    .sort((a, b) => costM(a) - costM(b));
  if (!best) return null;

  const runsAlong = isMoving && Math.abs(turnDeg(waypoint.heading, best.heading)) <= SAME_WAY_DEG;
  return { ...spotOn(best), heading: runsAlong ? best.heading : undefined };
}

/** The size of the network that a coordinate on a road lies in, counted up to MAX_REACH. */
export async function reachAt(engine, coordinate) {
  const location = { ...placeAt(coordinate), search_cutoff: 2, minimum_reachability: MAX_REACH };
  return Math.max(0, ...(await roadsNear(engine, location)).map(({ reach }) => reach));
}

/**
 * The best place on a road for a waypoint, as `{ coordinate, heading, offM }`, or null where no
 * road is near. The heading is the road's, and is there only for a rider who is moving along it.
 */
export async function snapToRoad(engine, waypoint) {
  const nearest = waypoint.heading === undefined && (await nearestIfGood(engine, waypoint));
  if (nearest) return nearest;
  let best = null;
  let bestReach = -1;
  // A cut-off pocket of roads gives way to any network nearby that is twice its size.
  while (bestReach < POCKET_REACH) {
    const leastReach = best ? 2 * bestReach + 1 : SCRAP_REACH;
    const spot = await bestRoadNear(engine, waypoint, leastReach);
    const reach = spot ? await reachAt(engine, spot.coordinate) : -1;
    if (reach <= bestReach) break;
    [best, bestReach] = [spot, reach];
  }
  return best;
}
