// A start or finish that came from the device is often the rider's home, and is not for sharing.
import { endsBlocker } from '../building.js';
import { distanceM, measureLine, metresBetween, sliceLine, toCoordinate } from '../geometry.js';
import { roadEndOf } from '../place.js';
import { decodeLine, encodeLine } from '../polyline.js';
import { finishOf, planKeyOf, riddenPlanOf, statusOf } from '../route.js';

const CLEAR_OF_HOME_M = 500;
const CIRCLE_STEP_M = 1000;

/** Which of 'start' and 'finish' are the device's position. */
export const privateEndsOf = (plan) =>
  (plan.tripType === 'oneway' ? ['start', 'finish'] : ['start']).filter(
    (end) => plan[end]?.fromDevice,
  );

/**
 * How much of a line's beginning to drop, up to `maxM`. The circle that it must leave is centred on
 * the public place: one round the home would show where its centre is.
 */
function privateLengthM(line, home, standIn, maxM) {
  if (!home.fromDevice) return 0;
  const neededM = metresBetween(home, standIn) + CLEAR_OF_HOME_M;
  const radiusM = Math.ceil(neededM / CIRCLE_STEP_M) * CIRCLE_STEP_M;
  const exit = line.findIndex((spot) => distanceM(spot, toCoordinate(standIn)) > radiusM);
  return Math.min(maxM, measureLine(line)[exit] ?? Infinity);
}

/** The build's line and what lies along it, without the ways from and to the private ends. */
function trimBuild({ plan: own, build }, plan) {
  const line = decodeLine(build.polyline);
  const marks = measureLine(line);
  const kept = [
    ...build.spans.flatMap(({ startM, endM }) => [startM, endM]),
    ...build.stops.map(({ atM }) => atM),
  ];
  const totalM = marks.at(-1);
  const fromM = privateLengthM(line, own.start, plan.start, Math.min(...kept));
  const backwards = [...line].reverse();
  const toM =
    totalM - privateLengthM(backwards, finishOf(own), finishOf(plan), totalM - Math.max(...kept));
  const shift = (item) => ({ ...item, atM: item.atM - fromM });
  return {
    planKey: planKeyOf(plan),
    departure: plan.departure,
    polyline: encodeLine(sliceLine(line, fromM, toM, marks)),
    spans: build.spans.map((span) => ({
      ...span,
      startM: span.startM - fromM,
      endM: span.endM - fromM,
    })),
    stops: build.stops.map(shift),
    turnArounds: build.turnArounds.filter(({ atM }) => atM >= fromM && atM <= toM).map(shift),
  };
}

/**
 * The route as a link or a GPX file may show it. `towns` holds a public place for each private end,
 * where one is known.
 */
export function publicRouteOf(route, towns) {
  const ends = privateEndsOf(route.plan);
  if (ends.length === 0) return route;
  const ridden = riddenPlanOf(route);
  const planWith = (placeFor) => ({
    ...ridden,
    ...Object.fromEntries(ends.map((end) => [end, placeFor(end) ?? roadEndOf(ridden, end)])),
  });
  const inTowns = planWith((end) => towns[end]);
  // Two ends in one town would no longer make a one-way trip.
  const isTooClose = endsBlocker(inTowns) === 'destinationTooClose';
  const plan = isTooClose ? planWith((end) => (end === ends.at(-1) ? null : towns[end])) : inTowns;
  return { ...route, plan, build: statusOf(route) === 'built' ? trimBuild(route, plan) : null };
}
