// Optimise order: the search with nothing optional, and time as its only aim.
import { early } from '../memo.js';
import { turned } from '../stops.js';
import { createSearch } from './search.js';
import { listVisits } from './visits.js';

/** Of two orders that take about as long, the one that turns around less is better. */
const TURN_AROUND_S = 45;
const MOVES_PER_TRIPLE = 10;
const HEATS = [300, 10];
/** A second tour is planned only if it promises more than a few seconds. */
const DOUBT = 0.008;

const quickest = (visits) => ({
  turnAroundS: TURN_AROUND_S,
  burdenOf: () => 0,
  shuns: () => false,
  isMet: () => false,
  costsFor: ({ stretches }) => ({
    visitCost: new Float64Array(visits.length),
    stretchCost: new Float64Array(stretches.length),
    repeatCost: new Float64Array(stretches.length),
    timeCost: (seconds) => seconds,
  }),
});

/** The quickest tour of a trip's stops that was found, as `{ tour }`, or `{ refusal }`. */
export async function optimiseTour(trip) {
  const hasChoice = trip.stops.length > 1 || trip.stops[0]?.either;
  const visits = hasChoice && (await listVisits(trip));
  if (!visits) return trip.planTour(trip.stops);

  const search = createSearch(trip, visits, quickest(visits));
  const timing = search.survey.timeAllPairs();
  // The matrix leaves a thread idle, and half of the roads will be turned.
  for (const stop of trip.stops) if (stop.either) early(trip.rideAlong(turned(stop)));
  await timing;
  const stages = [{ moves: MOVES_PER_TRIPLE * visits.length ** 3, heats: HEATS }];
  await search.run([search.given], { planning: [{ stages }, { stages, doubt: DOUBT }] });
  const [best] = search.conclude().ranked();
  // If nothing works, the order as given names the cause.
  return best ? { tour: best.tour } : trip.planTour(trip.stops);
}
