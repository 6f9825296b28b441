import { routeReplySchema, routeRequestSchema } from '../../core/routeContract.js';
import { callerOf } from '../http/caller.js';

export function routingEndpoints(app, services) {
  app.post(
    '/route',
    {
      schema: {
        summary: 'A route that rides every given segment',
        description:
          'Refuses with 422 and `no_route`, `unknown_segment`, `retired_segment`, or `origin`, ' +
          '`destination` or `stop` followed by `_off_road` or `_cut_off`; or with 503 and `busy`, ' +
          '`timeout` or `unavailable`.',
        body: routeRequestSchema,
        response: { 200: routeReplySchema },
      },
    },
    (request, reply) => services.router.route(request.body, callerOf(request, reply)),
  );
}
