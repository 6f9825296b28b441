// The task behind POST /suggest, which runs in a build worker.
import { MAX_PICKS } from '../../core/limits.js';
import { isClosedAt } from '../policy/dates.js';
import { planTrip } from '../routing/planning/buildRoute.js';
import { describeTour } from '../routing/planning/describeTour.js';
import { isRoad, roadStop, waypointsOf } from '../routing/planning/stops.js';
import { openTrip } from '../routing/planning/trip.js';
import { chooseCandidates } from './candidates.js';
import { findTours } from './findTours.js';
import { placesAround } from './shapingPlaces.js';

/** What must be kept may take this much longer than the time asked. */
const MOST_LATE = 1.05;
/** Roads are few where the best ride fills less of the time, or is less twisty, than this. */
const FEW = { filled: 0.9, twistyShare: 0.1 };
const ENOUGH_ROADS = 8;
/** Less spare time than this is not worth a stop that the rider did not ask for. */
const LEAST_SHAPED_S = 900;
const CLOSURE_STEP_S = 1800;

const NOWHERE_TO_GO = {
  refusal: { code: 'origin_cut_off', message: 'The start is on a road that leads nowhere.' },
};

function tooLittleTime({ durationS }) {
  const neededS = Math.ceil(durationS);
  const message = `These waypoints alone take ${Math.ceil(neededS / 60)} minutes.`;
  return { refusal: { code: 'too_little_time', message, details: { neededS } } };
}

/** Whether a road suits the rider's options, and is open for as long as the ride lasts. */
function suits(road, { options, closures }, { durationS, closed = [] }) {
  const times = Array.from(
    { length: Math.ceil(durationS / CLOSURE_STEP_S) + 1 },
    (_, step) => Date.parse(options.departure) + 1000 * step * CLOSURE_STEP_S,
  );
  const leg = { line: road.geometry, lengthM: road.lengthM, durationS: 0 };
  return !(
    (options.avoidTolls && road.toll) ||
    (closed.length > 0 && closures.on(leg, 0).length > 0) ||
    times.some((time) => isClosedAt(road, time))
  );
}

/** Places are added only where the roads are too few, or turn out to be out of reach. */
async function fillTime(trip, request, roads, spareS) {
  const waypoints = waypointsOf(request, trip.stops);
  const open = roads.filter((road) => suits(road, trip, request));
  const candidates = chooseCandidates(open, { waypoints, spareS }).map(roadStop);
  if (candidates.length >= ENOUGH_ROADS || spareS < LEAST_SHAPED_S) {
    const tours = await findTours(trip, candidates, request);
    if (tours.length > 0 || request.page > 0) return tours;
  }
  const places = await placesAround(trip.engine, waypoints, spareS);
  return findTours(trip, [...candidates, ...places], request);
}

async function describeRide(tour, trip, request) {
  // Added places change the numbers by which notices name the rider's own.
  let stopIndex = 0;
  const stops = tour.stops.map((stop) =>
    isRoad(stop) ? stop : { ...stop, stopIndex: stopIndex++ },
  );
  const records = tour.stops.filter(isRoad).map(({ segment }) => segment);
  return {
    ...(await describeTour({ ...tour, stops }, trip)),
    waypoints: waypointsOf(request, tour.stops),
    records,
    curveCount: records.reduce((sum, { curveCount }) => sum + curveCount, 0),
  };
}

function hasFewRoads([best], { durationS }) {
  if (best.records.length === MAX_PICKS) return false;
  return best.durationS < FEW.filled * durationS || best.twistyShare < FEW.twistyShare;
}

/**
 * Takes a valid request, what `loadKnown` gave for it, and the records of the `roads` around.
 * Returns `{ rides, notice }` or `{ refusal }`.
 */
export async function suggestRides(engine, request, known, roads) {
  const { trip: asked, ...unopened } = await openTrip(engine, request, known);
  if (!asked) return unopened;
  const { tour: kept, ...unplanned } = await planTrip(asked, request);
  if (!kept) return unplanned;
  const { durationS, page } = request;
  if (kept.durationS > MOST_LATE * durationS) return tooLittleTime(kept);

  const trip = { ...asked, stops: kept.stops };
  const found = await fillTime(trip, request, roads, Math.max(0, durationS - kept.durationS));
  const tours = found.length === 0 && page === 0 ? [kept] : found;
  if (tours[0]?.lengthM < 1) return NOWHERE_TO_GO;
  const rides = await Promise.all(tours.map((tour) => describeRide(tour, trip, request)));
  return { rides, ...(page === 0 && hasFewRoads(rides, request) && { notice: 'few_roads' }) };
}
