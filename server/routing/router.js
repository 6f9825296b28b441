import { ApiError } from '../errors.js';
import { loadKnown } from './planning/known.js';

export const createRouter = ({ catalogue, builders }) => ({
  /** The reply to a valid POST /route. Throws an ApiError where there is no route. */
  async route(request, caller) {
    const known = await loadKnown(catalogue, request);
    const urgent = request.waypoints[0].heading !== undefined;
    const { route, refusal } = await builders.run('route', [request, known], { ...caller, urgent });
    if (refusal) throw new ApiError(422, refusal.code, refusal.message, refusal.details);
    return route;
  },
});
