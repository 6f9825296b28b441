// The stand-in for POST /route.
import { measureLine, projectOnLine, sliceLine, toCoordinate, toPoint } from '../geometry.js';
import { decodeLine, encodeLine } from '../polyline.js';
import { readWaypoints } from '../waypoints.js';

const PLANNED_MPS = 15;

/** A router's reply. `turns` is {index in the line: type}, and `picks` is {id: [first, last index]}. */
export function replyFor(coordinates, { turns = {}, picks = {} }) {
  const polyline = encodeLine(coordinates);
  const line = decodeLine(polyline);
  const marks = measureLine(line);
  const steps = [[0, 'depart'], ...Object.entries(turns), [line.length - 1, 'arrive']];
  const maneuvers = steps.map(([at, type], index) => {
    const distanceM = marks[steps[index + 1]?.[0] ?? at] - marks[at];
    return {
      index,
      type,
      instruction: `${type} ${index}.`,
      street: `Street ${index}`,
      location: toPoint(line[at]),
      atM: marks[at],
      distanceM,
      durationS: distanceM / PLANNED_MPS,
    };
  });
  const segments = Object.entries(picks).map(([id, [first, last, reversed = false]]) => ({
    id,
    startM: marks[first],
    endM: marks[last],
    reversed,
  }));
  const twistyM = segments.reduce((sum, { startM, endM }) => sum + endM - startM, 0);
  return {
    polyline,
    maneuvers,
    distanceM: marks.at(-1),
    durationS: marks.at(-1) / PLANNED_MPS,
    twistyShare: twistyM / marks.at(-1),
    repeatedM: 0,
    turnArounds: [],
    notices: [],
    stops: maneuvers.filter(({ type }) => type === 'stop').map(({ atM }) => ({ atM })),
    segments,
  };
}

/**
 * Goes straight to each stop and road, and then along the road. Returns `{ route }`, or
 * `{ refusal }` where a waypoint names none of `segments`.
 */
export function straightRoute(segments, waypoints) {
  const { start, stops, finish } = readWaypoints(waypoints);
  const line = [toCoordinate(start)];
  const picks = {};
  const turns = {};
  for (const { id, entry, exit, point } of stops) {
    turns[line.length] = point ? 'stop' : 'continue';
    if (point) {
      line.push(toCoordinate(point));
      continue;
    }
    const geometry = segments.find((segment) => segment.id === id)?.geometry;
    if (!geometry) return { refusal: { code: 'unknown_segment', segmentId: id } };
    const [entryM, exitM] = [entry, exit].map(
      (end) => projectOnLine(toCoordinate(end), geometry).alongM,
    );
    const road = sliceLine(geometry, Math.min(entryM, exitM), Math.max(entryM, exitM));
    picks[id] = [line.length, line.length + road.length - 1, entryM > exitM];
    line.push(...(entryM > exitM ? road.reverse() : road));
  }
  return { route: replyFor([...line, toCoordinate(finish)], { turns, picks }) };
}
