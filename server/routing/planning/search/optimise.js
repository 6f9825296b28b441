// Optimise order: the search with nothing optional, and time as its only aim.
import { openSearch } from './search.js';

const E = process.env;
/** Turning around is worth a minute's detour to avoid. */
const TURN_AROUND_S = 60;
const HOPE = +E.HOPE || 0.85;
const PROBE_ROUNDS = +(E.PR ?? 8);
const PLAN_ROUNDS = +(E.PL ?? 1);
const MOVES_PER_PAIR = +E.MV || 40;

/** The quickest tour of a trip's stops that was found, as `{ tour }`, or `{ refusal }`. */
export async function optimiseTour(trip) {
  const search = await openSearch(trip);
  if (!search || trip.stops.length === 0) return trip.planTour(trip.stops);
  const { visits, given } = search;
  const aim = {
    hope: HOPE,
    turnAroundS: TURN_AROUND_S,
    costsFor: ({ stretches }) => ({
      visitCost: new Float64Array(visits.length),
      firstCost: new Float64Array(stretches.length),
      againCost: new Float64Array(stretches.length),
      timeCost: (seconds) => seconds,
    }),
  };
  if (E.NB) await search.survey.probeNeighbours();
  const effort = { moves: MOVES_PER_PAIR * visits.length ** 2, heats: [+E.H0 || 300, 15] };
  await search.refine(search.improve([given], aim, effort), aim, {
    probing: Array(PROBE_ROUNDS).fill(effort),
    planning: Array(PLAN_ROUNDS).fill({ ...effort, doubt: +(E.DB ?? 0.05) }),
  });
  const [best] = search.planned().sort((a, b) => a.tour.durationS - b.tour.durationS);
  return best ? { tour: best.tour } : trip.planTour(trip.stops);
}
