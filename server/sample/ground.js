// Spots are [east, north] in metres, and headings are in radians anticlockwise from east.

/** Lines are marked this often, which is well under the gap, so that none can slip between. */
const MARK_EVERY_M = 7;
const MIN_GAP_M = 13;
/** Roads must come close where they meet, and a line is always close to its own last stretch. */
const JUNCTION_M = 45;
const OWN_STRETCH_M = 24;

export const metresApart = (a, b) => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);
export const headingTo = (from, to) => Math.atan2(to[1] - from[1], to[0] - from[0]);
export const step = ([x, y], heading, metres) => [
  x + metres * Math.cos(heading),
  y + metres * Math.sin(heading),
];

const sideOf = ([a, b], c) => (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);
const parts = (edge, [c, d]) => sideOf(edge, c) * sideOf(edge, d) < 0;
/** Edges that only share an end do not cross. */
export const edgesCross = (first, second) => parts(first, second) && parts(second, first);

const cellOf = (x, y) => Math.floor(x / (2 * MIN_GAP_M)) * 8192 + Math.floor(y / (2 * MIN_GAP_M));

/** Remembers where lines lie, so that no two cross or touch but at a junction. */
export function createGround() {
  const cells = new Map();
  const marks = [];

  function isTaken({ spot, edge, owner, alongM }, isAtJunction) {
    for (const east of [-MIN_GAP_M, MIN_GAP_M]) {
      for (const north of [-MIN_GAP_M, MIN_GAP_M]) {
        for (const mark of cells.get(cellOf(spot[0] + east, spot[1] + north)) ?? []) {
          const isOwn = mark.owner === owner && alongM - mark.alongM < OWN_STRETCH_M;
          if (isOwn || metresApart(mark.spot, spot) >= MIN_GAP_M) continue;
          if (!isAtJunction || edgesCross(edge, mark.edge)) return true;
        }
      }
    }
    return false;
  }

  /** Takes back everything that was claimed after `size()` gave this. */
  function undoTo(size) {
    while (marks.length > size) cells.get(cellOf(...marks.pop().spot)).pop();
  }

  /**
   * Claims the ground under a line, or returns false if another is in the way. A line that
   * continues one of the same `owner` gives the distance at which it does. `force` always claims.
   */
  function claim(line, { owner = line, fromM = 0, junctions = [], force = false } = {}) {
    const before = marks.length;
    let edgeFromM = fromM;
    for (let i = 1; i < line.length; i++) {
      const edge = [line[i - 1], line[i]];
      const [edgeM, heading] = [metresApart(...edge), headingTo(...edge)];
      for (let metres = edgeM; metres > 0; metres -= MARK_EVERY_M) {
        const spot = step(edge[0], heading, metres);
        const mark = { spot, edge, owner, alongM: edgeFromM + metres };
        const isAtJunction = junctions.some((at) => metresApart(at, spot) < JUNCTION_M);
        if (!force && isTaken(mark, isAtJunction)) {
          undoTo(before);
          return false;
        }
        const cell = cellOf(...mark.spot);
        if (!cells.has(cell)) cells.set(cell, []);
        cells.get(cell).push(mark);
        marks.push(mark);
      }
      edgeFromM += edgeM;
    }
    return true;
  }

  return { claim, undoTo, size: () => marks.length };
}
