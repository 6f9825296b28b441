import { createCatalogue } from './catalogue/catalogue.js';
import { openDatabase } from './db/index.js';
import { createFeedbackInbox } from './feedback/inbox.js';
import { importPaths } from './import/dataFolder.js';
import { currentTileSet, listRegions } from './import/regions.js';
import { createForecaster } from './weather/forecaster.js';
import { createBuilders } from './routing/builders.js';
import { createRouter } from './routing/router.js';
import { createPlaces } from './places/geocoder.js';

/** Everything that the endpoints call. `close()` closes each service that has a `close`. */
export async function createServices(settings) {
  const db = await openDatabase(settings);
  const services = { settings, db };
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
  services.weather = createForecaster(services);
  services.feedback = createFeedbackInbox(db);

  return {
    ...services,
    async close() {
      for (const service of Object.values(services).reverse()) await service.close?.();
    },
  };
}
