import { loadKnown } from './planning/known.js';

export const createRouter = ({ catalogue, builders }) => ({
  /** The reply to a valid POST /route. Throws an ApiError where there is no route. */
  async route(request, caller) {
    const loadArgs = async () => [request, await loadKnown(catalogue, request)];
    const urgent = request.waypoints[0].heading !== undefined;
    return (await builders.run('route', loadArgs, { ...caller, urgent })).route;
  },
});
