import cors from '@fastify/cors';
import helmet from '@fastify/helmet';

const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];

/** The Expo dev server is on another port of this host, or of the developer's own machine. */
function mayCallApi({ headers, hostname }) {
  const origin = URL.parse(headers.origin ?? '');
  return origin !== null && [hostname, ...LOOPBACK_NAMES].includes(origin.hostname);
}

/** What the web app may load, and which other pages may call the API. */
export async function addBrowserPolicy(app, { satelliteTileUrl }) {
  const sources = ["'self'", 'data:', 'blob:'];
  if (satelliteTileUrl) sources.push(new URL(satelliteTileUrl).origin);
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        formAction: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // MapLibre parses tiles in a worker, and fetches imagery as it does data.
        workerSrc: ["'self'", 'blob:'],
        connectSrc: sources,
        imgSrc: sources,
        fontSrc: ["'self'", 'data:'],
        mediaSrc: ["'self'", 'data:', 'blob:'],
      },
    },
    // Imagery providers check the origin; shared routes in the address stay private.
    referrerPolicy: { policy: 'strict-origin' },
    // TLS, and so HSTS, is the proxy's job.
    strictTransportSecurity: false,
  });
  await app.register(cors, {
    delegator: async (request) => ({
      origin: mayCallApi(request),
      exposedHeaders: ['retry-after'],
    }),
  });
}
