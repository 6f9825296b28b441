import { existsSync } from 'node:fs';
import path from 'node:path';
import staticFiles from '@fastify/static';
import { ApiError } from '../errors.js';

/** Expo puts a hash of the content in these files' names. */
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/;

/** Serves the app's web build at `/`, outside the rate limit. */
export async function serveWebApp(app, { webAppFolder }) {
  const built = existsSync(path.join(webAppFolder, 'index.html'));
  if (built) {
    await app.register(staticFiles, {
      root: webAppFolder,
      serve: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, file) =>
        response.setHeader(
          'cache-control',
          HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }

  app.get('/*', { config: { rateLimit: false } }, (request, reply) => {
    const file = request.params['*'];
    // Any page address, such as a shared route's, opens the app, which reads the address itself.
    const isPage = file === '' || request.headers.accept?.includes('text/html');
    reply.header('vary', 'accept, accept-encoding, origin');
    if (built) return reply.sendFile(isPage ? 'index.html' : encodeURI(file));
    if (isPage) throw new ApiError(404, 'not_found', 'The web app is not built: run npm start.');
    return reply.callNotFound();
  });
}
