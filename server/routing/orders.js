// Searches over orders of whole picks. Pure, and the same every time.
//
// A table has `size` picks and a row for each state that a rider can be in: having ridden a pick
// one way or the other, or being at the origin (`start`). From a state, `next[state][pick]` is the
// state after that pick and `cost[state][pick]` what it takes. Column `size` is the finish.

const ANNEALING_STEPS_PER_PAIR = 120;
const RUNS = 3;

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

/** Park and Miller's generator: numbers from 0 up to 1, the same on every run. */
function seededRandom(seed) {
  return () => (seed = (seed * 48271) % 2147483647) / 2147483647;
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
  const random = seededRandom(12345);
  const steps = Math.ceil((ANNEALING_STEPS_PER_PAIR * size * size) / RUNS);
  let best = Array.from({ length: size }, (_, i) => i);
  let bestCost = costOf(table, best);
  if (size < 2) return best;

  for (let run = 0; run < RUNS; run++) {
    let order = [...best];
    let changed = [...best];
    let cost = bestCost;
    let heat = (0.3 * bestCost) / size;
    const cooling = 0.02 ** (1 / steps);
    for (let step = 0; step < steps; step++, heat *= cooling) {
      change(order, changed, random);
      const changedCost = costOf(table, changed);
      if (changedCost - cost > -heat * Math.log(random())) continue;
      [order, changed, cost] = [changed, order, changedCost];
      if (cost < bestCost) [best, bestCost] = [[...order], cost];
    }
  }
  return best;
}
