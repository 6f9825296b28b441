import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { allOrders, annealOrder, costOf } from './orders.js';

/** Picks between random spots on a plane, each entered at its nearer end. */
function tableOf(spots) {
  const size = (spots.length - 1) / 2;
  const start = 2 * size;
  const gap = (a, b) => Math.hypot(spots[a][0] - spots[b][0], spots[a][1] - spots[b][1]);
  const exitOf = (state) => (state === start ? start : state ^ 1);
  const next = spots.map((_, state) =>
    Array.from({ length: size + 1 }, (_, pick) => {
      const isBack = pick < size && gap(exitOf(state), 2 * pick + 1) < gap(exitOf(state), 2 * pick);
      return 2 * pick + Number(isBack);
    }),
  );
  const cost = next.map((row, state) => Float64Array.from(row, (to) => gap(exitOf(state), to)));
  return { size, start, next, cost };
}

const spot = fc.tuple(fc.nat(1000), fc.nat(1000));
const tables = (size) =>
  fc.array(spot, { minLength: 2 * size + 1, maxLength: 2 * size + 1 }).map(tableOf);

test('allOrders gives each order once', () => {
  assert.equal(new Set(allOrders(5).map(String)).size, 120);
  assert.deepEqual(allOrders(2), [
    [0, 1],
    [1, 0],
  ]);
});

test('the annealer keeps every pick, and answers the same each time', () => {
  const property = fc.property(fc.integer({ min: 1, max: 25 }).chain(tables), (table) => {
    const order = annealOrder(table);
    assert.deepEqual(
      order.toSorted((a, b) => a - b),
      [...Array(table.size).keys()],
    );
    assert.deepEqual(annealOrder(table), order);
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});

test('with 8 picks, the annealer averages within 1% of brute force', () => {
  const orders = allOrders(8);
  const excess = fc.sample(tables(8), { seed: 2, numRuns: 20 }).map((table) => {
    const least = orders.reduce((min, order) => Math.min(min, costOf(table, order)), Infinity);
    return costOf(table, annealOrder(table)) / least - 1;
  });
  assert.ok(excess.reduce((sum, share) => sum + share) / excess.length < 0.01);
});
