// Chooses which visits to make, in which order and which way round, by simulated annealing.
// Pure, and the same every time for the same seed.
//
// A way is a visit ridden one way: `2 * visit` as it was given, and the next number turned round.
// A draft is a list of ways from the origin to the finish, which are visits too. A table has:
//   visits     each `{ optional, either, rank, clashes, near, allowance }`. Ranked visits keep their
//              order, and no visit is made with one that it clashes with. `near` lists the optional
//              visits to try next, nearest first. `allowance` is `{ most }`, shared by its kind.
//   step(a, b) from the end of one way to the end of another: `{ seconds, cost, path }`
//   visitCost              for each visit: what making it costs, which is below 0 for a good road
//   firstCost, againCost   for each stretch that a path can hold: what riding it costs
//   timeCost(seconds)      what the whole riding time costs
import { randomLcg } from 'd3-random';

const SWAP_SHARE = 0.75;

export const visitOf = (way) => way >> 1;

/** Keeps the cost of a draft while steps are added to it and taken from it. */
function createTally({ step, visitCost, firstCost, againCost, timeCost }) {
  const uses = new Int16Array(firstCost.length);
  const sums = new Float64Array(2);
  return {
    count(from, to, sign) {
      const { seconds, cost, path } = step(from, to);
      let sum = cost + visitCost[visitOf(to)];
      for (let i = 0; i < path.length; i++) {
        const id = path[i];
        const others = sign > 0 ? uses[id]++ : --uses[id];
        sum += others === 0 ? firstCost[id] : againCost[id];
      }
      sums[0] += sign * seconds;
      sums[1] += sign * sum;
    },
    cost: () => timeCost(sums[0]) + sums[1],
  };
}

export function costOf(table, draft) {
  const tally = createTally(table);
  for (let i = 1; i < draft.length; i++) tally.count(draft[i - 1], draft[i], 1);
  return tally.cost();
}

/** Returns a function that gives a slightly different draft, or null for one that breaks a rule. */
function createChanger({ visits, step }, random) {
  const upTo = (count) => Math.floor(random() * count);
  const turned = (way) => (visits[visitOf(way)].either ? way ^ 1 : way);
  const canSwap = visits.some(({ optional }) => optional);

  function keepsRanks(draft) {
    let last = -1;
    for (const way of draft) {
      const { rank } = visits[visitOf(way)];
      if (rank < last) return false;
      last = rank ?? last;
    }
    return true;
  }

  /** A run of visits is ridden backwards, moved elsewhere, or both. */
  function rearrange(draft) {
    const inner = draft.length - 2;
    const from = 1 + upTo(inner);
    const moves = random() < 0.6;
    const longest = inner + 1 - from;
    const length = 1 + upTo(random() < 0.5 ? Math.min(3, longest) : longest);
    let run = draft.slice(from, from + length);
    if (!moves || random() < 0.5) run = run.reverse().map(turned);
    const changed = draft.toSpliced(from, length);
    changed.splice(moves ? 1 + upTo(changed.length - 1) : from, 0, ...run);
    return keepsRanks(changed) ? changed : null;
  }

  function admits(draft, visit) {
    const { clashes, allowance } = visits[visit];
    let count = 0;
    for (const way of draft) {
      const other = visitOf(way);
      if (other === visit || clashes.includes(other)) return false;
      if (visits[other].allowance === allowance) count++;
    }
    return count < allowance.most;
  }

  /** Up to three optional visits in a row make way for up to two that lie near. */
  function swap(draft) {
    const at = 1 + upTo(draft.length - 1);
    const changed = draft.slice();
    let dropped = 0;
    for (const most = upTo(4); dropped < most; dropped++) {
      if (!visits[visitOf(changed[at])].optional) break;
      changed.splice(at, 1);
    }
    for (let added = dropped > 0 ? upTo(3) : 1 + upTo(2); added > 0; added--) {
      const [before, after] = [changed[at - 1], changed[at]];
      const { near } = visits[visitOf(random() < 0.5 ? before : after)];
      const visit = near[Math.floor(near.length * random() ** 3)];
      if (visit === undefined || !admits(changed, visit)) continue;
      const secondsBy = (way) => step(before, way).seconds + step(way, after).seconds;
      const [given, other] = [2 * visit, turned(2 * visit)];
      changed.splice(at, 0, secondsBy(other) < secondsBy(given) ? other : given);
    }
    return changed;
  }

  return (draft) =>
    canSwap && (draft.length === 2 || random() < SWAP_SHARE) ? swap(draft) : rearrange(draft);
}

/** The cheapest draft met on a walk from `start`. A heat is the loss that a move may still accept. */
export function anneal(table, start, { moves, heats: [firstHeat, lastHeat], seed }) {
  const random = randomLcg(seed);
  const change = createChanger(table, random);
  const tally = createTally(table);
  const next = new Int16Array(2 * table.visits.length).fill(-1);

  /** Counts only the steps in which two drafts differ. */
  function turnInto(draft, changed) {
    for (let i = 1; i < changed.length; i++) next[changed[i - 1]] = changed[i];
    for (let i = 1; i < draft.length; i++) {
      if (next[draft[i - 1]] === draft[i]) next[draft[i - 1]] = -1;
      else tally.count(draft[i - 1], draft[i], -1);
    }
    for (let i = 1; i < changed.length; i++) {
      if (next[changed[i - 1]] >= 0) tally.count(changed[i - 1], changed[i], 1);
      next[changed[i - 1]] = -1;
    }
    return tally.cost();
  }

  let [draft, cost] = [start, turnInto([], start)];
  let [best, bestCost] = [draft, cost];
  const cooling = (lastHeat / firstHeat) ** (1 / moves);
  for (let move = 0, heat = firstHeat; move < moves; move++, heat *= cooling) {
    const changed = change(draft);
    if (!changed) continue;
    const changedCost = turnInto(draft, changed);
    if (changedCost - cost > -heat * Math.log(random())) {
      turnInto(changed, draft);
      continue;
    }
    [draft, cost] = [changed, changedCost];
    // The tally's rounding must not make an equal draft look better.
    if (cost < bestCost - 1e-3) [best, bestCost] = [draft, cost];
  }
  return best;
}
