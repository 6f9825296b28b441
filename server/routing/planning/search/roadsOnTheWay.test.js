import assert from 'node:assert/strict';
import { test } from 'node:test';
import { visitOf } from './draftCost.js';
import { withRoadsOnTheWay } from './roadsOnTheWay.js';

const between = (from, to) =>
  Array.from({ length: Math.abs(to - from) }, (_, i) => (to > from ? from + i : from - 1 - i));

/** One straight road, whose stretch n runs from km n to n + 1 and takes a second. The trip is km 0 to 10. */
function waysAdded(roads, most = 25) {
  const allowance = { most };
  const all = [{ ends: [0, 0] }, { ends: [10, 10] }, ...roads];
  const visits = all.map(({ ends: [from, to], either = true }, visit) => ({
    optional: visit > 1,
    either,
    allowance: visit > 1 ? allowance : undefined,
    clashes: all.map((_, other) => other === visit),
    ride: { durationS: Math.abs(to - from) },
  }));
  const endOf = (way, end) => all[visitOf(way)].ends[end ^ (way % 2)];
  const pathAlong = (way) => between(endOf(way, 0), endOf(way, 1));
  function step(from, to) {
    const path = [...between(endOf(from, 1), endOf(to, 0)), ...pathAlong(to)];
    return { path, seconds: path.length };
  }
  const visitCost = all.map(({ cost = -1 }) => cost);
  const draft = withRoadsOnTheWay([0, 2], { visits, step, visitCost }, pathAlong);
  return draft.slice(1, -1).map((way) => [endOf(way, 0), endOf(way, 1)].join(' to '));
}

test('roads along a link become picks, in the order and direction that it rides them', () => {
  assert.deepEqual(waysAdded([{ ends: [8, 6] }, { ends: [1, 2] }]), ['1 to 2', '6 to 8']);
});

test('a road is not added if it runs on, is one-way against the link, or was refused', () => {
  const roads = [{ ends: [9, 12] }, { ends: [5, 3], either: false }, { ends: [1, 2], cost: 1e6 }];
  assert.deepEqual(waysAdded(roads), []);
});

test('the last place goes to the best road', () => {
  assert.deepEqual(waysAdded([{ ends: [1, 2] }, { ends: [4, 7], cost: -9 }], 1), ['4 to 7']);
});
