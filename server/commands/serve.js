import { UserError } from '../errors.js';
import { buildApp } from '../http/app.js';
import { createServices } from '../services.js';

const DRAIN_LIMIT_MS = 25_000;

function explainListenError(error, { host, port }) {
  if (error.code === 'EADDRINUSE') {
    return new UserError(`Port ${port} is in use. Stop what uses it, or set PORT to another.`);
  }
  return new UserError(`Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`);
}

const stopSignal = () =>
  new Promise((resolve) => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });

export async function serveCommand(settings) {
  const services = await createServices(settings);
  try {
    const app = await buildApp(services);
    await app.ready();
    const stopped = stopSignal();
    const address = await app
      .listen({ host: settings.host, port: settings.port })
      .catch((error) => Promise.reject(explainListenError(error, settings)));
    console.log(`Twisty is at ${address}`);

    await stopped;
    setTimeout(() => app.server.closeAllConnections(), DRAIN_LIMIT_MS).unref();
    await app.close();
  } finally {
    await services.close();
  }
}
