import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accessOf, closureOf } from './access.js';
import { isClosedAt } from './dates.js';

test('a day that a ban leaves off stays open', () => {
  const tags = { 'motorcycle:conditional': 'no @ (Mo-Fr 08:00-18:00; We off)' };
  const road = { seasonal: closureOf(accessOf(tags).bans, tags), geometry: [[8.7, 49.4]] };
  const [tuesday, wednesday] = ['2027-01-05T11:00Z', '2027-01-06T11:00Z'];
  assert.deepEqual([isClosedAt(road, tuesday), isClosedAt(road, wednesday)], [true, false]);
});
