import { pointOf, toCoordinate } from '../../../core/geometry.js';
import { MAX_DISTANCE_TO_ROAD_M } from '../../../core/limits.js';
import { describeTour } from './describeTour.js';
import { optimiseTour } from './search/optimise.js';
import { pickBetween } from './picks.js';
import { rideRoad } from './rideRoad.js';
import { snapToRoad } from './snapToRoad.js';
import { createTourPlanner } from './tour.js';

const refuse = (code, message, details) => ({ refusal: { code, message, details } });

const offRoad = (code, what) =>
  refuse(code, `The ${what} is over ${MAX_DISTANCE_TO_ROAD_M / 1000} km from any known road.`);

function noRoute({ culprit }) {
  if (!culprit) return refuse('no_route', 'No road leads to the destination.');
  const { id, name } = culprit.segment;
  return refuse('no_route', `No route could be found that rides ${name}.`, { segmentId: id });
}

/** The router's own lines along parts of segments, which its other legs can be matched against. */
async function legsAlong(engine, parts, segments) {
  const legs = parts.map(({ segmentId, entry, exit }) => {
    const segment = segments.find(({ id }) => id === segmentId);
    return segment && rideRoad(engine, pickBetween(segment, entry, exit).line);
  });
  return (await Promise.all(legs)).filter(Boolean);
}

/**
 * Builds a route for a valid request and the records of its segments.
 * Returns `{ route }`, or `{ refusal: { code, message, details } }`.
 */
export async function buildRoute(engine, request, segments) {
  const { waypoints, optimise, closed = [], ...wishes } = request;
  const [start, end] = [waypoints[0], waypoints.at(-1)];
  const snaps = [snapToRoad(engine, start)];
  const endsAtStart = start.lat === end.lat && start.lng === end.lng && start.heading === undefined;
  snaps.push(endsAtStart ? snaps[0] : snapToRoad(engine, pointOf(end)));
  const [origin, finish] = await Promise.all(snaps);
  if (!origin) return offRoad('origin_off_road', 'start');
  if (!finish) return offRoad('destination_off_road', 'destination');

  const picks = [];
  for (let i = 1; i < waypoints.length - 1; i += 2) {
    const segment = segments.find(({ id }) => id === waypoints[i].segmentId);
    picks.push(pickBetween(segment, waypoints[i], waypoints[i + 1]));
  }

  const options = { ...wishes, closedLegs: await legsAlong(engine, closed, segments) };
  const trip = { start: toCoordinate(start), origin, finish, options };
  const planTour = createTourPlanner(engine, trip);
  const tour = await (optimise && picks.length > 1
    ? optimiseTour(engine, planTour, picks, trip)
    : planTour(picks));
  return tour.failed ? noRoute(tour) : { route: describeTour(tour, options) };
}
