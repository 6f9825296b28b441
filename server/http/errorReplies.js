import { maxHeaderSize, STATUS_CODES } from 'node:http';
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
    stopIndex: z.int().optional().describe('The stop that a route failed on, counted from 0.'),
    neededS: z.number().optional().describe('The riding time that the kept waypoints need.'),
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

const CLIENT_ERRORS = {
  HPE_HEADER_OVERFLOW: [
    431,
    'too_large',
    `The address and headers are over ${maxHeaderSize} bytes.`,
  ],
  ERR_HTTP_REQUEST_TIMEOUT: [408, 'timeout', 'The request took too long to arrive.'],
};

/** Answers what Node's parser refuses, before there is a request to reply to. */
export function replyToClientError(error, socket) {
  const [status, code, message] = CLIENT_ERRORS[error.code] ?? [
    400,
    'invalid_request',
    'This is not valid HTTP.',
  ];
  const body = JSON.stringify({ error: { code, message } });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    'Connection: close',
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}

export function replyNotFound() {
  throw new ApiError(404, 'not_found', 'There is nothing at this address.');
}
