import assert from 'node:assert/strict';
import { test } from 'node:test';
import { feedbackBlocker, feedbackSchema } from './feedback.js';

test('the form and the server both take 10 to 2,000 characters', () => {
  for (const [message, blocker] of [
    ['x'.repeat(9), 'tooShort'],
    [`  ${'x'.repeat(9)}\n`, 'tooShort'],
    ['🏍'.repeat(9), 'tooShort'],
    ['x'.repeat(10), null],
    ['🏍'.repeat(2000), null],
    ['x'.repeat(2001), 'tooLong'],
  ]) {
    assert.equal(feedbackBlocker(message), blocker);
    assert.equal(feedbackSchema.safeParse({ message, appVersion: '1.0.0' }).success, !blocker);
  }
});
