// Joins a tour's legs into the reply of POST /route.
import { lineLengthM, measureLine } from '../../../core/geometry.js';
import { encodeLine } from '../../../core/polyline.js';
import { twistyShareOf } from '../../../core/waypoints.js';
import { reversesAt } from '../valhalla/leg.js';
import { toManeuvers } from './maneuvers.js';

const MIN_LEG_M = 1;
const round = (degrees) => Math.round(degrees * 1e5) / 1e5;

function noticesFor({ picks, rides, legs }, { avoidHighways, avoidTolls }) {
  const flags = {
    ...(avoidHighways && { highway: 'highway' }),
    ...(avoidTolls && { toll: 'toll' }),
    unpaved: 'rough',
    ferry: 'ferry',
  };
  const notices = Object.entries(flags).flatMap(([code, flag]) => {
    const holds = (leg) => leg.steps.some((step) => step[flag]);
    const pick = picks[rides.findIndex(holds)];
    if (pick) return [{ code, segmentId: pick.segment.id }];
    return legs.some(holds) ? [{ code }] : [];
  });
  const seasonal = picks.filter(({ segment }) => segment.seasonal);
  return [
    ...notices,
    ...seasonal.map(({ segment }) => ({ code: 'seasonal', segmentId: segment.id })),
  ];
}

export function describeTour(tour, options) {
  // A link of no length has no direction to depart in.
  const moving = tour.legs.filter((leg) => leg.lengthM >= MIN_LEG_M || tour.rides.includes(leg));
  const legs = moving.length > 0 ? moving : tour.legs;
  const exact = { line: legs.flatMap((leg) => leg.line) };
  exact.marks = measureLine(exact.line);
  // Distances are measured along the line as the app will decode it.
  const line = exact.line.map(([lng, lat]) => [round(lng), round(lat)]);
  const marks = measureLine(line);

  const steps = [];
  const spans = [];
  let start = 0;
  for (const leg of legs) {
    for (const step of leg.steps) {
      const at = start + step.begin_shape_index;
      steps.push({ ...step, at, reverses: reversesAt(exact, exact.marks[at]) });
    }
    const end = start + leg.line.length - 1;
    if (tour.rides.includes(leg)) spans.push({ startM: marks[start], endM: marks[end] });
    start = end + 1;
  }

  const distanceM = marks.at(-1);
  const distinct = line.filter((_, i) => i === 0 || marks[i] > marks[i - 1]);
  const picked = tour.picks.map(({ segment, line: part, resumed }) =>
    resumed ? { lengthM: lineLengthM(part) } : segment,
  );
  return {
    polyline: encodeLine(distinct.length > 1 ? distinct : [line[0], line[0]]),
    distanceM,
    durationS: Math.round(tour.durationS),
    twistyShare: twistyShareOf(picked, distanceM),
    segments: spans.map((span, i) => ({ id: tour.picks[i].segment.id, ...span })),
    notices: noticesFor(tour, options),
    maneuvers: toManeuvers(steps, { line, marks }),
  };
}
