import { MAX_BUILD_S, MAX_BUILD_WAIT_S } from '../../core/limits.js';
import { UserError } from '../errors.js';
import { buildApp } from '../http/app.js';
import { listRegions } from '../import/regions.js';
import { createServices } from '../services.js';

/** Long enough for the slowest request: a build that has just joined the queue. */
const DRAIN_LIMIT_MS = (MAX_BUILD_WAIT_S + MAX_BUILD_S + 5) * 1000;
const IDLE_SWEEP_MS = 100;

async function listen(app, { host, port }) {
  await app.ready();
  try {
    return await app.listen({ host, port });
  } catch ({ code }) {
    throw new UserError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what uses it, or set PORT to another.`
        : `Cannot listen on ${host}:${port} (${code}). Check HOST and PORT.`,
    );
  }
}

const stopSignal = () =>
  new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });

/** Takes no new connections, and answers the requests under way. */
async function drain(app) {
  // A kept-alive connection would hold the server open long after its last reply.
  const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
  const limit = setTimeout(() => app.server.closeAllConnections(), DRAIN_LIMIT_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(limit);
}

/** Serves until told to stop. `prepare(db)` runs first, on the same open database. */
export async function serve(settings, prepare) {
  const services = await createServices(settings);
  try {
    await prepare(services.database);
    const missingTiles = await services.builders.missingTiles();
    if (missingTiles) {
      console.error(
        `twisty: The routing tiles are missing from ${missingTiles}, so no route can be built. Set TWISTY_DATA to the import's data folder, or run \`twisty import --replace EXTRACT\`.`,
      );
    }
    const app = await buildApp(services);
    const address = await listen(app, settings);
    const stopped = stopSignal();
    console.log(`Twisty is at ${address}`);
    await stopped;
    await drain(app);
  } finally {
    await services.close();
  }
}

export const serveCommand = (settings) =>
  serve(settings, async (db) => {
    if ((await listRegions(db)).length > 0) return;
    console.log('There is no map data yet. Load some with `twisty import EXTRACT`.');
  });
