import { z } from 'zod';
import { feedbackSchema } from '../../core/feedback.js';

export function feedbackEndpoints(app, { feedback }) {
  app.post(
    '/feedback',
    {
      schema: {
        summary: 'Leave feedback for the operator. The same id is stored once.',
        body: feedbackSchema,
        response: { 200: z.object({ id: z.string() }) },
      },
    },
    async ({ body }) => ({ id: await feedback.add(body) }),
  );
}
