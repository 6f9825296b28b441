import { z } from 'zod';
import { routeReplySchema, routeRequestSchema } from '../../../core/routeContract.js';
import { http, ServiceError } from './http';

const BUILD_TIMEOUT_MS = 45_000;

// A newer server may know of more notices and maneuvers than this app does.
const replySchema = routeReplySchema.extend({
  notices: z.array(z.looseObject({ code: z.string() })),
  maneuvers: z.array(z.looseObject({ type: z.string(), atM: z.number() })).min(1),
});

const ridesSchema = z.object({
  rides: z.array(
    replySchema.extend({
      waypoints: routeRequestSchema.shape.waypoints,
      records: z.array(z.looseObject({ id: z.string() })),
      curveCount: z.number(),
    }),
  ),
  notice: z.string().optional(),
});

/** The reply, or `{ refusal }`. Other failures, such as being offline, reject. */
async function ask(path, body, schema, signal) {
  try {
    const reply = await http.post(path, body, { timeout: BUILD_TIMEOUT_MS, signal });
    const { data, error } = schema.safeParse(reply);
    // Whatever answered was not this app's server.
    if (error) throw new ServiceError({ code: 'unreachable' });
    return data;
  } catch (error) {
    if (error.status !== 422 && error.code !== 'timeout') throw error;
    return { refusal: { code: error.code, ...error.details } };
  }
}

const routeSchema = replySchema.transform((reply) => ({ route: reply }));

/** Resolves to `{ route }`, or to `{ refusal }` when the server refuses it or runs out of time. */
export const route = (waypoints, options) => ask('/route', { waypoints, ...options }, routeSchema);

/** Resolves to `{ rides, notice }`, or to `{ refusal }`. */
export const suggest = (request, { signal } = {}) => ask('/suggest', request, ridesSchema, signal);
