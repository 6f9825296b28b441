// From a request to the trip that it asks for.
import { decodeLine } from '../../../core/polyline.js';
import { readWaypoints } from '../../../core/waypoints.js';
import { createClosures } from './closures.js';
import { early } from './memo.js';
import { partBetween } from './picks.js';
import { offRoad } from './refusals.js';
import { createRider } from './rideRoad.js';
import { snapToRoad } from './snapToRoad.js';
import { isRoad, roadStopBetween } from './stops.js';
import { createTourPlanner } from './tour.js';

/**
 * Takes a valid request and what `loadKnown` gave for it. Returns `{ refusal }`, or `{ trip }`:
 * `{ engine, rideOf, origin, stops, finish, options, closures }` and the functions of a tour planner.
 */
export async function openTrip(engine, request, { segments, closures: dated = [] }) {
  const { waypoints, closed = [], links, avoidHighways, avoidTolls } = request;
  const segmentOf = (wanted) => segments.find(({ id }) => id === wanted);
  const { start, stops, finish } = readWaypoints(waypoints);
  // A new order needs new directions, unless the request says which roads may be turned.
  const roads = stops.filter(isRoad);
  const mayTurn =
    request.optimise && roads.length > 1 && roads.every(({ entry }) => entry.either === undefined);
  const isLoop =
    start.lat === finish.lat && start.lng === finish.lng && start.heading === undefined;
  const asked = [
    { kind: 'origin', point: start },
    ...stops,
    ...(isLoop ? [] : [{ kind: 'destination', point: finish }]),
  ];
  const rideOf = createRider(engine);
  async function place(stop) {
    if (stop.point) return { ...stop, ...(await snapToRoad(engine, stop.point)) };
    const road = roadStopBetween(segmentOf(stop.id), stop.entry, stop.exit, mayTurn);
    early(rideOf(road.id, road.line));
    return road;
  }
  const path = await Promise.all(asked.map(place));
  const lost = path.find(({ point, coordinate }) => point && !coordinate);
  if (lost) return offRoad(lost);
  if (isLoop) path.push(path[0]);

  const reported = closed.flatMap(({ polyline, segmentId, entry, exit }) => {
    if (polyline) return [decodeLine(polyline)];
    const segment = segmentOf(segmentId);
    return segment ? [partBetween(segment, entry, exit).line] : [];
  });
  const departure = request.departure ?? new Date().toISOString();
  const trip = {
    engine,
    rideOf,
    origin: path[0],
    stops: path.slice(1, -1),
    finish: path.at(-1),
    options: { links, avoidHighways, avoidTolls, departure },
    closures: createClosures({ dated, reported, departure }),
  };
  return { trip: { ...trip, ...createTourPlanner(trip) } };
}
