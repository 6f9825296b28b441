// Where a start or a destination meets the road.
import { toCoordinate, turnDeg } from '../../core/geometry.js';
import { MAX_DISTANCE_TO_ROAD_M } from '../../core/limits.js';
import { costingFor } from './costing.js';
import { orNull } from './leg.js';

const SEARCH_RADIUS_M = 200;
const MOVING_RADIUS_M = 60;
const PAVED = new Set(['paved_smooth', 'paved', 'paved_rough']);

/** How many metres further off a road counts as, for being a poor place to begin or end. */
function handicapM({ edge }) {
  const { classification, use, surface } = edge.classification;
  if (edge.destination_only || use === 'track' || !PAVED.has(surface)) return 150;
  if (classification === 'motorway' || edge.tunnel || use === 'ferry') return 200;
  return 0;
}

/** A moving rider is on whatever road runs their way, even if the other carriageway is nearer. */
function movingHandicapM(candidate, heading) {
  const turn = Math.abs(turnDeg(heading, candidate.heading));
  return (turn > 60 ? 30 : turn / 10) + Math.min(10, handicapM(candidate));
}

/**
 * The best place on a road for a waypoint, as `{ coordinate, heading }`, or null where no road is
 * near. The heading is the road's, and is there only for a rider who is moving along it.
 */
export async function snapToRoad(engine, waypoint) {
  const [lon, lat] = toCoordinate(waypoint);
  const isMoving = waypoint.heading !== undefined;
  const location = {
    lat,
    lon,
    radius: isMoving ? MOVING_RADIUS_M : SEARCH_RADIUS_M,
    search_cutoff: MAX_DISTANCE_TO_ROAD_M,
    node_snap_tolerance: 0,
  };
  const locate = async (extra) => {
    const request = { ...costingFor(), verbose: true, locations: [{ ...location, ...extra }] };
    return (await engine.locate(request).catch(orNull))?.[0].edges ?? [];
  };
  // Beyond the radius only the nearest road is returned, which may be a track beside a street.
  const candidates = (
    await Promise.all([locate(), locate({ search_filter: { min_road_class: 'residential' } })])
  ).flat();

  // A scrap of road that leads nowhere is no place to start, however near it is.
  const reachOf = (candidate) => Math.min(candidate.inbound_reach, candidate.outbound_reach);
  const bestReach = Math.max(...candidates.map(reachOf));
  const costM = (candidate) =>
    candidate.distance +
    (isMoving ? movingHandicapM(candidate, waypoint.heading) : handicapM(candidate));
  const [best] = candidates
    .filter((candidate) => reachOf(candidate) * 2 >= bestReach)
    .sort((a, b) => costM(a) - costM(b));
  if (!best) return null;

  const runsAlong = isMoving && Math.abs(turnDeg(waypoint.heading, best.heading)) <= 60;
  return {
    coordinate: [best.correlated_lon, best.correlated_lat],
    heading: runsAlong ? best.heading : undefined,
  };
}
