import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { addBrowserPolicy } from './browserPolicy.js';
import {
  createErrorHandler,
  logFailure,
  replyNotFound,
  replyToClientError,
} from './errorReplies.js';
import { addRateLimit } from './rateLimit.js';

const MAX_BODY_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

/** A Fastify app with everything but endpoints. Their schemas are zod's. */
export async function createShell(settings, { onFailure = logFailure } = {}) {
  const handleError = createErrorHandler(onFailure);
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies ?? false,
    frameworkErrors: handleError,
    clientErrorHandler: replyToClientError,
    // While draining, answer what still arrives on an open connection.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas document the API and are checked in tests: checking every coordinate here is slow.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(replyNotFound);

  await addBrowserPolicy(app, settings);
  await addRateLimit(app, settings);
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    customTypes: /^application\/vnd\.mapbox-vector-tile$/,
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 2 },
    globalDecompression: false,
  });
  return app;
}
