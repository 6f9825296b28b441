import { z } from 'zod';
import { feedbackSchema } from '../../../core/feedback.js';
import { defineCollection } from './collection';

/** Feedback that the server has not yet acknowledged. */
export const feedbackQueue = defineCollection(
  'feedback',
  feedbackSchema.extend({ id: z.guid(), sentAt: z.iso.datetime(), status: z.literal('queued') }),
);
