// Places where the rider found the road shut. A barrier has the road's `name`, a coordinate `at`
// on it, the road's `headingDeg` there, and `untilM` while the course still runs through it.
import { sliceLine, toCoordinate, turnDeg } from '../geometry.js';
import { encodeLine } from '../polyline.js';
import { passesBetween, placeAt } from './course.js';

const MIN_GAP_M = 10;
/** A moving rider needs this long to hear of the new line, and to turn. */
const GAP_S = 8;
const CLOSED_M = 150;
const MIN_CLOSED_M = 20;
/** Far enough in that a waiting rider's fixes do not drift past it. */
const BARRIER_M = 30;
const SAME_ROAD_M = 6;
const PARALLEL_DEG = 45;

/** The stretch of the course just ahead of the rider, as `[fromM, toM]`; or null if it ends there. */
export function stretchAhead({ course, track, position }) {
  const hereM = track.alongM;
  const turn = course.maneuvers.find(({ type, atM }) => type === 'turn-around' && atM > hereM);
  const limitM = turn?.atM ?? course.lengthM;
  const gapM = Math.max(MIN_GAP_M, (position.speedMps ?? 0) * GAP_S);
  const fromM = Math.min(hereM + gapM, limitM - MIN_CLOSED_M);
  return fromM > hereM ? [fromM, Math.min(limitM, fromM + CLOSED_M)] : null;
}

export function barrierOn(course, [fromM, toM], name) {
  const { heading, ...at } = placeAt(course, Math.min(fromM + BARRIER_M, (fromM + toM) / 2));
  const polyline = encodeLine(sliceLine(course.line, fromM, toM, course.marks));
  return { name, at: toCoordinate(at), headingDeg: heading, polyline, untilM: toM };
}

export const barrierAhead = ({ barriers, track }) =>
  barriers.find(({ untilM }) => untilM !== null && track.alongM < untilM);

/** Each distance along a course at which it goes through a barrier, either way. */
function crossingsOf(course, barrier) {
  const runsAlong = (pass) =>
    Math.abs(Math.abs(turnDeg(pass.headingDeg, barrier.headingDeg)) - 90) > 90 - PARALLEL_DEG;
  return passesBetween(course, barrier.at, SAME_ROAD_M, 0, course.lengthM)
    .filter(runsAlong)
    .map(({ alongM }) => alongM)
    .filter((alongM, i, all) => i === 0 || alongM - all[i - 1] > 2 * SAME_ROAD_M);
}

/**
 * The targets that a course reaches only through a barrier. Where it never comes back through,
 * the finish lies beyond too, and leaving targets out would not help.
 */
export function targetsBeyond({ course, barriers }, targets) {
  const crossings = barriers.map((barrier) => crossingsOf(course, barrier));
  return targets.filter(({ startM, endM }) =>
    crossings.some((places) => {
      const [before, upToEnd] = [startM, endM].map((m) => places.filter((at) => at < m).length);
      return upToEnd > before || (before % 2 === 1 && places.length % 2 === 0);
    }),
  );
}
