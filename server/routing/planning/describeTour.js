// Joins a tour's legs into the reply of POST /route.
import { edgeAt, lineLengthM, measureLine } from '../../../core/geometry.js';
import { encodeLine } from '../../../core/polyline.js';
import { repeatedLengthM, twistyShareOf } from '../../../core/rideMeasures.js';
import { moves } from '../valhalla/leg.js';
import { maneuversFor } from './maneuvers.js';
import { noticesFor } from './notices.js';

const round = (degrees) => Math.round(degrees * 1e5) / 1e5;

/** The legs that go anywhere, and where the roads and the places lie among their coordinates. */
function layOut(parts) {
  const laid = { legs: [], roads: [], stopsAt: [] };
  let count = 0;
  for (const { leg, road, to } of parts) {
    if (road) {
      laid.roads.push({ ...road, first: count, last: count + leg.line.length - 1 });
      laid.stopsAt.push(...road.calls.map((alongM) => count + edgeAt(leg.marks, alongM)));
    }
    if (road || moves(leg)) {
      laid.legs.push(leg);
      count += leg.line.length;
    }
    if (to?.kind === 'place') laid.stopsAt.push(Math.max(0, count - 1));
  }
  if (count === 0) laid.legs.push(parts[0].leg);
  return laid;
}

export async function describeTour(tour, trip) {
  const { legs, roads, stopsAt } = layOut(tour.parts);
  // Distances are measured along the line as the app will decode it.
  const line = legs.flatMap((leg) => leg.line.map(([lng, lat]) => [round(lng), round(lat)]));
  const marks = measureLine(line);
  const { heading } = trip.origin;
  const asking = Promise.all([
    maneuversFor(trip.engine, legs, { line, marks, heading, stopsAt }),
    noticesFor(tour, trip),
  ]);

  const distanceM = marks.at(-1);
  const distinct = line.filter((_, i) => i === 0 || marks[i] > marks[i - 1]);
  const picked = roads.map(({ segment, line: part, resumed }) =>
    resumed ? { lengthM: lineLengthM(part) } : segment,
  );
  const figures = {
    polyline: encodeLine(distinct.length > 1 ? distinct : [line[0], line[0]]),
    distanceM,
    durationS: Math.round(tour.durationS),
    twistyShare: twistyShareOf(picked, distanceM),
    repeatedM: Math.round(repeatedLengthM(distinct)),
  };
  const [maneuvers, notices] = await asking;
  return {
    ...figures,
    turnArounds: maneuvers
      .filter(({ type }) => type === 'turn-around')
      .map(({ location, atM }) => ({ ...location, atM })),
    segments: roads.map(({ id, first, last, reversed }) => ({
      id,
      startM: marks[first],
      endM: marks[last],
      reversed,
    })),
    stops: stopsAt.map((at) => ({ atM: marks[at] })),
    notices,
    maneuvers,
  };
}
