import { describeTour } from './describeTour.js';
import { enterAtNearerEnds } from './directions.js';
import { optimiseTour } from './search/optimise.js';
import { openTrip } from './trip.js';

/** `{ tour }` or `{ refusal }` for a trip's own stops. */
export const planTrip = async (trip, { optimise }) =>
  optimise ? optimiseTour(trip) : trip.planTour(await enterAtNearerEnds(trip));

/**
 * Builds a route for a valid request and what `loadKnown` gave for it.
 * Returns `{ route }`, or `{ refusal: { code, message, details } }`.
 */
export async function buildRoute(engine, request, known) {
  const { trip, ...unopened } = await openTrip(engine, request, known);
  if (!trip) return unopened;
  const { tour, ...unplanned } = await planTrip(trip, request);
  return tour ? { route: await describeTour(tour, trip) } : unplanned;
}
