// Chooses which visits to make, in which order and which way round, by simulated annealing.
// Pure, and the same every time for the same seed. Drafts and `costOf` are those of draftCost.js.
import { randomLcg } from 'd3-random';
import { admits, visitOf } from './draftCost.js';
import { planeGapM } from './neighbours.js';

const SWAP_SHARE = 0.85;
/** How often a new road is tried the way round that looks worse in straight lines. */
const AGAINST_THE_CROW = 0.2;

/** A copy of a draft with some ways in place of others. The built-in is slow in this loop. */
function spliced(draft, at, dropped, added) {
  const changed = new Array(draft.length - dropped + added.length);
  let count = 0;
  for (let i = 0; i < at; i++) changed[count++] = draft[i];
  for (let i = 0; i < added.length; i++) changed[count++] = added[i];
  for (let i = at + dropped; i < draft.length; i++) changed[count++] = draft[i];
  return changed;
}

/** Returns a function that gives a slightly different draft, or null. */
function createChanger(visits, random) {
  const upTo = (count) => Math.floor(random() * count);
  const turned = (way) => (visits[visitOf(way)].either ? way ^ 1 : way);
  const canSwap = visits.some(({ optional }) => optional);

  const crowM = (from, to) =>
    planeGapM(visits[visitOf(from)].points[1 - (from & 1)], visits[visitOf(to)].points[to & 1]);

  function keepsRanks(draft) {
    let last = -1;
    for (let i = 0; i < draft.length; i++) {
      const { rank } = visits[visitOf(draft[i])];
      if (rank < 0) continue;
      if (rank < last) return false;
      last = rank;
    }
    return true;
  }

  /** A run of visits is ridden backwards, moved elsewhere, or both. */
  function rearrange(draft) {
    const from = 1 + upTo(draft.length - 2);
    const longest = draft.length - 1 - from;
    const length = 1 + upTo(random() < 0.5 ? Math.min(3, longest) : longest);
    const moves = random() < 0.6;
    const reverses = !moves || random() < 0.5;
    const run = new Array(length);
    for (let i = 0; i < length; i++) {
      run[i] = reverses ? turned(draft[from + length - 1 - i]) : draft[from + i];
    }
    const rest = spliced(draft, from, length, []);
    const changed = spliced(rest, moves ? 1 + upTo(rest.length - 1) : from, 0, run);
    return keepsRanks(changed) ? changed : null;
  }

  /** A few optional visits in a row make way for up to two that lie near. */
  function swap(draft) {
    const at = 1 + upTo(draft.length - 1);
    const most = upTo(random() < 0.8 ? 3 : 7);
    let dropped = 0;
    while (dropped < most && visits[visitOf(draft[at + dropped])].optional) dropped++;
    let changed = dropped > 0 ? spliced(draft, at, dropped, []) : draft;
    for (let added = dropped > 0 ? upTo(3) : 1 + upTo(2); added > 0; added--) {
      const before = changed[at - 1];
      const after = changed[at];
      const { near } = visits[visitOf(random() < 0.5 ? before : after)];
      const visit = near[upTo(near.length * random())];
      if (visit === undefined || !admits(visits, changed, visit)) continue;
      const given = 2 * visit;
      const other = turned(given);
      const givenM = crowM(before, given) + crowM(given, after);
      const otherM = crowM(before, other) + crowM(other, after);
      const turns = otherM < givenM !== random() < AGAINST_THE_CROW;
      changed = spliced(changed, at, 0, [turns ? other : given]);
    }
    return changed === draft ? null : changed;
  }

  return (draft) => {
    if (draft.length === 2) return swap(draft);
    return canSwap && random() < SWAP_SHARE ? swap(draft) : rearrange(draft);
  };
}

/** The cheapest draft met on a walk from `start`. A heat is the loss that a move may still accept. */
export function anneal(visits, costOf, start, { moves, heats: [firstHeat, lastHeat], seed }) {
  const random = randomLcg(seed);
  const change = createChanger(visits, random);
  const cooling = (lastHeat / firstHeat) ** (1 / moves);
  let draft = start;
  let cost = costOf(start);
  let best = { draft, cost };
  for (let move = 0, heat = firstHeat; move < moves; move++, heat *= cooling) {
    const changed = change(draft);
    if (!changed) continue;
    const most = cost - heat * Math.log(random());
    const changedCost = costOf(changed, most);
    if (changedCost > most) continue;
    draft = changed;
    cost = changedCost;
    if (cost < best.cost) best = { draft, cost };
  }
  return best.draft;
}
