// From a request's waypoints to the stretches of road that must be ridden.
import {
  distanceM,
  lineLengthM,
  measureLine,
  projectOnLine,
  sliceLine,
  toCoordinate,
  turnDeg,
} from '../../../core/geometry.js';
import { headingAt } from '../valhalla/leg.js';

const SAME_PLACE_M = 2;
/** A waypoint further off than this is an end of the segment as it was before the last import. */
const ON_SEGMENT_M = 50;
const RESUME_SLACK_M = 100;

export const isRing = (line) => line.length > 2 && distanceM(line[0], line.at(-1)) < SAME_PLACE_M;

function positionOf(waypoint, line, marks) {
  const coordinate = toCoordinate(waypoint);
  const toStartM = distanceM(coordinate, line[0]);
  const toEndM = distanceM(coordinate, line.at(-1));
  const nearerEndM = toEndM < toStartM ? marks.at(-1) : 0;
  if (Math.min(toStartM, toEndM) < SAME_PLACE_M) return nearerEndM;
  const { alongM, offM } = projectOnLine(coordinate, line, marks);
  return offM > ON_SEGMENT_M ? nearerEndM : alongM;
}

/** A ring is always ridden the way that its geometry runs, past its seam if need be. */
function roundRing(line, marks, fromM, toM) {
  const lengthM = marks.at(-1);
  if (toM - fromM > SAME_PLACE_M) return sliceLine(line, fromM, toM, marks);
  const toSeam = sliceLine(line, fromM, lengthM, marks);
  return toM > 0 ? [...toSeam, ...sliceLine(line, 0, toM, marks).slice(1)] : toSeam;
}

/**
 * The part of a segment between an entry and an exit. `line` runs the way that it was asked for,
 * or the legal way. `reversible` says whether the optimiser may enter it from the other end.
 */
export function pickBetween(segment, entry, exit) {
  const { geometry, oneWay } = segment;
  const marks = measureLine(geometry);
  const lengthM = marks.at(-1);
  const ends = [entry, exit].map((waypoint) => positionOf(waypoint, geometry, marks));
  if (isRing(geometry)) {
    const [fromM, toM] = ends.map((alongM) => alongM % lengthM);
    const line = roundRing(geometry, marks, fromM, toM);
    return { segment, line, reversible: false, resumed: !isRing(line) };
  }

  // An entry equal to its exit asks for the whole road, from the end nearer to it.
  if (Math.abs(ends[0] - ends[1]) < SAME_PLACE_M) {
    ends[0] = ends[0] > lengthM / 2 ? lengthM : 0;
    ends[1] = lengthM - ends[0];
  }
  const line = sliceLine(geometry, Math.min(...ends), Math.max(...ends), marks);
  const backwards = !oneWay && ends[0] > ends[1];
  const resumed = Math.abs(ends[0] - ends[1]) < lengthM;
  if (backwards) line.reverse();
  return { segment, line, backwards, reversible: !oneWay && !resumed, resumed };
}

/** How far into a line a point lies, if it is on the line within `slackM` of the start; else 0. */
function headStartM(line, { coordinate, heading }, slackM) {
  const head = sliceLine(line, 0, slackM + SAME_PLACE_M);
  const marks = measureLine(head);
  const { alongM, offM } = projectOnLine(coordinate, head, marks);
  const facesAway =
    heading !== undefined &&
    Math.abs(turnDeg(heading, headingAt({ line: head, marks }, alongM))) > 90;
  return offM > SAME_PLACE_M || alongM > slackM || facesAway ? 0 : alongM;
}

/**
 * Leaves out the few metres of a pick that lie behind the origin or beyond the finish. Nobody
 * would turn round twice to ride them.
 */
export function trimToEnds(line, { origin, finish, resumed }) {
  if (!origin && !finish) return line;
  const lengthM = lineLengthM(line);
  const slackM = Math.min(50, Math.max(10, 0.008 * lengthM), lengthM / 4);
  const startSlackM = resumed ? Math.min(RESUME_SLACK_M, lengthM / 2) : slackM;
  const fromM = origin ? headStartM(line, origin, startSlackM) : 0;
  const shortM = finish ? headStartM(line.toReversed(), finish, slackM) : 0;
  return fromM || shortM ? sliceLine(line, fromM, lengthM - shortM) : line;
}
