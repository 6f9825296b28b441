import { z } from 'zod';
import { MAX_FEEDBACK_LENGTH, MAX_FEEDBACK_LOG_LENGTH, MIN_FEEDBACK_LENGTH } from './limits.js';
import { characterCount } from './text.js';

const MAX_APP_VERSION_LENGTH = 64;

export const feedbackLengthOf = (message) => characterCount(message.trim());

/** Why a message cannot be sent, or null. */
export function feedbackBlocker(message) {
  const length = feedbackLengthOf(message);
  if (length < MIN_FEEDBACK_LENGTH) return 'tooShort';
  return length > MAX_FEEDBACK_LENGTH ? 'tooLong' : null;
}

export const feedbackSchema = z.object({
  id: z.guid().optional(),
  message: z
    .string()
    .trim()
    .refine(
      (message) => !feedbackBlocker(message),
      `must be ${MIN_FEEDBACK_LENGTH} to ${MAX_FEEDBACK_LENGTH} characters`,
    ),
  appVersion: z.string().min(1).max(MAX_APP_VERSION_LENGTH),
  log: z.string().max(MAX_FEEDBACK_LOG_LENGTH).nullish(),
});
