// Which parts of a line run along road that other lines have covered, in either direction.
import { distanceM, toPlane } from './geometry.js';

/** Two lines that were drawn from one road lie this close, even after rounding. */
export const SAME_LINE_M = 5;

const STEP_M = 10;
const CELL_M = 40;
/** The cosine of 35°. */
const PARALLEL = 0.82;

const cellOf = (x, y) =>
  ((Math.floor(x / CELL_M) & 0x7fff) << 15) | (Math.floor(y / CELL_M) & 0x7fff);

/** Visits a dot in the middle of each step along a line, with its direction. Returns the length. */
function walk(line, origin, visit) {
  let passedM = 0;
  let atM = STEP_M / 2;
  let from = toPlane(line[0], origin);
  for (let i = 1; i < line.length; i++) {
    const to = toPlane(line[i], origin);
    const edgeM = distanceM(line[i - 1], line[i]);
    const [spanX, spanY] = [to.x - from.x, to.y - from.y];
    const span = Math.sqrt(spanX * spanX + spanY * spanY);
    for (; atM < passedM + edgeM; atM += STEP_M) {
      const share = (atM - passedM) / edgeM;
      const [x, y] = [from.x + spanX * share, from.y + spanY * share];
      visit({ x, y, east: spanX / span, north: spanY / span, atM, order: 0, next: undefined });
    }
    passedM += edgeM;
    from = to;
  }
  return passedM;
}

/** Dots by place. `has` finds one that lies beside and parallel to a dot, and comes `before`. */
function createGrid(withinM) {
  const cells = new Map();
  function inCell(cell, dot, before) {
    for (let other = cells.get(cell); other; other = other.next) {
      const [x, y] = [dot.x - other.x, dot.y - other.y];
      if (
        other.order < before &&
        Math.abs(x * other.north - y * other.east) <= withinM &&
        Math.abs(x * other.east + y * other.north) <= 0.7 * STEP_M &&
        Math.abs(dot.east * other.east + dot.north * other.north) >= PARALLEL
      ) {
        return true;
      }
    }
    return false;
  }
  return {
    add(dot, order) {
      dot.order = order;
      const cell = cellOf(dot.x, dot.y);
      dot.next = cells.get(cell);
      cells.set(cell, dot);
    },
    has(dot, before) {
      for (let corner = 0; corner < 4; corner++) {
        const x = dot.x + CELL_M * ((corner & 1) - 0.5);
        const y = dot.y + CELL_M * ((corner >> 1) - 0.5);
        if (inCell(cellOf(x, y), dot, before)) return true;
      }
      return false;
    },
  };
}

/** The stretches of a line, as [fromM, toM], whose dots pass a test. One odd dot breaks none. */
function stretchesWhere(line, origin, holds) {
  const stretches = [];
  const lengthM = walk(line, origin, (dot) => {
    if (!holds(dot)) return;
    const [fromM, toM] = [dot.atM - STEP_M / 2, dot.atM + STEP_M / 2];
    if (stretches.at(-1)?.[1] >= fromM - STEP_M) stretches.at(-1)[1] = toM;
    else stretches.push([fromM, toM]);
  });
  return stretches.map(([fromM, toM]) => [fromM, Math.min(toM, lengthM)]);
}

export const lengthOfStretches = (stretches) =>
  stretches.reduce((sum, [fromM, toM]) => sum + toM - fromM, 0);

/** The road that some lines cover, to `withinM` (up to 15) on either side. */
export function createTrail(lines, withinM) {
  const grid = createGrid(withinM);
  const origin = lines[0]?.[0];
  lines.forEach((line, index) => walk(line, origin, (dot) => grid.add(dot, index)));
  return {
    /** The stretches of a line, as [fromM, toM], that run along the first `count` of the lines. */
    stretchesOf: (line, count = lines.length) =>
      count > 0 ? stretchesWhere(line, origin, (dot) => grid.has(dot, count)) : [],
  };
}

/** The stretches of a line that run along a part of itself that lies over `gapM` earlier. */
export function retracedStretches(line, withinM, gapM) {
  const grid = createGrid(withinM);
  return stretchesWhere(line, line[0], (dot) => {
    grid.add(dot, dot.atM);
    return grid.has(dot, dot.atM - gapM);
  });
}
