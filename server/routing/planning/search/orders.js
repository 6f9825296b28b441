// Searches over orders of whole picks. Pure, and the same every time.
//
// A table has `size` picks and a row for each state that a rider can be in: having ridden a pick
// one way or the other, or being at the origin (`start`). From a state, `next[state][pick]` is the
// state after that pick and `cost[state][pick]` what it takes. Column `size` is the finish.
import { randomLcg } from 'd3-random';

const STEPS_PER_PAIR = 100;
const MIN_STEPS = 30_000;
/** The loss that a step may still accept, first and last, as a share of an average link. */
const START_HEAT = 0.5;
const END_HEAT = 0.04;

export function costOf({ size, start, next, cost }, order) {
  let state = start;
  let total = 0;
  for (let i = 0; i < size; i++) {
    total += cost[state][order[i]];
    state = next[state][order[i]];
  }
  return total + cost[state][size];
}

export function allOrders(size) {
  if (size === 0) return [[]];
  return allOrders(size - 1).flatMap((order) =>
    Array.from({ length: size }, (_, i) => order.toSpliced(size - 1 - i, 0, size - 1)),
  );
}

/** Always on to the pick that is quickest to reach. */
function nearestFirst({ size, start, next, cost }) {
  const left = Array.from({ length: size }, (_, pick) => pick);
  const order = [];
  for (let state = start; left.length > 0; state = next[state][order.at(-1)]) {
    order.push(left.sort((a, b) => cost[state][a] - cost[state][b]).shift());
  }
  return order;
}

/** Copies an order with one change: a run of picks is reversed, moved, or both. */
function change(order, changed, random) {
  const size = order.length;
  const a = Math.floor(random() * size);
  const b = (a + 1 + Math.floor(random() * (size - 1))) % size;
  const from = Math.min(a, b);
  const length = Math.abs(a - b) + 1;
  const kind = random();
  const cut = kind < 0.3 ? length : 1 + Math.floor(random() * (length - 1));
  const flipsHead = kind < 0.5;
  const flipsTail = kind > 0.8;
  const tail = length - cut;
  for (let i = 0; i < size; i++) changed[i] = order[i];
  for (let i = 0; i < tail; i++)
    changed[from + i] = order[from + (flipsTail ? length - 1 - i : cut + i)];
  for (let i = 0; i < cut; i++)
    changed[from + tail + i] = order[from + (flipsHead ? cut - 1 - i : i)];
}

/** A cheap order, by simulated annealing. Each pick's entry depends on the pick before it. */
export function annealOrder(table) {
  const { size } = table;
  let best = nearestFirst(table);
  let bestCost = costOf(table, best);
  if (size < 2) return best;

  const random = randomLcg(0.5);
  const steps = Math.max(MIN_STEPS, STEPS_PER_PAIR * size * size);
  const cooling = (END_HEAT / START_HEAT) ** (1 / steps);
  let heat = (START_HEAT * bestCost) / size;
  let order = [...best];
  let changed = [...best];
  let cost = bestCost;
  for (let step = 0; step < steps; step++, heat *= cooling) {
    change(order, changed, random);
    const changedCost = costOf(table, changed);
    if (changedCost - cost > -heat * Math.log(random())) continue;
    [order, changed, cost] = [changed, order, changedCost];
    if (cost < bestCost) [best, bestCost] = [[...order], cost];
  }
  return best;
}
