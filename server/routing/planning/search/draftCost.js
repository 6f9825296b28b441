// What a draft costs. Pure.
//
// A way is a visit ridden one way: `2 * visit` as it was given, and the next number turned round.
// A draft is a list of ways from the origin to the finish, which are visits too. A table has:
//   visits                 those of visits.js
//   step(from, to)         from the end of one way to the end of another: `{ seconds, cost, path }`
//   visitCost              for each visit: what making it costs, which is below 0 for a good road
//   stretchCost, repeatCost   for each stretch that a path can hold: what riding it costs, and how
//                          much more each time after the first
//   turnAroundS            what turning around at a place costs
//   timeCost(seconds)      what the whole riding time costs

export const visitOf = (way) => way >> 1;

/** Whether a draft has room for one more visit, and holds none that rules it out. */
export function admits(visits, draft, visit) {
  const { clashes, allowance } = visits[visit];
  let count = 0;
  for (let i = 0; i < draft.length; i++) {
    const other = visitOf(draft[i]);
    if (clashes[other]) return false;
    if (visits[other].allowance === allowance) count++;
  }
  return count < allowance.most;
}

/** Returns `costOf(draft, most)`, which may stop once it exceeds `most`. */
export function createCosting(table) {
  const { visits, step, visitCost, stretchCost, repeatCost, timeCost, turnAroundS } = table;
  const size = 2 * visits.length;
  // Each step's seconds and its cost without repeats, side by side, worked out when first needed.
  const steps = new Float32Array(2 * size * size).fill(-1);
  const lastRidden = new Int32Array(repeatCost.length);
  let lap = 0;

  function workOut(from, to, at) {
    const { seconds, cost, path } = step(from, to);
    steps[at] = seconds;
    let sum = cost + visitCost[visitOf(to)];
    for (let i = 0; i < path.length; i++) sum += stretchCost[path[i]];
    steps[at + 1] = sum;
  }

  return function costOf(draft, most = Infinity) {
    let seconds = 0;
    let cost = 0;
    for (let i = 1; i < draft.length; i++) {
      const at = 2 * (draft[i - 1] * size + draft[i]);
      if (steps[at] < 0) workOut(draft[i - 1], draft[i], at);
      seconds += steps[at];
      cost += steps[at + 1];
    }
    cost += timeCost(seconds);

    // Repeats are slow to count and can only add, so most drafts never get this far.
    lap++;
    let arrival = -1;
    for (let i = 1; i < draft.length && cost <= most; i++) {
      const { path } = step(draft[i - 1], draft[i]);
      if (path.length === 0) continue;
      // A step knows of turning around at a road's ends, but not of the way that a place was reached.
      if (path[0] === arrival && !visits[visitOf(draft[i - 1])].ride) cost += turnAroundS;
      arrival = path[path.length - 1];
      for (let j = 0; j < path.length; j++) {
        if (lastRidden[path[j]] === lap) cost += repeatCost[path[j]];
        lastRidden[path[j]] = lap;
      }
    }
    return cost;
  };
}
