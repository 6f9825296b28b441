import { enterAtNearerEnds } from '../directions.js';

export const optimiseTour = async (trip) => trip.planTour(await enterAtNearerEnds(trip));
