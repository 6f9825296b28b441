// Which parts of a line run along road that other lines have covered, in either direction.
// A long ride has tens of thousands of dots, so they live in typed arrays.
import { METRES_PER_DEGREE, wrapDegrees } from './geometry.js';

/** Two lines that were drawn from one road lie this close, even after rounding. */
export const SAME_LINE_M = 5;

const STEP_M = 10;
/** A dot's neighbours lie within half a cell, so in one of four. */
const CELL_M = 32;
const MERIDIAN_STEP = 2;
/** The cosine of 35°. */
const PARALLEL = 0.82;
/** A dot is x and y in metres, then its direction as the shares that point east and north. */
const DOT = 4;

/** The metres in a degree of longitude. */
const scaleAt = (coordinate) => METRES_PER_DEGREE * Math.cos((coordinate[1] * Math.PI) / 180);

function doubled(array) {
  const larger = new Float64Array(2 * array.length);
  larger.set(array);
  return larger;
}

/**
 * A dot in the middle of each step along a line, on a plane that is true near a meridian. A line
 * too short for that has one in its own middle.
 */
function dotsAlong(line, meridian, firstM = STEP_M / 2) {
  let dots = new Float64Array(DOT * 4 * line.length);
  let size = 0;
  let lengthM = 0;
  let fromScale = scaleAt(line[0]);
  for (let i = 1; i < line.length; i++) {
    const from = line[i - 1];
    const toScale = scaleAt(line[i]);
    const fromDeg = wrapDegrees(from[0] - meridian);
    const eastDeg = wrapDegrees(line[i][0] - from[0]);
    const eastM = (eastDeg * (fromScale + toScale)) / 2;
    const northM = (line[i][1] - from[1]) * METRES_PER_DEGREE;
    const edgeM = Math.sqrt(eastM * eastM + northM * northM);
    for (let atM = firstM + (size / DOT) * STEP_M; atM < lengthM + edgeM; atM += STEP_M) {
      if (size === dots.length) dots = doubled(dots);
      const share = (atM - lengthM) / edgeM;
      dots[size++] = (fromDeg + eastDeg * share) * (fromScale + (toScale - fromScale) * share);
      dots[size++] = from[1] * METRES_PER_DEGREE + northM * share;
      dots[size++] = eastM / edgeM;
      dots[size++] = northM / edgeM;
    }
    fromScale = toScale;
    lengthM += edgeM;
  }
  if (size === 0 && lengthM > 0) return dotsAlong(line, meridian, lengthM / 2);
  return { dots: dots.subarray(0, size), lengthM };
}

const dotted = new WeakMap();

/** One line is held against many trails, which mostly share a meridian. It must not change. */
function dotsOf(line, meridian) {
  if (dotted.get(line)?.meridian !== meridian)
    dotted.set(line, { meridian, ...dotsAlong(line, meridian) });
  return dotted.get(line);
}

/** Returns `isBeside(others, at, before)`: whether the dot `at` has a neighbour that is `before`. */
function indexDots(dots, withinM) {
  const heads = new Int32Array(2 ** Math.ceil(Math.log2(dots.length + 1))).fill(-1);
  const links = new Int32Array(dots.length / DOT);
  const slotOf = (column, row) =>
    (Math.imul(column, 73856093) ^ Math.imul(row, 19349663)) & (heads.length - 1);
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let at = dots.length - DOT; at >= 0; at -= DOT) {
    west = Math.min(west, dots[at] - CELL_M);
    east = Math.max(east, dots[at] + CELL_M);
    south = Math.min(south, dots[at + 1] - CELL_M);
    north = Math.max(north, dots[at + 1] + CELL_M);
    const slot = slotOf(Math.floor(dots[at] / CELL_M), Math.floor(dots[at + 1] / CELL_M));
    links[at / DOT] = heads[slot];
    heads[slot] = at;
  }
  return function isBeside(others, at, before) {
    if (others[at] < west || others[at] > east) return false;
    if (others[at + 1] < south || others[at + 1] > north) return false;
    const column = Math.floor(others[at] / CELL_M - 0.5);
    const row = Math.floor(others[at + 1] / CELL_M - 0.5);
    for (let cell = 0; cell < 4; cell++) {
      let near = heads[slotOf(column + (cell & 1), row + (cell >> 1))];
      for (; near >= 0 && near < before; near = links[near / DOT]) {
        const x = others[at] - dots[near];
        const y = others[at + 1] - dots[near + 1];
        const aheadX = dots[near + 2];
        const aheadY = dots[near + 3];
        if (
          Math.abs(x * aheadY - y * aheadX) <= withinM &&
          Math.abs(x * aheadX + y * aheadY) <= 0.7 * STEP_M &&
          Math.abs(others[at + 2] * aheadX + others[at + 3] * aheadY) >= PARALLEL
        ) {
          return true;
        }
      }
    }
    return false;
  };
}

/** The stretches, as [fromM, toM], whose dots pass a test. One odd dot breaks none. */
function stretchesWhere({ dots, lengthM }, holds) {
  const stretches = [];
  let last = null;
  for (let at = 0; at < dots.length; at += DOT) {
    if (!holds(at)) continue;
    const fromM = (at / DOT) * STEP_M;
    if (!last || last[1] < fromM - STEP_M) stretches.push((last = [fromM, fromM]));
    last[1] = Math.min(fromM + STEP_M, lengthM);
  }
  return stretches;
}

export const lengthOfStretches = (stretches) =>
  stretches.reduce((sum, [fromM, toM]) => sum + toM - fromM, 0);

/** The road that some lines cover, to `withinM` (up to 14) on either side. */
export function createTrail(lines, withinM) {
  const meridian = Math.round(lines[0]?.[0][0] / MERIDIAN_STEP) * MERIDIAN_STEP;
  const parts = lines.map((line) => dotsOf(line, meridian).dots);
  const starts = [0];
  for (const part of parts) starts.push(starts.at(-1) + part.length);
  const dots = new Float64Array(starts.at(-1));
  parts.forEach((part, i) => dots.set(part, starts[i]));
  const isBeside = indexDots(dots, withinM);
  return {
    /** The stretches of a line, as [fromM, toM], that run along the first `count` of the lines. */
    stretchesOf(line, count = lines.length) {
      if (count === 0) return [];
      const walked = dotsOf(line, meridian);
      return stretchesWhere(walked, (at) => isBeside(walked.dots, at, starts[count]));
    },
  };
}

/** The stretches of a line that run along a part of itself that lies over `gapM` earlier. */
export function retracedStretches(line, withinM, gapM) {
  const walked = dotsAlong(line, line[0][0]);
  const isBeside = indexDots(walked.dots, withinM);
  return stretchesWhere(walked, (at) => isBeside(walked.dots, at, at - (DOT * gapM) / STEP_M));
}
