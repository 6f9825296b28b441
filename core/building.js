// From a plan to the router's request, and from its reply to a build.
import { editPlan } from './draft.js';
import { distanceM, metresBetween, pointOf, toCoordinate, toPoint } from './geometry.js';
import { MIN_ONE_WAY_GAP_M } from './limits.js';
import { departureOf, finishOf, idOf, isRoad, placesOf, planKeyOf } from './route.js';

/** What is wrong with a plan's start or finish, or null. */
export function endsBlocker({ start, finish, tripType }) {
  if (!start) return 'noOrigin';
  if (tripType === 'roundtrip') return null;
  if (!finish) return 'noDestination';
  return metresBetween(start, finish) > MIN_ONE_WAY_GAP_M ? null : 'destinationTooClose';
}

/** Why a plan cannot be built yet, or null. */
export const buildBlocker = (plan) => (plan.stops.some(isRoad) ? endsBlocker(plan) : 'noPicks');

/** A road's entry and exit. Where the router chooses, the nearer end goes first. */
function endsOf({ segment: { id, geometry, oneWay }, direction }, previous) {
  const ends = [geometry[0], geometry.at(-1)];
  const either = direction === 'either' && !oneWay;
  const isBackward = either
    ? distanceM(previous, ends[1]) < distanceM(previous, ends[0])
    : direction === 'backward';
  if (isBackward) ends.reverse();
  const [entry, exit] = ends.map((end) => ({ ...toPoint(end), segmentId: id }));
  // The ends of a ring cannot tell its direction.
  const isRing = distanceM(ends[0], ends[1]) === 0;
  return [{ ...entry, either, ...(isRing && isBackward && { reversed: true }) }, exit];
}

/** The body of POST /route. */
export function buildRequestFor(plan, nowMs = Date.now()) {
  const waypoints = [pointOf(plan.start)];
  for (const stop of plan.stops) {
    if (isRoad(stop)) waypoints.push(...endsOf(stop, toCoordinate(waypoints.at(-1))));
    else waypoints.push(pointOf(stop.place));
  }
  waypoints.push(pointOf(finishOf(plan)));
  return {
    waypoints,
    optimise: plan.order === 'optimised',
    links: plan.links,
    avoidHighways: plan.avoid.highways,
    avoidTolls: plan.avoid.tolls,
    departure: departureOf(plan, nowMs) ?? undefined,
  };
}

/** The route with the router's reply to its plan as its build, and its stops in riding order. */
export function withBuild(route, reply) {
  const { segments: spans, stops: calls = [], repeatedM = null, turnArounds = [] } = reply;
  const { polyline, distanceM, durationS, twistyShare, maneuvers, notices } = reply;
  const reachedAtM = new Map([
    ...spans.map(({ id, startM, endM }) => [id, (startM + endM) / 2]),
    ...placesOf(route.plan).map(({ id }, i) => [id, calls[i].atM]),
  ]);
  const stops = [...route.plan.stops].sort(
    (a, b) => reachedAtM.get(idOf(a)) - reachedAtM.get(idOf(b)),
  );
  const { plan } = editPlan(route, { stops });
  const build = {
    ...{ planKey: planKeyOf(plan), departure: plan.departure },
    ...{ polyline, distanceM, durationS, twistyShare, repeatedM, turnArounds },
    ...{ spans, stops: calls, maneuvers, notices },
  };
  return { ...route, plan, build };
}

/** Whether two plans ask the router the same. */
export const isSamePlan = (a, b) => planKeyOf(a) === planKeyOf(b) && a.departure === b.departure;
