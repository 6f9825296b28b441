import { ApiError } from '../errors.js';

export const createRouter = ({ catalogue, builders }) => ({
  /** The reply to a valid POST /route. Throws an ApiError where there is no route. */
  async route(request, caller) {
    const ids = request.waypoints.flatMap(({ segmentId }) => segmentId ?? []);
    const closedIds = (request.closed ?? []).map(({ segmentId }) => segmentId);
    const { segments, missing } = await catalogue.byIds([...ids, ...closedIds]);
    // A rider may have skipped a road just because this server does not know it.
    const segmentId = missing.find((id) => ids.includes(id));
    if (segmentId) {
      throw new ApiError(422, 'unknown_segment', 'This server does not know one of the roads.', {
        segmentId,
      });
    }
    const urgent = request.waypoints[0].heading !== undefined;
    const { route, refusal } = await builders.run('route', [request, segments], {
      ...caller,
      urgent,
    });
    if (refusal) throw new ApiError(422, refusal.code, refusal.message, refusal.details);
    return route;
  },
});
