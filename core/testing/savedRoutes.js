import { applyBuild, addSegments, buildRequestFor, createDraft } from '../draft.js';
import { lineLengthM, measureLine, midpointOf, toPoint } from '../geometry.js';
import { encodeLine } from '../polyline.js';

export const HOME = { label: 'Sant Julià de Lòria', lat: 42.463712, lng: 1.491287, placeId: null };

/** A zigzag road that runs north, the nth of a row of them. */
export function zigzagRoad(n, { name = `Pass road ${n}`, points = 9 } = {}) {
  const geometry = Array.from({ length: points }, (_, i) => [
    1.5 + n / 100 + (i % 2) / 1000,
    42.5 + i / 1000,
  ]);
  return {
    id: `ad-${n}`,
    name,
    countryCode: 'AD',
    geometry,
    lengthM: Math.round(lineLengthM(geometry)),
    curveCount: points - 2,
    score: 30 + n,
    centroid: toPoint(midpointOf(geometry)),
    oneWay: false,
  };
}

/** A named round trip from HOME, built as straight links between its roads and ridden at 10 m/s. */
export function builtRoute({ segments = [zigzagRoad(1), zigzagRoad(2)], ...changes } = {}) {
  const empty = createDraft({ id: 'route-1', now: '2026-05-01T08:00:00.000Z' });
  const draft = addSegments({ ...empty, name: 'Sunday loop', origin: HOME, ...changes }, segments);
  const request = buildRequestFor(draft);
  const [start, finish] = [request.waypoints[0], request.waypoints.at(-1)];
  const roads = segments.flatMap(({ geometry }) => geometry);
  const line = [[start.lng, start.lat], ...roads, [finish.lng, finish.lat]];
  const marks = measureLine(line);
  const distanceM = marks.at(-1);
  const maneuver = (index, type, location, atM) => ({
    index,
    type,
    instruction: type,
    street: '',
    location,
    atM,
    distanceM: distanceM - atM,
    durationS: (distanceM - atM) / 10,
  });
  return applyBuild(draft, request, {
    polyline: encodeLine(line),
    distanceM,
    durationS: distanceM / 10,
    maneuvers: [maneuver(0, 'depart', start, 0), maneuver(1, 'arrive', finish, distanceM)],
    segments: segments.map(({ id, geometry }) => ({
      id,
      startM: marks[line.indexOf(geometry[0])],
      endM: marks[line.indexOf(geometry.at(-1))],
    })),
    notices: [],
  });
}
