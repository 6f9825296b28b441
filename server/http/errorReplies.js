import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { DatabaseUnavailableError } from '../db/postgres.js';
import { ApiError } from '../errors.js';

export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional().describe('The request field at fault.'),
    segmentId: z.string().optional().describe('The segment that a route failed on.'),
  }),
});

const UNAVAILABLE_RETRY_S = 2;

function toApiError(error, request) {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [{ instancePath, message }] = error.validation;
    const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return new ApiError(400, 'invalid_request', `${field}: ${message}`, { field });
  }
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError(503, 'unavailable', 'The database is unavailable. Try again shortly.');
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(
      413,
      'too_large',
      `The body is over ${request.routeOptions.bodyLimit} bytes.`,
    );
  }
  if (error.code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
    return new ApiError(415, 'invalid_request', 'The body must be application/json.');
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'invalid_request', error.message);
  }
  return new ApiError(500, 'internal', 'Something went wrong on the server.');
}

/** Logs where a request failed. URLs and error messages can quote positions or search text, so both stay out. */
export function logFailure(error, request) {
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? [];
  const route = `${request.method} ${request.routeOptions.url}`;
  const time = new Date().toISOString();
  console.error(JSON.stringify({ time, route, error: error.name, code: error.code, frames }));
}

export const createErrorHandler = (onFailure) => (error, request, reply) => {
  const { status, code, message, details } = toApiError(error, request);
  if (status >= 500 && !(error instanceof ApiError)) onFailure(error, request);
  if (status === 503) reply.header('retry-after', UNAVAILABLE_RETRY_S);
  reply.removeHeader('cache-control');
  return reply
    .status(status)
    .type('application/json')
    .send({ error: { code, message, ...details } });
};

export function replyNotFound() {
  throw new ApiError(404, 'not_found', 'There is nothing at this address.');
}
