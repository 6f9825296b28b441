// Optimise order: the search with nothing optional, and time as its only aim.
import { createSearch } from './search.js';
import { listVisits } from './visits.js';

/** Of two orders that take about as long, the one that turns around less is better. */
const TURN_AROUND_S = 45;
const MOVES_PER_PAIR = 60;
const HEATS = [300, 10];

const quickest = (visits) => ({
  turnAroundS: TURN_AROUND_S,
  burdenOf: () => 0,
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
  await search.survey.timeAllPairs();
  const stages = [{ moves: MOVES_PER_PAIR * visits.length ** 2, heats: HEATS }];
  await search.run([search.given], {
    probing: [{ stages }, { stages, hope: 0.95 }],
    planning: [{ stages }, { stages, doubt: 0.008 }],
  });
  const [best] = search.conclude().ranked();
  // If nothing works, the order as given names the cause.
  return best ? { tour: best.tour } : trip.planTour(trip.stops);
}
