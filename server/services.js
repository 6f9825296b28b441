import pTimeout from 'p-timeout';
import { createCatalogue } from './catalogue/catalogue.js';
import { openDatabase } from './db/index.js';
import { DatabaseUnavailableError } from './db/postgres.js';
import { createFeedbackInbox } from './feedback/inbox.js';
import { importPaths } from './import/dataFolder.js';
import { currentTileSet, listRegions } from './import/regions.js';
import { createForecaster } from './weather/forecaster.js';
import { createBuilders } from './routing/builders.js';
import { createRouter } from './routing/router.js';
import { createSuggester } from './suggest/suggester.js';
import { createPlaces } from './places/geocoder.js';

const QUERY_DEADLINE_MS = 5000;

/** A frozen database never answers, and breaks no connection either. */
const withDeadline = ({ query }) => ({
  query: (sql, params) =>
    pTimeout(query(sql, params), {
      milliseconds: QUERY_DEADLINE_MS,
      fallback: () => Promise.reject(new DatabaseUnavailableError({ code: 'ETIMEDOUT' })),
    }),
});

/** Everything that the endpoints call. `close()` closes each service that has a `close`. */
export async function createServices(settings) {
  const database = await openDatabase(settings);
  const db = withDeadline(database);
  const services = { settings, database, db };
  services.catalogue = createCatalogue(db);
  services.places = createPlaces(db);
  services.regions = {
    list: () => listRegions(db),
    /** Null before the first import. An import beside a running server changes it. */
    async tileFolder() {
      const name = await currentTileSet(db);
      return name && importPaths(settings.dataFolder).tileSet(name);
    },
  };
  services.builders = createBuilders({
    tileFolder: services.regions.tileFolder,
    valhallaUrl: settings.valhallaUrl,
  });
  services.router = createRouter(services);
  services.suggester = createSuggester(services);
  services.weather = createForecaster(services);
  services.feedback = createFeedbackInbox(db);

  return {
    ...services,
    async close() {
      for (const service of Object.values(services).reverse()) await service.close?.();
    },
  };
}
