import { catalogue } from './catalogue';
import { geocode } from './places';
import { route } from './routing';

/** The services as the backend gives them. `mobile/testing` holds their local versions. */
export const serverServices = { catalogue, geocode, route };
