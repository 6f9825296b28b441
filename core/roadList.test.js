import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listRoads } from './roadList.js';

const alone = (id, curveCount) => ({ id, roadId: id, roadSegmentIds: [id], curveCount });
const part = (id, extra) => ({
  ...{ id, roadId: 'pass', roadSegmentIds: ['foot', 'middle', 'top'], curveCount: 20 },
  road: { name: 'High Pass', lengthM: 18_000, curveCount: 140, score: 22 },
  ...extra,
});
const FOUND = [alone('scrap', 9), part('top', { toll: true }), alone('lane', 30), part('foot')];

const idsIn = (sortBy) =>
  listRoads(FOUND, sortBy).map(({ road, parts }) => [road.id, ...parts.map(({ id }) => id)]);

test('a whole road stands where its best part does, with its parts in riding order', () => {
  assert.deepEqual(idsIn('score'), [['scrap'], ['pass', 'foot', 'top'], ['lane']]);
});

test("by curves, the whole road's count decides", () => {
  assert.deepEqual(idsIn('curves'), [['pass', 'foot', 'top'], ['lane'], ['scrap']]);
});

test("a whole road has its own figures, and any part's toll", () => {
  const { name, lengthM, toll } = listRoads(FOUND, 'score')[1].road;
  assert.deepEqual([name, lengthM, toll], ['High Pass', 18_000, true]);
});
