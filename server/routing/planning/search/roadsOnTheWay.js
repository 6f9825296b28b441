// A road that a link rides anyway gains the annealer next to nothing, so it may well be left out.
// But only a pick is shaded, named and counted, and is sure to be ridden again after an edit.
import { admits } from './draftCost.js';

/** A road's own time and a link's estimate of it may differ by this share. */
const SLACK = 0.2;

/**
 * A draft with the optional roads that lie along its links, the best first while there is room.
 * `pathAlong(way)` gives a road's stretches.
 */
export function withRoadsOnTheWay(start, { visits, step, visitCost }, pathAlong) {
  const ridden = new Set(start.slice(1).flatMap((way, i) => step(start[i], way).path));
  const isOnTheWay = (visit) =>
    visits[visit].optional &&
    visitCost[visit] < 0 &&
    pathAlong(2 * visit).every((id) => ridden.has(id));

  function withVisit(draft, visit) {
    if (!admits(visits, draft, visit)) return draft;
    let best = { draft, addedS: SLACK * visits[visit].ride.durationS };
    for (const way of visits[visit].either ? [2 * visit, 2 * visit + 1] : [2 * visit]) {
      for (let at = 1; at < draft.length; at++) {
        const [from, to] = [draft[at - 1], draft[at]];
        const addedS = step(from, way).seconds + step(way, to).seconds - step(from, to).seconds;
        if (addedS < best.addedS) best = { draft: draft.toSpliced(at, 0, way), addedS };
      }
    }
    return best.draft;
  }

  return [...visits.keys()]
    .filter(isOnTheWay)
    .sort((a, b) => visitCost[a] - visitCost[b])
    .reduce(withVisit, start);
}
