import { basemapEndpoints } from '../basemap/endpoints.js';
import { catalogueEndpoints } from '../catalogue/endpoints.js';
import { feedbackEndpoints } from '../feedback/endpoints.js';
import { routingEndpoints } from '../routing/endpoints.js';
import { placesEndpoints } from '../places/endpoints.js';
import { suggestEndpoints } from '../suggest/endpoints.js';
import { weatherEndpoints } from '../weather/endpoints.js';
import { createShell } from './shell.js';
import { statusEndpoints } from './statusEndpoints.js';
import { serveWebApp } from './webApp.js';

export function addEndpoints(app, services) {
  statusEndpoints(app, services);
  catalogueEndpoints(app, services);
  routingEndpoints(app, services);
  suggestEndpoints(app, services);
  placesEndpoints(app, services);
  basemapEndpoints(app, services);
  weatherEndpoints(app, services);
  feedbackEndpoints(app, services);
}

export async function buildApp(services, options) {
  const app = await createShell(services.settings, options);
  addEndpoints(app, services);
  await serveWebApp(app, services.settings);
  return app;
}
