import { catalogue } from './catalogue';
import { sendFeedback } from './feedback';
import { geocode } from './places';
import { route } from './routing';
import { forecast } from './weather';

/** The services as the backend gives them. `mobile/testing` holds their local versions. */
export const serverServices = { catalogue, geocode, route, forecast, sendFeedback };
