import { catalogue } from './catalogue';
import { sendFeedback } from './feedback';
import { geocode, nearestTown } from './places';
import { route, suggest } from './routing';
import { forecast } from './weather';

/** The services as the backend gives them. `mobile/testing` holds their local versions. */
export const serverServices = {
  catalogue,
  geocode,
  nearestTown,
  route,
  suggest,
  forecast,
  sendFeedback,
};
