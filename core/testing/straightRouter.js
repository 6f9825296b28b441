// A stand-in for POST /route that rides each road, and goes straight from one stop to the next.
import { distanceM, lineLengthM, toCoordinate, toPoint } from '../geometry.js';
import { encodeLine } from '../polyline.js';

const SPEED_MPS = 10;

/** `{ route }`, or `{ refusal }` where a waypoint names none of `segments`. */
export function straightRoute(segments, waypoints) {
  const line = [toCoordinate(waypoints[0])];
  const spans = [];
  const stops = [];
  const between = waypoints.slice(1, -1);
  while (between.length > 0) {
    const { segmentId: id, ...point } = between.shift();
    const startM = lineLengthM([...line, toCoordinate(point)]);
    if (!id) {
      line.push(toCoordinate(point));
      stops.push({ atM: startM });
      continue;
    }
    between.shift();
    const geometry = segments.find((segment) => segment.id === id)?.geometry;
    if (!geometry) return { refusal: { code: 'unknown_segment', segmentId: id } };
    const reversed = distanceM(toCoordinate(point), geometry[0]) > 1;
    line.push(...(reversed ? [...geometry].reverse() : geometry));
    spans.push({ id, startM, endM: lineLengthM(line), reversed });
  }
  line.push(toCoordinate(waypoints.at(-1)));

  const totalM = lineLengthM(line);
  const maneuver = (index, type, instruction, coordinate, atM) => ({
    ...{ index, type, instruction, atM, street: '', location: toPoint(coordinate) },
    ...{ distanceM: totalM - atM, durationS: (totalM - atM) / SPEED_MPS },
  });
  const route = {
    polyline: encodeLine(line),
    distanceM: totalM,
    durationS: totalM / SPEED_MPS,
    twistyShare: spans.reduce((sum, { startM, endM }) => sum + endM - startM, 0) / totalM,
    repeatedM: 0,
    turnArounds: [],
    segments: spans,
    stops,
    notices: [],
    maneuvers: [
      maneuver(0, 'depart', 'Set off.', line[0], 0),
      maneuver(1, 'arrive', 'You have arrived.', line.at(-1), totalM),
    ],
  };
  return { route };
}
