// The stops of a trip, in riding order. A road is `{ kind: 'road', id, segment, line, reversed,
// either, resumed }`, whose line runs the way that it is ridden. A place is `{ kind: 'place',
// stopIndex, point, coordinate, offM }`, whose coordinate lies on a road.
import { coordinateAt, lineLengthM, projectOnLine, toPoint } from '../../../core/geometry.js';
import { SAME_LINE_M } from '../../../core/trail.js';
import { isRing, partBetween } from './picks.js';
import { INSET_M } from './rideRoad.js';

/** A place this near the other end of a road is meant for before or after the ride. */
const FAR_END_M = 200;

export const isRoad = ({ kind }) => kind === 'road';

/** A whole road, forwards, that may be turned where it has two ends to choose from. */
export const roadStop = (segment) => ({
  kind: 'road',
  id: segment.id,
  segment,
  line: segment.geometry,
  reversed: false,
  either: !segment.oneWay && !isRing(segment.geometry),
  resumed: false,
});

export const turned = (stop) => ({
  ...stop,
  line: stop.line.toReversed(),
  reversed: !stop.reversed,
});

/**
 * The stop for an entry and an exit. A road with `either` is ridden whole, as it lies today.
 * `mayTurn` stands in for an `either` that is not given, unless the road is half ridden.
 */
export function roadStopBetween(segment, entry, exit, mayTurn) {
  const whole = roadStop(segment);
  const part = partBetween(segment, entry, exit);
  const either = entry.either ?? (mayTurn && !part.resumed);
  if (either && whole.either) return part.reversed ? turned(whole) : whole;
  return { ...whole, ...part, either: false };
}

export const entryOf = (stop) => stop.coordinate ?? coordinateAt(stop.line, INSET_M);
export const exitOf = (stop) => stop.coordinate ?? coordinateAt(stop.line.toReversed(), INSET_M);

function waypointsAt(stop) {
  if (!isRoad(stop)) return [stop.point];
  const { id, line, segment, reversed } = stop;
  const [entry, exit] = [line[0], line.at(-1)].map((end) => ({ ...toPoint(end), segmentId: id }));
  return [reversed && isRing(segment.geometry) ? { ...entry, reversed } : entry, exit];
}

/** The waypoints that ask for just these stops, between the ends of a request. */
export const waypointsOf = ({ waypoints }, stops) => [
  waypoints[0],
  ...stops.flatMap(waypointsAt),
  waypoints.at(-1),
];

/** How far along a road a place lies, or NaN if it is elsewhere. */
function alongRoadM({ coordinate }, { line }) {
  const { alongM, offM } = projectOnLine(coordinate, line);
  return offM <= SAME_LINE_M ? alongM : NaN;
}

/** Whether a stop is a place on a road, and is called at whichever way that road is ridden. */
export function isMidway(stop, road) {
  const alongM = stop.kind === 'place' ? alongRoadM(stop, road) : NaN;
  return alongM >= FAR_END_M && alongM <= lineLengthM(road.line) - FAR_END_M;
}

/**
 * A place on the road just before or after it, such as a café at the top of a pass, is called at on
 * the way. Returns the other stops, and gives each road `calls`: how far along it those places lie.
 */
export function callOnTheWay(stops) {
  const visits = [];
  for (const stop of stops) {
    const last = visits.at(-1);
    if (isRoad(stop)) {
      const calls = [];
      while (visits.at(-1)?.kind === 'place') {
        const alongM = alongRoadM(visits.at(-1), stop);
        if (!(alongM <= (calls[0] ?? lineLengthM(stop.line) - FAR_END_M))) break;
        calls.unshift(alongM);
        visits.pop();
      }
      visits.push({ ...stop, calls });
    } else {
      const alongM = last?.calls ? alongRoadM(stop, last) : NaN;
      if (alongM >= (last?.calls?.at(-1) ?? FAR_END_M)) last.calls.push(alongM);
      else visits.push(stop);
    }
  }
  return visits;
}
