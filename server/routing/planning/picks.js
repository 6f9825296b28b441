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

/** Round a ring the way that its line runs, past its seam if need be. */
function roundRing(line, entry, exit) {
  const marks = measureLine(line);
  const lengthM = marks.at(-1);
  const [fromM, toM] = [entry, exit].map((end) => positionOf(end, line, marks) % lengthM);
  if (toM - fromM > SAME_PLACE_M) return sliceLine(line, fromM, toM, marks);
  const toSeam = sliceLine(line, fromM, lengthM, marks);
  return toM > 0 ? [...toSeam, ...sliceLine(line, 0, toM, marks).slice(1)] : toSeam;
}

/**
 * The part of a segment between an entry and an exit, as `{ line, reversed, resumed }`. The line
 * runs the way that it was asked for, or the legal way.
 */
export function partBetween({ geometry, oneWay }, entry, exit) {
  if (isRing(geometry)) {
    const reversed = !oneWay && Boolean(entry.reversed);
    const line = roundRing(reversed ? geometry.toReversed() : geometry, entry, exit);
    return { line, reversed, resumed: !isRing(line) };
  }

  const marks = measureLine(geometry);
  const lengthM = marks.at(-1);
  let [fromM, toM] = [entry, exit].map((waypoint) => positionOf(waypoint, geometry, marks));
  // An entry equal to its exit asks for the whole road, from the end nearer to it.
  if (Math.abs(fromM - toM) < SAME_PLACE_M) {
    fromM = fromM > lengthM / 2 ? lengthM : 0;
    toM = lengthM - fromM;
  }
  const line = sliceLine(geometry, Math.min(fromM, toM), Math.max(fromM, toM), marks);
  const reversed = !oneWay && fromM > toM;
  if (reversed) line.reverse();
  return { line, reversed, resumed: Math.abs(fromM - toM) < lengthM };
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
