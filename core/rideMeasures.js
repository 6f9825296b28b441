// How good a whole ride is: how much of it is picked or ridden twice, and how much it turns.
import simplify from 'simplify-js';
import { measureLine, toPlane, turnDeg } from './geometry.js';
import { lengthOfStretches, retracedStretches } from './trail.js';

/** Road is repeated where it lies this near to, and parallel with, road that is this far behind. */
const SAME_ROAD_M = 12;
const BEHIND_M = 60;
/** A precision-5 polyline's rounding would otherwise add up to a third to the turning. */
const SIMPLIFY_M = 2;
const TURN_AROUND_DEG = 170;

const repeatsOf = (line) => retracedStretches(line, SAME_ROAD_M, BEHIND_M);

/** The metres of a ride that run along road which it has already ridden, in either direction. */
export const repeatedLengthM = (line) => lengthOfStretches(repeatsOf(line));

/** Each bend of a line as `{ atM, degrees }`. Turning around is no bend. */
export function bendsOf(line, marks = measureLine(line)) {
  const points = line.map((coordinate, i) => {
    const { x, y } = toPlane(coordinate, line[0]);
    return { x, y, atM: marks[i] };
  });
  const kept = simplify(points, SIMPLIFY_M, true);
  const heading = (from, to) => (Math.atan2(to.x - from.x, to.y - from.y) * 180) / Math.PI;
  return kept
    .slice(1, -1)
    .map((point, i) => ({
      atM: point.atM,
      degrees: Math.abs(turnDeg(heading(kept[i], point), heading(point, kept[i + 2]))),
    }))
    .filter(({ degrees }) => degrees <= TURN_AROUND_DEG);
}

/** A ride's length, its repeated length, and the degrees that it turns on road that is new to it. */
export function judgeRide(line) {
  const marks = measureLine(line);
  const lengthM = marks[line.length - 1];
  const repeats = repeatsOf(line);
  let freshTurningDeg = 0;
  let next = 0;
  for (const { atM, degrees } of bendsOf(line, marks)) {
    while (repeats[next]?.[1] < atM) next++;
    if (!(repeats[next]?.[0] <= atM)) freshTurningDeg += degrees;
  }
  return {
    lengthM,
    repeatedM: lengthOfStretches(repeats),
    freshTurningDeg,
    freshDegPerKm: lengthM > 0 ? freshTurningDeg / (lengthM / 1000) : 0,
  };
}

/** The summed segment length over the route distance, never above 1. */
export function twistyShareOf(segments, routeDistanceM) {
  const twistyM = segments.reduce((sum, { lengthM }) => sum + lengthM, 0);
  return routeDistanceM > 0 ? Math.min(1, twistyM / routeDistanceM) : 0;
}
