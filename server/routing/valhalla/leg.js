// A leg is one answer from the router: a line, the time that it takes and its steps.
import { coordinateAt, distanceM, headingDeg, measureLine } from '../../../core/geometry.js';
import { bendDelayS } from '../../../core/pace.js';
import { decodeLine } from '../../../core/polyline.js';
import { EngineRefusal } from './engine.js';

export const VALHALLA_PRECISION = 6;
const ON_ROAD_M = 30;
const AT_JUNCTION_M = 1;
const HEADING_SPAN_M = 10;
const REVERSAL_SPAN_M = 3;
const U_TURN = { type: 13, instruction: 'Turn around.' };

/** A location that is known to lie on a road, so that the router must not look for a better one. */
export const pinAt = ([lon, lat], { heading, type } = {}) => ({
  lat,
  lon,
  type,
  ...(heading !== undefined && { heading: Math.round(heading) % 360, heading_tolerance: 89 }),
  node_snap_tolerance: 0,
  minimum_reachability: 0,
  search_cutoff: ON_ROAD_M,
});

/** The same for a place that may lie on a junction or at a gate, and is then on every road there. */
export const placeAt = (coordinate, options) => ({
  ...pinAt(coordinate, options),
  node_snap_tolerance: AT_JUNCTION_M,
});

/** Turns the router's "there is no answer" into null, and lets any other failure through. */
export function orNull(error) {
  if (error instanceof EngineRefusal) return null;
  throw error;
}

/** The leg through some locations, or null where there is none. */
export async function requestLeg(engine, request) {
  const reply = await engine.route(request).catch(orNull);
  if (!reply) return null;
  const [{ shape, maneuvers }] = reply.trip.legs;
  const line = decodeLine(shape, VALHALLA_PRECISION);
  const marks = measureLine(line);
  const steps = maneuvers
    .flatMap((step) => splitAtReversals(step, { line, marks }))
    .map((step) => slowedByBends(step, { line, marks }));
  const durationS = steps.reduce((sum, step) => sum + step.time, 0);
  const vias = request.locations.slice(1, -1).map(({ lon, lat }) => [lon, lat]);
  return { shape, line, marks, lengthM: marks.at(-1), durationS, steps, vias };
}

/** Valhalla times a road by its class or its speed limit, hairpins and all. */
function slowedByBends(step, { line, marks }) {
  const { begin_shape_index: begin, end_shape_index: end, time } = step;
  const lengthM = marks[end] - marks[begin];
  if (!lengthM || !time || step.ferry) return step;
  return { ...step, time: time + bendDelayS(line.slice(begin, end + 1), lengthM / time) };
}

/** Valhalla sometimes turns round with no step for it, mostly just after a start. */
function splitAtReversals(step, { line, marks }) {
  const { begin_shape_index: begin, end_shape_index: end } = step;
  for (let at = begin + 1; at < end; at++) {
    const [[fromX, fromY], [x, y], [toX, toY]] = [line[at - 1], line[at], line[at + 1]];
    const bendsBack = (x - fromX) * (toX - x) + (y - fromY) * (toY - y) < 0;
    if (!bendsBack || !reversesAt({ line, marks }, marks[at])) continue;
    const time = (step.time * (marks[at] - marks[begin])) / (marks[end] - marks[begin]);
    const rest = { ...step, ...U_TURN, begin_shape_index: at, time: step.time - time };
    return [{ ...step, end_shape_index: at, time }, ...splitAtReversals(rest, { line, marks })];
  }
  return [step];
}

/** The direction of travel at a distance along a measured line. */
export const headingAt = ({ line, marks }, alongM, spanM = HEADING_SPAN_M) =>
  headingDeg(coordinateAt(line, alongM - spanM, marks), coordinateAt(line, alongM + spanM, marks));

/** A shorter leg has no direction. */
export const moves = (leg) => leg.lengthM >= 1;

export const localHeading = (leg, alongM) => headingAt(leg, alongM, REVERSAL_SPAN_M);
export const startHeading = (leg) => localHeading(leg, 0);
export const endHeading = (leg) => localHeading(leg, leg.lengthM);

/** Whether a line goes back the way it came at a distance along it. A hairpin does not. */
export function reversesAt({ line, marks }, alongM) {
  const spanM = Math.min(REVERSAL_SPAN_M, alongM, marks.at(-1) - alongM);
  if (spanM < 1) return false;
  const before = coordinateAt(line, alongM - spanM, marks);
  return distanceM(before, coordinateAt(line, alongM + spanM, marks)) < spanM / 8;
}

/** The distances along a leg at which it turns around. */
export const turnsAroundAt = (leg) =>
  leg.steps.map((step) => leg.marks[step.begin_shape_index]).filter((atM) => reversesAt(leg, atM));
